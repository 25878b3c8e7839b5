import { useEffect, useEffectEvent } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';

const ENTRANCE = FadeIn.duration(150);

/** Dims the screen. A tap on it and Android's back button both call `onDismiss`. */
export default function Backdrop({ onDismiss }) {
  const { systemEvents } = useServices();
  const handleBackButton = useEffectEvent(() => onDismiss());
  useEffect(() => systemEvents.subscribeToBackButton(() => handleBackButton()), [systemEvents]);

  return (
    <Animated.View entering={ENTRANCE} aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Pressable tabIndex={-1} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
});
