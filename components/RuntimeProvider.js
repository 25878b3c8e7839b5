import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useProfileSync } from '../hooks/useAccount';
import { useDeviceMonitors } from '../hooks/useDeviceMonitors';
import { RuntimeContext, useRuntime } from '../hooks/useRuntime';
import { useStartupTask } from '../hooks/useStartupTask';
import { createUserRuntime } from '../stores/userRuntime';

/** Renders its children once the runtime has restored its stored data. */
function RuntimeScope({ runtime, children }) {
  const isRestored = useStartupTask(runtime.restoreStoredData);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{isRestored && children}</QueryClientProvider>
    </RuntimeContext>
  );
}

function UserSync() {
  const { startSync } = useRuntime();
  useEffect(() => startSync(), [startSync]);
  useProfileSync();
  return null;
}

function UserScope({ appRuntime, children }) {
  const [userRuntime] = useState(() => createUserRuntime(appRuntime));
  return (
    <RuntimeScope runtime={userRuntime}>
      <UserSync />
      {children}
    </RuntimeScope>
  );
}

/** Provides the app runtime, and a new user runtime for each session. */
export default function RuntimeProvider({ runtime, children }) {
  const token = useStore(runtime.sessionStore, (state) => state.token);
  useDeviceMonitors(runtime);
  return (
    <RuntimeScope runtime={runtime}>
      {token ? (
        <UserScope key={token} appRuntime={runtime}>
          {children}
        </UserScope>
      ) : (
        children
      )}
    </RuntimeScope>
  );
}
