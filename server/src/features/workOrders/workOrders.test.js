import { describe, expect, test } from 'vitest';
import {
  createClient,
  createClockActionSender,
  createCrew,
  createEmployee,
  createOwner,
  createWorkOrder,
  runConcurrently,
} from '../../../test/fixtures.js';
import { createTestApp, expectApiError, queryRows } from '../../../test/testApp.js';

async function createScheduledWorkOrder() {
  const crew = await createCrew(createTestApp());
  return { ...crew, path: `/work-orders/${crew.workOrder.id}` };
}

describe('scheduling', () => {
  test('concurrent work orders get consecutive numbers', async () => {
    const owner = await createOwner(createTestApp());

    const workOrders = await runConcurrently(4, () => createWorkOrder(owner));

    expect(workOrders.map((workOrder) => workOrder.number).sort()).toEqual([1001, 1002, 1003, 1004]);
  });

  test("the address defaults to the client's", async () => {
    expect((await createScheduledWorkOrder()).workOrder.address).toBe('418 Alder St');
  });

  test('a start after the stored end is refused', async () => {
    const { owner, path } = await createScheduledWorkOrder();

    expectApiError(await owner.send('PATCH', path, { start: '2027-03-01T08:00:00-05:00' }), 422, 'invalid_input');
  });

  test('a helper who becomes the lead is no longer a helper', async () => {
    const { owner, helper, path } = await createScheduledWorkOrder();

    expect((await owner.patch(path, { leadId: helper.member.id })).helperIds).toEqual([]);
  });

  test("another company's member cannot be assigned", async () => {
    const { owner, path } = await createScheduledWorkOrder();
    const otherOwner = await createOwner(createTestApp());

    expectApiError(await owner.send('PATCH', path, { helperIds: [otherOwner.member.id] }), 422, 'member_unavailable');
  });

  test("another company's client cannot be assigned", async () => {
    const { owner, path } = await createScheduledWorkOrder();
    const otherClient = await createClient(await createOwner(createTestApp()));

    expectApiError(await owner.send('PATCH', path, { clientId: otherClient.id }), 404, 'not_found');
  });

  test('a work order whose lead was deactivated can still be edited', async () => {
    const { owner, lead, path } = await createScheduledWorkOrder();
    await owner.patch(`/members/${lead.member.id}`, { active: false });

    expect((await owner.patch(path, { title: 'Valve repair' })).title).toBe('Valve repair');
  });

  test('a work order with hours cannot be deleted', async () => {
    const { owner, helper, workOrder, path } = await createScheduledWorkOrder();
    await createClockActionSender(helper, workOrder.id)('clock_in', '08:00');

    expectApiError(await owner.send('DELETE', path), 409, 'work_order_has_hours');
  });

  test('create, update and delete each write an activity event', async () => {
    const { owner, workOrder, path } = await createScheduledWorkOrder();
    await owner.patch(path, { title: 'Valve repair' });
    await owner.delete(path);

    const rows = await queryRows(
      'select type, summary from activity_events where target_id = $1 order by sync_version',
      [workOrder.id],
    );

    expect(rows).toEqual([
      { type: 'work_order.created', summary: '#1001 Irrigation repair' },
      { type: 'work_order.updated', summary: '#1001 Valve repair' },
      { type: 'work_order.deleted', summary: '#1001 Valve repair' },
    ]);
  });
});

describe('list', () => {
  test('an employee gets only assigned work orders', async () => {
    const { owner, helper, workOrder } = await createScheduledWorkOrder();
    await createWorkOrder(owner);

    expect((await helper.get('/work-orders')).items).toEqual([{ ...workOrder, price: undefined }]);
  });

  test("the memberId filter does not reveal another member's work orders", async () => {
    const { owner, helper } = await createScheduledWorkOrder();
    await createWorkOrder(owner);

    expect((await helper.get(`/work-orders?memberId=${owner.member.id}`)).items).toEqual([]);
  });

  test('search terms can span the client and the title', async () => {
    const { owner, workOrder } = await createScheduledWorkOrder();
    await createWorkOrder(owner, { title: 'Mowing' });

    expect((await owner.get('/work-orders?query=harbor+irrigation')).items).toEqual([workOrder]);
  });
});

describe('status', () => {
  test('the lead can complete', async () => {
    const { lead, path } = await createScheduledWorkOrder();

    expect((await lead.post(`${path}/complete`)).status).toBe('done');
  });

  test('a helper cannot complete', async () => {
    const { helper, path } = await createScheduledWorkOrder();

    expectApiError(await helper.send('POST', `${path}/complete`), 403, 'not_lead');
  });

  test('a second completion succeeds and changes nothing', async () => {
    const { owner, lead, path } = await createScheduledWorkOrder();
    const completedWorkOrder = await owner.post(`${path}/complete`);

    expect(await lead.post(`${path}/complete`)).toEqual({ ...completedWorkOrder, price: undefined });
  });

  test('a cancelled work order cannot be completed', async () => {
    const { owner, lead, path } = await createScheduledWorkOrder();
    await owner.post(`${path}/cancel`);

    expectApiError(await lead.send('POST', `${path}/complete`), 409, 'work_order_closed');
  });

  test('a work order with no hours reopens as scheduled', async () => {
    const { owner, path } = await createScheduledWorkOrder();
    await owner.post(`${path}/cancel`);

    expect(await owner.post(`${path}/reopen`)).toMatchObject({ status: 'scheduled', closedAt: null });
  });

  test('a work order with hours reopens as in progress', async () => {
    const { owner, helper, workOrder, path } = await createScheduledWorkOrder();
    await createClockActionSender(helper, workOrder.id)('clock_in', '08:00');
    await owner.post(`${path}/complete`);

    expect((await owner.post(`${path}/reopen`)).status).toBe('in_progress');
  });
});

describe('crew notes', () => {
  test('a note keeps its author and original time', async () => {
    const { owner, helper, path } = await createScheduledWorkOrder();
    const fields = { text: 'Shut-off sticks.', writtenAt: '2027-03-01T09:14:00.000Z' };

    await helper.post(`${path}/notes`, fields);

    expect((await owner.get(`${path}/notes`)).items).toMatchObject([{ ...fields, authorId: helper.member.id }]);
  });

  test('an employee outside the crew cannot add a note', async () => {
    const { owner, path } = await createScheduledWorkOrder();
    const otherEmployee = await createEmployee(owner);

    expectApiError(await otherEmployee.send('POST', `${path}/notes`, { text: 'Hello' }), 404, 'not_found');
  });
});
