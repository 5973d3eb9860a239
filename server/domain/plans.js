export const PLAN_LIMITS = {
  free: { seatLimit: 5, aiQuotaMonthly: 200, storageQuotaBytes: 500_000_000 },
  team: { seatLimit: 50, aiQuotaMonthly: 2_000, storageQuotaBytes: 25_000_000_000 },
};

export const PLAN_TIERS = Object.keys(PLAN_LIMITS);
