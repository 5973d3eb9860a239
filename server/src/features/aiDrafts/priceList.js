import { convertItemToLine, MAX_QUANTITY_PLACES } from '@truckside/domain/financialDocs';
import { normalizeAmount } from '@truckside/domain/money';
import { getSearchTerms, normalizeSearchText } from '@truckside/domain/search';
import Big from 'big.js';
import { sql } from 'drizzle-orm';
import { normalizeSearchSql } from '../../db/columns.js';
import { scopeToCompany } from '../../db/records.js';
import { priceListItems } from '../priceListItems/tables.js';

const MAX_PROMPT_ITEM_COUNT = 100;
// Words are compared by prefix, so that "valves" matches "valve".
const WORD_PREFIX_LENGTH = 4;

/** Returns as many items as fit in a prompt, preferring those whose names occur in `jobText`. */
export async function selectRelevantItems(context, jobText) {
  const { name, description, unitPrice, taxable } = priceListItems;
  const jobPrefixes = new Set(getSearchTerms(jobText).map((term) => term.slice(0, WORD_PREFIX_LENGTH)));
  const isInJobText = sql`left(word, ${WORD_PREFIX_LENGTH}) = any(${sql.param([...jobPrefixes])})`;
  const matchRatio = sql`(
    select count(*) filter (where ${isInJobText})::float / (count(*) + 1)
    from string_to_table(${normalizeSearchSql('name')}, ' ') as word
  )`;
  const items = await context.db
    .select({ name, description, unitPrice, taxable })
    .from(priceListItems)
    .where(scopeToCompany(context, priceListItems))
    .orderBy(sql`${matchRatio} desc`, name)
    .limit(MAX_PROMPT_ITEM_COUNT);
  return items.map((item, index) => ({ ...item, itemNumber: index + 1 }));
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
