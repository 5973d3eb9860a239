import { createJsonStorage } from '@services/storage/jsonStorage';
import { attachFiles } from './media';

function getPickerTargetStorage({ services }) {
  return createJsonStorage(services.keyValueStorage, 'pickerTarget/v1');
}

/** Keeps `target` stored while `pickPhotos` runs, because Android may kill the app while the camera is open. */
async function pickPhotosForTarget(workspace, target, pickPhotos) {
  const storage = getPickerTargetStorage(workspace);
  await storage.writeValue(workspace.memberId, target);
  try {
    return await pickPhotos();
  } finally {
    await storage.removeKeys([workspace.memberId]);
  }
}

/** Returns the `usePhotoPicker` options that attach the picked photos to `target`, a MediaTarget. */
export function getAttachingPickerOptions(workspace, target) {
  return {
    runPicker: (pickPhotos) => pickPhotosForTarget(workspace, target, pickPhotos),
    onPick: (files) => attachFiles(workspace, target, files),
  };
}

/** Attaches the photos of a picker that was open when the system killed the app. */
export async function recoverPendingPhotos(workspace) {
  const storage = getPickerTargetStorage(workspace);
  const target = await storage.readValue(workspace.memberId);
  if (!target) return;
  await storage.removeKeys([workspace.memberId]);
  await attachFiles(workspace, target, await workspace.services.photoPicker.getPendingPhotos());
}
