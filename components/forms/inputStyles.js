import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../constants/theme';

/** The box of every text field and picker. The focus ring is a shadow, so that it does not move the content. */
export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.screen,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.card, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: {
    borderColor: tones.danger.accent,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${tones.danger.accent}`,
  },
});
