import { useQuery } from '@tanstack/react-query';

import { useCurrentUser, useRuntime, useServices } from './useRuntime';
import { queryKeys } from '../stores/queryKeys';

const PERMISSION_KEY = queryKeys.device('notificationPermission');
const TOKEN_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Returns "granted", "undetermined" or "denied". It is read again on foreground, after a visit to the settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: () => notifications.getPermission() }).data;
}

/** The returned function prompts only when the user has not decided yet and the server can push. */
export function useRequestNotificationPermission() {
  const { queryClient, services, sessionStore } = useRuntime();
  return async () => {
    const { notifications } = services;
    if (sessionStore.getState().user?.isPushAvailable && (await notifications.getPermission()) === 'undetermined') {
      queryClient.setQueryData(PERMISSION_KEY, await notifications.requestPermission());
    }
  };
}

/** Gives the server this phone's push token. As a query, it is retried on foreground and on reconnect. */
export function usePushRegistration() {
  const { api, services } = useRuntime();
  const { isPushAvailable } = useCurrentUser();
  const permission = useNotificationPermission();
  useQuery({
    queryKey: queryKeys.device('pushRegistration'),
    async queryFn() {
      await api.setPushToken(await services.notifications.getPushToken());
      return true;
    },
    enabled: isPushAvailable && permission === 'granted',
    staleTime: TOKEN_REFRESH_INTERVAL_MS,
  });
}
