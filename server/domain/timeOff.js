import { countDaysBetween, doIntervalsOverlap, getDateRangeInterval } from './dates.js';
import { isOnCrew, isWorkOrderOpen } from './workOrders.js';

export const TIME_OFF_STATUSES = ['pending', 'approved', 'rejected'];

/** The status that each of an admin's actions leads to. */
export const TIME_OFF_TRANSITIONS = { approve: 'approved', reject: 'rejected', reopen: 'pending' };

export function countDaysOff({ start, end }) {
  return countDaysBetween(start, end) + 1;
}

/** Returns the open work orders that have the request's member on the crew during any of its days. */
export function findConflictingWorkOrders({ memberId, start, end }, workOrders, timeZone) {
  const interval = getDateRangeInterval(start, end, timeZone);
  return workOrders.filter(
    (workOrder) =>
      doIntervalsOverlap(workOrder, interval) && isWorkOrderOpen(workOrder) && isOnCrew(workOrder, memberId),
  );
}
