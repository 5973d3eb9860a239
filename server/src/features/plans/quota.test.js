import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createAiTestApp, NOTE_FIELDS } from '../../../test/aiFixtures.js';
import { createOwner, runConcurrently } from '../../../test/fixtures.js';
import { setAiUsage } from '../../../test/planFixtures.js';
import { expectApiError, queryRows, testDatabase } from '../../../test/testApp.js';

const RETRY_HEADERS = { 'Idempotency-Key': 'draft-1' };

/** The company's first period starts on January 31 in Los Angeles. */
async function createCompanyWithUsage(usage) {
  const app = await createAiTestApp();
  app.setCurrentTime('2027-02-01T02:00:00Z');
  const owner = await createOwner(app, { timeZone: 'America/Los_Angeles' });
  await setAiUsage(queryRows, owner, usage);
  return { app, owner, requestDraft: (headers) => owner.send('POST', '/ai/draft', NOTE_FIELDS, headers) };
}

describe('spending', () => {
  test('the last monthly message is spent before a top-up', async () => {
    const { owner, requestDraft } = await createCompanyWithUsage({ aiUsedThisMonth: 199, aiTopupBalance: 3 });

    await requestDraft();

    expect(await owner.get('/company')).toMatchObject({ aiUsedThisMonth: 200, aiTopupBalance: 3 });
  });

  test('with no messages left the model is not called', async () => {
    const { app, requestDraft } = await createCompanyWithUsage({ aiUsedThisMonth: 200 });

    expectApiError(await requestDraft(), 402, 'ai_quota_exhausted');
    expect(app.aiRequests).toEqual([]);
  });

  test('10 parallel drafts with 3 messages left give 3 drafts and a balance of 0', async () => {
    const { owner, requestDraft } = await createCompanyWithUsage({ aiUsedThisMonth: 199, aiTopupBalance: 2 });

    const responses = await runConcurrently(10, () => requestDraft());

    expect(responses.filter(({ status }) => status === 402)).toHaveLength(7);
    expect((await owner.get('/ai/drafts')).items).toHaveLength(3);
    expect(await owner.get('/company')).toMatchObject({ aiUsedThisMonth: 200, aiTopupBalance: 0 });
  });

  test('a retry returns the first draft without a call, even when that spent the last message', async () => {
    const { app, requestDraft } = await createCompanyWithUsage({ aiUsedThisMonth: 199 });
    const firstResponse = await requestDraft(RETRY_HEADERS);

    expect((await requestDraft(RETRY_HEADERS)).body).toEqual(firstResponse.body);
    expect(app.aiRequests).toHaveLength(1);
  });

  test('concurrent retries are charged once', async () => {
    const { owner, requestDraft } = await createCompanyWithUsage({ aiUsedThisMonth: 0 });

    await runConcurrently(3, () => requestDraft(RETRY_HEADERS));

    expect((await owner.get('/company')).aiUsedThisMonth).toBe(1);
  });
});

describe('reset', () => {
  test("a pull resets usage at midnight in the company's time zone, and keeps top-ups", async () => {
    const { app, owner } = await createCompanyWithUsage({ aiUsedThisMonth: 200, aiTopupBalance: 3 });
    app.setCurrentTime('2027-02-28T07:59:00Z');
    const { cursor, records } = await owner.get('/sync');
    app.setCurrentTime('2027-02-28T08:00:00Z');

    const [company] = (await owner.get(`/sync?cursor=${cursor}`)).records.companies;

    expect(records.companies[0].aiUsedThisMonth).toBe(200);
    expect(company).toMatchObject({ aiUsedThisMonth: 0, aiTopupBalance: 3, periodStart: '2027-02-28' });
  });

  test('the period after February 28 starts on March 31', async () => {
    const { app, owner } = await createCompanyWithUsage({ aiUsedThisMonth: 0 });
    const periodStarts = [];

    for (const date of ['2027-02-28', '2027-03-30', '2027-03-31']) {
      app.setCurrentTime(`${date}T20:00:00Z`);
      periodStarts.push((await owner.get('/sync')).records.companies[0].periodStart);
    }

    expect(periodStarts).toEqual(['2027-02-28', '2027-02-28', '2027-03-31']);
  });

  test('parallel drafts in a new period reset usage once', async () => {
    const { app, owner, requestDraft } = await createCompanyWithUsage({ aiUsedThisMonth: 200 });
    app.setCurrentTime('2027-03-01T20:00:00Z');

    await runConcurrently(5, () => requestDraft());

    expect((await owner.get('/company')).aiUsedThisMonth).toBe(5);
  });

  test('an empty pull with nothing due queries only the session and the sync head', async () => {
    const { owner } = await createCompanyWithUsage({ aiUsedThisMonth: 0 });
    const { cursor } = await owner.get('/sync');
    await testDatabase.events.flushEvents();
    const querySpy = vi.spyOn(testDatabase.pool, 'connect');
    onTestFinished(() => querySpy.mockRestore());

    await owner.get(`/sync?cursor=${cursor}`);

    expect(querySpy).toHaveBeenCalledTimes(2);
  });
});
