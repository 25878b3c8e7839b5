import { BED_TYPE_LABELS, RADIUS_OPTIONS_KM, SORT_LABELS, SPECIALTY_LABELS } from '../../constants/hospitals';
import { useShowOverlay } from '../../hooks/useOverlay';
import { toOptions } from '../../utils/text';
import OptionSheet from '../overlays/OptionSheet';

export const CHOICE_FILTERS = {
  bedType: { title: 'Bed type', options: toOptions(BED_TYPE_LABELS) },
  specialty: { title: 'Specialty', options: [{ value: null, label: 'Any specialty' }, ...toOptions(SPECIALTY_LABELS)] },
  maxKm: { title: 'Maximum distance', options: RADIUS_OPTIONS_KM.map((value) => ({ value, label: `${value} km` })) },
  sort: { title: 'Sort by', options: toOptions(SORT_LABELS) },
};

export const TOGGLE_FILTER_LABELS = { openBedsOnly: 'Open beds only', excludeDiverting: 'Exclude diverting' };

export function getFilterLabel(filters, name) {
  return CHOICE_FILTERS[name].options.find((option) => option.value === filters[name]).label;
}

/** Returns the function that lets the user choose a new value for one of CHOICE_FILTERS. */
export function useChooseFilter(filters, onChange) {
  const showOverlay = useShowOverlay();
  return async (name) => {
    const value = await showOverlay(OptionSheet, { ...CHOICE_FILTERS[name], value: filters[name] });
    if (value !== undefined) onChange({ [name]: value });
  };
}
