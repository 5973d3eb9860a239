import { index, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';

/** Every well-formed clock action. A rejected one can name a missing entry or work order, so neither is a foreign key. */
export const clockActions = defineTenantTable(
  'clock_actions',
  {
    memberId: uuid().notNull(),
    timeEntryId: uuid().notNull(),
    workOrderId: uuid(),
    entryType: text().notNull(),
    type: text().notNull(),
    occurredAt: defineInstantColumn().notNull(),
    deviceTime: defineInstantColumn(),
    location: jsonb(),
    note: text(),
    // { status, code, message } of the refusal; null when the action was applied.
    rejection: jsonb(),
  },
  (table) => [
    defineTenantReference('clock_actions_member_fk', table, 'memberId', members),
    index('clock_actions_time_entry_index').on(table.companyId, table.timeEntryId),
  ],
);
