import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Backdrop from './Backdrop';
import SheetContent from './SheetContent';
import { colors, fontScaleLimits, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../basic/AppText';
import IconButton from '../basic/IconButton';
import Column from '../layout/Column';
import Row from '../layout/Row';

const SLIDE_TIMING = { duration: 220 };
const DISMISS_DRAG_DISTANCE = 80;

/** Slides the sheet in, and lets a downward drag on its header dismiss it. */
function useSheetMotion(onDismiss) {
  const offsetY = useSharedValue(useWindowDimensions().height);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DRAG_DISTANCE) onDismiss();
    });
  return { dragGesture, motionStyle: useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] })) };
}

/** A bottom sheet whose content scrolls and whose `footer` stays above the keyboard. */
export default function Sheet({ title, subtitle, isFullHeight, footer, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const { dragGesture, motionStyle } = useSheetMotion(onDismiss);
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
    >
      <Backdrop onDismiss={onDismiss} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onDismiss()}
        style={[styles.sheet, isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }, motionStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <Row gap="md">
              <Column isFlexible>
                <AppText variant="detailTitle" role="heading" numberOfLines={2}>
                  {title}
                </AppText>
                {Boolean(subtitle) && (
                  <AppText variant="caption" numberOfLines={3} maxFontSizeMultiplier={fontScaleLimits.title}>
                    {subtitle}
                  </AppText>
                )}
              </Column>
              <IconButton icon="close" label="Close" onPress={onDismiss} />
            </Row>
          </View>
        </GestureDetector>
        <SheetContent>{children}</SheetContent>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flexGrow: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.strongBorder,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
