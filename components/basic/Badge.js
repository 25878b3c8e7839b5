import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { fontScaleLimits, radii, spacing, tones } from '../../constants/theme';

export default function Badge({ label, icon, trailingIcon, tone = 'neutral' }) {
  const { background, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="badge" color={text} maxFontSizeMultiplier={fontScaleLimits.title}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={13} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
