import throttle from 'lodash/throttle';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from './useRuntime';
import { createAlertCatchUp, refetchAlerts, upsertAlerts } from '../stores/alertCache';
import { invalidateKeys, invalidateProject } from '../stores/queryCache';
import { queryKeys } from '../stores/queryKeys';

const MIN_SEARCH_REFETCH_INTERVAL_MS = 5000;

/**
 * A search in progress may predate the change, so another follows it. It is not cancelled,
 * because on a slow network frequent changes would then let no search finish.
 */
async function invalidateSearches(queryClient) {
  const filters = { queryKey: queryKeys.searches() };
  await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/** Keeps the socket connected and applies its messages to the cache. `onAlert` receives each unread alert. */
export function useLiveUpdates(onAlert) {
  const { api, connectionStore, queryClient, services, socket } = useRuntime();
  const announceAlert = useEffectEvent(onAlert);

  useEffect(() => {
    const fetchMissedAlerts = createAlertCatchUp({ api, queryClient });
    const refetchSearches = throttle(() => invalidateSearches(queryClient), MIN_SEARCH_REFETCH_INTERVAL_MS);

    function refetchHospital(hospitalId) {
      invalidateKeys(queryClient, queryKeys.hospitalData(hospitalId), queryKeys.projectDetails());
      refetchSearches();
    }

    const handlersByType = {
      ready() {
        fetchMissedAlerts().catch(() => refetchAlerts(queryClient));
        queryClient.invalidateQueries({ predicate: ({ queryKey }) => !['alerts', 'device'].includes(queryKey[0]) });
      },
      alert({ alert }) {
        upsertAlerts(queryClient, [alert]);
        if (!alert.read) announceAlert(alert);
        // No hospitalUpdated follows when the publish fell between a screen's fetch and its subscription.
        refetchHospital(alert.hospitalId);
      },
      hospitalUpdated: ({ hospitalId }) => refetchHospital(hospitalId),
      projectUpdated: ({ projectId }) => invalidateProject(queryClient, projectId),
      teamUpdated: () =>
        invalidateKeys(
          queryClient,
          queryKeys.team(),
          queryKeys.profile(),
          queryKeys.projectLists(),
          queryKeys.projectDetails(),
        ),
    };

    const cleanups = [
      socket.subscribeToMessages((message) => handlersByType[message.type]?.(message)),
      services.systemEvents.subscribeToForeground((isForeground) => isForeground && socket.connect()),
      connectionStore.subscribe(
        (state, previousState) => state.isOnline && !previousState.isOnline && socket.connect(),
      ),
      refetchSearches.cancel,
      socket.disconnect,
    ];
    socket.connect();
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [api, connectionStore, queryClient, services, socket]);
}
