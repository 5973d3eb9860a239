import { doIntervalsOverlap, getDayInterval } from '@truckside/domain/dates';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useMemo } from 'react';
import { useCompany } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { sortWorkOrders } from '@repositories/workOrders';
import { useUninvoicedCutoff } from './useUninvoicedCutoff';

function selectUninvoicedWorkOrders(workOrders, financialDocs, cutoff) {
  const invoices = financialDocs.filter(({ type }) => type === 'invoice');
  const invoicedIds = new Set(invoices.flatMap((invoice) => invoice.workOrderIds));
  // closedAt is null while the completion is queued.
  return workOrders.filter(
    ({ id, status, billable, closedAt }) =>
      status === 'done' && billable && (closedAt === null || closedAt >= cutoff) && !invoicedIds.has(id),
  );
}

/** Returns the work orders of each view. The dashboard counts the same arrays that its lists show. */
export function useWorkOrderViews() {
  const workOrders = useRecords('workOrders');
  const financialDocs = useRecords('financialDocs');
  const { timeZone } = useCompany();
  const today = useToday();
  const { cutoff } = useUninvoicedCutoff();
  return useMemo(() => {
    const day = getDayInterval(today, timeZone);
    const isToday = (workOrder) => workOrder.status !== 'cancelled' && doIntervalsOverlap(workOrder, day);
    return {
      today: sortWorkOrders(workOrders.filter(isToday)),
      unfinished: sortWorkOrders(
        workOrders.filter((workOrder) => isWorkOrderOpen(workOrder) && workOrder.end <= day.start),
      ),
      uninvoiced: sortWorkOrders(selectUninvoicedWorkOrders(workOrders, financialDocs, cutoff)),
    };
  }, [workOrders, financialDocs, today, timeZone, cutoff]);
}
