import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createClient, createEmployee, createOwner, runConcurrently } from '../../../test/fixtures.js';
import { importIntoNewCompany, listClients } from '../../../test/importCompany.js';
import { buildClientRows, sendImport } from '../../../test/importFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp } from '../../../test/testApp.js';
import { BATCH_SIZE } from './service.js';

const CLIENTS_CSV = 'Name,Phone\nHARBOR DENTAL,(503) 555-0123\nElm Laundry,503-555-0188\nRose City Vet,';

test('a dry run tells new clients from existing ones and adds none', async () => {
  const owner = await createOwner(createTestApp());
  const client = await createClient(owner);

  const { body } = await sendImport(owner, CLIENTS_CSV, { isDryRun: true });

  expect(body).toMatchObject({ added: { count: 2 }, existing: { rows: [{ rowNumber: 2 }] } });
  expect(await listClients(owner)).toEqual([client]);
});

test('importing twice adds nothing, even concurrently', async () => {
  const owner = await createOwner(createTestApp());

  const responses = await runConcurrently(2, () => sendImport(owner, CLIENTS_CSV));

  expect(responses.map(({ body }) => body.added.count).sort()).toEqual([0, 3]);
  expect(await listClients(owner)).toHaveLength(3);
});

test('concurrent imports of several batches add each client once', async () => {
  const owner = await createOwner(createTestApp());
  const content = Papa.unparse(buildClientRows(2 * BATCH_SIZE + 1));

  const [first, second] = await runConcurrently(2, () => sendImport(owner, content));

  expect(first.body.added.count + second.body.added.count).toBe(2 * BATCH_SIZE + 1);
  expect(Object.keys((await createSyncReplica(owner).pull()).clients)).toHaveLength(2 * BATCH_SIZE + 1);
});

test('a retry with the same idempotency key returns the first report', async () => {
  const owner = await createOwner(createTestApp());
  const options = { headers: { 'Idempotency-Key': randomUUID() } };
  const { body: firstReport } = await sendImport(owner, CLIENTS_CSV, options);

  const { body: secondReport } = await sendImport(owner, CLIENTS_CSV, options);

  expect(firstReport.added.count).toBe(3);
  expect(secondReport).toEqual(firstReport);
});

test('imported clients arrive in the next pull', async () => {
  const owner = await createOwner(createTestApp());
  const replica = createSyncReplica(owner);
  await replica.pull();

  await sendImport(owner, CLIENTS_CSV);

  expect(Object.keys((await replica.pull()).clients)).toHaveLength(3);
});

test('an employee cannot import', async () => {
  const employee = await createEmployee(await createOwner(createTestApp()));

  expect((await sendImport(employee, CLIENTS_CSV)).status).toBe(403);
});

test('corrected columns replace matching by name', async () => {
  const { clients } = await importIntoNewCompany('Who,Name,Ring\nElm Laundry,Sam,5035550188', {
    columnFields: 'name,,phone',
  });

  expect(clients).toMatchObject([{ name: 'Elm Laundry', phone: '+15035550188' }]);
});

test('two name columns are reported, and neither is chosen', async () => {
  const report = await importIntoNewCompany('Name,Name\nElm Laundry,Sam', { isDryRun: true });

  expect(report).toMatchObject({ columnErrors: [{ field: 'name', cause: 'repeated' }], added: { count: 0 } });
});
