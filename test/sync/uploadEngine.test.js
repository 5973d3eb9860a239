import { buildClockIn, buildEntryAction, recordClockActions } from '@repositories/clockActions';
import { addDocument } from '@repositories/documents';
import { attachFiles, deleteMedia, fetchMediaFile, listOwnerMedia, moveMedia } from '@repositories/media';
import { AppError } from '@utils/errors';
import { createClient } from '../../server/test/fixtures';
import { expectServerItems } from '../support/interactions';
import { openHelperWorkspace, openTestWorkspace } from '../support/testWorkspace';

/** Opens the helper's workspace. `target` is the work order, as the owner of a file. */
async function openWorkspaceWithTarget() {
  const setup = await openHelperWorkspace();
  return { ...setup, target: { ownerType: 'workOrder', ownerId: setup.workOrder.id } };
}

const getMediaPath = ({ ownerType, ownerId }) => `/media?ownerType=${ownerType}&ownerId=${ownerId}`;
const listUploadStatuses = (workspace) => workspace.uploadQueue.getValue().map((mutation) => mutation.status);

async function attachPhoto(workspace, target) {
  await attachFiles(workspace, target, [workspace.services.photoPicker.createPhoto()]);
  return listOwnerMedia(workspace.view.getRecords('media'), target.ownerId).at(-1);
}

async function recordClockIn(workspace, workOrder) {
  const action = buildClockIn(workspace, workOrder, new Date().toISOString());
  await recordClockActions(workspace, [action]);
  return workspace.view.getRecord('timeEntries', action.timeEntryId);
}

/** Passes each upload request to `handleUpload(request, sendRequest)`. */
function interceptUploads({ api }, handleUpload) {
  const { sendRequest } = api;
  api.sendRequest = (request) => (request.url === '/media' ? handleUpload(request, sendRequest) : sendRequest(request));
}

function rejectOnAbort({ signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new AppError('unreachable', 'The request was aborted')));
  });
}

test('a clock-out does not wait for a stalled upload', async () => {
  const { owner, workspace, workOrder, target } = await openWorkspaceWithTarget();
  interceptUploads(workspace, rejectOnAbort);
  const timeEntry = await recordClockIn(workspace, workOrder);
  await attachPhoto(workspace, target);

  await recordClockActions(workspace, [buildEntryAction(timeEntry, 'clock_out', new Date().toISOString())]);

  await expectServerItems(owner, '/time-entries', [{ clockOut: expect.any(String) }]);
  expect(listUploadStatuses(workspace)).toEqual(['pending']);
});

test('a photo of an offline clock-in is uploaded after its time entry, across a restart', async () => {
  const { owner, workspace, network, workOrder, reopenWorkspace } = await openHelperWorkspace();
  await network.setMode('offline');
  const photo = await attachPhoto(workspace, {
    ownerType: 'timeEntry',
    ownerId: (await recordClockIn(workspace, workOrder)).id,
  });
  await workspace.closeWorkspace();

  await network.setMode('online');
  await reopenWorkspace();

  await expectServerItems(owner, '/time-entries', [{ photoIds: [photo.id] }]);
});

test('an upload whose response was lost counts once', async () => {
  const { owner, workspace, network, target } = await openWorkspaceWithTarget();
  await network.setMode('losesResponses');
  const photo = await attachPhoto(workspace, target);
  await expectServerItems(owner, getMediaPath(target), [{ id: photo.id }]);

  await network.setMode('online');
  await workspace.uploadEngine.runUploads();

  const { storageUsedBytes } = await owner.get('/company');
  await expectServerItems(owner, getMediaPath(target), [{ sizeBytes: storageUsedBytes }]);
  expect(listUploadStatuses(workspace)).toEqual([]);
});

test.each(['offline', 'losesResponses'])('a photo added and deleted in network mode %s stays deleted', async (mode) => {
  const { owner, workspace, network, target } = await openWorkspaceWithTarget();
  await network.setMode(mode);
  const photo = await attachPhoto(workspace, target);
  await workspace.uploadEngine.runUploads();

  await deleteMedia(workspace, photo);
  await network.setMode('online');
  await workspace.uploadEngine.runUploads();

  await expectServerItems(owner, getMediaPath(target), []);
  expect(listUploadStatuses(workspace)).toEqual([]);
  expect(workspace.mediaFiles.findLocalUri(photo)).toBeUndefined();
});

test('a move waits for its upload, which failed while offline', async () => {
  const { owner, workspace, network, target } = await openWorkspaceWithTarget();
  await network.setMode('offline');
  const photo = await attachPhoto(workspace, { ...target, phase: 'before' });
  await workspace.uploadEngine.runUploads();
  await workspace.uploadEngine.runUploads();

  await moveMedia(workspace, photo, { phase: 'after' });
  await network.setMode('online');

  await expectServerItems(owner, getMediaPath(target), [{ phase: 'after' }]);
});

test('an upload that keeps getting 500s does not block the next one', async () => {
  const { owner, workspace, network, target } = await openWorkspaceWithTarget();
  await network.setMode('offline');
  const failingPhoto = await attachPhoto(workspace, target);
  const nextPhoto = await attachPhoto(workspace, target);
  await workspace.uploadEngine.runUploads();
  interceptUploads(workspace, async (request, sendRequest) => {
    if (request.data.get('id') === failingPhoto.id) throw new AppError('internal_error', 'Injected', { status: 500 });
    return sendRequest(request);
  });

  await network.setMode('online');

  await expectServerItems(owner, getMediaPath(target), [{ id: nextPhoto.id }]);
});

test('an upload whose local file is gone fails with file_missing', async () => {
  const { workspace, network, target } = await openWorkspaceWithTarget();
  await network.setMode('offline');
  const photo = await attachPhoto(workspace, target);
  await workspace.uploadEngine.runUploads();

  workspace.mediaFiles.deleteUpload(photo);
  await workspace.uploadEngine.runUploads();

  expect(workspace.uploadQueue.getValue()).toMatchObject([{ status: 'failed', failure: { code: 'file_missing' } }]);
});

test('an upload refused for lack of storage is sent once the office frees space', async () => {
  const { server, owner, workspace, target } = await openWorkspaceWithTarget();
  const firstPhoto = await attachPhoto(workspace, target);
  await workspace.uploadEngine.runUploads();
  await server.queryRows('update companies set storage_quota_bytes = storage_used_bytes where id = $1', [
    owner.company.id,
  ]);
  // Any write makes the next pull bring the company record.
  await createClient(owner);
  await workspace.engine.runSync();
  const secondPhoto = await attachPhoto(workspace, target);
  await workspace.uploadEngine.runUploads();
  expect(listUploadStatuses(workspace)).toEqual(['failed']);

  await owner.delete(`/media/${firstPhoto.id}`);

  await expectServerItems(owner, getMediaPath(target), [{ id: secondPhoto.id }]);
});

test('an upload reports its progress', async () => {
  const { workspace, target } = await openWorkspaceWithTarget();
  const { progress, runUploads } = workspace.uploadEngine;
  const progressValues = [];
  progress.subscribe(() => progressValues.push(progress.getValue()));

  const photo = await attachPhoto(workspace, target);
  await runUploads();

  expect(progressValues[0]).toEqual({ mediaId: photo.id, ownerId: target.ownerId, fraction: expect.any(Number) });
  expect(progressValues.at(-1)).toBeNull();
});

test("a document's downloaded copy is deleted when the crew loses access to it", async () => {
  const { server, owner, workspace } = await openHelperWorkspace();
  const ownerPhone = await openTestWorkspace(server, owner);
  await addDocument(ownerPhone.workspace, '', { ...ownerPhone.services.photoPicker.createPhoto(), name: 'Plan.png' });
  await expectServerItems(owner, '/documents', [{ mime: 'image/png' }]);
  const [{ id, mediaId }] = (await owner.get('/documents')).items;
  await owner.patch(`/documents/${id}`, { sharedWithCrew: true });
  await workspace.engine.runSync();
  const { uri } = await fetchMediaFile(workspace, workspace.view.getRecord('media', mediaId), 'Plan');
  expect(workspace.services.localFiles.readBytes(uri)).toBeDefined();

  await owner.patch(`/documents/${id}`, { sharedWithCrew: false });
  await workspace.engine.runSync();

  expect(workspace.services.localFiles.readBytes(uri)).toBeUndefined();
});
