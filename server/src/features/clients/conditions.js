import { and, eq, sql } from 'drizzle-orm';
import { matchesSearchQuery } from '../../db/listQuery.js';
import { clients } from './tables.js';

/** Matches the rows of `table` whose `searchText`, joined with their client's, contains every term of `query`. */
export function matchesRowOrClient(table, query) {
  const isClientOfRow = and(eq(clients.companyId, table.companyId), eq(clients.id, table.clientId));
  const clientSearchText = sql`(select ${clients.searchText} from ${clients} where ${isClientOfRow})`;
  return matchesSearchQuery(sql`${table.searchText} || ' ' || ${clientSearchText}`, query);
}
