/** Lowercases `text` and removes its diacritics. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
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
