import { PLAN_LIMITS, TOPUP_MESSAGE_COUNT } from '@truckside/domain/plans';
import { sql } from 'drizzle-orm';
import { updateCompanyRow } from '../companies/service.js';
import { companies } from '../companies/tables.js';

/** Changes only the limits: members and files above them stay. A null `planExpiresAt` never expires. */
export function setPlan(context, planTier, planExpiresAt = null) {
  return updateCompanyRow(context, { planTier, planExpiresAt, ...PLAN_LIMITS[planTier] });
}

export function addTopups(context, topupCount) {
  const aiTopupBalance = sql`${companies.aiTopupBalance} + ${topupCount * TOPUP_MESSAGE_COUNT}`;
  return updateCompanyRow(context, { aiTopupBalance });
}

/** @type {import('../dueTasks/service.js').DueTask} */
export const planExpiryTask = {
  companyFields: ['planExpiresAt'],
  isDue: ({ planExpiresAt }, now) => planExpiresAt !== null && new Date(planExpiresAt) <= now,
  run: (context) => setPlan(context, 'free'),
};
