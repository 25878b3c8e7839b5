const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    // Jest has no XMLHttpRequest, so only axios's Node build reaches the fake API.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
