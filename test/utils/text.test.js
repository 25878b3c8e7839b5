import { formatCount, getInitials } from '../../utils/text';

describe('formatCount', () => {
  it.each([
    [0, '0 beds'],
    [1, '1 bed'],
    [1200, '1,200 beds'],
  ])('formats %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'bed')).toBe(expectedText);
  });
});

describe('getInitials', () => {
  it.each([
    ['maya', 'M'],
    [' Ana de la Cruz ', 'AC'],
    ['🚑 Crew', '🚑C'],
  ])('shortens "%s" to %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
