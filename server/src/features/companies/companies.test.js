import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { COMPANY_FIELDS, createEmployee, createOwner, createUser, runConcurrently } from '../../../test/fixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

test('the creator becomes the owner of a free company', async () => {
  const { member, company } = await createOwner(createTestApp());

  expect(member).toMatchObject({ name: 'Maya Ortiz', role: 'owner', active: true });
  expect(company).toMatchObject({
    planTier: 'free',
    seatLimit: 5,
    aiQuotaMonthly: 200,
    storageQuotaBytes: 500_000_000,
  });
});

test('repeated creation with one id returns one company', async () => {
  const user = await createUser(createTestApp());
  const id = randomUUID();

  const memberships = await runConcurrently(3, () => user.post('/companies', { ...COMPANY_FIELDS, id }));

  expect(memberships).toEqual(Array(3).fill(memberships[0]));
});

test('an active member cannot create a second company', async () => {
  const owner = await createOwner(createTestApp());

  expectApiError(await owner.send('POST', '/companies', COMPANY_FIELDS), 409, 'already_member');
});

test('companies with one name get different slugs', async () => {
  const first = await createOwner(createTestApp(), { name: 'Jardín Muñoz & Hijos' });
  const second = await createOwner(createTestApp(), { name: 'Jardín Muñoz & Hijos' });

  expect(first.company.slug).toBe('jardin-munoz-hijos');
  expect(second.company.slug).toMatch(/^jardin-munoz-hijos-\w+$/);
});

test('an update changes only the given fields', async () => {
  const owner = await createOwner(createTestApp());

  expect(await owner.patch('/company', { city: 'Salem' })).toEqual({ ...owner.company, city: 'Salem' });
});

test.each([{ timeZone: 'Mars/Olympus' }, { country: 'ZZ' }, { currency: 'dollars' }])(
  '%j is refused',
  async (changes) => {
    const owner = await createOwner(createTestApp());

    expectApiError(await owner.send('PATCH', '/company', changes), 422, 'invalid_input');
  },
);

test('an employee cannot change the profile', async () => {
  const employee = await createEmployee(await createOwner(createTestApp()));

  expectApiError(await employee.send('PATCH', '/company', { name: 'Mine' }), 403, 'forbidden');
});
