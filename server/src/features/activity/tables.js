import { text, uuid } from 'drizzle-orm/pg-core';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';

export const activityEvents = defineTenantTable(
  'activity_events',
  {
    actorId: uuid(),
    type: text().notNull(),
    targetId: uuid().notNull(),
    summary: text().notNull(),
  },
  (table) => [defineTenantReference('activity_events_actor_fk', table, 'actorId', members)],
);
