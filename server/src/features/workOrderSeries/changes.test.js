import { describe, expect, test } from 'vitest';
import { createAprilSeries } from '../../../test/aprilSeries.js';
import { createInvoice } from '../../../test/financialDocFixtures.js';
import { createClockActionSender, createEmployee } from '../../../test/fixtures.js';
import { createJpeg, sendUpload } from '../../../test/mediaFixtures.js';
import { addMaterial, buildSignature, createValveItem } from '../../../test/proofOfWorkFixtures.js';
import { buildMorningInterval, listVisitDays, listVisits } from '../../../test/seriesFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { expectApiError } from '../../../test/testApp.js';

describe('changing a visit and the later ones', () => {
  test("changes only the given fields, so that one visit's own edits survive", async () => {
    const { owner, path, visits } = await createAprilSeries();
    await owner.patch(`/work-orders/${visits[3].id}`, { notes: 'Gate code 41' });

    await owner.patch(path, { fromDate: '2026-04-20', price: '50' });

    expect(await listVisits(owner)).toMatchObject([
      { price: '45.00' },
      { price: '45.00' },
      { price: '50.00' },
      { price: '50.00', notes: 'Gate code 41' },
    ]);
  });

  test.each([
    ['2026-04-14', ['04-06', '04-14', '04-21', '04-28']],
    ['2026-04-10', ['04-06', '04-10', '04-17', '04-24']],
  ])('a move of the 13th to %s moves the same visits', async (date, expectedDays) => {
    const { owner, path, visits } = await createAprilSeries();

    await owner.patch(path, { fromDate: '2026-04-13', ...buildMorningInterval(date) });

    expect(await listVisitDays(owner)).toEqual(expectedDays);
    expect(await listVisits(owner)).toMatchObject(visits.map(({ id }) => ({ id })));
  });

  test('a new time keeps the date of a visit that was moved alone', async () => {
    const { owner, path, visits } = await createAprilSeries();
    await owner.patch(`/work-orders/${visits[3].id}`, buildMorningInterval('2026-04-28'));

    await owner.patch(path, { fromDate: '2026-04-13', start: '2026-04-13T10:00:00Z' });

    expect((await listVisits(owner))[3].start).toBe('2026-04-28T10:00:00.000Z');
  });

  test('the weeks of a skipped and a deleted visit stay empty after a change of weekday', async () => {
    const { owner, path, visits } = await createAprilSeries();
    await owner.post(`/work-orders/${visits[1].id}/cancel`);
    await owner.delete(`/work-orders/${visits[2].id}`);

    await owner.patch(path, { fromDate: '2026-04-06', ...buildMorningInterval('2026-04-07') });

    expect(await listVisitDays(owner)).toEqual(['04-07', '04-13', '04-28']);
  });

  test('every 2 weeks removes the visits between', async () => {
    const { owner, path } = await createAprilSeries();

    await owner.patch(path, { fromDate: '2026-04-13', repeat: 'biweekly' });

    expect(await listVisitDays(owner)).toEqual(['04-06', '04-13', '04-27']);
  });

  test('a new price does not remove a visit that was moved past the last date', async () => {
    const { owner, path, visits } = await createAprilSeries();
    await owner.patch(`/work-orders/${visits[3].id}`, buildMorningInterval('2026-05-01'));

    await owner.patch(path, { fromDate: '2026-04-13', price: '50' });

    expect(await listVisitDays(owner)).toEqual(['04-06', '04-13', '04-20', '05-01']);
  });

  test('an earlier last date removes the visits after it, and keeps one that was moved before it', async () => {
    const { owner, path, visits } = await createAprilSeries();
    await owner.patch(`/work-orders/${visits[2].id}`, buildMorningInterval('2026-04-18'));

    await owner.patch(path, { fromDate: '2026-04-06', repeatUntil: '2026-04-19' });

    expect(await listVisitDays(owner)).toEqual(['04-06', '04-13', '04-18']);
  });

  test('removing the last date creates the visits after it', async () => {
    const { owner, path } = await createAprilSeries();

    await owner.patch(path, { fromDate: '2026-04-13', repeatUntil: null });

    expect((await listVisitDays(owner)).at(-1)).toBe('05-25');
  });

  test('a new time from a short month keeps a monthly series on the 31st', async () => {
    const { owner, path } = await createAprilSeries({
      repeat: 'monthly',
      repeatUntil: null,
      ...buildMorningInterval('2026-03-31'),
    });

    const series = await owner.patch(path, { fromDate: '2026-04-30', start: '2026-04-30T10:00:00Z' });

    expect(series.start).toBe('2026-03-31T10:00:00.000Z');
  });

  test('a new lead gets the visits and their client', async () => {
    const { owner, path, visits } = await createAprilSeries();
    const lead = await createEmployee(owner);
    const replica = createSyncReplica(lead);
    await replica.pull();

    await owner.patch(path, { fromDate: '2026-04-27', leadId: lead.member.id });

    const { workOrders, clients } = await replica.pull();
    expect([workOrders, clients].map(Object.keys)).toEqual([[visits[3].id], [visits[3].clientId]]);
  });
});

describe.each([
  ['hours', (owner, visit) => createClockActionSender(owner, visit.id)('clock_in', '2026-04-03T14:00:00Z')],
  ['a photo', async (owner, { id }) => sendUpload(owner, { ownerType: 'workOrder', ownerId: id }, await createJpeg())],
  ['a signature', (owner, visit) => owner.post('/signatures', buildSignature(visit))],
  ['a material', async (owner, visit) => addMaterial(owner, visit, await createValveItem(owner))],
  [
    'hours to review',
    async (owner, { id }) =>
      createClockActionSender(await createEmployee(owner), id)('clock_in', '2026-04-03T14:00:00Z'),
  ],
  ['an invoice', (owner, { id, clientId }) => createInvoice(owner, { clientId, workOrderIds: [id] })],
])('a visit with %s', (description, addRecord) => {
  test('is not rewritten, repeated or removed', async () => {
    const { owner, path, visits } = await createAprilSeries();
    await addRecord(owner, visits[2]);
    const lockedVisit = await owner.get(`/work-orders/${visits[2].id}`);

    await owner.patch(path, { fromDate: '2026-04-13', title: 'Edging', ...buildMorningInterval('2026-04-14') });
    expect(await listVisitDays(owner)).toEqual(['04-06', '04-14', '04-20', '04-28']);
    await owner.post(`${path}/end`, { fromDate: '2026-04-01' });

    expect(await listVisits(owner)).toEqual([{ ...lockedVisit, occurrenceDate: '2026-04-21' }]);
  });
});

describe('a change that derives a date outside the supported years is refused', () => {
  test.each([
    ['ending from the first date', 'POST', '/end', { fromDate: '1970-01-01' }, 'repeatUntil'],
    [
      'a visit that lasts until the last date',
      'PATCH',
      '',
      { fromDate: '2026-04-06', end: '2200-12-31T00:00:00Z' },
      'end',
    ],
  ])('%s', async (description, method, suffix, body, expectedField) => {
    const { owner, path } = await createAprilSeries();

    const response = await owner.send(method, path + suffix, body);

    expectApiError(response, 422, 'invalid_input');
    expect(Object.keys(response.body.error.fields)).toEqual([expectedField]);
  });
});
