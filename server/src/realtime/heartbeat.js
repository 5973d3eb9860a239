export const PING_INTERVAL_MILLISECONDS = 30_000;

/** Pings `socket` until it closes, and terminates it when a ping is still unanswered at the next one. */
export function startHeartbeat(socket) {
  let isAwaitingPong = false;
  const timerId = setInterval(() => {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
  }, PING_INTERVAL_MILLISECONDS);

  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(timerId));
}
