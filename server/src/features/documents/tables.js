import { boolean, index, text } from 'drizzle-orm/pg-core';
import { defineTenantTable } from '../../db/tenantTable.js';

export const documents = defineTenantTable(
  'documents',
  {
    folder: text().notNull().default(''),
    name: text().notNull(),
    sharedWithCrew: boolean().notNull().default(false),
  },
  (table) => [index('documents_name_index').on(table.companyId, table.name, table.id)],
);
