import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import mapValues from 'lodash/mapValues';

import { queryKeys } from './queryKeys';
import { STORAGE_NAMES } from '../constants/storageNames';
import { isRefusalError } from '../utils/errors';
import { MAX_VALUE_LENGTH } from '../utils/storage';

const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60 * 1000;
// Searches are large and frequent. Without this limit they would evict projects and notes.
const MAX_STORED_SEARCHES_LENGTH = MAX_VALUE_LENGTH / 2;
const MAX_STORED_PAGE_COUNT = 4;
const UNSTORED_QUERY_NAMES = ['device', 'profile'];

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: MAX_CACHE_AGE_MS },
      // With the default network mode an offline publish would pause and be sent later, with outdated counts.
      // gcTime 0 drops a finished mutation's variables, which may hold a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** A long list is stored with its first pages only, and a failed refetch is not stored as an error. */
function toStoredQuery({ state, ...query }) {
  const data = state.data.pages ? mapValues(state.data, (list) => list.slice(0, MAX_STORED_PAGE_COUNT)) : state.data;
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** Returns the queries whose JSON fits in `maxLength`. Earlier ones have priority. */
function selectFittingQueries(queries, maxLength) {
  const fittingQueries = [];
  let remainingLength = maxLength;
  for (const query of queries) {
    const length = JSON.stringify(query).length + 1;
    if (length <= remainingLength) {
      fittingQueries.push(query);
      remainingLength -= length;
    }
  }
  return fittingQueries;
}

/** Keeps the most recently fetched queries that fit in one storage entry. */
function serializeWithinLimit(persistedClient) {
  const serialize = (queries) => JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
  const queries = persistedClient.clientState.queries
    .map(toStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const isSearch = (query) => query.queryKey[0] === 'search';
  const keptSearches = selectFittingQueries(queries.filter(isSearch), MAX_STORED_SEARCHES_LENGTH);
  const keptQueries = selectFittingQueries(
    queries.filter((query) => !isSearch(query) || keptSearches.includes(query)),
    MAX_VALUE_LENGTH - serialize([]).length,
  );
  return serialize(keptQueries);
}

export function createPersistOptions(queryClient, userStorage) {
  return {
    queryClient,
    maxAge: MAX_CACHE_AGE_MS,
    persister: createAsyncStoragePersister({
      storage: userStorage,
      key: STORAGE_NAMES.queryCache,
      serialize: serializeWithinLimit,
    }),
    dehydrateOptions: {
      // The default would drop a query whose latest refetch failed, which is every query once offline.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && !isRefusalError(state.error) && !UNSTORED_QUERY_NAMES.includes(queryKey[0]),
    },
  };
}

/** Caches the response of a write. It cancels first, because a fetch that began earlier would restore the old data. */
export async function cacheResponse(queryClient, queryKey, data) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

/** Changes the loaded pages of a list without changing the time that the offline banner shows. */
export function updatePages(queryClient, queryKey, updatePage) {
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.setQueryData(queryKey, (data) => data && { ...data, pages: data.pages.map(updatePage) }, { updatedAt });
}

/** Removes `removedIds` from a loaded list and adds `addedItems` to its first page. */
export function replaceListItems(queryClient, queryKey, removedIds, addedItems) {
  updatePages(queryClient, queryKey, (page, pageIndex) => ({
    ...page,
    items: [...(pageIndex === 0 ? addedItems : []), ...page.items.filter((item) => !removedIds.includes(item.id))],
  }));
}

/**
 * Refetches the visible queries under each key, and marks the others as outdated.
 * It cancels first, because TanStack Query would reuse an initial fetch that began before the change.
 */
export function invalidateKeys(queryClient, ...keys) {
  return Promise.all(
    keys.map(async (queryKey) => {
      await queryClient.cancelQueries({ queryKey, type: 'active' });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

export function invalidateProject(queryClient, projectId) {
  return invalidateKeys(
    queryClient,
    queryKeys.projectLists(),
    queryKeys.project(projectId),
    queryKeys.notes(projectId),
  );
}

/** Puts a sent note into the cache before it leaves the queue, so that it never disappears from the screen. */
export function applySentNote(queryClient, { type, note }, savedNote) {
  replaceListItems(queryClient, queryKeys.notes(note.projectId), [note.id], type === 'delete' ? [] : [savedNote]);
  invalidateProject(queryClient, note.projectId);
  if (note.hospitalId) invalidateKeys(queryClient, queryKeys.hospitalData(note.hospitalId), queryKeys.searches());
}
