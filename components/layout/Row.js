import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** `isSpread` pushes the first and last child to the edges. `canWrap` lets children move to the next line. */
export default function Row({ gap = 'sm', isSpread, canWrap, isTopAligned, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: spacing[gap], rowGap: spacing[gap] },
        isSpread && styles.spread,
        canWrap && styles.wrapping,
        isTopAligned && styles.topAligned,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  topAligned: { alignItems: 'flex-start' },
});
