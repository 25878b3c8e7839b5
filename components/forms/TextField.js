import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import Field from './Field';
import { inputStyles } from './inputStyles';
import { colors, fontScaleLimits, spacing, typography } from '../../constants/theme';
import { countCharacters } from '../../utils/text';
import Icon from '../basic/Icon';
import Touchable from '../basic/Touchable';

/**
 * `characterLimit` shows a counter and never cuts the text, so pasted text is not lost.
 * `action` (`{ icon, label, onPress }`) is a button inside the field.
 */
export default function TextField({ label, icon, error, hint, characterLimit, action, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    characterLimit &&
    [countCharacters(inputProps.value), characterLimit].map((count) => count.toLocaleString('en-US')).join('/');

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} counter={counter} error={error} hint={hint}>
      <View style={[inputStyles.box, isFocused && inputStyles.focused, error && inputStyles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={fontScaleLimits.text}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Icon name={action.icon} />
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multiline: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
  action: { alignItems: 'center', marginRight: -spacing.sm },
});
