import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '../../services/haptics';

jest.mock('expo-haptics');

describe('haptics', () => {
  it.each([
    ['signalSelection', selectionAsync],
    ['signalSuccess', notificationAsync],
  ])('%s resolves on a phone without a haptic engine', async (functionName, nativeFunction) => {
    nativeFunction.mockRejectedValue(new Error('haptics are unavailable'));

    await expect(haptics[functionName]()).resolves.toBeUndefined();
  });
});
