import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { useSlowUploadCount } from '@hooks/useSlowUploadCount';
import { useMutations, useSyncStatus } from '@hooks/useSyncStatus';
import { translateError } from '@i18n/translations';
import { isStoredForReview } from '@repositories/clockActions';

export default function SyncBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { errorCode, isOffline, hasPulled } = useSyncStatus();
  const pendingCount = useMutations('pending').length;
  const slowUploadCount = useSlowUploadCount();
  const failedMutations = useMutations('failed');
  const refusedCount = failedMutations.filter((mutation) => !isStoredForReview(mutation)).length;

  function getBannerProps() {
    // FirstPullState shows the error, and there are no records to keep working with.
    if (!hasPulled && pendingCount + failedMutations.length === 0) return null;
    if (isOffline) return { icon: 'cloud-off-outline', message: t('banner.offline', { count: pendingCount }) };
    if (errorCode === 'storage_failed') {
      return { tone: 'danger', icon: 'alert-circle-outline', message: translateError({ code: errorCode }) };
    }
    if (errorCode) return { icon: 'cloud-alert-outline', message: t('banner.serverError', { count: pendingCount }) };
    if (refusedCount > 0) {
      return { tone: 'danger', icon: 'alert-circle-outline', message: t('banner.refused', { count: refusedCount }) };
    }
    if (failedMutations.length > 0) return { tone: 'info', icon: 'clock-alert-outline', message: t('banner.review') };
    if (slowUploadCount > 0) {
      return {
        tone: 'info',
        icon: 'cloud-upload-outline',
        message: t('media:uploadBanner', { count: slowUploadCount }),
      };
    }
    return null;
  }

  const bannerProps = getBannerProps();
  return bannerProps && <NoticeBanner {...bannerProps} onPress={() => navigation.navigate('FailedMutations')} />;
}
