import { and, eq, or, sql } from 'drizzle-orm';
import { matchesAnySearchTerm, matchesSearchQuery } from '../../db/listQuery.js';
import { clients } from './tables.js';

/** A `defineListQuery` filter: a row's `searchText`, joined with its client's, contains every term of `query`. */
export function matchesRowOrClient(table, query) {
  const isClientOfRow = and(eq(clients.companyId, table.companyId), eq(clients.id, table.clientId));
  const clientSearchText = sql`(select ${clients.searchText} from ${clients} where ${isClientOfRow})`;
  // The client lookup runs once per row, so it is limited to the rows whose client can supply a term.
  const isCandidate = and(
    eq(clients.companyId, sql.placeholder('companyId')),
    matchesAnySearchTerm(clients.searchText, query),
  );
  return or(
    matchesSearchQuery(table.searchText, query),
    and(
      sql`${table.clientId} in (select ${clients.id} from ${clients} where ${isCandidate})`,
      matchesSearchQuery(sql`${table.searchText} || ' ' || ${clientSearchText}`, query),
    ),
  );
}
