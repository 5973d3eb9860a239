import { describe, expect, test } from 'vitest';
import { createAprilSeries } from '../../../test/aprilSeries.js';
import { createEmployee, createOwner, runConcurrently } from '../../../test/fixtures.js';
import { buildMorningInterval, createSeries, listVisitDays } from '../../../test/seriesFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp } from '../../../test/testApp.js';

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
