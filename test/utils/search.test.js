import { buildMatch, NOW_MS } from './builders';
import { listNearestHospitals, searchCachedResults } from '../../utils/search';

const PARAMS = { lat: 0, lng: 0, bedType: 'icu', specialty: null, maxKm: 100, sort: 'distance' };
const MATCHES = [
  buildMatch({ id: 'near', distanceKm: 10, openBeds: 1, percent: 35 }),
  buildMatch({ id: 'full', distanceKm: 25, openBeds: 0, percent: 8 }),
  buildMatch({ id: 'diverting', distanceKm: 60, openBeds: 9, percent: 5, diversion: 'diverting' }),
  buildMatch({ id: 'far', distanceKm: 90, openBeds: 4, percent: 80 }),
  buildMatch({ id: 'unconfirmed', distanceKm: 5, openBeds: null, probability: null, isUnconfirmed: true }),
];

const buildSearch = (params, items = MATCHES) => ({ params: { ...PARAMS, ...params }, items, hasMore: false });
const searchCache = (searches, params) => searchCachedResults(searches, { ...PARAMS, ...params }, NOW_MS);
const listIds = (items) => items.map((item) => item.id);

describe('searchCachedResults', () => {
  it.each([
    [{ maxKm: 25 }, ['near', 'full', 'unconfirmed']],
    [{ openBedsOnly: true }, ['near', 'diverting', 'far']],
    [{ excludeDiverting: true }, ['near', 'full', 'far', 'unconfirmed']],
    [{ sort: 'probability' }, ['far', 'near', 'full', 'diverting', 'unconfirmed']],
    [{ sort: 'openBeds' }, ['diverting', 'far', 'near', 'full', 'unconfirmed']],
  ])('applies %j', (params, expectedIds) => {
    expect(listIds(searchCache([buildSearch()], params).items)).toEqual(expectedIds);
  });

  it.each([
    ['a wider search', buildSearch({ maxKm: 250 }), false],
    ['a narrower search', buildSearch({ maxKm: 50 }), true],
    ['a filtered search', buildSearch({ openBedsOnly: true }), true],
    ['a search with unloaded pages', { ...buildSearch(), hasMore: true }, true],
  ])('reports whether the answer from %s is partial', (_, search, expectedResult) => {
    expect(searchCache([search]).isPartial).toBe(expectedResult);
  });

  it('never answers with the counts of another bed type', () => {
    expect(searchCache([buildSearch({ bedType: 'burn' })])).toBeNull();
  });

  it('shows the newest cached count of each hospital', () => {
    const newerSearch = buildSearch({ maxKm: 10 }, [buildMatch({ id: 'near', openBeds: 0 })]);

    expect(searchCache([newerSearch, buildSearch()]).items[0]).toMatchObject({ id: 'near', openBeds: 0 });
  });

  it('prefers the partial search with most results to a newer empty one', () => {
    expect(searchCache([buildSearch({ maxKm: 5 }, []), buildSearch()], { maxKm: 250 }).items).toEqual(MATCHES);
  });
});

describe('listNearestHospitals', () => {
  const entries = [
    { id: 'west', lat: 0, lng: 178 },
    { id: 'east', lat: 0, lng: -179.9 },
  ];

  it('orders by distance across the antimeridian', () => {
    expect(listIds(listNearestHospitals(entries, { lat: 0, lng: 179.9 }))).toEqual(['east', 'west']);
  });

  it('omits the origin hospital', () => {
    expect(listIds(listNearestHospitals(entries, { lat: 0, lng: 178, hospitalId: 'west' }))).toEqual(['east']);
  });
});
