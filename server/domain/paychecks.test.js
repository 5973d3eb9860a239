import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDaysToDate } from './dates.js';
import { calculatePaycheck } from './paychecks.js';
import { EMPTY_PAY_PROFILE, getRateOnDate } from './payProfiles.js';
import { getDefaultPayrollSettings } from './payrollSettings.js';

const MONDAY = '2027-03-01';
const PERIOD = { periodStart: MONDAY, periodEnd: '2027-03-14', payDate: '2027-03-19' };
const RAISE_ON_THURSDAY = [
  { effectiveFrom: MONDAY, hourlyRate: '20.00' },
  { effectiveFrom: '2027-03-04', hourlyRate: '25.00' },
];

/** Creates an entry that starts at 08:00 UTC, and whose break starts at 09:00. `hours` includes the break. */
function createTimeEntry(date, hours, breakMinutes = 0) {
  const getInstant = (minutes) => new Date(Date.parse(`${date}T08:00Z`) + Math.round(minutes * 60_000)).toISOString();
  const breaks = [{ start: getInstant(60), end: getInstant(60 + breakMinutes) }];
  return { id: date, clockIn: getInstant(0), clockOut: getInstant(hours * 60), breaks: breakMinutes ? breaks : [] };
}

function createDailyEntries(dailyHours, firstDate = MONDAY) {
  return dailyHours.map((hours, dayIndex) => createTimeEntry(addDaysToDate(firstDate, dayIndex), hours));
}

function payEntries(timeEntries, { hourlyRate = '20.00', payProfile, rules, ...input } = {}) {
  return calculatePaycheck({
    period: PERIOD,
    rules: { ...getDefaultPayrollSettings('US'), timeZone: 'UTC', weekStartsOn: 1, ...rules },
    payProfile: { ...EMPTY_PAY_PROFILE, rates: [{ effectiveFrom: MONDAY, hourlyRate }], ...payProfile },
    timeEntries,
    adjustments: [],
    earlierPaychecks: [],
    ...input,
  });
}

describe('the examples in docs/payroll-rules.md', () => {
  test('46 h in one week at $12 is $588.00', () => {
    expect(payEntries(createDailyEntries([10, 10, 10, 10, 6]), { hourlyRate: '12.00' }).gross).toBe('588.00');
  });

  test('36 h and then 48 h are not averaged', () => {
    const timeEntries = [...createDailyEntries([12, 12, 12]), ...createDailyEntries([12, 12, 12, 12], '2027-03-08')];

    expect(payEntries(timeEntries)).toMatchObject({ regularHours: '76.00', overtimeHours: '8.00', gross: '1760.00' });
  });

  test('a late 3 h entry after 40 paid hours at $30 is $135.00', () => {
    const earlierPaychecks = [payEntries(createDailyEntries([10, 10, 10, 10]), { hourlyRate: '30.00' })];

    const paycheck = payEntries([createTimeEntry('2027-03-05', 3)], { hourlyRate: '30.00', earlierPaychecks });

    expect(paycheck.earningLines).toEqual([{ type: 'overtime', hours: '3', rate: '45', amount: '135.00' }]);
  });

  test('two rates in one week give a premium on their weighted average', () => {
    const paycheck = payEntries(createDailyEntries([10, 10, 10, 10, 10]), { payProfile: { rates: RAISE_ON_THURSDAY } });

    expect(paycheck.gross).toBe('1210.00');
    expect(paycheck.earningLines.at(-1)).toEqual({
      type: 'overtime_premium',
      hours: '10',
      rate: '11',
      amount: '110.00',
    });
  });

  test('a 15-minute break is paid on its own line', () => {
    expect(payEntries([createTimeEntry(MONDAY, 4, 15)])).toMatchObject({
      earningLines: [
        { type: 'regular', hours: '3.75' },
        { type: 'paid_break', hours: '0.25' },
      ],
      gross: '80.00',
    });
  });

  test("year to date follows the pay date's year", () => {
    const paycheck = payEntries(createDailyEntries([10], '2026-12-21'), {
      hourlyRate: '100.00',
      period: { periodStart: '2026-12-20', periodEnd: '2026-12-26', payDate: '2027-01-04' },
      payProfile: { openingBalance: { year: 2026, gross: '9000', net: '9000' } },
      latestPaycheck: { payDate: '2026-12-28', ytdGross: '50000.00', ytdNet: '50000.00' },
    });

    expect(paycheck.ytdGross).toBe('1000.00');
  });
});

describe('earnings', () => {
  test.each([
    [20, '80.00'],
    [21, '73.00'],
  ])('4 hours with a %i-minute break is %s', (breakMinutes, expectedGross) => {
    expect(payEntries([createTimeEntry(MONDAY, 4, breakMinutes)]).gross).toBe(expectedGross);
  });

  test.each([
    ['US', '920.00'],
    ['MX', '875.00'],
  ])('44 hours with a short break under the defaults of %s is %s', (country, expectedGross) => {
    const timeEntries = [...createDailyEntries([10, 10, 10, 10]), createTimeEntry('2027-03-05', 4, 15)];

    expect(payEntries(timeEntries, { rules: getDefaultPayrollSettings(country) }).gross).toBe(expectedGross);
  });

  test('a line rounds once, from exact durations', () => {
    expect(payEntries(createDailyEntries([1 / 3, 1 / 3])).earningLines).toMatchObject([
      { hours: '0.6667', amount: '13.33' },
    ]);
  });

  test("an entry takes the rate of its clock-in's date in the company's time zone", () => {
    const options = { payProfile: { rates: RAISE_ON_THURSDAY }, rules: { timeZone: 'Pacific/Honolulu' } };

    expect(payEntries([createTimeEntry('2027-03-04', 4)], options).gross).toBe('80.00');
  });

  test('the first rate covers earlier dates', () => {
    expect(getRateOnDate(RAISE_ON_THURSDAY, '2020-01-01')).toBe('20.00');
  });

  test('a week split over two paychecks pays the same as on one, to the rounding of each line', () => {
    const dayArbitrary = fc.record({
      minutes: fc.integer({ min: 120, max: 840 }),
      breakMinutes: fc.nat(40),
      isLate: fc.boolean(),
    });
    const property = fc.property(fc.array(dayArbitrary, { minLength: 4, maxLength: 7 }), (days) => {
      const timeEntries = days.map(({ minutes, breakMinutes, isLate }, dayIndex) => ({
        ...createTimeEntry(addDaysToDate(MONDAY, dayIndex), minutes / 60, breakMinutes),
        isLate,
      }));
      const payProfile = { rates: RAISE_ON_THURSDAY };
      const first = payEntries(
        timeEntries.filter(({ isLate }) => !isLate),
        { payProfile },
      );
      fc.pre(first !== null && days.some(({ isLate }) => isLate));

      const second = payEntries(
        timeEntries.filter(({ isLate }) => isLate),
        { payProfile, earlierPaychecks: [first] },
      );

      const whole = payEntries(timeEntries, { payProfile });
      const lineCount = [first, second, whole].flatMap((paycheck) => paycheck.earningLines).length;
      expect(Math.abs(whole.gross - first.gross - second.gross)).toBeLessThanOrEqual(lineCount * 0.005);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('deductions and adjustments', () => {
  const deductions = [
    { name: 'Social Security', type: 'percent', value: '6.2' },
    { name: 'Medicare', type: 'percent', value: '1.45' },
    { name: 'Health plan', type: 'fixed', value: '25.4' },
  ];
  const listDeductionAmounts = (paycheck) => paycheck.deductionLines.map((line) => line.amount);

  test('each deduction rounds on its own line', () => {
    const paycheck = payEntries(createDailyEntries([10, 10, 10, 10, 3.5]), {
      hourlyRate: '26.00',
      payProfile: { deductions },
    });

    expect(listDeductionAmounts(paycheck)).toEqual(['72.94', '17.06', '25.40']);
    expect(paycheck).toMatchObject({ gross: '1176.50', net: '1061.10' });
  });

  test('net is never negative', () => {
    const paycheck = payEntries(createDailyEntries([1]), { payProfile: { deductions } });

    expect([...listDeductionAmounts(paycheck), paycheck.net]).toEqual(['1.24', '0.29', '18.47', '0.00']);
  });

  test('a second paycheck for one period takes no fixed deduction', () => {
    const earlierPaychecks = [payEntries(createDailyEntries([8]))];

    const paycheck = payEntries([createTimeEntry('2027-03-02', 5)], { payProfile: { deductions }, earlierPaychecks });

    expect(listDeductionAmounts(paycheck)).toEqual(['6.20', '1.45']);
  });

  test('a negative adjustment that exceeds the earnings is left out', () => {
    const adjustments = ['-500.00', '-25.00', '10.00'].map((amount) => ({ id: amount, reason: 'Correction', amount }));

    expect(payEntries(createDailyEntries([1]), { adjustments }).gross).toBe('5.00');
  });
});
