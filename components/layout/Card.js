import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import Touchable from '../basic/Touchable';

/** With `onPress` the whole card is one button. */
export default function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
