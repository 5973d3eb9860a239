import { expect, test } from 'vitest';
import { createInvoice } from '../../../test/financialDocFixtures.js';
import { createOwner, createWorkOrder } from '../../../test/fixtures.js';
import { createTestApp } from '../../../test/testApp.js';

test('an old paid invoice stays in the working set only while its work order does', async () => {
  const app = createTestApp();
  const owner = await createOwner(app);
  const { id: workOrderId, clientId } = await createWorkOrder(owner);
  const prepaidInvoice = await createInvoice(owner, { clientId, workOrderIds: [workOrderId] });
  for (const { id } of [prepaidInvoice, await createInvoice(owner)])
    await owner.post(`/financial-docs/${id}/mark-paid`);
  app.setCurrentTime('2027-05-01T12:00:00Z');

  const { records } = await owner.get('/sync');

  expect(records.financialDocs).toMatchObject([{ id: prepaidInvoice.id }]);
});
