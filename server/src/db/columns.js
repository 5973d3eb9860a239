import { sql } from 'drizzle-orm';
import { bigint, customType, numeric, text } from 'drizzle-orm/pg-core';

/** Converts PostgreSQL's `2027-03-01 18:00:00.5+00`. Slicing a UTC value is several times as fast as parsing it. */
export function convertTimestampToInstant(timestamp) {
  if (!timestamp.endsWith('+00')) return new Date(timestamp).toISOString();
  return `${timestamp.slice(0, 10)}T${timestamp.slice(11, 19)}.${timestamp.slice(20, -3).padEnd(3, '0')}Z`;
}

/** A timestamp that is read and written as an ISO 8601 UTC string. */
export const defineInstantColumn = customType({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: convertTimestampToInstant,
});

export const defineCounterColumn = () => bigint({ mode: 'number' });
export const defineMoneyColumn = () => numeric({ precision: 14, scale: 2 });

/** Normalizes the SQL `expression` as `normalizeSearchText` does. */
export const normalizeSearchSql = (expression) =>
  sql.raw(`lower(regexp_replace(normalize(${expression}, NFD), '[\\u0300-\\u036f]', '', 'g'))`);

export const defineSearchTextColumn = (expression) => text().generatedAlwaysAs(normalizeSearchSql(expression));
