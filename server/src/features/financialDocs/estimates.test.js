import { beforeEach, describe, expect, test } from 'vitest';
import { createSentEstimate } from '../../../test/financialDocFixtures.js';
import { createClient, createOwner, createWorkOrder, runConcurrently } from '../../../test/fixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';
import { executeMutation } from '../../db/executeMutation.js';
import { createRequestContext } from '../../requestContext.js';
import { recordClientAnswer } from './estimates.js';

const app = createTestApp();
let owner;
let estimate;
let estimatePath;

beforeEach(async () => {
  owner = await createOwner(app);
  estimate = await createSentEstimate(owner, { title: 'Patio', taxRate: '0.1', discount: '10.00' });
  estimatePath = `/financial-docs/${estimate.id}`;
});

function answerAsClient(status, name = 'Jordan Whitfield') {
  const context = { ...createRequestContext(app.dependencies), companyId: owner.company.id };
  return executeMutation(context, (mutationContext) =>
    recordClientAnswer(mutationContext, estimate.id, { status, name, version: estimate.version }),
  );
}

async function scheduleEstimate() {
  const { id: workOrderId } = await createWorkOrder(owner, { clientId: estimate.clientId });
  await owner.post(`${estimatePath}/work-orders`, { workOrderId });
  return workOrderId;
}

describe('answers', () => {
  test('a client accepts under their name', async () => {
    expect(await answerAsClient('accepted')).toMatchObject({ status: 'accepted', answeredBy: 'Jordan Whitfield' });
  });

  test('a repeated answer keeps the first name', async () => {
    await answerAsClient('accepted');

    expect((await answerAsClient('accepted', 'Sam Baker')).answeredBy).toBe('Jordan Whitfield');
  });

  test('an answer to an older version is refused', async () => {
    await owner.patch(estimatePath, { discount: '0' });

    await expect(answerAsClient('accepted')).rejects.toMatchObject({ code: 'document_version_changed' });
  });

  test('only the office can change an answer', async () => {
    await answerAsClient('declined');

    await expect(answerAsClient('accepted')).rejects.toMatchObject({ code: 'document_status_changed' });
    expect(await owner.post(`${estimatePath}/accept`)).toMatchObject({ status: 'accepted', answeredBy: null });
  });

  test('editing an accepted estimate needs a new acceptance', async () => {
    await answerAsClient('accepted');

    expect(await owner.patch(estimatePath, { discount: '0' })).toMatchObject({ status: 'sent', answeredBy: null });
  });

  test('an edit that changes nothing keeps the acceptance', async () => {
    await answerAsClient('accepted');

    expect(await owner.patch(estimatePath, { discount: '10' })).toMatchObject({ status: 'accepted', version: 1 });
  });
});

describe('conversion to an invoice', () => {
  test("the draft invoice has the estimate's content", async () => {
    const invoice = await owner.post(`${estimatePath}/convert`);

    const { id: estimateId, clientId, title, lines } = estimate;
    expect(invoice).toMatchObject({
      type: 'invoice',
      status: 'draft',
      total: '99.00',
      estimateId,
      clientId,
      title,
      lines,
    });
    expect(await owner.get(estimatePath)).toMatchObject({ status: 'accepted', invoiceId: invoice.id });
  });

  test('concurrent conversions make one invoice', async () => {
    const responses = await runConcurrently(3, () => owner.send('POST', `${estimatePath}/convert`));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('a declined estimate is refused', async () => {
    await owner.post(`${estimatePath}/decline`);

    expectApiError(await owner.send('POST', `${estimatePath}/convert`), 409, 'document_status_changed');
  });

  test('an invoiced estimate cannot be edited', async () => {
    await owner.post(`${estimatePath}/convert`);

    expectApiError(await owner.send('PATCH', estimatePath, { discount: '0' }), 409, 'document_locked');
  });

  test('voiding the invoice releases the estimate, on phones too', async () => {
    const invoice = await owner.post(`${estimatePath}/convert`);
    const replica = createSyncReplica(owner);
    await replica.pull();

    await owner.post(`/financial-docs/${invoice.id}/void`);

    expect((await replica.pull()).financialDocs[estimate.id].invoiceId).toBeNull();
    expect((await owner.post(`${estimatePath}/convert`)).number).toBe('2');
  });

  test("the invoice bills the estimate's work orders", async () => {
    const workOrderId = await scheduleEstimate();

    expect((await owner.post(`${estimatePath}/convert`)).workOrderIds).toEqual([workOrderId]);
  });

  test('the invoice omits a work order that was moved to another client', async () => {
    await owner.patch(`/work-orders/${await scheduleEstimate()}`, { clientId: (await createClient(owner)).id });

    expect((await owner.post(`${estimatePath}/convert`)).workOrderIds).toEqual([]);
  });

  test('the invoice also bills a work order that is scheduled later', async () => {
    const invoice = await owner.post(`${estimatePath}/convert`);

    const workOrderId = await scheduleEstimate();

    expect((await owner.get(`/financial-docs/${invoice.id}`)).workOrderIds).toEqual([workOrderId]);
  });
});

test('an invoice copied from an estimate that was repriced meanwhile is refused', async () => {
  const { id: estimateId, clientId, lines, total: expectedEstimateTotal } = estimate;
  const invoiceFields = { type: 'invoice', estimateId, clientId, lines, expectedEstimateTotal };
  await owner.patch(estimatePath, { discount: '0' });

  expectApiError(await owner.send('POST', '/financial-docs', invoiceFields), 409, 'estimate_total_changed');
});

test.each([
  ['complete', true],
  ['cancel', false],
])('after %s of its work order, phones have hasFinishedWork %s', async (transition, expectedValue) => {
  const workOrderId = await scheduleEstimate();
  const replica = createSyncReplica(owner);
  await replica.pull();

  await owner.post(`/work-orders/${workOrderId}/${transition}`);

  expect((await replica.pull()).financialDocs[estimate.id].hasFinishedWork).toBe(expectedValue);
});
