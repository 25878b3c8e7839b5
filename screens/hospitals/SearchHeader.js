import { useNavigation } from '@react-navigation/native';

import IconButton from '../../components/basic/IconButton';
import ScreenHeader from '../../components/layout/ScreenHeader';
import PlaceSheet from '../../components/places/PlaceSheet';
import FilterChips from '../../components/search/FilterChips';
import FilterSheet from '../../components/search/FilterSheet';
import { useShowOverlay } from '../../hooks/useOverlay';

export default function SearchHeader({ origin, projectId, filters, onChangeFilters, children, ...headerProps }) {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();

  async function findByName() {
    const place = await showOverlay(PlaceSheet, {
      title: 'Find a hospital',
      subtitle: 'Any hospital, whatever the filters',
      scope: 'hospitals',
    });
    const need = { bedType: filters.bedType, specialty: filters.specialty };
    if (place) navigation.navigate('HospitalDetail', { hospitalId: place.hospitalId, projectId, need, origin });
  }

  async function editFilters() {
    const newFilters = await showOverlay(FilterSheet, { initialFilters: filters });
    if (newFilters) onChangeFilters(newFilters);
  }

  return (
    <ScreenHeader
      title="Search"
      actions={
        <>
          <IconButton icon="search" label="Find a hospital by name" onPress={findByName} />
          <IconButton icon="options-outline" label="Filters" onPress={editFilters} />
        </>
      }
      {...headerProps}
    >
      {children}
      {origin && <FilterChips filters={filters} onChange={onChangeFilters} />}
    </ScreenHeader>
  );
}
