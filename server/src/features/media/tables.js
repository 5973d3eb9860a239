import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineCounterColumn, defineInstantColumn } from '../../db/columns.js';
import { defineTenantTable } from '../../db/tenantTable.js';

export const media = defineTenantTable(
  'media',
  {
    ownerType: text().notNull(),
    ownerId: uuid().notNull(),
    phase: text(),
    key: text().notNull().unique(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    width: integer(),
    height: integer(),
    uploadedBy: text().notNull(),
    addedAt: defineInstantColumn().notNull(),
    // Orders the files of one mutation, which share addedAt.
    sequenceNumber: defineCounterColumn().generatedAlwaysAsIdentity(),
  },
  (table) => [index('media_owner_index').on(table.companyId, table.ownerId, table.addedAt)],
);

/** Storage keys whose files must be deleted at `dueAt` unless a media row references them. Rows outlive their company. */
export const fileCleanups = pgTable('file_cleanups', {
  key: text().primaryKey(),
  dueAt: defineInstantColumn().notNull(),
});
