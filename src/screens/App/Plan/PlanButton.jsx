import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import { useIsAdmin } from '@hooks/useMembership';

/** Opens the Plan screen. An employee has no such screen, and gets no button. */
export default function PlanButton() {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  return useIsAdmin() && <AppButton variant="text" label={t('seePlans')} onPress={() => navigation.navigate('Plan')} />;
}
