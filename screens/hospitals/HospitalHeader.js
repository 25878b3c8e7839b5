import { StyleSheet } from 'react-native';

import FacilityBadges from './FacilityBadges';
import AppText from '../../components/basic/AppText';
import Badge from '../../components/basic/Badge';
import Row from '../../components/layout/Row';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNowMs } from '../../hooks/useRuntime';
import { computeDistanceKm, formatDistance } from '../../utils/geo';
import { getMatchStatus, STALE_BADGE } from '../../utils/hospitalStatus';
import { formatLocality } from '../../utils/places';
import { joinDetails } from '../../utils/text';
import { formatDataAge } from '../../utils/time';

export default function HospitalHeader({ match, origin }) {
  const nowMs = useNowMs();
  const isNarrow = useIsNarrow();
  const { badge, isStale } = getMatchStatus(match, nowMs);
  const updatedAt = match.bedsUpdatedAt ?? match.statusUpdatedAt;
  const distance = origin && `${formatDistance(computeDistanceKm(origin, match))} straight line`;
  return (
    <ScreenHeader exit="back" title={match.name} subtitle={joinDetails(distance, formatLocality(match))}>
      <Row canWrap style={styles.badges}>
        <Badge {...badge} />
        {isStale && <Badge {...STALE_BADGE} />}
        <AppText variant="caption" style={styles.age}>
          {updatedAt && `updated ${formatDataAge(updatedAt, nowMs)}`}
        </AppText>
        {!isNarrow && <FacilityBadges hospital={match} />}
      </Row>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  badges: { columnGap: 6, rowGap: 6 },
  age: { flexGrow: 1 },
});
