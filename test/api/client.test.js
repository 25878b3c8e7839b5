import { once } from 'node:events';
import { createServer } from 'node:http';

import { createClient } from '../../api/client';
import { createDirectoryApi } from '../../api/directory';

const SERVER_DATE = 'Tue, 10 Mar 2026 14:00:00 GMT';

const handleRequest = jest.fn();
const getToken = jest.fn();
const onServerTime = jest.fn();
const onFailure = jest.fn();
const server = createServer(handleRequest);
let sendRequest;

function setResponse(status, body, headers) {
  handleRequest.mockImplementation((_, response) =>
    response
      .writeHead(status, { Date: SERVER_DATE, Connection: 'close', ...headers })
      .end(typeof body === 'string' ? body : JSON.stringify(body)),
  );
}

const getLastRequest = () => handleRequest.mock.lastCall[0];

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  sendRequest = createClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getToken,
    onServerTime,
    onFailure,
  });
});

beforeEach(() => {
  jest.clearAllMocks();
  getToken.mockReturnValue(null);
  setResponse(200, {});
});

afterAll(() => once(server.close(), 'close'));

describe('sendRequest', () => {
  it('encodes path values, keeps 0 and false in the query, and omits null', async () => {
    await sendRequest('GET /hospitals/:id', {
      path: { id: 'a/b' },
      query: { lat: 0, openBedsOnly: false, specialty: null },
    });

    expect(getLastRequest().url).toBe('/hospitals/a%2Fb?lat=0&openBedsOnly=false');
  });

  it.each([
    ['token', 'Bearer token'],
    [null, undefined],
  ])('sends the token %s as the Authorization header %s', async (token, expectedHeader) => {
    getToken.mockReturnValue(token);

    await sendRequest('GET /me');

    expect(getLastRequest().headers.authorization).toBe(expectedHeader);
  });

  it('reports the server time', async () => {
    await sendRequest('GET /me');

    expect(onServerTime).toHaveBeenCalledWith(Date.parse(SERVER_DATE));
  });

  it('rejects with the code and fields of a refusal', async () => {
    const error = { code: 'invalidInput', fields: { label: 'is too short' } };
    setResponse(400, { error });

    await expect(sendRequest('POST /projects')).rejects.toMatchObject({ ...error, status: 400 });
  });

  it('reports a failure without the ids or text of its request', async () => {
    setResponse(500, { error: { code: 'internal', message: 'MARKER' } });

    await expect(
      sendRequest('PATCH /projects/:id', { path: { id: 'MARKER' }, body: { label: 'MARKER' } }),
    ).rejects.toThrow();

    expect(onFailure.mock.lastCall[0].message).toBe('PATCH /projects/:id failed with status 500 (internal)');
  });

  it.each([
    ['30', 30_000],
    [SERVER_DATE, 0],
  ])('reads Retry-After "%s" as %i ms', async (header, retryAfterMs) => {
    setResponse(429, { error: { code: 'rateLimited' } }, { 'Retry-After': header });

    await expect(sendRequest('GET /me')).rejects.toMatchObject({ retryAfterMs });
  });

  it.each([
    [200, 0],
    [401, 0],
    [403, 0],
    [502, 502],
  ])('treats a proxy page with status %i as no answer', async (status, expectedStatus) => {
    setResponse(status, '<html>Guest network</html>');

    await expect(sendRequest('GET /me')).rejects.toMatchObject({ code: 'unavailable', status: expectedStatus });
  });

  it('rejects with "timeout" when the server does not answer', async () => {
    handleRequest.mockImplementation(() => {});

    await expect(sendRequest('GET /me', { timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
  });

  it('rejects with "offline" when the connection drops', async () => {
    handleRequest.mockImplementation((request) => request.socket.destroy());

    await expect(sendRequest('GET /me')).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('getChangedDirectory', () => {
  const getChangedDirectory = (etag) => createDirectoryApi(sendRequest).getChangedDirectory(etag);

  it('resolves to a changed directory with its ETag', async () => {
    setResponse(200, { items: [{ id: 'lakeview' }] }, { ETag: '"2"' });

    expect(await getChangedDirectory('"1"')).toEqual({ etag: '"2"', items: [{ id: 'lakeview' }] });
  });

  it('resolves to null for status 304', async () => {
    setResponse(304);

    expect(await getChangedDirectory('"1"')).toBeNull();
  });

  it('does not take the server time from a response that a cache may have held', async () => {
    await getChangedDirectory(null);

    expect(onServerTime).not.toHaveBeenCalled();
  });
});
