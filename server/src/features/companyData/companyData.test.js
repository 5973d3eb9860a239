import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { Readable } from 'node:stream';
import { ACCESS_ENDED_CLOSE_CODE } from '@truckside/domain/socketProtocol';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { signInAs } from '../../../dev/apiSession.js';
import { COMPANY_FIELDS, createAdmin, createClient, createCrew, createOwner } from '../../../test/fixtures.js';
import { sendUpload } from '../../../test/mediaFixtures.js';
import { listStoredKeys } from '../../../test/storedFiles.js';
import { createTestApp, expectApiError, queryRows } from '../../../test/testApp.js';
import { openTestSocket, startLoopbackServer } from '../../../test/testSocket.js';

const UNEXPORTED_TABLE_NAMES = ['file_cleanups', 'mutations', 'rate_limits', 'sessions', 'users'];

async function createCompanyWithPhoto(app = createTestApp()) {
  const crew = await createCrew(app);
  const { body: photo } = await sendUpload(crew.owner, { ownerType: 'workOrder', ownerId: crew.workOrder.id });
  return { ...crew, app, photo, photoName: `files/workOrder/${crew.workOrder.id}/${photo.id}.jpeg` };
}

const downloadArchive = async (owner) => unzipSync(await owner.get('/company/archive'));
const sendDeletion = (session, companyName = COMPANY_FIELDS.name) =>
  session.send('POST', '/company/delete', { companyName });

async function startDownload(app, { token }) {
  const { port } = await startLoopbackServer(app);
  const request = get(`http://127.0.0.1:${port}/company/archive`, { headers: { Authorization: `Bearer ${token}` } });
  const [response] = await once(request, 'response');
  return response;
}

function readRecords(archive, tableName) {
  const lines = strFromU8(archive[`records/${tableName}.jsonl`]).split('\n');
  return lines.filter(Boolean).map((line) => JSON.parse(line));
}

describe('archive', () => {
  test('has every table that holds company data', async () => {
    const archive = await downloadArchive(await createOwner(createTestApp()));

    const tables = await queryRows('select tablename from pg_tables where schemaname = current_schema() order by 1');
    const tableNames = tables.map((table) => table.tablename);
    expect(tableNames.filter((name) => !archive[`records/${name}.jsonl`])).toEqual(UNEXPORTED_TABLE_NAMES);
  });

  test("has the company's own rows only, with exact decimals", async () => {
    const { app, owner, workOrder } = await createCompanyWithPhoto();
    await createCrew(app);

    const archive = await downloadArchive(owner);

    expect(readRecords(archive, 'companies')).toMatchObject([{ id: owner.company.id }]);
    expect(readRecords(archive, 'work_orders')).toMatchObject([{ id: workOrder.id }]);
    expect(readRecords(archive, 'members')).toContainEqual(expect.objectContaining({ hourly_rate: '20.00' }));
  });

  test('has each file', async () => {
    const { owner, photo, photoName } = await createCompanyWithPhoto();

    expect(Buffer.from((await downloadArchive(owner))[photoName])).toEqual(await owner.get(`/media/${photo.id}`));
  });

  test('lists a file that storage has lost', async () => {
    const { app, owner, photo, photoName } = await createCompanyWithPhoto();
    await app.dependencies.mediaStorage.deleteFile(photo.key);

    expect(strFromU8((await downloadArchive(owner))['missing-files.txt'])).toBe(`${photoName}\n`);
  });

  test('has no invite code or link token', async () => {
    const owner = await createOwner(createTestApp());
    const { inviteCode } = await owner.post('/members', { name: 'Sam' }, { 'Idempotency-Key': 'invite' });
    const { id } = await owner.post('/requests', { clientId: (await createClient(owner)).id, details: 'Leak' });
    const [{ status_token: statusToken }] = await queryRows('select status_token from requests where id = $1', [id]);

    const archiveText = Buffer.concat(Object.values(await downloadArchive(owner))).toString();

    expect(archiveText).toContain('Leak');
    expect([inviteCode, statusToken].filter((secret) => archiveText.includes(secret))).toEqual([]);
  });

  test('keeps typed text exact in records, and inert in spreadsheets', async () => {
    const owner = await createOwner(createTestApp());
    const fields = { name: '=SUM(A1)', notes: 'Gate\ncode\u2028"4"' };
    await createClient(owner, fields);

    const archive = await downloadArchive(owner);

    expect(readRecords(archive, 'clients')).toMatchObject([fields]);
    expect(strFromU8(archive['spreadsheets/clients.csv'])).toContain(",'=SUM(A1),");
  });

  test('a table with several batches of rows has each row once, and one header', async () => {
    const owner = await createOwner(createTestApp());
    await queryRows(
      `insert into clients (company_id, id, name, created_at, sync_version)
       select $1, gen_random_uuid(), 'Elm', now(), 1 from generate_series(1, 2001)`,
      [owner.company.id],
    );

    const archive = await downloadArchive(owner);

    const csvLines = strFromU8(archive['spreadsheets/clients.csv']).trimEnd().split('\r\n');
    const expectedIds = readRecords(archive, 'clients').map((client) => client.id);
    expect(new Set(expectedIds).size).toBe(2_001);
    expect(csvLines.map((line) => line.split(',')[1])).toEqual(['id', ...expectedIds]);
  });

  test('a database failure fails the download', async () => {
    const app = createTestApp();
    const owner = await createOwner(app);
    const runTransaction = vi.spyOn(app.dependencies.database, 'runTransaction').mockRejectedValue(new Error('EPIPE'));
    onTestFinished(() => runTransaction.mockRestore());

    await expect(startDownload(app, owner).then((response) => response.toArray())).rejects.toThrow();
  });

  test('a storage failure fails the download instead of truncating it', async () => {
    const { app, owner } = await createCompanyWithPhoto();
    const error = new Error('EIO');
    vi.spyOn(app.dependencies.mediaStorage, 'openFile').mockRejectedValue(error);
    const logError = vi.spyOn(app.dependencies.logger, 'error');
    onTestFinished(() => logError.mockRestore());

    const response = await startDownload(app, owner);

    await expect(response.toArray()).rejects.toThrow();
    expect(logError).toHaveBeenCalledWith({ error }, 'Archive download failed');
  });

  test('a file that fails while it is read fails the download', async () => {
    const { app, owner } = await createCompanyWithPhoto();
    const failingFile = new Readable({ read: () => failingFile.destroy(new Error('EIO')) });
    vi.spyOn(app.dependencies.mediaStorage, 'openFile').mockResolvedValue({ stream: failingFile });

    const response = await startDownload(app, owner);

    await expect(response.toArray()).rejects.toThrow();
  });

  test('a cancelled download leaves no rows on disk', async () => {
    const { app, owner } = await createCompanyWithPhoto();
    const endlessFile = new Readable({ read: () => endlessFile.push(Buffer.alloc(65_536)) });
    vi.spyOn(app.dependencies.mediaStorage, 'openFile').mockResolvedValue({ stream: endlessFile });
    const countDumps = async () => (await readdir(tmpdir())).filter((name) => name.includes(owner.company.id)).length;
    const response = await startDownload(app, owner);
    await once(response, 'readable');
    expect(await countDumps()).toBe(1);

    response.destroy();

    await expect.poll(countDumps, { timeout: 10_000 }).toBe(0);
  });
});

describe('deletion', () => {
  test('removes its rows from every table, and its files', async () => {
    const { owner } = await createCompanyWithPhoto();

    await sendDeletion(owner);

    const tables = await queryRows(
      "select table_name from information_schema.columns where column_name = 'company_id'",
    );
    for (const { table_name: name } of tables) {
      expect(await queryRows(`select from ${name} where company_id = $1`, [owner.company.id]), name).toEqual([]);
    }
    await expect.poll(() => listStoredKeys(owner), { timeout: 10_000 }).toEqual([]);
  });

  // PostgreSQL searches the referencing table once for each deleted row. Only members are few enough for a scan.
  test('every foreign key has an index, except those to members', async () => {
    const unindexedKeys = await queryRows(`
      select conname from pg_constraint
      where contype = 'f' and confrelid <> 'members'::regclass and not exists (
        select from pg_index
        where indrelid = conrelid and indpred is null and (indkey::int2[])[0:cardinality(conkey) - 1] @> conkey)`);

    expect(unindexedKeys).toEqual([]);
  });

  test('leaves other companies alone', async () => {
    const { app, owner, photo } = await createCompanyWithPhoto();

    await sendDeletion((await createCompanyWithPhoto(app)).owner);

    expect((await owner.send('GET', `/media/${photo.id}`)).status).toBe(200);
  });

  test("closes each member's socket", async () => {
    const { app, owner, helper } = await createCompanyWithPhoto();
    const { waitForClose } = await openTestSocket(await startLoopbackServer(app), helper);

    await sendDeletion(owner);

    expect(await waitForClose()).toBe(ACCESS_ENDED_CLOSE_CODE);
  });

  test('ends each membership', async () => {
    const { owner, helper } = await createCrew(createTestApp());

    await sendDeletion(owner);

    expectApiError(await helper.send('GET', '/sync'), 401, 'company_deleted');
    expect((await signInAs(helper.fetchPath, helper.email)).member).toBeNull();
  });

  test.each([
    ['pena’s  lawn', 200],
    ["Peña's", 409],
  ])('confirming "Peña\'s Lawn" with "%s" returns status %i', async (typedName, status) => {
    const owner = await createOwner(createTestApp(), { name: "Peña's Lawn" });

    expect((await sendDeletion(owner, typedName)).status).toBe(status);
  });
});

test('an admin can neither export nor delete the company', async () => {
  const admin = await createAdmin(await createOwner(createTestApp()));

  expectApiError(await admin.send('GET', '/company/archive'), 403, 'forbidden');
  expectApiError(await sendDeletion(admin), 403, 'forbidden');
});
