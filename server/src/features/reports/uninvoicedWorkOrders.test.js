import { beforeEach, expect, test } from 'vitest';
import { createSentInvoice } from '../../../test/financialDocFixtures.js';
import { createOwner, createWorkOrder } from '../../../test/fixtures.js';
import { createDoneWorkOrder } from '../../../test/seriesFixtures.js';
import { createTestApp } from '../../../test/testApp.js';

const REPORT_PATH = '/reports/uninvoiced-work-orders?closedBefore=2027-03-02T00:00:00Z';

let app;
let owner;
beforeEach(async () => {
  app = createTestApp();
  owner = await createOwner(app);
});

test('totalCount covers every page', async () => {
  await createDoneWorkOrder(owner);
  await createDoneWorkOrder(owner);

  expect(await owner.get(`${REPORT_PATH}&limit=1`)).toMatchObject({ items: [{ status: 'done' }], totalCount: 2 });
});

test("cancelled, later and other companies' work orders are omitted", async () => {
  await owner.post(`/work-orders/${(await createWorkOrder(owner)).id}/cancel`);
  await createDoneWorkOrder(await createOwner(app));
  app.setCurrentTime('2027-03-02T00:00:00Z');
  await createDoneWorkOrder(owner);

  expect(await owner.get(REPORT_PATH)).toMatchObject({ items: [], totalCount: 0 });
});

test('an invoiced work order is omitted until its invoice is void', async () => {
  const { id, clientId } = await createDoneWorkOrder(owner);
  const invoice = await createSentInvoice(owner, { clientId, workOrderIds: [id] });
  expect(await owner.get(REPORT_PATH)).toMatchObject({ items: [], totalCount: 0 });

  await owner.post(`/financial-docs/${invoice.id}/void`);

  expect(await owner.get(REPORT_PATH)).toMatchObject({ items: [{ id }], totalCount: 1 });
});

test('a work order that is not billable is omitted', async () => {
  await createDoneWorkOrder(owner, { billable: false });

  expect(await owner.get(REPORT_PATH)).toMatchObject({ items: [], totalCount: 0 });
});
