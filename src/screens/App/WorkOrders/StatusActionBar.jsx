import { useNavigation } from '@react-navigation/native';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useWorkOrderCompletion } from '@hooks/useWorkOrderCompletion';
import { transitionWorkOrder } from '@repositories/workOrders';

export default function StatusActionBar({ workOrder }) {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const { completeWorkOrder, checklistWarning, isClockedIn } = useWorkOrderCompletion(workOrder);
  const message = [t('complete.message'), checklistWarning].filter(Boolean).join('\n\n');

  async function completeAndOpenClock() {
    await completeWorkOrder();
    if (isClockedIn) navigation.navigate('Clock');
  }

  const confirmCompletion = () =>
    runAction({
      confirmation: { title: t('complete.title'), message, confirmLabel: t('complete.label') },
      action: completeAndOpenClock,
    });

  const reopenWorkOrder = () =>
    runAction({ action: () => transitionWorkOrder(workspace, workOrder, 'reopen'), successMessage: t('reopen.done') });

  return (
    <ActionBar>
      {isWorkOrderOpen(workOrder) ? (
        <AppButton icon="check" label={t('complete.label')} onPress={confirmCompletion} />
      ) : (
        <AppButton variant="outlined" icon="restore" label={t('reopen.label')} onPress={reopenWorkOrder} />
      )}
    </ActionBar>
  );
}
