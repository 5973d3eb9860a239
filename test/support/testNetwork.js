import { once } from 'node:events';
import { globalAgent } from 'node:http';
import { connect, createServer } from 'node:net';
import { addCleanup } from './cleanup';

// Each request opens its own connection, and so gets the current mode.
globalAgent.keepAlive = false;

/** Returns the network mode that answers every request with this API error. */
export function buildErrorResponse(status, code) {
  return { status, contentType: 'application/json', body: JSON.stringify({ error: { code, message: code } }) };
}

/**
 * A TCP proxy between one phone and the server. `setMode` takes:
 * - `online`;
 * - `offline`, which refuses connections;
 * - `losesResponses`, which delivers requests and drops the answers;
 * - `duplicatesRequests`, which delivers each request twice and returns the second answer;
 * - `{ status, contentType, body }`, which answers every request with that response;
 * - a function that returns one of these for each connection.
 */
export async function startTestNetwork(serverPort) {
  const sockets = new Set();
  const connectivityListeners = new Set();
  let mode = 'online';

  function answerWithFixedResponse(socket, { status, contentType, body }) {
    const head = `HTTP/1.1 ${status} Test\r\nContent-Type: ${contentType}\r\nConnection: close`;
    socket.once('data', () => socket.end(`${head}\r\n\r\n${body}`));
  }

  function forwardToServer(socket, connectionMode, earlierChunks = []) {
    const upstream = connect(serverPort, '127.0.0.1');
    upstream.on('error', () => socket.destroy());
    socket.on('close', () => upstream.destroy());
    for (const chunk of earlierChunks) upstream.write(chunk);
    socket.pipe(upstream);
    if (connectionMode === 'losesResponses') upstream.once('data', () => socket.destroy());
    else if (connectionMode === 'duplicatesRequests') repeatAfterResponse(socket, upstream);
    else upstream.pipe(socket);
  }

  function repeatAfterResponse(socket, upstream) {
    const requestChunks = [];
    socket.on('data', (chunk) => requestChunks.push(chunk));
    upstream.once('data', () => {
      socket.unpipe(upstream);
      upstream.destroy();
      forwardToServer(socket, 'online', requestChunks);
    });
  }

  const proxy = createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    const connectionMode = typeof mode === 'function' ? mode() : mode;
    if (connectionMode === 'offline') socket.destroy();
    else if (connectionMode.status) answerWithFixedResponse(socket, connectionMode);
    else forwardToServer(socket, connectionMode);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const destroySockets = () => sockets.forEach((socket) => socket.destroy());
  addCleanup(() => {
    proxy.close();
    destroySockets();
  });

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    async setMode(nextMode) {
      mode = nextMode;
      destroySockets();
      // Lets the requests in progress fail before the listeners run.
      await new Promise((resolve) => setTimeout(resolve, 20));
      connectivityListeners.forEach((listener) => listener(mode !== 'offline'));
    },
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      return () => connectivityListeners.delete(listener);
    },
  };
}
