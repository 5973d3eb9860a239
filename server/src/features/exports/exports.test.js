import { beforeEach, describe, expect, test } from 'vitest';
import { buildLine, createInvoice, createSentInvoice } from '../../../test/financialDocFixtures.js';
import {
  createClient,
  createClockActionSender,
  createEmployee,
  createOwner,
  createWorkOrder,
} from '../../../test/fixtures.js';
import { addShopTime, FIRST_PERIOD, runPayroll } from '../../../test/payrollFixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

const XERO_OPTIONS = { accountCode: '400', taxType: 'Tax on Sales', exemptTaxType: 'Tax Exempt' };
const DISCOUNTED_FIELDS = {
  lines: [
    buildLine('19.99', { desc: 'Mulch', qty: '2.5' }),
    buildLine('10.05', { desc: 'Seed' }),
    buildLine('40.00', { desc: 'Labor', taxable: false }),
  ],
  discount: '10.00',
  taxRate: '0.0825',
};

let owner;
beforeEach(async () => {
  owner = await createOwner(createTestApp(), { timeZone: 'America/New_York', weekStartsOn: 1 });
});

function requestExport(exportType, options, session = owner) {
  const query = new URLSearchParams({ firstDate: '2027-02-01', lastDate: '2027-03-31', ...options });
  return session.send('GET', `/exports/${exportType}?${query}`);
}

async function exportLines(exportType, options) {
  return (await requestExport(exportType, options)).body.toString().split('\r\n').slice(0, -1);
}

test('an export is a named CSV attachment', async () => {
  await createSentInvoice(owner);

  const { headers } = await requestExport('invoices');

  expect(headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('Content-Disposition')).toMatch(/^attachment; .*invoices_2027-02-01_2027-03-31\.csv/);
});

describe('spreadsheets', () => {
  test('invoices have their amounts and balance', async () => {
    const { id } = await createSentInvoice(owner, DISCOUNTED_FIELDS);
    await owner.post(`/financial-docs/${id}/payments`, { amount: '50' });

    expect(await exportLines('invoices')).toEqual([
      '\uFEFFInvoice,Client,Title,Issue date,Due date,Status,Subtotal,Discount,Tax,Total,Paid,Balance,Currency',
      '1,Harbor Dental,,2027-03-01,2027-03-31,Unpaid,100.03,10.00,4.46,94.49,50.00,44.49,USD',
    ]);
  });

  test("payments are in the reader's language", async () => {
    const { id } = await createSentInvoice(owner, { taxRate: '0.08' });
    await owner.post(`/financial-docs/${id}/payments`, { amount: '54', paymentMethod: 'cash' });

    expect((await exportLines('payments', { language: 'es' }))[1]).toBe(
      '2027-03-01,1,Harbor Dental,Efectivo,54.00,4.00,Por cobrar,USD',
    );
  });

  test("timesheets use the company's time zone", async () => {
    const { id } = await addShopTime(owner, owner.member.id, '2027-02-16', 2.75);
    const breaks = [{ start: '2027-02-16T09:00:00Z', end: '2027-02-16T09:30:00Z' }];
    await owner.patch(`/time-entries/${id}`, { breaks, reason: 'Missed break' });

    expect((await exportLines('timesheets'))[1]).toBe('Maya Ortiz,Shop,,,2027-02-16 03:00,2027-02-16 05:45,0.50,2.25,');
  });

  test('a void paycheck is omitted', async () => {
    await addShopTime(owner, (await createEmployee(owner)).member.id, '2027-02-16', 8);
    const [{ id }] = await runPayroll(owner, FIRST_PERIOD);
    await owner.post(`/paychecks/${id}/void`);
    await runPayroll(owner, FIRST_PERIOD);

    expect((await exportLines('paychecks')).slice(1)).toEqual([
      'Tam Nguyen,2027-02-22,2027-02-15,2027-02-21,8.00,0.00,160.00,0.00,160.00,160.00,160.00,USD',
    ]);
  });
});

describe.each(['invoices', 'payments', 'quickbooks', 'xero'])('text in the %s export', (exportType) => {
  test.each([
    ['=1+1', "'=1+1,"],
    ['@Home, "A"', `"'@Home, ""A""",`],
    ['Peña;=1', '"Peña;=1",'],
  ])('%s stays text', async (name, expectedCell) => {
    const { id } = await createInvoice(owner, { clientId: (await createClient(owner, { name })).id });
    await owner.post(`/financial-docs/${id}/mark-paid`);

    expect((await exportLines(exportType, XERO_OPTIONS))[1]).toContain(expectedCell);
  });
});

test.each(['timesheets', 'paychecks', 'gusto'])("a member's name stays text in the %s export", async (exportType) => {
  const { member } = await createEmployee(owner);
  await owner.patch(`/members/${member.id}`, { name: '=1+1' });
  await addShopTime(owner, member.id, '2027-02-16', 8);
  await runPayroll(owner, FIRST_PERIOD);

  expect((await exportLines(exportType))[1]).toContain("'=1+1,");
});

describe('QuickBooks', () => {
  test('lines add up to the total, and none is negative', async () => {
    await createSentInvoice(owner, DISCOUNTED_FIELDS);

    expect(await exportLines('quickbooks')).toEqual([
      '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,Service Date',
      '1,Harbor Dental,03/01/2027,03/31/2027,,,,,Mulch (2.5 x 19.99 - 5.00),1,44.98,44.98,',
      '1,Harbor Dental,03/01/2027,03/31/2027,,,,,Seed (1 x 10.05 - 1.00),1,9.05,9.05,',
      '1,Harbor Dental,03/01/2027,03/31/2027,,,,,Labor (1 x 40.00 - 4.00),1,36.00,36.00,',
      '1,Harbor Dental,03/01/2027,03/31/2027,,,,,Sales tax,1,4.46,4.46,',
    ]);
  });

  test('101 invoices make two files', async () => {
    const { id: clientId } = await createClient(owner);
    for (let index = 0; index < 101; index += 1) await createSentInvoice(owner, { clientId });

    const { headers } = await requestExport('quickbooks');

    expect(headers.get('X-File-Count')).toBe('2');
    expect(headers.get('Content-Disposition')).toContain('_1_of_2.csv');
    expect((await exportLines('quickbooks')).slice(1)).toHaveLength(100);
    expect((await exportLines('quickbooks', { fileNumber: 2 })).slice(1)).toEqual([expect.stringMatching(/^101,/)]);
  });

  test('a fileNumber past the last file is refused', async () => {
    await createSentInvoice(owner);

    expectApiError(await requestExport('quickbooks', { fileNumber: 2 }), 422, 'invalid_input');
  });
});

describe('Xero', () => {
  test("line taxes add up to the invoice's tax", async () => {
    await createSentInvoice(owner, DISCOUNTED_FIELDS);
    const invoiceCells = 'Harbor Dental,,418 Alder St,,,,,,,,1,,03/01/2027,03/31/2027,94.49,';

    expect((await exportLines('xero', XERO_OPTIONS)).slice(1)).toEqual([
      `${invoiceCells},Mulch (2.5 x 19.99 - 5.00),1,44.98,,400,Tax on Sales,3.71,,,,,USD,`,
      `${invoiceCells},Seed (1 x 10.05 - 1.00),1,9.05,,400,Tax on Sales,0.75,,,,,USD,`,
      `${invoiceCells},Labor (1 x 40.00 - 4.00),1,36.00,,400,Tax Exempt,0.00,,,,,USD,`,
    ]);
  });

  test('accountCode is required', async () => {
    expectApiError(await requestExport('xero', { taxType: 'Tax on Sales' }), 422, 'invalid_input');
  });
});

describe('Gusto', () => {
  test('earlier days of the workweek count toward overtime', async () => {
    for (const day of [15, 16, 17, 18]) await addShopTime(owner, owner.member.id, `2027-02-${day}`, 11.5);

    expect(await exportLines('gusto', { firstDate: '2027-02-16' })).toEqual([
      'last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours',
      'Ortiz,Maya,,,28.50,6.00,',
    ]);
  });

  test('an open entry refuses the export', async () => {
    await createClockActionSender(owner, (await createWorkOrder(owner)).id)('clock_in', '13:00');

    expectApiError(await requestExport('gusto'), 409, 'export_has_open_entry');
  });
});

test('a period with no rows is refused', async () => {
  await createInvoice(owner);

  expectApiError(await requestExport('quickbooks'), 409, 'export_empty');
});

test('an employee is refused', async () => {
  expectApiError(await requestExport('paychecks', {}, await createEmployee(owner)), 403, 'forbidden');
});
