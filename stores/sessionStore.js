import { createStore } from 'zustand';

import { STORAGE_NAMES } from '../constants/storageNames';

// The note queue and the draft are not listed: they outlive an expired session, for their own user.
const CACHE_NAMES = [STORAGE_NAMES.profile, STORAGE_NAMES.queryCache, STORAGE_NAMES.preferences];

/** `token` and `user` are null while signed out. `signOutNotice` tells the user why a session ended. */
export function createSessionStore(storage) {
  const writeProfile = (user) => storage.getUserStorage(user.id).setItem(STORAGE_NAMES.profile, JSON.stringify(user));

  return createStore((set, get) => ({
    token: null,
    user: null,
    signOutNotice: null,

    async restoreSession() {
      const session = await storage.readSession();
      if (!session) return;
      // An unreadable profile must not block every launch: signing in writes it again.
      const profile = await storage
        .getUserStorage(session.userId)
        .getItem(STORAGE_NAMES.profile)
        .catch(() => null);
      if (profile) set({ token: session.token, user: JSON.parse(profile) });
    },

    async startSession({ token, user }) {
      await writeProfile(user);
      await storage.writeSession({ token, userId: user.id });
      set({ token, user, signOutNotice: null });
    },

    /** Ignores a response that arrives after its user has signed out. */
    async updateUser(user) {
      if (user.id !== get().user?.id) return;
      set({ user });
      await writeProfile(user);
    },

    async endSession(signOutNotice = null) {
      const { user } = get();
      set({ token: null, user: null, signOutNotice });
      if (!user) return;
      await storage.removeSession();
      await Promise.all(CACHE_NAMES.map((name) => storage.getUserStorage(user.id).removeItem(name)));
    },
  }));
}
