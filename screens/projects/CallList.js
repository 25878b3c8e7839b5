import { StyleSheet } from 'react-native';

import AppText from '../../components/basic/AppText';
import Badge from '../../components/basic/Badge';
import Touchable from '../../components/basic/Touchable';
import CallButton from '../../components/hospitals/CallButton';
import ProbabilityRing from '../../components/hospitals/ProbabilityRing';
import Column from '../../components/layout/Column';
import ListRow from '../../components/layout/ListRow';
import Row from '../../components/layout/Row';
import RowCard from '../../components/layout/RowCard';
import { spacing } from '../../constants/theme';
import { useCallHospital } from '../../hooks/useCallHospital';
import { useHospitalSubscription } from '../../hooks/useHospitals';
import { useNowMs } from '../../hooks/useRuntime';
import { useStableOrder } from '../../hooks/useStableOrder';
import { findContact, findNextHospitalToCall, getContactBadge } from '../../utils/callList';
import { formatDistance } from '../../utils/geo';
import { describePercent, getMatchStatus, STALE_BADGE } from '../../utils/hospitalStatus';
import { joinDetails, joinPhrases } from '../../utils/text';

const CALL_NEXT_BADGE = { label: 'Call next', tone: 'info' };

function CallRow({ hospital, contact, isNext, onOpen, onCall }) {
  const nowMs = useNowMs();
  const { badge, isStale, percent } = getMatchStatus(hospital, nowMs);
  const badges = [isNext && CALL_NEXT_BADGE, contact && getContactBadge(contact, nowMs), isStale && STALE_BADGE].filter(
    Boolean,
  );
  const isStatusNotable = hospital.diversion !== 'open' || !hospital.statusUpdatedAt;
  const caption = joinDetails(
    isStatusNotable && badge.label,
    hospital.probability?.hasSpecialty === false && 'Specialty unavailable',
    hospital.openBeds !== null && `${hospital.openBeds} open`,
    formatDistance(hospital.distanceKm),
  );

  return (
    <Row>
      <Touchable
        aria-label={joinPhrases(hospital.name, describePercent(percent), ...badges.map(({ label }) => label), caption)}
        onPress={() => onOpen(hospital.id)}
        style={styles.summary}
      >
        <ProbabilityRing percent={percent} size="small" />
        <Column isFlexible gap="xs">
          <AppText variant="label">{hospital.name}</AppText>
          <Row canWrap style={styles.details}>
            {badges.map((rowBadge) => (
              <Badge key={rowBadge.label} {...rowBadge} />
            ))}
            <AppText variant="caption">{caption}</AppText>
          </Row>
        </Column>
      </Touchable>
      <CallButton hospital={hospital} onCall={onCall} />
    </Row>
  );
}

export default function CallList({ project, onOpenHospital }) {
  const { orderedItems: hospitals, touchProps } = useStableOrder(project.watchedHospitals);
  const nextHospital = findNextHospitalToCall(project, useNowMs());
  const callHospital = useCallHospital(project.id);
  useHospitalSubscription(hospitals.map((hospital) => hospital.id));

  return (
    <RowCard {...touchProps}>
      {hospitals.length === 0 && (
        <ListRow
          icon="eye-outline"
          title="None yet"
          description="Find hospitals and watch the best ones. They form your call list and send you alerts."
        />
      )}
      {hospitals.map((hospital) => (
        <CallRow
          key={hospital.id}
          hospital={hospital}
          contact={findContact(project, hospital.id)}
          isNext={hospital.id === nextHospital?.id}
          onOpen={onOpenHospital}
          onCall={callHospital}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  details: { columnGap: 6, rowGap: spacing.xs },
});
