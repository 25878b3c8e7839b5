import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { buildDialUrl } from '../utils/phone';

export const links = {
  /** Rejects when the device has no dialer, and on iOS when the user cancels the call prompt. */
  dialNumber: (phoneNumber) => Linking.openURL(buildDialUrl(phoneNumber)),

  openDirections: ({ lat, lng }) =>
    Linking.openURL(Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`),

  openSettings: () => Linking.openSettings(),
};
