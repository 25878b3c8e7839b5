import { parseApiUrl } from '../../services/apiUrl';

describe('parseApiUrl', () => {
  it('removes a trailing slash', () => {
    expect(parseApiUrl('https://api.example/', { isRelease: true })).toBe('https://api.example');
  });

  it('accepts http in a development build', () => {
    expect(parseApiUrl('http://api.example', { isRelease: false })).toBe('http://api.example');
  });

  it.each(['http://api.example', 'api.example', undefined])('refuses %s in a release build', (value) => {
    expect(() => parseApiUrl(value, { isRelease: true })).toThrow('EXPO_PUBLIC_API_URL');
  });
});
