import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCrew } from '../../../test/fixtures.js';
import { getStorageUsedBytes, sendUpload } from '../../../test/mediaFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

async function createPhotoMessage(otherPhotoIds = []) {
  const crew = await createCrew(createTestApp());
  const photoId = randomUUID();
  const message = await crew.lead.post('/messages', {
    threadId: crew.workOrder.id,
    photoIds: [photoId, ...otherPhotoIds],
  });
  const uploadPhoto = (session) => sendUpload(session, { id: photoId, ownerType: 'message', ownerId: message.id });
  const replica = createSyncReplica(crew.helper);
  const pullMessage = async () => (await replica.pull()).messages[message.id];
  const deletePhoto = (session, id = photoId) => session.send('DELETE', `/media/${id}?messageId=${message.id}`);
  return { ...crew, deletePhoto, photoId, uploadPhoto, pullMessage };
}

test('a photo is pending until its upload arrives', async () => {
  const { lead, photoId, uploadPhoto, pullMessage } = await createPhotoMessage();
  expect(await pullMessage()).toMatchObject({ photoIds: [], pendingPhotoCount: 1 });

  await uploadPhoto(lead);

  expect(await pullMessage()).toMatchObject({ photoIds: [photoId], pendingPhotoCount: 0 });
});

test('a deleted photo does not become pending again', async () => {
  const { lead, photoId, uploadPhoto, pullMessage } = await createPhotoMessage();
  await uploadPhoto(lead);

  await lead.delete(`/media/${photoId}`);

  expect(await pullMessage()).toMatchObject({ photoIds: [], pendingPhotoCount: 0 });
});

test('a photo that is deleted before its upload is no longer pending', async () => {
  const { lead, deletePhoto, pullMessage } = await createPhotoMessage();
  await pullMessage();

  await deletePhoto(lead);

  expect(await pullMessage()).toMatchObject({ photoIds: [], pendingPhotoCount: 0 });
});

test('deleting one pending photo twice leaves the other pending', async () => {
  const { lead, deletePhoto, pullMessage } = await createPhotoMessage([randomUUID()]);

  await deletePhoto(lead);
  await deletePhoto(lead);

  expect((await pullMessage()).pendingPhotoCount).toBe(1);
});

test('an upload that arrives after its deletion is refused', async () => {
  const { owner, lead, deletePhoto, uploadPhoto } = await createPhotoMessage();
  await deletePhoto(lead);

  expectApiError(await uploadPhoto(lead), 409, 'id_in_use');
  expect(await getStorageUsedBytes(owner)).toBe(0);
});

test('only the sender deletes a pending photo', async () => {
  const { helper, deletePhoto } = await createPhotoMessage();

  expectApiError(await deletePhoto(helper), 404, 'not_found');
});

test('no more pending photos can be deleted than the message announced', async () => {
  const { lead, deletePhoto } = await createPhotoMessage();
  await deletePhoto(lead);

  expectApiError(await deletePhoto(lead, randomUUID()), 404, 'not_found');
});

// The app treats not_found as a completed deletion, and lists any other refusal in "Not sent".
test('an admin who deletes a photo after its sender gets not_found', async () => {
  const { owner, lead, deletePhoto, uploadPhoto } = await createPhotoMessage();
  await uploadPhoto(lead);
  await deletePhoto(lead);

  expectApiError(await deletePhoto(owner), 404, 'not_found');
});

test('only the sender adds photos to a message', async () => {
  const { owner, uploadPhoto } = await createPhotoMessage();

  expectApiError(await uploadPhoto(owner), 403, 'forbidden');
});

test('a photo is served only while the member may see the thread', async () => {
  const { owner, lead, helper, workOrder, photoId, uploadPhoto } = await createPhotoMessage();
  await uploadPhoto(lead);
  expect((await helper.send('GET', `/media/${photoId}`)).status).toBe(200);

  await owner.patch(`/work-orders/${workOrder.id}`, { helperIds: [] });

  expectApiError(await helper.send('GET', `/media/${photoId}`), 404, 'not_found');
});

test("deleting the work order frees the storage of its thread's photos", async () => {
  const { owner, lead, workOrder, uploadPhoto } = await createPhotoMessage();
  expect((await uploadPhoto(lead)).status).toBe(201);

  await owner.delete(`/work-orders/${workOrder.id}`);

  expect(await getStorageUsedBytes(owner)).toBe(0);
});
