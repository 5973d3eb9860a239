import { getDayInterval } from '@truckside/domain/dates';
import { useMemo } from 'react';
import { useCompany } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { selectUninvoicedWorkOrders } from '@repositories/financialDocs';
import { isScheduledDuring, isUnfinishedBefore, sortWorkOrders } from '@repositories/workOrders';
import { useUninvoicedCutoff } from './useUninvoicedCutoff';

/** Returns the work orders of each view. The dashboard counts the same arrays that its lists show. */
export function useWorkOrderViews() {
  const workOrders = useRecords('workOrders');
  const financialDocs = useRecords('financialDocs');
  const { timeZone } = useCompany();
  const today = useToday();
  const { cutoff } = useUninvoicedCutoff();
  return useMemo(() => {
    const day = getDayInterval(today, timeZone);
    return {
      today: sortWorkOrders(workOrders.filter((workOrder) => isScheduledDuring(workOrder, day))),
      unfinished: sortWorkOrders(workOrders.filter((workOrder) => isUnfinishedBefore(workOrder, day.start))),
      uninvoiced: sortWorkOrders(selectUninvoicedWorkOrders(workOrders, financialDocs, cutoff)),
    };
  }, [workOrders, financialDocs, today, timeZone, cutoff]);
}
