import maxBy from 'lodash/maxBy';

import { computeDistanceKm } from './geo';
import { getMatchStatus } from './hospitalStatus';

const NEAREST_HOSPITAL_COUNT = 25;

export function getProjectOrigin(project) {
  return {
    lat: project.originLat,
    lng: project.originLng,
    name: project.originName ?? 'GPS location',
    hospitalId: project.originHospitalId,
  };
}

/** Returns the filters with which a search opens, for a project or without one. */
export function getInitialFilters(project, preferences) {
  return {
    bedType: project?.bedType ?? preferences.bedType,
    specialty: project?.specialty ?? null,
    maxKm: preferences.maxKm,
    sort: preferences.sort,
    openBedsOnly: false,
    excludeDiverting: false,
  };
}

export function buildSearchParams(origin, filters) {
  return { ...filters, lat: origin.lat, lng: origin.lng, excludeHospitalId: origin.hospitalId ?? null };
}

const SCORE_BY_SORT = {
  distance: () => 0,
  probability: (match, nowMs) => getMatchStatus(match, nowMs).percent,
  openBeds: (match) => match.openBeds ?? -1,
};

function applyFilters(matches, params, nowMs) {
  const remainingMatches = matches.filter(
    (match) =>
      match.distanceKm <= params.maxKm &&
      (!params.openBedsOnly || match.openBeds > 0) &&
      (!params.excludeDiverting || match.diversion === 'open'),
  );
  const getScore = (match) => SCORE_BY_SORT[params.sort](match, nowMs);
  const confirmedMatches = remainingMatches
    .filter((match) => !match.isUnconfirmed)
    .sort((first, second) => getScore(second) - getScore(first) || first.distanceKm - second.distanceKm);
  // The server's order of unconfirmed hospitals does not depend on the sort.
  return [...confirmedMatches, ...remainingMatches.filter((match) => match.isUnconfirmed)];
}

function hasSameOriginAndNeed(first, second) {
  return ['lat', 'lng', 'excludeHospitalId', 'bedType', 'specialty'].every((name) => first[name] === second[name]);
}

function containsAllResults(search, params) {
  return (
    !search.hasMore &&
    search.params.maxKm >= params.maxKm &&
    (params.openBedsOnly || !search.params.openBedsOnly) &&
    (params.excludeDiverting || !search.params.excludeDiverting)
  );
}

/**
 * Answers `params` from cached searches (`{ params, items, hasMore, fetchedAtMs }`, newest first).
 * It uses the newest one that holds every result, else the one that holds most.
 * Returns null when none has the same origin, bed type and specialty.
 */
export function searchCachedResults(cachedSearches, params, nowMs) {
  const candidates = cachedSearches.filter((search) => hasSameOriginAndNeed(search.params, params));
  // Oldest first, so that each hospital's newest status is the one that stays in the map.
  const allMatches = candidates.flatMap((search) => search.items).reverse();
  const newestMatchesById = new Map(allMatches.map((match) => [match.id, match]));
  const listNewestMatches = (search) => search.items.map((match) => newestMatchesById.get(match.id));
  const results = candidates.map((search) => ({
    items: applyFilters(listNewestMatches(search), params, nowMs),
    isPartial: !containsAllResults(search, params),
    fetchedAtMs: search.fetchedAtMs,
  }));
  return results.find((result) => !result.isPartial) ?? maxBy(results, (result) => result.items.length) ?? null;
}

export function listNearestHospitals(directoryEntries, origin) {
  return directoryEntries
    .filter((entry) => entry.id !== origin.hospitalId)
    .map((entry) => ({ entry, distanceKm: computeDistanceKm(origin, entry) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, NEAREST_HOSPITAL_COUNT)
    .map(({ entry, distanceKm }) => ({ ...entry, distanceKm }));
}
