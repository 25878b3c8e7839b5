import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

import { cipher } from './cipher';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { createNetwork } from './network';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { systemEvents } from './systemEvents';

// Device.osName is a build fingerprint on some Android phones.
const OS_NAME = Platform.select({ ios: 'iOS', android: 'Android' });

/**
 * Returns the services that every entry point shares. The entry point adds `notifications` and `crashReporter`,
 * whose native modules need a development or release build.
 */
export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    appVersion: Constants.expoConfig.version,
    // The model, not the name that the owner gave the phone, which often holds their own name.
    deviceName: [Device.modelName, OS_NAME].filter(Boolean).join(', ').slice(0, 100),
    createId: randomUUID,
    network: createNetwork(apiUrl),
    WebSocket,
    cipher,
    files,
    haptics,
    links,
    location,
    secureStore,
    sharing,
    systemEvents,
  };
}
