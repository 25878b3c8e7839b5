import { createStore } from 'zustand';

/** `isOnline`: the API answers. `isLive`: the socket is authenticated. */
export function createConnectionStore() {
  return createStore(() => ({ isOnline: true, isLive: false }));
}
