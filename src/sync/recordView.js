/**
 * @typedef {object} MutationType
 * @property {string} titleKey Translation key of its name in "Not sent".
 * @property {(mutation: Mutation) => import('axios').AxiosRequestConfig} buildRequest Called on each attempt.
 * @property {(mutation: Mutation) => { id: string }} [buildFrame] The same write as a socket frame, which is tried
 *   first. The server must apply the write once when it gets both.
 * @property {(draft: Draft, mutation: Mutation) => void} apply Predicts the server's result. It must also be right
 *   when the cache already holds that result, as after a lost response.
 * @property {string[]} [contentFields] The payload's user-typed fields, which "Not sent" shows.
 * @property {(payload: object) => string[]} [listContent] Replaces `contentFields` when they are not plain text.
 * @property {boolean} [appliesWhenFailed]
 * @property {boolean} [isResentAfterRestore] Keeps the mutation in the delivery log after the server has answered.
 * @property {boolean} [isSilent] For a write that holds no user input. No screen shows it, so it has no `titleKey`, and
 *   it is dropped after a refusal or a 500.
 *
 * @typedef {import('./mutationQueue').Mutation} Mutation
 * @typedef {ReturnType<typeof createDraft>} Draft
 */

const NO_RECORDS = new Map();

/** Copies an entity's Map on the first write to it. Records written by an unsent mutation get `isPending`. */
function createDraft(getBaseRecords, changedRecordsByEntity, { memberId, isPending }) {
  const getRecords = (entityName) => changedRecordsByEntity[entityName] ?? getBaseRecords(entityName);
  const getWritableRecords = (entityName) =>
    (changedRecordsByEntity[entityName] ??= new Map(getBaseRecords(entityName)));
  const getRecord = (entityName, id) => getRecords(entityName).get(id);
  const putRecord = (entityName, record) => getWritableRecords(entityName).set(record.id, { ...record, isPending });

  return {
    memberId,
    getRecord,
    putRecord,
    listRecords: (entityName) => [...getRecords(entityName).values()],
    removeRecord: (entityName, id) => getWritableRecords(entityName).delete(id),
    /** Adds `record` unless its id exists. */
    insertRecord(entityName, record) {
      if (!getRecord(entityName, record.id)) putRecord(entityName, record);
    },
    /** Changes the record if it exists, so that an edit never restores a deleted record. */
    patchRecord(entityName, id, changes) {
      const record = getRecord(entityName, id);
      if (record) putRecord(entityName, { ...record, ...changes });
    },
  };
}

/** What screens read: the cache with the queued mutations applied on top. */
export function createRecordView({ cache, queue, mutationTypes, memberId }) {
  const mergeResultsByEntity = {};
  let overlay = {};

  function getBaseRecords(entityName) {
    const cachedRecords = cache.getValue().recordsByEntity[entityName] ?? NO_RECORDS;
    const olderRecords = cache.getValue().olderRecordsByEntity[entityName];
    if (!olderRecords) return cachedRecords;

    const previous = mergeResultsByEntity[entityName];
    if (previous?.cachedRecords !== cachedRecords || previous.olderRecords !== olderRecords) {
      const records = new Map([...olderRecords, ...cachedRecords]);
      mergeResultsByEntity[entityName] = { cachedRecords, olderRecords, records };
    }
    return mergeResultsByEntity[entityName].records;
  }

  function applyMutations(mutations) {
    const recordsByEntity = {};
    for (const mutation of mutations) {
      const { apply, appliesWhenFailed } = mutationTypes[mutation.type];
      if (mutation.status === 'failed' && !appliesWhenFailed) continue;
      apply(
        createDraft(getBaseRecords, recordsByEntity, { memberId, isPending: mutation.status === 'pending' }),
        mutation,
      );
    }
    return recordsByEntity;
  }

  /** Returns a Map from id to record. It keeps its identity until the cache or the queue changes. */
  function getRecords(entityName) {
    const snapshot = cache.getValue();
    const mutations = queue.getValue();
    if (overlay.snapshot !== snapshot || overlay.mutations !== mutations) {
      overlay = { snapshot, mutations, recordsByEntity: applyMutations(mutations) };
    }
    return overlay.recordsByEntity[entityName] ?? getBaseRecords(entityName);
  }

  function subscribeToChanges(listener) {
    const unsubscribers = [cache.subscribe(listener), queue.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {
    getRecords,
    getRecord: (entityName, id) => getRecords(entityName).get(id),
    listRecords: (entityName) => [...getRecords(entityName).values()],
    subscribe: subscribeToChanges,
  };
}
