import { useNavigation } from '@react-navigation/native';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useOpenTimeEntry } from '@hooks/useOpenTimeEntry';
import { useWorkOrderRecords } from '@hooks/useWorkOrderRecords';
import { getChecklistProgress } from '@repositories/checklists';
import { transitionWorkOrder } from '@repositories/workOrders';

export default function StatusActionBar({ workOrder }) {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const isClockedIn = useOpenTimeEntry()?.workOrderId === workOrder.id;
  const { uncheckedCount } = getChecklistProgress(useWorkOrderRecords('checklistItems', workOrder.id));
  const checklistWarning = uncheckedCount > 0 ? t('checklists:unchecked', { count: uncheckedCount }) : '';
  const message = `${checklistWarning} ${t('complete.message')}`.trim();

  async function completeWorkOrder() {
    await transitionWorkOrder(workspace, workOrder, 'complete');
    if (isClockedIn) navigation.navigate('Clock');
  }

  const confirmCompletion = () =>
    runAction({
      confirmation: { title: t('complete.title'), message, confirmLabel: t('complete.label') },
      action: completeWorkOrder,
      successMessage: isClockedIn ? t('complete.doneStillClockedIn') : t('complete.done'),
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
