import { setItemAsync } from 'expo-secure-store';

import { secureStore } from '../../services/secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

describe('secureStore', () => {
  it('writes values that are readable on this phone only, also while it is locked', () => {
    secureStore.setItem('sessionToken', 'token');

    expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });
});
