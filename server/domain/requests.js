export const REQUEST_STATUSES = ['new', 'reviewing', 'estimated', 'scheduled', 'completed', 'declined'];
export const CLOSED_REQUEST_STATUSES = ['completed', 'declined'];
export const PORTAL_REQUEST_SOURCES = ['portal', 'qr'];
export const MAX_REQUEST_PHOTO_COUNT = 10;

/** Returns the status that its work gives an opened request. Cancelled work orders do not count. */
export function getRequestStatus({ workOrderStatuses, hasEstimate }) {
  const activeStatuses = workOrderStatuses.filter((status) => status !== 'cancelled');
  if (activeStatuses.length > 0) return activeStatuses.every((status) => status === 'done') ? 'completed' : 'scheduled';
  return hasEstimate ? 'estimated' : 'reviewing';
}

export function canDeclineRequest({ status }) {
  return ['new', 'reviewing', 'estimated'].includes(status);
}

export function canDeleteRequest({ status }) {
  return ['new', 'reviewing', 'declined'].includes(status);
}
