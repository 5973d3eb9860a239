import { index, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn, defineSearchTextColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { clients } from '../clients/tables.js';

export const requests = defineTenantTable(
  'requests',
  {
    clientId: uuid().notNull(),
    name: text().notNull(),
    phone: text(),
    address: text().notNull(),
    details: text().notNull(),
    status: text().notNull(),
    source: text().notNull(),
    statusToken: text().notNull(),
    unsavedPhotoCount: smallint().notNull().default(0),
    closedAt: defineInstantColumn(),
    searchText: defineSearchTextColumn(`name || ' ' || coalesce(phone, '') || ' ' || address || ' ' || details`),
  },
  (table) => [
    defineTenantReference('requests_client_fk', table, 'clientId', clients),
    uniqueIndex('requests_status_token_index').on(table.statusToken),
    index('requests_created_index').on(table.companyId, table.createdAt, table.id),
    index('requests_status_index').on(table.companyId, table.status, table.createdAt),
    index('requests_client_index').on(table.companyId, table.clientId),
    index('requests_phone_index').on(table.phone, table.createdAt),
  ],
);
