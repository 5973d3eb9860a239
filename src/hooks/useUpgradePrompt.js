import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@context/ConfirmationContext';
import { useIsAdmin } from './useMembership';

/** Returns a function that explains a plan limit. It leads an admin to the Plan screen. */
export function useUpgradePrompt() {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isAdmin = useIsAdmin();

  return async function showUpgradePrompt({ title, message, confirmLabel = t('seePlans') }) {
    if (!isAdmin) await requestConfirmation({ title, message: t('askOffice'), cancelLabel: null });
    else if (await requestConfirmation({ title, message, confirmLabel, cancelLabel: t('notNow') })) {
      navigation.navigate('Plan');
    }
  };
}
