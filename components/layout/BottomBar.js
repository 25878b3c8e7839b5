import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';

/** Holds a screen's main actions above the home indicator and the keyboard. */
export default function BottomBar({ children }) {
  const { contentInset, tabBarHeight } = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: contentInset + tabBarHeight }}
      style={[styles.bar, { paddingBottom: contentInset + spacing.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
