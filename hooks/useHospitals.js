import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApi, useRuntime } from './useRuntime';
import { POLL_INTERVAL_MS, useScreenQuery } from './useScreenQuery';
import { cacheResponse, invalidateKeys } from '../stores/queryCache';
import { queryKeys } from '../stores/queryKeys';

/** Asks the socket for updates of the hospitals while the screen is visible. */
export function useHospitalSubscription(hospitalIds) {
  const { socket } = useRuntime();
  const joinedIds = useIsFocused() ? [...hospitalIds].sort().join() : '';
  useEffect(() => (joinedIds ? socket.subscribeToHospitals(joinedIds.split(',')) : undefined), [joinedIds, socket]);
}

/** With a `need` (`{ bedType, specialty }`), the hospital has a probability. */
export function useHospital(hospitalId, need) {
  const api = useApi();
  useHospitalSubscription([hospitalId]);
  return useScreenQuery({
    queryKey: queryKeys.hospital(hospitalId, need),
    queryFn: () => api.getHospital(hospitalId, { bedType: need?.bedType, specialty: need?.specialty }),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useBedHistory(hospitalId, bedType) {
  const api = useApi();
  return useScreenQuery({
    queryKey: queryKeys.bedHistory(hospitalId, bedType),
    queryFn: () => api.getBedHistory(hospitalId, bedType),
  });
}

export function useDemand(hospitalId, bedType) {
  const api = useApi();
  return useScreenQuery({
    queryKey: queryKeys.demand(hospitalId, bedType),
    queryFn: () => api.getDemand(hospitalId, bedType),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Returns the requests of the hospital's bed managers. */
export function usePublishingRequests(hospitalId) {
  const { api, queryClient } = useRuntime();
  const refetchHospital = () => invalidateKeys(queryClient, queryKeys.hospitalData(hospitalId));

  async function cacheHospital(hospital) {
    await cacheResponse(queryClient, queryKeys.hospital(hospitalId), hospital);
    refetchHospital();
    return hospital;
  }

  return {
    publishStatus: async (input) => cacheHospital(await api.publishStatus(hospitalId, input)),
    reloadHospital: async () => cacheHospital(await api.getHospital(hospitalId)),
    createApiKey: () => api.createApiKey(hospitalId).finally(refetchHospital),
    revokeApiKey: () => api.revokeApiKey(hospitalId).finally(refetchHospital),
  };
}
