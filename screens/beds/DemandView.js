import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import DeclineReasonsCard from './DeclineReasonsCard';
import AppText from '../../components/basic/AppText';
import ChipGroup from '../../components/forms/ChipGroup';
import BedHistoryCard from '../../components/hospitals/BedHistoryCard';
import ScrollContent from '../../components/layout/ScrollContent';
import EmptyState from '../../components/states/EmptyState';
import OfflineBanner from '../../components/states/OfflineBanner';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import { BED_TYPE_LABELS } from '../../constants/hospitals';
import { radii, spacing, tones } from '../../constants/theme';
import { useDemand } from '../../hooks/useHospitals';
import { useNowMs } from '../../hooks/useRuntime';
import { getBedCountTone, isCountStale } from '../../utils/hospitalStatus';

const MIN_TILE_WIDTH = 88;

function CountTile({ count, label, tone }) {
  const { fontScale } = useWindowDimensions();
  const { background, text } = tones[tone];
  return (
    <View accessible style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: background }]}>
      <AppText variant="screenTitle" color={text}>
        {count ?? '?'}
      </AppText>
      <AppText variant="badge" color={text}>
        {label}
      </AppText>
    </View>
  );
}

function UnitDemand({ hospital }) {
  const [chosenBedType, setChosenBedType] = useState(null);
  const { bedType, openBeds, updatedAt } =
    hospital.units.find((unit) => unit.bedType === chosenBedType) ?? hospital.units[0];
  const isStale = isCountStale(updatedAt, useNowMs());
  const query = useDemand(hospital.id, bedType);
  const demand = query.data;
  const options = hospital.units.map((unit) => ({ value: unit.bedType, label: BED_TYPE_LABELS[unit.bedType] }));

  return (
    <>
      {demand && <OfflineBanner query={query} />}
      <ScrollContent onRefresh={query.refetch}>
        <ChipGroup label="Bed type" isLabelHidden options={options} value={bedType} onChange={setChosenBedType} />
        {demand ? (
          <>
            <View style={styles.tiles}>
              <CountTile
                count={openBeds}
                label={openBeds === 1 ? 'bed open' : 'beds open'}
                tone={getBedCountTone(openBeds, isStale)}
              />
              <CountTile count={demand.watchCount} label="watching you" tone="info" />
              <CountTile count={demand.pendingCount} label="awaiting reply" tone="warning" />
            </View>
            <BedHistoryCard hospitalId={hospital.id} bedType={bedType} />
            <DeclineReasonsCard demand={demand} bedType={bedType} />
          </>
        ) : (
          <QueryPlaceholder query={query} cardCount={3} />
        )}
      </ScrollContent>
    </>
  );
}

export default function DemandView({ hospital }) {
  if (hospital.units.length > 0) return <UnitDemand hospital={hospital} />;
  return (
    <ScrollContent>
      <EmptyState
        icon="stats-chart-outline"
        title="No units yet"
        message="Publish your units under Status to see who is looking for them."
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, padding: spacing.md, borderRadius: radii.tile },
});
