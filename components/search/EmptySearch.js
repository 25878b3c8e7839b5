import { TOGGLE_FILTER_LABELS } from './filterOptions';
import WidenButton from './WidenButton';
import { BED_TYPE_LABELS, SPECIALTY_LABELS } from '../../constants/hospitals';
import Button from '../basic/Button';
import EmptyState from '../states/EmptyState';

function listRelaxations(filters) {
  const relaxations = Object.entries(TOGGLE_FILTER_LABELS)
    .filter(([name]) => filters[name])
    .map(([name, label]) => ({ label: `Turn off “${label}”`, changes: { [name]: false } }));
  return filters.specialty
    ? [...relaxations, { label: 'Search any specialty', changes: { specialty: null } }]
    : relaxations;
}

export default function EmptySearch({ filters, onChangeFilters }) {
  const specialtyText = filters.specialty ? ` with ${SPECIALTY_LABELS[filters.specialty]}` : '';
  const bedText = `${filters.openBedsOnly ? 'open ' : ''}${BED_TYPE_LABELS[filters.bedType]} beds`;
  return (
    <EmptyState
      icon="search-outline"
      title="No hospitals match"
      message={`We found no ${bedText}${specialtyText} within ${filters.maxKm} km.`}
    >
      <WidenButton maxKm={filters.maxKm} variant="primary" onChangeFilters={onChangeFilters} />
      {listRelaxations(filters).map(({ label, changes }) => (
        <Button key={label} label={label} variant="secondary" onPress={() => onChangeFilters(changes)} />
      ))}
    </EmptyState>
  );
}
