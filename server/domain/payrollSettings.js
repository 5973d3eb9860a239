export const PAYROLL_SETTING_RANGES = {
  overtimeThresholdHours: { min: 1, max: 168 },
  overtimeMultiplier: { min: 1, max: 5 },
  paidBreakMaxMinutes: { min: 1, max: 120 },
};

/** The values follow 29 CFR 778.104 and 785.18, so both rules start enabled only in the United States. */
export function getDefaultPayrollSettings(country) {
  return {
    overtimeEnabled: country === 'US',
    overtimeThresholdHours: '40',
    overtimeMultiplier: '1.5',
    paidBreaksEnabled: country === 'US',
    paidBreakMaxMinutes: '20',
  };
}
