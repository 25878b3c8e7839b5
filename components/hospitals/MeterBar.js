import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';

export default function MeterBar({ fraction, color }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 7, borderRadius: radii.round, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round },
});
