import { buildHospital, buildUnit, getPastTime, NOW_MS } from './builders';
import {
  applyChanges,
  buildStatusInput,
  describeConflicts,
  getFormValues,
  isStatusPublished,
  listUneditedStaleBedTypes,
  removePublishedEdits,
  validateForm,
} from '../../utils/statusForm';

const hospital = buildHospital();
const buildEdits = (changes) => applyChanges(hospital, {}, changes);
const buildNewerHospital = (openBeds) => buildHospital({ version: 8, units: [buildUnit({ openBeds })] });

describe('applyChanges', () => {
  it('removes the edit of a field that is set back', () => {
    expect(applyChanges(hospital, buildEdits({ 'openBeds.icu': 4 }), { 'openBeds.icu': 3 })).toEqual({});
  });
});

describe('validateForm', () => {
  it.each([
    [{ 'openBeds.icu': 0 }, {}],
    [{ 'openBeds.icu': 10 }, {}],
    [{ 'openBeds.icu': 12 }, { 'openBeds.icu': 'Open beds can’t be more than the 10 total' }],
    [{ 'totalBeds.burn': 4 }, { 'openBeds.burn': 'Enter the number of open beds' }],
    [{ diversion: 'closed', diversionReason: ' ' }, { diversionReason: 'Give a reason of up to 200 characters' }],
    [{ transferPhone: '' }, { transferPhone: 'Enter the number to call' }],
  ])('answers %j with %j', (changes, expectedErrors) => {
    expect(validateForm(hospital, getFormValues(hospital, buildEdits(changes)))).toEqual(expectedErrors);
  });
});

describe('buildStatusInput', () => {
  it('sends the complete status, including 0 open beds', () => {
    expect(buildStatusInput(hospital, buildEdits({ 'openBeds.icu': 0 }), [])).toEqual({
      units: [{ bedType: 'icu', totalBeds: 10, openBeds: 0 }],
      diversion: 'open',
      diversionReason: null,
      specialties: ['trauma'],
      transferPhone: '(202) 555-0142',
      expectedVersion: 7,
    });
  });

  it('sends a removed unit with totalBeds 0', () => {
    const { units } = buildStatusInput(hospital, buildEdits({ 'totalBeds.icu': 0 }), []);

    expect(units).toEqual([{ bedType: 'icu', totalBeds: 0, openBeds: 0 }]);
  });

  it('leaves out an omitted unit', () => {
    expect(buildStatusInput(hospital, {}, ['icu']).units).toEqual([]);
  });

  it('takes an unedited count from the newer status', () => {
    const input = buildStatusInput(buildNewerHospital(1), buildEdits({ 'specialty.stroke': true }), []);

    expect(input).toMatchObject({ units: [{ openBeds: 1 }], specialties: ['stroke', 'trauma'], expectedVersion: 8 });
  });
});

describe('describeConflicts', () => {
  it.each([
    [1, ['ICU open beds: now 1, yours 0']],
    [0, []],
    [3, []],
  ])('compares an edit from 3 to 0 with a newer count of %i', (openBeds, expectedConflicts) => {
    expect(describeConflicts(buildNewerHospital(openBeds), buildEdits({ 'openBeds.icu': 0 }))).toEqual(
      expectedConflicts,
    );
  });
});

describe('removePublishedEdits', () => {
  const publishedEdits = buildEdits({ 'openBeds.icu': 4 });

  it('removes the published edits', () => {
    expect(removePublishedEdits(publishedEdits, publishedEdits)).toEqual({});
  });

  it.each([5, 3])('keeps a correction to %i made while the change from 3 to 4 was being sent', (openBeds) => {
    const edits = applyChanges(hospital, publishedEdits, { 'openBeds.icu': openBeds });

    expect(removePublishedEdits(edits, publishedEdits)).toEqual({ 'openBeds.icu': { value: openBeds, baseValue: 4 } });
  });

  it('keeps no edit when the published count was entered again after the new status arrived', () => {
    const edits = applyChanges(buildNewerHospital(4), publishedEdits, { 'openBeds.icu': 4 });

    expect(removePublishedEdits(edits, publishedEdits)).toEqual({});
  });
});

describe('listUneditedStaleBedTypes', () => {
  it('leaves out current and edited units', () => {
    const updatedAt = getPastTime(300);
    const units = [buildUnit({ updatedAt }), buildUnit({ bedType: 'burn', updatedAt }), buildUnit({ bedType: 'nicu' })];

    expect(listUneditedStaleBedTypes({ units }, buildEdits({ 'openBeds.icu': 1 }), NOW_MS)).toEqual(['burn']);
  });
});

describe('isStatusPublished', () => {
  it.each([
    ['a newer version with the sent count', buildNewerHospital(3), true],
    ['a newer version with another count', buildNewerHospital(2), false],
    ['the same version', hospital, false],
  ])('judges %s', (_, reloadedHospital, expectedResult) => {
    expect(isStatusPublished(reloadedHospital, buildStatusInput(hospital, {}, []))).toBe(expectedResult);
  });
});
