jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  ...require('./listLayout').listMeasurements,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('./safeArea').safeAreaMock);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

const consoleSpies = ['error', 'warn'].map((method) => jest.spyOn(console, method));

// The check runs after the test, because React and TanStack Query would catch an error thrown by the console itself.
afterEach(() => {
  const consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockClear());
  expect(consoleCalls).toEqual([]);
});
