import { isSameJson } from '@utils/collections';
import { createObservable } from '@utils/observable';
import { createCacheStorage } from './cacheStorage';

const EMPTY_SNAPSHOT = { cursor: null, recordsByEntity: {}, olderRecordsByEntity: {}, resetCount: 0 };

/** Returns a Map per entity from id to the pulled record, or to null for a record to remove. */
function collectChanges(recordsByEntity, pages) {
  const changesByEntity = {};
  const setChange = (entityName, id, record) => (changesByEntity[entityName] ??= new Map()).set(id, record);

  if (pages[0].reset) {
    for (const [entityName, records] of Object.entries(recordsByEntity)) {
      for (const id of records.keys()) setChange(entityName, id, null);
    }
  }
  for (const page of pages) {
    for (const [entityName, records] of Object.entries(page.records)) {
      for (const record of records) setChange(entityName, record.id, record);
    }
    for (const [entityName, ids] of Object.entries(page.deletedIds)) {
      for (const id of ids) setChange(entityName, id, null);
    }
  }
  return changesByEntity;
}

/** Applies the changes that differ from the present records. Everything else keeps its identity, and does not re-render. */
function mergeChanges(recordsByEntity, changesByEntity) {
  const mergedRecordsByEntity = { ...recordsByEntity };
  const changedIdsByEntity = {};
  for (const [entityName, changes] of Object.entries(changesByEntity)) {
    const records = new Map(recordsByEntity[entityName]);
    const changedIds = [];
    for (const [id, record] of changes) {
      const isUnchanged = records.has(id) ? isSameJson(records.get(id), record) : record === null;
      if (isUnchanged) continue;
      if (record) records.set(id, record);
      else records.delete(id);
      changedIds.push(id);
    }
    if (changedIds.length === 0) continue;
    mergedRecordsByEntity[entityName] = records;
    changedIdsByEntity[entityName] = changedIds;
  }
  return { recordsByEntity: mergedRecordsByEntity, changedIdsByEntity };
}

/**
 * The server's records as of the last pull, and the older records that screens fetched, which stay in memory only.
 * Its value is `{ cursor, recordsByEntity, olderRecordsByEntity, resetCount }`.
 */
export function createRecordCache(keyValueStorage, memberId) {
  const storage = createCacheStorage(keyValueStorage, memberId);
  const { getValue, setValue, subscribe } = createObservable(EMPTY_SNAPSHOT);
  // A list response can arrive after the pull that deleted one of its records.
  const deletedIds = new Set();

  async function clearCache() {
    setValue(EMPTY_SNAPSHOT);
    await storage.deleteSnapshot();
  }

  async function loadCache() {
    try {
      setValue({ ...EMPTY_SNAPSHOT, ...(await storage.loadSnapshot()) });
    } catch {
      // The server has every cached record, so an unreadable cache is replaced by the next pull.
      await clearCache();
    }
  }

  function omitDeletedRecords(records) {
    const entries = [...records].filter(([id]) => !deletedIds.has(id));
    return entries.length === records.size ? records : new Map(entries);
  }

  /** @param {import('@services/api/apiClient').ApiSchemas['SyncPage'][]} pages Every page of one pull. */
  async function applyPull(pages) {
    const previous = getValue();
    const { cursor } = pages.at(-1);
    if (cursor === previous.cursor) return;

    const changesByEntity = collectChanges(previous.recordsByEntity, pages);
    const { recordsByEntity, changedIdsByEntity } = mergeChanges(previous.recordsByEntity, changesByEntity);
    await storage.saveSnapshot({ cursor, recordsByEntity }, changedIdsByEntity);

    for (const id of pages.flatMap((page) => Object.values(page.deletedIds).flat())) deletedIds.add(id);
    const olderEntries = pages[0].reset ? [] : Object.entries(getValue().olderRecordsByEntity);
    const olderRecordsByEntity = Object.fromEntries(
      olderEntries.map(([entityName, records]) => [entityName, omitDeletedRecords(records)]),
    );
    setValue({
      cursor,
      recordsByEntity,
      olderRecordsByEntity,
      resetCount: previous.resetCount + Number(pages[0].reset),
    });
  }

  /** Keeps the records that are outside the working set, and returns how many of them were new. */
  function addOlderRecords(entityName, records) {
    const snapshot = getValue();
    const uncachedRecords = records.filter(
      ({ id }) => !snapshot.recordsByEntity[entityName]?.has(id) && !deletedIds.has(id),
    );
    if (uncachedRecords.length === 0) return 0;

    const olderRecords = new Map(snapshot.olderRecordsByEntity[entityName]);
    const previousCount = olderRecords.size;
    for (const record of uncachedRecords) olderRecords.set(record.id, record);
    setValue({ ...snapshot, olderRecordsByEntity: { ...snapshot.olderRecordsByEntity, [entityName]: olderRecords } });
    return olderRecords.size - previousCount;
  }

  const hasRecord = (id) => Object.values(getValue().recordsByEntity).some((records) => records.has(id));

  return { getValue, subscribe, hasRecord, loadCache, clearCache, applyPull, addOlderRecords };
}
