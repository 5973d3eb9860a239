import { AppError } from '@utils/errors';

async function runStorageOperation(operationName, operation) {
  try {
    return await operation();
  } catch (error) {
    throw new AppError('storage_failed', `${operationName} failed: ${error.message}`, { cause: error });
  }
}

/** Removes the keys of every namespace that have `memberId` as a segment. */
export function removeMemberKeys(keyValueStorage, memberId) {
  return runStorageOperation(`Removing the keys of memberId ${memberId}`, async () => {
    const memberKeys = (await keyValueStorage.getAllKeys()).filter((key) => key.split('/').includes(memberId));
    if (memberKeys.length > 0) await keyValueStorage.multiRemove(memberKeys);
  });
}

/**
 * Stores JSON values under `truckside/<namespace>/<key>`. Every failure is thrown as the AppError `storage_failed`.
 *
 * @param {import('@react-native-async-storage/async-storage').AsyncStorageStatic} keyValueStorage
 */
export function createJsonStorage(keyValueStorage, namespace) {
  const prefix = `truckside/${namespace}/`;

  async function listKeys() {
    const fullKeys = await runStorageOperation('getAllKeys', () => keyValueStorage.getAllKeys());
    return fullKeys.filter((fullKey) => fullKey.startsWith(prefix)).map((fullKey) => fullKey.slice(prefix.length));
  }

  /** Returns `[key, value]` pairs; a missing key has the value null. */
  async function readEntries(keys) {
    if (keys.length === 0) return [];
    return runStorageOperation(`multiGet in ${prefix}`, async () => {
      const pairs = await keyValueStorage.multiGet(keys.map((key) => prefix + key));
      return pairs.map(([fullKey, json]) => [fullKey.slice(prefix.length), JSON.parse(json)]);
    });
  }

  async function writeEntries(entries) {
    if (entries.length === 0) return;
    const pairs = entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]);
    await runStorageOperation(`multiSet in ${prefix}`, () => keyValueStorage.multiSet(pairs));
  }

  async function removeKeys(keys) {
    if (keys.length === 0) return;
    const fullKeys = keys.map((key) => prefix + key);
    await runStorageOperation(`multiRemove in ${prefix}`, () => keyValueStorage.multiRemove(fullKeys));
  }

  return {
    listKeys,
    readEntries,
    writeEntries,
    removeKeys,
    readValue: async (key) => (await readEntries([key]))[0][1],
    writeValue: (key, value) => writeEntries([[key, value]]),
  };
}
