import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BED_TYPE_LABELS, HOSPITAL_TYPE_LABELS } from '../../constants/hospitals';
import { sizes, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNowMs } from '../../hooks/useRuntime';
import { getContactBadge } from '../../utils/callList';
import { formatDistance } from '../../utils/geo';
import { describePercent, getMatchStatus, STALE_BADGE } from '../../utils/hospitalStatus';
import { formatLocality } from '../../utils/places';
import { formatCount, joinPhrases } from '../../utils/text';
import { formatDataAge } from '../../utils/time';
import AppText from '../basic/AppText';
import Badge from '../basic/Badge';
import BedTile from '../hospitals/BedTile';
import CallButton from '../hospitals/CallButton';
import ProbabilityRing from '../hospitals/ProbabilityRing';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Divider from '../layout/Divider';
import Row from '../layout/Row';

const BEST_BADGE = { label: 'Best chance', icon: 'star', tone: 'info' };

function listCaptions(match, nowMs) {
  if (match.isUnconfirmed) return [HOSPITAL_TYPE_LABELS[match.type], 'No estimate'];
  const age = match.bedsUpdatedAt && `updated ${formatDataAge(match.bedsUpdatedAt, nowMs)}`;
  return [age, match.probability.isLowConfidence && 'low confidence'].filter(Boolean);
}

function HospitalCard({ match, bedType, contact, isBest, onOpen, onCall }) {
  const nowMs = useNowMs();
  const isNarrow = useIsNarrow();
  const { badge, isStale, percent, tileTone } = getMatchStatus(match, nowMs);
  const leadBadge = contact ? getContactBadge(contact, nowMs) : isBest && BEST_BADGE;
  const statusBadges = isStale ? [badge, STALE_BADGE] : [badge];
  const locality = formatLocality(match);
  const captions = listCaptions(match, nowMs);
  const sentence = joinPhrases(
    match.name,
    formatDistance(match.distanceKm),
    match.openBeds !== null && `${formatCount(match.openBeds, `${BED_TYPE_LABELS[bedType]} bed`)} open`,
    ...statusBadges.map(({ label }) => label),
    !match.isUnconfirmed && describePercent(percent),
    ...captions,
    leadBadge && leadBadge.label,
  );
  const name = <AppText variant="cardTitle">{match.name}</AppText>;

  return (
    <View>
      <Card aria-label={sentence} onPress={() => onOpen(match)} style={styles.card}>
        {isNarrow && name}
        <Row gap="md" style={styles.summary}>
          <BedTile hospitalId={match.id} openBeds={match.openBeds} bedType={bedType} tone={tileTone} />
          <Column isFlexible>
            {!isNarrow && name}
            <AppText variant="caption">
              <AppText variant="strongCaption">{formatDistance(match.distanceKm)}</AppText>
              {locality && `${isNarrow ? '\n' : ' · '}${locality}`}
            </AppText>
            {leadBadge && (
              <Row style={styles.leadBadge}>
                <Badge {...leadBadge} />
              </Row>
            )}
          </Column>
          {!match.isUnconfirmed && <ProbabilityRing percent={percent} />}
        </Row>
        <Divider />
        <Row canWrap style={styles.footer}>
          {statusBadges.map((statusBadge) => (
            <Badge key={statusBadge.label} {...statusBadge} />
          ))}
          <View style={styles.captions}>
            {captions.map((caption) => (
              <AppText key={caption} variant="caption">
                {caption}
              </AppText>
            ))}
          </View>
        </Row>
      </Card>
      <View style={styles.callButton}>
        <CallButton hospital={match} onCall={onCall} />
      </View>
    </View>
  );
}

export default memo(HospitalCard);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  summary: { marginBottom: spacing.xs },
  leadBadge: { marginTop: spacing.xs },
  footer: {
    alignContent: 'center',
    rowGap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingRight: sizes.touchTarget + spacing.md,
  },
  captions: { maxWidth: '100%' },
  callButton: { position: 'absolute', right: spacing.lg + 6, bottom: spacing.sm },
});
