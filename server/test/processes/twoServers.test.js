import { randomUUID } from 'node:crypto';
import { ACCESS_ENDED_CLOSE_CODE } from '@truckside/domain/socketProtocol';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/database.js';
import { createOwner, createUser, createWorkOrder, runConcurrently } from '../fixtures.js';
import { sendUpload } from '../mediaFixtures.js';
import { setStorageQuota } from '../planFixtures.js';
import { createSeries, listVisits } from '../seriesFixtures.js';
import { connectSession, startProductionServer } from '../serverProcess.js';
import { countResponses, createRealTimeTestApp, createTestApp, expectApiError, queryRows } from '../testApp.js';
import { createTestDatabase } from '../testDatabase.js';
import { openTestSocket } from '../testSocket.js';

const app = createRealTimeTestApp();
const servers = await runConcurrently(2, () => startProductionServer({}, afterAll));

const connectToBoth = (session) => servers.map((server) => connectSession(session, server));

async function uploadPhoto(owner) {
  const fields = { ownerType: 'workOrder', ownerId: (await createWorkOrder(owner)).id };
  return { fields, photo: (await sendUpload(owner, fields)).body };
}

test('messages sent through both servers reach a socket on each, once', async () => {
  const owner = await createOwner(app);
  const sessions = connectToBoth(owner);
  const peers = await Promise.all(servers.map((server) => openTestSocket(server, owner)));
  await Promise.all(peers.map((peer) => peer.joinThreads('company')));
  const texts = [...'abcdefghij'];

  await Promise.all(texts.map((text, index) => sessions[index % 2].post('/messages', { threadId: 'company', text })));

  for (const peer of peers) {
    expect((await peer.waitForFrames('message', texts.length)).map((frame) => frame.text).sort()).toEqual(texts);
  }
});

test('pulls from both servers extend a series once', async () => {
  const start = subDays(new Date(), 10);
  const owner = await createOwner(createTestApp({ getCurrentTime: () => start }));
  await createSeries(owner, { start, end: addHours(start, 1) });
  const previousVisits = await listVisits(owner);

  await Promise.all(connectToBoth(owner).map((session) => session.get('/sync')));

  expect(await listVisits(owner)).toHaveLength(previousVisits.length + 1);
});

test('a request that reaches both servers is applied once', async () => {
  const owner = await createOwner(app);
  const headers = { 'Idempotency-Key': randomUUID() };

  await Promise.all(connectToBoth(owner).map((session) => session.post('/clients', { name: 'Elm' }, headers)));

  expect((await owner.get('/clients')).items).toHaveLength(1);
});

test('a rate limit counts the requests to both servers', async () => {
  const sessions = connectToBoth(await createUser(app));

  const responses = await runConcurrently(16, (index) =>
    sessions[index % 2].send('POST', '/invites/accept', { inviteCode: 'AAAAAAAA' }),
  );

  expect([countResponses(responses, 404), countResponses(responses, 429)]).toEqual([10, 6]);
});

test('parallel uploads to both servers fill the quota exactly', async () => {
  const owner = await createOwner(app);
  const sessions = connectToBoth(owner);
  const { fields, photo } = await uploadPhoto(owner);
  await setStorageQuota(queryRows, owner, photo.sizeBytes * 4);

  const responses = await runConcurrently(8, (index) => sendUpload(sessions[index % 2], fields));

  expect([countResponses(responses, 201), countResponses(responses, 413)]).toEqual([3, 5]);
});

test('a file uploaded to one server is served by the other', async () => {
  const [firstSession, secondSession] = connectToBoth(await createOwner(app));

  const { photo } = await uploadPhoto(firstSession);

  expect(await secondSession.get(`/media/${photo.id}`)).toHaveLength(photo.sizeBytes);
});

test('signing out on one server ends the session and its socket on the other', async () => {
  const [firstSession, secondSession] = connectToBoth(await createOwner(app));
  const peer = await openTestSocket(servers[1], secondSession);

  await firstSession.post('/auth/sign-out');

  expectApiError(await secondSession.send('GET', '/me'), 401, 'unauthenticated');
  expect(await peer.waitForClose()).toBe(ACCESS_ENDED_CLOSE_CODE);
});

test('two servers that start together on an empty database both migrate it and serve', async () => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await pool.query('drop schema public, drizzle cascade; create schema public');
  await pool.end();

  const newServers = await runConcurrently(2, () => startProductionServer({ DATABASE_URL: databaseUrl }));

  for (const server of newServers) {
    expectApiError(await connectSession({ token: 'unknown' }, server).send('GET', '/me'), 401, 'unauthenticated');
  }
});
