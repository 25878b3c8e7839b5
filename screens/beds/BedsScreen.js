import { useState } from 'react';

import DemandView from './DemandView';
import StatusForm from './StatusForm';
import { useStatusForm } from './useStatusForm';
import IconButton from '../../components/basic/IconButton';
import SegmentedControl from '../../components/forms/SegmentedControl';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import FilterChips from '../../components/search/FilterChips';
import SearchResults from '../../components/search/SearchResults';
import OfflineBanner from '../../components/states/OfflineBanner';
import QueryContent from '../../components/states/QueryContent';
import { useHospital } from '../../hooks/useHospitals';
import { useCurrentUser, useNowMs } from '../../hooks/useRuntime';
import { useSearchFilters } from '../../hooks/useSearch';
import { isRefusalError } from '../../utils/errors';
import { toOptions } from '../../utils/text';
import { formatDataAge } from '../../utils/time';

const VIEW_OPTIONS = toOptions({ status: 'Status', demand: 'Demand', nearby: 'Nearby' });

function describeLastPublish({ statusUpdatedAt, publishing }, nowMs) {
  if (!statusUpdatedAt) return 'Not reporting';
  const publisher = publishing?.isLastPublishFromFeed ? 'the automatic feed' : publishing?.lastPublisherName;
  return `published ${formatDataAge(statusUpdatedAt, nowMs)}${publisher ? ` by ${publisher}` : ''}`;
}

/** Holds the form's edits, so that they survive a visit to Demand or Nearby. */
function HospitalBeds({ query, onOpenFeed }) {
  const hospital = query.data;
  const nowMs = useNowMs();
  const [view, setView] = useState('status');
  const [filters, changeFilters] = useSearchFilters();
  const form = useStatusForm(hospital);

  return (
    <Screen>
      <ScreenHeader
        title="Beds"
        subtitle={hospital.name}
        status={describeLastPublish(hospital, nowMs)}
        actions={<IconButton icon="settings-outline" label="Automatic feed" onPress={onOpenFeed} />}
      >
        <SegmentedControl isTabs label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        {view === 'nearby' && <FilterChips filters={filters} onChange={changeFilters} />}
      </ScreenHeader>
      {view === 'status' && <OfflineBanner query={query} />}
      {view === 'status' && <StatusForm hospital={hospital} form={form} onRefresh={query.refetch} />}
      {view === 'demand' && <DemandView hospital={hospital} />}
      {view === 'nearby' && (
        <SearchResults
          origin={{ lat: hospital.lat, lng: hospital.lng, hospitalId: hospital.id }}
          filters={filters}
          onChangeFilters={changeFilters}
        />
      )}
    </Screen>
  );
}

export default function BedsScreen({ navigation }) {
  const { hospitalId } = useCurrentUser();
  const query = useHospital(hospitalId);
  if (query.data && !isRefusalError(query.error)) {
    return <HospitalBeds query={query} onOpenFeed={() => navigation.navigate('Feed', { hospitalId })} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Beds" />
      <QueryContent query={query} />
    </Screen>
  );
}
