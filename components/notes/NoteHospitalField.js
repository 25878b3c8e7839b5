import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useProject } from '../../hooks/useProjects';
import { toHospitalPlace } from '../../utils/places';
import LinkButton from '../basic/LinkButton';
import PickerField from '../forms/PickerField';
import PlaceSheet from '../places/PlaceSheet';

export default function NoteHospitalField({ note, onChange }) {
  const showOverlay = useShowOverlay();
  const { project } = useProject(note.projectId);

  async function chooseHospital() {
    const initialPlaces = project?.watchedHospitals.map(toHospitalPlace);
    const place = await showOverlay(PlaceSheet, { title: 'Which hospital?', scope: 'hospitals', initialPlaces });
    if (place) onChange({ hospitalId: place.hospitalId, hospitalName: place.name });
  }

  return (
    <View>
      <PickerField
        label="Hospital"
        icon="business-outline"
        value={note.hospitalName}
        placeholder="Optional, to log an outcome"
        onPress={chooseHospital}
      />
      {note.hospitalId && (
        <LinkButton
          aria-label="Remove hospital"
          label="Remove"
          onPress={() => onChange({ hospitalId: null, hospitalName: null })}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: -spacing.md, right: 0 },
});
