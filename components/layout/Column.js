import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** `isFlexible` makes the column take the space that its siblings leave. */
export default function Column({ gap, isFlexible, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap] ?? 2 }, isFlexible && styles.flexible, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
