import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { useSyncStatus } from '@hooks/useSyncStatus';

/** The offline warning of a screen whose requests cannot be queued. Renders `children` while online. */
export default function ConnectionBanner({ children }) {
  const { t } = useTranslation('sync');
  const { isOffline } = useSyncStatus();
  return isOffline ? <NoticeBanner icon="cloud-off-outline" message={t('banner.needsConnection')} /> : children;
}
