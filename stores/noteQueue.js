import { createStore } from 'zustand';

import { addDeletion, addRetry, addWrite, findNextEntry, removeNoteEntries } from './noteQueueEntries';
import { STORAGE_NAMES } from '../constants/storageNames';
import { createTaskQueue } from '../utils/taskQueue';

// The stored form is `{ version, entries }`. A change to it needs a new version and a migration in loadEntries.
const FORMAT_VERSION = 1;
const RETRY_DELAY_MS = 15_000;

function isRefusal(error) {
  return error.status >= 400 && error.status < 500 && error.status !== 401 && error.status !== 429;
}

/**
 * Returns the persisted queue through which every note write reaches the server, in order.
 * A write resolves once it is stored on the phone, and rejects if it cannot be.
 * `onSent(entry, savedNote)` runs before a sent entry leaves the queue.
 */
export function createNoteQueue({ userStorage, api, onSent }) {
  const store = createStore(() => ({ entries: [] }));
  const runUpdateInOrder = createTaskQueue();
  const runFlushInOrder = createTaskQueue();
  const requestByType = { create: api.createNote, update: api.updateNote, delete: api.deleteNote };
  let isRunning = false;
  let retryTimer = null;

  async function loadEntries() {
    const stored = await userStorage.getItem(STORAGE_NAMES.noteQueue);
    if (!stored) return;
    const { version, entries } = JSON.parse(stored);
    if (version !== FORMAT_VERSION) throw new Error(`note queue version (${version}) is not ${FORMAT_VERSION}`);
    store.setState({ entries });
  }

  /** The state changes only after the write succeeds, so the screen never shows a note that a restart would lose. */
  function updateEntries(computeEntries) {
    return runUpdateInOrder(async () => {
      const entries = computeEntries(store.getState().entries);
      await userStorage.setItem(STORAGE_NAMES.noteQueue, JSON.stringify({ version: FORMAT_VERSION, entries }));
      store.setState({ entries });
      return entries;
    });
  }

  async function claimNextEntry() {
    const entries = await updateEntries((currentEntries) => {
      const nextEntry = findNextEntry(currentEntries);
      return currentEntries.map((entry) => (entry === nextEntry ? { ...entry, isAttempted: true } : entry));
    });
    return findNextEntry(entries);
  }

  /** Resolves to `{ savedNote }`, or to `{ errorCode }` for a refusal. Rejects when the request should be repeated. */
  async function sendRequest({ type, note }) {
    try {
      return { savedNote: await requestByType[type](note) };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const isAlreadyDeleted = type === 'delete' && error.status === 404;
      return isAlreadyDeleted ? {} : { errorCode: error.code };
    }
  }

  async function sendEntry(sentEntry) {
    const { savedNote, errorCode } = await sendRequest(sentEntry);
    // A newer queue may own the storage by now. It replays this entry, and a write from here would erase its notes.
    if (!isRunning) return;
    if (errorCode) {
      await updateEntries((entries) => entries.map((entry) => (entry === sentEntry ? { ...entry, errorCode } : entry)));
    } else {
      await onSent(sentEntry, savedNote);
      await updateEntries((entries) => entries.filter((entry) => entry !== sentEntry));
    }
  }

  async function sendEntries() {
    clearTimeout(retryTimer);
    try {
      while (isRunning && findNextEntry(store.getState().entries)) {
        const entry = await claimNextEntry();
        if (entry) await sendEntry(entry);
      }
    } catch (error) {
      if (isRunning) retryTimer = setTimeout(flush, Math.max(RETRY_DELAY_MS, error.retryAfterMs ?? 0));
    }
  }

  /** Sends until the queue is empty or the server is unreachable. It never rejects. */
  const flush = () => runFlushInOrder(sendEntries);

  async function enqueue(computeEntries) {
    await updateEntries(computeEntries);
    flush();
  }

  return {
    store,
    loadEntries,
    flush,
    start() {
      isRunning = true;
      return flush();
    },
    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
    },
    createNote: (note) => enqueue((entries) => addWrite(entries, 'create', note)),
    updateNote: (note) => enqueue((entries) => addWrite(entries, 'update', note)),
    deleteNote: (note) => enqueue((entries) => addDeletion(entries, note)),
    retryRefusedNote: (noteId) => enqueue((entries) => addRetry(entries, noteId)),
    discardRefusedNote: (noteId) => updateEntries((entries) => removeNoteEntries(entries, noteId)),
  };
}
