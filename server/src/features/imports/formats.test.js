import { readFileSync } from 'node:fs';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createOwner } from '../../../test/fixtures.js';
import { sendImport } from '../../../test/importFixtures.js';
import { createTestApp } from '../../../test/testApp.js';

function buildClient(name, fields) {
  return { name, phone: null, email: null, address: '', additionalAddresses: [], notes: '', ...fields };
}

const EXPECTED_RECORDS = {
  'clients-jobber.csv': [
    buildClient('Pine Ridge HOA', {
      phone: '+15035550142',
      email: 'office@example.com',
      address: '7 Summit Dr, Portland, OR, 97229',
      additionalAddresses: ['40 Ridge Ct, Portland, OR, 97229'],
      notes: '+15035550143',
    }),
    buildClient('Café Olé', { phone: '+15035550177', address: '33 Oak St, Suite 2, Portland, OR, 97204' }),
  ],
  'clients-housecall-pro.csv': [
    buildClient('Harbor Dental', {
      phone: '+12015550123',
      address: '418 Alder St, Hackensack, NJ, 07601',
      additionalAddresses: ['9 River Rd, Teaneck, NJ, 07666'],
      notes: 'Side gate.\nCall first.',
    }),
    buildClient('Elm Laundry', { phone: '+12015550188' }),
  ],
  'clients-quickbooks.csv': [
    buildClient('Oak Street Bakery', {
      phone: '+15035550110',
      email: 'orders@example.com',
      address: '33 Oak St, Portland OR 97204',
      additionalAddresses: ['PO Box 12, Portland OR 97204'],
      notes: '+15035550111',
    }),
    buildClient('Lakeview Storage', { address: '1500 Lakeview Ave, Portland OR 97211' }),
  ],
  'clients-typed-windows-1252.csv': [
    buildClient('Panadería Muñoz, S.A.', { phone: '+15035550150', address: '12 Peña Blvd' }),
    buildClient('Jardín Azul', { phone: '+15035550151', address: '8 Cañon Rd' }),
  ],
  'clients-google-contacts.csv': [
    buildClient('Priya Banerjee', {
      phone: '+15035550161',
      email: 'priya@example.com',
      address: '5 Fir Ln, Portland, OR 97203',
      additionalAddresses: ['9 Dune Rd, Seaside, OR 97138'],
      notes: 'Dog in the yard\n+15035550162\npb@example.org',
    }),
    buildClient('Alder Street Books', { phone: '+15035550163' }),
  ],
  'clients-outlook.csv': [
    buildClient('Glen Whitfield', {
      phone: '+15035550172',
      email: 'glen@example.com',
      address: '61 Elm Ct, Tigard, OR, 97223',
      additionalAddresses: ['200 Main St, Portland, OR, 97204'],
      notes: 'Whitfield Law\n+15035550171',
    }),
    buildClient('Rose City Vet', { address: '14 Rose Ave, Portland, OR, 97213' }),
  ],
  'price-list-jobber.csv': [
    { name: 'Irrigation labor', description: 'Per hour', unitPrice: '85.00', taxable: false },
    { name: 'Paver patio', description: 'Up to 100 sq ft.\nBase included.', unitPrice: '1850.00', taxable: true },
  ],
};

const VARIANT_WRITERS = {
  commas: (rows) => Papa.unparse(rows),
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  'tabs in UTF-16': (rows) => iconv.encode(Papa.unparse(rows, { delimiter: '\t' }), 'utf-16'),
  'big-endian UTF-16': (rows) => iconv.encode(Papa.unparse(rows), 'utf-16be', { addBOM: true }),
  'a UTF-8 byte order mark': (rows) => `\ufeff${Papa.unparse(rows)}`,
  'Windows-1252': (rows) => iconv.encode(Papa.unparse(rows), 'windows-1252'),
  'CR line endings': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'a title row': (rows) => `Our list, 2027\n${Papa.unparse(rows, { delimiter: ';' })}`,
  'empty rows': (rows) => Papa.unparse(rows.flatMap((row) => [[''], row])),
  XLSX: (rows) => writeExcelFile(rows).toBuffer(),
};

describe.each(Object.entries(EXPECTED_RECORDS))('%s', (fileName, expectedRecords) => {
  const bytes = readFileSync(new URL(`../../../test/importFiles/${fileName}`, import.meta.url));
  const [encoding, delimiter] = fileName.includes('windows-1252') ? ['windows-1252', ';'] : ['utf-8', ','];
  const text = iconv.decode(bytes, encoding);

  async function previewRecords(content) {
    const owner = await createOwner(createTestApp());
    const importType = fileName.startsWith('clients') ? 'clients' : 'price-list-items';
    const { body } = await sendImport(owner, content, { importType, isDryRun: true });
    expect(body).toMatchObject({ problems: { rows: [] } });
    return body.added.rows.map((row) => row.fields);
  }

  test('gives its records', async () => {
    expect(await previewRecords(bytes)).toEqual(expectedRecords);
  });

  test.each(Object.entries(VARIANT_WRITERS))('gives the same records with %s', async (variantName, writeVariant) => {
    const content = await writeVariant(Papa.parse(text, { delimiter }).data);

    expect(await previewRecords(content)).toEqual(expectedRecords);
  });

  test('gives the same records in upper case', async () => {
    const records = await previewRecords(text.toUpperCase());

    expect(JSON.stringify(records).toLowerCase()).toBe(JSON.stringify(expectedRecords).toLowerCase());
  });
});
