import { formatInviteCode } from '@truckside/domain/inviteCodes';
import { addDays } from 'date-fns/addDays';
import { describe, expect, test } from 'vitest';
import { createEmployee, createOwner, createUser, runConcurrently } from '../../../test/fixtures.js';
import { createTestApp, expectApiError, TEST_START_TIME } from '../../../test/testApp.js';

async function createInvite() {
  const app = createTestApp();
  const owner = await createOwner(app);
  const invitee = await owner.post('/members', { name: 'Sam Baker' });
  return { app, owner, invitee, user: await createUser(app) };
}

function sendInviteCode(user, inviteCode) {
  return user.send('POST', '/invites/accept', { inviteCode });
}

function sendInvite(owner) {
  return owner.send('POST', '/members', { name: 'Sam Baker' });
}

describe('invite codes', () => {
  test('an invitee joins as an employee', async () => {
    const { owner, invitee, user } = await createInvite();

    const { body } = await sendInviteCode(user, invitee.inviteCode);

    expect(body).toMatchObject({ company: { id: owner.company.id }, member: { id: invitee.id, role: 'employee' } });
  });

  test('case, spaces and hyphens are ignored', async () => {
    const { invitee, user } = await createInvite();

    expect((await sendInviteCode(user, ` ${formatInviteCode(invitee.inviteCode).toLowerCase()} `)).status).toBe(200);
  });

  test('only one of several concurrent users can redeem a code', async () => {
    const { app, invitee } = await createInvite();
    const users = await runConcurrently(3, () => createUser(app));

    const responses = await Promise.all(users.map((user) => sendInviteCode(user, invitee.inviteCode)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 404, 404]);
  });

  test('the user who redeemed a code can repeat the request', async () => {
    const { invitee, user } = await createInvite();
    const firstResponse = await sendInviteCode(user, invitee.inviteCode);

    expect((await sendInviteCode(user, invitee.inviteCode)).body).toEqual(firstResponse.body);
  });

  test('a member of another company cannot redeem a code', async () => {
    const { app, invitee } = await createInvite();

    expectApiError(await sendInviteCode(await createOwner(app), invitee.inviteCode), 409, 'already_member');
  });

  test('a code expires after 14 days', async () => {
    const { app, invitee, user } = await createInvite();

    app.setCurrentTime(addDays(TEST_START_TIME, 14));

    expectApiError(await sendInviteCode(user, invitee.inviteCode), 404, 'invite_not_found');
  });

  test('deactivation revokes a code', async () => {
    const { owner, invitee, user } = await createInvite();

    await owner.patch(`/members/${invitee.id}`, { active: false });

    expectApiError(await sendInviteCode(user, invitee.inviteCode), 404, 'invite_not_found');
  });

  test('renewal replaces the code', async () => {
    const { owner, invitee, user } = await createInvite();

    const renewedInvitee = await owner.post(`/members/${invitee.id}/renew-invite`);

    expect((await sendInviteCode(user, invitee.inviteCode)).status).toBe(404);
    expect((await sendInviteCode(user, renewedInvitee.inviteCode)).status).toBe(200);
  });

  test('the eleventh attempt is rate-limited', async () => {
    const { invitee, user } = await createInvite();
    await runConcurrently(10, () => sendInviteCode(user, 'WRONG'));

    const response = await sendInviteCode(user, invitee.inviteCode);

    expectApiError(response, 429, 'rate_limited');
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });
});

describe('seat limit', () => {
  test('concurrent invites fill exactly the free seats', async () => {
    const owner = await createOwner(createTestApp());

    const responses = await runConcurrently(6, () => sendInvite(owner));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 201, 201, 201, 402, 402]);
  });

  test('an expired invite frees its seat', async () => {
    const { app, owner } = await createInvite();
    await runConcurrently(3, () => sendInvite(owner));

    app.setCurrentTime(addDays(TEST_START_TIME, 15));

    expect((await sendInvite(owner)).status).toBe(201);
  });

  test('renewing an expired invite needs a seat', async () => {
    const { app, owner, invitee } = await createInvite();
    app.setCurrentTime(addDays(TEST_START_TIME, 15));
    await runConcurrently(4, () => sendInvite(owner));

    expectApiError(await owner.send('POST', `/members/${invitee.id}/renew-invite`), 402, 'seat_limit_reached');
  });

  test('reactivation needs a seat', async () => {
    const owner = await createOwner(createTestApp());
    const memberPath = `/members/${(await createEmployee(owner)).member.id}`;
    await owner.patch(memberPath, { active: false });
    await runConcurrently(4, () => owner.post('/members', { name: 'Sam' }));

    expectApiError(await owner.send('PATCH', memberPath, { active: true }), 402, 'seat_limit_reached');
  });
});
