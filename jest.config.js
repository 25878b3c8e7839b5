const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

// The presets would select the browser builds of these packages, and Jest has no XMLHttpRequest or WebSocket.
const NODE_BUILD_PACKAGES = ['axios', 'ws', 'yaml'];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      ...Object.fromEntries(NODE_BUILD_PACKAGES.map((name) => [`^${name}$`, require.resolve(name)])),
      // Metro bundles this source. In the CommonJS build, Babel does not recognize the gesture callbacks as worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core unused, which doubles the run on a machine with two.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
