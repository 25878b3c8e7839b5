import * as fc from 'fast-check';

import { createFakeNoteServer, createFakeUserStorage, FAILURES, flushPromises, startQueue } from './noteQueueHarness';

/** Drives a queue, and tracks in `expectedNotes` the result of every write that it acknowledged. */
async function createSimulation() {
  const server = createFakeNoteServer();
  const userStorage = createFakeUserStorage();
  const expectedNotes = [];
  let queue = await startQueue(server, userStorage);
  let writeCount = 0;

  async function applyWrite(write, updateExpectedNotes) {
    if (userStorage.isFull) return expect(write).rejects.toThrow('full');
    await write;
    return updateExpectedNotes();
  }

  const steps = {
    createNote() {
      const note = { id: `note-${++writeCount}`, text: 'Original' };
      return applyWrite(queue.createNote(note), () => expectedNotes.push(note));
    },
    async editNote({ noteNumber }) {
      if (expectedNotes.length === 0) return;
      const index = noteNumber % expectedNotes.length;
      const note = { ...expectedNotes[index], text: `Edit ${++writeCount}` };
      await applyWrite(queue.updateNote(note), () => expectedNotes.splice(index, 1, note));
    },
    async deleteNote({ noteNumber }) {
      if (expectedNotes.length === 0) return;
      const index = noteNumber % expectedNotes.length;
      await applyWrite(queue.deleteNote(expectedNotes[index]), () => expectedNotes.splice(index, 1));
    },
    answerRequest: () => server.answerRequest(),
    failRequest: ({ failure }) => server.answerRequest(failure),
    runRetryTimer: () => jest.runOnlyPendingTimersAsync(),
    async restartQueue({ failure }) {
      await flushPromises();
      queue.stop();
      // The request of a killed app may be committed, and its response is lost.
      await server.answerRequest(failure);
      queue = await startQueue(server, userStorage);
    },
  };

  return {
    server,
    expectedNotes,
    getEntries: () => queue.store.getState().entries,
    async runStep(step) {
      userStorage.isFull = step.isStorageFull;
      await steps[step.name](step);
      userStorage.isFull = false;
    },
  };
}

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    'createNote',
    'editNote',
    'deleteNote',
    'answerRequest',
    'failRequest',
    'runRetryTimer',
    'restartQueue',
  ),
  noteNumber: fc.nat(9),
  failure: fc.constantFrom(...Object.values(FAILURES)),
  isStorageFull: fc.oneof({ arbitrary: fc.constant(false), weight: 5 }, { arbitrary: fc.constant(true), weight: 1 }),
});

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

it('delivers every note exactly once, in order, with its last content', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
    const { server, expectedNotes, getEntries, runStep } = await createSimulation();

    for (const step of steps) await runStep(step);
    await server.answerAllRequests();

    expect(server.listNotes()).toEqual(expectedNotes);
    expect(server.insertedIds).toEqual([...new Set(server.insertedIds)]);
    expect(getEntries()).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 150 });
});
