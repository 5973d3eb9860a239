import { memoizeByReference, sortByKey } from '@utils/collections';

/** @typedef {import('@services/api/apiClient').ApiSchemas['TimeEntry']} TimeEntry */

export function sortTimeEntries(timeEntries) {
  return sortByKey(timeEntries, (timeEntry) => timeEntry.clockIn);
}

export const listOpenTimeEntries = memoizeByReference((timeEntriesById) =>
  sortTimeEntries([...timeEntriesById.values()].filter((timeEntry) => !timeEntry.clockOut)),
);

/**
 * @param {Map<string, TimeEntry>} timeEntriesById
 * @returns {TimeEntry | undefined} The latest one, since an entry under review can be open beside another.
 */
export function findOpenTimeEntry(timeEntriesById, memberId) {
  return listOpenTimeEntries(timeEntriesById).findLast((timeEntry) => timeEntry.memberId === memberId);
}

export function createTimeEntry(workspace, data) {
  return workspace.sendOnlineRequest({ method: 'POST', url: '/time-entries', data });
}

export function correctTimeEntry(workspace, recordId, data) {
  return workspace.sendOnlineRequest({ method: 'PATCH', url: `/time-entries/${recordId}`, data, recordId });
}

export function removeTimeEntry(workspace, recordId, data) {
  return workspace.sendOnlineRequest({ method: 'POST', url: `/time-entries/${recordId}/remove`, data, recordId });
}
