import { ACCESS_ENDED_CLOSE_CODE } from '@truckside/domain/socketProtocol';
import { getBackoffMilliseconds } from './backoff';

export const PING_INTERVAL_MILLISECONDS = 25_000;
export const REPLY_TIMEOUT_MILLISECONDS = 5_000;
const HANDSHAKE_TIMEOUT_MILLISECONDS = 15_000;

/**
 * One session's WebSocket. Between `connect` and `disconnect` it reconnects with backoff, and detects a dead connection
 * with ping frames, since React Native does not expose the protocol's own pings.
 *
 * @param {Pick<import('@context/ServicesContext').Services, 'WebSocket' | 'apiUrl'>} services
 */
export function createSocketConnection({ WebSocket, apiUrl }, token) {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`;
  const subscribers = new Set();
  const resolversByFrameId = new Map();
  let socket = null;
  let isOpen = false;
  let isEnabled = false;
  let failureCount = 0;
  let timerId;

  // The connection waits for one thing at a time: a retry, the handshake, the next ping or its reply.
  function setTimer(callback, milliseconds) {
    clearTimeout(timerId);
    timerId = setTimeout(callback, milliseconds);
  }

  function closeSocket() {
    clearTimeout(timerId);
    if (!socket) return;
    const closingSocket = socket;
    // Android ignores close() during the handshake, so it is repeated if the socket opens.
    Object.assign(closingSocket, { onopen: () => closingSocket.close(), onmessage: null, onclose: null });
    closingSocket.close();
    socket = null;
    isOpen = false;
    resolversByFrameId.forEach((resolve) => resolve(false));
  }

  function scheduleReconnect() {
    closeSocket();
    failureCount += 1;
    setTimer(openSocket, getBackoffMilliseconds(failureCount));
  }

  /** Drops `frame` when the socket is not open. */
  function sendFrame(frame) {
    if (isOpen) socket.send(JSON.stringify(frame));
  }

  function sendPing() {
    sendFrame({ type: 'ping' });
    setTimer(scheduleReconnect, REPLY_TIMEOUT_MILLISECONDS);
  }

  function handleOpen() {
    isOpen = true;
    setTimer(sendPing, PING_INTERVAL_MILLISECONDS);
    subscribers.forEach((subscriber) => subscriber.onOpen?.());
  }

  function handleMessage({ data }) {
    // A frame resets the backoff and a handshake does not, because a failing server can accept and then close.
    failureCount = 0;
    setTimer(sendPing, PING_INTERVAL_MILLISECONDS);
    const frame = JSON.parse(data);
    resolversByFrameId.get(frame.id)?.(frame.type !== 'error');
    subscribers.forEach((subscriber) => subscriber.onFrame?.(frame));
  }

  function handleDisconnect({ code }) {
    scheduleReconnect();
    if (code === ACCESS_ENDED_CLOSE_CODE) subscribers.forEach((subscriber) => subscriber.onAccessEnded?.());
  }

  function openSocket() {
    socket = new WebSocket(url, [], { headers: { Authorization: `Bearer ${token}` } });
    // A close event follows every error event.
    Object.assign(socket, {
      onopen: handleOpen,
      onmessage: handleMessage,
      onclose: handleDisconnect,
      onerror: () => {},
    });
    setTimer(scheduleReconnect, HANDSHAKE_TIMEOUT_MILLISECONDS);
  }

  return {
    sendFrame,

    /** Resolves with whether the server confirmed `frame`, by replying with its `id` in a frame that is not an error. */
    async deliverFrame(frame) {
      if (!isOpen) return false;
      const timeoutId = setTimeout(scheduleReconnect, REPLY_TIMEOUT_MILLISECONDS);
      const isConfirmed = await new Promise((resolve) => {
        resolversByFrameId.set(frame.id, resolve);
        sendFrame(frame);
      });
      clearTimeout(timeoutId);
      resolversByFrameId.delete(frame.id);
      return isConfirmed;
    },

    /** @param {{ onOpen?: Function, onFrame?: (frame: object) => void, onAccessEnded?: Function }} subscriber */
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },

    connect() {
      isEnabled = true;
      if (!socket) openSocket();
    },

    disconnect() {
      isEnabled = false;
      closeSocket();
    },

    handleConnectivityChange(isConnected) {
      if (!isEnabled) return;
      if (!isConnected) scheduleReconnect();
      else if (!socket) openSocket();
      // A switch between Wi-Fi and cellular can break a socket without closing it.
      else if (isOpen) sendPing();
    },
  };
}
