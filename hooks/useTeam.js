import { useApi, useRuntime } from './useRuntime';
import { useScreenQuery } from './useScreenQuery';
import { invalidateKeys } from '../stores/queryCache';
import { queryKeys } from '../stores/queryKeys';

export function useTeam() {
  return useScreenQuery({ queryKey: queryKeys.team(), queryFn: useApi().getTeam });
}

export function useTeamRequests() {
  const { api, queryClient, sessionStore } = useRuntime();

  // The refetch follows a failure too, because a request that timed out may have been applied.
  const withRefetch =
    (request) =>
    (...args) =>
      request(...args).finally(() => invalidateKeys(queryClient, queryKeys.team(), queryKeys.profile()));

  return {
    joinTeam: withRefetch(api.joinTeam),
    replaceInviteCode: withRefetch(api.replaceInviteCode),
    claimHospital: withRefetch(api.claimHospital),
    removeMember: withRefetch(api.removeMember),
    makeAdmin: withRefetch(api.makeAdmin),
    requestBedManagerAccess: withRefetch(api.requestBedManagerAccess),
    approveBedManager: withRefetch(api.approveBedManager),
    revokeBedManager: withRefetch(api.revokeBedManager),
    sendInvitation: api.sendInvitation,
    async leaveTeam() {
      const { user, endSession } = sessionStore.getState();
      await api.removeMember(user.id);
      await endSession('You left the team. Sign in to join another.');
    },
  };
}
