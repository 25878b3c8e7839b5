import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetwork } from '../../services/network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

describe('createNetwork', () => {
  let network;

  beforeEach(() => {
    network = createNetwork('https://api.example');
  });

  it('probes the Wardline server only', () => {
    expect(configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: 'https://api.example/healthz',
      useNativeReachability: false,
    });
  });

  it.each([
    [200, true],
    [502, false],
  ])('judges the probe status %i as reachable: %s', async (status, expectedResult) => {
    expect(await configure.mock.lastCall[0].reachabilityTest({ status })).toBe(expectedResult);
  });

  it('reports reachability only once it is known', () => {
    const listener = jest.fn();
    network.subscribe(listener);
    const [emitState] = addEventListener.mock.lastCall;

    [null, false, true].forEach((isInternetReachable) => emitState({ isInternetReachable }));

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});
