/** @typedef {import('./schema').components['schemas']} Schemas */

// A national directory is several hundred kilobytes, and no screen waits for it.
const DOWNLOAD_TIMEOUT_MS = 120_000;

export function createDirectoryApi(sendRequest) {
  return {
    /**
     * Resolves to null when the server's directory still has `etag`.
     * @type {(etag: string | null) => Promise<(Schemas['Directory'] & { etag: string }) | null>}
     */
    async getChangedDirectory(etag) {
      const response = await sendRequest('GET /directory', {
        headers: { 'If-None-Match': etag },
        timeout: DOWNLOAD_TIMEOUT_MS,
        // After a slow download or from an HTTP cache, the Date header is old and would make counts look newer.
        hasCurrentDate: false,
      });
      return response.status === 304 ? null : { etag: response.headers.etag, items: response.data.items };
    },
  };
}
