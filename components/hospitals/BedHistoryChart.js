import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Path, Svg, Text } from 'react-native-svg';

import { colors, fonts } from '../../constants/theme';
import { describeBedHistory, layOutBedChart } from '../../utils/bedChart';
import { formatTimeOfDay } from '../../utils/time';

const HEIGHT = 128;
const TICK_LABEL = { fill: colors.secondaryText, fontFamily: fonts.medium, fontSize: 11 };

export default function BedHistoryChart({ history }) {
  const [width, setWidth] = useState(0);
  const plot = { left: 30, right: width - 16, top: 10, bottom: HEIGHT - 24 };
  const chart = layOutBedChart(history, plot);
  return (
    <View
      accessible
      role="img"
      aria-label={describeBedHistory(history)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={chart.areaPath} fill={colors.primaryTint} />
        {chart.countTicks.map(({ count, y }) => (
          <G key={count}>
            <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} strokeOpacity={0.6} />
            <Text {...TICK_LABEL} x={0} y={y + 4}>
              {String(count)}
            </Text>
          </G>
        ))}
        {chart.timeTicks.map(({ time, x }) => (
          <Text key={time.getTime()} {...TICK_LABEL} x={x} y={HEIGHT - 4} textAnchor="middle">
            {formatTimeOfDay(time)}
          </Text>
        ))}
        <Path d={chart.linePath} fill="none" stroke={colors.primary} strokeWidth={2.5} strokeLinejoin="round" />
        <Circle cx={plot.right} cy={chart.latestY} r={4.5} fill={colors.primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
