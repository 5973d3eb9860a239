import { sumAmounts } from '@truckside/domain/money';
import { expect, test } from 'vitest';
import { createEstimate, createInvoice, createSentEstimate } from '../../../test/financialDocFixtures.js';
import { createOwner, createWorkOrder, runConcurrently } from '../../../test/fixtures.js';
import { billMarch, previewMarch, sendBatch } from '../../../test/invoiceBatchFixtures.js';
import { buildMorningInterval, createDoneWorkOrder, createSeries, listVisits } from '../../../test/seriesFixtures.js';
import { createTestApp, expectApiError, queryRows } from '../../../test/testApp.js';

const LARGE_BATCH_TIMEOUT_MILLISECONDS = 60_000;

test("a client's visits become one draft, with a dated line at each agreed price", async () => {
  const owner = await createOwner(createTestApp());
  await owner.patch('/invoice-settings', { taxRate: '0.0825' });
  const { clientId } = await createDoneWorkOrder(owner);
  await createDoneWorkOrder(owner, { clientId, price: '52.50', ...buildMorningInterval('2027-03-08') });

  expect(await billMarch(owner)).toMatchObject([
    {
      clientId,
      status: 'draft',
      address: '418 Alder St',
      lines: [
        { desc: 'Mowing · Mar 1, 2027', unitPrice: '45.00' },
        { desc: 'Mowing · Mar 8, 2027', unitPrice: '52.50' },
      ],
      total: '105.54',
    },
  ]);
});

test("a visit's materials follow it at price-list prices, also when the item was deleted", async () => {
  const owner = await createOwner(createTestApp());
  const { id: workOrderId } = await createDoneWorkOrder(owner);
  const item = await owner.post('/price-list-items', { name: 'Mulch', unitPrice: '6.25', taxable: false });
  await owner.post('/materials', { workOrderId, priceListItemId: item.id, qty: '2.5' });
  await owner.delete(`/price-list-items/${item.id}`);

  const [{ lines, total }] = await billMarch(owner);

  expect(lines[1]).toEqual({ desc: 'Mulch · Mar 1, 2027', qty: '2.5', unitPrice: '6.25', taxable: false });
  expect(total).toBe('60.63');
});

test("lines name the address when a client's visits have several", async () => {
  const owner = await createOwner(createTestApp());
  const { clientId } = await createDoneWorkOrder(owner);
  await createDoneWorkOrder(owner, { clientId, address: '9 Elm St', ...buildMorningInterval('2027-03-08') });

  const [{ lines }] = await billMarch(owner, { language: 'es' });

  expect(lines.map((line) => line.desc)).toEqual([
    'Mowing · 1 mar 2027 · 418 Alder St',
    'Mowing · 8 mar 2027 · 9 Elm St',
  ]);
});

test(
  'one request bills 500 visits on 120 consecutively numbered invoices',
  async () => {
    const owner = await createOwner(createTestApp());
    for (let index = 0; index < 120; index += 1) {
      await createSeries(owner, { repeatUntil: index < 20 ? '2027-03-29' : '2027-03-22' });
    }
    await queryRows(`update work_orders set status = 'done' where company_id = $1`, [owner.company.id]);

    const invoices = await billMarch(owner);

    const numbers = invoices.map((invoice) => Number(invoice.number)).sort((first, second) => first - second);
    expect(numbers).toEqual(Array.from({ length: 120 }, (_, index) => index + 1));
    expect(new Set(invoices.flatMap((invoice) => invoice.workOrderIds)).size).toBe(500);
    expect(sumAmounts(invoices.map((invoice) => invoice.total))).toBe('22500.00');
  },
  LARGE_BATCH_TIMEOUT_MILLISECONDS,
);

test('the preview omits a work order that is not billable', async () => {
  const owner = await createOwner(createTestApp());
  const { id } = await createDoneWorkOrder(owner);

  await owner.patch(`/work-orders/${id}`, { billable: false });

  expect(await previewMarch(owner)).toMatchObject({ invoices: [], excludedWorkOrders: [] });
});

test('a later visit of an untaxed series is billed without tax', async () => {
  const owner = await createOwner(createTestApp());
  await owner.patch('/invoice-settings', { taxRate: '0.0825' });
  await createSeries(owner, { taxable: false });
  const [, secondVisit] = await listVisits(owner);
  await owner.post(`/work-orders/${secondVisit.id}/complete`);

  expect(await billMarch(owner)).toMatchObject([{ total: '45.00' }]);
});

test('the preview leaves out open and invoiced work orders', async () => {
  const owner = await createOwner(createTestApp());
  await createWorkOrder(owner, { price: '45.00' });
  const { id, clientId } = await createDoneWorkOrder(owner);
  await createInvoice(owner, { clientId, workOrderIds: [id] });

  expect(await previewMarch(owner)).toMatchObject({ invoices: [], excludedWorkOrders: [] });
});

test("the period follows the company's time zone", async () => {
  const owner = await createOwner(createTestApp(), { timeZone: 'America/Los_Angeles' });
  const { id } = await createDoneWorkOrder(owner, { start: '2027-04-01T02:00:00Z', end: '2027-04-01T03:00:00Z' });

  expect((await previewMarch(owner)).invoices).toMatchObject([{ workOrderIds: [id] }]);
});

test('the preview has the local date of unbilled work before the period', async () => {
  const owner = await createOwner(createTestApp(), { timeZone: 'America/Los_Angeles' });
  await createDoneWorkOrder(owner, { start: '2027-03-01T02:00:00Z' });

  expect(await previewMarch(owner)).toMatchObject({ invoices: [], earlierUnbilledDate: '2027-02-28' });
});

test('the preview says why a done work order cannot be billed', async () => {
  const owner = await createOwner(createTestApp());
  await createDoneWorkOrder(owner, { price: null });
  const { id, clientId } = await createDoneWorkOrder(owner, buildMorningInterval('2027-03-02'));
  await createEstimate(owner, { clientId, workOrderIds: [id] });

  expect(await previewMarch(owner)).toMatchObject({
    invoices: [],
    excludedWorkOrders: [{ reason: 'no_price' }, { reason: 'has_estimate' }],
  });
});

test('a work order whose estimate was declined is billed at its agreed price', async () => {
  const owner = await createOwner(createTestApp());
  const { id, clientId } = await createDoneWorkOrder(owner);
  const estimate = await createSentEstimate(owner, { clientId, workOrderIds: [id] });

  await owner.post(`/financial-docs/${estimate.id}/decline`);

  expect((await previewMarch(owner)).invoices).toMatchObject([{ workOrderIds: [id], total: '45.00' }]);
});

test('of concurrent batches from one preview, only one bills the visits', async () => {
  const owner = await createOwner(createTestApp());
  await createDoneWorkOrder(owner);
  const preview = await previewMarch(owner);

  const responses = await runConcurrently(3, () => sendBatch(owner, preview));

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
});

test('a price that changed after the preview refuses the batch', async () => {
  const owner = await createOwner(createTestApp());
  const { id } = await createDoneWorkOrder(owner);
  const preview = await previewMarch(owner);
  await owner.patch(`/work-orders/${id}`, { price: '60' });

  expectApiError(await sendBatch(owner, preview), 409, 'invoice_batch_changed');
});

test('deleting a draft makes its visits billable again', async () => {
  const owner = await createOwner(createTestApp());
  const { id } = await createDoneWorkOrder(owner);
  const [invoice] = await billMarch(owner);

  await owner.delete(`/financial-docs/${invoice.id}`);

  expect((await previewMarch(owner)).invoices).toMatchObject([{ workOrderIds: [id] }]);
});

test('voiding a sent invoice lets a new batch bill its visits', async () => {
  const owner = await createOwner(createTestApp());
  const { id } = await createDoneWorkOrder(owner);
  const [invoice] = await billMarch(owner);
  await owner.post(`/financial-docs/${invoice.id}/send`);

  await owner.post(`/financial-docs/${invoice.id}/void`);

  expect(await billMarch(owner)).toContainEqual(expect.objectContaining({ status: 'draft', workOrderIds: [id] }));
});
