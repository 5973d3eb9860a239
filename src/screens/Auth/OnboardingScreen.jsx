import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '@components/molecules/EmptyState';
import AccountActions from '@components/organisms/AccountActions';
import ScreenFrame from '@components/organisms/ScreenFrame';
import ScrollContent from '@components/organisms/ScrollContent';
import { useSession } from '@context/SessionContext';
import { showErrorToast } from '@utils/toasts';
import MembershipOptions from './MembershipOptions';

export default function OnboardingScreen() {
  const { t } = useTranslation('auth');
  const { session, refreshMembership } = useSession();
  useFocusEffect(
    useCallback(() => {
      refreshMembership().catch(showErrorToast);
    }, [refreshMembership]),
  );

  return (
    <ScreenFrame title="Truckside" leadingAction={null}>
      <ScrollContent>
        <EmptyState
          icon="hand-wave-outline"
          title={t('onboarding.title', { name: session.user.name })}
          message={t('onboarding.message', { email: session.user.email })}
        />
        <MembershipOptions />
        <AccountActions />
      </ScrollContent>
    </ScreenFrame>
  );
}
