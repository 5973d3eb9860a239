import { expect, test } from 'vitest';
import { createOwner, createWorkOrder } from '../../../test/fixtures.js';
import { listVisits } from '../../../test/seriesFixtures.js';
import { createTestApp, TEST_START_TIME } from '../../../test/testApp.js';

/** Creates a series of three visits from a work order whose checklist is "Edge". */
async function createChecklistSeries() {
  const owner = await createOwner(createTestApp());
  const { id: workOrderId } = await createWorkOrder(owner);
  await owner.post('/checklist-items', { workOrderId, items: [{ text: 'Edge' }] });
  const series = await owner.post('/work-order-series', { workOrderId, repeat: 'weekly', repeatUntil: '2027-03-15' });
  return { owner, path: `/work-order-series/${series.id}` };
}

async function listChecklists(owner) {
  const listItems = async ({ id }) => (await owner.get(`/checklist-items?workOrderId=${id}`)).items;
  return Promise.all((await listVisits(owner)).map(listItems));
}

test("each visit gets its own copy of the first visit's checklist", async () => {
  const { owner } = await createChecklistSeries();

  expect(await listChecklists(owner)).toMatchObject(Array(3).fill([{ text: 'Edge', checkedAt: null }]));
});

test('a new checklist replaces those of later visits, except one with a checked item', async () => {
  const { owner, path } = await createChecklistSeries();
  const [lastItem] = (await listChecklists(owner)).at(-1);
  await owner.patch(`/checklist-items/${lastItem.id}`, { checkedAt: TEST_START_TIME });

  await owner.post(`${path}/checklist`, { fromDate: '2027-03-08', checklistTexts: ['Rake'] });

  expect(await listChecklists(owner)).toMatchObject([[{ text: 'Edge' }], [{ text: 'Rake' }], [{ text: 'Edge' }]]);
});
