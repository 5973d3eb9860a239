import { configure } from '@testing-library/react-native';
import { createApiSession } from '../../server/dev/apiSession';
import { addCleanup } from './cleanup';

// Most waits include requests to the server, for which the default of 1 second is too short.
configure({ asyncUtilTimeout: 20_000 });

// Only Date is faked: the app and the server talk over real sockets, which need real timers.
const REAL_TIMER_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

// Keep-alive is off, because a long render can hide that the server has closed an idle connection.
function createFetchPath(port) {
  return (path, init) =>
    globalThis.nodeGlobals.fetch(`http://127.0.0.1:${port}${path}`, {
      ...init,
      headers: { ...init?.headers, Connection: 'close' },
    });
}

/** Starts the real server for one test. Its clock and the phones' start at 07:45 UTC on Monday 2027-03-01. */
export async function startTestServer(dependencyOverrides = {}) {
  const host = createApiSession(createFetchPath(process.env.FLOW_TEST_HOST_PORT));
  const { port } = await host.post('/servers', dependencyOverrides);
  jest.useFakeTimers({ doNotFake: REAL_TIMER_APIS, advanceTimers: true });
  addCleanup(async () => {
    jest.useRealTimers();
    await host.delete(`/servers/${port}`);
  });

  /** Moves both clocks to `time`, which is HH:mm on 2027-03-01 in UTC, or an instant. They keep running from there. */
  async function setCurrentTime(time) {
    const currentTime = time.includes('T') ? time : `2027-03-01T${time}:00Z`;
    await host.patch(`/servers/${port}`, { currentTime });
    jest.setSystemTime(new Date(currentTime));
  }

  await setCurrentTime('07:45');
  return {
    port,
    setCurrentTime,
    fetchPath: createFetchPath(port),
    queryRows: (text, values) => host.post('/queries', { text, values }),
  };
}

/** Expires every session token of the API session's `member`. */
export function expireSessions({ queryRows }, { member }) {
  return queryRows("update sessions set last_used_at = 'epoch' where member_id = $1", [member.id]);
}
