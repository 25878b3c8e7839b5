import { ScrollView, StyleSheet } from 'react-native';

import { CHOICE_FILTERS, getFilterLabel, TOGGLE_FILTER_LABELS, useChooseFilter } from './filterOptions';
import { spacing } from '../../constants/theme';
import Chip from '../forms/Chip';

export default function FilterChips({ filters, onChange }) {
  const chooseFilter = useChooseFilter(filters, onChange);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {['bedType', 'specialty', 'maxKm'].map((name) => (
        <Chip
          key={name}
          aria-label={`${CHOICE_FILTERS[name].title}: ${getFilterLabel(filters, name)}`}
          label={getFilterLabel(filters, name)}
          isSelected={name !== 'maxKm' && filters[name] !== null}
          hasMenu
          onPress={() => chooseFilter(name)}
        />
      ))}
      {Object.entries(TOGGLE_FILTER_LABELS).map(([name, label]) => (
        <Chip
          key={name}
          role="checkbox"
          aria-checked={filters[name]}
          label={label}
          isSelected={filters[name]}
          onPress={() => onChange({ [name]: !filters[name] })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: -3 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
