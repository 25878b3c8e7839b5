import { buildHospital, buildMatch, buildUnit, getPastTime, NOW_MS } from './builders';
import { describePercent, explainProbability, getMatchStatus, toMatch } from '../../utils/hospitalStatus';

describe('getMatchStatus', () => {
  it.each([
    [{ openBeds: 1 }, 'Open'],
    [{ openBeds: 0 }, 'Full'],
    [{ diversion: 'diverting' }, 'Diverting'],
    [{ diversion: 'closed', openBeds: 0 }, 'Closed'],
    [{ statusUpdatedAt: null, bedsUpdatedAt: null, openBeds: null }, 'Not reporting'],
  ])('labels %j as "%s"', (fields, expectedLabel) => {
    expect(getMatchStatus(buildMatch(fields), NOW_MS).badge.label).toBe(expectedLabel);
  });

  it.each([
    [240, { isStale: false, percent: 50 }],
    [241, { isStale: true, percent: 25 }],
  ])('shows a count that is %i minutes old as %j', (ageMinutes, expectedStatus) => {
    expect(getMatchStatus(buildMatch({ bedsUpdatedAt: getPastTime(ageMinutes) }), NOW_MS)).toMatchObject(
      expectedStatus,
    );
  });
});

describe('toMatch', () => {
  it.each([
    ['icu', 0],
    ['burn', null],
  ])('gives %s of a hospital with only a full ICU the count %s', (bedType, expectedCount) => {
    expect(toMatch(buildHospital({ units: [buildUnit({ openBeds: 0 })] }), bedType).openBeds).toBe(expectedCount);
  });
});

describe('describePercent', () => {
  it.each([
    [0, '0% chance to accept'],
    [null, 'no estimate'],
  ])('describes %s as "%s"', (percent, expectedText) => {
    expect(describePercent(percent)).toBe(expectedText);
  });
});

describe('explainProbability', () => {
  it('names each term', () => {
    const probability = {
      acceptedCount: 3,
      declinedCount: 1,
      basePercent: 67,
      bedFactor: 0.7,
      diversionFactor: 1,
      hasSpecialty: true,
    };
    const match = buildMatch({ openBeds: 1, probability });

    expect(explainProbability(match, { bedType: 'icu', specialty: 'trauma' }, false)).toEqual([
      { reason: 'Accepted 3 of 4 in 90 days', effect: 'starts at 67%' },
      { reason: 'Only 1 ICU bed open', effect: '× 0.7' },
      { reason: 'Not diverting, has Trauma', effect: '× 1' },
    ]);
  });
});
