const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MAX_SUBSCRIPTION_COUNT = 200;
const CONNECT_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 25 seconds.
const SILENCE_TIMEOUT_MS = 35_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads out the phones that one server restart disconnects. */
export function computeRetryDelayMs(failureCount) {
  const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Returns a socket that stays connected from `connect()` until `disconnect()`. */
export function createSocket({ WebSocket, baseUrl, token, onLiveChange, onUnauthorized }) {
  const messageListeners = new Set();
  let connection = null;
  let timer = null;
  let isLive = false;
  let failureCount = 0;
  let subscriptions = [];

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function setLive(newIsLive) {
    isLive = newIsLive;
    onLiveChange(newIsLive);
  }

  function sendSubscriptions() {
    if (!isLive) return;
    const hospitalIds = [...new Set(subscriptions.flat())].slice(0, MAX_SUBSCRIPTION_COUNT);
    connection.send(JSON.stringify({ type: 'subscribe', hospitalIds }));
  }

  function handleMessage(event) {
    const message = JSON.parse(event.data);
    setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    if (message.type === 'ready') {
      failureCount = 0;
      setLive(true);
      sendSubscriptions();
    }
    messageListeners.forEach((listener) => listener(message));
  }

  function handleClose(event) {
    scheduleReconnect();
    if (event.code === UNAUTHENTICATED_CLOSE_CODE) onUnauthorized();
  }

  function disconnect() {
    clearTimeout(timer);
    if (!connection) return;
    Object.assign(connection, { onopen: null, onmessage: null, onclose: null });
    connection.close();
    connection = null;
    setLive(false);
  }

  function scheduleReconnect() {
    disconnect();
    setTimer(connect, computeRetryDelayMs(failureCount++));
  }

  /** Replaces an existing connection, which may have stalled in the background without closing. */
  function connect() {
    disconnect();
    connection = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/ws`);
    connection.onopen = () => connection.send(JSON.stringify({ type: 'auth', token }));
    connection.onmessage = handleMessage;
    connection.onclose = handleClose;
    connection.onerror = () => {}; // A close event follows every error.
    setTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  /** Requests `hospitalUpdated` messages until the returned function is called. The newest ids have priority. */
  function subscribeToHospitals(hospitalIds) {
    const subscription = [...hospitalIds];
    subscriptions = [subscription, ...subscriptions];
    sendSubscriptions();
    return () => {
      subscriptions = subscriptions.filter((candidate) => candidate !== subscription);
      sendSubscriptions();
    };
  }

  function subscribeToMessages(listener) {
    messageListeners.add(listener);
    return () => messageListeners.delete(listener);
  }

  return { connect, disconnect, subscribeToHospitals, subscribeToMessages };
}
