import { createSocketConnection, PING_INTERVAL_MILLISECONDS, REPLY_TIMEOUT_MILLISECONDS } from './socketConnection';

const FRAME = { type: 'message', id: 'frame-1' };

function openConnection() {
  const WebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  const getSocket = () => WebSocket.mock.results.at(-1).value;
  const receiveFrame = (frame) => getSocket().onmessage({ data: JSON.stringify(frame) });
  const connection = createSocketConnection({ WebSocket, apiUrl: 'https://api.example' }, 'token');
  connection.connect();
  getSocket().onopen();
  return { WebSocket, connection, getSocket, receiveFrame };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the handshake uses TLS and the bearer token', () => {
  const { WebSocket } = openConnection();

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example/ws', [], { headers: { Authorization: 'Bearer token' } });
});

test('the reconnect delay doubles after each failure', () => {
  const { getSocket } = openConnection();

  for (const maxDelay of [1_000, 2_000, 4_000, 8_000]) {
    const closeTime = Date.now();
    getSocket().onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();

    expect(Date.now() - closeTime).toBeGreaterThanOrEqual(maxDelay / 2);
    expect(Date.now() - closeTime).toBeLessThanOrEqual(maxDelay);
  }
});

test('an unanswered ping replaces the socket', () => {
  const { WebSocket } = openConnection();

  jest.advanceTimersByTime(PING_INTERVAL_MILLISECONDS + REPLY_TIMEOUT_MILLISECONDS + 1_000);

  expect(WebSocket).toHaveBeenCalledTimes(2);
});

test('an answered ping keeps the socket', () => {
  const { WebSocket, receiveFrame } = openConnection();
  jest.advanceTimersByTime(PING_INTERVAL_MILLISECONDS);

  receiveFrame({ type: 'pong' });
  jest.advanceTimersByTime(REPLY_TIMEOUT_MILLISECONDS + 1_000);

  expect(WebSocket).toHaveBeenCalledTimes(1);
});

test('no socket opens after disconnect, even when the network returns', () => {
  const { WebSocket, connection } = openConnection();

  connection.disconnect();
  connection.handleConnectivityChange(true);
  jest.runOnlyPendingTimers();

  expect(WebSocket).toHaveBeenCalledTimes(1);
});

test('a socket whose handshake completes after disconnect is closed again', () => {
  const { connection, getSocket } = openConnection();
  connection.disconnect();
  connection.connect();
  connection.disconnect();

  getSocket().onopen();

  expect(getSocket().close).toHaveBeenCalledTimes(2);
});

test.each([
  [true, 'an echo', ({ receiveFrame }) => receiveFrame(FRAME)],
  [false, 'an error frame', ({ receiveFrame }) => receiveFrame({ type: 'error', id: FRAME.id })],
  [false, 'a close', ({ getSocket }) => getSocket().onclose({ code: 1006 })],
  [false, 'a timeout', () => jest.advanceTimersByTime(REPLY_TIMEOUT_MILLISECONDS)],
])('deliverFrame resolves with %s after %s', async (expected, description, triggerOutcome) => {
  const setup = openConnection();
  const deliveryPromise = setup.connection.deliverFrame(FRAME);

  triggerOutcome(setup);

  expect(await deliveryPromise).toBe(expected);
});
