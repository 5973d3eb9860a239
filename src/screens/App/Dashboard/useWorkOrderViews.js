import { doIntervalsOverlap, getDayInterval } from '@truckside/domain/dates';
import { useMemo } from 'react';
import { useCompany } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { isOutsideWorkingSet, sortWorkOrders } from '@repositories/workOrders';

function selectUninvoicedWorkOrders(workOrders, financialDocs) {
  const invoices = financialDocs.filter(({ type }) => type === 'invoice');
  const invoicedIds = new Set(invoices.flatMap((invoice) => invoice.workOrderIds));
  // The invoice of an older work order may not be on the phone.
  return workOrders.filter(
    (workOrder) => workOrder.status === 'done' && !invoicedIds.has(workOrder.id) && !isOutsideWorkingSet(workOrder),
  );
}

/** Returns the work orders of each view. The dashboard counts the same arrays that its lists show. */
export function useWorkOrderViews() {
  const workOrders = useRecords('workOrders');
  const financialDocs = useRecords('financialDocs');
  const { timeZone } = useCompany();
  const today = useToday();
  return useMemo(() => {
    const day = getDayInterval(today, timeZone);
    const isToday = (workOrder) => workOrder.status !== 'cancelled' && doIntervalsOverlap(workOrder, day);
    return {
      today: sortWorkOrders(workOrders.filter(isToday)),
      uninvoiced: sortWorkOrders(selectUninvoicedWorkOrders(workOrders, financialDocs)),
    };
  }, [workOrders, financialDocs, today, timeZone]);
}
