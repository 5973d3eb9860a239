import { addDays } from 'date-fns/addDays';
import { describe, expect, test } from 'vitest';
import {
  createClient,
  createClockActionSender,
  createCrew,
  createOwner,
  createWorkOrder,
  runConcurrently,
} from '../../../test/fixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, queryRows, TEST_START_TIME } from '../../../test/testApp.js';
import { SYNC_PAGE_SIZE } from './changes.js';

function insertClientsInOneVersion(companyId, clientCount) {
  return queryRows(
    `insert into clients (company_id, id, name, created_at, sync_version)
     select $1, gen_random_uuid(), 'Client ' || index, now(), 1 from generate_series(1, $2::int) index`,
    [companyId, clientCount],
  );
}

describe('incremental pull', () => {
  test('is empty when nothing changed', async () => {
    const owner = await createOwner(createTestApp());
    const { cursor } = await owner.get('/sync');

    const page = await owner.get(`/sync?cursor=${cursor}`);

    expect(page).toEqual({ cursor, hasMore: false, reset: false, records: {}, deletedIds: {} });
  });

  test('returns only changed records and deleted ids', async () => {
    const owner = await createOwner(createTestApp());
    const [editedClient, deletedClient] = await runConcurrently(3, () => createClient(owner));
    const { cursor } = await owner.get('/sync');
    const expectedClient = await owner.patch(`/clients/${editedClient.id}`, { name: 'Elm' });
    await owner.delete(`/clients/${deletedClient.id}`);

    expect(await owner.get(`/sync?cursor=${cursor}`)).toMatchObject({
      reset: false,
      records: { clients: [expectedClient] },
      deletedIds: { clients: [deletedClient.id] },
    });
  });

  test('misses no record while writers run concurrently', async () => {
    const owner = await createOwner(createTestApp());
    const replica = createSyncReplica(owner);
    let isWriting = true;
    const writesPromise = runConcurrently(8, async () => {
      for (let index = 0; index < 10; index += 1) await createClient(owner);
    }).finally(() => (isWriting = false));

    while (isWriting) await replica.pull();
    await writesPromise;

    expect(Object.keys((await replica.pull()).clients)).toHaveLength(80);
  });
});

describe('paging', () => {
  test('loses no part of a version that spans pages', async () => {
    const owner = await createOwner(createTestApp());
    await insertClientsInOneVersion(owner.company.id, SYNC_PAGE_SIZE + 10);

    expect(Object.keys((await createSyncReplica(owner).pull()).clients)).toHaveLength(SYNC_PAGE_SIZE + 10);
  });

  test('a deletion between pages arrives before the pull ends', async () => {
    const owner = await createOwner(createTestApp());
    await insertClientsInOneVersion(owner.company.id, SYNC_PAGE_SIZE + 10);
    let page = await owner.get('/sync');
    const deletedId = page.records.clients[0].id;

    await owner.delete(`/clients/${deletedId}`);
    while (page.hasMore) page = await owner.get(`/sync?cursor=${page.cursor}`);

    expect(page.deletedIds.clients).toEqual([deletedId]);
  });
});

describe('reset', () => {
  test('follows an unreadable cursor', async () => {
    const owner = await createOwner(createTestApp());

    expect((await owner.get('/sync?cursor=abc')).reset).toBe(true);
  });

  test("follows another member's cursor", async () => {
    const { owner, helper } = await createCrew(createTestApp());
    const { cursor } = await helper.get('/sync');

    expect((await owner.get(`/sync?cursor=${cursor}`)).reset).toBe(true);
  });

  test('happens once a week', async () => {
    const app = createTestApp();
    const owner = await createOwner(app);
    const { cursor } = await owner.get('/sync');

    app.setCurrentTime(addDays(TEST_START_TIME, 8));

    expect((await owner.get(`/sync?cursor=${cursor}`)).reset).toBe(true);
  });

  test('follows a database restore, even after new writes pass the old version', async () => {
    const owner = await createOwner(createTestApp());
    await createClient(owner);
    const { cursor } = await owner.get('/sync');
    await queryRows('delete from mutations where company_id = $1 and sync_version > 1', [owner.company.id]);
    await queryRows('update companies set sync_version = 1 where id = $1', [owner.company.id]);

    await runConcurrently(2, () => createClient(owner));

    expect((await owner.get(`/sync?cursor=${cursor}`)).reset).toBe(true);
  });
});

describe('working set', () => {
  async function createOldWorkOrder() {
    const app = createTestApp();
    const { owner, helper, workOrder } = await createCrew(app);
    const sendAction = createClockActionSender(helper, workOrder.id);
    await sendAction('clock_in', '08:00');
    await sendAction('clock_out', '12:00');
    await helper.post(`/work-orders/${workOrder.id}/notes`, { text: 'Done.' });
    await owner.post(`/work-orders/${workOrder.id}/complete`);
    app.setCurrentTime(addDays(TEST_START_TIME, 46));
    return { owner, workOrder };
  }

  test('leaves out a work order closed over 45 days ago, with its notes and hours', async () => {
    const { owner } = await createOldWorkOrder();

    const { workOrders, workOrderNotes, timeEntries } = await createSyncReplica(owner).pull();

    expect([workOrders, workOrderNotes, timeEntries]).toEqual([undefined, undefined, undefined]);
  });

  test('reopening an old work order brings its notes and hours', async () => {
    const { owner, workOrder } = await createOldWorkOrder();
    const replica = createSyncReplica(owner);
    await replica.pull();

    await owner.post(`/work-orders/${workOrder.id}/reopen`);

    const { workOrderNotes, timeEntries } = await replica.pull();
    expect(Object.values(workOrderNotes)).toMatchObject([{ text: 'Done.' }]);
    expect(Object.values(timeEntries)).toMatchObject([{ workedHours: '4.00' }]);
  });
});

describe("a helper's replica equals a fresh pull", () => {
  test.each([
    [
      'a new assignment',
      ({ owner, helper, client }) => createWorkOrder(owner, { clientId: client.id, leadId: helper.member.id }),
    ],
    [
      'joining a work order',
      ({ owner, helper, otherPath }) => owner.patch(otherPath, { helperIds: [helper.member.id] }),
    ],
    ['leaving a work order', ({ owner, path }) => owner.patch(path, { helperIds: [] })],
    ['a change of client', ({ owner, path, client }) => owner.patch(path, { clientId: client.id })],
    ['a deleted work order', ({ owner, path }) => owner.delete(path)],
    ['a promotion', ({ owner, helper }) => owner.patch(`/members/${helper.member.id}`, { role: 'admin' })],
  ])('after %s', async (description, applyChange) => {
    const { owner, helper, workOrder } = await createCrew(createTestApp());
    const client = await createClient(owner, { name: 'Elm Laundry' });
    const path = `/work-orders/${workOrder.id}`;
    const otherPath = `/work-orders/${(await createWorkOrder(owner)).id}`;
    for (const notePath of [path, otherPath]) await owner.post(`${notePath}/notes`, { text: 'Side gate.' });
    const replica = createSyncReplica(helper);
    const recordsBefore = structuredClone(await replica.pull());

    await applyChange({ owner, helper, client, path, otherPath });

    const recordsAfter = await replica.pull();
    expect(recordsAfter).not.toEqual(recordsBefore);
    expect(recordsAfter).toEqual(await createSyncReplica(helper).pull());
  });
});
