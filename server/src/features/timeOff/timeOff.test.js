import { describe, expect, test } from 'vitest';
import { createTimeOffRequest } from '../../../test/calendarFixtures.js';
import { createCrew } from '../../../test/fixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

async function createPendingRequest(fields) {
  const { owner, helper: author, lead: coworker } = await createCrew(createTestApp());
  const request = await createTimeOffRequest(author, fields);
  return { owner, author, coworker, request, path: `/time-off-requests/${request.id}` };
}

describe('editing', () => {
  test('the author edits a pending request', async () => {
    const { author, path } = await createPendingRequest();

    expect(await author.patch(path, { end: '2027-03-01' })).toMatchObject({ end: '2027-03-01', reason: 'Surgery' });
  });

  test('the author deletes a pending request', async () => {
    const { owner, author, path } = await createPendingRequest();

    await author.delete(path);

    expect((await owner.get('/time-off-requests')).items).toEqual([]);
  });

  test('a start after the stored end is refused', async () => {
    const { author, path } = await createPendingRequest();

    expectApiError(await author.send('PATCH', path, { start: '2027-03-03' }), 422, 'invalid_input');
  });

  test('the author cannot set the status', async () => {
    const { author, path } = await createPendingRequest({ status: 'approved' });

    expect((await author.patch(path, { status: 'approved' })).status).toBe('pending');
  });

  test.each(['PATCH', 'DELETE'])('%s by an admin who is not the author is refused', async (method) => {
    const { owner, path } = await createPendingRequest();

    expectApiError(await owner.send(method, path, {}), 403, 'not_author');
  });

  test.each([
    ['PATCH', 'approve'],
    ['DELETE', 'approve'],
    ['PATCH', 'reject'],
  ])('%s after %s is refused', async (method, transition) => {
    const { owner, author, path } = await createPendingRequest();
    await owner.post(`${path}/${transition}`);

    expectApiError(await author.send(method, path, {}), 409, 'not_pending');
  });
});

describe('deciding', () => {
  test.each(['approve', 'reject', 'reopen'])('an employee cannot %s', async (transition) => {
    const { author, path } = await createPendingRequest();

    expectApiError(await author.send('POST', `${path}/${transition}`), 403, 'forbidden');
  });

  test('a second approval succeeds', async () => {
    const { owner, path } = await createPendingRequest();
    await owner.post(`${path}/approve`);

    expect((await owner.post(`${path}/approve`)).status).toBe('approved');
  });

  test('a rejection does not replace an approval', async () => {
    const { owner, path } = await createPendingRequest();
    await owner.post(`${path}/approve`);

    expectApiError(await owner.send('POST', `${path}/reject`), 409, 'not_pending');
  });

  test('an approval of dates that have since changed is refused', async () => {
    const { owner, author, request, path } = await createPendingRequest();
    await author.patch(path, { end: '2027-03-30' });

    expectApiError(await owner.send('POST', `${path}/approve?expectedEnd=${request.end}`), 409, 'time_off_changed');
  });
});

describe('visibility', () => {
  test('a coworker cannot read a pending request', async () => {
    const { coworker, path } = await createPendingRequest();

    expectApiError(await coworker.send('GET', path), 404, 'not_found');
  });

  test('a coworker gets an approved request without its reason, on every route', async () => {
    const { owner, coworker, path } = await createPendingRequest();

    const { reason, ...expectedRequest } = await owner.post(`${path}/approve`);

    expect(await coworker.get(path)).toEqual(expectedRequest);
    expect((await coworker.get('/time-off-requests')).items).toEqual([expectedRequest]);
    expect((await coworker.get('/sync')).records.timeOffRequests).toEqual([expectedRequest]);
  });

  test("a reopened request leaves a coworker's phone", async () => {
    const { owner, coworker, path } = await createPendingRequest();
    const replica = createSyncReplica(coworker);
    await owner.post(`${path}/approve`);
    await replica.pull();

    await owner.post(`${path}/reopen`);

    expect((await replica.pull()).timeOffRequests).toBeUndefined();
  });

  test('an old answered request is outside the working set, and listed by its dates', async () => {
    const { owner, request, path } = await createPendingRequest({ start: '2026-07-01', end: '2026-07-03' });
    await owner.post(`${path}/approve`);

    const { items } = await owner.get('/time-off-requests?firstDate=2026-07-03&lastDate=2026-07-31');

    expect(items).toMatchObject([{ id: request.id }]);
    expect((await owner.get('/sync')).records.timeOffRequests).toBeUndefined();
  });
});
