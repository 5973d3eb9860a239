import { addDays } from 'date-fns/addDays';
import { describe, expect, test } from 'vitest';
import { createApiSession, signInAs } from '../../../dev/apiSession.js';
import {
  createClockActionSender,
  createCrew,
  createEmployee,
  createOwner,
  createUser,
} from '../../../test/fixtures.js';
import { createTestApp, expectApiError, queryRows, TEST_START_TIME } from '../../../test/testApp.js';

describe('sessions', () => {
  test('a new user has no member and no company', async () => {
    expect(await createUser(createTestApp())).toMatchObject({ member: null, company: null });
  });

  test('a returning member gets their company', async () => {
    const owner = await createOwner(createTestApp());

    expect(await signInAs(owner.fetchPath, owner.email)).toMatchObject({
      member: owner.member,
      company: owner.company,
    });
  });

  test('a request with no token is a 401', async () => {
    expectApiError(await createApiSession(createTestApp().fetchPath).send('GET', '/me'), 401, 'unauthenticated');
  });

  test('a user with no company cannot call member routes', async () => {
    const user = await createUser(createTestApp());

    expectApiError(await user.send('GET', '/sync'), 403, 'no_company');
  });

  test('sign-out revokes the token', async () => {
    const user = await createUser(createTestApp());

    await user.post('/auth/sign-out');

    expectApiError(await user.send('GET', '/me'), 401, 'unauthenticated');
  });

  test('a token expires after 90 days without use', async () => {
    const app = createTestApp();
    const user = await createUser(app);

    app.setCurrentTime(addDays(TEST_START_TIME, 91));

    expectApiError(await user.send('GET', '/me'), 401, 'unauthenticated');
  });

  test('using a token extends its life', async () => {
    const app = createTestApp();
    const user = await createUser(app);
    app.setCurrentTime(addDays(TEST_START_TIME, 80));
    await user.get('/me');

    app.setCurrentTime(addDays(TEST_START_TIME, 160));

    expect((await user.send('GET', '/me')).status).toBe(200);
  });

  test('the token itself is not stored', async () => {
    const owner = await createOwner(createTestApp());

    const rows = await queryRows('select * from sessions where user_id = $1', [owner.member.userId]);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(owner.token);
  });
});

describe('account deletion', () => {
  test('the next sign-in is a new user', async () => {
    const employee = await createEmployee(await createOwner(createTestApp()));

    await employee.delete('/me');

    expectApiError(await employee.send('GET', '/me'), 401, 'account_deleted');
    expect((await signInAs(employee.fetchPath, employee.email)).member).toBeNull();
  });

  test('time entries stay with the company', async () => {
    const { owner, helper, workOrder } = await createCrew(createTestApp());
    await createClockActionSender(helper, workOrder.id)('clock_in', '08:00');

    await helper.delete('/me');

    expect((await owner.get('/time-entries')).items).toMatchObject([{ memberId: helper.member.id }]);
  });

  test('an owner with a team must transfer ownership first', async () => {
    const owner = await createOwner(createTestApp());
    await createEmployee(owner);

    expectApiError(await owner.send('DELETE', '/me'), 409, 'owner_must_transfer');
    expect((await owner.get('/me')).member.active).toBe(true);
  });

  test("a sole owner must confirm with the company's name", async () => {
    const owner = await createOwner(createTestApp());

    expectApiError(await owner.send('DELETE', '/me'), 409, 'company_name_mismatch');
    expect((await owner.get('/me')).member.active).toBe(true);
  });

  test("a sole owner's company is deleted too, with its open invites", async () => {
    const owner = await createOwner(createTestApp(), { name: 'Cedar' });
    const { inviteCode } = await owner.post('/members', { name: 'Sam' });

    await owner.delete('/me?companyName=Cedar');

    expectApiError(await owner.send('GET', '/me'), 401, 'account_deleted');
    expect(await queryRows('select from companies where id = $1', [owner.company.id])).toEqual([]);
    const user = await createUser(owner);
    expectApiError(await user.send('POST', '/invites/accept', { inviteCode }), 404, 'invite_not_found');
  });
});
