import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';

/** Shares a line between Buttons. When room is short it drops their icons, and then stacks them. */
export default function ButtonRow({ children }) {
  const overrides = useIsNarrow() ? { icon: null } : {};
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{cloneElement(button, overrides)}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
