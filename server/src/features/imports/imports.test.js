import { randomUUID } from 'node:crypto';
import { MAX_IMPORT_ROW_COUNT } from '@truckside/domain/imports';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createClient, createEmployee, createOwner, runConcurrently } from '../../../test/fixtures.js';
import { buildClientRows, sendImport } from '../../../test/importFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp } from '../../../test/testApp.js';
import { BATCH_SIZE } from './service.js';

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
  ['a ZIP+4 code stored as a number', 'Name,Zip\nJo,76011234', [{ address: '07601-1234' }]],
  ['a whole phone in scientific notation', 'Name,Phone\nJo,5.035550101E+09', [{ phone: '+15035550101' }]],
  [
    'two phones joined by a slash',
    'Name,Phone\nJo,503-555-0101/503-555-0102',
    [{ phone: '+15035550101', notes: '+15035550102' }],
  ],
  ['an email with a name', 'Name,Email\nJo,Jo Lee <jo@example.com>', [{ email: 'jo@example.com' }]],
  [
    'two emails joined by a space',
    'Name,Email\nJo,jo@example.com al@example.com',
    [{ email: 'jo@example.com', notes: 'al@example.com' }],
  ],
  [
    'Spanish billing and service addresses',
    'Cliente;Dirección de facturación;Dirección de servicio;Ciudad;Cel.\nAna;PO Box 2;1 Elm St;Salem;5035550101',
    [{ address: '1 Elm St, Salem', additionalAddresses: ['PO Box 2'], phone: '+15035550101' }],
  ],
  [
    'a plain city after a service address',
    'Name,Service Address,City,Zip,Billing Address\nJo,1 Elm St,Salem,97301,PO Box 2',
    [{ address: '1 Elm St, Salem, 97301', additionalAddresses: ['PO Box 2'] }],
  ],
  ['a closing count', 'Name\nJo\nTotal: 1', [{ name: 'Jo' }]],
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
  ['Jo,5.03555E+09,', 'rounded_number', '5.03555E+09'],
  ['#REF!,,', 'formula_error', '#REF!'],
  ['Jo,,jo at home', 'invalid_email', 'jo at home'],
  ['Lee, Jo,5035550101,jo@example.com', 'extra_cells', 'jo@example.com'],
  [`${'J'.repeat(201)},,`, 'too_long', 'J'.repeat(80)],
])('problem row %# is reported with its number and cause, and the others are imported', async (line, cause, value) => {
  const { problems, clients } = await importIntoNewCompany(`Name,Phone,Email\nElm Laundry,,\n\n${line}`);

  expect(problems.rows).toEqual([{ rowNumber: 4, cause, value }]);
  expect(clients).toMatchObject([{ name: 'Elm Laundry' }]);
});

describe.each(['utf-8', 'windows-1252', 'utf-16le'])('a title row in %s', (encoding) => {
  test.each([
    ['a bitmap', 'BMT Landscaping'],
    ['an executable', 'MZ Plumbing'],
    ['a font', 'OTTO ELECTRIC'],
    ['an MP3 file', 'ID3 Builders'],
    ['a tar archive', `${'x'.repeat(255)}ajustar precios`],
  ])('with the signature of %s is read as text', async (fileKind, title) => {
    const { clients } = await importIntoNewCompany(iconv.encode(`${title}\nName\nMuñoz`, encoding));

    expect(clients).toMatchObject([{ name: 'Muñoz' }]);
  });
});

describe('an "Estado" column', () => {
  const importRows = (lines) => importIntoNewCompany(`Nombre;Dirección;Estado\n${lines}`);

  test('of states joins the address', async () => {
    const { clients } = await importRows('Ana;1 Elm St;Nuevo León');

    expect(clients).toMatchObject([{ address: '1 Elm St, Nuevo León' }]);
  });

  test('of statuses stays out of the address', async () => {
    const { clients } = await importRows('Ana;1 Elm St;Activo\nLuis;2 Oak St;Por llamar');

    expect(clients).toMatchObject([{ address: '1 Elm St' }, { address: '2 Oak St' }]);
  });

  test('of statuses reports an inactive client', async () => {
    const { problems } = await importRows('Ana;1 Elm St;INACTIVO');

    expect(problems.rows).toEqual([{ rowNumber: 2, cause: 'archived', value: 'Ana' }]);
  });
});

test("Excel's sep= line has no row number", async () => {
  const { problems } = await importIntoNewCompany('sep=;\r\nName;Phone\r\nJo;555');

  expect(problems.rows).toMatchObject([{ rowNumber: 2 }]);
});

describe('a workbook with several sheets', () => {
  const writeWorkbook = () =>
    writeExcelFile([
      { sheet: 'Help', data: [['Fill in one row for each client']] },
      { sheet: 'North', data: [['Name'], ['Rose City Vet']] },
      { sheet: 'South', data: SHEET_ROWS },
    ]).toBuffer();

  test('is read from the sheet with the most known columns, and the report names the other lists', async () => {
    expect(await importIntoNewCompany(await writeWorkbook())).toMatchObject({
      sheetName: 'South',
      sheetNames: ['South', 'North'],
      clients: [{ name: 'Elm Laundry', phone: '+15035550188' }],
    });
  });

  test('is read from the sheet that sheetName selects', async () => {
    const { clients } = await importIntoNewCompany(await writeWorkbook(), { sheetName: 'North' });

    expect(clients).toMatchObject([{ name: 'Rose City Vet' }]);
  });

  test('is refused when sheetName is unknown', async () => {
    const { error } = await importIntoNewCompany(await writeWorkbook(), { sheetName: 'East' });

    expect(error.fields).toHaveProperty('sheetName');
  });
});

describe('a refused import changes nothing', () => {
  const writeWorkbook = () => writeExcelFile(SHEET_ROWS).toBuffer();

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
    ['no content', () => '', { code: 'import_empty' }],
    ['only a header', () => 'Name,Phone\n', { code: 'import_empty' }],
    ['a PDF', () => '%PDF-1.4\n/Name\n/F1', { code: 'import_unsupported_type', fields: { fileType: 'PDF' } }],
    [
      'an .xls file',
      () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
      { code: 'import_legacy_workbook' },
    ],
    ['no header', () => 'Elm Laundry,5035550188', { code: 'import_header_missing' }],
    ['no name column', () => 'Who,Phone\nJo,5035550188', { code: 'invalid_input' }],
    ['an unclosed quote', () => 'Name\nJo\n"Elm\nSam', { code: 'import_broken_quote', fields: { rowNumber: '3' } }],
    ['too many rows', () => `Name${'\nJo'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`, { code: 'import_too_large' }],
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
    ['EUR 1 250,00', '1250.00'],
    ['12.50 USD', '12.50'],
    ['MX$1,200.00', '1200.00'],
    ['85.0000', '85.00'],
  ])('reads %s as %s', async (text, unitPrice) => {
    expect((await importPrices(`Patio;${text};Yes`)).added.rows).toMatchObject([{ fields: { unitPrice } }]);
  });

  test.each([
    ['Patio;1.850;', 'ambiguous_price'],
    ['Mulch;12,50;\nPatio;1,850;', 'ambiguous_price'],
    ['Discount;-5;', 'invalid_price'],
    ['Markup;15%;', 'invalid_price'],
    ['Mow;45 50;', 'invalid_price'],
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
