import { describe, expect, test } from 'vitest';
import { createInvoice } from '../../../test/financialDocFixtures.js';
import { createClockActionSender, createEmployee, createOwner, runConcurrently } from '../../../test/fixtures.js';
import { createJpeg, sendUpload } from '../../../test/mediaFixtures.js';
import { addMaterial, buildSignature, createValveItem } from '../../../test/proofOfWorkFixtures.js';
import { buildMorningInterval, createSeries, listVisitDays, listVisits } from '../../../test/seriesFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

/** Creates a series with visits on the Mondays April 6, 13, 20 and 27 of 2026. */
async function createAprilSeries(fields) {
  const app = createTestApp();
  app.setCurrentTime('2026-04-03T15:00:00Z');
  const owner = await createOwner(app);
  const series = await createSeries(owner, {
    ...buildMorningInterval('2026-04-06'),
    repeatUntil: '2026-04-30',
    ...fields,
  });
  return { app, owner, path: `/work-order-series/${series.id}`, visits: await listVisits(owner) };
}

describe('ending', () => {
  test('moving the 27th to the 28th, then ending from the 20th, leaves the 6th and 13th', async () => {
    const { owner, path, visits } = await createAprilSeries();
    await owner.patch(`/work-orders/${visits[3].id}`, buildMorningInterval('2026-04-28'));

    await owner.post(`${path}/end`, { fromDate: '2026-04-20' });

    expect(await listVisitDays(owner)).toEqual(['04-06', '04-13']);
  });

  test('also removes visits that were moved with all later ones, and creates no more', async () => {
    const { app, owner, path } = await createAprilSeries({ repeatUntil: null });
    await owner.patch(path, { fromDate: '2026-04-27', ...buildMorningInterval('2026-04-28') });

    await owner.post(`${path}/end`, { fromDate: '2026-04-20' });
    app.setCurrentTime('2026-04-25T08:00:00Z');
    await owner.get('/sync');

    expect(await listVisitDays(owner)).toEqual(['04-06', '04-13']);
  });

  test('takes the removed visits, their events and their notes off the phones', async () => {
    const { owner, path, visits } = await createAprilSeries();
    await owner.post(`/work-orders/${visits[1].id}/notes`, { text: 'Bring the edger.' });
    const replicas = [owner, await createEmployee(owner)].map(createSyncReplica);
    const pullReplicas = () => Promise.all(replicas.map((replica) => replica.pull()));
    await pullReplicas();

    await owner.post(`${path}/end`, { fromDate: '2026-04-07' });

    const [{ workOrders, workOrderNotes = {} }, { calendarEvents }] = await pullReplicas();
    expect([workOrders, calendarEvents, workOrderNotes].map(Object.keys)).toEqual([[visits[0].id], [visits[0].id], []]);
  });
});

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

describe('pausing', () => {
  test('a later resume date removes the visits before it', async () => {
    const { owner, path } = await createAprilSeries();
    await owner.post(`${path}/pause`, { fromDate: '2026-04-10' });
    await owner.post(`${path}/resume`, { fromDate: '2026-04-15' });

    await owner.post(`${path}/resume`, { fromDate: '2026-04-25' });

    expect(await listVisitDays(owner)).toEqual(['04-06', '04-27']);
  });

  test('a second pause keeps the first one', async () => {
    const { owner, path } = await createAprilSeries();
    await owner.post(`${path}/pause`, { fromDate: '2026-04-10' });
    await owner.post(`${path}/resume`, { fromDate: '2026-04-15' });
    await owner.post(`${path}/pause`, { fromDate: '2026-04-27' });

    await owner.patch(path, { fromDate: '2026-04-06', price: '50' });

    expect(await listVisitDays(owner)).toEqual(['04-06', '04-20']);
  });

  test('resuming before a pause begins undoes it', async () => {
    const { owner, path } = await createAprilSeries();
    await owner.post(`${path}/pause`, { fromDate: '2026-04-10' });

    const { pauses } = await owner.post(`${path}/resume`, { fromDate: '2026-04-03' });

    expect(pauses).toEqual([]);
    expect(await listVisitDays(owner)).toEqual(['04-06', '04-13', '04-20', '04-27']);
  });

  test('no visits are created during a pause', async () => {
    const { app, owner, path } = await createAprilSeries({ repeatUntil: null });

    await owner.post(`${path}/pause`, { fromDate: '2026-04-10' });
    app.setCurrentTime('2026-04-25T08:00:00Z');
    await owner.get('/sync');

    expect(await listVisitDays(owner)).toEqual(['04-06']);
  });

  test('visits resume on their usual weekday', async () => {
    const { owner, path } = await createAprilSeries();
    await owner.post(`${path}/pause`, { fromDate: '2026-04-10' });

    await owner.post(`${path}/resume`, { fromDate: '2026-04-15' });

    expect(await listVisitDays(owner)).toEqual(['04-06', '04-20', '04-27']);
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

describe('bulk transitions', () => {
  async function createThreeSeries() {
    const owner = await createOwner(createTestApp());
    const seriesList = await runConcurrently(3, () => createSeries(owner, { repeatUntil: '2027-03-15' }));
    const seriesIds = seriesList.slice(0, 2).map((series) => series.id);
    const transitionFirstTwo = (operation, fromDate) =>
      owner.patch('/work-order-series', { operation, seriesIds, fromDate });
    return { owner, transitionFirstTwo };
  }

  test('a pause removes the later visits of the listed series only', async () => {
    const { owner, transitionFirstTwo } = await createThreeSeries();

    await transitionFirstTwo('pause', '2027-03-02');

    expect(await listVisitDays(owner)).toEqual(['03-01', '03-01', '03-01', '03-08', '03-15']);
  });

  test('a resume creates the visits from fromDate on', async () => {
    const { owner, transitionFirstTwo } = await createThreeSeries();
    await transitionFirstTwo('pause', '2027-03-01');

    await transitionFirstTwo('resume', '2027-03-09');

    expect(await listVisitDays(owner)).toEqual(['03-01', '03-08', '03-15', '03-15', '03-15']);
  });
});
