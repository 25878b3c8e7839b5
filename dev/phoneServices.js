import Constants from 'expo-constants';

import { getDevApiUrl } from './apiUrl';
import { fakeCrashReporter } from './fakeCrashReporter';
import { createDeviceServices } from '../services/deviceServices';
import { createNotifications } from '../services/notifications';

/** The real device services, except the two that Expo Go lacks: push tokens and Crashlytics. */
export function createPhoneServices() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return {
    ...createDeviceServices(getDevApiUrl(hostname)),
    notifications: { ...createNotifications(), getPushToken: async () => `fake-push-token-${Constants.sessionId}` },
    crashReporter: fakeCrashReporter,
  };
}
