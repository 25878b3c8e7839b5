import { AppState, BackHandler } from 'react-native';

import { systemEvents } from '../../services/systemEvents';

describe('systemEvents', () => {
  it.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
  ])('reports the app state %s as foreground: %s', (state, expectedResult) => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    const listener = jest.fn();
    systemEvents.subscribeToForeground(listener);
    const [, emitState] = addListener.mock.lastCall;

    emitState(state);

    expect(listener).toHaveBeenCalledWith(expectedResult);
  });

  it('consumes a press of the back button', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const listener = jest.fn();
    systemEvents.subscribeToBackButton(listener);
    const [, pressBackButton] = addListener.mock.lastCall;

    expect(pressBackButton()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
