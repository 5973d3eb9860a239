import { expect, test } from 'vitest';
import { createSentInvoice } from '../../../test/financialDocFixtures.js';
import { createOwner } from '../../../test/fixtures.js';
import { createTestApp } from '../../../test/testApp.js';

test('a reminder does not make the delivery of a sent invoice pending again', async () => {
  const owner = await createOwner(createTestApp());
  const { id } = await createSentInvoice(owner);

  const invoice = await owner.post(`/financial-docs/${id}/send?delivery=pending`);

  expect(invoice.isDeliveryPending).toBe(false);
});
