import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { colors, fontScaleLimits, tones } from '../../constants/theme';
import { getProbabilityTone } from '../../utils/hospitalStatus';
import AppText from '../basic/AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DIMENSIONS = {
  small: { diameter: 48, strokeWidth: 4, textVariant: 'badge' },
  medium: { diameter: 56, strokeWidth: 5, textVariant: 'strongCaption' },
  large: { diameter: 80, strokeWidth: 7, textVariant: 'detailTitle' },
};

/** `percent` is null when there is no estimate. */
export default function ProbabilityRing({ percent, size = 'medium' }) {
  const { diameter, strokeWidth, textVariant } = DIMENSIONS[size];
  const circle = { cx: diameter / 2, cy: diameter / 2, r: (diameter - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const fraction = useSharedValue(0);
  useEffect(() => fraction.set(withTiming((percent ?? 0) / 100, { duration: 450 })), [fraction, percent]);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - fraction.get()) }));

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.border} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={tones[getProbabilityTone(percent)].accent}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <AppText variant={textVariant} maxFontSizeMultiplier={fontScaleLimits.fixedShape}>
        {percent === null ? '–' : `${percent}%`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
