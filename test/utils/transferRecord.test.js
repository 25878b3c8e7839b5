import { buildNote, buildProject, getPastTime, NOW_MS } from './builders';
import { renderTransferRecord } from '../../utils/transferRecord';

function renderAcceptedTransfer({ visibility, text, projectText = 'Bay 4' }) {
  const note = buildNote({
    visibility,
    outcome: 'accepted',
    text,
    authorName: text,
    hospitalName: text,
    acceptingClinicianName: text,
  });
  const project = buildProject({
    label: projectText,
    originName: projectText,
    acceptance: { ...note, at: note.createdAt },
  });
  return renderTransferRecord({ project, notes: [note], exporterName: projectText, nowMs: NOW_MS });
}

const renderNotes = (notes) =>
  renderTransferRecord({ project: buildProject(), notes, exporterName: 'Dana R.', nowMs: NOW_MS });

describe('renderTransferRecord', () => {
  it('holds nothing of a private note', () => {
    expect(renderAcceptedTransfer({ visibility: 'private', text: 'MARKER' })).not.toContain('MARKER');
  });

  it('escapes every text that a user or a directory supplies', () => {
    const html = renderAcceptedTransfer({ visibility: 'team', text: '<img>', projectText: '<img>' });

    expect(html).not.toContain('<img>');
    expect(html).toContain('&lt;img&gt;');
  });

  it('lists a call with its time, hospital and outcome', () => {
    const note = buildNote({
      visibility: 'team',
      hospitalName: 'Lakeview',
      outcome: 'declined',
      declineReason: 'noBed',
    });

    expect(renderNotes([note])).toContain('<td>Mar 10, 2026 13:55</td><td>Lakeview</td><td>Declined · No bed</td>');
  });

  it('lists the oldest note first', () => {
    const notes = [
      buildNote({ visibility: 'team', text: 'Newer' }),
      buildNote({ visibility: 'team', text: 'Older', createdAt: getPastTime(20) }),
    ];

    expect(renderNotes(notes)).toMatch(/Older.*Newer/);
  });
});
