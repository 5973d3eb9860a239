import { memoizeByReference, sortByKey } from '@utils/collections';

/** @typedef {import('@services/api/apiClient').ApiSchemas['TimeEntry']} TimeEntry */

export function sortTimeEntries(timeEntries) {
  return sortByKey(timeEntries, (timeEntry) => timeEntry.clockIn);
}

const listOpenTimeEntries = memoizeByReference((timeEntriesById) =>
  sortTimeEntries([...timeEntriesById.values()].filter((timeEntry) => !timeEntry.clockOut)),
);

/**
 * @param {Map<string, TimeEntry>} timeEntriesById
 * @returns {TimeEntry | undefined} The latest one, since an entry under review can be open beside another.
 */
export function findOpenTimeEntry(timeEntriesById, memberId) {
  return listOpenTimeEntries(timeEntriesById).findLast((timeEntry) => timeEntry.memberId === memberId);
}

/** Returns the entry's clock actions in order, as `{ type, occurredAt, location }`. */
export function listClockEvents({ clockIn, clockInLoc, breaks, clockOut, clockOutLoc }) {
  return [
    { type: 'clock_in', occurredAt: clockIn, location: clockInLoc },
    ...breaks.flatMap(({ start, startLoc, end, endLoc }) => [
      { type: 'start_break', occurredAt: start, location: startLoc },
      { type: 'end_break', occurredAt: end, location: endLoc },
    ]),
    { type: 'clock_out', occurredAt: clockOut, location: clockOutLoc },
  ].filter((event) => event.occurredAt);
}

export function closeTimeEntry(workspace, timeEntryId, data) {
  return workspace.sendOnlineRequest({
    method: 'POST',
    url: `/time-entries/${timeEntryId}/close`,
    data,
    recordId: timeEntryId,
  });
}
