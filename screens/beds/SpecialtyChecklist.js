import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/basic/AppText';
import Touchable from '../../components/basic/Touchable';
import Card from '../../components/layout/Card';
import { SPECIALTY_LABELS } from '../../constants/hospitals';
import { colors, spacing } from '../../constants/theme';

export default function SpecialtyChecklist({ values, onChange }) {
  return (
    <Card style={styles.card}>
      {Object.entries(SPECIALTY_LABELS).map(([specialty, label]) => {
        const field = `specialty.${specialty}`;
        const isChecked = values[field];
        return (
          <View key={specialty} style={styles.item}>
            <Checkbox
              aria-hidden
              tabIndex={-1}
              value={isChecked}
              color={isChecked ? colors.primary : colors.secondaryText}
              style={styles.checkbox}
            />
            <Touchable
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => onChange({ [field]: !isChecked })}
              style={styles.target}
            >
              <AppText style={styles.label}>{label}</AppText>
            </Touchable>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingVertical: spacing.sm },
  item: { flexGrow: 1, flexBasis: 155, justifyContent: 'center' },
  // The touch target covers the box, so that the box and its label are one control.
  checkbox: { position: 'absolute', borderRadius: 6 },
  target: { paddingLeft: 30 },
  label: { fontSize: 14 },
});
