/** @typedef {import('./schema').components['schemas']} Schemas */

export function createProjectsApi(fetchJson) {
  return {
    /** @type {(query: import('./schema').operations['listProjects']['parameters']['query']) => Promise<Schemas['ProjectList']>} */
    listProjects: (query) => fetchJson('GET /projects', { query }),
    /** @type {(body: Schemas['ProjectInput']) => Promise<Schemas['Project']>} */
    createProject: (body) => fetchJson('POST /projects', { body }),
    /** @type {(id: string) => Promise<Schemas['Project']>} */
    getProject: (id) => fetchJson('GET /projects/:id', { path: { id } }),
    /** @type {(id: string, body: Schemas['ProjectPatch']) => Promise<Schemas['Project']>} */
    updateProject: (id, body) => fetchJson('PATCH /projects/:id', { path: { id }, body }),
    /** @type {(id: string) => Promise<Schemas['Project']>} */
    recordSearch: (id) => fetchJson('POST /projects/:id/searches', { path: { id } }),
    watchHospital: (id, hospitalId) => fetchJson('PUT /projects/:id/watches/:hospitalId', { path: { id, hospitalId } }),
    unwatchHospital: (id, hospitalId) =>
      fetchJson('DELETE /projects/:id/watches/:hospitalId', { path: { id, hospitalId } }),
  };
}
