import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { radii, tones } from '../../constants/theme';
import { getInitials } from '../../utils/text';

const DIMENSIONS = {
  small: { diameter: 30, textVariant: 'badge' },
  medium: { diameter: 40, textVariant: 'label' },
  large: { diameter: 60, textVariant: 'detailTitle' },
};

/** Without a name it shows `fallbackIcon`. */
export default function Avatar({ name, size = 'small', fallbackIcon = 'person' }) {
  const { diameter, textVariant } = DIMENSIONS[size];
  const { background, text } = name ? tones.info : tones.neutral;
  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter, backgroundColor: background }]}>
      {name ? (
        <AppText variant={textVariant} color={text} allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon name={fallbackIcon} size={diameter / 2} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
