import { StyleSheet, View } from 'react-native';

import { colors, fontScaleLimits, radii, spacing } from '../../constants/theme';
import AppText from '../basic/AppText';
import Icon from '../basic/Icon';
import Touchable from '../basic/Touchable';

export default function Chip({ label, isSelected, hasMenu, ...touchableProps }) {
  const textColor = isSelected ? colors.inverseText : colors.secondaryTextOnGrey;
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={textColor} maxFontSizeMultiplier={fontScaleLimits.title}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={15} color={textColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
