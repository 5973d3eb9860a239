/** Adds shop time that starts at 08:00 UTC on `date`. */
export function addShopTime(admin, memberId, date, hours) {
  const clockIn = `${date}T08:00:00Z`;
  const clockOut = new Date(Date.parse(clockIn) + hours * 3_600_000).toISOString();
  return admin.post('/time-entries', { memberId, entryType: 'shop', clockIn, clockOut, reason: 'Paper timesheet' });
}

export const FIRST_PERIOD = { periodStart: '2027-02-15', periodEnd: '2027-02-21', payDate: '2027-02-22' };
export const SECOND_PERIOD = { periodStart: '2027-02-22', periodEnd: '2027-02-28', payDate: '2027-03-01' };

export async function runPayroll(admin, period) {
  return (await admin.post('/payroll-runs', period)).paychecks;
}
