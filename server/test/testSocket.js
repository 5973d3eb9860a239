import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startServer } from '../src/server.js';

const WAIT_OPTIONS = { timeout: 15_000, interval: 5 };

/** Serves the dependencies of a test app on loopback until the test ends. */
export async function startLoopbackServer({ dependencies }) {
  const server = await startServer(dependencies, { port: 0, hostname: '127.0.0.1' });
  onTestFinished(server.close);
  return server;
}

/** Connects to `/ws` as an API `session`, and records the frames that arrive. */
export async function openTestSocket({ port }, { token }, socketOptions) {
  const headers = { Authorization: `Bearer ${token}` };
  const socket = new WebSocket(`ws://127.0.0.1:${port}/ws`, { headers, ...socketOptions });
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closeCodePromise = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const sendFrame = (frame) => socket.send(JSON.stringify(frame));
  const listFrames = (type) => frames.filter((frame) => frame.type === type);

  async function waitForFrames(type, count = 1) {
    await vi.waitUntil(() => listFrames(type).length >= count, WAIT_OPTIONS);
    return listFrames(type);
  }

  /** The server handles frames in order, so its pong shows that the earlier ones are done. */
  async function waitForPong() {
    sendFrame({ type: 'ping' });
    await waitForFrames('pong', listFrames('pong').length + 1);
  }

  async function joinThreads(...threadIds) {
    for (const threadId of threadIds) sendFrame({ type: 'join', threadId });
    await waitForPong();
  }

  const waitForClose = () => closeCodePromise;
  return { socket, sendFrame, listFrames, joinThreads, waitForFrames, waitForPong, waitForClose };
}
