import { buildUploadForm } from '../../server/dev/forms';
import { PNG_BYTES } from '../support/testPhotoPicker';
import { openHelperWorkspace } from '../support/testWorkspace';

const { signal } = new AbortController();

async function openWorkspaceWithPhotos() {
  const { owner, workspace, workOrder } = await openHelperWorkspace();
  const uploadPhoto = () =>
    owner.post('/media', buildUploadForm({ ownerType: 'workOrder', ownerId: workOrder.id }, PNG_BYTES));
  const photos = [await uploadPhoto(), await uploadPhoto()];
  await workspace.engine.runSync();
  return { owner, workspace, photos };
}

const listDownloadedIds = ({ mediaFiles }) => [...mediaFiles.localPaths.getValue().keys()];

test('a prefetch continues after a failed download', async () => {
  const { owner, workspace, photos } = await openWorkspaceWithPhotos();
  await owner.delete(`/media/${photos[0].id}`);

  await workspace.mediaFiles.prefetchFiles(photos, signal);

  expect(listDownloadedIds(workspace)).toEqual([photos[1].id]);
});

test('a prefetch that ends after the cache was cleared keeps no file', async () => {
  const { workspace, photos } = await openWorkspaceWithPhotos();
  await workspace.closeWorkspace();

  await Promise.all([workspace.mediaFiles.prefetchFiles(photos, signal), workspace.cache.clearCache()]);

  expect(listDownloadedIds(workspace)).toEqual([]);
});
