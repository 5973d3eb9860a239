import { waitFor } from '@testing-library/react-native';
import { createInvoice, createSentInvoice } from '../../server/test/financialDocFixtures';
import { readSharedFile } from '../support/files';
import { addLine, setUpBilling } from '../support/financialDocs';
import {
  expectNoText,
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
} from '../support/interactions';

test('acceptance 7: an invoice deleted on one phone stays deleted when an offline phone syncs its edit', async () => {
  const { server, owner, clientId, launchAtList } = await setUpBilling();
  await owner.patch('/invoice-settings', { nextInvoiceNumber: 12 });
  const { portalToken } = await createSentInvoice(owner, { clientId });
  const getPortalStatus = async () => (await server.fetchPath(`/portal/docs/${portalToken}`)).status;
  expect(await getPortalStatus()).toBe(200);

  const offlinePhone = await launchAtList();
  await offlinePhone.network.setMode('offline');
  await tapButton(/Invoice #12/);
  await tapButton('Edit');
  await addLine('Rotor head', '2', '18.50');
  await tapButton('Save');
  await expectText('Waiting to send');

  await launchAtList();
  await tapButton(/Invoice #12/);
  await tapMenuItem('Delete');
  await tapDialogButton('Delete');
  await expectText('Nobody owes you anything');
  await expectNoText('Invoice #12');
  await expectServerItems(owner, '/financial-docs', []);

  offlinePhone.launchApp();
  await openDrawerScreen('Estimates & invoices');
  await expectText('Invoice #12');
  await offlinePhone.network.setMode('online');

  await expectText('Nobody owes you anything');
  await expectNoText('Invoice #12');
  await tapButton('1 change was not sent.');
  await expectText(/Rotor head · 2 × 18.50/);
  await expectServerItems(owner, '/financial-docs', []);
  expect(await getPortalStatus()).toBe(404);
});

async function startNewInvoice() {
  const { owner, launchAtList } = await setUpBilling();
  const phone = await launchAtList();
  await tapButton('New invoice');
  await selectOption('Client', /Harbor Dental/);
  return { owner, phone };
}

test('the editor rounds each line, and then the tax, to the cent', async () => {
  const { owner } = await startNewInvoice();

  await addLine('Mulch', '1.5', '33.33');
  await addLine('Compost', '1,5', '$33.33');
  await expectText('$100.00');
  await addLine('Paver patio', '1', '8,080.00');
  await typeText('Tax rate (%)', '9,975');
  await expectText('$815.96');
  await tapButton('Save draft');

  await expectServerItems(owner, '/financial-docs', [{ subtotal: '8180.00', total: '8995.96' }]);
});

test('an invoice drafted offline gets its number on reconnect', async () => {
  const { owner, launchAtList } = await setUpBilling();
  const phone = await launchAtList();
  await phone.network.setMode('offline');
  await tapButton('New invoice');
  await selectOption('Client', /Harbor Dental/);
  await addLine('Mulch', '1', '100');
  await tapButton('Save draft');
  await expectText('Waiting to send');

  await phone.network.setMode('online');

  await expectText('Invoice #1');
  await expectServerItems(owner, '/financial-docs', [{ status: 'draft', total: '100.00', address: '418 Alder St' }]);
});

test("Send by text in the editor opens the composer with the saved invoice's total and link", async () => {
  const { owner, phone } = await startNewInvoice();
  const { openComposer } = phone.services.sms;
  await addLine('Paver patio', '1', '8000');
  await typeText('Tax rate (%)', '10');

  await tapButton('Send by text');

  await waitFor(() => expect(openComposer).toHaveBeenCalled());
  const [{ portalToken }] = (await owner.get('/financial-docs')).items;
  const expectedText = expect.stringMatching(`invoice #1 for \\$8,800.00.*/d/${portalToken}$`);
  expect(openComposer).toHaveBeenCalledWith(['+15035550123'], expectedText);
});

test('a discount is a percentage until it is switched to an amount', async () => {
  const { owner } = await startNewInvoice();
  await addLine('Mulch', '1', '250');
  await typeText('Discount (%)', '10');
  await expectText('$225.00');
  await tapButton('Save draft');
  await expectServerItems(owner, '/financial-docs', [{ discountRate: '0.1', total: '225.00' }]);

  await tapButton('Edit');
  await tapControl('radio', 'Amount off');
  await tapButton('Save draft');

  await expectServerItems(owner, '/financial-docs', [{ discountRate: null, total: '240.00' }]);
});

test('a phone that cannot send texts shares the link', async () => {
  const { owner, clientId, launchAtList } = await setUpBilling();
  await createInvoice(owner, { clientId });
  const { services } = await launchAtList();
  services.sms.isAvailable.mockResolvedValue(false);
  await tapTab('Drafts');
  await tapButton(/Invoice #1/);

  await tapButton('Send by text');

  await waitFor(() => expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('/d/')));
});

test('a link is not sent while the portal is off', async () => {
  const { owner, clientId, launchAtList } = await setUpBilling();
  await createSentInvoice(owner, { clientId });
  await owner.patch('/company', { portalEnabled: false });
  const { services } = await launchAtList();
  await tapButton(/Invoice #1/);

  await tapMenuItem('Send by text');

  await expectText(/client portal is off/);
  expect(services.sms.openComposer).not.toHaveBeenCalled();
});

test('Share PDF issues a draft and shares its file', async () => {
  const { owner, clientId, launchAtList } = await setUpBilling();
  await createInvoice(owner, { clientId });
  const phone = await launchAtList();
  await tapTab('Drafts');
  await tapButton(/Invoice #1/);

  await tapMenuItem('Share PDF');

  expect(await readSharedFile(phone)).toEqual({ name: 'Invoice 1.pdf', text: expect.stringMatching(/^%PDF/) });
  await expectServerItems(owner, '/financial-docs', [{ status: 'sent' }]);
});

test('a partial payment and Mark paid settle an invoice', async () => {
  const { owner, clientId, launchAtList } = await setUpBilling();
  await createSentInvoice(owner, { clientId });
  await launchAtList();
  await tapButton(/Invoice #1/);

  await tapButton('Add payment');
  await typeText('Amount', '70');
  await tapButton('Save');
  await expectText('Partly paid');
  await tapButton('Mark paid');
  await tapControl('menuitem', 'Check');

  const expectedPayments = [{ amount: '70.00' }, { amount: '30.00', paymentMethod: 'check' }];
  await expectServerItems(owner, '/financial-docs', [{ status: 'paid', payments: expectedPayments }]);
});

test('reversing a payment reopens a paid invoice', async () => {
  const { owner, clientId, launchAtList } = await setUpBilling();
  const { id } = await createSentInvoice(owner, { clientId });
  for (const amount of ['70.00', '30.00']) await owner.post(`/financial-docs/${id}/payments`, { amount });
  await launchAtList();
  await tapTab('Paid');
  await tapButton(/Invoice #1/);

  await tapButton('Reverse the payment of $70.00');
  await tapDialogButton('Reverse');

  await expectServerItems(owner, '/financial-docs', [{ status: 'sent', payments: [{ amount: '30.00' }] }]);
});

describe('with an overdue invoice, one that is due today, and a draft', () => {
  beforeEach(async () => {
    const { server, owner, clientId, launchAtList } = await setUpBilling();
    await createSentInvoice(owner, { clientId, termsDays: 7, discount: '25' });
    await createSentInvoice(owner, { clientId, termsDays: 8 });
    await createInvoice(owner, { clientId });
    await server.setCurrentTime('2027-03-09T12:00:00Z');
    await launchAtList();
  });

  test('the overdue list has only the overdue invoice', async () => {
    await tapButton('$75.00 is overdue');

    await expectNoText('Invoice #2');
    await expectText('Invoice #1');
  });

  test("the client's balance sums both sent invoices", async () => {
    await tapButtons([/Invoice #1/, /Harbor Dental/]);

    await expectText('$175.00');
  });
});

test('a logo reaches the server', async () => {
  const { owner, launchAtList } = await setUpBilling();
  await launchAtList();
  await tapMenuItem('Invoice settings');

  await tapButton('Add logo');
  await tapControl('menuitem', /library/i);

  await expectText('Change logo');
  await expectServerItems(owner, `/media?ownerType=companyLogo&ownerId=${owner.company.id}`, [{ mime: 'image/png' }]);
});

test('invoice settings reach the server', async () => {
  const { owner, launchAtList } = await setUpBilling();
  await launchAtList();
  await tapMenuItem('Invoice settings');

  await typeText('Tax rate (%)', '8.25');
  await selectOption('Due', 'On receipt');
  await typeText('Payment link', 'https://pay.example/cedar');
  await typeText('Next invoice number', '500');
  await tapButton('Save');

  await expectText('Saved');
  expect(await owner.get('/invoice-settings')).toMatchObject({
    taxRate: '0.0825',
    termsDays: 0,
    paymentLink: 'https://pay.example/cedar',
    nextInvoiceNumber: 500,
  });
});

test('the text for a partly paid invoice states its balance', async () => {
  const { owner, clientId, launchAtList } = await setUpBilling();
  const { id } = await createSentInvoice(owner, { clientId });
  await owner.post(`/financial-docs/${id}/payments`, { amount: '40.00' });
  const { services } = await launchAtList();
  await tapButton(/Invoice #1/);

  await tapMenuItem('Send by text');

  const expectedText = expect.stringContaining('The balance of invoice #1 is $60.00');
  await waitFor(() => expect(services.sms.openComposer).toHaveBeenCalledWith(['+15035550123'], expectedText));
});
