import { getSearchTerms, normalizeSearchText } from '@truckside/domain/search';
import { memoizeByReference, sortByKey } from './collections';

/** Returns `getSearchText(record)`, the normalized text of the values that `getValues(record)` lists. */
export function defineSearchText(getValues) {
  return memoizeByReference((record) => normalizeSearchText(getValues(record).join(' ')));
}

export function filterByQuery(items, query, getSearchText) {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const searchText = getSearchText(item);
    return terms.every((term) => searchText.includes(term));
  });
}

/** Returns a copy of `items` in alphabetical order of `getText(item)`, ignoring case and accents. */
export function sortByText(items, getText) {
  return sortByKey(items, (item) => normalizeSearchText(getText(item) ?? ''));
}
