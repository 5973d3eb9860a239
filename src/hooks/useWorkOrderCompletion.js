import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/SessionContext';
import { getChecklistProgress } from '@repositories/checklists';
import { transitionWorkOrder } from '@repositories/workOrders';
import { showSuccessToast } from '@utils/toasts';
import { useOpenTimeEntry } from './useOpenTimeEntry';
import { useWorkOrderRecords } from './useWorkOrderRecords';

/** `checklistWarning` is null when the work order has no unchecked item. */
export function useWorkOrderCompletion(workOrder) {
  const { t } = useTranslation('workOrders');
  const workspace = useWorkspace();
  const isClockedIn = useOpenTimeEntry()?.workOrderId === workOrder.id;
  const { uncheckedCount } = getChecklistProgress(useWorkOrderRecords('checklistItems', workOrder.id));
  const checklistWarning = uncheckedCount > 0 ? t('checklists:unchecked', { count: uncheckedCount }) : null;

  async function completeWorkOrder() {
    await transitionWorkOrder(workspace, workOrder, 'complete');
    showSuccessToast(t(isClockedIn ? 'complete.doneStillClockedIn' : 'complete.done'));
  }

  return { completeWorkOrder, checklistWarning, isClockedIn };
}
