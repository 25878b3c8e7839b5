import { formatUnreadCount, getAlertAppearance } from '../../utils/alerts';

describe('getAlertAppearance', () => {
  it.each([
    [{ diversion: 'open', kind: 'bedsChanged', canAccept: true }, 'success'],
    [{ diversion: 'open', kind: 'bedsChanged', canAccept: false }, 'danger'],
    [{ diversion: 'diverting', kind: 'bedsChanged', canAccept: false }, 'warning'],
  ])('gives %j the tone %s', (alert, expectedTone) => {
    expect(getAlertAppearance(alert).tone).toBe(expectedTone);
  });
});

describe('formatUnreadCount', () => {
  it.each([
    [99, '99'],
    [100, '99+'],
  ])('formats %i as %s', (count, expectedText) => {
    expect(formatUnreadCount(count)).toBe(expectedText);
  });
});
