import { sql } from 'drizzle-orm';
import { date, index, jsonb, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { workOrders } from '../workOrders/tables.js';

// No occurrence ends later. Two days cover any start time on repeat_until, in any time zone.
const latestEndSql = sql`case when repeat = 'none' then "end"
  else coalesce((repeat_until + 2 + ("end" - start)) at time zone 'UTC', 'infinity') end`;

export const calendarEvents = defineTenantTable(
  'calendar_events',
  {
    title: text().notNull(),
    start: defineInstantColumn().notNull(),
    end: defineInstantColumn().notNull(),
    repeat: text().notNull(),
    repeatUntil: date(),
    dayOfMonth: smallint(),
    startTime: text(),
    endTime: text(),
    excludedDates: jsonb().notNull(),
    memberIds: jsonb().notNull(),
    notes: text().notNull(),
    workOrderId: uuid(),
    latestEnd: defineInstantColumn().generatedAlwaysAs(latestEndSql),
  },
  (table) => [
    defineTenantReference('calendar_events_work_order_fk', table, 'workOrderId', workOrders),
    index('calendar_events_work_order_fk_index').on(table.companyId, table.workOrderId),
    // With latestEnd, a range skips earlier events without reading their rows.
    index('calendar_events_start_index').on(table.companyId, table.start, table.id, table.latestEnd),
    index('calendar_events_latest_end_index').on(table.companyId, table.latestEnd),
  ],
);
