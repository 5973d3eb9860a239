import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createEmployee, createOwner } from '../../../test/fixtures.js';
import {
  createImage,
  EXECUTABLE_BYTES,
  getStorageUsedBytes,
  PDF_BYTES,
  sendUpload,
} from '../../../test/mediaFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

async function createDocument({ bytes = PDF_BYTES, ...fields } = {}) {
  const owner = await createOwner(createTestApp());
  const { id } = await owner.post('/documents', { name: 'Heat plan', folder: 'Safety', ...fields });
  const target = { ownerType: 'document', ownerId: id };
  const uploadResponse = await sendUpload(owner, target, bytes);
  const paths = { documentPath: `/documents/${id}`, filePath: `/media/${uploadResponse.body.id}` };
  return { ...paths, owner, employee: await createEmployee(owner), target, uploadResponse };
}

test("a document has its file's key, size and type", async () => {
  const { owner, documentPath, uploadResponse } = await createDocument();

  expect(await owner.get(documentPath)).toMatchObject({
    mediaId: uploadResponse.body.id,
    mediaKey: uploadResponse.body.key,
    sizeBytes: PDF_BYTES.length,
    mime: 'application/pdf',
  });
});

test.each([
  ['PDF', () => PDF_BYTES],
  ['large image with no metadata', () => createImage(3000, 100).png().toBuffer()],
])('a %s comes back byte for byte', async (description, createBytes) => {
  const bytes = await createBytes();
  const { owner, filePath } = await createDocument({ bytes });

  expect(await owner.get(filePath)).toEqual(bytes);
});

test.each(['jpeg', 'png', 'webp'])('a %s photo comes back upright, at full size, without EXIF data', async (format) => {
  const bytes = await createImage(3000, 100)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '45/1 31/1 12/1' } })
    .toFormat(format)
    .toBuffer();
  const { owner, filePath } = await createDocument({ bytes });

  const metadata = await sharp(await owner.get(filePath)).metadata();

  expect(metadata).toMatchObject({ format, width: 100, height: 3000 });
  expect(metadata.exif).toBeUndefined();
});

test.each([
  ['a renamed executable', EXECUTABLE_BYTES, 'unsupported_file_type'],
  ['a truncated PDF', PDF_BYTES.subarray(0, 40), 'corrupt_file'],
])('%s is refused', async (description, bytes, code) => {
  expectApiError((await createDocument({ bytes })).uploadResponse, 422, code);
});

test('a document takes only one file', async () => {
  const { owner, target } = await createDocument();

  expectApiError(await sendUpload(owner, target, PDF_BYTES), 409, 'too_many_files');
});

test('a moved document is listed in its new folder only', async () => {
  const { owner, documentPath } = await createDocument();

  const document = await owner.patch(documentPath, { folder: 'Archive' });

  expect((await owner.get('/documents?folder=Archive')).items).toEqual([document]);
  expect((await owner.get('/documents?folder=Safety')).items).toEqual([]);
});

test('a document is hidden from the crew by default', async () => {
  const { employee, documentPath, filePath } = await createDocument();

  expectApiError(await employee.send('GET', documentPath), 404, 'not_found');
  expectApiError(await employee.send('GET', filePath), 404, 'not_found');
});

test.each([true, false])("setting sharedWithCrew to %s reaches the crew's phones", async (sharedWithCrew) => {
  const { owner, employee, documentPath } = await createDocument({ sharedWithCrew: !sharedWithCrew });
  const replica = createSyncReplica(employee);
  await replica.pull();

  await owner.patch(documentPath, { sharedWithCrew });

  const records = await replica.pull();
  expect(['documents' in records, 'media' in records]).toEqual([sharedWithCrew, sharedWithCrew]);
});

test('the crew cannot change a shared document', async () => {
  const { employee, documentPath, filePath, target } = await createDocument({ sharedWithCrew: true });

  expectApiError(await employee.send('PATCH', documentPath, { name: 'Mine' }), 403, 'forbidden');
  expectApiError(await employee.send('DELETE', documentPath), 403, 'forbidden');
  expectApiError(await employee.send('DELETE', filePath), 403, 'forbidden');
  expectApiError(await sendUpload(employee, target, PDF_BYTES), 403, 'forbidden');
});

test('deleting a document deletes its file and frees its storage', async () => {
  const { owner, documentPath, filePath } = await createDocument();

  await owner.delete(documentPath);

  expectApiError(await owner.send('GET', filePath), 404, 'not_found');
  expect(await getStorageUsedBytes(owner)).toBe(0);
});
