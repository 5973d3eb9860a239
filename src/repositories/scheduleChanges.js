import { getCrewIds, isOnCrew, isWorkOrderOpen } from '@truckside/domain/workOrders';
import { addDays } from 'date-fns/addDays';
import { createJsonStorage } from '@services/storage/jsonStorage';
import { isSameJson, sortByKey } from '@utils/collections';

/**
 * A member's open work orders that start before `end`, as that member last saw them.
 *
 * @typedef {{ end: string, entries: object[] }} ScheduleSnapshot
 */

const SNAPSHOT_DAYS = 7;

// In order of importance: a work order with several changes is marked with the first.
const FIELDS_BY_CHANGE_TYPE = { moved: ['start', 'end'], address: ['address'], notes: ['notes'], crew: ['crewIds'] };

function getStorage({ services }) {
  return createJsonStorage(services.keyValueStorage, 'scheduleSnapshot/v1');
}

export const loadScheduleSnapshot = (workspace) => getStorage(workspace).readValue(workspace.memberId);
export const deleteScheduleSnapshot = (workspace) => getStorage(workspace).removeKeys([workspace.memberId]);

export function saveScheduleSnapshot(workspace, snapshot) {
  return getStorage(workspace).writeValue(workspace.memberId, snapshot);
}

function buildEntry(workOrder) {
  const { id, title, start, end, address, notes } = workOrder;
  return { id, title, start, end, address, notes, crewIds: getCrewIds(workOrder) };
}

/** @returns {ScheduleSnapshot} */
export function buildScheduleSnapshot(workOrdersById, memberId, dayStart) {
  const end = addDays(dayStart, SNAPSHOT_DAYS).toISOString();
  const isIncluded = (workOrder) =>
    workOrder.end > dayStart && workOrder.start < end && isWorkOrderOpen(workOrder) && isOnCrew(workOrder, memberId);
  const entries = [...workOrdersById.values()].filter(isIncluded).map(buildEntry);
  return { end, entries: sortByKey(entries, (entry) => entry.id) };
}

function findChangeType(entry, workOrder, memberId) {
  if (!workOrder || !isOnCrew(workOrder, memberId)) return 'removed';
  if (workOrder.status === 'cancelled') return 'cancelled';
  if (workOrder.status === 'done') return undefined;
  const currentEntry = buildEntry(workOrder);
  return Object.keys(FIELDS_BY_CHANGE_TYPE).find((type) =>
    FIELDS_BY_CHANGE_TYPE[type].some((field) => !isSameJson(entry[field], currentEntry[field])),
  );
}

/** Returns `{ type, entry }` for each difference from `snapshot`. `entry` has the previous values, if there were any. */
export function listScheduleChanges(snapshot, workOrdersById, memberId, dayStart) {
  const { entries } = buildScheduleSnapshot(workOrdersById, memberId, dayStart);
  const currentIds = new Set(entries.map((entry) => entry.id));
  const seenEntries = snapshot.entries.filter((entry) => entry.end > dayStart || currentIds.has(entry.id));
  const seenIds = new Set(seenEntries.map((entry) => entry.id));
  const changes = [
    ...seenEntries.map((entry) => ({ type: findChangeType(entry, workOrdersById.get(entry.id), memberId), entry })),
    ...entries
      .filter((entry) => !seenIds.has(entry.id) && entry.start < snapshot.end)
      .map((entry) => ({ type: 'added', entry })),
  ].filter((change) => change.type);
  return sortByKey(changes, (change) => change.entry.start);
}
