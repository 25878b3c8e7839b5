const DEV_SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '8080';

/** The dev server runs on the machine that serves the bundle. */
export function getDevApiUrl(hostname) {
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}
