import { Platform } from 'react-native';

import { createPhoneServices } from '../../dev/phoneServices';
import { createDeviceServices } from '../../services/deviceServices';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-constants', () => ({
  sessionId: 'launch-1',
  expoConfig: { version: '1.2.3', hostUri: '192.0.2.7:8081' },
}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-device', () => ({ deviceName: 'Dana’s phone', modelName: 'Model 9', osName: 'vendor/model9:14/keys' }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

beforeAll(() => {
  globalThis.WebSocket = jest.fn();
});

describe('createDeviceServices', () => {
  it('names the device by its model and platform only', () => {
    expect(createDeviceServices('https://api.example').deviceName).toBe(
      Platform.select({ ios: 'Model 9, iOS', android: 'Model 9, Android' }),
    );
  });
});

describe('createPhoneServices', () => {
  it('finds the API on the host that serves the bundle', () => {
    expect(createPhoneServices().apiUrl).toMatch(/^http:\/\/192\.0\.2\.7:\d+$/);
  });

  it('supplies a push token without the native call that Expo Go lacks', async () => {
    expect(await createPhoneServices().notifications.getPushToken()).toBe('fake-push-token-launch-1');
  });
});
