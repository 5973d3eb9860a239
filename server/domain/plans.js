import { addMonthsToDate } from './dates.js';

export const PLAN_LIMITS = {
  free: { seatLimit: 5, aiQuotaMonthly: 200, storageQuotaBytes: 500_000_000 },
  team: { seatLimit: 50, aiQuotaMonthly: 2_000, storageQuotaBytes: 25_000_000_000 },
};

export const PLAN_TIERS = Object.keys(PLAN_LIMITS);

export const TEAM_PRODUCT_ID = 'team_monthly';
export const TOPUP_PRODUCT_ID = 'ai_topup';
export const TOPUP_MESSAGE_COUNT = 100;

export function countRemainingAiMessages({ aiQuotaMonthly, aiUsedThisMonth, aiTopupBalance }) {
  return Math.max(0, aiQuotaMonthly - aiUsedThisMonth) + aiTopupBalance;
}

export function getNextPeriodStart({ periodStart, periodDay }) {
  return addMonthsToDate(periodStart, 1, periodDay);
}

/** Returns the start of the quota period that holds `today`. */
export function getCurrentPeriodStart({ periodStart, periodDay }, today) {
  const nextStart = getNextPeriodStart({ periodStart, periodDay });
  return nextStart > today ? periodStart : getCurrentPeriodStart({ periodStart: nextStart, periodDay }, today);
}
