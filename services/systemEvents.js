import { AppState, BackHandler } from 'react-native';

/** Each function returns the function that unsubscribes. */
export const systemEvents = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },

  /** The newest subscriber alone receives Android's back button. */
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
