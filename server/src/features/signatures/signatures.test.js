import { expect, test } from 'vitest';
import { createCrew } from '../../../test/fixtures.js';
import { buildSignature } from '../../../test/proofOfWorkFixtures.js';
import { createTestApp } from '../../../test/testApp.js';

test('a signature that arrives after the office completed the work order is stored', async () => {
  const { owner, lead, workOrder } = await createCrew(createTestApp());
  await owner.post(`/work-orders/${workOrder.id}/complete`);

  await lead.post('/signatures', buildSignature(workOrder));

  const { items } = await owner.get(`/signatures?workOrderId=${workOrder.id}`);
  expect(items).toMatchObject([{ ...buildSignature(workOrder), collectedBy: lead.member.id }]);
});

test('a helper cannot collect a signature', async () => {
  const { helper, workOrder } = await createCrew(createTestApp());

  await expect(helper.post('/signatures', buildSignature(workOrder))).rejects.toThrow('not_lead');
});

test.each(['', 'M1 1', 'M1 1C2 2 3 3 4 4', '<svg/>'])('the path "%s" is refused', async (path) => {
  const { lead, workOrder } = await createCrew(createTestApp());

  await expect(lead.post('/signatures', buildSignature(workOrder, { path }))).rejects.toThrow('invalid_input');
});
