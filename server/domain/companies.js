import { getComparisonKey } from './search.js';

export const ARCHIVE_MIME_TYPE = 'application/zip';

/** Ignores case, accents, spaces and punctuation, which phone keyboards change while the user types. */
export function matchesCompanyName(typedName, companyName) {
  const normalizeName = (name) => getComparisonKey(name) || name.trim();
  return normalizeName(typedName) === normalizeName(companyName);
}
