import { useMemo, useSyncExternalStore } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { listOwnerMedia } from '@repositories/media';
import { convertMediaToPhoto } from '@repositories/photos';
import { useLocalMediaPaths } from './useLocalMediaPaths';
import { useOlderRecords } from './useOlderRecords';
import { useRecordsById } from './useRecords';
import { useUploadProgress } from './useUploadProgress';

/**
 * Returns an owner's photos, oldest first, with those that await upload. Those of an owner outside the working set are
 * fetched.
 *
 * @param {import('@repositories/media').MediaTarget} target
 * @returns {import('@repositories/photos').Photo[]}
 */
export function useOwnerPhotos({ ownerType, ownerId, phase }) {
  const workspace = useWorkspace();
  const { cache } = workspace;
  const mediaById = useRecordsById('media');
  const localPaths = useLocalMediaPaths();
  const progress = useUploadProgress(ownerId);

  const isOlderOwner = useSyncExternalStore(cache.subscribe, () =>
    Object.values(cache.getValue().olderRecordsByEntity).some((records) => records.has(ownerId)),
  );
  useOlderRecords({
    entityName: 'media',
    path: '/media',
    params: { ownerType, ownerId },
    loadsAutomatically: isOlderOwner,
    loadsAllPages: true,
  });

  const photos = useMemo(
    () =>
      listOwnerMedia(mediaById, ownerId)
        .filter((media) => media.ownerType === ownerType && (!phase || media.phase === phase))
        .map((media) => convertMediaToPhoto(workspace, media, localPaths)),
    [workspace, mediaById, localPaths, ownerType, ownerId, phase],
  );
  return photos.map((photo) =>
    photo.id === progress?.mediaId ? { ...photo, uploadFraction: progress.fraction } : photo,
  );
}
