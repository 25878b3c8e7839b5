import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import chunk from 'lodash/chunk';
import times from 'lodash/times';

import { createPersistOptions, createQueryClient } from '../../stores/queryCache';
import { queryKeys } from '../../stores/queryKeys';
import { MAX_VALUE_LENGTH } from '../../utils/storage';
import { buildMatch, buildNote } from '../support/fixtures';

const PAGE_SIZE = 50;

function buildList(items) {
  const pages = chunk(items, PAGE_SIZE);
  return {
    pages: pages.map((page) => ({ items: page, hasMore: page !== pages.at(-1) })),
    pageParams: pages.map((page, index) => index * PAGE_SIZE),
  };
}

const buildNoteList = () => buildList(times(20, () => buildNote({ text: 'x'.repeat(2000) })));

const buildMatchList = (matchCount) => buildList(times(matchCount, () => buildMatch()));

/** Stores `[queryKey, data]` entries, oldest first, and restores them into another client. */
async function storeAndRestore(entries) {
  let storedText;
  const storage = { getItem: () => storedText, setItem: (name, text) => (storedText = text) };
  const [queryClient, restoredClient] = [createQueryClient(), createQueryClient()];
  entries.forEach(([queryKey, data], index) => queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 }));
  await persistQueryClientSave(createPersistOptions(queryClient, storage));
  await persistQueryClientRestore(createPersistOptions(restoredClient, storage));
  return { storedText, restoredClient };
}

jest.useFakeTimers();

it('stays within the size limit by dropping the oldest queries', async () => {
  const entries = times(30, (index) => [queryKeys.notes(index), buildNoteList()]);

  const { storedText, restoredClient } = await storeAndRestore(entries);

  expect(storedText.length).toBeLessThanOrEqual(MAX_VALUE_LENGTH);
  expect(restoredClient.getQueryData(queryKeys.notes(29))).toBeDefined();
  expect(restoredClient.getQueryData(queryKeys.notes(0))).toBeUndefined();
});

it('keeps notes when newer searches would fill the cache', async () => {
  const searches = times(6, (maxKm) => [queryKeys.search({ maxKm }), buildMatchList(110)]);

  const { restoredClient } = await storeAndRestore([[queryKeys.notes(0), buildNoteList()], ...searches]);

  expect(restoredClient.getQueryData(queryKeys.notes(0))).toBeDefined();
});

it('keeps the first pages of a search with 1,000 loaded rows', async () => {
  const queryKey = queryKeys.search({ maxKm: 500 });
  const list = buildMatchList(1000);

  const { restoredClient } = await storeAndRestore([[queryKey, list]]);

  expect(restoredClient.getQueryData(queryKey)).toEqual({
    pages: list.pages.slice(0, 4),
    pageParams: [0, 50, 100, 150],
  });
});
