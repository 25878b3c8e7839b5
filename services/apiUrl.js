/** Returns the server's address without a trailing slash. A release build refuses to send tokens over plain HTTP. */
export function parseApiUrl(value, { isRelease }) {
  const pattern = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
  if (!pattern.test(value ?? '')) {
    throw new Error(`EXPO_PUBLIC_API_URL ("${value ?? ''}") must be an ${isRelease ? 'https' : 'http or https'} URL`);
  }
  return value.replace(/\/+$/, '');
}
