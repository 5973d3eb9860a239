export const DEDUCTION_TYPES = ['percent', 'fixed'];
export const MAX_DEDUCTION_COUNT = 20;
export const MAX_DEDUCTION_PERCENT_PLACES = 4;
export const MAX_RATE_COUNT = 200;

export const EMPTY_PAY_PROFILE = { rates: [], deductions: [], openingBalance: null };

/** @typedef {{ effectiveFrom: string, hourlyRate: string }} PayRate */

/**
 * Returns the hourly rate in force on `date`, or null when `rates` is empty. The first rate also covers earlier dates.
 *
 * @param {PayRate[]} rates In order of `effectiveFrom`, as a pay profile stores them.
 */
export function getRateOnDate(rates, date) {
  const rate = rates.findLast(({ effectiveFrom }) => effectiveFrom <= date) ?? rates[0];
  return rate?.hourlyRate ?? null;
}

/** Returns `rates` with `hourlyRate` in force from `effectiveFrom` on, in place of any later rate. */
export function setRateFromDate(rates, hourlyRate, effectiveFrom) {
  return [...rates.filter((rate) => rate.effectiveFrom < effectiveFrom), { effectiveFrom, hourlyRate }];
}
