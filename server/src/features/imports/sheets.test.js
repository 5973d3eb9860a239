import { MAX_IMPORT_ROW_COUNT } from '@truckside/domain/imports';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { importIntoNewCompany } from '../../../test/importCompany.js';

const SHEET_ROWS = [
  ['Name', 'Phone'],
  ['Elm Laundry', 5035550188],
];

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
