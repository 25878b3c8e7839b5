import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { radii, tones } from '../../constants/theme';

export default function IconTile({ icon, tone = 'brand', size = 44 }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
