import { createClockStore } from './clockStore';
import { createConnectionStore } from './connectionStore';
import { createDirectoryStore } from './directoryStore';
import { createQueryClient } from './queryCache';
import { createSessionStore } from './sessionStore';
import { createApi } from '../api/createApi';
import { STORAGE_NAMES } from '../constants/storageNames';
import { isUnreachableError } from '../utils/errors';
import { createStorage } from '../utils/storage';

// The other codes are expected answers, such as a wrong password, or mean that the phone has no network.
const REPORTED_ERROR_CODES = ['timeout', 'unavailable', 'internal', 'invalidInput', 'bodyTooLarge', 'idConflict'];

/** Constructs what exists with or without a signed-in user. */
export function createAppRuntime(services) {
  const storage = createStorage(services);
  const clockStore = createClockStore(storage);
  const connectionStore = createConnectionStore();
  const sessionStore = createSessionStore(storage);

  function createSessionApi({ getToken, onUnauthorized }) {
    return createApi({
      baseUrl: services.apiUrl,
      getToken,
      onServerTime: clockStore.getState().recordServerTime,
      onFailure(error) {
        if (isUnreachableError(error)) connectionStore.setState({ isOnline: false });
        if (REPORTED_ERROR_CODES.includes(error.code)) services.crashReporter.recordError(error);
        if (error.code === 'unauthenticated') onUnauthorized?.();
      },
    });
  }

  const api = createSessionApi({ getToken: () => null });
  return {
    services,
    storage,
    api,
    createSessionApi,
    clockStore,
    connectionStore,
    sessionStore,
    directoryStore: createDirectoryStore({ files: services.files, api }),
    queryClient: createQueryClient(),

    /** A cached response that broke a screen would break it again at every start. */
    async discardStoredCache() {
      const { user } = sessionStore.getState();
      if (user) await storage.getUserStorage(user.id).removeItem(STORAGE_NAMES.queryCache);
    },

    async restoreStoredData() {
      try {
        services.sharing.deleteLeftoverPdfs();
      } catch (error) {
        services.crashReporter.recordError(error);
      }
      await clockStore.getState().restoreOffset();
      await sessionStore.getState().restoreSession();
    },
  };
}
