import { sortNewestFirst } from './time';
import { DECLINE_REASON_LABELS, OUTCOMES } from '../constants/projects';

/** Returns the text that choosing an outcome fills in. */
function buildOutcomeText({ outcome, declineReason, acceptingClinicianName }) {
  if (!outcome) return '';
  if (outcome === 'pending') return 'Waiting for a callback.';
  if (acceptingClinicianName?.trim()) return `Accepted by ${acceptingClinicianName.trim()}.`;
  if (declineReason && declineReason !== 'other')
    return `Declined: ${DECLINE_REASON_LABELS[declineReason].toLowerCase()}.`;
  return `${OUTCOMES[outcome].label}.`;
}

/** Applies `changes` to a note's hospital and outcome. The text follows them until the user writes their own. */
export function applyOutcomeChanges(note, changes) {
  const changedNote = { ...note, ...changes };
  if (!changedNote.hospitalId) changedNote.outcome = null;
  if (changedNote.outcome !== 'declined') changedNote.declineReason = null;
  if (changedNote.outcome !== 'accepted') changedNote.acceptingClinicianName = null;
  const hasOwnText = note.text.trim() !== '' && note.text !== buildOutcomeText(note);
  return hasOwnText ? changedNote : { ...changedNote, text: buildOutcomeText(changedNote) };
}

export function getOutcomeDetail({ declineReason, acceptingClinicianName }) {
  return acceptingClinicianName ?? DECLINE_REASON_LABELS[declineReason];
}

/**
 * Returns a project's notes as they will be once its queue entries are sent, newest first.
 * A queued note has `syncState` "pending", or "refused" with an `errorCode`.
 */
export function mergeQueuedNotes(serverNotes, queueEntries) {
  const queuedNotesById = new Map();
  for (const { type, note, errorCode: entryErrorCode } of queueEntries) {
    const errorCode = queuedNotesById.get(note.id)?.errorCode ?? entryErrorCode;
    const syncState = errorCode ? 'refused' : 'pending';
    queuedNotesById.set(note.id, { ...note, syncState, errorCode, isDeleted: type === 'delete' && !errorCode });
  }
  const queuedNotes = [...queuedNotesById.values()].filter((note) => !note.isDeleted).reverse();
  return sortNewestFirst([...queuedNotes, ...serverNotes.filter((note) => !queuedNotesById.has(note.id))], 'createdAt');
}

/** Applies the queued writes to the project's contacts, so that the call list is right while offline. */
export function mergeQueuedContacts(project, queueEntries) {
  if (queueEntries.length === 0) return project;
  const queuedContacts = mergeQueuedNotes([], queueEntries)
    .filter((note) => note.outcome)
    .map((note) => ({ ...note, at: note.createdAt }));
  // A contact carries no note id. Its time is that of its note.
  const queuedTimesMs = queueEntries.map((entry) => Date.parse(entry.note.createdAt));
  const otherContacts = project.contacts.filter((contact) => !queuedTimesMs.includes(Date.parse(contact.at)));
  return { ...project, contacts: sortNewestFirst([...queuedContacts, ...otherContacts], 'at') };
}
