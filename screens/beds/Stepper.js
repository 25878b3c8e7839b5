import { StyleSheet, TextInput, View } from 'react-native';

import Icon from '../../components/basic/Icon';
import Touchable from '../../components/basic/Touchable';
import { MAX_BED_COUNT } from '../../constants/hospitals';
import { colors, fonts, fontScaleLimits, radii, tones } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';

function parseCount(text) {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

/** A bed count that can be stepped up to `max` or typed. `value` is null while the field is empty. */
export default function Stepper({ label, value, max = MAX_BED_COUNT, isInvalid, onChange }) {
  const { haptics } = useServices();

  function renderButton(verb, icon, newValue, isDisabled) {
    function stepValue() {
      haptics.signalSelection();
      onChange(newValue);
    }
    return (
      <Touchable aria-label={`${verb} ${label}`} disabled={isDisabled} onPress={stepValue} style={styles.button}>
        <Icon name={icon} color={isDisabled ? colors.strongBorder : colors.primary} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.stepper, isInvalid && styles.invalidStepper]}>
      {renderButton('Decrease', 'remove', Math.max((value ?? 0) - 1, 0), value === 0)}
      <TextInput
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={(text) => onChange(parseCount(text))}
        placeholder="?"
        placeholderTextColor={colors.secondaryTextOnGrey}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={String(MAX_BED_COUNT).length}
        selectTextOnFocus
        maxFontSizeMultiplier={fontScaleLimits.fixedShape}
        style={[styles.input, isInvalid && styles.invalidInput]}
      />
      {renderButton('Increase', 'add', (value ?? 0) + 1, value >= max)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', padding: 3, borderRadius: 15, backgroundColor: colors.divider },
  invalidStepper: { backgroundColor: tones.danger.background },
  button: { alignItems: 'center', borderRadius: radii.control, backgroundColor: colors.card },
  input: { width: 50, padding: 0, textAlign: 'center', fontFamily: fonts.extraBold, fontSize: 20, color: colors.text },
  invalidInput: { color: tones.danger.text },
});
