import { ACCESS_ENDED_CLOSE_CODE } from '@truckside/domain/socketProtocol';
import { afterEach, describe, expect, test } from 'vitest';
import { FRAME_TYPES } from '../../src/realtime/incomingFrames.js';
import { openTestSocket, startLoopbackServer } from '../testSocket.js';
import { inferSchema, listBadInputs } from './badValues.js';
import { buildBrokenJsonBodies } from './brokenBodies.js';
import { CREW_AND_ADMINS, MEMBERS } from './callers.js';
import { listSchemaFields, NEW_ID } from './operations.js';
import { createSeededServer } from './seededServer.js';

const CONNECTED_CALLERS = [...MEMBERS, 'foreignOwner'];

const { server, seeds, restoreSnapshot, getChecksums } = await createSeededServer({ companyCount: 2 });
const [seed, foreignSeed] = seeds;
const sessions = { ...seed.sessions, foreignOwner: foreignSeed.sessions.owner };
const threadId = seed.workOrder.id;

const frameCases = {
  ping: { callers: CONNECTED_CALLERS, fields: { id: NEW_ID } },
  join: { callers: CREW_AND_ADMINS, fields: { threadId } },
  message: {
    callers: CREW_AND_ADMINS,
    fields: { threadId, text: 'On my way', photoIds: [NEW_ID], sentAt: '2027-03-01T17:00:00Z' },
  },
};

async function openSockets(callerNames) {
  const loopbackServer = await startLoopbackServer(server);
  return Promise.all(callerNames.map((callerName) => openTestSocket(loopbackServer, sessions[callerName])));
}

/** Sends `data`, and returns the code of the error frame that answers it, if any. */
async function sendAndGetErrorCode(peer, data) {
  const previousErrorCount = peer.listFrames('error').length;
  peer.socket.send(data);
  // A ping frame in `data` would also get a pong, so the error of a join without threadId marks the end instead.
  peer.sendFrame({ type: 'join', id: `end-${previousErrorCount}` });
  const [firstError] = (await peer.waitForFrames('error', previousErrorCount + 1)).slice(previousErrorCount);
  if (firstError.id === `end-${previousErrorCount}`) return undefined;
  await peer.waitForFrames('error', previousErrorCount + 2);
  return firstError.code;
}

afterEach(restoreSnapshot);

test('every frame type has a case', () => {
  expect(Object.keys(frameCases), 'Add the type to frameCases in this file').toEqual(FRAME_TYPES);
});

test.each([
  ['anonymous', '401'],
  ['newUser', '403'],
  ['deactivatedAdmin', '403'],
])('the handshake refuses %s with status %s', async (callerName, status) => {
  await expect(openSockets([callerName])).rejects.toThrow(status);
});

describe.each(Object.entries(frameCases))('a %s frame', (type, { callers, fields }) => {
  const frame = { type, ...fields };

  test('is accepted from its callers', async () => {
    for (const peer of await openSockets(callers)) {
      expect(await sendAndGetErrorCode(peer, JSON.stringify(frame))).toBeUndefined();
    }
  });

  test('has no server error when it is malformed', async () => {
    const [peer] = await openSockets(['owner']);
    const badInputs = listBadInputs(frame, listSchemaFields(inferSchema({ id: NEW_ID, ...frame }), []), {
      seedText: type,
    });
    const payloads = [
      ...badInputs.map(({ input = null, description }) => [description, JSON.stringify(input)]),
      ...Object.entries(buildBrokenJsonBodies(frame)),
    ];

    for (const [description, data] of payloads) {
      expect.soft(await sendAndGetErrorCode(peer, data), description).not.toBe('internal_error');
    }
  });

  const refusedCallers = CONNECTED_CALLERS.filter((callerName) => !callers.includes(callerName));
  if (refusedCallers.length === 0) return;

  test('is refused from every other caller, and changes nothing', async () => {
    const initialChecksums = await getChecksums(seed.company.id);

    for (const peer of await openSockets(refusedCallers)) {
      expect(await sendAndGetErrorCode(peer, JSON.stringify(frame))).toBe('not_found');
    }

    expect(await getChecksums(seed.company.id)).toEqual(initialChecksums);
  });

  test('closes the socket of a member who was deactivated after connecting, and changes nothing', async () => {
    const [peer] = await openSockets(['admin']);
    // A direct update publishes no event, so only the frame's own check can close the socket.
    await server.dependencies.database.pool.query('update members set active = false where id = $1', [
      sessions.admin.member.id,
    ]);
    const initialChecksums = await getChecksums(seed.company.id);

    peer.sendFrame(frame);

    expect(await peer.waitForClose()).toBe(ACCESS_ENDED_CLOSE_CODE);
    expect(await getChecksums(seed.company.id)).toEqual(initialChecksums);
  });
});

test('each socket receives the messages of the threads that its member may read', async () => {
  const peers = await openSockets(CONNECTED_CALLERS);
  await Promise.all(peers.map((peer) => peer.joinThreads('company', threadId)));
  const getExpectedTexts = (callerName) => {
    if (callerName === 'foreignOwner') return ['foreign'];
    return CREW_AND_ADMINS.includes(callerName) ? ['crew', 'company'] : ['company'];
  };

  await sessions.lead.post('/messages', { threadId, text: 'crew' });
  await sessions.lead.post('/messages', { threadId: 'company', text: 'company' });
  await peers[0].waitForFrames('message', 2);
  await sessions.foreignOwner.post('/messages', { threadId: 'company', text: 'foreign' });

  for (const [index, callerName] of CONNECTED_CALLERS.entries()) {
    const expectedTexts = getExpectedTexts(callerName);
    const frames = await peers[index].waitForFrames('message', expectedTexts.length);
    expect(
      frames.map(({ text }) => text),
      callerName,
    ).toEqual(expectedTexts);
  }
});
