import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createApiSession } from '../../../dev/apiSession.js';
import { buildUploadForm } from '../../../dev/forms.js';
import { createOwner, createWorkOrder, runConcurrently } from '../../../test/fixtures.js';
import {
  createImage,
  createJpeg,
  EXECUTABLE_BYTES,
  getStorageUsedBytes,
  PDF_BYTES,
  sendUpload,
} from '../../../test/mediaFixtures.js';
import { setStorageQuota } from '../../../test/planFixtures.js';
import { listStoredKeys } from '../../../test/storedFiles.js';
import { createTestApp, expectApiError, queryRows } from '../../../test/testApp.js';
import { startLoopbackServer } from '../../../test/testSocket.js';

async function createUploadTarget() {
  const app = createTestApp();
  const owner = await createOwner(app);
  return { app, owner, target: { ownerType: 'workOrder', ownerId: (await createWorkOrder(owner)).id } };
}

async function listStoredPhotos(owner) {
  return (await listStoredKeys(owner)).filter((key) => !key.endsWith('-thumbnail'));
}

async function createTruncatedImage(format) {
  const raw = { width: 400, height: 300, channels: 3 };
  const bytes = await sharp(randomBytes(400 * 300 * 3), { raw })
    .toFormat(format)
    .toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

async function createPaddedJpeg(sizeBytes) {
  return Buffer.concat([await createJpeg()], sizeBytes);
}

describe('processing', () => {
  test('a 4032x3024 photo with EXIF orientation 6 comes back upright at 1536x2048', async () => {
    const { owner, target } = await createUploadTarget();
    const topLeftMarker = { input: await createImage(500, 500, 'red').png().toBuffer(), left: 0, top: 0 };
    const bytes = await createImage(4032, 3024)
      .composite([topLeftMarker])
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const { body } = await sendUpload(owner, target, bytes);

    const image = sharp(await owner.get(`/media/${body.id}`));
    expect(await image.metadata()).toMatchObject({ width: 1536, height: 2048 });
    const [topRightRedValue] = await image.extract({ left: 1500, top: 30, width: 1, height: 1 }).raw().toBuffer();
    expect(topRightRedValue).toBeGreaterThan(240);
  });

  test('a photo loses its EXIF data', async () => {
    const { owner, target } = await createUploadTarget();
    const bytes = await createImage()
      .withExif({ IFD3: { GPSLatitude: '45/1 31/1 12/1' } })
      .jpeg()
      .toBuffer();

    const { body } = await sendUpload(owner, target, bytes);

    expect((await sharp(await owner.get(`/media/${body.id}`)).metadata()).exif).toBeUndefined();
  });

  test('a thumbnail is 480 pixels on its long edge', async () => {
    const { owner, target } = await createUploadTarget();
    const { body } = await sendUpload(owner, target, await createJpeg(1200, 900));

    const thumbnail = await owner.get(`/media/${body.id}?size=thumbnail`);

    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 480, height: 360 });
  });
});

describe('refusals', () => {
  test.each([
    ['a renamed executable', () => EXECUTABLE_BYTES, 422, 'unsupported_file_type'],
    ['a PDF sent as a photo', () => PDF_BYTES, 422, 'unsupported_file_type'],
    ['an SVG image', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 422, 'unsupported_file_type'],
    ['an empty file', () => Buffer.alloc(0), 422, 'unsupported_file_type'],
    ['a truncated JPEG', () => createTruncatedImage('jpeg'), 422, 'corrupt_file'],
    ['a truncated PNG', () => createTruncatedImage('png'), 422, 'corrupt_file'],
    ['a photo over 25 MB', () => createPaddedJpeg(25_000_001), 413, 'payload_too_large'],
    ['a file over 50 MB', () => createPaddedJpeg(50_000_001), 413, 'payload_too_large'],
    ['an image over 100 megapixels', () => createJpeg(10_001, 10_000), 413, 'payload_too_large'],
  ])('%s is refused and costs no quota', async (description, createBytes, status, code) => {
    const { owner, target } = await createUploadTarget();

    expectApiError(await sendUpload(owner, target, await createBytes()), status, code);
    expect(await getStorageUsedBytes(owner)).toBe(0);
  });

  test('a refusal in the middle of the body reaches the caller over a socket', async () => {
    const { app, owner, target } = await createUploadTarget();
    const server = await startLoopbackServer(app);
    const session = createApiSession(
      (path, init) => fetch(`http://127.0.0.1:${server.port}${path}`, init),
      owner.token,
    );
    const form = buildUploadForm(target, await createJpeg());
    form.append('file', new Blob([await createPaddedJpeg(2_000_000)]), 'second.jpg');

    expectApiError(await session.send('POST', '/media', form), 422, 'invalid_input');
  });

  test('a form with no file names the field', async () => {
    const { owner, target } = await createUploadTarget();
    const form = buildUploadForm(target, '');
    form.delete('file');

    expect((await owner.send('POST', '/media', form)).body.error.fields).toHaveProperty('file');
  });

  test('a JSON body is a 400', async () => {
    const { owner, target } = await createUploadTarget();

    expectApiError(await owner.send('POST', '/media', target), 400, 'malformed_request');
  });

  test('a body that ends inside a file is a 400', async () => {
    const { owner } = await createUploadTarget();

    const response = await owner.fetchPath('/media', {
      method: 'POST',
      headers: { Authorization: `Bearer ${owner.token}`, 'Content-Type': 'multipart/form-data; boundary=b' },
      body: '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\npartial',
    });

    expect(response.status).toBe(400);
  });
});

describe('quota', () => {
  test('an upload adds its stored size', async () => {
    const { owner, target } = await createUploadTarget();

    const { body } = await sendUpload(owner, target);

    expect(await getStorageUsedBytes(owner)).toBe((await owner.get(`/media/${body.id}`)).length);
  });

  test('parallel uploads fill the quota exactly, and the refused ones leave no file', async () => {
    const { owner, target } = await createUploadTarget();
    const { sizeBytes } = (await sendUpload(owner, target)).body;
    await setStorageQuota(queryRows, owner, sizeBytes * 4);

    const responses = await runConcurrently(8, () => sendUpload(owner, target));

    const refusals = responses.filter(({ status }) => status !== 201);
    expect(refusals.map(({ status, body }) => [status, body.error.code])).toEqual(
      Array(5).fill([413, 'storage_quota_exceeded']),
    );
    expect(await getStorageUsedBytes(owner)).toBe(sizeBytes * 4);
    expect(await listStoredPhotos(owner)).toHaveLength(4);
  });

  test.each([
    ['id', { id: randomUUID() }, {}],
    ['Idempotency-Key', {}, { 'Idempotency-Key': 'upload-1' }],
  ])('parallel retries with one %s count once', async (description, fields, headers) => {
    const { owner, target } = await createUploadTarget();

    const responses = await runConcurrently(4, () => sendUpload(owner, { ...target, ...fields }, undefined, headers));

    expect(responses.map(({ body }) => body)).toEqual(Array(4).fill(responses[0].body));
    expect(await getStorageUsedBytes(owner)).toBe(responses[0].body.sizeBytes);
    expect(await listStoredPhotos(owner)).toHaveLength(1);
  });

  test('parallel deletes subtract the size once and remove the file', async () => {
    const { owner, target } = await createUploadTarget();
    const { body } = await sendUpload(owner, target);

    await runConcurrently(4, () => owner.send('DELETE', `/media/${body.id}`));

    expect(await getStorageUsedBytes(owner)).toBe(0);
    expect(await listStoredPhotos(owner)).toEqual([]);
  });

  test('a company over its quota can still delete', async () => {
    const { owner, target } = await createUploadTarget();
    const [{ body }] = await runConcurrently(2, () => sendUpload(owner, target));
    await setStorageQuota(queryRows, owner, 1);

    await owner.delete(`/media/${body.id}`);

    expect(await getStorageUsedBytes(owner)).toBe(body.sizeBytes);
  });

  test('a late retry does not restore a deleted photo', async () => {
    const { owner, target } = await createUploadTarget();
    const { body } = await sendUpload(owner, target);
    await owner.delete(`/media/${body.id}`);

    expectApiError(await sendUpload(owner, { ...target, id: body.id }), 409, 'id_in_use');
    expect(await getStorageUsedBytes(owner)).toBe(0);
  });
});
