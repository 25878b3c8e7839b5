import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApi, useRuntime } from './useRuntime';
import { buildListOptions, useScreenListQuery } from './useScreenQuery';
import { queryKeys } from '../stores/queryKeys';
import { mergeQueuedNotes } from '../utils/notes';

const selectProjectEntries = (state, projectId) => state.entries.filter((entry) => entry.note.projectId === projectId);

export function useQueueEntries(projectId) {
  return useStore(
    useRuntime().noteQueue.store,
    useShallow((state) => selectProjectEntries(state, projectId)),
  );
}

/** Returns every note that has a queued or refused write, in any project. */
export function useUnsentNotes() {
  const entries = useStore(useRuntime().noteQueue.store, (state) => state.entries);
  return useMemo(() => mergeQueuedNotes([], entries), [entries]);
}

/** `notes` holds the loaded notes with the queued writes applied. */
export function useNotes(projectId) {
  const api = useApi();
  const query = useScreenListQuery(
    buildListOptions(queryKeys.notes(projectId), (page) => api.listNotes(projectId, page)),
  );
  const queueEntries = useQueueEntries(projectId);
  const notes = useMemo(() => mergeQueuedNotes(query.data?.items ?? [], queueEntries), [query.data, queueEntries]);
  return { query, notes };
}

/** Returns the function that sends the queue and then fetches all of a project's notes. */
export function useFetchAllNotes() {
  const { api, noteQueue } = useRuntime();
  return async (projectId) => {
    await noteQueue.flush();
    const { items } = await api.listAllNotes(projectId);
    return mergeQueuedNotes(items, selectProjectEntries(noteQueue.store.getState(), projectId));
  };
}

/** Returns the stable function that opens the Note Editor with a new note. `mode` is "new" or "call". */
export function useStartNote() {
  const { clockStore, draftStore, services, sessionStore } = useRuntime();
  return useCallback(
    async ({ projectId, hospital, mode }) => {
      // The editor may have been opened while the dialer was starting.
      if (draftStore.getState().draft) return;
      const { user } = sessionStore.getState();
      const note = {
        id: services.createId(),
        projectId,
        authorId: user.id,
        authorName: user.displayName,
        text: '',
        visibility: 'private',
        hospitalId: hospital?.id ?? null,
        hospitalName: hospital?.name ?? null,
        outcome: null,
        declineReason: null,
        acceptingClinicianName: null,
        createdAt: new Date(clockStore.getState().getServerTimeMs()).toISOString(),
        editedAt: null,
      };
      await draftStore.setState({ draft: { mode, note, initialNote: note } });
    },
    [clockStore, draftStore, services, sessionStore],
  );
}
