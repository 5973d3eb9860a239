import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createOwner } from '../fixtures.js';
import { connectSession, startProductionServer } from '../serverProcess.js';
import { listStoredKeys, makeFileCleanupsDue } from '../storedFiles.js';
import { createRealTimeTestApp, queryRows } from '../testApp.js';
import { expectWritesStoredOnce, startWriteLoad } from '../writeLoad.js';

const KILL_COUNT = 2;
const DISCONNECT_COUNT = 8;
const TIMEOUT_MILLISECONDS = 120_000;

const createCurrentOwner = () => createOwner(createRealTimeTestApp());

async function startDatabaseProxy() {
  const url = new URL(inject('databaseUrl'));
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const proxy = createServer({ noDelay: true }, (socket) => {
    const upstream = connect({ ...target, noDelay: true });
    sockets.push(socket, upstream);
    pipeline(socket, upstream, socket, () => {});
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;
  return { url: url.href, destroyConnections: () => sockets.splice(0).forEach((socket) => socket.destroy()) };
}

test(
  'killing the server loses no acknowledged write and leaves no file behind',
  { timeout: TIMEOUT_MILLISECONDS },
  async () => {
    const owner = await createCurrentOwner();
    let server = await startProductionServer();
    const load = await startWriteLoad(connectSession(owner, { fetchPath: (...args) => server.fetchPath(...args) }));

    for (let killCount = 0; killCount < KILL_COUNT; killCount += 1) {
      await load.waitForProgress();
      server.child.kill('SIGKILL');
      await server.waitForExit();
      server = await startProductionServer();
    }

    await expectWritesStoredOnce(owner, await load.stopWriters());
    await makeFileCleanupsDue(owner);
    await startProductionServer();
    const rows = await queryRows('select key from media where company_id = $1', [owner.company.id]);
    const expectedKeys = rows.flatMap(({ key }) => [key, `${key}-thumbnail`]).sort();
    await expect.poll(() => listStoredKeys(owner), { timeout: 10_000 }).toEqual(expectedKeys);
  },
);

test('the server recovers from destroyed database connections', { timeout: TIMEOUT_MILLISECONDS }, async () => {
  const owner = await createCurrentOwner();
  const proxy = await startDatabaseProxy();
  const load = await startWriteLoad(connectSession(owner, await startProductionServer({ DATABASE_URL: proxy.url })));

  for (let disconnectCount = 0; disconnectCount < DISCONNECT_COUNT; disconnectCount += 1) {
    await load.waitForProgress();
    proxy.destroyConnections();
  }

  await expectWritesStoredOnce(owner, await load.stopWriters());
});
