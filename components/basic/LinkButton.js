import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { colors, fontScaleLimits } from '../../constants/theme';

export default function LinkButton({
  label,
  icon,
  color = colors.primary,
  isUnderlined,
  isLoading,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={[styles.link, style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={fontScaleLimits.title}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  underlined: { textDecorationLine: 'underline' },
});
