import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** The scrolling part of a sheet. When the keyboard shortens it, it scrolls the focused field back into view. */
export default function SheetContent({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedInputRef = useRef(null);

  function revealFocusedInput(event) {
    const visibleHeight = event.nativeEvent.layout.height;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + spacing.lg - visibleHeight;
      if (overflow > 0) scrollViewRef.current?.scrollTo({ y: Math.min(top, overflow), animated: false });
    });
  }

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={revealFocusedInput}>
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={(event) => (focusedInputRef.current = event.target)}
        onBlur={() => (focusedInputRef.current = null)}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
