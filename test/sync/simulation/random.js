import { createHash } from 'node:crypto';

/** Returns random choices that depend only on `seed`. */
export function createRandom(seed) {
  let callCount = 0;

  function getFraction() {
    callCount += 1;
    return createHash('sha256').update(`${seed} ${callCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  const pickIndex = (length) => Math.floor(getFraction() * length);
  return {
    pickIndex,
    pickItem: (items) => items[pickIndex(items.length)],
    pickBoolean: (probability) => getFraction() < probability,
  };
}
