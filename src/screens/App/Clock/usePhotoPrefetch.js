import { useEffect, useEffectEvent, useMemo } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { useRecords } from '@hooks/useRecords';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { selectPhotosToPrefetch } from '@repositories/photos';

/** Downloads the photos of a `selectDailySchedule` result, so that they show at a site with no signal. */
export function usePhotoPrefetch({ today, upcoming, unfinished }) {
  const { mediaFiles } = useWorkspace();
  const { isOffline } = useSyncStatus();
  const media = useRecords('media');
  const photos = useMemo(
    () => selectPhotosToPrefetch([...today, ...upcoming, ...unfinished], media),
    [today, upcoming, unfinished, media],
  );
  const photoIdsKey = photos.map(({ id }) => id).join();
  const prefetchPhotos = useEffectEvent((signal) => mediaFiles.prefetchFiles(photos, signal));

  useEffect(() => {
    if (isOffline) return undefined;
    const controller = new AbortController();
    prefetchPhotos(controller.signal);
    return () => controller.abort();
  }, [photoIdsKey, isOffline]);
}
