import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Returns the time since `time`, such as "12 min", "5 h" or "3 d". */
export function formatElapsedTime(time, nowMs) {
  const minuteCount = Math.max(0, differenceInMinutes(nowMs, time));
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min`;
  if (minuteCount < MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
  return `${Math.floor(minuteCount / MINUTES_PER_DAY)} d`;
}

export function formatDataAge(time, nowMs) {
  return differenceInMinutes(nowMs, time) < 1 ? 'just now' : `${formatElapsedTime(time, nowMs)} ago`;
}

export function formatTimeOfDay(time) {
  return format(time, 'HH:mm');
}

/** Returns HH:mm, preceded by the date when that is not today. */
export function formatRecentTime(time, nowMs) {
  return isSameDay(time, nowMs) ? formatTimeOfDay(time) : format(time, 'MMM d, HH:mm');
}

export function formatDate(time) {
  return format(time, 'MMMM d, yyyy');
}

export function formatRelativeDay(time, nowMs) {
  if (isSameDay(time, nowMs)) return 'Today';
  return isSameDay(time, subDays(nowMs, 1)) ? 'Yesterday' : formatDate(time);
}

/** Returns a copy of `items` ordered by the time in `timeField`, newest first. Ties keep their order. */
export function sortNewestFirst(items, timeField) {
  return [...items].sort((first, second) => Date.parse(second[timeField]) - Date.parse(first[timeField]));
}
