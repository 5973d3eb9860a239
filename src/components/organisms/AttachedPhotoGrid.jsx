import { isUploaderOrAdmin } from '@truckside/domain/media';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useCurrentMember } from '@hooks/useMembership';
import { useRecordsById } from '@hooks/useRecords';
import { deleteMedia, fetchMediaFile } from '@repositories/media';
import { getAttachingPickerOptions } from '@repositories/photoPicking';
import { buildDeleteConfirmation } from '@utils/confirmations';
import { joinDetails } from '@utils/text';
import MovePhotoButton from './MovePhotoButton';
import PhotoGrid from './PhotoGrid';

/**
 * A PhotoGrid of `photos` from `useOwnerPhotos`, whose viewer shares, moves and deletes. With `target`, a MediaTarget,
 * it has an add tile.
 */
export default function AttachedPhotoGrid({ photos, target, addLabel, columnCount }) {
  const { t } = useTranslation('media');
  const workspace = useWorkspace();
  const member = useCurrentMember();
  const membersById = useRecordsById('members');
  const { formatDateTime } = useFormatter();
  const [runAction] = useConfirmedAction();

  async function sharePhoto(photo) {
    await workspace.services.localFiles.shareFile(await fetchMediaFile(workspace, photo, target?.label || t('photo')));
  }

  function confirmDeletion(photo) {
    return runAction({
      confirmation: buildDeleteConfirmation(t('delete.title')),
      action: () => deleteMedia(workspace, photo, target?.label),
      successMessage: t('delete.done'),
    });
  }

  const getActions = (photo) => [
    { icon: 'share-variant-outline', label: t('share'), onPress: () => runAction({ action: () => sharePhoto(photo) }) },
    isUploaderOrAdmin(member, photo) && {
      icon: 'delete-outline',
      label: t('delete.label'),
      onPress: () => confirmDeletion(photo),
    },
  ];

  const addTile = target && { label: addLabel, ...getAttachingPickerOptions(workspace, target) };

  return (
    <PhotoGrid
      photos={photos}
      columnCount={columnCount}
      addTile={addTile}
      getActions={getActions}
      renderButton={(photo) => target?.phase && <MovePhotoButton photo={photo} ownerLabel={target.label} />}
      getCaption={({ uploadedBy, addedAt }) => joinDetails(membersById.get(uploadedBy)?.name, formatDateTime(addedAt))}
    />
  );
}
