import { sql } from 'drizzle-orm';
import { bigint, customType, numeric, text } from 'drizzle-orm/pg-core';

/** A timestamp that is read and written as an ISO 8601 UTC string. */
export const instantColumn = customType({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const counterColumn = () => bigint({ mode: 'number' });
export const moneyColumn = () => numeric({ precision: 14, scale: 2 });

/** Normalizes the SQL `expression` as `normalizeSearchText` does. */
export const normalizeSearchSql = (expression) =>
  sql.raw(`lower(regexp_replace(normalize(${expression}, NFD), '[\\u0300-\\u036f]', '', 'g'))`);

export const searchTextColumn = (expression) => text().generatedAlwaysAs(normalizeSearchSql(expression));
