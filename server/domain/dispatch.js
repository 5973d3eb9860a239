import { doIntervalsOverlap } from './dates.js';
import { findConflictingWorkOrders } from './timeOff.js';
import { getCrewIds, isOnCrew, isWorkOrderOpen, normalizeHelperIds } from './workOrders.js';

/**
 * @typedef {object} CrewConflict
 * @property {'doubleBooking' | 'timeOff'} type
 * @property {string} memberId
 * @property {object} workOrder
 * @property {object} cause The other work order, or the time-off request.
 */

/** @returns {CrewConflict[]} The conflicts of `checkedWorkOrders` with `workOrders` and with approved time off. */
export function findCrewConflicts(checkedWorkOrders, { workOrders, timeOffRequests }, timeZone) {
  const timeOffConflicts = timeOffRequests
    .filter((request) => request.status === 'approved')
    .flatMap((cause) =>
      findConflictingWorkOrders(cause, checkedWorkOrders, timeZone).map((workOrder) => ({
        type: 'timeOff',
        memberId: cause.memberId,
        workOrder,
        cause,
      })),
    );

  const doubleBookings = checkedWorkOrders.filter(isWorkOrderOpen).flatMap((workOrder) =>
    workOrders
      .filter((other) => doIntervalsOverlap(other, workOrder) && other.id !== workOrder.id && isWorkOrderOpen(other))
      .flatMap((cause) =>
        getCrewIds(workOrder)
          .filter((memberId) => isOnCrew(cause, memberId))
          .map((memberId) => ({ type: 'doubleBooking', memberId, workOrder, cause })),
      ),
  );
  return [...timeOffConflicts, ...doubleBookings];
}

function getConflictKey({ memberId, workOrder, cause }) {
  return [memberId, workOrder.id, cause.id].sort().join();
}

/** Returns the conflicts that saving `proposedWorkOrders` would add, with each pair of work orders once. */
export function findNewCrewConflicts(proposedWorkOrders, schedule, timeZone) {
  const proposedIds = new Set(proposedWorkOrders.map((workOrder) => workOrder.id));
  const previousWorkOrders = schedule.workOrders.filter(({ id }) => proposedIds.has(id));
  const workOrders = [...schedule.workOrders.filter(({ id }) => !proposedIds.has(id)), ...proposedWorkOrders];

  const conflicts = findCrewConflicts(proposedWorkOrders, { ...schedule, workOrders }, timeZone);
  const conflictsByKey = new Map(conflicts.map((conflict) => [getConflictKey(conflict), conflict]));
  for (const conflict of findCrewConflicts(previousWorkOrders, schedule, timeZone)) {
    conflictsByKey.delete(getConflictKey(conflict));
  }
  return [...conflictsByKey.values()];
}

/**
 * Returns the `leadId` and `helperIds` of `workOrder` with `nextMemberId` in the role of `previousMemberId`. A null
 * `nextMemberId` removes that member unless they are the whole crew. The first helper replaces a removed lead.
 */
export function replaceCrewMember(workOrder, previousMemberId, nextMemberId) {
  const crewIds = getCrewIds(workOrder).map((id) => (id === previousMemberId ? nextMemberId : id));
  const [leadId = previousMemberId, ...helperIds] = crewIds.filter(Boolean);
  return { leadId, helperIds: normalizeHelperIds({ leadId, helperIds }) };
}
