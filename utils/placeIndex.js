import Fuse from 'fuse.js';

const MIN_QUERY_LENGTH = 2;
const CANDIDATE_COUNT = 60;
const SUGGESTION_COUNT = 8;
const PLACES_PER_SLICE = 400;
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['ctr', 'center'],
]);

function splitWords(text) {
  const plainText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '');
  return plainText.split(/[\s,&/()–-]+/).filter(Boolean);
}

const expandAbbreviation = (word) => ABBREVIATIONS.get(word) ?? word;

/** The last word stays as typed, because it may be unfinished or a state, such as MT. */
function normalizeQuery(query) {
  const words = splitWords(query);
  return [...words.slice(0, -1).map(expandAbbreviation), ...words.slice(-1)].join(' ');
}

function createEntry(place) {
  const name = splitWords(place.name).map(expandAbbreviation).join(' ');
  return { place, name, text: `${name} ${normalizeQuery(`${place.city ?? ''} ${place.state}`)}` };
}

/** A leading space gives the start of each word its own trigram. */
function listTrigrams(text) {
  const paddedText = ` ${text}`;
  const trigrams = new Set();
  for (let index = 0; index + 3 <= paddedText.length; index++) {
    if (paddedText[index + 1] !== ' ') trigrams.add(paddedText.slice(index, index + 3));
  }
  return trigrams;
}

/**
 * Indexes `places` (`{ name, city?, state }`, most important first) by trigram.
 * It yields to the event loop between slices, so that typing never waits for it.
 */
export async function buildPlaceIndex(places) {
  const entries = [];
  const entryIndexesByTrigram = new Map();
  for (const place of places) {
    if (entries.length % PLACES_PER_SLICE === 0) await new Promise((resolve) => setTimeout(resolve));
    const entry = createEntry(place);
    for (const trigram of listTrigrams(entry.text)) {
      if (!entryIndexesByTrigram.has(trigram)) entryIndexesByTrigram.set(trigram, []);
      entryIndexesByTrigram.get(trigram).push(entries.length);
    }
    entries.push(entry);
  }
  return { entries, entryIndexesByTrigram };
}

/** Returns the entries that share at least a third of the query's trigrams, those that share most first. */
function listOverlappingEntries({ entries, entryIndexesByTrigram }, query) {
  const trigrams = listTrigrams(query);
  const overlapCounts = new Uint16Array(entries.length);
  for (const trigram of trigrams) {
    for (const entryIndex of entryIndexesByTrigram.get(trigram) ?? []) overlapCounts[entryIndex]++;
  }
  const minOverlapCount = trigrams.size / 3;
  const entriesByMissCount = Array.from(trigrams, () => []);
  for (let index = 0; index < entries.length; index++) {
    if (overlapCounts[index] >= minOverlapCount)
      entriesByMissCount[trigrams.size - overlapCounts[index]].push(entries[index]);
  }
  return entriesByMissCount.flat();
}

/**
 * Returns the places that best match the typed text: exact names, then names that start with it, then places that
 * have all its words, then misspellings. fuse.js finds the misspellings among the closest entries only,
 * because it takes up to a second for the whole list.
 */
export function findPlaces(placeIndex, typedText) {
  const query = normalizeQuery(typedText);
  if (query.length < MIN_QUERY_LENGTH) return [];

  const entries = listOverlappingEntries(placeIndex, query);
  const candidates = entries.slice(0, CANDIDATE_COUNT);
  const prefixMatches = entries.filter((entry) => entry.text.startsWith(query));
  const words = query.split(' ');
  const fuse = new Fuse(candidates, { keys: ['text'], threshold: 0.4, ignoreLocation: true });
  const matches = new Set([
    ...prefixMatches.filter((entry) => entry.name === query),
    ...prefixMatches.slice(0, SUGGESTION_COUNT),
    ...candidates.filter((entry) => words.every((word) => ` ${entry.text}`.includes(` ${word}`))),
    ...fuse.search(query).map((result) => result.item),
  ]);
  return [...matches].slice(0, SUGGESTION_COUNT).map((entry) => entry.place);
}
