import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi, useRuntime } from './useRuntime';
import { useScreenQuery } from './useScreenQuery';
import { cacheResponse, invalidateKeys } from '../stores/queryCache';
import { queryKeys } from '../stores/queryKeys';

/** Returns the requests of the signed-out screens. Each one that succeeds with a password starts a session. */
export function useAuthRequests() {
  const { api, services, sessionStore } = useRuntime();
  const { deviceName } = services;
  const { startSession } = sessionStore.getState();
  const signIn = async ({ email, password }) => startSession(await api.signIn({ email, password, deviceName }));
  return {
    signIn,
    registerUser: async (values) => startSession(await api.registerUser({ ...values, deviceName })),
    requestPasswordReset: api.requestPasswordReset,
    async resetPassword(values) {
      await api.confirmPasswordReset(values);
      await signIn(values);
    },
  };
}

/** Keeps the session's user equal to the server's, so that a new role or hospital changes the tabs. */
export function useProfileSync() {
  const { api, services, sessionStore } = useRuntime();
  const { data: user } = useQuery({ queryKey: queryKeys.profile(), queryFn: api.getProfile });
  useEffect(() => {
    if (user) sessionStore.getState().updateUser(user).catch(services.crashReporter.recordError);
  }, [services, sessionStore, user]);
}

export function useSessions() {
  return useScreenQuery({ queryKey: queryKeys.sessions(), queryFn: useApi().listAllSessions });
}

export function useAccountRequests() {
  const { api, queryClient, sessionStore } = useRuntime();
  const { endSession } = sessionStore.getState();
  return {
    updateProfile: async (patch) => cacheResponse(queryClient, queryKeys.profile(), await api.updateProfile(patch)),
    async changePassword(values) {
      await api.changePassword(values);
      await invalidateKeys(queryClient, queryKeys.sessions());
    },
    async endOtherSession(sessionId) {
      await api.endSession(sessionId);
      await invalidateKeys(queryClient, queryKeys.sessions());
    },
    /** Signs out on the phone even when the server is unreachable, so that a shared phone can be handed over. */
    async signOut() {
      await Promise.allSettled([api.signOut()]);
      await endSession();
    },
    async requestDeletion() {
      await api.requestDeletion();
      await endSession('Your data will be deleted in 7 days. To keep it, sign in before then.');
    },
    async cancelDeletion() {
      await api.cancelDeletion();
      await invalidateKeys(queryClient, queryKeys.profile());
    },
  };
}
