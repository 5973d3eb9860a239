import { describe, expect, test } from 'vitest';
import { createClient, createCrew, createOwner } from '../../../test/fixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

function getNames({ items }) {
  return items.map((client) => client.name);
}

test('a client needs only a name', async () => {
  const owner = await createOwner(createTestApp());

  expect(await owner.post('/clients', { name: ' Elm Laundry ' })).toMatchObject({ name: 'Elm Laundry', phone: null });
});

test('a phone number is stored in E.164 form', async () => {
  const owner = await createOwner(createTestApp());

  expect((await createClient(owner, { phone: '(503) 555-0142' })).phone).toBe('+15035550142');
});

test('an incomplete phone number is refused by field', async () => {
  const owner = await createOwner(createTestApp());

  const response = await owner.send('POST', '/clients', { name: 'Elm', phone: '555-01' });

  expect(Object.keys(response.body.error.fields)).toEqual(['phone']);
});

test('an update changes only the given fields', async () => {
  const owner = await createOwner(createTestApp());
  const client = await createClient(owner, { additionalAddresses: ['9 River Rd'] });

  expect(await owner.patch(`/clients/${client.id}`, { notes: 'Gate 4' })).toEqual({ ...client, notes: 'Gate 4' });
});

test('a delete wins over a later edit', async () => {
  const owner = await createOwner(createTestApp());
  const client = await createClient(owner);
  await owner.delete(`/clients/${client.id}`);

  expectApiError(await owner.send('PATCH', `/clients/${client.id}`, { name: 'Elm' }), 404, 'not_found');
});

test('a client with work orders cannot be deleted', async () => {
  const { owner, workOrder } = await createCrew(createTestApp());

  expectApiError(await owner.send('DELETE', `/clients/${workOrder.clientId}`), 409, 'client_in_use');
});

describe('list', () => {
  test('pages cover clients with equal names once each', async () => {
    const owner = await createOwner(createTestApp());
    for (const name of ['Oak', 'Elm', 'Elm', 'Ash']) await createClient(owner, { name });

    const firstPage = await owner.get('/clients?limit=2');
    const secondPage = await owner.get(`/clients?limit=2&cursor=${firstPage.nextCursor}`);

    expect([...getNames(firstPage), ...getNames(secondPage)]).toEqual(['Ash', 'Elm', 'Elm', 'Oak']);
    expect(secondPage.nextCursor).toBeNull();
  });

  test('a malformed cursor is refused', async () => {
    const owner = await createOwner(createTestApp());

    expectApiError(await owner.send('GET', '/clients?cursor=abc'), 422, 'invalid_input');
  });

  test.each([
    ['MUNOZ panaderia', ['Panadería Muñoz']],
    ['(503) 555-0150', ['Panadería Muñoz']],
    ['%', ['100% Clean']],
  ])('search for %j finds %j', async (query, expectedNames) => {
    const owner = await createOwner(createTestApp());
    await createClient(owner, { name: 'Panadería Muñoz', phone: '5035550150' });
    await createClient(owner, { name: '100% Clean' });

    expect(getNames(await owner.get(`/clients?query=${encodeURIComponent(query)}`))).toEqual(expectedNames);
  });

  test('an employee gets only the clients of their work orders', async () => {
    const { owner, helper } = await createCrew(createTestApp());
    await createClient(owner, { name: 'Elm Laundry' });

    expect(getNames(await helper.get('/clients'))).toEqual(['Harbor Dental']);
  });
});

describe('company isolation', () => {
  test.each([['GET'], ['PATCH', { name: 'Elm' }], ['DELETE']])(
    "%s on another company's client is a 404",
    async (method, body) => {
      const client = await createClient(await createOwner(createTestApp()));
      const otherOwner = await createOwner(createTestApp());

      expectApiError(await otherOwner.send(method, `/clients/${client.id}`, body), 404, 'not_found');
    },
  );

  test("reusing another company's id leaves its client unchanged", async () => {
    const owner = await createOwner(createTestApp());
    const client = await createClient(owner);

    await createClient(await createOwner(createTestApp()), { id: client.id, name: 'Elm' });

    expect(await owner.get(`/clients/${client.id}`)).toEqual(client);
  });
});
