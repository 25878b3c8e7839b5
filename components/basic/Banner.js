import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';
import { radii, sizes, spacing, tones } from '../../constants/theme';

/** A rounded notice inside content, or with `isFullWidth` a strip below a header. */
export default function Banner({ message, icon, tone, actionLabel, onAction, isFullWidth }) {
  const { background, text } = tones[tone];
  return (
    <View style={[styles.banner, isFullWidth ? styles.fullWidth : styles.inset, { backgroundColor: background }]}>
      <Icon name={icon} size={18} color={text} />
      <AppText variant="strongCaption" color={text} style={styles.message}>
        {message}
      </AppText>
      {actionLabel && <LinkButton label={actionLabel} color={text} isUnderlined onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
  fullWidth: { paddingHorizontal: spacing.lg },
  inset: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  message: { flex: 1, paddingVertical: spacing.sm },
});
