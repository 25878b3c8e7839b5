import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

const CLOCK_TICK_INTERVAL_MS = 20_000;
const PROBE_INTERVAL_MS = 3000;

/**
 * Only this probe ends the offline state. If any successful request did, one failing and one working route
 * would trigger each other's refetch without pause.
 */
function monitorConnection({ api, connectionStore, services }) {
  let isProbing = false;

  async function probeServer() {
    if (isProbing || connectionStore.getState().isOnline || !focusManager.isFocused()) return;
    isProbing = true;
    const [result] = await Promise.allSettled([api.checkReadiness()]);
    isProbing = false;
    connectionStore.setState({ isOnline: result.status === 'fulfilled' });
  }

  const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const unsubscribe = services.network.subscribe((isReachable) =>
    isReachable ? probeServer() : connectionStore.setState({ isOnline: false }),
  );
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Keeps the clock, the foreground state and the connection state current. */
export function useDeviceMonitors(runtime) {
  const { clockStore, services } = runtime;

  useEffect(() => {
    const timer = setInterval(clockStore.getState().tick, CLOCK_TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clockStore]);

  useEffect(
    () =>
      services.systemEvents.subscribeToForeground((isForeground) => {
        clockStore.getState().tick();
        focusManager.setFocused(isForeground);
      }),
    [clockStore, services],
  );

  useEffect(() => monitorConnection(runtime), [runtime]);
}
