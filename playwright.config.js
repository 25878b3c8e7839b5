const { defineConfig } = require('@playwright/test');
const which = require('which');

const { API_PORT, API_URL, APP_PORT, APP_URL } = require('./test/e2e/support/addresses');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.js', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: `go -C server run ./dev -e2e -address 127.0.0.1:${API_PORT}`,
      url: `${API_URL}/readyz`,
      timeout: 600_000,
      // The server drops its scratch database when it stops.
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      command: `expo export --platform web --no-minify && expo serve --port ${APP_PORT}`,
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_SERVER_PORT: String(API_PORT) },
      url: APP_URL,
      timeout: 600_000,
    },
  ],
});
