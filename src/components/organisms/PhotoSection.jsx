import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import IconLabel from '@components/molecules/IconLabel';
import SectionCard from '@components/molecules/SectionCard';
import { useOwnerPhotos } from '@hooks/useOwnerPhotos';
import { translateError } from '@i18n/translations';
import AttachedPhotoGrid from './AttachedPhotoGrid';

/** A card of the photos of `target`, a MediaTarget. Without `addLabel` it has no add tile, and is hidden when empty. */
export default function PhotoSection({ title, target, addLabel }) {
  const { t } = useTranslation('media');
  const photos = useOwnerPhotos(target);
  if (photos.length === 0 && !addLabel) return null;

  const uploadingIndex = photos.findIndex((photo) => photo.uploadFraction !== undefined);
  const uploadFailure = photos.find((photo) => photo.uploadFailure)?.uploadFailure;
  // A count of 0 is omitted, because the photos of an owner outside the working set may not be fetched yet.
  const counter = photos.length > 0 && (
    <AppText variant="label" color="secondaryText">
      {uploadingIndex === -1
        ? t('photoCount', { count: photos.length })
        : t('uploadingPosition', { number: uploadingIndex + 1, total: photos.length })}
    </AppText>
  );

  return (
    <SectionCard title={title} accessory={counter}>
      <AttachedPhotoGrid photos={photos} target={addLabel && target} addLabel={addLabel} />
      {uploadFailure && <IconLabel icon="alert-circle-outline" color="danger" label={translateError(uploadFailure)} />}
    </SectionCard>
  );
}
