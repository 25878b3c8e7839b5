import { buildHospital, buildUnit, getPastTime, NOW_MS } from './builders';
import { listBedReminders } from '../../utils/bedReminders';

const listMessages = (fields) => listBedReminders(buildHospital(fields), NOW_MS).map((reminder) => reminder.message);

describe('listBedReminders', () => {
  it.each([
    [209, []],
    [210, ['Your counts turn stale in 30 min. Confirm or update them.']],
    [241, ['Sending teams see stale counts. Confirm or update them.']],
  ])('answers a count that is %i minutes old with %j', (ageMinutes, expectedMessages) => {
    expect(listMessages({ units: [buildUnit({ updatedAt: getPastTime(ageMinutes) })] })).toEqual(expectedMessages);
  });

  it('asks about a diversion older than 4 hours', () => {
    expect(listMessages({ diversion: 'diverting', diversionChangedAt: getPastTime(300) })).toEqual([
      'Still diverting? It has been set since 09:00.',
    ]);
  });
});
