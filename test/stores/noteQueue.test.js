import {
  createFakeNoteServer,
  createFakeUserStorage,
  FAILURES,
  flushPromises,
  REFUSAL,
  startQueue,
} from './noteQueueHarness';

const [first, second, third] = ['first', 'second', 'third'].map((id) => ({ id, text: `The ${id} note` }));
const editedFirst = { ...first, text: 'Edited' };

let server;
let userStorage;
let queue;

const getEntries = () => queue.store.getState().entries;

async function restartQueue(onSent) {
  queue.stop();
  queue = await startQueue(server, userStorage, onSent);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeNoteServer();
  userStorage = createFakeUserStorage();
  queue = await startQueue(server, userStorage);
});

afterEach(() => {
  queue.stop();
  jest.useRealTimers();
});

describe('sending', () => {
  it('sends three notes in order after a restart', async () => {
    await Promise.all([first, second, third].map(queue.createNote));
    await server.answerRequest(FAILURES.offline);

    await restartQueue();
    await server.answerAllRequests();

    expect(server.listNotes()).toEqual([first, second, third]);
  });

  it.each(Object.keys(FAILURES))('delivers an edit made during a request that fails with %s', async (failureName) => {
    await queue.createNote(first);
    await flushPromises();
    await queue.updateNote(editedFirst);

    await server.answerRequest(FAILURES[failureName]);
    await server.answerAllRequests();

    expect(server.listNotes()).toEqual([editedFirst]);
  });

  it('waits for Retry-After', async () => {
    await queue.createNote(first);
    await server.answerRequest(FAILURES.rateLimited);

    await jest.advanceTimersByTimeAsync(FAILURES.rateLimited.retryAfterMs - 1);

    expect(server.api.createNote).toHaveBeenCalledTimes(1);
  });

  it('calls onSent while the entry is still queued', async () => {
    const onSent = jest.fn(getEntries);
    await restartQueue(onSent);

    await queue.createNote(first);
    await server.answerAllRequests();

    expect(onSent).toHaveReturnedWith([expect.objectContaining({ note: first })]);
  });
});

describe('deletion', () => {
  it('sends nothing of a note that is deleted before its first attempt', async () => {
    await Promise.all([first, second].map(queue.createNote));

    await queue.deleteNote(second);
    await server.answerAllRequests();

    expect(server.insertedIds).toEqual([first.id]);
  });

  it('does not share a note that was shared and then deleted offline', async () => {
    await queue.createNote(first);
    await server.answerRequest(FAILURES.offline);
    await queue.updateNote({ ...first, visibility: 'team' });

    await queue.deleteNote(first);
    await server.answerAllRequests();

    expect(server.api.updateNote).not.toHaveBeenCalled();
  });

  it('counts status 404 as deleted', async () => {
    await queue.deleteNote(first);

    await server.answerRequest(REFUSAL);

    expect(getEntries()).toEqual([]);
  });
});

describe('a refused note', () => {
  beforeEach(async () => {
    await Promise.all([first, second].map(queue.createNote));
    await server.answerRequest(REFUSAL);
    await server.answerAllRequests();
  });

  it('blocks no other note', () => {
    expect(server.listNotes()).toEqual([second]);
  });

  it('keeps its text after a restart', async () => {
    await restartQueue();

    expect(getEntries()).toMatchObject([{ note: first, errorCode: REFUSAL.code }]);
  });

  it('is sent on a retry', async () => {
    await queue.retryRefusedNote(first.id);
    await server.answerAllRequests();

    expect(server.listNotes()).toEqual([second, first]);
  });

  it('is sent after an edit', async () => {
    await queue.updateNote(editedFirst);
    await server.answerAllRequests();

    expect(server.listNotes()).toEqual([second, editedFirst]);
  });

  it('can be discarded', async () => {
    await queue.discardRefusedNote(first.id);

    expect(getEntries()).toEqual([]);
  });
});

describe('storage', () => {
  it('does not queue a note that cannot be stored', async () => {
    userStorage.isFull = true;

    await expect(queue.createNote(first)).rejects.toThrow('full');

    expect(getEntries()).toEqual([]);
  });

  it('keeps the notes of a newer queue when a stopped queue receives its response', async () => {
    await queue.createNote(first);
    await flushPromises();
    await restartQueue();
    await queue.createNote(second);

    await server.answerRequest();

    expect(userStorage.values.noteQueue).toContain(second.text);
  });

  it('replays a queue stored in format version 1', async () => {
    // Installed apps hold this text. A new format needs a migration, not a change here.
    userStorage.values.noteQueue = `{"version":1,"entries":[
      {"type":"create","note":{"id":"a","projectId":"p","text":"Refused"},"isAttempted":true,"errorCode":"notFound"},
      {"type":"create","note":{"id":"b","projectId":"p","text":"Original"},"isAttempted":true,"errorCode":null},
      {"type":"create","note":{"id":"c","projectId":"p","text":"Deleted"},"isAttempted":true,"errorCode":null},
      {"type":"update","note":{"id":"b","projectId":"p","text":"Edited"},"isAttempted":false,"errorCode":null},
      {"type":"delete","note":{"id":"c","projectId":"p","text":"Deleted"},"isAttempted":false,"errorCode":null}]}`;

    await restartQueue();
    await server.answerAllRequests();

    expect(server.listNotes()).toEqual([{ id: 'b', projectId: 'p', text: 'Edited' }]);
  });

  it('refuses to load an unknown format version', async () => {
    userStorage.values.noteQueue = '{"version":2,"entries":[]}';

    await expect(restartQueue()).rejects.toThrow('note queue version (2) is not 1');
  });
});
