import { isCountStale } from './hospitalStatus';
import { formatRecentTime } from './time';
import { STALE_AGE_MS } from '../constants/hospitals';

const MINUTE_MS = 60 * 1000;
const REMINDER_LEAD_MS = 30 * MINUTE_MS;
const LONG_DIVERSION_MS = 4 * 60 * MINUTE_MS;

export function hasStaleUnit(hospital, nowMs) {
  return hospital.units.some((unit) => isCountStale(unit.updatedAt, nowMs));
}

function getFreshnessReminder(hospital, nowMs) {
  if (hasStaleUnit(hospital, nowMs)) {
    return { tone: 'danger', icon: 'time', message: 'Sending teams see stale counts. Confirm or update them.' };
  }
  const oldestCountMs = Math.min(...hospital.units.map((unit) => Date.parse(unit.updatedAt)));
  const remainingMs = oldestCountMs + STALE_AGE_MS - nowMs;
  if (remainingMs > REMINDER_LEAD_MS) return null;
  const message = `Your counts turn stale in ${Math.ceil(remainingMs / MINUTE_MS)} min. Confirm or update them.`;
  return { tone: 'warning', icon: 'time', message };
}

function getDiversionReminder({ diversion, diversionChangedAt }, nowMs) {
  if (diversion === 'open' || nowMs - Date.parse(diversionChangedAt) <= LONG_DIVERSION_MS) return null;
  const message = `Still ${diversion}? It has been set since ${formatRecentTime(diversionChangedAt, nowMs)}.`;
  return { tone: 'warning', icon: 'warning', message };
}

/** Returns the banners for the top of the Beds form. */
export function listBedReminders(hospital, nowMs) {
  if (!hospital.statusUpdatedAt) {
    const message =
      'These values come from the public directory. Units and specialties that you don’t list won’t appear in searches.';
    return [{ tone: 'info', icon: 'information-circle', message }];
  }
  return [getFreshnessReminder(hospital, nowMs), getDiversionReminder(hospital, nowMs)].filter(Boolean);
}
