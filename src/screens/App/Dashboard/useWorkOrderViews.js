import { useMemo } from 'react';
import { useRecords } from '@hooks/useRecords';
import { useTodayInterval } from '@hooks/useTodayInterval';
import { selectUninvoicedWorkOrders } from '@repositories/financialDocs';
import { isScheduledDuring, isUnfinishedBefore, sortWorkOrders } from '@repositories/workOrders';
import { useUninvoicedCutoff } from './useUninvoicedCutoff';

/** Returns the work orders of each view. The dashboard counts the same arrays that its lists show. */
export function useWorkOrderViews() {
  const workOrders = useRecords('workOrders');
  const financialDocs = useRecords('financialDocs');
  const day = useTodayInterval();
  const { cutoff } = useUninvoicedCutoff();
  return useMemo(() => {
    return {
      today: sortWorkOrders(workOrders.filter((workOrder) => isScheduledDuring(workOrder, day))),
      unfinished: sortWorkOrders(workOrders.filter((workOrder) => isUnfinishedBefore(workOrder, day.start))),
      uninvoiced: sortWorkOrders(selectUninvoicedWorkOrders(workOrders, financialDocs, cutoff)),
    };
  }, [workOrders, financialDocs, day, cutoff]);
}
