import { describe, expect, test } from 'vitest';
import { createApiSession } from '../../../dev/apiSession.js';
import { createEmployee, createOwner, runConcurrently } from '../../../test/fixtures.js';
import { buildPurchase } from '../../../test/planFixtures.js';
import { spawnNodeProcess, startProductionServer } from '../../../test/serverProcess.js';
import { createRealTimeTestApp, createTestApp, expectApiError } from '../../../test/testApp.js';

const sendPurchase = (session, purchase) => session.send('POST', '/billing/purchases', purchase);
const sendInvite = (owner) => owner.send('POST', '/members', { name: 'Sam Baker' });
const getTopupBalance = async (session) => (await session.get('/company')).aiTopupBalance;

describe('purchases', () => {
  test('the Team plan raises the three limits', async () => {
    const owner = await createOwner(createTestApp());

    const { body } = await sendPurchase(owner, buildPurchase('team_monthly'));

    expect(body).toMatchObject({ planTier: 'team', seatLimit: 50, aiQuotaMonthly: 2_000, storageQuotaBytes: 25e9 });
  });

  test('one receipt sent twice counts once', async () => {
    const owner = await createOwner(createTestApp());
    const purchase = buildPurchase('ai_topup');

    const responses = await runConcurrently(2, () => sendPurchase(owner, purchase));

    expect(responses.map(({ body }) => body.aiTopupBalance)).toEqual([100, 100]);
  });

  test('one receipt sent by two companies counts once', async () => {
    const owners = await runConcurrently(2, () => createOwner(createTestApp()));
    const purchase = buildPurchase('ai_topup');

    const responses = await Promise.all(owners.map((owner) => sendPurchase(owner, purchase)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await Promise.all(owners.map(getTopupBalance))).sort()).toEqual([0, 100]);
  });

  test("a top-up's receipt cannot also buy the plan", async () => {
    const owner = await createOwner(createTestApp());
    const purchase = buildPurchase('ai_topup');
    await sendPurchase(owner, purchase);

    expectApiError(await sendPurchase(owner, { ...purchase, productId: 'team_monthly' }), 409, 'receipt_already_used');
  });

  test('a receipt that the verifier rejects is refused', async () => {
    const owner = await createOwner(createTestApp());

    expectApiError(await sendPurchase(owner, { productId: 'ai_topup', receipt: 'other' }), 422, 'invalid_receipt');
  });

  test('an employee cannot buy', async () => {
    const employee = await createEmployee(await createOwner(createTestApp()));

    expectApiError(await sendPurchase(employee, buildPurchase('ai_topup')), 403, 'forbidden');
  });

  test('the production entry refuses a dev: receipt', async () => {
    const { token } = await createOwner(createRealTimeTestApp());
    const owner = createApiSession((await startProductionServer()).fetchPath, token);

    expectApiError(await sendPurchase(owner, buildPurchase('ai_topup')), 503, 'billing_unavailable');
    expect(await owner.get('/company')).toMatchObject({ aiTopupBalance: 0, purchasesEnabled: false });
  });
});

describe('expiry', () => {
  async function createTeamCompany() {
    const app = createTestApp();
    const owner = await createOwner(app);
    await sendPurchase(owner, buildPurchase('team_monthly'));
    return { app, owner };
  }

  test('a lapsed plan keeps its members and blocks new seats', async () => {
    const { app, owner } = await createTeamCompany();
    const employees = await runConcurrently(6, () => createEmployee(owner));
    app.setCurrentTime('2027-04-02T00:00:00Z');

    const { records } = await employees.at(-1).get('/sync');

    expect(records.companies[0]).toMatchObject({ planTier: 'free', seatLimit: 5 });
    expect(records.members.filter((member) => member.active)).toHaveLength(7);
    expectApiError(await sendInvite(owner), 402, 'seat_limit_reached');
  });

  test('a renewal extends the plan', async () => {
    const { app, owner } = await createTeamCompany();
    app.setCurrentTime('2027-04-01T00:00:00Z');
    await sendPurchase(owner, buildPurchase('team_monthly'));
    app.setCurrentTime('2027-04-20T00:00:00Z');

    expect((await owner.get('/sync')).records.companies[0].planTier).toBe('team');
  });
});

describe('set-plan script', () => {
  const runScript = (args) => spawnNodeProcess(['scripts/setPlan.js', ...args.split(' ')]);

  test('sets the plan and adds top-ups', async () => {
    const owner = await createOwner(createTestApp());

    await runScript(`--company ${owner.company.slug} --plan team --expires 2028-01-01 --topups 2`).waitForExit();

    const expectedFields = { seatLimit: 50, aiTopupBalance: 200, planExpiresAt: '2028-01-01T00:00:00.000Z' };
    expect(await owner.get('/company')).toMatchObject(expectedFields);
  });

  test('names an unknown company', async () => {
    const scriptProcess = runScript('--company missing-slug --plan team');

    expect(await scriptProcess.waitForExit()).toBe(1);
    expect(scriptProcess.getOutput()).toContain('"missing-slug"');
  });
});
