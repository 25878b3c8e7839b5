import { WebSocketServer } from 'ws';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Serves the socket protocol of docs/api.md on `httpServer`. */
export function createFakeSocketServer(httpServer, usersByToken) {
  const authenticatedClients = new Set();

  const fake = {
    /** While false, handshakes fail, as behind a proxy that blocks WebSockets. */
    isAccepting: true,
    /** The number of connections whose client has processed "ready", which it answers with "subscribe". */
    readyCount: 0,
    subscribedHospitalIds: [],
    sendMessage: (message) => authenticatedClients.forEach((client) => client.send(JSON.stringify(message))),
    closeAsUnauthenticated: () => authenticatedClients.forEach((client) => client.close(UNAUTHENTICATED_CLOSE_CODE)),
    dropConnections: () => authenticatedClients.forEach((client) => client.terminate()),
  };

  function handleConnection(client) {
    let hasSubscribed = false;
    const handlersByType = {
      auth({ token }) {
        if (!usersByToken.has(token)) {
          client.close(UNAUTHENTICATED_CLOSE_CODE);
          return;
        }
        authenticatedClients.add(client);
        client.send(JSON.stringify({ type: 'ready' }));
      },
      subscribe({ hospitalIds }) {
        if (!hasSubscribed) fake.readyCount++;
        hasSubscribed = true;
        fake.subscribedHospitalIds = hospitalIds;
      },
    };
    client.on('message', (text) => {
      const message = JSON.parse(text);
      handlersByType[message.type](message);
    });
    client.on('close', () => authenticatedClients.delete(client));
  }

  const socketServer = new WebSocketServer({ server: httpServer, path: '/ws', verifyClient: () => fake.isAccepting });
  socketServer.on('connection', handleConnection);
  return fake;
}
