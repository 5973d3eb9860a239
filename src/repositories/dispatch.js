import { groupByKey } from '@truckside/domain/collections';
import { addDaysToDate, getDateInZone, getDayInterval } from '@truckside/domain/dates';
import { findCrewConflicts, replaceCrewMember } from '@truckside/domain/dispatch';
import { moveIntervalToDate } from '@truckside/domain/intervals';
import { isOnCrew } from '@truckside/domain/workOrders';
import { getSeriesStatus } from '@truckside/domain/workOrderSeries';
import { sortByKey } from '@utils/collections';
import { sortMembers } from './members';
import { selectApprovedTimeOff } from './timeOff';
import { isScheduledDuring, sortWorkOrders } from './workOrders';

/**
 * Returns `{ member, workOrders, conflicts, isOff }` for each member on `date`: first those with work orders, then the
 * other active ones.
 */
export function selectMemberSchedules({ members, workOrders, timeOffRequests }, date, timeZone) {
  const day = getDayInterval(date, timeZone);
  const schedule = {
    workOrders: sortWorkOrders(workOrders.filter((workOrder) => isScheduledDuring(workOrder, day))),
    timeOffRequests: selectApprovedTimeOff(timeOffRequests, date, date),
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

/** Returns `workOrders` moved by `dayCount` days, at the same wall-clock times. */
export function moveWorkOrdersByDays(workOrders, dayCount, timeZone) {
  return workOrders.map((workOrder) => {
    const startDate = addDaysToDate(getDateInZone(workOrder.start, timeZone), dayCount);
    return { ...workOrder, ...moveIntervalToDate(workOrder, startDate, timeZone) };
  });
}

/**
 * Returns those of `records` (work orders or series) that get a new crew. With a `replacedId`, `leadId` takes that
 * member's role, or is null to remove them; without one, `leadId` and `helperIds` are the whole crew.
 */
export function reassignRecords(records, { replacedId, leadId, helperIds }) {
  if (!replacedId) return records.map((record) => ({ ...record, leadId, helperIds }));
  return records
    .filter((record) => isOnCrew(record, replacedId))
    .map((record) => ({ ...record, ...replaceCrewMember(record, replacedId, leadId) }));
}

/** Returns the series that have not ended and have `memberId` on their crew, with or without a scheduled visit. */
export function selectMemberSeries(seriesList, memberId, today) {
  return seriesList.filter((series) => isOnCrew(series, memberId) && getSeriesStatus(series, today) !== 'ended');
}

/**
 * Returns `{ series, changes, laterVisits }` for each of `seriesList` that `reassignment` changes. The change starts
 * after the series' last visit among `selectedWorkOrders`, or `today` if it has none. `laterVisits` have the new crew.
 */
export function planSeriesReassignments(selectedWorkOrders, { seriesList, workOrders, today }, reassignment) {
  const selectedVisitsBySeriesId = groupByKey(selectedWorkOrders, (workOrder) => workOrder.seriesId);

  return reassignRecords(seriesList, reassignment).map((series) => {
    const { id, leadId, helperIds } = series;
    const lastVisit = sortByKey(selectedVisitsBySeriesId.get(id) ?? [], (visit) => visit.occurrenceDate).at(-1);
    const fromDate = lastVisit ? addDaysToDate(lastVisit.occurrenceDate, 1) : today;
    const laterVisits = workOrders
      .filter(({ seriesId, occurrenceDate }) => seriesId === id && occurrenceDate >= fromDate)
      .map((visit) => ({ ...visit, leadId, helperIds }));
    return { series, changes: { fromDate, leadId, helperIds }, laterVisits };
  });
}
