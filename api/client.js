import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** `message` holds only the method, route template and status, so it is safe in a crash report. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(operation, { code, status = 0, fields = {}, retryAfterMs = 0 }) {
    super(`${operation} failed with status ${status} (${code})`);
    Object.assign(this, { code, status, fields, retryAfterMs });
  }
}

/** Returns null for a success. A proxy's or captive portal's page counts as no answer, whatever its status. */
function describeFailure({ status, data, headers }) {
  if (status === 204 || status === 304 || (status < 300 && typeof data === 'object')) return null;
  if (!data?.error?.code) return { code: 'unavailable', status: status >= 500 ? status : 0 };
  return { ...data.error, status, retryAfterMs: (Number(headers['retry-after']) || 0) * 1000 };
}

/** Returns `sendRequest('GET /projects/:id', { path, query, body })`, which resolves to the axios response. */
export function createClient({ baseUrl, getToken, onServerTime, onFailure }) {
  const http = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  function reportFailure(operation, failure) {
    const error = new ApiError(operation, failure);
    onFailure(error);
    return error;
  }

  return async function sendRequest(operation, { path, query, body, headers, timeout, hasCurrentDate = true } = {}) {
    const [method, routeTemplate] = operation.split(' ');
    const token = getToken();
    const response = await http
      .request({
        timeout,
        method,
        url: routeTemplate.replace(/:(\w+)/g, (_, name) => encodeURIComponent(path[name])),
        params: query,
        data: body,
        headers: { ...headers, Authorization: token && `Bearer ${token}` },
      })
      .catch((error) => {
        throw reportFailure(operation, { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'offline' });
      });

    const failure = describeFailure(response);
    if (failure) throw reportFailure(operation, failure);
    if (hasCurrentDate && response.headers.date) onServerTime(Date.parse(response.headers.date));
    return response;
  };
}
