import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import { useAccountActions } from '@hooks/useAccountActions';

export default function AccountActions() {
  const { t } = useTranslation('account');
  const { confirmSignOut, confirmAccountDeletion } = useAccountActions();
  return (
    <>
      <AppButton variant="outlined" icon="logout" label={t('signOut.label')} onPress={confirmSignOut} />
      <AppButton variant="dangerText" label={t('delete.label')} onPress={confirmAccountDeletion} />
    </>
  );
}
