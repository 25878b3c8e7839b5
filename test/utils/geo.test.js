import { computeDistanceKm, formatDistance } from '../../utils/geo';

describe('computeDistanceKm', () => {
  it.each([
    ['identical points', { lat: 42.45, lng: -75.06 }, { lat: 42.45, lng: -75.06 }, '0.0 km'],
    ['one degree at latitude 0', { lat: 0, lng: 0 }, { lat: 0, lng: 1 }, '111.2 km'],
    ['one degree across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, '111.2 km'],
    ['antipodes', { lat: 42, lng: -75 }, { lat: -42, lng: 105 }, '20015.1 km'],
  ])('measures %s', (_, from, to, expectedText) => {
    expect(formatDistance(computeDistanceKm(from, to))).toBe(expectedText);
  });
});
