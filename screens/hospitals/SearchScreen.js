import { StyleSheet } from 'react-native';

import OriginPrompt from './OriginPrompt';
import SearchHeader from './SearchHeader';
import AppText from '../../components/basic/AppText';
import Icon from '../../components/basic/Icon';
import Touchable from '../../components/basic/Touchable';
import Screen from '../../components/layout/Screen';
import SearchResults from '../../components/search/SearchResults';
import { colors, spacing } from '../../constants/theme';
import { useSearchFilters } from '../../hooks/useSearch';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';

export default function SearchScreen() {
  const [filters, changeFilters] = useSearchFilters();
  const { origin, setOrigin, locateOrigin, isLocating, failure } = useSearchOrigin();

  return (
    <Screen>
      <SearchHeader
        origin={origin}
        filters={filters}
        onChangeFilters={changeFilters}
        subtitle={!origin && 'Choose where the patient is now'}
      >
        {origin && (
          <Touchable aria-label={`Change origin: ${origin.name}`} onPress={() => setOrigin(null)} style={styles.origin}>
            <Icon name="location" size={16} color={colors.primary} />
            <AppText variant="strongCaption" numberOfLines={1}>
              {origin.name}
            </AppText>
            <AppText variant="strongCaption" color={colors.primary} style={styles.changeLabel}>
              Change
            </AppText>
          </Touchable>
        )}
      </SearchHeader>
      {origin ? (
        <SearchResults origin={origin} filters={filters} onChangeFilters={changeFilters} />
      ) : (
        <OriginPrompt failure={failure} isLocating={isLocating} onLocate={locateOrigin} onSelect={setOrigin} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  origin: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    marginTop: -10,
    marginBottom: -spacing.lg,
  },
  changeLabel: { flexShrink: 0, marginLeft: spacing.xs },
});
