import { index, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';

export const activityEvents = defineTenantTable(
  'activity_events',
  {
    actorId: uuid(),
    type: text().notNull(),
    category: text().notNull(),
    targetId: uuid().notNull(),
    summary: text().notNull(),
    at: defineInstantColumn().notNull(),
  },
  (table) => [
    defineTenantReference('activity_events_actor_fk', table, 'actorId', members),
    index('activity_events_at_index').on(table.companyId, table.at, table.id),
    index('activity_events_category_index').on(table.companyId, table.category, table.at, table.id),
    index('activity_events_type_index').on(table.companyId, table.type, table.at, table.id),
  ],
);
