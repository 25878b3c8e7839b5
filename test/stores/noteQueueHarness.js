import { ApiError } from '../../api/client';
import { createNoteQueue } from '../../stores/noteQueue';

export const FAILURES = {
  offline: { code: 'offline' },
  timeoutAfterCommit: { code: 'timeout', isCommitted: true },
  badGatewayAfterCommit: { code: 'unavailable', status: 502, isCommitted: true },
  unauthenticated: { code: 'unauthenticated', status: 401 },
  rateLimited: { code: 'rateLimited', status: 429, retryAfterMs: 60_000 },
  internal: { code: 'internal', status: 500 },
};

export const REFUSAL = { code: 'notFound', status: 404 };

/** Runs every promise callback that is ready. It needs fake timers. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Keeps notes as the API does. A request stays pending until the test calls `answerRequest`. */
export function createFakeNoteServer() {
  const notesById = new Map();
  const insertedIds = [];
  const pendingRequests = [];

  function commitRequest({ type, note }) {
    const isPresent = notesById.has(note.id);
    if (type !== 'create' && !isPresent) return REFUSAL;
    if (type === 'create' && isPresent) return null;
    if (type === 'create') insertedIds.push(note.id);
    if (type === 'delete') notesById.delete(note.id);
    else notesById.set(note.id, note);
    return null;
  }

  /** Answers the oldest pending request, if there is one. */
  async function answerRequest(injectedFailure) {
    await flushPromises();
    const request = pendingRequests.shift();
    if (!request) return;
    const refusal = !injectedFailure || injectedFailure.isCommitted ? commitRequest(request) : null;
    const failure = injectedFailure ?? refusal;
    if (failure) request.reject(new ApiError(request.type, failure));
    else request.resolve(notesById.get(request.note.id));
    await flushPromises();
  }

  const createEndpoint = (type) =>
    jest.fn((note) => new Promise((resolve, reject) => pendingRequests.push({ type, note, resolve, reject })));

  return {
    api: {
      createNote: createEndpoint('create'),
      updateNote: createEndpoint('update'),
      deleteNote: createEndpoint('delete'),
    },
    insertedIds,
    listNotes: () => [...notesById.values()],
    answerRequest,
    async answerAllRequests() {
      await jest.runOnlyPendingTimersAsync();
      while (pendingRequests.length > 0) await answerRequest();
    },
  };
}

export function createFakeUserStorage(initialValues = {}) {
  return {
    values: { ...initialValues },
    isFull: false,
    async getItem(name) {
      return this.values[name] ?? null;
    },
    async setItem(name, value) {
      if (this.isFull) throw new Error('the storage is full');
      this.values[name] = value;
    },
  };
}

export async function startQueue(server, userStorage, onSent = () => {}) {
  const queue = createNoteQueue({ userStorage, api: server.api, onSent });
  await queue.loadEntries();
  queue.start();
  return queue;
}
