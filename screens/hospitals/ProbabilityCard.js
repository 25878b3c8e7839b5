import { StyleSheet } from 'react-native';

import AppText from '../../components/basic/AppText';
import Badge from '../../components/basic/Badge';
import ProbabilityRing from '../../components/hospitals/ProbabilityRing';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { colors, radii, spacing } from '../../constants/theme';
import { useNowMs } from '../../hooks/useRuntime';
import { explainProbability, formatNeed, getMatchStatus } from '../../utils/hospitalStatus';

export default function ProbabilityCard({ match, need }) {
  const { percent, isStale } = getMatchStatus(match, useNowMs());
  return (
    <Card>
      <Row gap="lg" accessible>
        <ProbabilityRing percent={percent} size="large" />
        <Column isFlexible gap="xs">
          <AppText variant="cardTitle">{match.isUnconfirmed ? 'No estimate' : 'Chance of acceptance'}</AppText>
          <AppText variant="caption">{formatNeed(need)}</AppText>
          {match.probability?.isLowConfidence && (
            <Row>
              <Badge label="low confidence" />
            </Row>
          )}
        </Column>
      </Row>
      <Column gap="sm" style={styles.explanation}>
        {match.isUnconfirmed ? (
          <AppText style={styles.reason}>
            This hospital isn’t reporting, and the public directory doesn’t list what you need. The directory is
            incomplete, so call to ask.
          </AppText>
        ) : (
          explainProbability(match, need, isStale).map(({ reason, effect }) => (
            <Row key={reason} isSpread isTopAligned accessible>
              <AppText style={styles.reason}>{reason}</AppText>
              <AppText variant="label" style={styles.effect}>
                {effect}
              </AppText>
            </Row>
          ))
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.screen },
  reason: { fontSize: 14, color: colors.secondaryTextOnGrey },
  effect: { flexShrink: 0, maxWidth: '45%', textAlign: 'right' },
});
