import { useTranslation } from 'react-i18next';
import IconLabel from '@components/molecules/IconLabel';
import { useWorkspace } from '@context/SessionContext';
import { useIsAdmin } from '@hooks/useMembership';
import { useUploadProgress } from '@hooks/useUploadProgress';
import { translateError } from '@i18n/translations';

export default function DocumentStatus({ document, media, isDownloading }) {
  const { t } = useTranslation('documents');
  const { mediaFiles } = useWorkspace();
  const isAdmin = useIsAdmin();
  const progress = useUploadProgress(document.id);

  function getFileStatus() {
    if (!media) return { icon: 'cloud-clock-outline', label: t('status.notUploaded') };
    if (media.uploadFailure)
      return { icon: 'alert-circle-outline', color: 'danger', label: translateError(media.uploadFailure) };
    if (progress)
      return {
        icon: 'cloud-upload-outline',
        label: t('status.uploading', { percent: Math.floor(progress.fraction * 100) }),
      };
    if (media.isPending || document.isPending) return { icon: 'cloud-upload-outline', label: t('sync:waiting') };
    if (mediaFiles.findLocalUri(media))
      return { icon: 'check-circle-outline', color: 'success', label: t('status.offline') };
    return isDownloading && { icon: 'cloud-download-outline', label: t('status.downloading') };
  }

  const fileStatus = getFileStatus();
  return (
    <>
      {isAdmin && document.sharedWithCrew && (
        <IconLabel variant="caption" icon="account-group-outline" color="primary" label={t('sharedWithCrew')} />
      )}
      {fileStatus && <IconLabel variant="caption" {...fileStatus} />}
    </>
  );
}
