import { getCurrentPositionAsync, getLastKnownPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { location } from '../../services/location';

jest.mock('expo-location');

const FIX = { coords: { latitude: 0, longitude: -75 } };
const POSITION = { lat: 0, lng: -75 };

beforeEach(() => {
  jest.useFakeTimers();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

afterEach(() => jest.useRealTimers());

describe('locateDevice', () => {
  it('reports a denied permission', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await location.locateDevice()).toEqual({ failure: 'denied' });
  });

  it('uses a recent fix without waiting for a new one', async () => {
    getLastKnownPositionAsync.mockResolvedValue(FIX);

    expect(await location.locateDevice()).toEqual({ position: POSITION });
  });

  it('requests a new fix when there is no recent one', async () => {
    getCurrentPositionAsync.mockResolvedValue(FIX);

    expect(await location.locateDevice()).toEqual({ position: POSITION });
  });

  it('reports disabled location services as unavailable', async () => {
    getCurrentPositionAsync.mockRejectedValue(new Error('location services are disabled'));

    expect(await location.locateDevice()).toEqual({ failure: 'unavailable' });
  });

  it('times out after 8 seconds', async () => {
    const result = location.locateDevice();

    await jest.advanceTimersByTimeAsync(8000);

    expect(await result).toEqual({ failure: 'unavailable' });
  });
});
