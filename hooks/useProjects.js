import { useEffect, useMemo } from 'react';

import { useQueueEntries } from './useNotes';
import { useRequestNotificationPermission } from './useNotifications';
import { useApi, useRuntime } from './useRuntime';
import { buildListOptions, POLL_INTERVAL_MS, useScreenListQuery, useScreenQuery } from './useScreenQuery';
import { cacheResponse, invalidateProject } from '../stores/queryCache';
import { queryKeys } from '../stores/queryKeys';
import { mergeQueuedContacts } from '../utils/notes';

export function useProjectList(scope) {
  const api = useApi();
  return useScreenListQuery(
    buildListOptions(queryKeys.projectList(scope), (page) => api.listProjects({ ...page, scope })),
  );
}

/** `project` includes the outcomes of queued notes. Without a `projectId` it stays undefined. */
export function useProject(projectId) {
  const api = useApi();
  const query = useScreenQuery({
    queryKey: queryKeys.project(projectId),
    queryFn: () => api.getProject(projectId),
    enabled: Boolean(projectId),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const queueEntries = useQueueEntries(projectId);
  const project = useMemo(
    () => query.data && mergeQueuedContacts(query.data, queueEntries),
    [query.data, queueEntries],
  );
  return { query, project };
}

export function useProjectRequests() {
  const { api, queryClient } = useRuntime();
  const requestNotificationPermission = useRequestNotificationPermission();

  async function cacheProject(project) {
    await cacheResponse(queryClient, queryKeys.project(project.id), project);
    invalidateProject(queryClient, project.id);
    return project;
  }

  return {
    createProject: async (input) => cacheProject(await api.createProject(input)),
    updateProject: async (projectId, patch) => cacheProject(await api.updateProject(projectId, patch)),
    async watchHospital(projectId, hospitalId) {
      await api.watchHospital(projectId, hospitalId);
      await invalidateProject(queryClient, projectId);
      requestNotificationPermission();
    },
    async unwatchHospital(projectId, hospitalId) {
      await api.unwatchHospital(projectId, hospitalId);
      await invalidateProject(queryClient, projectId);
    },
  };
}

/** Moves an open project to searching. After a failure the project's next search tries again. */
export function useRecordSearch(project) {
  const { api, queryClient } = useRuntime();
  const openProjectId = project?.status === 'open' ? project.id : null;
  useEffect(() => {
    if (!openProjectId) return;
    Promise.allSettled([api.recordSearch(openProjectId)]).then(() => invalidateProject(queryClient, openProjectId));
  }, [api, openProjectId, queryClient]);
}
