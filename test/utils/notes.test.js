import { buildNote, buildProject, getPastTime } from './builders';
import { applyOutcomeChanges, mergeQueuedContacts, mergeQueuedNotes } from '../../utils/notes';

const buildEntry = (type, note, errorCode = null) => ({ type, note, errorCode });

describe('applyOutcomeChanges', () => {
  const note = buildNote({
    hospitalId: 'lakeview',
    outcome: 'declined',
    declineReason: 'noBed',
    text: 'Declined: no bed.',
  });

  it('replaces the text that the previous outcome filled in', () => {
    expect(applyOutcomeChanges(note, { outcome: 'pending' }).text).toBe('Waiting for a callback.');
  });

  it('keeps text that the user wrote', () => {
    expect(applyOutcomeChanges({ ...note, text: 'Try at 15:00' }, { outcome: 'pending' }).text).toBe('Try at 15:00');
  });

  it('removes the outcome and its reason with the hospital', () => {
    expect(applyOutcomeChanges(note, { hospitalId: null })).toMatchObject({ outcome: null, declineReason: null });
  });
});

describe('mergeQueuedNotes', () => {
  const note = buildNote();

  it('shows a queued edit in place of the saved note', () => {
    const entries = [buildEntry('update', { ...note, text: 'Edited' })];

    expect(mergeQueuedNotes([note], entries)).toMatchObject([{ text: 'Edited', syncState: 'pending' }]);
  });

  it('hides a note with a queued deletion', () => {
    expect(mergeQueuedNotes([note], [buildEntry('delete', note)])).toEqual([]);
  });

  it('marks a note as refused when an earlier entry of it was refused', () => {
    const entries = [buildEntry('create', note, 'notFound'), buildEntry('update', note)];

    expect(mergeQueuedNotes([], entries)).toMatchObject([{ syncState: 'refused', errorCode: 'notFound' }]);
  });
});

describe('mergeQueuedContacts', () => {
  const note = buildNote({ hospitalId: 'lakeview', outcome: 'declined' });
  const project = buildProject({ contacts: [{ hospitalId: 'lakeview', outcome: 'declined', at: note.createdAt }] });

  it.each([
    [
      'a new outcome',
      buildEntry('create', { ...note, outcome: 'accepted', createdAt: getPastTime(1) }),
      ['accepted', 'declined'],
    ],
    ['a changed outcome', buildEntry('update', { ...note, outcome: 'pending' }), ['pending']],
    ['a removed outcome', buildEntry('update', { ...note, outcome: null }), []],
    ['a deletion', buildEntry('delete', note), []],
  ])('applies %s', (_, entry, expectedOutcomes) => {
    expect(mergeQueuedContacts(project, [entry]).contacts.map((contact) => contact.outcome)).toEqual(expectedOutcomes);
  });
});
