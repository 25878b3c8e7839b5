import { getPastTime, NOW_MS } from './builders';
import { formatDataAge, formatRecentTime, formatRelativeDay } from '../../utils/time';

describe('formatDataAge', () => {
  it.each([
    [-3, 'just now'],
    [12, '12 min ago'],
    [60, '1 h ago'],
    [1440, '1 d ago'],
  ])('formats %i minutes as "%s"', (ageMinutes, expectedText) => {
    expect(formatDataAge(getPastTime(ageMinutes), NOW_MS)).toBe(expectedText);
  });
});

describe('formatRecentTime', () => {
  it.each([
    [5, '13:55'],
    [1440, 'Mar 9, 14:00'],
  ])('formats %i minutes ago as "%s"', (ageMinutes, expectedText) => {
    expect(formatRecentTime(getPastTime(ageMinutes), NOW_MS)).toBe(expectedText);
  });
});

describe('formatRelativeDay', () => {
  it.each([
    [0, 'Today'],
    [1, 'Yesterday'],
    [2, 'March 8, 2026'],
  ])('formats %i days ago as "%s"', (ageDays, expectedText) => {
    expect(formatRelativeDay(getPastTime(ageDays * 1440), NOW_MS)).toBe(expectedText);
  });
});
