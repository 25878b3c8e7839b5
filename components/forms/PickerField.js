import { StyleSheet } from 'react-native';

import Field from './Field';
import { inputStyles } from './inputStyles';
import { colors, spacing } from '../../constants/theme';
import AppText from '../basic/AppText';
import Icon from '../basic/Icon';
import Touchable from '../basic/Touchable';
import Column from '../layout/Column';

/** Looks like a text field and opens a sheet. */
export default function PickerField({ label, icon, value, description, placeholder, onPress }) {
  return (
    <Field label={label}>
      <Touchable aria-label={`${label}: ${value ?? placeholder}`} onPress={onPress} style={inputStyles.box}>
        <Icon name={icon} />
        <Column isFlexible style={styles.text}>
          <AppText variant="input" color={value ? colors.text : colors.secondaryText}>
            {value ?? placeholder}
          </AppText>
          {Boolean(description) && <AppText variant="caption">{description}</AppText>}
        </Column>
        <Icon name="chevron-down" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: spacing.sm },
});
