import { StyleSheet } from 'react-native';

import Row from './Row';
import { spacing } from '../../constants/theme';
import AppText from '../basic/AppText';
import LinkButton from '../basic/LinkButton';

export default function SectionTitle({ title, actionLabel, onAction }) {
  return (
    <Row isSpread style={styles.row}>
      <AppText variant="cardTitle" role="heading" aria-level={2}>
        {title}
      </AppText>
      {actionLabel && <LinkButton label={actionLabel} onPress={onAction} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  action: { marginVertical: -spacing.md },
});
