import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';

// The focused field stays this far above the keyboard, which leaves room for its error and a BottomBar.
const KEYBOARD_CLEARANCE = 130;

export default function ScrollContent({ gap = 'md', onRefresh, style, children }) {
  const { contentInset } = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.container, { paddingBottom: contentInset }]}
    >
      <View style={[styles.content, { gap: spacing[gap] }, style]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
});
