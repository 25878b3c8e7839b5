import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/** Returns `showOverlay(Component, props)`, which resolves to the overlay's result, or undefined when it is dismissed. */
export function useShowOverlay() {
  return useContext(OverlayContext).getState().showOverlay;
}
