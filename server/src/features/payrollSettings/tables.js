import { boolean, numeric } from 'drizzle-orm/pg-core';
import { defineTenantTable } from '../../db/tenantTable.js';

/** At most one row per company, with the company's id. With none, the defaults of the company's country apply. */
export const payrollSettings = defineTenantTable('payroll_settings', {
  overtimeEnabled: boolean().notNull(),
  overtimeThresholdHours: numeric().notNull(),
  overtimeMultiplier: numeric().notNull(),
  paidBreaksEnabled: boolean().notNull(),
  paidBreakMaxMinutes: numeric().notNull(),
});
