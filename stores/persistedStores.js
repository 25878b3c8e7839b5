import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { STORAGE_NAMES } from '../constants/storageNames';

function createPersistedStore(userStorage, name, initialState) {
  return createStore(
    persist(() => initialState, { name, storage: createJSONStorage(() => userStorage), skipHydration: true }),
  );
}

/** The search filters and the origin that the user chose last. */
export function createPreferencesStore(userStorage) {
  return createPersistedStore(userStorage, STORAGE_NAMES.preferences, {
    bedType: 'icu',
    maxKm: 100,
    sort: 'distance',
    lastOrigin: null,
  });
}

/**
 * The Note Editor is open while `draft` is set, so a draft reopens after the app is killed.
 * A draft is `{ note, initialNote, mode }`, where mode is "new", "call" or "edit".
 */
export function createDraftStore(userStorage) {
  return createPersistedStore(userStorage, STORAGE_NAMES.noteDraft, { draft: null });
}
