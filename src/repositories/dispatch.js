import { groupByKey } from '@truckside/domain/collections';
import { doIntervalsOverlap, getDayInterval } from '@truckside/domain/dates';
import { findCrewConflicts } from '@truckside/domain/dispatch';
import { isOnCrew } from '@truckside/domain/workOrders';
import { sortMembers } from './members';
import { sortWorkOrders } from './workOrders';

/**
 * Returns `{ member, workOrders, conflicts, isOff }` for each member on `date`: first those with work orders, then the
 * other active ones.
 */
export function selectMemberSchedules({ members, workOrders, timeOffRequests }, date, timeZone) {
  const day = getDayInterval(date, timeZone);
  const schedule = {
    workOrders: sortWorkOrders(
      workOrders.filter((workOrder) => workOrder.status !== 'cancelled' && doIntervalsOverlap(workOrder, day)),
    ),
    timeOffRequests: timeOffRequests.filter(
      ({ status, start, end }) => status === 'approved' && start <= date && end >= date,
    ),
  };
  const conflicts = findCrewConflicts(schedule.workOrders, schedule, timeZone);
  const conflictsByMemberId = groupByKey(conflicts, (conflict) => conflict.memberId);

  const memberSchedules = sortMembers(members).map((member) => ({
    member,
    workOrders: schedule.workOrders.filter((workOrder) => isOnCrew(workOrder, member.id)),
    conflicts: conflictsByMemberId.get(member.id) ?? [],
    isOff: schedule.timeOffRequests.some((request) => request.memberId === member.id),
  }));
  return [
    ...memberSchedules.filter((memberSchedule) => memberSchedule.workOrders.length > 0),
    ...memberSchedules.filter(
      (memberSchedule) => memberSchedule.workOrders.length === 0 && memberSchedule.member.active,
    ),
  ];
}
