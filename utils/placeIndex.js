import Fuse from 'fuse.js';
import sortBy from 'lodash/sortBy';

import { abbreviateFinalStateName } from './stateCodes';

const MIN_QUERY_LENGTH = 2;
const CANDIDATE_COUNT = 60;
const SUGGESTION_COUNT = 8;
const LEADING_CITY_COUNT = 2;
// The share of a query's characters that fuse.js lets differ. It is lower once the query matches something as typed.
const LOOSE_THRESHOLD = 0.4;
const STRICT_THRESHOLD = 0.15;
const PLACES_PER_SLICE = 400;
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['ctr', 'center'],
  ['hosp', 'hospital'],
  ['nyc', 'new york city'],
]);

function splitWords(text) {
  const plainText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’.]/g, '')
    .replace(/veterans (affairs|administration)/, 'veterans va');
  return plainText.split(/[\s,&/()–-]+/).filter((word) => word && word !== 'the');
}

const expandAbbreviation = (word) => ABBREVIATIONS.get(word) ?? word;

const normalizeName = (name) => splitWords(name).map(expandAbbreviation).join(' ');

/**
 * Returns each reading of the typed text. Its last word may be unfinished, a state's code (MT),
 * an abbreviation (ctr) or the end of a state's name.
 */
function listQueries(typedText) {
  const words = splitWords(typedText);
  const query = [...words.slice(0, -1).map(expandAbbreviation), ...words.slice(-1)].join(' ');
  return [...new Set([query, normalizeName(typedText), abbreviateFinalStateName(query)])];
}

function createEntry(place) {
  const name = normalizeName(place.name);
  const text = [name, normalizeName(place.city ?? ''), place.state?.toLowerCase()].filter(Boolean).join(' ');
  return { place, name, text };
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
 * Indexes `places` (`{ hospitalId?, name, city?, state }`, cities most populous first) by trigram.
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

/** Returns the entries that match `query` without a misspelling, and the candidates for a match with one. */
function matchQuery(placeIndex, query) {
  const entries = listOverlappingEntries(placeIndex, query);
  const candidates = entries.slice(0, CANDIDATE_COUNT);
  const words = query.split(' ');
  const countMissingWords = (text) => words.filter((word) => !` ${text}`.includes(` ${word}`)).length;
  // The shortest name has the fewest words that the user did not type, so it tends to be the main campus.
  const getNameLength = (entry) => entry.name.length;

  const prefixMatches = entries.filter((entry) => entry.text.startsWith(query));
  const cities = prefixMatches.filter((entry) => !entry.place.hospitalId);
  const hospitals = prefixMatches.filter((entry) => entry.place.hospitalId);
  const rankedPrefixMatches = sortBy(
    [...cities.slice(0, LEADING_CITY_COUNT), ...sortBy(hospitals, getNameLength), ...cities.slice(LEADING_CITY_COUNT)],
    // "alder" puts Alder Creek before Alderton.
    (entry) => !entry.text.startsWith(`${query} `),
  );
  const wordMatches = candidates.filter((entry) => countMissingWords(entry.text) === 0);
  return {
    query,
    candidates,
    exactMatches: prefixMatches.filter((entry) => entry.name === query || entry.text === query),
    partialMatches: [
      ...rankedPrefixMatches,
      ...sortBy(wordMatches, (entry) => countMissingWords(entry.name), getNameLength),
    ],
  };
}

/** Uses only the reading with the closest match, so that "Scobie MT" offers no place for "Scobie Mount". */
function listMisspelledMatches(results, threshold) {
  const options = { keys: ['text'], threshold, ignoreLocation: true, includeScore: true };
  const matchLists = results.map(({ query, candidates }) => new Fuse(candidates, options).search(query));
  const [closestMatches] = sortBy(matchLists, (matches) => matches[0]?.score ?? Infinity);
  return closestMatches.map((match) => match.item);
}

/**
 * Returns the places that best match the typed text: exact names, then names that start with it, then places that
 * have all its words, then misspellings. fuse.js finds the misspellings among the closest entries only,
 * because it takes seconds for the whole list.
 */
export function findPlaces(placeIndex, typedText) {
  const queries = listQueries(typedText);
  if (queries[0].length < MIN_QUERY_LENGTH) return [];

  const results = queries.map((query) => matchQuery(placeIndex, query));
  const matches = new Set([
    ...results.flatMap((result) => result.exactMatches),
    ...results.flatMap((result) => result.partialMatches),
  ]);
  if (matches.size < SUGGESTION_COUNT) {
    const threshold = matches.size === 0 ? LOOSE_THRESHOLD : STRICT_THRESHOLD;
    listMisspelledMatches(results, threshold).forEach((entry) => matches.add(entry));
  }
  return [...matches].slice(0, SUGGESTION_COUNT).map((entry) => entry.place);
}
