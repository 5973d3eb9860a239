import { expect, test } from 'vitest';
import { createCrew, createOwner, createWorkOrder } from '../../../test/fixtures.js';
import { buildMorningInterval, createDoneWorkOrder, listVisitDays } from '../../../test/seriesFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp } from '../../../test/testApp.js';

const buildMove = ({ id }, date = '2027-03-02') => ({ id, ...buildMorningInterval(date) });

test('a bulk edit gives each work order and its calendar event their own values', async () => {
  const { owner, lead, workOrder } = await createCrew(createTestApp());
  const otherWorkOrder = await createWorkOrder(owner);

  await owner.patch('/work-orders', {
    items: [buildMove(workOrder), { id: otherWorkOrder.id, leadId: lead.member.id }],
  });

  expect((await owner.get('/calendar-events')).items).toMatchObject([
    { id: otherWorkOrder.id, start: otherWorkOrder.start, memberIds: [lead.member.id] },
    { ...buildMove(workOrder), memberIds: [workOrder.leadId, ...workOrder.helperIds] },
  ]);
});

test("a bulk move leaves out work orders that are done, deleted or another company's", async () => {
  const app = createTestApp();
  const { owner, workOrder } = await createCrew(app);
  const doneWorkOrder = await createDoneWorkOrder(owner);
  const deletedWorkOrder = await owner.delete(`/work-orders/${(await createWorkOrder(owner)).id}`);
  const foreignWorkOrder = await createWorkOrder(await createOwner(app));
  const items = [workOrder, doneWorkOrder, deletedWorkOrder, foreignWorkOrder].map((record) => buildMove(record));

  expect(await owner.patch('/work-orders', { items })).toEqual({ updatedIds: [workOrder.id] });
});

test('one invalid item refuses the whole bulk edit', async () => {
  const { owner, workOrder } = await createCrew(createTestApp());
  const invalidItem = { id: (await createWorkOrder(owner)).id, start: '2027-03-05T08:00:00Z' };

  const response = await owner.send('PATCH', '/work-orders', { items: [buildMove(workOrder), invalidItem] });

  expect(response.body.error.fields).toHaveProperty('end');
  expect(await listVisitDays(owner)).toEqual(['03-01', '03-01']);
});

test('a bulk reassignment takes the work order off the phone of a removed member', async () => {
  const { owner, helper, workOrder } = await createCrew(createTestApp());
  const replica = createSyncReplica(helper);
  await replica.pull();

  await owner.patch('/work-orders', { items: [{ id: workOrder.id, helperIds: [] }] });

  expect(await replica.pull()).not.toHaveProperty('workOrders');
});
