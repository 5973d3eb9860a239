import { groupByKey } from '@truckside/domain/collections';
import { findNewCrewConflicts } from '@truckside/domain/dispatch';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@context/ConfirmationContext';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { sortByKey } from '@utils/collections';
import { useCompany } from './useMembership';

const MAX_LISTED_COUNT = 5;

/** Returns `confirmConflicts(proposedWorkOrders)`, which is true if they add no conflict or the user accepts them. */
export function useConflictConfirmation() {
  const { t } = useTranslation('dispatch');
  const { view } = useWorkspace();
  const { timeZone } = useCompany();
  const { formatDateRange, formatSchedule } = useFormatter();
  const requestConfirmation = useConfirmation();

  function describeConflict({ type, memberId, cause }) {
    const formatInterval = type === 'timeOff' ? formatDateRange : formatSchedule;
    const { name } = view.getRecord('members', memberId);
    return t(`conflicts.${type}.message`, { name, title: cause.title, when: formatInterval(cause.start, cause.end) });
  }

  return async function confirmConflicts(proposedWorkOrders) {
    const schedule = {
      workOrders: view.listRecords('workOrders'),
      timeOffRequests: view.listRecords('timeOffRequests'),
    };
    const conflicts = findNewCrewConflicts(proposedWorkOrders, schedule, timeZone);
    if (conflicts.length === 0) return true;

    // One long job or one vacation can conflict with many work orders, and is listed once.
    const sortedConflicts = sortByKey(conflicts, (conflict) => conflict.workOrder.start);
    const groups = [...groupByKey(sortedConflicts, ({ memberId, cause }) => memberId + cause.id).values()];
    const paragraphs = groups.slice(0, MAX_LISTED_COUNT).map(([conflict]) => describeConflict(conflict));
    const unlistedCount = groups.length - paragraphs.length;
    if (unlistedCount > 0) paragraphs.push(t('conflicts.more', { count: unlistedCount }));
    return requestConfirmation({
      title: t('conflicts.title', { count: groups.length }),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('conflicts.confirm'),
      cancelLabel: t('conflicts.cancel'),
    });
  };
}
