import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCrew, createOwner, createWorkOrder } from '../../test/fixtures.js';
import { startProductionServer } from '../../test/serverProcess.js';
import { createRealTimeTestApp, createTestApp, queryRows } from '../../test/testApp.js';
import { openTestSocket, startLoopbackServer } from '../../test/testSocket.js';

/** Connects the lead and the helper, each joined to the company thread and the work order's. */
async function connectCrew(app = createTestApp()) {
  const server = await startLoopbackServer(app);
  const crew = await createCrew(app);
  const leadPeer = await openTestSocket(server, crew.lead);
  const helperPeer = await openTestSocket(server, crew.helper);
  for (const peer of [leadPeer, helperPeer]) await peer.joinThreads('company', crew.workOrder.id);
  return { app, ...crew, leadPeer, helperPeer };
}

/** Returns the texts that `peer` has received. Delivery is ordered, so a sentinel message shows that none is in transit. */
async function listReceivedTexts(owner, peer) {
  const sentinel = await owner.post('/messages', { threadId: 'company', text: 'Sentinel' });
  let frames = [];
  while (frames.at(-1)?.id !== sentinel.id) frames = await peer.waitForFrames('message', frames.length + 1);
  return frames.slice(0, -1).map((frame) => frame.text);
}

describe('a message frame', () => {
  test('is stored, and reaches the sender and the thread', async () => {
    const { owner, lead, workOrder, leadPeer, helperPeer } = await connectCrew();

    leadPeer.sendFrame({ type: 'message', threadId: workOrder.id, text: 'On my way', photoIds: [] });

    const frames = await helperPeer.waitForFrames('message');
    const { items } = await owner.get(`/messages?threadId=${workOrder.id}`);
    expect(items).toMatchObject([{ senderId: lead.member.id, text: 'On my way' }]);
    expect(frames).toEqual([{ type: 'message', ...items[0] }]);
    expect(await listReceivedTexts(owner, leadPeer)).toEqual(['On my way']);
  });

  test('reaches a socket on another server process', async () => {
    const { owner, leadPeer } = await connectCrew(createRealTimeTestApp());
    const remotePeer = await openTestSocket(await startProductionServer(), owner);
    await remotePeer.joinThreads('company');

    leadPeer.sendFrame({ type: 'message', threadId: 'company', text: 'Rain after 3' });

    expect(await remotePeer.waitForFrames('message')).toMatchObject([{ text: 'Rain after 3' }]);
  });

  test('is delivered once when it is resent on the socket and by POST', async () => {
    const { owner, lead, leadPeer, helperPeer } = await connectCrew();
    const fields = { id: randomUUID(), threadId: 'company', text: 'Gate code is 4410' };

    leadPeer.sendFrame({ type: 'message', ...fields });
    leadPeer.sendFrame({ type: 'message', ...fields });
    await leadPeer.waitForFrames('message', 2);
    await lead.post('/messages', fields);

    expect(await listReceivedTexts(owner, helperPeer)).toEqual([fields.text]);
  });

  test('keeps its order in a burst', async () => {
    const { leadPeer, helperPeer } = await connectCrew();
    const texts = Array.from({ length: 30 }, (_, index) => `Message ${index}`);

    for (const text of texts) leadPeer.sendFrame({ type: 'message', threadId: 'company', text });

    expect((await helperPeer.waitForFrames('message', texts.length)).map((frame) => frame.text)).toEqual(texts);
  });
});

describe('access', () => {
  test('a member taken off a work order stops receiving its messages', async () => {
    const { owner, workOrder, leadPeer, helperPeer } = await connectCrew();

    await owner.patch(`/work-orders/${workOrder.id}`, { helperIds: [] });
    await owner.post('/messages', { threadId: workOrder.id, text: 'Crew only' });

    expect(await leadPeer.waitForFrames('message')).toMatchObject([{ text: 'Crew only' }]);
    expect(await listReceivedTexts(owner, helperPeer)).toEqual([]);
  });

  test('a deactivated member receives no message, even when the change event was lost', async () => {
    const { owner, helper, helperPeer } = await connectCrew();

    await queryRows('update members set active = false where id = $1', [helper.member.id]);
    await owner.post('/messages', { threadId: 'company', text: 'New gate code' });
    await helperPeer.waitForClose();

    expect(helperPeer.listFrames('message')).toEqual([]);
  });

  test("another company's thread is not delivered", async () => {
    const { app, owner, helperPeer } = await connectCrew();

    await (await createOwner(app)).post('/messages', { threadId: 'company', text: 'Other company' });

    expect(await listReceivedTexts(owner, helperPeer)).toEqual([]);
  });

  test.each(['join', 'message'])("a %s frame for another crew's thread is refused", async (type) => {
    const { owner, helperPeer } = await connectCrew();
    const id = randomUUID();

    helperPeer.sendFrame({ type, id, threadId: (await createWorkOrder(owner)).id, text: 'Hello' });

    expect(await helperPeer.waitForFrames('error')).toMatchObject([{ id, code: 'not_found' }]);
  });
});

test.each([
  ['{"type":', 'malformed_request'],
  ['null', 'invalid_input'],
  ['{"type":"constructor"}', 'invalid_input'],
  ['{"type":"join","threadId":7}', 'invalid_input'],
  ['{"type":"message","threadId":"company","text":"a\\u0000"}', 'invalid_input'],
])('the frame %s gets the error %s, and the socket stays open', async (json, code) => {
  const { helperPeer } = await connectCrew();

  helperPeer.socket.send(json);
  await helperPeer.waitForPong();

  expect(helperPeer.listFrames('error')).toMatchObject([{ code }]);
});
