import { buildMatch, buildProject, getPastTime, NOW_MS } from './builders';
import { describeAcceptanceRisk, findNextHospitalToCall, getContactBadge } from '../../utils/callList';

describe('findNextHospitalToCall', () => {
  const watchedHospitals = [
    buildMatch({ id: 'low', percent: 20 }),
    buildMatch({ id: 'high', percent: 80 }),
    buildMatch({ id: 'zero', percent: 0 }),
  ];

  it.each([
    [{}, 'high'],
    [{ high: 'noAnswer' }, 'low'],
    [{ high: 'noAnswer', low: 'declined' }, 'high'],
    [{ high: 'pending', low: 'declined' }, undefined],
  ])('after the outcomes %j chooses %s', (outcomes, expectedId) => {
    const contacts = Object.entries(outcomes).map(([hospitalId, outcome]) => ({ hospitalId, outcome }));

    expect(findNextHospitalToCall(buildProject({ watchedHospitals, contacts }), NOW_MS)?.id).toBe(expectedId);
  });

  it('chooses none for an accepted project', () => {
    expect(findNextHospitalToCall(buildProject({ watchedHospitals, status: 'accepted' }), NOW_MS)).toBeUndefined();
  });
});

describe('getContactBadge', () => {
  it.each([
    [15, 'Pending 15 min'],
    [16, 'No callback for 16 min'],
  ])('labels a callback pending for %i minutes "%s"', (ageMinutes, expectedLabel) => {
    expect(getContactBadge({ outcome: 'pending', at: getPastTime(ageMinutes) }, NOW_MS).label).toBe(expectedLabel);
  });
});

describe('describeAcceptanceRisk', () => {
  it.each([
    [{ openBeds: 1 }, null],
    [{ statusUpdatedAt: null, openBeds: null }, null],
    [{ diversion: 'diverting' }, 'This hospital is now diverting.'],
    [{ openBeds: 0 }, 'This hospital now has no open ICU beds.'],
    [{ specialties: [] }, 'This hospital no longer lists Trauma.'],
  ])('answers %j with %s', (fields, expectedText) => {
    expect(describeAcceptanceRisk(buildMatch(fields), buildProject())).toBe(expectedText);
  });
});
