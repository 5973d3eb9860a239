import { createSentEstimate } from '../../server/test/financialDocFixtures';
import { createWorkOrder } from '../../server/test/fixtures';
import { buildMorningInterval, createDoneWorkOrder } from '../../server/test/seriesFixtures';
import { setUpBilling } from '../support/financialDocs';
import {
  expectServerItems,
  expectText,
  openDrawerScreen,
  selectOption,
  tapButton,
  tapControl,
  tapTab,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';

test("an estimate's work order that later repeats can be billed per visit", async () => {
  const { server, owner, clientId } = await setUpBilling();
  const { id: workOrderId } = await createWorkOrder(owner, { clientId });
  const estimate = await createSentEstimate(owner, { clientId, workOrderIds: [workOrderId] });
  await launchSignedIn(server, owner);
  await openDrawerScreen('Work orders');
  await tapButton(/Irrigation repair/);

  await tapButton(/^Edit/);
  await selectOption('Repeat', 'Every month');
  await selectOption('Price of later visits', 'Billed per visit');
  await tapButton('Save');

  await expectServerItems(owner, '/work-orders', Array(2).fill({ visitEstimateId: estimate.id }));
});

test("last month's visit, which blocks an edit of its per-visit estimate, can be invoiced from that estimate", async () => {
  const { owner, clientId, launchAtList } = await setUpBilling();
  const { id: workOrderId } = await createDoneWorkOrder(owner, { clientId, ...buildMorningInterval('2027-02-22') });
  const estimate = await createSentEstimate(owner, { clientId });
  await owner.post(`/financial-docs/${estimate.id}/work-orders`, { workOrderId, isPerVisit: true });
  await launchAtList();
  await tapControl('radio', 'Estimates');
  await tapTab('Accepted');
  await tapButton(/Estimate #1/);

  await tapButton('Edit');
  await expectText(/Invoice them first/);
  await tapButton('Invoice finished jobs');
  await tapButton('Create 1 draft invoice');

  await expectServerItems(owner, '/financial-docs?type=invoice', [{ total: '100.00', workOrderIds: [workOrderId] }]);
});
