import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../../services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'native-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSH_DATA = { type: 'alert', hospitalId: 'lakeview' };

let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  notifications = createNotifications();
});

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await notifications.getPermission()).toBe(expectedPermission);
  });

  it('creates the channel on Android only', async () => {
    await notifications.requestPermission();

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    expect(channelIds).toEqual(Platform.select({ ios: [], android: ['alerts'] }));
  });
});

describe('getPushToken', () => {
  it('resolves to the native token', async () => {
    expect(await notifications.getPushToken()).toBe('native-token');
  });
});

describe('a push in the foreground', () => {
  it.each([
    ['alert', false],
    ['assignment', true],
  ])('of type %s shows a banner: %s', async (type, shouldShowBanner) => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification({ request: { content: { data: { type } } } })).toMatchObject({ shouldShowBanner });
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  it.each([
    ['APNs', { payload: PUSH_DATA }],
    ['FCM', { remoteMessage: { data: PUSH_DATA } }],
  ])('reports the data of a push from %s', (_, trigger) => {
    notifications.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: { request: { trigger, content: { data: null } } } });

    expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  });

  it('reports the tap that launched the app once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data: PUSH_DATA } } },
    });
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );

    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
  });
});
