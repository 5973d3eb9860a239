import { getComparisonKey } from '@truckside/domain/search';

/** @typedef {{ name: string, details: string[] }} ClientIdentity `details` holds phones, emails, addresses and ids. */

function getKeys({ name, details }) {
  const nameKey = getComparisonKey(name) || name;
  const detailKeys = details.filter(Boolean).map((detail) => `${nameKey} ${getComparisonKey(detail)}`);
  return { nameKey, detailKeys, noDetailsKey: `${nameKey} -` };
}

/** Two identities are one client when they have the same name, and either share a detail or one has no details. */
export function createClientIndex() {
  const valuesByKey = new Map();
  return {
    /** @param {ClientIdentity} identity */
    addValue(identity, value) {
      const { nameKey, detailKeys, noDetailsKey } = getKeys(identity);
      const isNewName = !valuesByKey.has(nameKey);
      for (const key of [nameKey, ...detailKeys]) valuesByKey.set(key, value);
      if (detailKeys.length === 0 && isNewName) valuesByKey.set(noDetailsKey, value);
      // Once a name has details, it no longer matches every identity with that name.
      if (detailKeys.length > 0) valuesByKey.delete(noDetailsKey);
    },
    /** @param {ClientIdentity} identity */
    findValue(identity) {
      const { nameKey, detailKeys, noDetailsKey } = getKeys(identity);
      const keys = detailKeys.length > 0 ? [...detailKeys, noDetailsKey] : [nameKey];
      return keys.map((key) => valuesByKey.get(key)).find(Boolean);
    },
  };
}
