import { createJsonStorage } from '@services/storage/jsonStorage';
import { sortByKey } from '@utils/collections';
import { createObservable } from '@utils/observable';

/**
 * The stored form of a queued write. Later releases must keep reading it.
 *
 * @typedef {object} Mutation
 * @property {string} id Also its idempotency key.
 * @property {number} sequence
 * @property {string} type A key of `mutationTypes`.
 * @property {string} recordId
 * @property {object} payload
 * @property {string} label The record's name when the mutation was queued.
 * @property {string} createdAt
 * @property {'pending' | 'sent' | 'failed'} status
 * @property {{ status?: number, code: string }} [failure]
 * @property {boolean} [isHeld] In memory only; see `addMutation`.
 */

/** Tells whether the user skipped `mutation` after repeated 500s, so the server neither applied nor refused it. */
export function isSkippedMutation(mutation) {
  return mutation.failure?.status === 500;
}

/** Returns the first pending mutation whose record has no earlier skipped mutation. */
export function findSendableMutation(mutations) {
  const blockedRecordIds = new Set();
  for (const mutation of mutations) {
    if (isSkippedMutation(mutation)) blockedRecordIds.add(mutation.recordId);
    if (mutation.status === 'pending' && !blockedRecordIds.has(mutation.recordId)) return mutation;
  }
  return undefined;
}

/** One member's durable queue. Its value is the mutations in order. Storage is written before the value changes. */
export function createMutationQueue({ keyValueStorage, createId }, memberId, queueName = 'queue') {
  const storage = createJsonStorage(keyValueStorage, `${queueName}/v1/${memberId}`);
  const { getValue, setValue, subscribe } = createObservable([]);
  // A write that reports a failure may still be stored, as when iOS saves its manifest on a later write.
  let unconfirmedIds = [];
  let lastOperation = Promise.resolve();

  // One operation runs at a time, so that mutations reach storage and the server in the order of the calls.
  function runExclusively(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function loadQueue() {
    const mutations = (await storage.readEntries(await storage.listKeys())).map(([, mutation]) => mutation);
    setValue(sortByKey(mutations, (mutation) => mutation.sequence));
  }

  async function storeNewMutation(mutation) {
    await storage.removeKeys(unconfirmedIds);
    unconfirmedIds = [];
    try {
      await storage.writeValue(mutation.id, mutation);
    } catch (error) {
      unconfirmedIds = [mutation.id];
      // If this removal fails too, the next call repeats it.
      await storage.removeKeys(unconfirmedIds).catch(() => {});
      throw error;
    }
  }

  /** With `isHeld`, sending pauses at this mutation until `updateMutation` or an app restart. */
  function addMutation({ isHeld = false, ...fields }) {
    const createdAt = new Date().toISOString();
    return runExclusively(async () => {
      const sequence = (getValue().at(-1)?.sequence ?? 0) + 1;
      const mutation = { payload: {}, ...fields, id: createId(), sequence, createdAt, status: 'pending' };
      await storeNewMutation(mutation);
      setValue([...getValue(), { ...mutation, isHeld }]);
      return mutation;
    });
  }

  function replaceMutation(mutation) {
    setValue(getValue().map((candidate) => (candidate.id === mutation.id ? mutation : candidate)));
  }

  function updateMutation(mutationId, changes) {
    return runExclusively(async () => {
      const current = getValue().find((candidate) => candidate.id === mutationId);
      if (!current) return;
      const { isHeld, ...storedMutation } = current;
      const mutation = { ...storedMutation, ...changes };
      try {
        await storage.writeValue(mutationId, mutation);
      } catch (error) {
        // The hold must end even now, or the queue would never be sent.
        replaceMutation(storedMutation);
        throw error;
      }
      replaceMutation(mutation);
    });
  }

  function removeMutations(mutationIds) {
    return runExclusively(async () => {
      if (mutationIds.length === 0) return;
      await storage.removeKeys(mutationIds);
      const removedIds = new Set(mutationIds);
      setValue(getValue().filter((mutation) => !removedIds.has(mutation.id)));
    });
  }

  return { getValue, subscribe, loadQueue, addMutation, updateMutation, removeMutations };
}
