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

/** Returns the work orders or documents among `records` that were made from `request` for its current client. */
export function selectRequestWork(request, records) {
  return records.filter(({ requestId, clientId }) => requestId === request.id && clientId === request.clientId);
}

/** Unsent documents follow a request to another client. Any other work would stay with the wrong one. */
export function canChangeRequestClient(request, { workOrders, financialDocs }) {
  return (
    selectRequestWork(request, workOrders).every(({ status }) => status === 'cancelled') &&
    selectRequestWork(request, financialDocs).every(({ issueDate }) => !issueDate)
  );
}

/** A portal request keeps its name and phone as typed. One that the office took has its client's. */
export function getRequestClientFields({ source }, { id, name, phone }) {
  return { clientId: id, ...(source === 'admin' && { name, phone }) };
}
