import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import Card from './Card';
import Divider from './Divider';
import { spacing } from '../../constants/theme';

/** A card of rows with a divider between them. */
export default function RowCard({ children, ...cardProps }) {
  return (
    <Card style={styles.card} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});
