/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations} Operations */

export function createHospitalsApi(fetchJson) {
  return {
    /** @type {(query: Operations['searchHospitals']['parameters']['query']) => Promise<Schemas['HospitalMatchList']>} */
    searchHospitals: (query) => fetchJson('GET /hospitals', { query }),
    /** @type {(id: string, query: Operations['getHospital']['parameters']['query']) => Promise<Schemas['Hospital']>} */
    getHospital: (id, query) => fetchJson('GET /hospitals/:id', { path: { id }, query }),
    /** @type {(id: string, body: Schemas['StatusInput']) => Promise<Schemas['Hospital']>} */
    publishStatus: (id, body) => fetchJson('POST /hospitals/:id/beds', { path: { id }, body }),
    /** @type {(id: string, bedType: Schemas['BedType']) => Promise<Schemas['Demand']>} */
    getDemand: (id, bedType) => fetchJson('GET /hospitals/:id/demand', { path: { id }, query: { bedType } }),
    /** @type {(id: string, bedType: Schemas['BedType']) => Promise<Schemas['BedHistory']>} */
    getBedHistory: (id, bedType) => fetchJson('GET /hospitals/:id/bed-history', { path: { id }, query: { bedType } }),
    /** @type {(id: string) => Promise<Schemas['CreatedApiKey']>} */
    createApiKey: (id) => fetchJson('POST /hospitals/:id/api-key', { path: { id } }),
    revokeApiKey: (id) => fetchJson('DELETE /hospitals/:id/api-key', { path: { id } }),
  };
}
