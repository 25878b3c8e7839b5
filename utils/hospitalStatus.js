import { formatCount, joinDetails } from './text';
import { formatRecentTime } from './time';
import { BED_TYPE_LABELS, DIVERSIONS, SPECIALTY_LABELS, STALE_AGE_MS } from '../constants/hospitals';

const NOT_REPORTING_BADGE = { label: 'Not reporting', icon: 'help-circle', tone: 'neutral' };
const FULL_BADGE = { label: 'Full', icon: 'remove-circle', tone: 'danger' };
export const STALE_BADGE = { label: 'stale', icon: 'time', tone: 'neutral' };

export function isCountStale(updatedAt, nowMs) {
  return Boolean(updatedAt) && nowMs - Date.parse(updatedAt) > STALE_AGE_MS;
}

export function getBedCountTone(openBeds, isStale) {
  if (openBeds === null || isStale) return 'neutral';
  if (openBeds === 0) return 'danger';
  return openBeds === 1 ? 'warning' : 'success';
}

export function getProbabilityTone(percent) {
  if (percent >= 60) return 'success';
  return percent >= 30 ? 'warning' : 'danger';
}

function getStatusBadge(match, isStale) {
  if (match.diversion !== 'open') return DIVERSIONS[match.diversion];
  if (!match.statusUpdatedAt) return NOT_REPORTING_BADGE;
  const badge = match.openBeds === 0 ? FULL_BADGE : DIVERSIONS.open;
  return isStale ? { ...badge, tone: 'neutral' } : badge;
}

function getTileTone(match, isStale) {
  if (match.diversion === 'closed') return 'danger';
  const tone = getBedCountTone(match.openBeds, isStale);
  return tone === 'success' && match.diversion === 'diverting' ? 'warning' : tone;
}

/**
 * Returns how a hospital match is shown at `nowMs`. A cached match turns stale without a new response,
 * and then shows the stale figures that the server sent with it.
 */
export function getMatchStatus(match, nowMs) {
  const { probability } = match;
  const isStale = Boolean(probability?.isStale) || isCountStale(match.bedsUpdatedAt, nowMs);
  return {
    isStale,
    badge: getStatusBadge(match, isStale),
    tileTone: getTileTone(match, isStale),
    percent: probability && (isStale ? probability.stalePercent : probability.percent),
  };
}

/** Adds the fields of a match to a hospital's detail. */
export function toMatch(hospital, bedType) {
  const unit = hospital.units.find((candidate) => candidate.bedType === bedType);
  return { ...hospital, openBeds: unit?.openBeds ?? null, bedsUpdatedAt: unit?.updatedAt ?? null };
}

export function formatNeed({ specialty, bedType }) {
  return joinDetails(SPECIALTY_LABELS[specialty], BED_TYPE_LABELS[bedType]);
}

export function describeDiversion({ diversion, diversionChangedAt }, nowMs) {
  const { label } = DIVERSIONS[diversion];
  return diversionChangedAt ? `${label} since ${formatRecentTime(diversionChangedAt, nowMs)}` : label;
}

export function describePercent(percent) {
  return percent === null ? 'no estimate' : `${percent}% chance to accept`;
}

function describeBedTerm(match, bedType, isStale) {
  const bedTypeLabel = BED_TYPE_LABELS[bedType];
  if (!match.statusUpdatedAt) return 'Open beds not reported';
  if (match.openBeds === null) return `No ${bedTypeLabel} unit`;
  if (match.openBeds === 0) return `No ${bedTypeLabel} beds open`;
  if (isStale) return 'Bed count over 4 hours old';
  return `${match.openBeds === 1 ? 'Only ' : ''}${formatCount(match.openBeds, `${bedTypeLabel} bed`)} open`;
}

function describeAvailabilityTerm(match, specialty) {
  if (!match.probability.hasSpecialty) return `No ${SPECIALTY_LABELS[specialty]}`;
  if (match.diversion !== 'open') return DIVERSIONS[match.diversion].label;
  const diversionText = match.statusUpdatedAt ? 'Not diverting' : 'Diversion not reported';
  return specialty ? `${diversionText}, has ${SPECIALTY_LABELS[specialty]}` : diversionText;
}

/** Puts the server's terms of the probability into words. */
export function explainProbability(match, { bedType, specialty }, isStale) {
  const { acceptedCount, declinedCount, basePercent, bedFactor, staleBedFactor, diversionFactor, hasSpecialty } =
    match.probability;
  const outcomeCount = acceptedCount + declinedCount;
  return [
    {
      reason: outcomeCount === 0 ? 'No outcomes in 90 days' : `Accepted ${acceptedCount} of ${outcomeCount} in 90 days`,
      effect: `starts at ${basePercent}%`,
    },
    { reason: describeBedTerm(match, bedType, isStale), effect: `× ${isStale ? staleBedFactor : bedFactor}` },
    { reason: describeAvailabilityTerm(match, specialty), effect: `× ${hasSpecialty ? diversionFactor : 0}` },
  ];
}
