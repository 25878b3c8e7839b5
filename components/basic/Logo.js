import { Image, StyleSheet } from 'react-native';

import AppText from './AppText';
import { colors, radii } from '../../constants/theme';
import Row from '../layout/Row';

export default function Logo() {
  return (
    <Row gap="md">
      <Image source={require('../../assets/icons/logo.png')} aria-hidden style={styles.image} />
      <AppText variant="screenTitle">
        Ward
        <AppText variant="screenTitle" color={colors.primary}>
          line
        </AppText>
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { width: 48, height: 48, borderRadius: radii.control },
});
