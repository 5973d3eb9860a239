import { getLastActionTime } from '@truckside/domain/clock';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@context/ConfirmationContext';
import { useWorkspace } from '@context/SessionContext';
import { buildClockIn, buildEntryAction, recordClockActions } from '@repositories/clockActions';
import { findOpenTimeEntry } from '@repositories/timeEntries';
import { showErrorToast, showSuccessToast } from '@utils/toasts';
import { useAsyncAction } from './useAsyncAction';

const DOUBLE_TAP_MILLISECONDS = 700;

// Each action replaces the button under the finger, so the second tap of a double tap would undo the first.
function isDoubleTap({ view, memberId }, tappedAt) {
  return [...view.getRecords('timeEntries').values()].some((timeEntry) => {
    if (timeEntry.memberId !== memberId) return false;
    return Math.abs(new Date(tappedAt) - new Date(getLastActionTime(timeEntry))) < DOUBLE_TAP_MILLISECONDS;
  });
}

/** Returns `clockIn(workOrder)` and `applyEntryAction(timeEntry, type)`. Both use the time of the tap. */
export function useClockActions() {
  const { t } = useTranslation('clock');
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();

  const [recordTap] = useAsyncAction(async (buildActions) => {
    const tappedAt = new Date().toISOString();
    if (isDoubleTap(workspace, tappedAt)) return;
    const actions = await buildActions(tappedAt);
    if (actions.length === 0) return;
    await recordClockActions(workspace, actions, showErrorToast);
    workspace.services.playSuccessHaptic();
    showSuccessToast(t(`confirmations.${actions.at(-1).type}`));
  });

  async function buildClockInActions(workOrder, tappedAt) {
    const openTimeEntry = findOpenTimeEntry(workspace.view.getRecords('timeEntries'), workspace.memberId);
    if (!openTimeEntry) return [buildClockIn(workspace, workOrder, tappedAt)];

    const currentTitle = workspace.view.getRecord('workOrders', openTimeEntry.workOrderId)?.title ?? t('unknownJob');
    const isConfirmed = await requestConfirmation({
      title: t('switchJob.title'),
      message: t('switchJob.message', { currentTitle, nextTitle: workOrder.title }),
      confirmLabel: t('switchJob.confirm'),
    });
    if (!isConfirmed) return [];
    const clockOut = buildEntryAction(openTimeEntry, 'clock_out', tappedAt);
    return [clockOut, buildClockIn(workspace, workOrder, clockOut.occurredAt)];
  }

  return {
    clockIn: (workOrder) => recordTap((tappedAt) => buildClockInActions(workOrder, tappedAt)),
    applyEntryAction: (timeEntry, type) => recordTap((tappedAt) => [buildEntryAction(timeEntry, type, tappedAt)]),
  };
}
