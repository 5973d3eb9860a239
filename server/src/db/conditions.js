import { getSearchTerms } from '@truckside/domain/search';
import { and, between, eq, gte, lt, sql } from 'drizzle-orm';

const likePatternEncoder = {
  mapToDriverValue: (query) => getSearchTerms(query).map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`),
};

/** Matches rows whose `searchText` contains every term of `query`, which may be a placeholder. */
export function matchesSearchQuery(searchText, query) {
  return sql`${searchText} like all (${sql.param(query, likePatternEncoder)}::text[])`;
}

export function matchesAnySearchTerm(searchText, query) {
  return sql`${searchText} like any (${sql.param(query, likePatternEncoder)}::text[])`;
}

export function isInInterval(column, { start, end }) {
  return and(gte(column, start), lt(column, end));
}

export function isInPeriod(dateColumn, { firstDate, lastDate }) {
  return between(dateColumn, firstDate, lastDate);
}

/** The join condition for the row of `table` that `referenceColumn` references. */
export function isReferencedBy(table, referenceColumn) {
  return and(eq(table.companyId, referenceColumn.table.companyId), eq(table.id, referenceColumn));
}
