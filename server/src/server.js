import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { createApp } from './app.js';
import { startSocketServer } from './realtime/socketServer.js';

const SHUTDOWN_TIMEOUT_MILLISECONDS = 10_000;
// Longer than the 60 s after which common proxies drop idle connections, so that they never reuse a closed one.
const KEEP_ALIVE_TIMEOUT_MILLISECONDS = 65_000;
const IDLE_SWEEP_INTERVAL_MILLISECONDS = 100;

/** Starts listening. The returned `close` closes the sockets, and resolves after the requests in progress end. */
export async function startServer(dependencies, { port, hostname }) {
  const app = createApp(dependencies);
  const socketServer = await startSocketServer(app, dependencies);
  const httpServer = serve({ fetch: app.fetch, port, hostname, websocket: { server: socketServer.webSocketServer } });
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MILLISECONDS;
  await once(httpServer, 'listening');
  const boundPort = httpServer.address().port;
  dependencies.logger.info({ port: boundPort }, 'Server is listening');

  async function closeServer() {
    // httpServer.close() does not close a keep-alive connection that becomes idle after the call.
    const sweepTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MILLISECONDS);
    const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MILLISECONDS);
    await Promise.all([socketServer.close(), new Promise((resolve) => httpServer.close(resolve))]);
    clearInterval(sweepTimer);
    clearTimeout(timeoutTimer);
  }

  return { port: boundPort, close: closeServer };
}

export function closeOnSignals(server, { database, logger }) {
  Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]).then(async ([signal]) => {
    logger.info({ signal }, 'Server is shutting down');
    await server.close();
    await database.close();
  });
}
