import { StyleSheet } from 'react-native';

import AppText from '../../components/basic/AppText';
import LinkButton from '../../components/basic/LinkButton';
import Row from '../../components/layout/Row';
import { colors } from '../../constants/theme';

export default function AuthLink({ question, ...linkProps }) {
  return (
    <Row canWrap gap="xs" style={styles.row}>
      <AppText color={colors.secondaryText} style={styles.question}>
        {question}
      </AppText>
      <LinkButton {...linkProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  question: { fontSize: 14 },
});
