import { jsonb } from 'drizzle-orm/pg-core';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';

/** At most one row per member, with the member's id. */
export const payProfiles = defineTenantTable(
  'pay_profiles',
  { rates: jsonb().notNull(), deductions: jsonb().notNull(), openingBalance: jsonb() },
  (table) => [defineTenantReference('pay_profiles_member_fk', table, 'id', members)],
);
