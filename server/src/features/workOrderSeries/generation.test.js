import { describe, expect, test } from 'vitest';
import { createEmployee, createOwner, createWorkOrder, runConcurrently } from '../../../test/fixtures.js';
import { buildMorningInterval, createSeries, listVisitDays, listVisits } from '../../../test/seriesFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

async function createCompany({ currentTime, ...companyFields } = {}) {
  const app = createTestApp();
  if (currentTime) app.setCurrentTime(currentTime);
  return { app, owner: await createOwner(app, companyFields) };
}

test('a Monday series created on a Friday starts on Monday, and runs 8 weeks ahead', async () => {
  const { owner } = await createCompany({ currentTime: '2026-04-03T15:00:00Z' });

  await createSeries(owner, buildMorningInterval('2026-04-06'));

  expect(await listVisitDays(owner)).toEqual(['04-06', '04-13', '04-20', '04-27', '05-04', '05-11', '05-18', '05-25']);
});

test('a monthly series on the 31st uses the last day of a shorter month, then returns to the 31st', async () => {
  const { owner } = await createCompany({ currentTime: '2027-02-10T15:00:00Z' });

  await createSeries(owner, { repeat: 'monthly', ...buildMorningInterval('2027-01-31') });

  expect(await listVisitDays(owner)).toEqual(['01-31', '02-28', '03-31']);
});

test('visits keep their wall-clock time across daylight saving', async () => {
  const { owner } = await createCompany({ timeZone: 'America/Los_Angeles' });

  await createSeries(owner, { start: '2027-03-08T09:00:00-08:00', end: '2027-03-08T10:00:00-08:00' });

  expect((await listVisits(owner))[1].start).toBe('2027-03-15T16:00:00.000Z');
});

test.each([
  ['price', { price: '50' }],
  ['repeat rule', { repeat: 'biweekly' }],
])('a new %s from the day that skips 02:30 keeps later visits at 02:30', async (description, changes) => {
  const { app, owner } = await createCompany({ timeZone: 'America/New_York' });
  const { id } = await createSeries(owner, { start: '2027-03-07T02:30:00-05:00', end: '2027-03-07T05:00:00-05:00' });

  await owner.patch(`/work-order-series/${id}`, { fromDate: '2027-03-14', ...changes });
  app.setCurrentTime('2027-03-15T12:00:00Z');
  await owner.get('/sync');

  expect((await listVisits(owner)).at(-1).start).toBe('2027-05-09T06:30:00.000Z');
});

test('each generated visit writes an activity event, in its own category', async () => {
  const { owner } = await createCompany();

  await createSeries(owner);

  const [, ...generatedVisits] = await listVisits(owner);
  const { items } = await owner.get('/activity-events?category=visits');
  expect(items.map((event) => event.targetId).reverse()).toEqual(generatedVisits.map((visit) => visit.id));
});

test('a series that starts from an old work order creates no visits in the past', async () => {
  const { owner } = await createCompany();

  await createSeries(owner, { ...buildMorningInterval('2027-01-04'), repeatUntil: '2027-03-08' });

  expect(await listVisitDays(owner)).toEqual(['01-04', '03-01', '03-08']);
});

test('each visit has its own number and calendar event', async () => {
  const { owner } = await createCompany();

  await createSeries(owner, { repeat: 'biweekly', repeatUntil: '2027-03-31' });

  const visits = await listVisits(owner);
  expect(visits.map((visit) => visit.number)).toEqual([1001, 1002, 1003]);
  expect((await owner.get('/calendar-events')).items).toMatchObject(visits.map(({ id, start }) => ({ id, start })));
});

test('concurrent pulls a week later add the next visit once', async () => {
  const { app, owner } = await createCompany();
  await createSeries(owner);
  app.setCurrentTime('2027-03-08T06:00:00Z');

  await runConcurrently(5, () => owner.get('/sync'));

  expect((await listVisitDays(owner)).slice(-3)).toEqual(['04-19', '04-26', '05-03']);
});

test('the pull that generates a visit also brings it to the crew', async () => {
  const { app, owner } = await createCompany();
  const lead = await createEmployee(owner);
  await createSeries(owner, { leadId: lead.member.id });
  const replica = createSyncReplica(lead);
  await replica.pull();
  app.setCurrentTime('2027-03-08T06:00:00Z');

  expect(Object.keys((await replica.pull()).workOrders)).toHaveLength(10);
});

test("a visit that an employee's pull generates has the price, which the employee never gets", async () => {
  const { app, owner } = await createCompany();
  const lead = await createEmployee(owner);
  await createSeries(owner, { leadId: lead.member.id, price: '98765.43' });
  app.setCurrentTime('2027-03-08T06:00:00Z');

  const page = await lead.get('/sync');
  const visits = await listVisits(lead);
  const completedVisit = await lead.post(`/work-orders/${visits.at(-1).id}/complete`);

  expect(JSON.stringify([page, visits, completedVisit])).not.toContain('98765.43');
  expect((await listVisits(owner)).at(-1).price).toBe('98765.43');
});

describe('with a deactivated lead', () => {
  async function createSeriesWithInactiveLead() {
    const { app, owner } = await createCompany();
    const [lead, helper] = [await createEmployee(owner), await createEmployee(owner)];
    const series = await createSeries(owner, { leadId: lead.member.id, helperIds: [helper.member.id] });
    await owner.patch(`/members/${lead.member.id}`, { active: false });
    app.setCurrentTime('2027-03-08T06:00:00Z');
    await owner.get('/sync');
    return { owner, helperId: helper.member.id, series };
  }

  test('new visits go to the helper', async () => {
    const { owner, helperId } = await createSeriesWithInactiveLead();

    expect((await listVisits(owner)).at(-1)).toMatchObject({ leadId: helperId, helperIds: [] });
  });

  test('a new lead keeps the helper on those visits', async () => {
    const { owner, helperId, series } = await createSeriesWithInactiveLead();

    await owner.patch(`/work-order-series/${series.id}`, { fromDate: '2027-03-08', leadId: owner.member.id });

    expect((await listVisits(owner)).at(-1)).toMatchObject({ leadId: owner.member.id, helperIds: [helperId] });
  });
});

test('a series is deleted with its client', async () => {
  const { app, owner } = await createCompany();
  const { clientId } = await createSeries(owner, { repeat: 'monthly' });
  for (const visit of await listVisits(owner)) await owner.delete(`/work-orders/${visit.id}`);
  await owner.delete(`/clients/${clientId}`);
  app.setCurrentTime('2027-03-20T06:00:00Z');

  expect(await createSyncReplica(owner).pull()).not.toHaveProperty('workOrders');
});

test('a visit cannot start a second series', async () => {
  const { owner } = await createCompany();
  await createSeries(owner);
  const [{ id: workOrderId }] = await listVisits(owner);

  const response = await owner.send('POST', '/work-order-series', { workOrderId, repeat: 'weekly' });

  expectApiError(response, 409, 'already_repeats');
});

test('a series cannot stop before it starts', async () => {
  const { owner } = await createCompany();
  const body = { workOrderId: (await createWorkOrder(owner)).id, repeat: 'weekly', repeatUntil: '2027-02-28' };

  expect((await owner.send('POST', '/work-order-series', body)).body.error.fields).toHaveProperty('repeatUntil');
});
