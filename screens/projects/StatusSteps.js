import { StyleSheet, View } from 'react-native';

import AppText from '../../components/basic/AppText';
import Icon from '../../components/basic/Icon';
import { PROJECT_STATUSES } from '../../constants/projects';
import { colors, fontScaleLimits, radii, spacing } from '../../constants/theme';

const STEPS = ['open', 'searching', 'requested', 'accepted'];

/** A picture of the status chip beside it, so screen readers skip it. */
export default function StatusSteps({ status }) {
  const currentIndex = STEPS.indexOf(status);
  return (
    <View aria-hidden style={styles.steps}>
      {STEPS.map((step, index) => {
        const isDone = index < currentIndex || status === 'accepted';
        const isCurrent = index === currentIndex;
        return (
          <View key={step} style={styles.step}>
            {index < STEPS.length - 1 && <View style={[styles.connector, isDone && styles.done]} />}
            <View style={[styles.marker, isCurrent && styles.current, isDone && styles.done]}>
              {isDone && <Icon name="checkmark" size={14} color={colors.inverseText} />}
            </View>
            <AppText
              variant="tiny"
              color={isCurrent ? colors.text : colors.secondaryText}
              maxFontSizeMultiplier={fontScaleLimits.fixedShape}
            >
              {PROJECT_STATUSES[step].label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  connector: { position: 'absolute', top: 10, left: '50%', width: '100%', height: 2, backgroundColor: colors.border },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.strongBorder,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  current: { borderWidth: 6, borderColor: colors.primary },
  done: { borderWidth: 0, backgroundColor: colors.primary },
});
