import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { useRequestNotificationPermission } from './useNotifications';
import { useRuntime } from './useRuntime';
import { useValidatedForm } from './useValidatedForm';
import { applyOutcomeChanges } from '../utils/notes';
import { noteSchema } from '../utils/schemas';

/** The state of the Note Editor. Every change is also written to the stored draft. */
export function useNoteEditor(onClose) {
  const { clockStore, draftStore, noteQueue, services } = useRuntime();
  const requestNotificationPermission = useRequestNotificationPermission();
  const [draft] = useState(() => draftStore.getState().draft);
  const { mode, initialNote } = draft;

  function closeEditor() {
    draftStore.setState({ draft: null });
    onClose();
  }

  async function saveNote(values) {
    const note = { ...values, text: values.text.trim() };
    const now = new Date(clockStore.getState().getServerTimeMs()).toISOString();
    await (mode === 'edit' ? noteQueue.updateNote(note) : noteQueue.createNote({ ...note, createdAt: now }));
    services.haptics.signalSuccess();
    closeEditor();
    const startsWatch = note.visibility === 'team' && ['pending', 'accepted'].includes(note.outcome);
    if (startsWatch) requestNotificationPermission();
  }

  const form = useValidatedForm({ defaultValues: draft.note, schema: noteSchema, onSubmit: saveNote });

  function setNote(note) {
    Object.entries(note)
      .filter(([name, value]) => value !== form.values[name])
      .forEach(([name, value]) => form.setValue(name, value));
    draftStore.setState({ draft: { ...draft, note } });
  }

  return {
    mode,
    form,
    note: form.values,
    isEdited: !isEqual(form.values, initialNote),
    changeNote: (changes) => setNote({ ...form.values, ...changes }),
    changeOutcome: (changes) => setNote(applyOutcomeChanges(form.values, changes)),
    closeEditor,
  };
}
