import { text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';

/** What timesheets show of a removed time entry, whose tombstone syncs no fields. */
export const timeEntryRemovals = defineTenantTable(
  'time_entry_removals',
  {
    memberId: uuid().notNull(),
    clockIn: defineInstantColumn().notNull(),
    clockOut: defineInstantColumn(),
    removedBy: uuid().notNull(),
    reason: text().notNull(),
  },
  (table) => [
    defineTenantReference('time_entry_removals_member_fk', table, 'memberId', members),
    defineTenantReference('time_entry_removals_removed_by_fk', table, 'removedBy', members),
  ],
);
