import { foreignKey, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { companies } from '../features/companies/tables.js';
import { defineCounterColumn, defineInstantColumn } from './columns.js';

export const defineCompanyIdColumn = () =>
  uuid()
    .notNull()
    .references(() => companies.id, { onDelete: 'cascade' });

/** Defines a table of one company's records. Ids come from phones, so they are unique only within a company. */
export function defineTenantTable(name, columns, getConstraints = () => []) {
  return pgTable(
    name,
    {
      companyId: defineCompanyIdColumn(),
      id: uuid().notNull(),
      ...columns,
      createdAt: defineInstantColumn().notNull(),
      deletedAt: defineInstantColumn(),
      syncVersion: defineCounterColumn().notNull(),
    },
    (table) => [
      primaryKey({ columns: [table.companyId, table.id] }),
      index(`${name}_sync_index`).on(table.companyId, table.syncVersion, table.id),
      ...getConstraints(table),
    ],
  );
}

/** Defines a foreign key from `table[field]` to a row of `targetTable` in the same company. */
export function defineTenantReference(name, table, field, targetTable) {
  return foreignKey({
    name,
    columns: [table.companyId, table[field]],
    foreignColumns: [targetTable.companyId, targetTable.id],
  });
}
