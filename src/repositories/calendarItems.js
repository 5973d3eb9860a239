import { listOccurrences } from '@truckside/domain/calendarEvents';
import { addDaysToDate, doIntervalsOverlap, getDateRangeInterval, getInstantInZone } from '@truckside/domain/dates';
import { getCrewIds } from '@truckside/domain/workOrders';
import { sortByKey } from '@utils/collections';
import { selectApprovedTimeOff } from './timeOff';
import { isScheduledDuring } from './workOrders';

/**
 * One entry of the calendar. A `workOrderEvent` stands for a work order that is not on the phone.
 *
 * @typedef {object} CalendarItem
 * @property {string} id
 * @property {'workOrder' | 'workOrderEvent' | 'event' | 'timeOff'} type
 * @property {object} record
 * @property {string} start
 * @property {string} end
 * @property {string[]} memberIds Empty for the whole team.
 * @property {string} [date] Identifies an occurrence of a series.
 */

function listWorkOrderItems(workOrdersById, range) {
  return [...workOrdersById.values()]
    .filter((workOrder) => isScheduledDuring(workOrder, range))
    .map((record) => {
      const { id, start, end } = record;
      return { id, type: 'workOrder', record, start, end, memberIds: getCrewIds(record) };
    });
}

function listEventItems(events, range, timeZone) {
  return events.flatMap((record) => {
    const { id, start, end, memberIds } = record;
    const item = { id, type: record.workOrderId ? 'workOrderEvent' : 'event', record, start, end, memberIds };
    if (record.repeat === 'none') return doIntervalsOverlap(item, range) ? [item] : [];
    return listOccurrences(record, range, timeZone).map((occurrence) => ({
      ...item,
      ...occurrence,
      id: `${id} ${occurrence.date}`,
    }));
  });
}

function listTimeOffItems(requests, range, timeZone) {
  return selectApprovedTimeOff(requests, range.firstDate, range.lastDate).map((record) => ({
    id: record.id,
    type: 'timeOff',
    record,
    memberIds: [record.memberId],
    ...getDateRangeInterval(record.start, record.end, timeZone),
  }));
}

/** Passes over `items` once: a day has the previous day's unfinished items, and those that start before it ends. */
function assignItemsToDays(items, days) {
  const sortedItems = sortByKey(items, (item) => item.start + item.id);
  let nextIndex = 0;
  let dayItems = [];
  return days.map((day) => {
    dayItems = dayItems.filter((item) => item.end > day.start);
    for (; nextIndex < sortedItems.length && sortedItems[nextIndex].start < day.end; nextIndex += 1) {
      dayItems.push(sortedItems[nextIndex]);
    }
    return { ...day, items: dayItems };
  });
}

/**
 * Returns `{ date, start, end, items }` for each of the consecutive `dates`, with its items in order of start. With a
 * `memberId`, only that member's items and the whole team's are kept.
 */
export function selectCalendarDays({ events, workOrdersById, timeOffRequests }, { dates, timeZone, memberId }) {
  const boundaries = [...dates, addDaysToDate(dates.at(-1), 1)].map((date) =>
    getInstantInZone(date, '00:00', timeZone),
  );
  const range = { firstDate: dates[0], lastDate: dates.at(-1), start: boundaries[0], end: boundaries.at(-1) };
  // A work order on the phone replaces its event, since it has more detail and includes unsent changes.
  const listedEvents = events.filter((event) => !workOrdersById.has(event.workOrderId));

  const items = [
    ...listTimeOffItems(timeOffRequests, range, timeZone),
    ...listEventItems(listedEvents, range, timeZone),
    ...listWorkOrderItems(workOrdersById, range),
  ].filter(({ memberIds }) => !memberId || memberIds.length === 0 || memberIds.includes(memberId));

  const days = dates.map((date, index) => ({ date, start: boundaries[index], end: boundaries[index + 1] }));
  return assignItemsToDays(items, days);
}
