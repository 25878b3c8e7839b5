import { useMutation, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime, useServices } from './useRuntime';
import { queryKeys } from '../stores/queryKeys';
import { findPlaces } from '../utils/placeIndex';
import { toGpsOrigin } from '../utils/places';

const DIRECTORY_CHECK_INTERVAL_MS = 5 * 60 * 1000;
const STARTUP_SYNC_DELAY_MS = 3000;

function buildSyncOptions(directoryStore) {
  return {
    queryKey: queryKeys.device('directorySync'),
    queryFn: () =>
      directoryStore
        .getState()
        .syncDirectory()
        .then(() => true),
    staleTime: DIRECTORY_CHECK_INTERVAL_MS,
  };
}

/** Updates the directory once the first screen has loaded, so that it is on the phone before the network fails. */
export function useBackgroundDirectorySync() {
  const { directoryStore, queryClient } = useRuntime();
  useEffect(() => {
    const timer = setTimeout(() => queryClient.prefetchQuery(buildSyncOptions(directoryStore)), STARTUP_SYNC_DELAY_MS);
    return () => clearTimeout(timer);
  }, [directoryStore, queryClient]);
}

/** `directory` is the device's copy, or null while it loads. */
export function useDirectory() {
  const { directoryStore } = useRuntime();
  const { isFetching } = useQuery(buildSyncOptions(directoryStore));
  return { directory: useStore(directoryStore, (state) => state.directory), isSyncing: isFetching };
}

/** `scope` is "hospitals" or "origins". Matching is deferred, so the text field is updated first. */
export function usePlaceSuggestions(scope, typedText) {
  const { directoryStore } = useRuntime();
  const { directory, isSyncing } = useDirectory();
  const [indexed, setIndexed] = useState(null);

  useEffect(() => {
    if (!directory) return undefined;
    let isCurrent = true;
    directoryStore
      .getState()
      .getPlaceIndex(scope)
      .then((placeIndex) => isCurrent && setIndexed({ directory, placeIndex }));
    return () => {
      isCurrent = false;
    };
  }, [directory, directoryStore, scope]);

  const deferredText = useDeferredValue(typedText);
  const places = useMemo(() => (indexed ? findPlaces(indexed.placeIndex, deferredText) : []), [indexed, deferredText]);
  return { places, isLoading: isSyncing || indexed?.directory !== directory || deferredText !== typedText };
}

/** `locateDevice()` resolves to `{ origin }`, or to `{ failure }` with "denied" or "unavailable". */
export function useGpsOrigin() {
  const { location } = useServices();
  const { mutateAsync, isPending, data } = useMutation({
    async mutationFn() {
      const { position, failure } = await location.locateDevice().catch(() => ({ failure: 'unavailable' }));
      return { origin: position && toGpsOrigin(position), failure };
    },
  });
  return { locateDevice: mutateAsync, isLocating: isPending, failure: data?.failure };
}
