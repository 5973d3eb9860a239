import { randomUUID } from 'node:crypto';
import { countDaysBetween, getWeekStart, getYear } from '@truckside/domain/dates';

const PAYROLL_TAXES = [
  { name: 'Social Security', type: 'percent', value: '6.2' },
  { name: 'Medicare', type: 'percent', value: '1.45' },
];

async function seedShopTime({ team: { maya, luis }, getInstant }) {
  for (const dayOffset of [-12, -11, -9, -8, -6, -5, -3]) {
    await maya.post('/time-entries', {
      memberId: luis.member.id,
      entryType: 'shop',
      clockIn: getInstant(dayOffset, '07:00'),
      clockOut: getInstant(dayOffset, '17:00'),
      breaks: [{ start: getInstant(dayOffset, '10:00'), end: getInstant(dayOffset, '10:15') }],
      reason: 'Equipment service, from the paper timesheet',
    });
  }
}

/** Dana works a job whose crew she is not on. */
async function seedReview({ team: { dana }, workOrders }) {
  const { id: workOrderId, start, end } = workOrders.find(({ title }) => title === 'Drainage trench');
  const action = { timeEntryId: randomUUID(), workOrderId };
  await dana.send('POST', '/clock-actions', { ...action, type: 'clock_in', occurredAt: start });
  await dana.send('POST', '/clock-actions', {
    ...action,
    type: 'clock_out',
    occurredAt: end,
    note: 'Luis asked me to help dig.',
  });
}

/** Pays everything before last week, and leaves last week ready to run. */
export async function seedPayroll(demo) {
  const { team, getDate } = demo;
  const { maya, luis, dana, tam } = team;
  const lastWeekOffset = countDaysBetween(getDate(0), getWeekStart(getDate(-7), maya.company.weekStartsOn));
  const payDate = getDate(lastWeekOffset + 4);

  demo.setTime(demo.now);
  for (const { member } of [dana, tam]) await maya.patch(`/pay-profiles/${member.id}`, { deductions: PAYROLL_TAXES });
  await maya.patch(`/pay-profiles/${luis.member.id}`, {
    deductions: [...PAYROLL_TAXES, { name: 'Health plan', type: 'fixed', value: '25.40' }],
    openingBalance: { year: getYear(payDate), gross: '10465.50', net: '9410.89' },
  });
  await seedShopTime(demo);
  await seedReview(demo);
  for (const startOffset of [lastWeekOffset - 14, lastWeekOffset - 7]) {
    await maya.post('/payroll-runs', {
      periodStart: getDate(startOffset),
      periodEnd: getDate(startOffset + 6),
      payDate: getDate(startOffset + 11),
    });
  }
}
