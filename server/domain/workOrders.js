import { isAdmin } from './members.js';

export const WORK_ORDER_STATUSES = ['scheduled', 'in_progress', 'done', 'cancelled'];
export const OPEN_WORK_ORDER_STATUSES = ['scheduled', 'in_progress'];

export function isWorkOrderOpen(workOrder) {
  return OPEN_WORK_ORDER_STATUSES.includes(workOrder.status);
}

export function getCrewIds(workOrder) {
  return [workOrder.leadId, ...workOrder.helperIds];
}

export function isOnCrew(workOrder, memberId) {
  return workOrder.leadId === memberId || workOrder.helperIds.includes(memberId);
}

/** Removes duplicates and `leadId` from `helperIds`. */
export function normalizeHelperIds({ leadId, helperIds }) {
  return [...new Set(helperIds)].filter((helperId) => helperId !== leadId);
}

export function canCompleteWorkOrder(workOrder, member) {
  return isAdmin(member) || workOrder.leadId === member.id;
}

export function getReopenedStatus({ hasTimeEntries }) {
  return hasTimeEntries ? 'in_progress' : 'scheduled';
}

/** Returns the fields of `workOrder` that a clock-in at `location` (nullable) changes. */
export function getClockInChanges(workOrder, location) {
  return {
    ...(workOrder.status === 'scheduled' && { status: 'in_progress' }),
    ...(location && workOrder.lat === null && { lat: location.lat, lng: location.lng }),
  };
}
