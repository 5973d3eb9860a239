import { describe, expect, test } from 'vitest';
import { listActivityTypes } from '../../../test/activityFixtures.js';
import { createAdmin, createCrew } from '../../../test/fixtures.js';
import { addShopTime, FIRST_PERIOD, runPayroll, SECOND_PERIOD } from '../../../test/payrollFixtures.js';
import { extractPageTexts } from '../../../test/pdfText.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

/** Pays the helper 8 hours at $20 and a $15 adjustment. */
async function createPaycheck() {
  const crew = await createCrew(createTestApp());
  const memberId = crew.helper.member.id;
  const timeEntry = await addShopTime(crew.owner, memberId, '2027-02-15', 8);
  const adjustment = await crew.owner.post('/pay-adjustments', { memberId, amount: '15', reason: 'Short in January' });
  const [paycheck] = await runPayroll(crew.owner, FIRST_PERIOD);
  return {
    ...crew,
    memberId,
    adjustment,
    paycheck,
    path: `/paychecks/${paycheck.id}`,
    entryPath: `/time-entries/${timeEntry.id}`,
  };
}

describe('a paycheck', () => {
  test('locks its entries and adjustments', async () => {
    const { owner, entryPath, adjustment } = await createPaycheck();

    expectApiError(await owner.send('PATCH', entryPath, { reason: 'Typo' }), 409, 'entry_paid');
    expectApiError(await owner.send('POST', `${entryPath}/remove`, { reason: 'Typo' }), 409, 'entry_paid');
    expectApiError(await owner.send('DELETE', `/pay-adjustments/${adjustment.id}`), 409, 'adjustment_paid');
  });

  test('is visible to its member', async () => {
    const { helper, paycheck, path } = await createPaycheck();

    expect(await helper.get(path)).toEqual(paycheck);
  });

  test('is hidden from other employees, with its adjustments and pay profile', async () => {
    const { lead, path } = await createPaycheck();

    const { paychecks, payAdjustments, payProfiles } = await createSyncReplica(lead).pull();

    expectApiError(await lead.send('GET', `${path}/pdf`), 404, 'not_found');
    expect([paychecks, payAdjustments, Object.keys(payProfiles)]).toEqual([undefined, undefined, [lead.member.id]]);
  });

  test('follows an opening balance that is entered later', async () => {
    const { owner, memberId, path } = await createPaycheck();

    await owner.patch(`/pay-profiles/${memberId}`, { openingBalance: { year: 2027, gross: '4000', net: '3500' } });

    expect(await owner.get(path)).toMatchObject({ ytdGross: '4175.00', ytdNet: '3675.00' });
  });

  test.each([
    ['en', ['Dana Cole', 'Regular 8 $20.00 $160.00', 'Adjustment: Short in January $15.00', 'Net pay $175.00 $175.00']],
    ['es', ['Recibo de pago', 'Pago neto $175.00 $175.00']],
  ])('has a pay stub in language %s', async (language, expectedTexts) => {
    const { helper, path } = await createPaycheck();

    const [pageText] = await extractPageTexts(await helper.get(`${path}/pdf?language=${language}`));

    for (const expectedText of expectedTexts) expect(pageText).toContain(expectedText);
  });
});

describe('voiding', () => {
  test('returns the entries and adjustments to the next run', async () => {
    const { owner, path, entryPath } = await createPaycheck();

    await owner.post(`${path}/void`);
    await owner.patch(entryPath, { clockOut: '2027-02-15T17:00:00Z', reason: 'Stayed late' });

    expect(await runPayroll(owner, FIRST_PERIOD)).toMatchObject([{ gross: '195.00', ytdGross: '195.00' }]);
  });

  test("of a run's only paycheck keeps its entries out of other periods", async () => {
    const { owner, path } = await createPaycheck();

    await owner.post(`${path}/void`);

    expect(await owner.post('/payroll-runs?dryRun=true', SECOND_PERIOD)).toMatchObject({
      paychecks: [{ entries: [] }],
      earliestExcludedDate: '2027-02-15',
    });
  });

  test('is refused when the member has a later paycheck', async () => {
    const { owner, memberId, path } = await createPaycheck();
    await addShopTime(owner, memberId, '2027-02-22', 8);
    await runPayroll(owner, SECOND_PERIOD);

    expectApiError(await owner.send('POST', `${path}/void`), 409, 'paycheck_not_latest');
  });

  test('twice writes one activity event', async () => {
    const { owner, paycheck, path } = await createPaycheck();

    await owner.post(`${path}/void`);
    await owner.post(`${path}/void`);

    expect(await listActivityTypes(owner, paycheck.id)).toEqual(['paycheck.created', 'paycheck.voided']);
  });
});

describe('a pay profile', () => {
  const rate = { effectiveFrom: '2027-01-01', hourlyRate: '20' };

  test("sets the member's hourlyRate to its latest rate", async () => {
    const { owner, helper } = await createCrew(createTestApp());

    await owner.patch(`/pay-profiles/${helper.member.id}`, {
      rates: [{ effectiveFrom: '2027-02-01', hourlyRate: '22.5' }, rate],
    });

    expect((await helper.get('/me')).member.hourlyRate).toBe('22.50');
  });

  test('of the owner cannot be changed by an admin', async () => {
    const { owner } = await createCrew(createTestApp());
    const admin = await createAdmin(owner);

    expectApiError(await admin.send('PATCH', `/pay-profiles/${owner.member.id}`, { rates: [rate] }), 403, 'forbidden');
  });

  test.each([
    ['rates', { rates: [rate, rate] }],
    ['deductions.0.value', { deductions: [{ name: 'Tax', type: 'percent', value: '100.1' }] }],
    ['deductions.0.value', { deductions: [{ name: 'Dues', type: 'fixed', value: '1.005' }] }],
    ['openingBalance.net', { openingBalance: { year: 2027, gross: '1', net: '2' } }],
  ])('has an invalid %s in %j', async (expectedField, changes) => {
    const { owner, helper } = await createCrew(createTestApp());

    const { body } = await owner.send('PATCH', `/pay-profiles/${helper.member.id}`, changes);

    expect(Object.keys(body.error.fields)).toEqual([expectedField]);
  });
});
