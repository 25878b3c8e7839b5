import { StyleSheet, View } from 'react-native';

import Chip from './Chip';
import Field from './Field';
import { spacing } from '../../constants/theme';

/** A single choice among chips. */
export default function ChipGroup({ label, isLabelHidden, options, value, onChange }) {
  return (
    <Field label={isLabelHidden ? undefined : label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2, marginVertical: -3 },
});
