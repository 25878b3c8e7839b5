import { createStore } from 'zustand';

// The Date header has a resolution of one second and arrives late, so smaller differences are noise.
const OFFSET_TOLERANCE_MS = 5000;

/** Keeps server time, so that a wrong phone clock changes no age. `nowMs` advances at each `tick()`. */
export function createClockStore(storage) {
  return createStore((set, get) => {
    const setOffset = (offsetMs) => set({ offsetMs, nowMs: Date.now() + offsetMs });
    return {
      offsetMs: 0,
      nowMs: Date.now(),

      getServerTimeMs: () => Date.now() + get().offsetMs,

      tick: () => set({ nowMs: get().getServerTimeMs() }),

      restoreOffset: async () => setOffset(await storage.readClockOffsetMs()),

      async recordServerTime(serverTimeMs) {
        const offsetMs = serverTimeMs - Date.now();
        if (Math.abs(offsetMs - get().offsetMs) > OFFSET_TOLERANCE_MS) {
          setOffset(offsetMs);
          await storage.writeClockOffsetMs(offsetMs);
        }
      },
    };
  });
}
