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
