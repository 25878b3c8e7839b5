import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../basic/AppText';
import Icon from '../basic/Icon';
import Row from '../layout/Row';

export default function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <Row gap="xs" style={styles.row}>
      <Icon name="alert-circle" size={16} color={colors.errorText} />
      <AppText variant="caption" color={colors.errorText}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
});
