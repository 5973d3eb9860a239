/** Every other thread has the id of its work order. */
export const COMPANY_THREAD_ID = 'company';

export const MAX_MESSAGE_PHOTO_COUNT = 10;

export function getThreadWorkOrderId(threadId) {
  return threadId === COMPANY_THREAD_ID ? null : threadId;
}
