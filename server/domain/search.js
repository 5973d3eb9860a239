/** Lowercases `text` and removes its diacritics. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Reduces `text` to lowercase letters and digits, so that case, accents, spacing and punctuation do not matter. */
export function getComparisonKey(text) {
  return normalizeSearchText(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** A record matches `query` when its search text contains every returned term. */
export function getSearchTerms(query) {
  return normalizeSearchText(query)
    .split(/[\s,.#()-]+/)
    .filter(Boolean);
}

/** Compares two names or addresses, ignoring case, accents and punctuation. */
export function hasSameSearchTerms(text, otherText) {
  return getSearchTerms(text).join(' ') === getSearchTerms(otherText).join(' ');
}
