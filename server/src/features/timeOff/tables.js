import { date, index, text, uuid } from 'drizzle-orm/pg-core';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';

export const timeOffRequests = defineTenantTable(
  'time_off_requests',
  {
    memberId: uuid().notNull(),
    start: date().notNull(),
    end: date().notNull(),
    reason: text().notNull().default(''),
    status: text().notNull().default('pending'),
  },
  (table) => [
    defineTenantReference('time_off_requests_member_fk', table, 'memberId', members),
    index('time_off_requests_start_index').on(table.companyId, table.start, table.id),
  ],
);
