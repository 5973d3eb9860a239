import { integer, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';

/** The rejected clock actions of one time entry, whose id it shares. That entry and its work order may not exist. */
export const timeEntryReviews = defineTenantTable(
  'time_entry_reviews',
  {
    memberId: uuid().notNull(),
    workOrderId: uuid(),
    entryType: text().notNull(),
    status: text().notNull(),
    startedAt: defineInstantColumn().notNull(),
    actions: jsonb().notNull(),
    resolvedActionCount: integer().notNull().default(0),
    // The resolvedActionCount of the last acceptance, which reopening restores.
    acceptedActionCount: integer().notNull().default(0),
    resolvedAt: defineInstantColumn(),
  },
  (table) => [defineTenantReference('time_entry_reviews_member_fk', table, 'memberId', members)],
);
