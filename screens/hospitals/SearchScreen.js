import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import OriginPrompt from './OriginPrompt';
import SearchHeader from './SearchHeader';
import AppText from '../../components/basic/AppText';
import Icon from '../../components/basic/Icon';
import Touchable from '../../components/basic/Touchable';
import Screen from '../../components/layout/Screen';
import SearchResults from '../../components/search/SearchResults';
import { colors, spacing } from '../../constants/theme';
import { useGpsOrigin } from '../../hooks/usePlaces';
import { useSearchFilters } from '../../hooks/useSearch';

export default function SearchScreen() {
  const [filters, changeFilters] = useSearchFilters();
  const [origin, setOrigin] = useState(null);
  const { locateDevice, isLocating, failure } = useGpsOrigin();

  // An origin that the user typed meanwhile wins over a late GPS fix.
  const locateOrigin = useCallback(
    () => locateDevice().then((result) => setOrigin((typedOrigin) => typedOrigin ?? result.origin)),
    [locateDevice],
  );
  useEffect(() => {
    locateOrigin();
  }, [locateOrigin]);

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
