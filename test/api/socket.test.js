import { computeRetryDelayMs, createSocket } from '../../api/socket';

let connections;
let socket;
let onLiveChange;
let onUnauthorized;

class FakeWebSocket {
  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    connections.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
    this.onclose?.({ code: 1000 });
  }
}

const receiveMessage = (message) => connections.at(-1).onmessage({ data: JSON.stringify(message) });
const dropConnection = (code = 1006) => connections.at(-1).onclose({ code });
const getSubscribedIds = () => connections.at(-1).sentMessages.at(-1).hospitalIds;

function acceptConnection() {
  connections.at(-1).onopen();
  receiveMessage({ type: 'ready' });
}

/** Drops the connection and returns the fake time until the next attempt. */
function measureRetryDelayMs() {
  const startTimeMs = jest.now();
  dropConnection();
  jest.advanceTimersToNextTimer();
  return jest.now() - startTimeMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  connections = [];
  onLiveChange = jest.fn();
  onUnauthorized = jest.fn();
  socket = createSocket({
    WebSocket: FakeWebSocket,
    baseUrl: 'https://api.example',
    token: 'token',
    onLiveChange,
    onUnauthorized,
  });
  socket.connect();
});

afterEach(() => {
  socket.disconnect();
  Math.random.mockRestore();
  jest.useRealTimers();
});

describe('connection', () => {
  it('sends the token in the first message, not in the URL', () => {
    connections[0].onopen();

    expect(connections).toMatchObject([
      { url: 'wss://api.example/ws', sentMessages: [{ type: 'auth', token: 'token' }] },
    ]);
  });

  it('is live from "ready" until it drops', () => {
    acceptConnection();
    dropConnection();

    expect(onLiveChange.mock.calls).toEqual([[true], [false]]);
  });

  it('passes messages to a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = socket.subscribeToMessages(listener);

    acceptConnection();
    unsubscribe();
    receiveMessage({ type: 'heartbeat' });

    expect(listener.mock.calls).toEqual([[{ type: 'ready' }]]);
  });

  it('closes the previous connection on a second connect()', () => {
    socket.connect();

    expect(connections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  it.each([
    [4401, 1],
    [1006, 0],
  ])('answers close code %i with %i calls of onUnauthorized', (code, expectedCount) => {
    dropConnection(code);

    expect(onUnauthorized).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('reconnection', () => {
  it('doubles the delay up to its maximum', () => {
    expect(Array.from({ length: 7 }, measureRetryDelayMs)).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
  });

  it.each([
    [0, 15_000],
    [0.5, 22_500],
    [1, 30_000],
  ])('scales the longest delay by the random value %d to %i ms', (randomValue, expectedDelayMs) => {
    Math.random.mockReturnValue(randomValue);

    expect(computeRetryDelayMs(5000)).toBe(expectedDelayMs);
  });

  it('returns to the shortest delay after "ready"', () => {
    measureRetryDelayMs();
    acceptConnection();

    expect(measureRetryDelayMs()).toBe(500);
  });

  it('replaces a connection that is not ready after 10 seconds', () => {
    jest.advanceTimersByTime(10_500);

    expect(connections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  it('replaces a connection that is silent for 35 seconds', () => {
    acceptConnection();

    jest.advanceTimersByTime(35_500);

    expect(connections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  it('keeps a connection that receives heartbeats', () => {
    acceptConnection();

    jest.advanceTimersByTime(25_000);
    receiveMessage({ type: 'heartbeat' });
    jest.advanceTimersByTime(25_000);

    expect(connections).toMatchObject([{ isClosed: false }]);
  });

  it('stops when onUnauthorized disconnects', () => {
    onUnauthorized.mockImplementation(socket.disconnect);

    dropConnection(4401);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('subscribeToHospitals', () => {
  beforeEach(acceptConnection);

  it('sends the subscriptions again after a reconnect', () => {
    socket.subscribeToHospitals(['a']);
    dropConnection();
    socket.subscribeToHospitals(['b', 'a']);

    jest.advanceTimersToNextTimer();
    acceptConnection();

    expect(getSubscribedIds()).toEqual(['b', 'a']);
  });

  it('sends the newest 200 ids', () => {
    const olderIds = Array.from({ length: 200 }, (_, index) => `older-${index}`);
    socket.subscribeToHospitals(olderIds);

    socket.subscribeToHospitals(['newest']);

    expect(getSubscribedIds()).toEqual(['newest', ...olderIds.slice(0, 199)]);
  });

  it('removes the ids of an ended subscription', () => {
    const unsubscribe = socket.subscribeToHospitals(['a']);

    unsubscribe();

    expect(getSubscribedIds()).toEqual([]);
  });

  it('keeps another subscription that was made with the same array', () => {
    const hospitalIds = ['a'];
    socket.subscribeToHospitals(hospitalIds);
    const unsubscribe = socket.subscribeToHospitals(hospitalIds);

    unsubscribe();

    expect(getSubscribedIds()).toEqual(['a']);
  });
});
