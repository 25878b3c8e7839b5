import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const listeners = new Set();

// React Navigation subscribes to BackHandler itself, so the fake is below the app's services.
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Calls the listeners as Android does: newest first, until one returns true. */
export function pressBackButton() {
  return act(async () => [...listeners].reverse().some((listener) => listener()));
}
