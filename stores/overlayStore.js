import { createStore } from 'zustand';

/** The open sheets and dialogs, bottom first. */
export function createOverlayStore() {
  let nextKey = 0;

  return createStore((set) => ({
    overlays: [],

    /** Shows `<Component {...props} onClose />` and resolves to the value that it passes to `onClose`. */
    showOverlay: (Component, props) =>
      new Promise((resolve) => {
        const key = nextKey++;
        const onClose = (result) => {
          set(({ overlays }) => ({ overlays: overlays.filter((overlay) => overlay.key !== key) }));
          resolve(result);
        };
        set(({ overlays }) => ({ overlays: [...overlays, { key, Component, props: { ...props, onClose } }] }));
      }),
  }));
}
