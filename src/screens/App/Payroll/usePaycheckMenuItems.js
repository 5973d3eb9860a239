import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useIsAdmin } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { canVoidPaycheck, voidPaycheck } from '@repositories/payroll';

/** Returns the menu items that only admins get. */
export function usePaycheckMenuItems(paycheck) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const paychecks = useRecords('paychecks');
  const isAdmin = useIsAdmin();
  const [runAction] = useConfirmedAction();
  if (!isAdmin) return [];

  const confirmVoid = () =>
    runAction({
      confirmation: {
        title: t('void.title'),
        message: t('void.message'),
        confirmLabel: t('void.action'),
        isDestructive: true,
      },
      action: () => voidPaycheck(workspace, paycheck.id),
      successMessage: t('void.done'),
    });

  return [
    {
      icon: 'plus-minus-variant',
      label: t('adjustment.add'),
      onPress: () => navigation.navigate('PayAdjustmentForm', { memberId: paycheck.memberId }),
    },
    canVoidPaycheck(paycheck, paychecks) && {
      icon: 'cancel',
      label: t('void.action'),
      isDestructive: true,
      onPress: confirmVoid,
    },
  ];
}
