import { randomUUID } from 'node:crypto';
import { globalAgent } from 'node:http';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure, render, screen, waitFor } from '@testing-library/react-native';

import './backButton';
import { startFakeApiServer } from './fakeApiServer';
import { createFakePhone } from './fakePhone';
import { buildUser } from './fixtures';
import { advanceClock } from './userActions';
import App from '../../App';
import { createSessionStore } from '../../stores/sessionStore';
import { createStorage } from '../../utils/storage';

const CACHE_WRITE_THROTTLE_MS = 1000;

// The fake clock runs by itself, one step per turn of the event loop, so a loaded machine slows the app's timers too.
const FAKE_CLOCK = {
  now: new Date(2026, 2, 10, 14, 30),
  advanceTimers: 5,
  doNotFake: ['hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
};

// waitFor would otherwise run the fake clock to its timeout without waiting for the network.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
configure({ asyncUtilTimeout: 30_000 });

let runningServer = null;

beforeEach(async () => {
  jest.useFakeTimers(FAKE_CLOCK);
  jest.clearAllMocks();
  // Responses arrive over real sockets at any time, so their updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  await runningServer.stop();
  jest.clearAllTimers();
  expect(runningServer.errors).toEqual([]);
});

/** Renders the app and returns the function that kills it. A killed app never completes another storage write. */
function startProcess(services) {
  let isKilled = false;
  const encrypt = (...args) => (isKilled ? new Promise(() => {}) : services.cipher.encrypt(...args));
  const { unmount } = render(<App services={{ ...services, cipher: { ...services.cipher, encrypt } }} />);
  return () => {
    isKilled = true;
    unmount();
  };
}

/** Resolves when two consecutive polls find no request in progress, so a response has had its turn to cause another. */
function waitUntilIdle() {
  let idlePollCount = 0;
  return waitFor(() => {
    idlePollCount = Object.keys(globalAgent.sockets).length === 0 ? idlePollCount + 1 : 0;
    expect(idlePollCount).toBeGreaterThanOrEqual(2);
  });
}

/** Starts the fake API with `fixtures` and prepares a phone, without launching the app. */
export async function installApp({ user = buildUser(), isSignedIn = true, ...fixtures } = {}) {
  const server = await startFakeApiServer({ users: [user], ...fixtures });
  runningServer = server;
  const phone = createFakePhone(server.url);
  const storage = createStorage(phone.services);
  const readStoredValue = (name) => storage.getUserStorage(user.id).getItem(name);
  let killProcess = null;
  let isOnline = true;

  if (isSignedIn) {
    const token = randomUUID();
    server.data.usersByToken.set(token, user);
    await createSessionStore(storage).getState().startSession({ token, user });
  }

  /** Resolves once a socket that can connect is ready, so that the refetch on "ready" races with no later step. */
  async function launch() {
    const { readyCount, isAccepting } = server.socket;
    const canConnect = isOnline && isAccepting && server.data.usersByToken.has((await storage.readSession())?.token);
    killProcess = startProcess(phone.services);
    await screen.findAllByRole('heading', { includeHiddenElements: true });
    const hasTabs = screen.queryAllByText('Alerts', { includeHiddenElements: true }).length > 0;
    if (canConnect && hasTabs) await waitFor(() => expect(server.socket.readyCount).toBeGreaterThan(readyCount));
  }

  return {
    user,
    server,
    phone,
    services: phone.services,
    launch,
    waitUntilIdle,
    kill: () => killProcess(),
    async restart() {
      killProcess();
      await launch();
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      server.setReachable(isOnline);
      act(() => phone.reportNetwork(isOnline));
    },
    /** Resolves to the decrypted value of one of the user's STORAGE_NAMES. */
    readStoredValue,
    async waitUntilStored(name, text) {
      await waitUntilIdle();
      await advanceClock(CACHE_WRITE_THROTTLE_MS);
      await waitFor(async () => expect(await readStoredValue(name)).toContain(text));
    },
  };
}

export async function renderApp(options) {
  const app = await installApp(options);
  await app.launch();
  return app;
}
