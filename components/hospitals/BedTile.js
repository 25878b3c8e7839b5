import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { BED_TYPE_LABELS } from '../../constants/hospitals';
import { fontScaleLimits, radii, spacing, tones } from '../../constants/theme';
import AppText from '../basic/AppText';

// A longer bed type does not fit on the tile, and the filter chip above the list already names it.
const MAX_BED_TYPE_LABEL_LENGTH = 4;

/** Highlights a changed count. A recycled row that shows another hospital is not a change. */
function useChangeHighlight(hospitalId, openBeds) {
  const scale = useSharedValue(1);
  const previousRef = useRef({ hospitalId, openBeds });
  useEffect(() => {
    const previous = previousRef.current;
    if (previous.hospitalId === hospitalId && previous.openBeds !== openBeds) {
      scale.set(withSequence(withTiming(1.15, { duration: 150 }), withTiming(1, { duration: 350 })));
    }
    previousRef.current = { hospitalId, openBeds };
  }, [hospitalId, openBeds, scale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

export default function BedTile({ hospitalId, openBeds, bedType, tone }) {
  const highlightStyle = useChangeHighlight(hospitalId, openBeds);
  const textProps = { color: tones[tone].text, maxFontSizeMultiplier: fontScaleLimits.fixedShape };
  const bedTypeLabel = BED_TYPE_LABELS[bedType];
  return (
    <Animated.View style={[styles.tile, { backgroundColor: tones[tone].background }, highlightStyle]}>
      <AppText variant="screenTitle" {...textProps}>
        {openBeds ?? '?'}
      </AppText>
      <AppText variant="tiny" {...textProps}>
        {openBeds === null
          ? 'no count'
          : `${bedTypeLabel.length <= MAX_BED_TYPE_LABEL_LENGTH ? bedTypeLabel : ''} open`.trim()}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 62,
    minHeight: 62,
    padding: spacing.xs,
    borderRadius: radii.tile,
  },
});
