import { screen } from '@testing-library/react-native';
import { buildLine, createSentEstimate } from '../../server/test/financialDocFixtures';
import { createClockActionSender, createWorkOrder } from '../../server/test/fixtures';
import { setUpBilling } from '../support/financialDocs';
import {
  expectServerItems,
  expectText,
  openDrawerScreen,
  selectOption,
  tapButton,
  tapButtons,
  tapControl,
  tapDialogButton,
  tapMenuItem,
  tapTab,
  typeText,
  waitForScreen,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';

async function openSentEstimate(fields) {
  const { server, owner, clientId, launchAtList } = await setUpBilling();
  const lines = [buildLine('18.50', { desc: 'Rotor head', qty: '2' })];
  const estimate = await createSentEstimate(owner, {
    clientId,
    title: 'Sprinklers',
    address: '9 Elm St',
    lines,
    ...fields,
  });
  const phone = await launchAtList();
  await tapControl('radio', 'Estimates');
  await tapButton(/Estimate #1/);
  return { server, owner, estimate, phone };
}

async function startWorkOrderForm() {
  await tapMenuItem('Create work order');
  await selectOption('Lead', 'Maya Ortiz');
}

test('a price list item that is created in the editor can be added as a line', async () => {
  const { owner, launchAtList } = await setUpBilling();
  await launchAtList();
  await tapControl('radio', 'Estimates');
  await tapButton('New estimate');
  await selectOption('Client', /Harbor Dental/);
  await tapButtons(['Price list', 'New item']);
  await typeText('Name', 'Rotor head');
  await typeText('Unit price', '18.5');
  await tapButton('Save');

  await selectOption('Price list', /Rotor head/);
  await typeText('Quantity', '2');
  await tapButton('Save draft');

  await expectServerItems(owner, '/financial-docs', [{ lines: [{ desc: 'Rotor head' }], total: '37.00' }]);
});

test('an estimate that the office marks accepted converts to an invoice', async () => {
  const { owner, estimate } = await openSentEstimate();

  await tapButton('Mark accepted');
  await tapButton('Convert to invoice');

  await expectText('Invoice #1');
  await expectServerItems(owner, '/financial-docs?type=invoice', [{ estimateId: estimate.id, total: '37.00' }]);
});

describe("another admin's edit", () => {
  const CONFLICT_MESSAGE = /Someone else changed it in the meantime/;

  function editOnServer(owner, { id }) {
    return owner.patch(`/financial-docs/${id}`, { lines: [buildLine('250.00')], discount: '5.00' });
  }

  test('survives an offline edit, which is refused with the reason', async () => {
    const { owner, estimate, phone } = await openSentEstimate();
    await phone.network.setMode('offline');
    await tapButton('Edit');
    await typeText('Job title', 'Rotors');
    await tapButton('Save');
    await editOnServer(owner, estimate);

    await phone.network.setMode('online');

    await expectText(CONFLICT_MESSAGE);
    await expectServerItems(owner, '/financial-docs', [{ title: 'Sprinklers', total: '245.00' }]);
  });

  test('is replaced by an open editor only after a confirmation', async () => {
    const { owner, estimate } = await openSentEstimate();
    await tapButton('Edit');
    await typeText('Job title', 'Rotors');
    await editOnServer(owner, estimate);
    await waitForScreen(() => screen.getAllByText('$245.00', { includeHiddenElements: true }));

    await tapButton('Save');
    await tapDialogButton('Replace');

    await expectServerItems(owner, '/financial-docs', [{ title: 'Rotors', total: '37.00' }]);
  });

  test('is linked to a work order that was created offline, but not accepted', async () => {
    const { owner, estimate, phone } = await openSentEstimate();
    await phone.network.setMode('offline');
    await startWorkOrderForm();
    await tapButton('Save');
    await editOnServer(owner, estimate);

    await phone.network.setMode('online');

    await expectServerItems(owner, '/financial-docs', [{ status: 'sent', workOrderIds: [expect.any(String)] }]);
  });

  test.each([
    ['Mark accepted', tapButton],
    ['Share link', tapMenuItem],
  ])('refuses %s on a phone that has not pulled it', async (label, tapAction) => {
    const { server, estimate } = await openSentEstimate();
    // A direct update leaves sync_version unchanged, so the phone does not pull it.
    await server.queryRows('update financial_docs set revision_id = gen_random_uuid() where id = $1', [estimate.id]);

    await tapAction(label);

    await expectText(CONFLICT_MESSAGE);
  });
});

test("a work order made from an estimate has the estimate's details, without prices", async () => {
  const { owner, estimate } = await openSentEstimate();
  await startWorkOrderForm();

  await tapButton('Save');

  await expectServerItems(owner, '/work-orders', [
    { clientId: estimate.clientId, title: 'Sprinklers', address: '9 Elm St', notes: '2 × Rotor head' },
  ]);
});

test("the form of an estimate's work order has no client picker", async () => {
  await openSentEstimate();

  await startWorkOrderForm();

  expect(screen.queryByRole('button', { name: 'Client' })).toBeNull();
});

async function scheduleMonthlyVisits(laterVisitBillingLabel) {
  await startWorkOrderForm();
  await selectOption('Repeat', 'Every month');
  await tapButton('Save');
  await expectText('Choose one.');
  await selectOption('Price of later visits', laterVisitBillingLabel);
  await tapButton('Save');
}

test('later visits that are included in an estimate need no invoice', async () => {
  const { owner } = await openSentEstimate();

  await scheduleMonthlyVisits('Included in the estimate');

  await expectServerItems(owner, '/work-orders', [{ visitEstimateId: null, billable: false }, { billable: true }]);
});

test("offline, a visit is invoiced at its per-visit estimate's partly taxed, discounted total", async () => {
  const lines = [buildLine('20.00', { taxable: false }), buildLine('45.05')];
  const { owner, estimate, phone } = await openSentEstimate({ lines, taxRate: '0.0825', discountRate: '0.1' });
  await phone.network.setMode('offline');

  await scheduleMonthlyVisits('Billed per visit');
  await tapButton('Mark complete');
  await tapDialogButton('Mark complete');
  await tapButton('Create invoice');
  await tapButton('Save draft');
  await phone.network.setMode('online');

  await expectServerItems(owner, '/financial-docs?type=invoice', [{ estimateId: null, total: '61.88' }]);
  await expectServerItems(owner, '/work-orders', Array(2).fill({ visitEstimateId: estimate.id }));
});

test('an estimate whose only work order is cancelled can be scheduled again', async () => {
  const { owner, estimate } = await openSentEstimate();
  const { id: workOrderId } = await createWorkOrder(owner, { clientId: estimate.clientId });
  await owner.post(`/financial-docs/${estimate.id}/work-orders`, { workOrderId });
  await owner.post(`/work-orders/${workOrderId}/cancel`);

  await tapButton('Create work order');
  await selectOption('Lead', 'Maya Ortiz');
  await tapButton('Save');

  await expectServerItems(owner, '/financial-docs', [{ workOrderIds: [workOrderId, expect.any(String)] }]);
});

test("offline, an estimate's work order is invoiced with the estimate's lines", async () => {
  const { owner, estimate, phone } = await openSentEstimate();
  await phone.network.setMode('offline');
  await startWorkOrderForm();
  await tapButtons(['Save', 'Mark complete']);
  await tapDialogButton('Mark complete');

  await tapButtons(['Create invoice', 'Save draft']);
  await phone.network.setMode('online');

  const expectedInvoice = { estimateId: estimate.id, lines: estimate.lines, workOrderIds: [expect.any(String)] };
  await expectServerItems(owner, '/financial-docs?type=invoice', [expectedInvoice]);
});

test('a done work order with no estimate is invoiced by its hours', async () => {
  const { server, owner, clientId } = await setUpBilling();
  const { id: workOrderId } = await createWorkOrder(owner, { clientId });
  await server.setCurrentTime('12:00');
  const sendClockAction = createClockActionSender(owner, workOrderId);
  await sendClockAction('clock_in', '08:00');
  await sendClockAction('clock_out', '11:30');
  await owner.post(`/work-orders/${workOrderId}/complete`);
  await launchSignedIn(server, owner);
  await openDrawerScreen('Work orders');
  await tapTab('Done');
  await tapButton(/Irrigation repair/);

  await tapButton('Create invoice');
  await tapButton('Save draft');
  await expectText('Fill this in.');
  await typeText('Unit price', '85');
  await tapButton('Save draft');

  await expectServerItems(owner, '/financial-docs', [{ total: '297.50', workOrderIds: [workOrderId] }]);
});

test('a price list item is deleted without a prompt about its unsaved edit', async () => {
  const { owner, launchAtList } = await setUpBilling();
  await owner.post('/price-list-items', { name: 'Rotor head', unitPrice: '18.50' });
  await launchAtList();
  await tapMenuItem('Price list');
  await tapButton(/Rotor head/);
  await typeText('Unit price', '20');

  await tapButton('Delete');
  await tapDialogButton('Delete');

  await expectText('Your price list is empty');
  await expectServerItems(owner, '/price-list-items', []);
});
