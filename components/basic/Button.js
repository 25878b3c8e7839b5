import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { colors, fontScaleLimits, radii, sizes, spacing } from '../../constants/theme';

const PALETTES = {
  primary: { background: colors.primary, border: colors.primary, text: colors.inverseText },
  gradient: { background: colors.primary, text: colors.inverseText },
  secondary: { background: colors.card, border: colors.border, text: colors.text },
  danger: { background: colors.errorText, border: colors.errorText, text: colors.inverseText },
  disabled: { background: colors.border, border: colors.border, text: colors.secondaryTextOnGrey },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isLoading,
  onPress,
  style,
  ...touchableProps
}) {
  const palette = PALETTES[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        { backgroundColor: palette.background },
        palette.border && { borderWidth: 1, borderColor: palette.border },
        style,
      ]}
      {...touchableProps}
    >
      {palette === PALETTES.gradient && (
        <LinearGradient
          colors={[colors.primary, colors.primaryGradientEnd]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading ? (
        <ActivityIndicator color={palette.text} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={palette.text} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'cardTitle'}
        color={palette.text}
        maxFontSizeMultiplier={fontScaleLimits.title}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  regular: { minHeight: sizes.control },
  label: { textAlign: 'center' },
});
