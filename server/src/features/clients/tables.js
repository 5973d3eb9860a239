import { index, jsonb, text } from 'drizzle-orm/pg-core';
import { defineSearchTextColumn } from '../../db/columns.js';
import { defineTenantTable } from '../../db/tenantTable.js';

export const clients = defineTenantTable(
  'clients',
  {
    name: text().notNull(),
    phone: text(),
    email: text(),
    address: text().notNull().default(''),
    additionalAddresses: jsonb().notNull().default([]),
    notes: text().notNull().default(''),
    searchText: defineSearchTextColumn(
      `name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, '') || ' ' || address || additional_addresses::text`,
    ),
  },
  (table) => [
    index('clients_name_index').on(table.companyId, table.name, table.id),
    index('clients_phone_index').on(table.companyId, table.phone),
  ],
);
