import { StyleSheet, View } from 'react-native';

import LinkButton from '../../components/basic/LinkButton';
import PickerField from '../../components/forms/PickerField';
import PlaceSheet from '../../components/places/PlaceSheet';
import { LOCATION_FAILURE_TITLES } from '../../constants/errorMessages';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useGpsOrigin } from '../../hooks/usePlaces';
import { toOrigin } from '../../utils/places';

export default function OriginField({ origin, onChange }) {
  const showOverlay = useShowOverlay();
  const { locateDevice, isLocating } = useGpsOrigin();

  async function typeOrigin(subtitle) {
    const place = await showOverlay(PlaceSheet, { title: 'Where is the patient?', subtitle, scope: 'origins' });
    if (place) onChange(toOrigin(place));
  }

  async function locateOrigin() {
    const result = await locateDevice();
    if (result.origin) onChange(result.origin);
    else await typeOrigin(`${LOCATION_FAILURE_TITLES[result.failure]}. Type the origin instead.`);
  }

  return (
    <View>
      <PickerField
        label="Origin"
        icon={origin && !origin.hospitalId ? 'location-outline' : 'business-outline'}
        value={origin?.name}
        description={origin?.locality}
        placeholder="Type a hospital or city"
        onPress={typeOrigin}
      />
      <LinkButton
        label="Use my location"
        icon="locate"
        isLoading={isLocating}
        onPress={locateOrigin}
        style={styles.locateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  locateButton: { alignSelf: 'flex-start' },
});
