import { upgradeWebSocket } from '@hono/node-server';
import { MAX_FRAME_BYTES } from '@truckside/domain/socketProtocol';
import { WebSocketServer } from 'ws';
import { startEventListener } from '../db/eventListener.js';
import { createAuthorizer } from '../middleware/authorize.js';
import { createConnection } from './connection.js';
import { createConnectionRegistry } from './connectionRegistry.js';
import { startHeartbeat } from './heartbeat.js';
import { receiveFrames } from './incomingFrames.js';

const GOING_AWAY_CLOSE_CODE = 1001;
const CLOSE_TIMEOUT_MILLISECONDS = 2_000;

/** Adds `GET /ws` to `app`, and starts to listen for the events that its sockets receive. */
export async function startSocketServer(app, dependencies) {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MILLISECONDS,
  });
  const registry = createConnectionRegistry(dependencies);
  const eventListener = await startEventListener(dependencies, {
    onEvent: registry.dispatchEvent,
    onListening: registry.dispatchChangeToAll,
  });

  function acceptSocket(socket, requestContext) {
    const connection = createConnection(socket, requestContext);
    registry.addConnection(connection);
    receiveFrames(dependencies, connection);
    startHeartbeat(socket);
  }

  app.get(
    '/ws',
    createAuthorizer(dependencies, 'member'),
    upgradeWebSocket((honoContext) => ({
      onOpen: (event, { raw }) => acceptSocket(raw, honoContext.get('requestContext')),
    })),
  );

  async function closeSocketServer() {
    webSocketServer.close();
    for (const socket of webSocketServer.clients) socket.close(GOING_AWAY_CLOSE_CODE, 'The server is shutting down');
    await eventListener.close();
  }

  return { webSocketServer, close: closeSocketServer };
}
