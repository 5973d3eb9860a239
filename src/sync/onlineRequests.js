import { AppError, isRefusal } from '@utils/errors';

/** Returns the function that sends a write which cannot be queued, such as an invite or a payment. */
export function createOnlineRequestSender({ api, queue, engine, createId }) {
  // A request whose outcome is unknown keeps its key, so that the user's retry cannot apply it twice.
  const idempotencyKeysByRequest = new Map();

  async function waitForQueuedMutations(recordId) {
    const isPendingForRecord = (mutation) => mutation.recordId === recordId && mutation.status === 'pending';
    const mutationIds = queue
      .getValue()
      .filter(isPendingForRecord)
      .map((mutation) => mutation.id);
    if (mutationIds.length === 0) return;

    await engine.runSync();
    const unsentMutation = queue.getValue().find(({ id, status }) => mutationIds.includes(id) && status !== 'sent');
    if (!unsentMutation) return;
    const code = unsentMutation.failure?.code ?? engine.status.getValue().errorCode ?? 'unsent_changes';
    throw new AppError(code, `recordId ${recordId} has the unsent mutation ${unsentMutation.id}`);
  }

  /** Sends `request` after the queued mutations of `recordId`, pulls its effects, and returns the response body. */
  return async function sendOnlineRequest({ recordId, ...request }) {
    if (recordId) await waitForQueuedMutations(recordId);
    const requestKey = JSON.stringify(request);
    const idempotencyKey = idempotencyKeysByRequest.get(requestKey) ?? createId();

    try {
      const body = await api.sendRequest({ ...request, idempotencyKey });
      // The pull shows every earlier outcome, so an identical request after it is a new write, not a retry.
      idempotencyKeysByRequest.clear();
      await engine.runSync();
      return body;
    } catch (error) {
      if (isRefusal(error)) idempotencyKeysByRequest.delete(requestKey);
      else idempotencyKeysByRequest.set(requestKey, idempotencyKey);
      // The failure may mean a stale cache, a lost connection or an ended session; a sync cycle handles each.
      engine.runSync();
      throw error;
    }
  };
}
