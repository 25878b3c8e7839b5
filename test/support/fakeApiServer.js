import { once } from 'node:events';

import express from 'express';

import { operations, validateRequest, validateResponse } from './apiContract';
import { ApiFailure, createHandlers } from './fakeApiHandlers';
import { createFakeSocketServer } from './fakeSocketServer';

/** Starts the in-memory API on a free loopback port. `fixtures` holds the initial lists of its `data`. */
export async function startFakeApiServer(fixtures) {
  const emptyLists = { users: [], projects: [], notes: [], matches: [], hospitals: [], alerts: [], directory: [] };
  const data = { ...emptyLists, ...fixtures, usersByToken: new Map() };
  const handlers = createHandlers(data);
  const requests = [];
  const errors = [];
  const connections = new Set();
  const failuresByOperationId = new Map();
  const holdsByOperationId = new Map();
  let isReachable = true;

  function computeResponse({ operationId, isPublic, responses }, request) {
    try {
      if (!isPublic && !request.user) throw new ApiFailure(401, 'unauthenticated');
      const failure = failuresByOperationId.get(operationId);
      if (failure?.isMatch(request)) throw new ApiFailure(failure.status, failure.code);
      if (!handlers[operationId]) throw new Error(`the fake API has no handler for ${operationId}`);
      return { status: Number(Object.keys(responses)[0]), body: handlers[operationId](request) };
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      return { status: error.status, body: { error: { code: error.code, message: error.message } } };
    }
  }

  function handleRequest(operation, { params, query, body, headers }, httpResponse) {
    const { operationId } = operation;
    const user = data.usersByToken.get(headers.authorization?.replace('Bearer ', ''));
    const request = { operationId, path: params, query, body, user };
    requests.push(request);
    validateRequest(operation, request);
    const response = computeResponse(operation, request);
    validateResponse(operation, response);

    const json = JSON.stringify(response.body);
    httpResponse.status(response.status).type('json').set('Date', new Date(jest.now()).toUTCString());
    const hold = holdsByOperationId.get(operationId);
    if (hold?.isMatch(request)) {
      holdsByOperationId.delete(operationId);
      hold.resolve({ send: () => httpResponse.send(json), drop: () => httpResponse.destroy() });
    } else {
      httpResponse.send(json);
    }
  }

  const app = express().use(express.json());
  for (const operation of operations) {
    app[operation.method](operation.route, (httpRequest, httpResponse) => {
      try {
        handleRequest(operation, httpRequest, httpResponse);
      } catch (error) {
        errors.push(error.message);
        httpResponse.destroy();
      }
    });
  }

  const httpServer = app.listen(0, '127.0.0.1');
  // On a loaded machine, closing an idle connection could race with the client's next request on it.
  httpServer.keepAliveTimeout = 0;
  httpServer.on('connection', (connection) => (isReachable ? connections.add(connection) : connection.destroy()));
  await once(httpServer, 'listening');

  function setReachable(newIsReachable) {
    isReachable = newIsReachable;
    if (!isReachable) connections.forEach((connection) => connection.destroy());
  }

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    data,
    /** Contract violations and missing handlers. */
    errors,
    socket: createFakeSocketServer(httpServer, data.usersByToken),
    setReachable,
    listRequests: (operationId) => requests.filter((request) => request.operationId === operationId),
    expireSessions: () => data.usersByToken.clear(),

    /** Refuses the operation's requests that satisfy `isMatch`, until the returned function is called. */
    failRequests(operationId, { status, code, isMatch = () => true }) {
      failuresByOperationId.set(operationId, { status, code, isMatch });
      return () => failuresByOperationId.delete(operationId);
    },

    /** Applies the next request that satisfies `isMatch`, and resolves to its unsent response as `{ send, drop }`. */
    holdNextResponse: (operationId, isMatch = () => true) =>
      new Promise((resolve) => holdsByOperationId.set(operationId, { isMatch, resolve })),

    async stop() {
      setReachable(false);
      await once(httpServer.close(), 'close');
    },
  };
}
