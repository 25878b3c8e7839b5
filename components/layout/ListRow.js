import { StyleSheet, View } from 'react-native';

import Column from './Column';
import { colors, sizes, spacing } from '../../constants/theme';
import AppText from '../basic/AppText';
import Icon from '../basic/Icon';
import IconTile from '../basic/IconTile';
import Touchable from '../basic/Touchable';

/** A row with an `icon` or a `leading` element, a title, and `children` at its end. With `onPress` it is a button. */
export default function ListRow({ icon, leading, title, description, isDestructive, hasChevron, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} size={36} tone={isDestructive ? 'danger' : 'brand'} /> : leading}
      <Column isFlexible>
        <AppText variant="rowTitle" color={isDestructive ? colors.errorText : colors.text}>
          {title}
        </AppText>
        {Boolean(description) && <AppText variant="caption">{description}</AppText>}
      </Column>
      {children}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.control, paddingVertical: 10 },
});
