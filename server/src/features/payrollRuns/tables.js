import { date } from 'drizzle-orm/pg-core';
import { defineTenantTable } from '../../db/tenantTable.js';

/** The periods that were run. An unpaid entry inside one is late, and goes on the next paycheck. */
export const payrollRuns = defineTenantTable('payroll_runs', {
  periodStart: date().notNull(),
  periodEnd: date().notNull(),
});
