import { useNavigation } from '@react-navigation/native';
import { getLastActionTime, isStaleTimeEntry } from '@truckside/domain/clock';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@context/ConfirmationContext';
import { useWorkspace } from '@context/SessionContext';
import { buildClockIn, buildEntryAction, recordClockActions } from '@repositories/clockActions';
import { findOpenTimeEntry } from '@repositories/timeEntries';
import { showErrorToast, showSuccessToast } from '@utils/toasts';
import { useAsyncAction } from './useAsyncAction';
import { useTimeEntryTitle } from './useTimeEntryTitle';

const DOUBLE_TAP_MILLISECONDS = 700;

// Each action replaces the button under the finger, so the second tap of a double tap would undo the first.
function isDoubleTap({ view, memberId }, tappedAt) {
  return view.listRecords('timeEntries').some((timeEntry) => {
    if (timeEntry.memberId !== memberId) return false;
    return Math.abs(new Date(tappedAt) - new Date(getLastActionTime(timeEntry))) < DOUBLE_TAP_MILLISECONDS;
  });
}

/** Returns `clockIn(workOrder, entryType)` and `applyEntryAction(timeEntry, type)`. Both use the time of the tap. */
export function useClockActions() {
  const { t } = useTranslation('clock');
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const getTimeEntryTitle = useTimeEntryTitle();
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

  // "Next job" and "I've arrived" already say that they end the running entry.
  function confirmSwitch(openTimeEntry, nextEntry) {
    const isArrival = openTimeEntry.entryType === 'travel' && openTimeEntry.workOrderId === nextEntry.workOrderId;
    if (isArrival || nextEntry.entryType === 'travel') return true;
    const [currentTitle, nextTitle] = [openTimeEntry, nextEntry].map(getTimeEntryTitle);
    return requestConfirmation({
      title: t('switchJob.title'),
      message: t('switchJob.message', { currentTitle, nextTitle }),
      confirmLabel: t('switchJob.confirm'),
    });
  }

  async function buildClockInActions(workOrder, entryType, tappedAt) {
    const openTimeEntry = findOpenTimeEntry(workspace.view.getRecords('timeEntries'), workspace.memberId);
    const clockIn = buildClockIn(workspace, workOrder, tappedAt, entryType);
    if (!openTimeEntry) return [clockIn];
    if (isStaleTimeEntry(openTimeEntry, tappedAt)) {
      const nextEntryParams = { nextEntryType: entryType, nextWorkOrderId: workOrder?.id };
      navigation.navigate('ForgottenClockOut', { timeEntryId: openTimeEntry.id, tappedAt, ...nextEntryParams });
      return [];
    }
    if (!(await confirmSwitch(openTimeEntry, clockIn))) return [];
    const clockOut = buildEntryAction(openTimeEntry, 'clock_out', tappedAt);
    return [clockOut, { ...clockIn, occurredAt: clockOut.occurredAt }];
  }

  function buildEntryActions(timeEntry, type, tappedAt) {
    if (type !== 'clock_out' || !isStaleTimeEntry(timeEntry, tappedAt))
      return [buildEntryAction(timeEntry, type, tappedAt)];
    navigation.navigate('ForgottenClockOut', { timeEntryId: timeEntry.id, tappedAt });
    return [];
  }

  return {
    clockIn: (workOrder, entryType = 'job') =>
      recordTap((tappedAt) => buildClockInActions(workOrder, entryType, tappedAt)),
    applyEntryAction: (timeEntry, type) => recordTap((tappedAt) => buildEntryActions(timeEntry, type, tappedAt)),
  };
}
