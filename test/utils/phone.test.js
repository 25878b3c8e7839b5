import { buildDialUrl, formatPhoneNumber } from '../../utils/phone';

describe('buildDialUrl', () => {
  it.each([
    ['(202) 555-0142 ext. 12', 'tel:2025550142,12'],
    ['+12025550142;ext=12', 'tel:+12025550142,12'],
    ['+12025550142', 'tel:+12025550142'],
  ])('converts %s to %s', (phoneNumber, expectedUrl) => {
    expect(buildDialUrl(phoneNumber)).toBe(expectedUrl);
  });
});

describe('formatPhoneNumber', () => {
  it('shows the extension of a North American number', () => {
    expect(formatPhoneNumber('+12025550142;ext=12')).toBe('(202) 555-0142 ext. 12');
  });
});
