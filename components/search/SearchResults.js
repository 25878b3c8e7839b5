import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import EmptySearch from './EmptySearch';
import { getFilterLabel, useChooseFilter } from './filterOptions';
import HospitalCard from './HospitalCard';
import NearestHospitals from './NearestHospitals';
import WidenButton from './WidenButton';
import { spacing } from '../../constants/theme';
import { useCallHospital } from '../../hooks/useCallHospital';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNowMs } from '../../hooks/useRuntime';
import { useHospitalSearch } from '../../hooks/useSearch';
import { findContact, findMostProbable } from '../../utils/callList';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../basic/AppText';
import Banner from '../basic/Banner';
import LinkButton from '../basic/LinkButton';
import CardList from '../layout/CardList';
import Row from '../layout/Row';
import ScrollContent from '../layout/ScrollContent';
import OfflineBanner from '../states/OfflineBanner';
import QueryContent from '../states/QueryContent';

function ResultSummary({ totalCount, filters, onChangeFilters }) {
  const chooseFilter = useChooseFilter(filters, onChangeFilters);
  const legend = useIsNarrow() ? null : '% = chance to accept';
  const sortLabel = getFilterLabel(filters, 'sort');
  return (
    <Row isSpread style={styles.summary}>
      <AppText variant="caption">{joinDetails(formatCount(totalCount, 'hospital'), legend)}</AppText>
      <LinkButton
        aria-label={`Sort by: ${sortLabel}`}
        label={sortLabel}
        icon="swap-vertical"
        onPress={() => chooseFilter('sort')}
      />
    </Row>
  );
}

function MatchList({ results, query, origin, project, filters, onChangeFilters, onCall }) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { items, totalCount = items.length, isPartial } = results;
  const { bedType, specialty } = filters;
  const { lat, lng } = origin;
  const projectId = project?.id;

  // The callbacks keep their identity, so that a refetch renders only the cards whose hospital changed.
  const openHospital = useCallback(
    (match) =>
      navigation.navigate('HospitalDetail', {
        hospitalId: match.id,
        projectId,
        need: { bedType, specialty },
        origin: { lat, lng },
      }),
    [navigation, projectId, bedType, specialty, lat, lng],
  );

  const partialNotice = isPartial && (
    <Banner
      tone="warning"
      icon="warning"
      message="These are saved results of a narrower search, so hospitals may be missing."
    />
  );
  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        {partialNotice}
        <EmptySearch filters={filters} onChangeFilters={onChangeFilters} />
      </ScrollContent>
    );
  }

  const includesBest = !isPartial && (filters.sort === 'probability' || !query.hasNextPage);
  const bestMatch =
    includesBest &&
    findMostProbable(
      items.filter((match) => match.diversion === 'open' && !findContact(project, match.id)),
      nowMs,
    );
  return (
    <CardList
      items={items}
      query={query}
      getSectionTitle={(match) => (match.isUnconfirmed ? 'Not confirmed – call to ask' : null)}
      renderCard={(match) => (
        <HospitalCard
          match={match}
          bedType={bedType}
          contact={findContact(project, match.id)}
          isBest={match === bestMatch}
          onOpen={openHospital}
          onCall={onCall}
        />
      )}
      header={
        <>
          {partialNotice}
          <ResultSummary totalCount={totalCount} filters={filters} onChangeFilters={onChangeFilters} />
        </>
      }
      footer={<WidenButton maxKm={filters.maxKm} onChangeFilters={onChangeFilters} />}
    />
  );
}

/** Shows the live search, else what cached searches can answer, else the nearest hospitals of the directory. */
export default function SearchResults({ origin, project, filters, onChangeFilters }) {
  const { query, isUnanswered, cachedResults } = useHospitalSearch(origin, filters);
  const callHospital = useCallHospital(project?.id);

  // The key resets the scroll position and the held order when the filters change.
  const renderMatches = (results) => (
    <MatchList
      key={JSON.stringify(filters)}
      results={results}
      query={query}
      origin={origin}
      project={project}
      filters={filters}
      onChangeFilters={onChangeFilters}
      onCall={callHospital}
    />
  );

  if (!isUnanswered) return <QueryContent query={query}>{renderMatches}</QueryContent>;
  if (!cachedResults) return <NearestHospitals origin={origin} query={query} onCall={callHospital} />;
  return (
    <>
      <OfflineBanner query={query} fetchedAtMs={cachedResults.fetchedAtMs} />
      {renderMatches(cachedResults)}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -spacing.md, paddingHorizontal: spacing.xs },
});
