import { beforeEach, describe, expect, test } from 'vitest';
import { createSentEstimate } from '../../../test/financialDocFixtures.js';
import { createEmployee, createOwner, createWorkOrder } from '../../../test/fixtures.js';
import { previewMarch } from '../../../test/invoiceBatchFixtures.js';
import { listVisits } from '../../../test/seriesFixtures.js';
import { createTestApp } from '../../../test/testApp.js';

let owner;
let lead;
let estimate;
let visitIds;

beforeEach(async () => {
  owner = await createOwner(createTestApp());
  lead = await createEmployee(owner);
  estimate = await createSentEstimate(owner);
});

async function createEstimateSeries({ isPerVisit }) {
  const { id: workOrderId } = await createWorkOrder(owner, { clientId: estimate.clientId, leadId: lead.member.id });
  await owner.post(`/financial-docs/${estimate.id}/work-orders`, { workOrderId, isPerVisit });
  await owner.post('/work-order-series', { workOrderId, repeat: 'weekly', billable: isPerVisit });
  visitIds = (await listVisits(owner)).map((visit) => visit.id);
}

const skipVisit = (index) => owner.post(`/work-orders/${visitIds[index]}/cancel`);
const deleteVisit = (index) => owner.delete(`/work-orders/${visitIds[index]}`);
const completeVisit = (index) => lead.post(`/work-orders/${visitIds[index]}/complete`);

describe('the prepaid invoice of a per-visit estimate', () => {
  beforeEach(async () => {
    await owner.post(`/financial-docs/${estimate.id}/convert`);
    await createEstimateSeries({ isPerVisit: true });
  });

  async function listUnbilledIndexes() {
    const { invoices } = await previewMarch(owner);
    return invoices.flatMap((invoice) => invoice.workOrderIds).map((visitId) => visitIds.indexOf(visitId));
  }

  test('covers the next done visit when the first is skipped', async () => {
    await skipVisit(0);

    await completeVisit(1);
    await completeVisit(2);

    expect(await listUnbilledIndexes()).toEqual([2]);
  });

  test.each([
    ['skipped', skipVisit],
    ['deleted', deleteVisit],
  ])('covers a visit that was done before the first was %s', async (outcome, removeVisit) => {
    await completeVisit(1);

    await removeVisit(0);

    expect(await listUnbilledIndexes()).toEqual([]);
  });

  test('stays with a first visit that is still open', async () => {
    await completeVisit(1);

    expect(await listUnbilledIndexes()).toEqual([1]);
  });

  test('covers only one visit when the skipped one is reopened', async () => {
    await skipVisit(0);
    await completeVisit(1);

    await owner.post(`/work-orders/${visitIds[0]}/reopen`);
    await completeVisit(0);

    expect(await listUnbilledIndexes()).toEqual([0]);
  });
});

describe('an estimate that includes the later visits, with the first skipped', () => {
  beforeEach(async () => {
    await createEstimateSeries({ isPerVisit: false });
    await skipVisit(0);
  });

  test('is to be invoiced once, from the first done visit', async () => {
    await completeVisit(1);
    await completeVisit(2);

    expect((await previewMarch(owner)).excludedWorkOrders).toMatchObject([{ id: visitIds[1], reason: 'has_estimate' }]);
  });

  test('needs no second invoice', async () => {
    await owner.post(`/financial-docs/${estimate.id}/convert`);

    await completeVisit(1);

    expect(await previewMarch(owner)).toMatchObject({ invoices: [], excludedWorkOrders: [] });
  });
});
