import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { HOSPITAL_TYPE_LABELS } from '../../constants/hospitals';
import { spacing } from '../../constants/theme';
import { useDirectory } from '../../hooks/usePlaces';
import { formatDistance } from '../../utils/geo';
import { formatLocality } from '../../utils/places';
import { listNearestHospitals } from '../../utils/search';
import { joinDetails } from '../../utils/text';
import Banner from '../basic/Banner';
import CallButton from '../hospitals/CallButton';
import Card from '../layout/Card';
import CardList from '../layout/CardList';
import ListRow from '../layout/ListRow';
import QueryContent from '../states/QueryContent';

/** The offline answer when no search is cached: the device's directory by distance, without any status. */
export default function NearestHospitals({ origin, query, onCall }) {
  const { directory } = useDirectory();
  const hospitals = useMemo(() => listNearestHospitals(directory?.items ?? [], origin), [directory, origin]);
  if (hospitals.length === 0) return <QueryContent query={query} />;

  const renderCard = (hospital) => (
    <Card style={styles.card}>
      <ListRow
        title={hospital.name}
        description={joinDetails(
          formatDistance(hospital.distanceKm),
          HOSPITAL_TYPE_LABELS[hospital.type],
          formatLocality(hospital),
        )}
      >
        <CallButton hospital={hospital} onCall={onCall} />
      </ListRow>
    </Card>
  );
  return (
    <>
      <Banner
        isFullWidth
        tone="inverse"
        icon="cloud-offline-outline"
        message="Offline – nearest hospitals, without bed status"
        actionLabel="Retry"
        onAction={query.refetch}
      />
      <CardList items={hospitals} query={query} renderCard={renderCard} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
