import { createJsonStorage } from '@services/storage/jsonStorage';
import { groupByKey } from '@utils/collections';

const CURSOR_KEY = 'cursor';

// Android cannot read a value over 2 MB, and iOS rewrites one file for all values under 1 KB. So an entity is split by
// id prefix into 1, 16 or 256 shards, to keep the average shard at no more than this many records.
const TARGET_SHARD_SIZE = 64;

function getPrefixLength(recordCount) {
  if (recordCount <= TARGET_SHARD_SIZE) return 0;
  return recordCount <= TARGET_SHARD_SIZE * 16 ? 1 : 2;
}

function getEntityName(shardKey) {
  return shardKey.split('/')[0];
}

/** Returns the entities that a crash left with shards of two prefix lengths. */
function listPartlyReshardedEntities(keys) {
  return [...groupByKey(keys, getEntityName)]
    .filter(([, shardKeys]) => shardKeys.some((key) => key.length !== shardKeys[0].length))
    .map(([entityName]) => entityName);
}

/** Persists one member's cached records, as Maps from id to record, keyed by entity name. */
export function createCacheStorage(keyValueStorage, memberId) {
  const storage = createJsonStorage(keyValueStorage, `cache/v1/${memberId}`);
  // After an interrupted save, these entities' shards may differ from the records in memory, so all are rewritten.
  let dirtyEntityNames = new Set();

  async function loadSnapshot() {
    const snapshot = { cursor: null, recordsByEntity: {} };
    const keys = await storage.listKeys();
    dirtyEntityNames = new Set(listPartlyReshardedEntities(keys));
    for (const [key, value] of await storage.readEntries(keys)) {
      if (key === CURSOR_KEY) {
        snapshot.cursor = value;
        continue;
      }
      const records = (snapshot.recordsByEntity[getEntityName(key)] ??= new Map());
      for (const record of value) records.set(record.id, record);
    }
    return snapshot;
  }

  /** Writes the shards that hold `changedIdsByEntity`, then the cursor. After a crash the same changes are pulled again. */
  async function saveSnapshot({ cursor, recordsByEntity }, changedIdsByEntity) {
    const storedKeys = new Set(await storage.listKeys());
    const rewrittenEntityNames = dirtyEntityNames;
    dirtyEntityNames = new Set([...rewrittenEntityNames, ...Object.keys(changedIdsByEntity)]);
    for (const entityName of dirtyEntityNames) {
      const records = recordsByEntity[entityName] ?? new Map();
      const prefixLength = getPrefixLength(records.size);
      const getShardKey = (id) => `${entityName}/${id.slice(0, prefixLength)}`;
      const shards = groupByKey(records.values(), (record) => getShardKey(record.id));
      const changedKeys = new Set(
        rewrittenEntityNames.has(entityName) ? shards.keys() : changedIdsByEntity[entityName].map(getShardKey),
      );

      await storage.writeEntries([...shards].filter(([key]) => changedKeys.has(key) || !storedKeys.has(key)));
      await storage.removeKeys([...storedKeys].filter((key) => getEntityName(key) === entityName && !shards.has(key)));
    }
    await storage.writeValue(CURSOR_KEY, cursor);
    dirtyEntityNames = new Set();
  }

  // The cursor goes first: with it gone, any records that a crash leaves behind are replaced by a reset.
  async function deleteSnapshot() {
    await storage.removeKeys([CURSOR_KEY]);
    await storage.removeKeys(await storage.listKeys());
  }

  return { loadSnapshot, saveSnapshot, deleteSnapshot };
}
