import { convertToHours, sumWorkedMilliseconds } from '@truckside/domain/hours';
import { allocateAmount } from '@truckside/domain/reports';
import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSentInvoice } from '../../../test/financialDocFixtures.js';
import { createOwner } from '../../../test/fixtures.js';
import { createTestApp } from '../../../test/testApp.js';

const PERIOD_QUERY = 'firstDate=2026-10-01&lastDate=2027-03-31';

async function exportColumn(owner, exportType, columnName) {
  const csv = (await owner.get(`/exports/${exportType}?${PERIOD_QUERY}`)).toString().trim();
  const [header, ...rows] = csv.split('\r\n').map((line) => line.split(','));
  return rows.map((cells) => cells[header.indexOf(columnName)]);
}

/** Returns entries of up to two days, with two breaks each, that span the end of daylight saving time. */
function sampleTimeEntries() {
  const offsetsArbitrary = fc.array(fc.nat(2 * millisecondsInDay), { minLength: 6, maxLength: 6 });
  return fc.sample(offsetsArbitrary, { seed: 1, numRuns: 30 }).map((offsets, index) => {
    const baseTime = Date.parse('2026-10-15T00:00:00Z') + index * 2 * millisecondsInDay;
    const instants = offsets.map((offset) => new Date(baseTime + offset).toISOString()).sort();
    const breaks = [1, 3].map((startIndex) => ({ start: instants[startIndex], end: instants[startIndex + 1] }));
    return { clockIn: instants[0], breaks, clockOut: instants[5] };
  });
}

test('workedInterval in SQL equals getWorkedMilliseconds', async () => {
  const owner = await createOwner(createTestApp(), { timeZone: 'America/New_York' });
  const fields = { memberId: owner.member.id, entryType: 'shop', reason: 'Paper timesheet' };
  const timeEntries = [];
  for (const times of sampleTimeEntries()) timeEntries.push(await owner.post('/time-entries', { ...fields, ...times }));

  const { total } = await owner.get(`/reports/hours?${PERIOD_QUERY}`);
  const exportedHours = await exportColumn(owner, 'timesheets', 'Worked hours');

  expect(total).toBe(convertToHours(sumWorkedMilliseconds(timeEntries)));
  expect(exportedHours).toEqual(timeEntries.map((timeEntry) => timeEntry.workedHours));
});

test('paymentTax in SQL equals allocateAmount', async () => {
  const owner = await createOwner(createTestApp());
  const { id, tax } = await createSentInvoice(owner, { taxRate: '0.0825' });
  const amounts = ['0.01', '33.33', '0.07', '33.33', '19.99', '21.52'];
  for (const amount of amounts) await owner.post(`/financial-docs/${id}/payments`, { amount });

  expect(await exportColumn(owner, 'payments', 'Tax included')).toEqual(allocateAmount(tax, amounts));
});
