import { beforeEach, describe, expect, test } from 'vitest';
import { buildLine, createSentEstimate } from '../../../test/financialDocFixtures.js';
import { createClient, createOwner, createWorkOrder } from '../../../test/fixtures.js';
import { billMarch, previewMarch } from '../../../test/invoiceBatchFixtures.js';
import { createDoneWorkOrder, listVisits } from '../../../test/seriesFixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

// 65.05 less 6.51, plus tax of 3.34.
const VISIT_TOTAL = '61.88';

let app;
let owner;
let estimate;
let estimatePath;

beforeEach(async () => {
  app = createTestApp();
  owner = await createOwner(app);
  await owner.patch('/invoice-settings', { taxRate: '0.2' });
  const lines = [buildLine('20.00', { desc: 'Mowing', taxable: false }), buildLine('45.05', { desc: 'Fertilizer' })];
  estimate = await createSentEstimate(owner, { lines, taxRate: '0.0825', discountRate: '0.1' });
  estimatePath = `/financial-docs/${estimate.id}`;
});

async function createPerVisitSeries() {
  const { id: workOrderId } = await createWorkOrder(owner, { clientId: estimate.clientId, price: '1.00' });
  await owner.post(`${estimatePath}/work-orders`, { workOrderId, isPerVisit: true });
  return owner.post('/work-order-series', { workOrderId, repeat: 'weekly' });
}

async function completeVisits(visitCount) {
  const visitIds = (await listVisits(owner)).slice(0, visitCount).map((visit) => visit.id);
  for (const visitId of visitIds) await owner.post(`/work-orders/${visitId}/complete`);
  return visitIds;
}

test("the first and later visits share an invoice, with the estimate's rates rounded once", async () => {
  await createPerVisitSeries();
  await completeVisits(4);

  expect(await billMarch(owner)).toMatchObject([
    { subtotal: '260.20', discount: '26.02', taxRate: '0.0825', tax: '13.38', total: '247.56' },
  ]);
});

test("each visit has the estimate's lines, with its date", async () => {
  await createPerVisitSeries();
  await completeVisits(2);

  const [{ lines }] = await billMarch(owner);

  expect(lines).toMatchObject([
    { desc: 'Mowing · Mar 1, 2027', taxable: false },
    { desc: 'Fertilizer · Mar 1, 2027', taxable: true },
    { desc: 'Mowing · Mar 8, 2027', taxable: false },
    { desc: 'Fertilizer · Mar 8, 2027', taxable: true },
  ]);
});

test("the client's other work gets its own invoice, at the tax rate of the settings", async () => {
  await createPerVisitSeries();
  await completeVisits(1);
  await createDoneWorkOrder(owner, { clientId: estimate.clientId, price: '100.00' });

  expect((await billMarch(owner)).map((invoice) => invoice.total).sort()).toEqual(['120.00', VISIT_TOTAL]);
});

test('an agreed price on later visits overrides the estimate', async () => {
  const series = await createPerVisitSeries();
  await owner.patch(`/work-order-series/${series.id}`, { fromDate: '2027-03-08', price: '70.00' });
  await completeVisits(2);

  expect((await previewMarch(owner)).invoices).toMatchObject([{ total: VISIT_TOTAL }, { total: '84.00' }]);
});

test('an extra work order from the estimate costs its total too', async () => {
  await createPerVisitSeries();
  const { id: workOrderId } = await createDoneWorkOrder(owner, { clientId: estimate.clientId, price: null });

  await owner.post(`${estimatePath}/work-orders`, { workOrderId });

  expect((await previewMarch(owner)).invoices).toMatchObject([{ workOrderIds: [workOrderId], total: VISIT_TOTAL }]);
});

test('a link that arrives after the series prices its later visits', async () => {
  const { id: workOrderId } = await createWorkOrder(owner, { clientId: estimate.clientId });
  const series = await owner.post('/work-order-series', { workOrderId, repeat: 'monthly' });

  await owner.post(`${estimatePath}/work-orders`, { workOrderId, isPerVisit: true });

  const { workOrders, workOrderSeries } = (await owner.get('/sync')).records;
  expect(workOrderSeries).toMatchObject([{ id: series.id, visitEstimateId: estimate.id }]);
  expect(workOrders).toMatchObject(Array(2).fill({ visitEstimateId: estimate.id }));
});

test('a visit that moves to another client has no price', async () => {
  await createPerVisitSeries();
  const [visitId] = await completeVisits(1);

  await owner.patch(`/work-orders/${visitId}`, { clientId: (await createClient(owner)).id });

  expect(await previewMarch(owner)).toMatchObject({ invoices: [], excludedWorkOrders: [{ reason: 'no_price' }] });
});

test('a per-visit estimate cannot be converted', async () => {
  await createPerVisitSeries();

  expectApiError(await owner.send('POST', `${estimatePath}/convert`), 409, 'estimate_is_per_visit');
});

describe('an estimate that was invoiced before it was scheduled', () => {
  beforeEach(async () => {
    await owner.post(`${estimatePath}/convert`);
    await createPerVisitSeries();
  });

  test('has billed the first visit only', async () => {
    const [, secondVisitId] = await completeVisits(2);

    expect((await previewMarch(owner)).invoices).toMatchObject([{ workOrderIds: [secondVisitId], total: VISIT_TOTAL }]);
  });

  test('stays in the working set', async () => {
    await completeVisits(1);
    app.setCurrentTime('2027-05-01T12:00:00Z');

    expect((await owner.get('/sync')).records.financialDocs.map(({ id }) => id)).toContain(estimate.id);
  });
});

describe('a change of the estimate', () => {
  test.each([
    ['PATCH', '', { lines: [buildLine('100.00')] }],
    ['POST', '/decline', undefined],
    ['DELETE', '', undefined],
  ])('by %s%s is refused while a done visit has no invoice', async (method, subpath, body) => {
    await createPerVisitSeries();
    await completeVisits(1);

    expectApiError(await owner.send(method, estimatePath + subpath, body), 409, 'estimate_has_uninvoiced_visits');
  });

  test('leaves the visits with no price until the client accepts it', async () => {
    await createPerVisitSeries();
    await owner.patch(estimatePath, { lines: [buildLine('100.00')] });
    await completeVisits(1);

    expect(await previewMarch(owner)).toMatchObject({ invoices: [], excludedWorkOrders: [{ reason: 'no_price' }] });
  });

  test('prices the later visits once the client accepts it', async () => {
    await createPerVisitSeries();
    await completeVisits(1);
    await billMarch(owner);
    await owner.patch(estimatePath, { lines: [buildLine('100.00')] });
    await owner.post(`${estimatePath}/accept`);
    await completeVisits(2);

    expect((await previewMarch(owner)).invoices).toMatchObject([{ total: '97.43' }]);
  });
});
