import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

/** Returns the user runtime while signed in, and the app runtime otherwise. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useApi() {
  return useRuntime().api;
}

export function useServices() {
  return useRuntime().services;
}

export function useCurrentUser() {
  return useStore(useRuntime().sessionStore, (state) => state.user);
}

/** Returns server time, and renders again as it advances. */
export function useNowMs() {
  return useStore(useRuntime().clockStore, (state) => state.nowMs);
}

export function useIsOnline() {
  return useStore(useRuntime().connectionStore, (state) => state.isOnline);
}

export function useIsLive() {
  return useStore(useRuntime().connectionStore, (state) => state.isLive);
}
