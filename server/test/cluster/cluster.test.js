import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { createClient, createOwner, createWorkOrder } from '../fixtures.js';
import { sendUpload } from '../mediaFixtures.js';
import { connectSession, startProductionServer } from '../serverProcess.js';
import { createSyncReplica } from '../syncReplica.js';
import { createRealTimeTestApp } from '../testApp.js';
import { openTestSocket } from '../testSocket.js';
import { expectWritesStoredOnce, startWriteLoad } from '../writeLoad.js';
import { startTemporaryCluster } from './temporaryCluster.js';

const CRASH_COUNT = 3;

async function startDeployment() {
  const cluster = await startTemporaryCluster();
  const databaseUrl = cluster.getDatabaseUrl('postgres');
  const mediaDirectory = join(cluster.dataDirectory, 'media');
  const server = await startProductionServer({ DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory });
  const database = openDatabase(databaseUrl, createLogger('silent'));
  const owner = await createOwner(createRealTimeTestApp({ database }));
  await database.close();
  return { cluster, mediaDirectory, server, owner: connectSession(owner, server) };
}

/** Follows docs/deployment.md. Returns the function that replaces the server by one that runs on the backup. */
async function createBackup({ cluster, mediaDirectory, server }) {
  const dumpPath = join(cluster.dataDirectory, 'truckside.dump');
  const mediaCopyDirectory = join(cluster.dataDirectory, 'media-copy');
  await cluster.runCommand('pg_dump', '--format=custom', '--file', dumpPath, 'postgres');
  await cp(mediaDirectory, mediaCopyDirectory, { recursive: true });

  return async function restoreBackup() {
    server.child.kill('SIGTERM');
    await server.waitForExit();
    await cluster.runCommand('createdb', 'restored');
    await cluster.runCommand('pg_restore', '--single-transaction', '--no-owner', '--dbname', 'restored', dumpPath);
    const databaseUrl = cluster.getDatabaseUrl('restored');
    await startProductionServer({ DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaCopyDirectory, PORT: server.port });
  };
}

test('crashes of PostgreSQL lose no acknowledged write', async () => {
  const { cluster, owner } = await startDeployment();
  const load = await startWriteLoad(owner);

  for (let crashCount = 0; crashCount < CRASH_COUNT; crashCount += 1) {
    await load.waitForProgress();
    await cluster.crashCluster();
    await cluster.startCluster();
  }

  await expectWritesStoredOnce(owner, await load.stopWriters());
});

test('an open socket receives messages again after PostgreSQL restarts', async () => {
  const { cluster, server, owner } = await startDeployment();
  const peer = await openTestSocket(server, owner);
  await peer.joinThreads('company');
  const earlierFrameCount = peer.listFrames('sync_required').length;

  await cluster.crashCluster();
  await cluster.startCluster();
  await peer.waitForFrames('sync_required', earlierFrameCount + 1);
  await owner.post('/messages', { threadId: 'company', text: 'Back again' });

  expect(await peer.waitForFrames('message')).toMatchObject([{ text: 'Back again' }]);
});

test('after a restore, a phone that was ahead of the backup has the restored records and files', async () => {
  const deployment = await startDeployment();
  const { owner } = deployment;
  const { body: photo } = await sendUpload(owner, {
    ownerType: 'workOrder',
    ownerId: (await createWorkOrder(owner)).id,
  });
  const restoreBackup = await createBackup(deployment);
  const replica = createSyncReplica(owner);
  await owner.delete(`/media/${photo.id}`);
  await replica.pull();

  await restoreBackup();
  // This write reuses the version in the replica's cursor.
  await createClient(owner);

  expect(await replica.pull()).toEqual(await createSyncReplica(owner).pull());
  expect(await owner.get(`/media/${photo.id}`)).toHaveLength(photo.sizeBytes);
});
