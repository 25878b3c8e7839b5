// Runs the dev server and Expo together. When either exits, or on Ctrl-C, both stop.
const path = require('node:path');

const { concurrently } = require('concurrently');
const { lanNetworkSync } = require('lan-network');

const EXPO_PORT = 8081;

// The server runs in its own directory, so it needs an absolute path.
const directoryFile = process.env.HOSPITAL_DIRECTORY;
const serverEnv = directoryFile ? { HOSPITAL_DIRECTORY: path.resolve(directoryFile) } : {};
// Expo then needs neither an account nor the internet.
const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

console.log(`Open Wardline in a browser:  http://localhost:${EXPO_PORT}`);
console.log(`Open Wardline in Expo Go:    exp://${lanNetworkSync().address}:${EXPO_PORT}\n`);

const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev', env: serverEnv },
    { name: 'app', command: `expo start --go --port ${EXPO_PORT} dev`, env: expoEnv },
  ],
  { killOthersOn: ['success', 'failure'] },
);
result.catch(() => {
  process.exitCode = 1;
});
