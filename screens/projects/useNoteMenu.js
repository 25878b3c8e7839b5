import Dialog from '../../components/overlays/Dialog';
import MenuSheet from '../../components/overlays/MenuSheet';
import { useCopyText } from '../../hooks/useCopyText';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast } from '../../utils/toast';

const DELETE_QUESTION = {
  title: 'Delete this note?',
  message: 'The note and its outcome are removed for good.',
  confirmLabel: 'Delete',
};
const DISCARD_QUESTION = {
  title: 'Discard what wasn’t sent?',
  message: 'It is removed from this phone for good.',
  confirmLabel: 'Discard',
};

/** Returns the function that opens the menu of one of the user's own notes. */
export function useNoteMenu() {
  const { draftStore, noteQueue } = useRuntime();
  const copyText = useCopyText();
  const showOverlay = useShowOverlay();

  async function removeNote(note) {
    const isRefused = note.syncState === 'refused';
    if (await showOverlay(Dialog, { ...(isRefused ? DISCARD_QUESTION : DELETE_QUESTION), isDestructive: true })) {
      await (isRefused ? noteQueue.discardRefusedNote(note.id) : noteQueue.deleteNote(note)).catch(showErrorToast);
    }
  }

  return (note) => {
    const isRefused = note.syncState === 'refused';
    const setVisibility = (visibility) => noteQueue.updateNote({ ...note, visibility }).catch(showErrorToast);
    showOverlay(MenuSheet, {
      title: 'Your note',
      items: [
        isRefused && {
          title: 'Try again',
          icon: 'refresh',
          onPress: () => noteQueue.retryRefusedNote(note.id).catch(showErrorToast),
        },
        isRefused && { title: 'Copy text', icon: 'copy', onPress: () => copyText(note.text) },
        note.visibility === 'team'
          ? { title: 'Make private', icon: 'lock-closed', onPress: () => setVisibility('private') }
          : { title: 'Share with team', icon: 'people', onPress: () => setVisibility('team') },
        {
          title: 'Edit',
          icon: 'create',
          onPress: () => draftStore.setState({ draft: { mode: 'edit', note, initialNote: note } }),
        },
        {
          title: isRefused ? 'Discard' : 'Delete',
          icon: 'trash',
          isDestructive: true,
          onPress: () => removeNote(note),
        },
      ],
    });
  };
}
