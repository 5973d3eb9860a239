import { and, eq, or, sql } from 'drizzle-orm';
import { isReferencedBy, matchesAnySearchTerm, matchesSearchQuery } from '../../db/conditions.js';
import { clients } from './tables.js';

/** A `defineListQuery` filter: a row's `searchText`, joined with its client's, contains every term of `query`. */
export function matchesRowOrClient(table, query) {
  const clientSearchText = sql`(select ${clients.searchText} from ${clients} where ${isReferencedBy(clients, table.clientId)})`;

  function hasClientWhere(condition) {
    const isCompanyClient = eq(clients.companyId, sql.placeholder('companyId'));
    return sql`${table.clientId} in (select ${clients.id} from ${clients} where ${and(isCompanyClient, condition)})`;
  }

  return or(
    matchesSearchQuery(table.searchText, query),
    hasClientWhere(matchesSearchQuery(clients.searchText, query)),
    // The client lookup runs once per row, so it is limited to the rows where each side supplies a term.
    and(
      hasClientWhere(matchesAnySearchTerm(clients.searchText, query)),
      matchesAnySearchTerm(table.searchText, query),
      matchesSearchQuery(sql`${table.searchText} || ' ' || ${clientSearchText}`, query),
    ),
  );
}
