import { useTranslation } from 'react-i18next';
import EmptyState from '@components/molecules/EmptyState';
import NoticeBanner from '@components/molecules/NoticeBanner';
import AccountActions from '@components/organisms/AccountActions';
import ScreenFrame from '@components/organisms/ScreenFrame';
import ScrollContent from '@components/organisms/ScrollContent';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { useMutations } from '@hooks/useSyncStatus';
import { isStoredForReview } from '@repositories/clockActions';
import MembershipOptions from './MembershipOptions';

export default function DeactivatedScreen() {
  const { t } = useTranslation('auth');
  const hasPendingMutations = useMutations('pending').length > 0;
  const hasHoursInReview = useMutations('failed').some(isStoredForReview);

  return (
    <ScreenFrame title="Truckside" leadingAction={null}>
      {hasPendingMutations && <NoticeBanner icon="cloud-upload-outline" message={t('deactivated.sending')} />}
      {hasHoursInReview && <NoticeBanner tone="info" icon="clock-alert-outline" message={t('sync:banner.review')} />}
      <ScrollContent refreshControl={useRefreshControl()}>
        <EmptyState icon="account-off-outline" title={t('deactivated.title')} message={t('deactivated.message')} />
        {/* Joining a company rebinds the session, after which this member's queue could not be sent. */}
        {!hasPendingMutations && <MembershipOptions />}
        <AccountActions />
      </ScrollContent>
    </ScreenFrame>
  );
}
