import { getDevApiUrl } from './apiUrl';
import { fakeCrashReporter } from './fakeCrashReporter';
import { createDeviceServices } from '../services/deviceServices';
import { buildDialUrl } from '../utils/phone';

const PERMISSION_KEY = 'fake.notificationPermission';

/** Logs what a phone would have done, and keeps it in `window.deviceCalls` for the end-to-end tests. */
async function recordCall(name, argument) {
  window.deviceCalls.push({ name, argument });
  console.info(`Fake device call: ${name}`, argument);
}

const fakeSecureStore = {
  getItem: async (key) => localStorage.getItem(`fake.secureStore.${key}`),
  setItem: async (key, value) => localStorage.setItem(`fake.secureStore.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`fake.secureStore.${key}`),
};

const fakeFiles = {
  readText: async (fileName) => localStorage.getItem(`fake.files.${fileName}`),
  writeText: async (fileName, text) => localStorage.setItem(`fake.files.${fileName}`, text),
};

const fakeLinks = {
  dialNumber: (phoneNumber) => recordCall('dialNumber', buildDialUrl(phoneNumber)),
  openDirections: ({ lat, lng }) => recordCall('openDirections', { lat, lng }),
  openSettings: () => recordCall('openSettings'),
};

const fakeSharing = {
  shareText: (text) => recordCall('shareText', text),
  copyText: (text) => recordCall('copyText', text),
  sharePdf: (html) => recordCall('sharePdf', html),
  deleteLeftoverPdfs: () => {},
};

const fakeNotifications = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? 'undetermined',
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  getPushToken: async () => `fake-push-token-${crypto.randomUUID()}`,
  subscribeToTaps: () => () => {},
};

/** The device services, with a fake for each one that a browser lacks. */
export function createBrowserServices() {
  window.deviceCalls = [];
  const services = createDeviceServices(getDevApiUrl(window.location.hostname));
  return {
    ...services,
    deviceName: 'Browser preview',
    crashReporter: fakeCrashReporter,
    files: fakeFiles,
    links: fakeLinks,
    notifications: fakeNotifications,
    secureStore: fakeSecureStore,
    sharing: fakeSharing,
    systemEvents: { ...services.systemEvents, subscribeToBackButton: () => () => {} },
  };
}
