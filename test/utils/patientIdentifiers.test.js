import { containsPatientIdentifier } from '../../utils/patientIdentifiers';

describe('containsPatientIdentifier', () => {
  it.each([
    'DOB 3/4/61',
    'd.o.b. March 4',
    'DOB: 030461',
    'DOB 4th March',
    'born 1961',
    '3/4/61',
    '25.12.1961',
    '1961-03-04',
    'March 4th, 1961',
    '04-Mar-1961',
    'MRN 0048213',
    'mrn#A4821',
    'MRN 00-48-213',
    'MRN 2025550142',
    '0048213',
    '123-45-6789',
    'Call 202-555-0142 about 0048213',
  ])('warns about "%s"', (text) => {
    expect(containsPatientIdentifier(text)).toBe(true);
  });

  it.each([
    'bay 4',
    'Callback (202) 555-0142',
    'Callback 2025550142',
    '+1 202.555.0142 ext. 12',
    'pager 5550142',
    '64M STEMI, BP 90/60, HR 120, ETA 14:30',
    'dobutamine 5 mcg/kg/min',
    'dob 2.5, levo 0.1',
    'Dobhoff 10 Fr',
    'DOB unknown 45M',
    'born 34 weeks',
    'BiPAP 12/5/40',
    'Apgar 8/9/10',
    'AC 18/16/40',
    'platelets 150000',
    'heparin 250000 units',
    'MRN pending',
  ])('does not warn about "%s"', (text) => {
    expect(containsPatientIdentifier(text)).toBe(false);
  });
});
