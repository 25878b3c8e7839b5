import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useIsLive } from './useRuntime';
import { flattenPages } from '../api/paging';

// Bed counts and probabilities are always polled, because some changes send no event: a private outcome,
// another team's watch, or a publish just before a subscription.
export const POLL_INTERVAL_MS = 30_000;

/** Returns the `refetchInterval` that replaces the socket while it is down, as on a network that blocks WebSockets. */
export function useFallbackRefetchInterval() {
  return useIsLive() ? false : POLL_INTERVAL_MS;
}

function useScreenOptions(options) {
  return { refetchInterval: useFallbackRefetchInterval(), ...options, subscribed: useIsFocused() };
}

/** A query that is live only while its screen is visible, and refetches when the user returns to it. */
export function useScreenQuery(options) {
  return useQuery(useScreenOptions(options));
}

function mergePages({ pages }) {
  return { ...pages[0], items: flattenPages(pages) };
}

/** Returns the options of a list query whose data is the first page's fields with the items of all loaded pages. */
export function buildListOptions(queryKey, fetchPage) {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.hasMore ? pages.reduce((count, page) => count + page.items.length, 0) : null,
    select: mergePages,
  };
}

export function useScreenListQuery(options) {
  return useInfiniteQuery(useScreenOptions(options));
}
