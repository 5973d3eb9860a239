import { expect, test } from 'vitest';
import { createCrew, createEmployee, createWorkOrder } from '../../../test/fixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';
import { executeMutation } from '../../db/executeMutation.js';
import { updateRows } from '../../db/records.js';
import { createRequestContext } from '../../requestContext.js';
import { workOrders } from '../workOrders/tables.js';
import { upsertWorkOrderEvents } from './workOrderEvents.js';

/** `pullEvents` syncs the phone of an employee who is not on the crew. */
async function createObservedCrew(app = createTestApp()) {
  const crew = await createCrew(app);
  const replica = createSyncReplica(await createEmployee(crew.owner));
  const pullEvents = async () => Object.values((await replica.pull()).calendarEvents ?? {});
  await pullEvents();
  return { ...crew, pullEvents, path: `/work-orders/${crew.workOrder.id}` };
}

test("an employee gets the title, time and crew of another crew's work order, and not its notes", async () => {
  const { owner, lead, helper, workOrder, path, pullEvents } = await createObservedCrew();
  const { id, title, start, end } = workOrder;

  await owner.patch(path, { notes: 'Gate code 4412' });

  expect(await pullEvents()).toMatchObject([
    { workOrderId: id, title, start, end, memberIds: [lead.member.id, helper.member.id], notes: '' },
  ]);
});

test('the event follows an edit', async () => {
  const { owner, lead, path, pullEvents } = await createObservedCrew();

  await owner.patch(path, { title: 'Mowing', end: '2027-03-02T12:00:00Z', helperIds: [] });

  expect(await pullEvents()).toMatchObject([
    { title: 'Mowing', end: '2027-03-02T12:00:00.000Z', memberIds: [lead.member.id] },
  ]);
});

test.each([
  ['DELETE', ''],
  ['POST', '/cancel'],
])('%s /work-orders/{id}%s removes the event', async (method, suffix) => {
  const { owner, path, pullEvents } = await createObservedCrew();

  await owner.send(method, path + suffix);

  expect(await pullEvents()).toEqual([]);
});

test('reopening a cancelled work order restores its event', async () => {
  const { owner, workOrder, path, pullEvents } = await createObservedCrew();
  await owner.post(`${path}/cancel`);
  await pullEvents();

  await owner.post(`${path}/reopen`);

  expect(await pullEvents()).toMatchObject([{ workOrderId: workOrder.id }]);
});

test("a work order's event cannot be edited", async () => {
  const { owner, workOrder } = await createObservedCrew();

  expectApiError(
    await owner.send('PATCH', `/calendar-events/${workOrder.id}`, { title: 'Mowing' }),
    409,
    'work_order_event',
  );
});

test("one call updates the events of all the company's matching work orders", async () => {
  const app = createTestApp();
  const { owner, pullEvents } = await createObservedCrew(app);
  await createWorkOrder(owner);

  await executeMutation({ ...createRequestContext(app.dependencies), companyId: owner.company.id }, async (context) => {
    await updateRows(context, workOrders, undefined, { title: 'Rain day' });
    await upsertWorkOrderEvents(context);
  });

  expect(await pullEvents()).toMatchObject([{ title: 'Rain day' }, { title: 'Rain day' }]);
});

test("an admin's pull has the work order instead of its event", async () => {
  const { owner, workOrder } = await createCrew(createTestApp());

  const records = await createSyncReplica(owner).pull();

  expect(Object.keys(records.workOrders)).toEqual([workOrder.id]);
  expect(records.calendarEvents).toBeUndefined();
});

test("an admin's pull has the tombstone of a deleted work order's event", async () => {
  const { owner, workOrder } = await createCrew(createTestApp());
  const { cursor } = await owner.get('/sync');

  await owner.delete(`/work-orders/${workOrder.id}`);

  expect((await owner.get(`/sync?cursor=${cursor}`)).deletedIds.calendarEvents).toEqual([workOrder.id]);
});
