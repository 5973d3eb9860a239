export const MAX_CHECKLIST_ITEM_COUNT = 200;

/** A signature is an SVG path of straight segments, in a box of this size. */
export const SIGNATURE_BOX = { width: 600, height: 400, strokeWidth: 5 };
export const SIGNATURE_PATH_PATTERN = /^M\d{1,3} \d{1,3}(?:[ML]\d{1,3} \d{1,3})+$/;
export const MAX_SIGNATURE_PATH_LENGTH = 100_000;
const MIN_STROKE_SPAN = 20;

/** False for a path of dots, such as those that a thumb leaves while the phone is handed over. */
export function hasSignatureStroke(path = '') {
  return path.split('M').some((stroke) => {
    const [[startX, startY], ...points] = stroke.split('L').map((point) => point.split(' ').map(Number));
    return points.some(([x, y]) => Math.hypot(x - startX, y - startY) >= MIN_STROKE_SPAN);
  });
}

export function sortChecklistItems(items) {
  return [...items].sort((first, second) => first.position - second.position);
}

/** Earlier signatures are kept, and the one that was signed last counts. */
export function findLatestSignature(signatures) {
  return [...signatures].sort((first, second) => first.signedAt.localeCompare(second.signedAt)).at(-1);
}
