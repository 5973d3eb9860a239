export { groupByKey, sumBy } from '@truckside/domain/collections';

/** Returns a sorted copy of `items`. `getKey` returns a string or a number, and is called once per item. */
export function sortByKey(items, getKey, { isDescending = false } = {}) {
  const direction = isDescending ? -1 : 1;
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => direction * (Number(first.key > second.key) - Number(first.key < second.key)))
    .map(({ item }) => item);
}

export function isSameJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the entries of `fields` that differ from `initialFields`. */
export function pickChangedFields(initialFields, fields) {
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => !isSameJson(initialFields[name], value)));
}

/** Caches `compute(object)` for as long as `object` lives. Records are immutable, so a result never goes stale. */
export function memoizeByReference(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}
