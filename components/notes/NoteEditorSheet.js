import NoteHospitalField from './NoteHospitalField';
import OutcomeFields from './OutcomeFields';
import { MAX_NOTE_LENGTH, VISIBILITIES } from '../../constants/projects';
import { useNoteEditor } from '../../hooks/useNoteEditor';
import { useNowMs } from '../../hooks/useRuntime';
import { toOptions } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';
import AppText from '../basic/AppText';
import Button from '../basic/Button';
import ButtonRow from '../basic/ButtonRow';
import IdentifierWarning from '../forms/IdentifierWarning';
import SegmentedControl from '../forms/SegmentedControl';
import SubmitError from '../forms/SubmitError';
import TextField from '../forms/TextField';
import Sheet from '../overlays/Sheet';
import { useDiscardGuard } from '../overlays/useDiscardGuard';

const TITLES = { new: 'New note', edit: 'Edit note', call: 'How did the call go?' };

function describeAudience(note, isAfterCall) {
  if (note.outcome || isAfterCall) {
    return 'Share so that nobody calls this hospital twice. Either way, the outcome counts toward its estimate and this project’s status.';
  }
  return note.visibility === 'team' ? 'Everyone on your team can read this note.' : 'Only you can read this note.';
}

function SaveButtons({ editor }) {
  const { form, mode, note, changeNote } = editor;
  if (mode !== 'call')
    return <Button label="Save" isDisabled={!form.isValid} isLoading={form.isSubmitting} onPress={form.submit} />;

  const getButtonProps = (visibility) => ({
    isDisabled: !form.isValid,
    isLoading: form.isSubmitting && note.visibility === visibility,
    onPress() {
      changeNote({ visibility });
      form.submit();
    },
  });
  return (
    <ButtonRow>
      <Button label="Save private" icon="lock-closed-outline" variant="secondary" {...getButtonProps('private')} />
      <Button label="Save and share" icon="people" {...getButtonProps('team')} />
    </ButtonRow>
  );
}

export default function NoteEditorSheet({ onClose }) {
  const editor = useNoteEditor(onClose);
  const { form, mode, note, changeNote, changeOutcome } = editor;
  const runUnlessEdited = useDiscardGuard(editor.isEdited);
  const nowMs = useNowMs();
  const isAfterCall = mode === 'call';

  return (
    <Sheet
      title={TITLES[mode]}
      subtitle={isAfterCall && `${note.hospitalName} · called ${formatRecentTime(note.createdAt, nowMs)}`}
      onDismiss={() => runUnlessEdited(editor.closeEditor)}
      footer={
        <>
          <SubmitError error={form.submitError} />
          <SaveButtons editor={editor} />
        </>
      }
    >
      {!isAfterCall && <NoteHospitalField note={note} onChange={changeOutcome} />}
      {note.hospitalId && <OutcomeFields note={note} onChange={changeOutcome} />}
      <TextField
        label="Note"
        placeholder="No patient names"
        multiline
        autoFocus={!note.hospitalId}
        characterLimit={MAX_NOTE_LENGTH}
        value={note.text}
        error={note.text ? form.getFieldError('text') : undefined}
        onChangeText={(text) => changeNote({ text })}
      />
      <IdentifierWarning text={note.text} />
      {!isAfterCall && (
        <SegmentedControl
          label="Visibility"
          options={toOptions(VISIBILITIES)}
          value={note.visibility}
          onChange={(visibility) => changeNote({ visibility })}
        />
      )}
      <AppText variant="caption">{describeAudience(note, isAfterCall)}</AppText>
    </Sheet>
  );
}
