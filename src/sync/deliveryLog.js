import { MAX_DELIVERY_LOG_LENGTH } from '@truckside/domain/limits';
import { createMutationQueue } from './mutationQueue';

/** Copies of the member's latest delivered mutations, in delivery order. A database restore can undo those. */
export function createDeliveryLog(services, memberId, api) {
  // Each entry's payload is a delivered mutation.
  const entries = createMutationQueue(services, memberId, 'deliveryLog');
  const listMutations = () => entries.getValue().map((entry) => entry.payload);

  async function addMutation({ id, type, recordId, payload }) {
    if (listMutations().some((mutation) => mutation.id === id)) return;
    await entries.addMutation({ payload: { id, type, recordId, payload } });
    const expiredEntries = entries.getValue().slice(0, -MAX_DELIVERY_LOG_LENGTH);
    await entries.removeMutations(expiredEntries.map((entry) => entry.id));
  }

  async function fetchMissingAmongLatest(mutationCount, signal) {
    const mutations = listMutations().slice(-mutationCount);
    if (mutations.length === 0) return [];
    const data = { idempotencyKeys: mutations.map((mutation) => mutation.id) };
    const { idempotencyKeys } = await api.sendRequest({ method: 'POST', url: '/sync/missing-keys', data, signal });
    return mutations.filter((mutation) => idempotencyKeys.includes(mutation.id));
  }

  /** Returns the logged mutations that the server no longer has. */
  async function fetchLostMutations(signal) {
    // A restore undoes the latest writes, so one key tells whether any is lost.
    const [lostMutation] = await fetchMissingAmongLatest(1, signal);
    return lostMutation ? fetchMissingAmongLatest(MAX_DELIVERY_LOG_LENGTH, signal) : [];
  }

  return { loadLog: entries.loadQueue, addMutation, fetchLostMutations };
}
