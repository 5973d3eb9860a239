import { addDays } from 'date-fns/addDays';
import { describe, expect, test } from 'vitest';
import { createCrew, createWorkOrder } from '../../../test/fixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError, TEST_START_TIME } from '../../../test/testApp.js';

const postMessage = (session, text, fields) => session.post('/messages', { threadId: 'company', text, ...fields });
const listTexts = (messages = {}) => Object.values(messages).map((message) => message.text);
const pullTexts = async (session) => listTexts((await createSyncReplica(session).pull()).messages);

describe('sending', () => {
  test.each([
    ['blank text with no photo', ' \n'],
    ['text over 10,000 characters', 'x'.repeat(10_001)],
  ])('refuses %s', async (description, text) => {
    const { helper } = await createCrew(createTestApp());

    expectApiError(await helper.send('POST', '/messages', { threadId: 'company', text }), 422, 'invalid_input');
  });

  test("refuses the id of another member's message", async () => {
    const { lead, helper } = await createCrew(createTestApp());
    const { id } = await postMessage(lead, 'First');

    const response = await helper.send('POST', '/messages', { id, threadId: 'company', text: 'Second' });

    expectApiError(response, 409, 'id_in_use');
  });

  test('a message written at 09:00 and delivered at 11:00 is pulled once after a 10:00 message', async () => {
    const app = createTestApp();
    const { owner, lead, helper } = await createCrew(app);
    app.setCurrentTime('2027-03-02T10:00:00Z');
    await postMessage(owner, 'Ten');
    const { cursor } = await helper.get('/sync');
    app.setCurrentTime('2027-03-02T11:00:00Z');
    await postMessage(lead, 'Nine', { sentAt: '2027-03-02T09:00:00Z' });

    const page = await helper.get(`/sync?cursor=${cursor}`);

    expect(page.records.messages).toMatchObject([{ text: 'Nine', sentAt: '2027-03-02T09:00:00.000Z' }]);
    expect((await helper.get(`/sync?cursor=${page.cursor}`)).records).toEqual({});
  });
});

describe('listing', () => {
  test('pages through one thread, last received first', async () => {
    const { lead, workOrder } = await createCrew(createTestApp());
    for (const text of ['One', 'Two', 'Three']) await postMessage(lead, text);
    await postMessage(lead, 'Other thread', { threadId: workOrder.id });

    const firstPage = await lead.get('/messages?threadId=company&limit=2');
    const secondPage = await lead.get(`/messages?threadId=company&cursor=${firstPage.nextCursor}`);

    expect([listTexts(firstPage.items), listTexts(secondPage.items)]).toEqual([['Three', 'Two'], ['One']]);
  });

  test('starts before beforeSequence', async () => {
    const { lead } = await createCrew(createTestApp());
    await postMessage(lead, 'One');
    const { sequence } = await postMessage(lead, 'Two');

    const { items } = await lead.get(`/messages?threadId=company&beforeSequence=${sequence}`);

    expect(listTexts(items)).toEqual(['One']);
  });

  test("an employee gets nothing of another crew's thread", async () => {
    const { owner, helper } = await createCrew(createTestApp());
    const { id: threadId } = await createWorkOrder(owner);
    await postMessage(owner, 'Office only', { threadId });

    expectApiError(await helper.send('GET', `/messages?threadId=${threadId}`), 404, 'not_found');
    expect(await pullTexts(helper)).toEqual([]);
  });

  test("the working set drops old company messages, and keeps an open work order's", async () => {
    const app = createTestApp();
    const { lead, workOrder } = await createCrew(app);
    await postMessage(lead, 'Company');
    await postMessage(lead, 'Work order', { threadId: workOrder.id });

    app.setCurrentTime(addDays(TEST_START_TIME, 46));

    expect(await pullTexts(lead)).toEqual(['Work order']);
  });

  test('deleting a work order removes its thread from every phone', async () => {
    const { owner, helper, workOrder } = await createCrew(createTestApp());
    await postMessage(helper, 'Company');
    await postMessage(helper, 'Work order', { threadId: workOrder.id });
    const replicas = [owner, helper].map(createSyncReplica);
    for (const replica of replicas) await replica.pull();

    await owner.delete(`/work-orders/${workOrder.id}`);

    for (const replica of replicas) expect(listTexts((await replica.pull()).messages)).toEqual(['Company']);
  });
});

describe('a read marker', () => {
  const postReadMarker = (session, lastReadSequence) =>
    session.post('/read-markers', { threadId: 'company', lastReadSequence });

  test('syncs only to its own member', async () => {
    const { owner, helper } = await createCrew(createTestApp());

    const readMarker = await postReadMarker(helper, (await postMessage(owner, 'One')).sequence);

    expect((await createSyncReplica(helper).pull()).readMarkers).toEqual({ [readMarker.id]: readMarker });
    expect((await createSyncReplica(owner).pull()).readMarkers).toBeUndefined();
  });

  test('never decreases', async () => {
    const { owner, helper } = await createCrew(createTestApp());
    const { sequence } = await postMessage(owner, 'One');
    await postReadMarker(helper, sequence);

    expect((await postReadMarker(helper, sequence - 1)).lastReadSequence).toBe(sequence);
  });

  test('cannot cover future messages', async () => {
    const { owner, helper } = await createCrew(createTestApp());

    const { lastReadSequence } = await postReadMarker(helper, 1_000_000);

    expect((await postMessage(owner, 'One')).sequence).toBeGreaterThan(lastReadSequence);
  });
});
