import { millisecondsInDay } from 'date-fns/constants';

/** Every other thread has the id of its work order. */
export const COMPANY_THREAD_ID = 'company';

export const MAX_MESSAGE_PHOTO_COUNT = 10;

const PHOTO_ARRIVAL_TIMEOUT_MILLISECONDS = 7 * millisecondsInDay;

export function getThreadWorkOrderId(threadId) {
  return threadId === COMPANY_THREAD_ID ? null : threadId;
}

/**
 * Tells whether the pending photos of `message` are no longer expected. A lost or signed-out phone cannot report that,
 * and a deactivated `sender` cannot upload. A later upload is still accepted.
 */
export function arePendingPhotosAbandoned(message, sender, now) {
  return sender?.active === false || now - new Date(message.createdAt) > PHOTO_ARRIVAL_TIMEOUT_MILLISECONDS;
}
