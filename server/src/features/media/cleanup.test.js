import { expect, test, vi } from 'vitest';
import { createOwner, createWorkOrder } from '../../../test/fixtures.js';
import { sendUpload } from '../../../test/mediaFixtures.js';
import { listStoredKeys, makeFileCleanupsDue } from '../../../test/storedFiles.js';
import { createTestApp, expectApiError, testDatabase } from '../../../test/testApp.js';
import { runDueFileCleanups } from './cleanup.js';

const CONNECTION_ERROR = new Error('Connection terminated unexpectedly');

async function setUpCompany() {
  const app = createTestApp({ database: { ...testDatabase } });
  const owner = await createOwner(app);
  const fields = { id: crypto.randomUUID(), ownerType: 'workOrder', ownerId: (await createWorkOrder(owner)).id };

  async function runCleanupsAfterDelay() {
    await makeFileCleanupsDue(owner);
    await runDueFileCleanups(app.dependencies);
  }
  return { dependencies: app.dependencies, owner, fields, runCleanupsAfterDelay };
}

test('an upload keeps its file when the commit takes effect after the connection is lost', async () => {
  const { dependencies, owner, fields, runCleanupsAfterDelay } = await setUpCompany();
  const runTransaction = vi.spyOn(dependencies.database, 'runTransaction').mockRejectedValueOnce(CONNECTION_ERROR);
  expectApiError(await sendUpload(owner, fields), 503, 'database_unavailable');

  await runDueFileCleanups(dependencies);
  await testDatabase.runTransaction(...runTransaction.mock.lastCall);
  await runCleanupsAfterDelay();

  expect((await owner.send('GET', `/media/${fields.id}`)).status).toBe(200);
});

test('the files of an upload that never committed are deleted after the delay', async () => {
  const { dependencies, owner, fields, runCleanupsAfterDelay } = await setUpCompany();
  vi.spyOn(dependencies.database, 'runTransaction').mockRejectedValueOnce(CONNECTION_ERROR);
  await sendUpload(owner, fields);

  await runCleanupsAfterDelay();

  expect(await listStoredKeys(owner)).toEqual([]);
});

test('a failed file deletion is repeated after the delay', async () => {
  const { dependencies, owner, fields, runCleanupsAfterDelay } = await setUpCompany();
  await sendUpload(owner, fields);
  vi.spyOn(dependencies.mediaStorage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
  await owner.delete(`/media/${fields.id}`);

  await runCleanupsAfterDelay();

  expect(await listStoredKeys(owner)).toEqual([]);
});
