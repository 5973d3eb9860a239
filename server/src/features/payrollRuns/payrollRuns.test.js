import { addDaysToDate } from '@truckside/domain/dates';
import { sumAmounts } from '@truckside/domain/money';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createAdmin, createClockActionSender, createEmployee, createOwner } from '../../../test/fixtures.js';
import { addShopTime, FIRST_PERIOD, runPayroll, SECOND_PERIOD } from '../../../test/payrollFixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

const testApp = createTestApp();

async function createTeam() {
  const owner = await createOwner(testApp, { weekStartsOn: 1 });
  const employee = await createEmployee(owner, { hourlyRate: '30.00' });
  const memberId = employee.member.id;
  return {
    owner,
    employee,
    memberId,
    addHours: (date, hours) => addShopTime(owner, memberId, date, hours),
    previewRun: (period) => owner.post('/payroll-runs?dryRun=true', period),
  };
}

describe('a preview', () => {
  test('equals the run that follows it', async () => {
    const { owner, addHours, previewRun } = await createTeam();
    await addHours('2027-02-15', 8);

    const { paychecks, checksum } = await previewRun(FIRST_PERIOD);

    expect(paychecks).toMatchObject([{ hours: '8.00', gross: '240.00' }]);
    expect(await runPayroll(owner, { ...FIRST_PERIOD, expectedChecksum: checksum })).toMatchObject(paychecks);
  });

  test('with a misspelled dryRun is refused', async () => {
    const { owner } = await createTeam();

    expectApiError(await owner.send('POST', '/payroll-runs?dryrun=true', FIRST_PERIOD), 422, 'invalid_input');
  });

  test('that is out of date refuses the run', async () => {
    const { owner, addHours, previewRun } = await createTeam();
    const { checksum } = await previewRun(FIRST_PERIOD);
    await addHours('2027-02-15', 8);

    const response = await owner.send('POST', '/payroll-runs', { ...FIRST_PERIOD, expectedChecksum: checksum });

    expectApiError(response, 409, 'preview_changed');
  });

  test('lists hours to review', async () => {
    const { owner, employee, memberId, previewRun } = await createTeam();
    await owner.patch(`/members/${memberId}`, { active: false });
    await createClockActionSender(employee, null)('clock_in', '2027-02-16T08:00:00Z', { entryType: 'shop' });

    expect(await previewRun(FIRST_PERIOD)).toMatchObject({ paychecks: [], timeEntryReviews: [{ memberId }] });
  });

  test('lists members who have hours and no rate', async () => {
    const { owner, previewRun } = await createTeam();
    await addShopTime(owner, owner.member.id, '2027-02-15', 8);

    expect(await previewRun(FIRST_PERIOD)).toMatchObject({ paychecks: [], unratedMemberIds: [owner.member.id] });
  });

  test('has the date of earlier hours that no run has covered', async () => {
    const { addHours, previewRun } = await createTeam();
    await addHours('2027-02-01', 8);

    expect(await previewRun(FIRST_PERIOD)).toMatchObject({ paychecks: [], earliestExcludedDate: '2027-02-01' });
  });
});

describe('a run', () => {
  test.each([
    ['2027-02-21T23:59:00Z', 409],
    ['2027-02-22T00:00:00Z', 200],
  ])('with an entry open since %s returns %i', async (clockIn, expectedStatus) => {
    const { owner, employee } = await createTeam();
    await createClockActionSender(employee, null)('clock_in', clockIn, { entryType: 'shop' });

    expect((await owner.send('POST', '/payroll-runs', FIRST_PERIOD)).status).toBe(expectedStatus);
  });

  test("is refused with a pay date before the member's latest paycheck", async () => {
    const { owner, addHours } = await createTeam();
    await addHours('2027-02-15', 8);
    await addHours('2027-02-22', 8);
    await runPayroll(owner, SECOND_PERIOD);

    expectApiError(await owner.send('POST', '/payroll-runs', FIRST_PERIOD), 409, 'pay_date_too_early');
  });

  test("pays a late entry as its own week's overtime", async () => {
    const { owner, addHours } = await createTeam();
    for (const day of [16, 17, 18, 19]) await addHours(`2027-02-${day}`, 10);
    await runPayroll(owner, FIRST_PERIOD);
    await addHours('2027-02-15', 3);

    expect(await runPayroll(owner, SECOND_PERIOD)).toMatchObject([{ gross: '135.00', ytdGross: '1335.00' }]);
  });

  test('counts the hours of a workweek that began in the previous period', async () => {
    const { owner, addHours } = await createTeam();
    for (const day of [15, 16, 18, 19]) await addHours(`2027-02-${day}`, 12);
    await runPayroll(owner, { ...FIRST_PERIOD, periodEnd: '2027-02-16' });

    const paychecks = await runPayroll(owner, { ...FIRST_PERIOD, periodStart: '2027-02-17' });

    expect(paychecks).toMatchObject([{ regularHours: '16.00', overtimeHours: '8.00' }]);
  });

  test("pays a deactivated member's entries", async () => {
    const { owner, memberId, addHours } = await createTeam();
    await addHours('2027-02-15', 8);
    await owner.patch(`/members/${memberId}`, { active: false });

    expect(await runPayroll(owner, FIRST_PERIOD)).toMatchObject([{ memberId, gross: '240.00' }]);
  });

  test("uses the company's settings", async () => {
    const { owner, addHours } = await createTeam();
    await addHours('2027-02-15', 10);

    await owner.patch('/payroll-settings', { overtimeThresholdHours: '8', overtimeMultiplier: '2' });

    expect(await runPayroll(owner, FIRST_PERIOD)).toMatchObject([{ gross: '360.00' }]);
  });

  test("applies a member's new hourlyRate from today only", async () => {
    const { owner, memberId, addHours } = await createTeam();
    await owner.patch(`/pay-profiles/${memberId}`, { rates: [{ effectiveFrom: '2027-01-01', hourlyRate: '20' }] });
    await addHours('2027-02-28', 1);
    await addHours('2027-03-01', 1);

    await owner.patch(`/members/${memberId}`, { hourlyRate: '25' });

    expect(await runPayroll(owner, { ...SECOND_PERIOD, periodEnd: '2027-03-01' })).toMatchObject([{ gross: '45.00' }]);
  });

  test('by two admins at once pays each entry once', async () => {
    const { owner, addHours } = await createTeam();
    const admin = await createAdmin(owner);
    await addHours('2027-02-15', 8);

    await Promise.all([owner, admin].map((session) => runPayroll(session, FIRST_PERIOD)));

    expect((await owner.get('/paychecks')).items).toMatchObject([{ hours: '8.00' }]);
  });
});

describe('any mix of runs, late entries and voids', () => {
  const FIRST_MONDAY = '2026-12-14';
  const WEEK_COUNT = 4;
  const openingBalance = { year: 2026, gross: '4000.00', net: '3500.00' };
  const deductions = [{ name: 'Social Security', type: 'percent', value: '6.2' }];

  const stepArbitrary = fc.record({
    type: fc.constantFrom('entry', 'entry', 'entry', 'run', 'run', 'void'),
    dayIndex: fc.nat(WEEK_COUNT * 7 - 1),
    hours: fc.integer({ min: 1, max: 15 }),
  });
  const stepsArbitrary = fc.uniqueArray(stepArbitrary, {
    minLength: 10,
    maxLength: 24,
    selector: (step) => step.dayIndex,
  });

  async function executeStep({ owner, addHours }, issuedPaychecks, { type, dayIndex, hours }) {
    if (type === 'entry') await addHours(addDaysToDate(FIRST_MONDAY, dayIndex), hours);
    if (type === 'void' && issuedPaychecks.length > 0) await owner.post(`/paychecks/${issuedPaychecks.pop().id}/void`);
    if (type !== 'run') return;
    const periodStart = addDaysToDate(FIRST_MONDAY, dayIndex - (dayIndex % 7));
    const payDate = [addDaysToDate(periodStart, 7), issuedPaychecks.at(-1)?.payDate ?? ''].sort().at(-1);
    issuedPaychecks.push(
      ...(await runPayroll(owner, { periodStart, periodEnd: addDaysToDate(periodStart, 6), payDate })),
    );
  }

  function getExpectedYearToDate(paychecksToDate) {
    const year = paychecksToDate.at(-1).payDate.slice(0, 4);
    const balances = paychecksToDate.filter(({ payDate }) => payDate.startsWith(year));
    if (Number(year) === openingBalance.year) balances.push(openingBalance);
    return {
      ytdGross: sumAmounts(balances.map(({ gross }) => gross)),
      ytdNet: sumAmounts(balances.map(({ net }) => net)),
    };
  }

  test("pays each entry once, and keeps YTD at the opening balance plus that year's paychecks", async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const team = await createTeam();
      await team.owner.patch(`/pay-profiles/${team.memberId}`, { openingBalance, deductions });
      const finalRuns = Array.from({ length: WEEK_COUNT }, (_, weekIndex) => ({
        type: 'run',
        dayIndex: weekIndex * 7,
      }));
      const issuedPaychecks = [];

      for (const step of [...steps, ...finalRuns]) await executeStep(team, issuedPaychecks, step);

      const { items: timeEntries } = await team.owner.get('/time-entries');
      const { items: paychecks } = await team.owner.get('/paychecks?status=issued');
      const payments = paychecks.flatMap(({ id, entries }) => entries.map((entry) => `${entry.timeEntryId} ${id}`));
      expect(payments.sort()).toEqual(timeEntries.map(({ id, paycheckId }) => `${id} ${paycheckId}`).sort());
      paychecks.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
      expect(paychecks).toMatchObject(
        paychecks.map((_, index) => getExpectedYearToDate(paychecks.slice(0, index + 1))),
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 20 });
  }, 60_000);
});
