import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, fonts } from '../../constants/theme';
import { usePlaceSuggestions } from '../../hooks/usePlaces';
import { formatLocality } from '../../utils/places';
import { joinDetails } from '../../utils/text';
import AppText from '../basic/AppText';
import Icon from '../basic/Icon';
import ListRow from '../layout/ListRow';
import RowCard from '../layout/RowCard';

function HighlightedName({ name, typedText }) {
  const start = name.toLowerCase().indexOf(typedText.toLowerCase());
  if (start < 0) return <AppText>{name}</AppText>;
  const end = start + typedText.length;
  return (
    <AppText>
      {name.slice(0, start)}
      <AppText style={styles.highlight}>{name.slice(start, end)}</AppText>
      {name.slice(end)}
    </AppText>
  );
}

/** Lists the places that match `typedText`, or `initialPlaces` until something is typed. */
export default function PlaceSuggestions({ scope, typedText, initialPlaces = [], onSelect }) {
  const query = typedText.trim();
  const { places: matchingPlaces, isLoading } = usePlaceSuggestions(scope, query);
  const isTyping = query.length > 1;
  const places = isTyping ? matchingPlaces : initialPlaces;

  if (places.length === 0) {
    if (!isTyping) return null;
    if (isLoading) return <ActivityIndicator color={colors.primary} aria-label="Searching" />;
    return (
      <AppText variant="caption" style={styles.message}>
        Nothing matches “{query}”. Check the spelling or type fewer words.
      </AppText>
    );
  }
  return (
    <RowCard>
      {places.map((place) => {
        const description = joinDetails(place.hospitalId ? 'Hospital' : 'City', formatLocality(place));
        return (
          <ListRow
            key={place.hospitalId ?? `${place.name} ${place.lat} ${place.lng}`}
            aria-label={`${place.name}, ${description}`}
            leading={<Icon name={place.hospitalId ? 'business-outline' : 'map-outline'} size={22} />}
            title={<HighlightedName name={place.name} typedText={query} />}
            description={description}
            onPress={() => onSelect(place)}
          />
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  highlight: { fontFamily: fonts.bold },
  message: { textAlign: 'center' },
});
