import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';

export default function Screen({ isWhite, children }) {
  return <View style={[styles.screen, isWhite && styles.white]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  white: { backgroundColor: colors.card },
});
