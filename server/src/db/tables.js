import { integer, json, pgTable, primaryKey, text, uniqueIndex, uuid, varchar } from 'drizzle-orm/pg-core';
import { defineCounterColumn } from './columns.js';
import { defineCompanyIdColumn } from './tenantTable.js';

/** One row for each value of a company's `syncVersion`. Rows never expire: a phone can return after months. */
export const mutations = pgTable(
  'mutations',
  {
    companyId: defineCompanyIdColumn(),
    syncVersion: defineCounterColumn().notNull(),
    syncNonce: uuid().notNull(),
    memberId: uuid(),
    idempotencyKey: text(),
    operation: text(),
    result: json(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.syncVersion] }),
    uniqueIndex('mutations_idempotency_index').on(table.memberId, table.idempotencyKey),
  ],
);

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: defineCounterColumn(),
});
