import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi, useRuntime } from './useRuntime';
import { buildListOptions, useFallbackRefetchInterval } from './useScreenQuery';
import { applyReadMark } from '../stores/alertCache';
import { queryKeys } from '../stores/queryKeys';

/** The tab badge needs this query on every screen, and the socket keeps it current. */
export function useAlerts() {
  return useInfiniteQuery({
    ...buildListOptions(queryKeys.alerts(), useApi().listAlerts),
    refetchInterval: useFallbackRefetchInterval(),
  });
}

/** Returns the function that marks one alert, or all without an `id`, as read up to the `updatedAt` that the user saw. */
export function useMarkAlertsRead() {
  const { api, queryClient } = useRuntime();
  return useCallback(
    async ({ id, updatedAt }) => {
      const { unreadCount } = await api.markAlertsRead({ id, updatedAt });
      applyReadMark(queryClient, { id, updatedAt }, unreadCount);
    },
    [api, queryClient],
  );
}

export function useOpenAlert() {
  const navigation = useNavigation();
  const markAlertsRead = useMarkAlertsRead();
  return useCallback(
    (alert) => {
      navigation.navigate('HospitalDetail', { hospitalId: alert.hospitalId, projectId: alert.projectId });
      // Offline, the alert opens and stays unread.
      Promise.allSettled([markAlertsRead(alert)]);
    },
    [markAlertsRead, navigation],
  );
}
