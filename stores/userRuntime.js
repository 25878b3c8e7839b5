import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { createNoteQueue } from './noteQueue';
import { createDraftStore, createPreferencesStore } from './persistedStores';
import { applySentNote, createPersistOptions, createQueryClient } from './queryCache';
import { createSocket } from '../api/socket';
import { ERROR_MESSAGES } from '../constants/errorMessages';

/**
 * Extends the app runtime with one session's API client, cache and queue. They are bound to that session's token
 * and storage, so nothing of one user can be shown to or sent as the next.
 */
export function createUserRuntime(appRuntime) {
  const { connectionStore, sessionStore, storage, services } = appRuntime;
  const { token, user } = sessionStore.getState();
  const isCurrentSession = () => sessionStore.getState().token === token;

  const onUnauthorized = () => isCurrentSession() && sessionStore.getState().endSession(ERROR_MESSAGES.unauthenticated);
  const api = appRuntime.createSessionApi({ getToken: () => token, onUnauthorized });

  const socket = createSocket({
    WebSocket: services.WebSocket,
    baseUrl: services.apiUrl,
    token,
    onLiveChange: (isLive) => connectionStore.setState({ isLive }),
    onUnauthorized,
  });

  // A late write of an ended session would restore its cleared cache, or overwrite the next session's queue.
  const { setItem, ...readAndRemove } = storage.getUserStorage(user.id);
  const userStorage = { ...readAndRemove, setItem: async (name, value) => isCurrentSession() && setItem(name, value) };

  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions(queryClient, userStorage);
  // Nothing awaits the write of a preference or a draft, and both keep working from memory when it fails.
  const bestEffortStorage = {
    ...userStorage,
    setItem: (name, value) => userStorage.setItem(name, value).catch(services.crashReporter.recordError),
  };
  const preferencesStore = createPreferencesStore(bestEffortStorage);
  const draftStore = createDraftStore(bestEffortStorage);
  const noteQueue = createNoteQueue({
    userStorage,
    api,
    onSent: (entry, note) => applySentNote(queryClient, entry, note),
  });

  async function restoreDraft() {
    await draftStore.persist.rehydrate();
    // The app may have been killed between queueing a new note and clearing its draft.
    const { draft } = draftStore.getState();
    const isQueued = noteQueue.store.getState().entries.some((entry) => entry.note.id === draft?.note.id);
    if (isQueued && draft.mode !== 'edit') await draftStore.setState({ draft: null });
  }

  return {
    ...appRuntime,
    api,
    socket,
    queryClient,
    preferencesStore,
    draftStore,
    noteQueue,

    /** Rejects when the queue is unreadable, because starting without it would overwrite it. */
    async restoreStoredData() {
      await noteQueue.loadEntries();
      await preferencesStore.persist.rehydrate();
      await restoreDraft();
      await persistQueryClientRestore(persistOptions).catch(() =>
        services.crashReporter.recordError(new Error('cannot restore the query cache')),
      );
    },

    /** Starts storing the cache and sending the queue, and returns the function that stops both. */
    startSync() {
      const stopPersisting = persistQueryClientSubscribe(persistOptions);
      const stopWatchingConnection = connectionStore.subscribe(({ isOnline }, previousState) => {
        if (!isOnline || previousState.isOnline) return;
        noteQueue.flush();
        queryClient.invalidateQueries();
      });
      noteQueue.start();
      return () => {
        stopWatchingConnection();
        stopPersisting();
        noteQueue.stop();
        queryClient.clear();
      };
    },
  };
}
