import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { buildUploadForm } from '../dev/forms.js';
import { createWorkOrder, runConcurrently } from './fixtures.js';
import { createJpeg, getStorageUsedBytes } from './mediaFixtures.js';
import { createSyncReplica } from './syncReplica.js';

const WRITER_COUNT = 4;
const RETRY_DELAY_MILLISECONDS = 20;
const WAIT_OPTIONS = { timeout: 25_000, interval: 1 };

/**
 * Starts writers that create work orders and upload a photo to each. Like phones, they repeat a request with its
 * idempotency key after a 503 or no response.
 */
export async function startWriteLoad(session) {
  const photoBytes = await createJpeg();
  const acknowledgedIds = { workOrders: [], media: [] };
  let retryCount = 0;
  let isStopping = false;
  const abortController = new AbortController();
  onTestFinished(() => abortController.abort());

  async function postWithRetries(path, body, headers = { 'Idempotency-Key': randomUUID() }) {
    const response = await session.send('POST', path, body, headers).catch(() => undefined);
    if (response && response.status !== 503) {
      expect(response, `POST ${path}`).toMatchObject({ status: 201 });
      return response.body;
    }
    retryCount += 1;
    await sleep(RETRY_DELAY_MILLISECONDS, undefined, { signal: abortController.signal });
    return postWithRetries(path, body, headers);
  }

  async function writeUntilStopped() {
    while (!isStopping) {
      const workOrder = await createWorkOrder({ ...session, post: postWithRetries });
      acknowledgedIds.workOrders.push(workOrder.id);
      const form = buildUploadForm({ ownerType: 'workOrder', ownerId: workOrder.id }, photoBytes);
      acknowledgedIds.media.push((await postWithRetries('/media', form)).id);
    }
  }
  const writersPromise = runConcurrently(WRITER_COUNT, writeUntilStopped);

  return {
    /** Resolves when more uploads have succeeded than could have been in progress at the call. */
    async waitForProgress() {
      const expectedCount = acknowledgedIds.media.length + WRITER_COUNT;
      await Promise.race([
        writersPromise,
        vi.waitUntil(() => acknowledgedIds.media.length > expectedCount, WAIT_OPTIONS),
      ]);
    },
    async stopWriters() {
      isStopping = true;
      await writersPromise;
      return { acknowledgedIds, retryCount };
    },
  };
}

/** Expects each acknowledged write exactly once, and a quota that equals the size of the stored files. */
export async function expectWritesStoredOnce(session, { acknowledgedIds, retryCount }) {
  const { clients, workOrders, media } = await createSyncReplica(session).pull();
  expect(retryCount, 'requests that the faults interrupted').toBeGreaterThan(0);
  expect(Object.keys(clients)).toHaveLength(acknowledgedIds.workOrders.length);
  expect(Object.keys(workOrders).sort()).toEqual(acknowledgedIds.workOrders.toSorted());
  expect(Object.keys(media).sort()).toEqual(acknowledgedIds.media.toSorted());

  const files = await Promise.all(acknowledgedIds.media.map((mediaId) => session.get(`/media/${mediaId}`)));
  expect(await getStorageUsedBytes(session)).toBe(Buffer.concat(files).length);
}
