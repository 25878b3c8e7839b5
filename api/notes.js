import { fetchAllPages } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(note: Schemas['Note']) => Schemas['NotePatch']} */
function selectContent({ text, visibility, hospitalId, outcome, declineReason, acceptingClinicianName }) {
  return { text, visibility, hospitalId, outcome, declineReason, acceptingClinicianName };
}

export function createNotesApi(fetchJson) {
  /** @type {(projectId: string, query: { limit?: number, offset?: number }) => Promise<Schemas['NoteList']>} */
  const listNotes = (projectId, query) => fetchJson('GET /projects/:projectId/notes', { path: { projectId }, query });
  return {
    listNotes,
    /** @type {(projectId: string) => Promise<Schemas['NoteList']>} */
    listAllNotes: (projectId) => fetchAllPages((page) => listNotes(projectId, page)),
    /** @type {(note: Schemas['Note']) => Promise<Schemas['Note']>} */
    createNote: (note) =>
      fetchJson('POST /projects/:projectId/notes', {
        path: note,
        body: { ...selectContent(note), id: note.id, createdAt: note.createdAt },
      }),
    /** @type {(note: Schemas['Note']) => Promise<Schemas['Note']>} */
    updateNote: (note) => fetchJson('PATCH /projects/:projectId/notes/:id', { path: note, body: selectContent(note) }),
    deleteNote: (note) => fetchJson('DELETE /projects/:projectId/notes/:id', { path: note }),
  };
}
