import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { buildLine, createEstimate } from '../../../test/financialDocFixtures.js';
import { createOwner, createWorkOrder } from '../../../test/fixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

let owner;
let estimate;
let estimatePath;
let initialRevisionId;

beforeEach(async () => {
  owner = await createOwner(createTestApp());
  estimate = await createEstimate(owner);
  estimatePath = `/financial-docs/${estimate.id}`;
  initialRevisionId = estimate.revisionId;
});

/** Sends one edit per unit price, each based on the previous one, as a phone's queue does. Returns the statuses. */
async function sendQueuedEdits(unitPrices) {
  const statuses = [];
  let expectedRevisionId = initialRevisionId;
  for (const unitPrice of unitPrices) {
    const edit = { lines: [buildLine(unitPrice)], expectedRevisionId, revisionId: randomUUID() };
    statuses.push((await owner.send('PATCH', estimatePath, edit)).status);
    expectedRevisionId = edit.revisionId;
  }
  return statuses;
}

test('queued edits apply in order, including one that changes nothing', async () => {
  expect(await sendQueuedEdits(['110.00', '110.00', '120.00'])).toEqual([200, 200, 200]);
  expect((await owner.get(estimatePath)).total).toBe('120.00');
});

test('no queued edit overwrites a concurrent edit', async () => {
  await owner.patch(estimatePath, { lines: [buildLine('250.00')] });

  expect(await sendQueuedEdits(['110.00', '120.00'])).toEqual([409, 409]);
  expect((await owner.get(estimatePath)).total).toBe('250.00');
});

test.each(['send', 'accept', 'decline'])('%s is refused for an outdated revision', async (action) => {
  await owner.patch(estimatePath, { lines: [buildLine('250.00')] });

  const response = await owner.send('POST', `${estimatePath}/${action}?expectedRevisionId=${initialRevisionId}`);

  expectApiError(response, 409, 'document_revision_changed');
});

test('scheduling an outdated revision links the work order, but does not accept the estimate', async () => {
  const { id: workOrderId } = await createWorkOrder(owner, { clientId: estimate.clientId });
  await owner.patch(estimatePath, { lines: [buildLine('250.00')] });

  await owner.post(`${estimatePath}/work-orders`, { workOrderId, acceptedRevisionId: initialRevisionId });

  expect(await owner.get(estimatePath)).toMatchObject({ status: 'draft', workOrderIds: [workOrderId] });
});

test('invoicing is refused for an outdated revision that has the same total', async () => {
  const { id: estimateId, clientId, lines } = estimate;
  await owner.patch(estimatePath, { lines: [buildLine('100.00', { desc: 'Drainage' })] });

  const invoice = { type: 'invoice', estimateId, clientId, lines, expectedEstimateRevisionId: initialRevisionId };

  expectApiError(await owner.send('POST', '/financial-docs', invoice), 409, 'document_revision_changed');
});
