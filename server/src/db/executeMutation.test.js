import { expect, test } from 'vitest';
import { lockCompany } from '../../test/companyLock.js';
import { createAdmin, createOwner, runConcurrently } from '../../test/fixtures.js';
import { createTestApp, expectApiError, testDatabase } from '../../test/testApp.js';
import { createClient } from '../features/clients/service.js';
import { createRequestContext } from '../requestContext.js';
import { executeMutation } from './executeMutation.js';

const KEY_HEADER = { 'Idempotency-Key': 'key-1' };

test('concurrent requests with one key make one record and get the same response', async () => {
  const owner = await createOwner(createTestApp());

  const responses = await runConcurrently(10, () => owner.post('/clients', { name: 'Elm' }, KEY_HEADER));

  const { items } = await owner.get('/clients');
  expect(items).toHaveLength(1);
  expect(responses).toEqual(Array(10).fill(items[0]));
});

test('a request that waits for the lock replays the write that commits its key meanwhile', async () => {
  const owner = await createOwner(createTestApp());
  const lock = await lockCompany(owner);
  const responsesPromise = runConcurrently(2, () => owner.post('/clients', { name: 'Elm' }, KEY_HEADER));
  await lock.waitForBlockedQuery();

  await lock.release();

  const [firstClient, secondClient] = await responsesPromise;
  expect(secondClient).toEqual(firstClient);
});

test('keys of different members do not collide', async () => {
  const owner = await createOwner(createTestApp());
  const admin = await createAdmin(owner);
  await owner.post('/clients', { name: 'Elm' }, KEY_HEADER);

  expect((await admin.post('/clients', { name: 'Oak' }, KEY_HEADER)).name).toBe('Oak');
});

test('a key reused on another route is refused', async () => {
  const owner = await createOwner(createTestApp());
  await owner.post('/clients', { name: 'Elm' }, KEY_HEADER);

  expectApiError(await owner.send('POST', '/members', { name: 'Sam' }, KEY_HEADER), 422, 'idempotency_key_reused');
});

test('a mutation that throws writes nothing', async () => {
  const app = createTestApp();
  const owner = await createOwner(app);
  const context = { ...createRequestContext(app.dependencies), companyId: owner.company.id };

  const mutationPromise = executeMutation(context, async (mutationContext) => {
    await createClient(mutationContext, { name: 'Elm' });
    throw new Error('failure after the insert');
  });

  await expect(mutationPromise).rejects.toThrow('failure after the insert');
  expect((await owner.get('/clients')).items).toEqual([]);
});

test('a company lock held past the timeout gives a 503', async () => {
  const owner = await createOwner(createTestApp());

  const response = await testDatabase.runTransaction(async (db) => {
    await db.$client.query('select from companies where id = $1 for update', [owner.company.id]);
    return owner.send('POST', '/clients', { name: 'Elm' });
  });

  expectApiError(response, 503, 'database_unavailable');
});
