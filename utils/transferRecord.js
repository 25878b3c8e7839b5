import { format } from 'date-fns/format';
import escapeHtml from 'escape-html';

import { getOutcomeDetail } from './notes';
import { getProjectOrigin } from './search';
import { joinDetails } from './text';
import { BED_TYPE_LABELS, SPECIALTY_LABELS } from '../constants/hospitals';
import { OUTCOMES, PROJECT_STATUSES, URGENCIES } from '../constants/projects';
import { colors } from '../constants/theme';

const STYLE_SHEET = `
  @page { margin: 48px; }
  body { font: 12px/1.45 -apple-system, Roboto, Helvetica, sans-serif; color: ${colors.text}; }
  h1 { font-size: 22px; margin: 0; }
  h2 { font-size: 14px; margin: 22px 0 6px; color: ${colors.primary}; break-after: avoid; }
  p { margin: 4px 0; color: ${colors.secondaryTextOnGrey}; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  td { padding: 6px 12px 6px 0; border-top: 1px solid ${colors.border}; vertical-align: top;
       white-space: pre-wrap; overflow-wrap: anywhere; min-width: 90px; }
  td:first-child { width: 130px; color: ${colors.secondaryTextOnGrey}; }`;

const formatDateTime = (time) => format(time, 'MMM d, yyyy HH:mm');

/** Every cell is escaped here, so no caller can emit a user's text as markup. */
function renderSection(title, rows) {
  const renderRow = (cells) => `<tr>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join('')}</tr>`;
  return `<h2>${title}</h2>${rows.length > 0 ? `<table>${rows.map(renderRow).join('')}</table>` : '<p>None recorded.</p>'}`;
}

function listRequestRows(project) {
  return [
    ['Label', project.label],
    ['Specialty', SPECIALTY_LABELS[project.specialty]],
    ['Bed type', BED_TYPE_LABELS[project.bedType]],
    ['Urgency', URGENCIES[project.urgency].label],
    ['Origin', getProjectOrigin(project).name],
    ['Opened', formatDateTime(project.createdAt)],
    ['Status', PROJECT_STATUSES[project.status].label],
  ];
}

function listAcceptanceRows({ acceptance }) {
  if (acceptance?.visibility !== 'team') return [];
  return [
    ['Hospital', acceptance.hospitalName],
    ['Accepting clinician', acceptance.acceptingClinicianName ?? 'Not recorded'],
    ['Time', formatDateTime(acceptance.at)],
  ];
}

/** Returns the record for the patient's chart. `notes` is ordered newest first; private ones are left out. */
export function renderTransferRecord({ project, notes, exporterName, nowMs }) {
  const teamNotes = notes.filter((note) => note.visibility === 'team').reverse();
  const callRows = teamNotes
    .filter((note) => note.outcome)
    .map((note) => [
      formatDateTime(note.createdAt),
      note.hospitalName,
      joinDetails(OUTCOMES[note.outcome].label, getOutcomeDetail(note)),
      note.authorName,
    ]);
  const noteRows = teamNotes.map((note) => [
    formatDateTime(note.createdAt),
    note.authorName,
    note.editedAt ? `${note.text}\n(edited ${formatDateTime(note.editedAt)})` : note.text,
  ]);
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Transfer record</title><style>${STYLE_SHEET}</style></head>
<body>
<h1>Transfer record</h1>
<p>Exported from Wardline by ${escapeHtml(exporterName)} on ${formatDateTime(nowMs)} (${format(nowMs, 'O')}).</p>
${renderSection('Request', listRequestRows(project))}
${renderSection('Acceptance', listAcceptanceRows(project))}
${renderSection('Calls', callRows)}
${renderSection('Team notes', noteRows)}
</body>
</html>`;
}
