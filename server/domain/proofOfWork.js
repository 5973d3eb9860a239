export const MAX_CHECKLIST_ITEM_COUNT = 200;

/** A signature is an SVG path of straight segments, in a box of this size. */
export const SIGNATURE_BOX = { width: 600, height: 400, strokeWidth: 5 };
export const SIGNATURE_PATH_PATTERN = /^M\d{1,3} \d{1,3}(?:[ML]\d{1,3} \d{1,3})+$/;
export const MAX_SIGNATURE_PATH_LENGTH = 100_000;

export function sortChecklistItems(items) {
  return [...items].sort((first, second) => first.position - second.position);
}

/** Earlier signatures are kept, and the one that was signed last counts. */
export function findLatestSignature(signatures) {
  return [...signatures].sort((first, second) => first.signedAt.localeCompare(second.signedAt)).at(-1);
}
