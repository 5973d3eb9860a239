import { doIntervalsOverlap } from '@truckside/domain/dates';
import { isOnCrew, isWorkOrderOpen } from '@truckside/domain/workOrders';
import { isUnfinishedBefore, sortWorkOrders } from './workOrders';

/** Splits a member's work orders around `day`, which is `{ start, end }`. Each list is in order of start. */
export function selectDailySchedule(workOrders, memberId, day) {
  const ownWorkOrders = sortWorkOrders(
    workOrders.filter((workOrder) => workOrder.status !== 'cancelled' && isOnCrew(workOrder, memberId)),
  );
  return {
    today: ownWorkOrders.filter((workOrder) => doIntervalsOverlap(workOrder, day)),
    unfinished: ownWorkOrders.filter((workOrder) => isUnfinishedBefore(workOrder, day.start)),
    upcoming: ownWorkOrders.filter((workOrder) => workOrder.start >= day.end && isWorkOrderOpen(workOrder)),
  };
}

/**
 * Returns the next open and unvisited one of `workOrders`, which are in order of start. Those that start before
 * `currentWorkOrder`, which is optional, were skipped and come last.
 */
export function findNextWorkOrder(workOrders, isVisited, currentWorkOrder) {
  const candidates = workOrders.filter(
    (workOrder) => isWorkOrderOpen(workOrder) && workOrder.id !== currentWorkOrder?.id && !isVisited(workOrder),
  );
  return candidates.find(({ start }) => !currentWorkOrder || start >= currentWorkOrder.start) ?? candidates[0];
}
