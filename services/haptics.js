import * as Haptics from 'expo-haptics';

// Feedback is optional, so a phone without a haptic engine reports no error.
const ignoreError = () => {};

export const haptics = {
  signalSelection: () => Haptics.selectionAsync().catch(ignoreError),
  signalSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
};
