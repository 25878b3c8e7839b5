import OutcomePicker from './OutcomePicker';
import { DECLINE_REASON_LABELS } from '../../constants/projects';
import { toOptions } from '../../utils/text';
import ChipGroup from '../forms/ChipGroup';
import TextField from '../forms/TextField';

const MAX_CLINICIAN_NAME_LENGTH = 100;

export default function OutcomeFields({ note, onChange }) {
  return (
    <>
      <OutcomePicker value={note.outcome} onChange={(outcome) => onChange({ outcome })} />
      {note.outcome === 'declined' && (
        <ChipGroup
          label="Reason"
          options={toOptions(DECLINE_REASON_LABELS)}
          value={note.declineReason}
          onChange={(reason) => onChange({ declineReason: reason === note.declineReason ? null : reason })}
        />
      )}
      {note.outcome === 'accepted' && (
        <TextField
          label="Accepting clinician"
          icon="person-outline"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={MAX_CLINICIAN_NAME_LENGTH}
          value={note.acceptingClinicianName ?? ''}
          onChangeText={(name) => onChange({ acceptingClinicianName: name || null })}
        />
      )}
    </>
  );
}
