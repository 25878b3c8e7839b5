import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import AppText from '../basic/AppText';
import Icon from '../basic/Icon';

/** Explains why a screen has no content. `children` are the buttons for what to do next. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <View style={styles.tile}>
          <Icon name={icon} size={36} color={colors.primary} />
        </View>
      </View>
      <AppText variant="detailTitle" role="heading" aria-level={2} style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.secondaryText} style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  circle: { marginBottom: spacing.md, padding: 26, borderRadius: radii.round, backgroundColor: colors.primaryTint },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 76,
    height: 76,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  text: { textAlign: 'center' },
  actions: { gap: spacing.sm, minWidth: 160, maxWidth: '100%', marginTop: spacing.md },
});
