import { StyleSheet, View } from 'react-native';

import AppText from '../../components/basic/AppText';
import IconButton from '../../components/basic/IconButton';
import Field from '../../components/forms/Field';
import { inputStyles } from '../../components/forms/inputStyles';
import { colors, spacing } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';

export default function CopyField({ label, text }) {
  const copyText = useCopyText();
  return (
    <Field label={label}>
      <View style={[inputStyles.box, styles.box]}>
        <AppText variant="caption" color={colors.text} selectable style={styles.text}>
          {text}
        </AppText>
        <IconButton icon="copy-outline" tone="brand" label={`Copy ${label}`} onPress={() => copyText(text)} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: spacing.sm },
  text: { flex: 1, minWidth: 0 },
});
