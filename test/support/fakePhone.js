import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { WebSocket } from 'ws';

import { ORIGIN } from './fixtures';
import { nodeCipher } from './nodeCipher';
import { systemEvents } from '../../services/systemEvents';

function createMemoryStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** Returns the device `services`, whose state outlives an app restart, and the functions that raise system events. */
export function createFakePhone(apiUrl) {
  const events = new EventEmitter();
  const fileStore = createMemoryStore();
  let notificationPermission = 'undetermined';
  let undeliveredTap = null;

  function subscribeToEvent(eventName, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  const notifications = {
    getPermission: async () => notificationPermission,
    requestPermission: jest.fn(async () => {
      notificationPermission = 'granted';
      return notificationPermission;
    }),
    getPushToken: async () => 'device-push-token',
    subscribeToTaps(listener) {
      if (undeliveredTap) listener(undeliveredTap);
      undeliveredTap = null;
      return subscribeToEvent('tap', listener);
    },
  };

  return {
    services: {
      apiUrl,
      appVersion: '1.0.0',
      deviceName: 'Test phone',
      createId: randomUUID,
      WebSocket,
      cipher: { ...nodeCipher },
      crashReporter: { recordError: jest.fn() },
      files: { readText: fileStore.getItem, writeText: jest.fn(fileStore.setItem) },
      haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn() },
      links: { dialNumber: jest.fn(), openDirections: jest.fn(), openSettings: jest.fn() },
      location: { locateDevice: jest.fn(async () => ({ position: ORIGIN })) },
      network: { subscribe: (listener) => subscribeToEvent('network', listener) },
      notifications,
      secureStore: createMemoryStore(),
      sharing: { shareText: jest.fn(), copyText: jest.fn(), sharePdf: jest.fn(), deleteLeftoverPdfs: jest.fn() },
      systemEvents: { ...systemEvents, subscribeToForeground: (listener) => subscribeToEvent('foreground', listener) },
    },
    setForeground: (isForeground) => events.emit('foreground', isForeground),
    reportNetwork: (isReachable) => events.emit('network', isReachable),
    setNotificationPermission(permission) {
      notificationPermission = permission;
    },
    tapNotification(data) {
      if (!events.emit('tap', data)) undeliveredTap = data;
    },
  };
}
