import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { useTranslation } from 'react-i18next';
import ValueRow from '@components/molecules/ValueRow';
import AttachedPhotoGrid from '@components/organisms/AttachedPhotoGrid';
import { useFormatter } from '@context/FormatterContext';
import { useOwnerPhotos } from '@hooks/useOwnerPhotos';

/** Shows one owner's `uploads`. The viewer's Share can save a photo that the server will never accept. */
export default function UploadGroupContent({ uploads }) {
  const { t } = useTranslation('media');
  const { formatRecentTime } = useFormatter();
  const [{ payload, createdAt }] = uploads;
  const mediaIds = new Set(uploads.map((upload) => upload.recordId));
  const ownerPhotos = useOwnerPhotos({ ownerType: payload.ownerType, ownerId: payload.ownerId });
  const photos = ownerPhotos.filter(({ id, mime }) => mediaIds.has(id) && mime !== PDF_MIME_TYPE);
  return (
    <>
      <ValueRow label={t('uploadCount', { count: uploads.length })} value={formatRecentTime(createdAt)} />
      {photos.length > 0 && <AttachedPhotoGrid photos={photos} columnCount={4} />}
    </>
  );
}
