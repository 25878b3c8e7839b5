import { useState } from 'react';
import { View } from 'react-native';

import { CHOICE_FILTERS, getFilterLabel, TOGGLE_FILTER_LABELS, useChooseFilter } from './filterOptions';
import Button from '../basic/Button';
import ChipGroup from '../forms/ChipGroup';
import PickerField from '../forms/PickerField';
import SwitchRow from '../forms/SwitchRow';
import Sheet from '../overlays/Sheet';

/** Closes with the new filters. */
export default function FilterSheet({ initialFilters, onClose }) {
  const [filters, setFilters] = useState(initialFilters);
  const changeFilters = (changes) => setFilters({ ...filters, ...changes });
  const chooseFilter = useChooseFilter(filters, changeFilters);

  const renderChips = (name) => (
    <ChipGroup
      label={CHOICE_FILTERS[name].title}
      options={CHOICE_FILTERS[name].options}
      value={filters[name]}
      onChange={(value) => changeFilters({ [name]: value })}
    />
  );

  return (
    <Sheet
      title="Filters"
      onDismiss={onClose}
      footer={<Button label="Show hospitals" onPress={() => onClose(filters)} />}
    >
      {renderChips('maxKm')}
      {renderChips('bedType')}
      <PickerField
        label="Specialty"
        icon="medkit-outline"
        value={getFilterLabel(filters, 'specialty')}
        onPress={() => chooseFilter('specialty')}
      />
      <View>
        {Object.entries(TOGGLE_FILTER_LABELS).map(([name, label]) => (
          <SwitchRow
            key={name}
            title={label}
            value={filters[name]}
            onChange={(value) => changeFilters({ [name]: value })}
          />
        ))}
      </View>
      {renderChips('sort')}
    </Sheet>
  );
}
