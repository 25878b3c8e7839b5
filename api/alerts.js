import { fetchAllPages } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createAlertsApi(fetchJson) {
  /** @type {(query: import('./schema').operations['listAlerts']['parameters']['query']) => Promise<Schemas['AlertList']>} */
  const listAlerts = (query) => fetchJson('GET /alerts', { query });
  return {
    listAlerts,
    /** @type {(since: string) => Promise<Schemas['AlertList']>} */
    listAllAlertsSince: (since) => fetchAllPages((page) => listAlerts({ ...page, since })),
    /** @type {(body: Schemas['AlertReadInput']) => Promise<Schemas['UnreadSummary']>} */
    markAlertsRead: (body) => fetchJson('POST /alerts/read', { body }),
  };
}
