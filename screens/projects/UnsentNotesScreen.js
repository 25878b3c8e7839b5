import NoteCard from './NoteCard';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import EmptyState from '../../components/states/EmptyState';
import { useUnsentNotes } from '../../hooks/useNotes';
import { useRuntime } from '../../hooks/useRuntime';

/** Lists the whole queue, so that a note stays readable even when its project no longer opens. */
export default function UnsentNotesScreen() {
  const { noteQueue } = useRuntime();
  const notes = useUnsentNotes();
  return (
    <Screen>
      <ScreenHeader exit="back" title="Unsent notes" subtitle="Saved on this phone only" />
      <ScrollContent onRefresh={noteQueue.flush}>
        {notes.length === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            title="Everything is synced"
            message="No note is waiting on this phone."
          />
        )}
        {notes.map((note) => (
          <NoteCard key={note.id} note={note} isLast={note === notes.at(-1)} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
