import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/basic/AppText';
import IconTile from '../../components/basic/IconTile';
import LinkButton from '../../components/basic/LinkButton';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import ScrollContent from '../../components/layout/ScrollContent';
import PlaceField from '../../components/places/PlaceField';
import PlaceSuggestions from '../../components/places/PlaceSuggestions';
import { LOCATION_FAILURE_TITLES } from '../../constants/errorMessages';
import { spacing } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import { toOrigin } from '../../utils/places';

/** The field works while the phone is still being located, so that nobody has to wait for GPS. */
export default function OriginPrompt({ failure, isLocating, onLocate, onSelect }) {
  const { links } = useServices();
  const [typedText, setTypedText] = useState('');
  const title = isLocating ? 'Finding your location…' : (LOCATION_FAILURE_TITLES[failure] ?? 'Where is the patient?');
  return (
    <ScrollContent>
      <Card>
        <Row gap="md">
          <IconTile icon="location-outline" />
          <Column isFlexible>
            <AppText variant="cardTitle">{title}</AppText>
            <AppText variant="caption">Type the origin city or hospital.</AppText>
          </Column>
        </Row>
        <PlaceField scope="origins" value={typedText} onChangeText={setTypedText} />
        {!typedText && (
          <Row isSpread canWrap style={styles.links}>
            <LinkButton label="Use my location" icon="locate" isLoading={isLocating} onPress={onLocate} />
            {failure === 'denied' && <LinkButton label="Turn on location" onPress={links.openSettings} />}
          </Row>
        )}
      </Card>
      <PlaceSuggestions scope="origins" typedText={typedText} onSelect={(place) => onSelect(toOrigin(place))} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -spacing.sm },
});
