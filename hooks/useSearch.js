import { useEffect, useState } from 'react';

import { useHospitalSubscription } from './useHospitals';
import { useIsOnline, useNowMs, useRuntime } from './useRuntime';
import { buildListOptions, POLL_INTERVAL_MS, useScreenListQuery } from './useScreenQuery';
import { flattenPages } from '../api/paging';
import { queryKeys } from '../stores/queryKeys';
import { isUnreachableError } from '../utils/errors';
import { buildSearchParams, getInitialFilters, getProjectOrigin, searchCachedResults } from '../utils/search';

const MAX_SUBSCRIBED_RESULT_COUNT = 150;

/** The parameters are part of the key, so a late response can never replace the results of newer filters. */
function buildSearchOptions(api, params) {
  return buildListOptions(queryKeys.search(params), (page) => api.searchHospitals({ ...params, ...page }));
}

function listCachedSearches(queryClient) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.searches(), predicate: (query) => query.state.data !== undefined })
    .map(({ queryKey, state }) => ({
      params: queryKey[1],
      items: flattenPages(state.data.pages),
      hasMore: state.data.pages.at(-1).hasMore,
      fetchedAtMs: state.dataUpdatedAt,
    }))
    .sort((first, second) => second.fetchedAtMs - first.fetchedAtMs);
}

/** Returns `[filters, changeFilters]`. The bed type, radius and sort are remembered for the next search. */
export function useSearchFilters(project) {
  const { preferencesStore } = useRuntime();
  const [filters, setFilters] = useState(() => getInitialFilters(project, preferencesStore.getState()));

  function changeFilters(changes) {
    const newFilters = { ...filters, ...changes };
    setFilters(newFilters);
    preferencesStore.setState({ bedType: newFilters.bedType, maxKm: newFilters.maxKm, sort: newFilters.sort });
  }

  return [filters, changeFilters];
}

/**
 * `isUnanswered` is true when the server is unreachable and this exact search is not cached.
 * `cachedResults` then holds what a similar cached search can answer, if there is one.
 */
export function useHospitalSearch(origin, filters) {
  const { api, queryClient } = useRuntime();
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const params = buildSearchParams(origin, filters);
  const query = useScreenListQuery({ ...buildSearchOptions(api, params), refetchInterval: POLL_INTERVAL_MS });
  useHospitalSubscription(query.data?.items.slice(0, MAX_SUBSCRIBED_RESULT_COUNT).map((match) => match.id) ?? []);

  const isUnanswered = !query.data && (!isOnline || isUnreachableError(query.error));
  const cachedResults = isUnanswered ? searchCachedResults(listCachedSearches(queryClient), params, nowMs) : null;
  return { query, isUnanswered, cachedResults };
}

/** Caches the search that "Find hospitals" would open, so that it works offline. */
export function usePrefetchProjectSearch(project) {
  const { api, preferencesStore, queryClient } = useRuntime();
  useEffect(() => {
    if (project.status === 'closed') return;
    const params = buildSearchParams(
      getProjectOrigin(project),
      getInitialFilters(project, preferencesStore.getState()),
    );
    queryClient.prefetchInfiniteQuery({ ...buildSearchOptions(api, params), staleTime: POLL_INTERVAL_MS });
  }, [api, preferencesStore, project, queryClient]);
}
