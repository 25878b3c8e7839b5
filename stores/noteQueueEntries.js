// A queue entry is `{ type, note, isAttempted, errorCode }`.
// - type is "create", "update" or "delete", and note is the whole note as it should be afterwards.
// - isAttempted is stored before the first send. From then on the server may have the request, so the entry is immutable.
// - errorCode is set when the server refused the entry. That holds back the later entries of the same note only.

const createEntry = (type, note) => ({ type, note, isAttempted: false, errorCode: null });

const listNoteEntries = (entries, noteId) => entries.filter((entry) => entry.note.id === noteId);

const isRefused = (entry) => entry.errorCode !== null;

export function removeNoteEntries(entries, noteId) {
  return entries.filter((entry) => entry.note.id !== noteId);
}

export function findNextEntry(entries) {
  const refusedNoteIds = new Set(entries.filter(isRefused).map((entry) => entry.note.id));
  return entries.find((entry) => !refusedNoteIds.has(entry.note.id));
}

/**
 * Replaces a refused note's entries. The server may or may not have the note, so it gets both requests:
 * "create" does nothing to an existing note, and "update" does nothing to an identical one.
 */
function requeueNote(entries, note) {
  return [
    ...removeNoteEntries(entries, note.id),
    { ...createEntry('create', note), isAttempted: true },
    createEntry('update', note),
  ];
}

/** `type` is "create" for a new note and "update" for an edit. */
export function addWrite(entries, type, note) {
  const noteEntries = listNoteEntries(entries, note.id);
  const lastEntry = noteEntries.at(-1);
  if (!lastEntry) return [...entries, createEntry(type, note)];
  if (noteEntries.some(isRefused)) return requeueNote(entries, note);
  if (lastEntry.isAttempted) return [...entries, createEntry('update', note)];
  return entries.map((entry) => (entry === lastEntry ? { ...entry, note } : entry));
}

/** A deletion drops the note's unsent edits, so that a deleted note is not shared for a moment. */
export function addDeletion(entries, note) {
  const [firstEntry] = listNoteEntries(entries, note.id);
  const isUnknownToServer = firstEntry?.type === 'create' && !firstEntry.isAttempted;
  if (isUnknownToServer) return removeNoteEntries(entries, note.id);
  // An unanswered "create" stays: the server could otherwise commit it after the deletion.
  const isUnansweredCreate = (entry) => entry.type === 'create' && !isRefused(entry);
  return [
    ...entries.filter((entry) => entry.note.id !== note.id || isUnansweredCreate(entry)),
    createEntry('delete', note),
  ];
}

export function addRetry(entries, noteId) {
  const lastEntry = listNoteEntries(entries, noteId).at(-1);
  if (!lastEntry) return entries;
  const { type, note } = lastEntry;
  return type === 'delete' ? addDeletion(entries, note) : requeueNote(entries, note);
}
