import { MAX_IMPORT_ROW_COUNT } from '@truckside/domain/imports';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createClient, createEmployee, createOwner, runConcurrently } from '../../../test/fixtures.js';
import { sendImport } from '../../../test/importFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp } from '../../../test/testApp.js';

const CLIENTS_CSV = 'Name,Phone\nHARBOR DENTAL,(503) 555-0123\nElm Laundry,503-555-0188\nRose City Vet,';
const SHEET_ROWS = [
  ['Name', 'Phone'],
  ['Elm Laundry', 5035550188],
];

const listClients = async (owner) => (await owner.get('/clients')).items;

async function importIntoNewCompany(content, options) {
  const owner = await createOwner(createTestApp());
  const { body } = await sendImport(owner, content, options);
  return { ...body, clients: await listClients(owner) };
}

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

test.each([
  [
    'namesakes with different phones',
    'Name,Phone\nJo Lee,\nJo Lee,5035550101\nJo Lee,5035550102',
    [{ name: 'Jo Lee' }, { name: 'Jo Lee' }],
  ],
  ['one accent in English UTF-8', 'Name,Notes\nJosé,the gate is on the side of the house', [{ name: 'José' }]],
  [
    'one accent in Windows-1252',
    iconv.encode('Name,Phone\nMuñoz,\nNovak Kowalski,', 'windows-1252'),
    [{ name: 'Muñoz' }, { name: 'Novak Kowalski' }],
  ],
  ['a surname column', 'Nombre;Apellido\nMariano;Ría', [{ name: 'Mariano Ría' }]],
  ['a phone extension', 'Name,Phone\nJo,503-555-0101 x12', [{ phone: '+15035550101', notes: '503-555-0101 x12' }]],
  [
    'phones formatted as numbers',
    'Name;Phone\nAl;5035550101.0\nJo;5,035,550,102',
    [{ phone: '+15035550101' }, { phone: '+15035550102' }],
  ],
  ['a ZIP code without its leading zero', 'Name,Zip\nJo,7601.0', [{ address: '07601' }]],
  ['a decorative row', 'Name,Phone\n=====,\nJo,', [{ name: 'Jo' }]],
  ['a fax number', 'Customer,Phone Numbers\nJo,Fax: (503) 555-0101', [{ phone: null }]],
  ['placeholders', 'Name,Phone,Email\nJo,N/A,-', [{ phone: null, email: null }]],
  ['a repeated header and a timestamp', 'Name,Phone\nJo,\nName,Phone\n"Jan 08, 2027 09:15 AM",', [{ name: 'Jo' }]],
])('a file with %s is read', async (description, content, expectedClients) => {
  expect((await importIntoNewCompany(content)).clients).toMatchObject(expectedClients);
});

test.each([
  [',5035550101,', 'missing_name', ''],
  ['Jo,555-01,', 'invalid_phone', '555-01'],
  ['Jo,5.03555E+09,', 'invalid_phone', '5.03555E+09'],
  ['Jo,,jo at home', 'invalid_email', 'jo at home'],
  ['Lee, Jo,5035550101,jo@example.com', 'extra_cells', 'jo@example.com'],
  [`${'J'.repeat(201)},,`, 'too_long', 'J'.repeat(80)],
])('problem row %# is reported with its number and cause, and the others are imported', async (line, cause, value) => {
  const { problems, clients } = await importIntoNewCompany(`Name,Phone,Email\nElm Laundry,,\n\n${line}`);

  expect(problems.rows).toEqual([{ rowNumber: 4, cause, value }]);
  expect(clients).toMatchObject([{ name: 'Elm Laundry' }]);
});

describe('a refused import changes nothing', () => {
  const writeWorkbook = () => writeExcelFile(SHEET_ROWS).toBuffer();
  const writeTwoSheets = () =>
    writeExcelFile(['North', 'South'].map((sheet) => ({ sheet, data: SHEET_ROWS }))).toBuffer();

  async function writeOversizedWorkbook() {
    return zipSync(
      { ...unzipSync(await writeWorkbook()), 'xl/padding.xml': new Uint8Array(100_000_000) },
      { level: 1 },
    );
  }

  async function writeDamagedWorkbook() {
    const entries = Object.entries(unzipSync(await writeWorkbook()));
    return zipSync(Object.fromEntries(entries.filter(([path]) => path !== 'xl/workbook.xml')));
  }

  test.each([
    ['no content', () => '', { code: 'import_header_missing' }],
    ['no header', () => 'Elm Laundry,5035550188', { code: 'import_header_missing' }],
    ['no name column', () => 'Who,Phone\nJo,5035550188', { code: 'invalid_input' }],
    ['an unclosed quote', () => 'Name\nJo\n"Elm\nSam', { code: 'import_broken_quote', fields: { rowNumber: '3' } }],
    ['too many rows', () => `Name${'\nJo'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`, { code: 'import_too_large' }],
    ['two sheets', writeTwoSheets, { code: 'import_multiple_sheets', fields: { sheetNames: 'North, South' } }],
    ['an unpacked size over the limit', writeOversizedWorkbook, { code: 'import_too_large' }],
    ['a missing workbook part', writeDamagedWorkbook, { code: 'import_unreadable' }],
  ])('%s', async (description, writeFile, expectedError) => {
    expect(await importIntoNewCompany(await writeFile())).toMatchObject({ error: expectedError, clients: [] });
  });
});

describe('a price list', () => {
  const options = { importType: 'price-list-items' };
  const importPrices = (lines) =>
    importIntoNewCompany(`Product/Service Name;Sales Price / Rate;Taxable\n${lines}`, options);

  test.each([
    ['$1,850', '1850.00'],
    ['1.850,50 €', '1850.50'],
    ['12,5', '12.50'],
    ['85.0000', '85.00'],
  ])('reads %s as %s', async (text, unitPrice) => {
    expect((await importPrices(`Patio;${text};Yes`)).added.rows).toMatchObject([{ fields: { unitPrice } }]);
  });

  test.each([
    ['Patio;1.850;', 'ambiguous_price'],
    ['Mulch;12,50;\nPatio;1,850;', 'ambiguous_price'],
    ['Discount;-5;', 'invalid_price'],
    ['Markup;15%;', 'invalid_price'],
    ['Patio;;', 'missing_price'],
    ['Patio;5;maybe', 'invalid_boolean'],
    ['Patio;5;\npatio;6;', 'repeated_name'],
  ])('reports %j as %s', async (lines, cause) => {
    expect((await importPrices(lines)).problems.rows).toMatchObject([{ cause }]);
  });

  test("keeps an existing item's price", async () => {
    const owner = await createOwner(createTestApp());
    const item = await owner.post('/price-list-items', { name: 'Mulch', unitPrice: '40' });

    await sendImport(owner, 'name,price\nMULCH,45', options);

    expect((await owner.get('/price-list-items')).items).toEqual([item]);
  });
});
