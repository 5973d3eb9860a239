import { convertItemToLine, MAX_QUANTITY_PLACES } from '@truckside/domain/financialDocs';
import { normalizeAmount } from '@truckside/domain/money';
import { normalizeSearchText } from '@truckside/domain/search';
import Big from 'big.js';
import { scopeToCompany } from '../../db/records.js';
import { priceListItems } from '../priceListItems/tables.js';

const MAX_PROMPT_ITEM_COUNT = 100;
// Matches the first 3 or 4 characters of each word, so that "valves" and "valve" are equal.
const WORD_PREFIX_PATTERN = /(?<![\p{L}\d])[\p{L}\d]{3,4}/gu;

function listWordPrefixes(text) {
  return normalizeSearchText(text).match(WORD_PREFIX_PATTERN) ?? [];
}

/** Returns as many items as fit in a prompt, preferring those whose names occur in `jobText`. */
export async function selectRelevantItems(context, jobText) {
  const { name, description, unitPrice, taxable } = priceListItems;
  const items = await context.db
    .select({ name, description, unitPrice, taxable })
    .from(priceListItems)
    .where(scopeToCompany(context, priceListItems))
    .orderBy(name);
  const jobPrefixes = new Set(listWordPrefixes(jobText));

  function getMatchRatio(item) {
    const prefixes = listWordPrefixes(item.name);
    return prefixes.filter((prefix) => jobPrefixes.has(prefix)).length / (prefixes.length + 1);
  }

  return items
    .map((item) => ({ item, matchRatio: getMatchRatio(item) }))
    .sort((first, second) => second.matchRatio - first.matchRatio)
    .slice(0, MAX_PROMPT_ITEM_COUNT)
    .map(({ item }, index) => ({ ...item, itemNumber: index + 1 }));
}

/** A line that names one of `items` takes all but its quantity from the item. Any other gets `needsReview`. */
export function convertReplyLine({ itemNumber, desc, qty, unitPrice }, items) {
  const quantity = new Big(qty).round(MAX_QUANTITY_PLACES).toFixed();
  const item =
    items.find((candidate) => candidate.itemNumber === itemNumber) ??
    items.find((candidate) => normalizeSearchText(candidate.name) === normalizeSearchText(desc));
  if (item) return { ...convertItemToLine(item), qty: quantity };
  return { desc, qty: quantity, unitPrice: normalizeAmount(unitPrice), taxable: true, needsReview: true };
}
