import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import EmptyState from '@components/molecules/EmptyState';
import ScreenFrame from '@components/organisms/ScreenFrame';
import ScrollContent from '@components/organisms/ScrollContent';
import { useSession } from '@context/SessionContext';
import { useAccountActions } from '@hooks/useAccountActions';
import { showErrorToast } from '@utils/toasts';
import MembershipOptions from './MembershipOptions';

export default function OnboardingScreen() {
  const { t } = useTranslation('auth');
  const { session, refreshMembership } = useSession();
  const { confirmSignOut, confirmAccountDeletion } = useAccountActions();
  useFocusEffect(
    useCallback(() => {
      refreshMembership().catch(showErrorToast);
    }, [refreshMembership]),
  );

  const menuItems = [
    {
      icon: 'delete-outline',
      label: t('account:delete.label'),
      isDestructive: true,
      onPress: confirmAccountDeletion,
    },
  ];

  return (
    <ScreenFrame title="Truckside" leadingAction={null} menuItems={menuItems}>
      <ScrollContent>
        <EmptyState
          icon="hand-wave-outline"
          title={t('onboarding.title', { name: session.user.name })}
          message={t('onboarding.message', { email: session.user.email })}
        />
        <MembershipOptions />
        <AppButton variant="text" label={t('account:signOut.label')} onPress={confirmSignOut} />
      </ScrollContent>
    </ScreenFrame>
  );
}
