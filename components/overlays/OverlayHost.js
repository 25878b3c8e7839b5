import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OverlayContext } from '../../hooks/useOverlay';
import { createOverlayStore } from '../../stores/overlayStore';

/**
 * Draws sheets and dialogs above its children. They are plain views, because iOS cannot present
 * one native modal while another is closing, and would draw toasts beneath it.
 */
export default function OverlayHost({ children }) {
  const [store] = useState(createOverlayStore);
  const overlays = useStore(store, (state) => state.overlays);
  useEffect(() => store.subscribe(() => Keyboard.dismiss()), [store]);

  return (
    <OverlayContext value={store}>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map(({ key, Component, props }, index) => (
        <View key={key} aria-hidden={index < overlays.length - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          <Component {...props} />
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
