import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { importIntoNewCompany } from '../../../test/importCompany.js';

test.each([
  [
    'equal names with different phones',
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
