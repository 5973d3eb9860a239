import { screen, waitFor } from '@testing-library/react-native';
import { createInvoice } from '../../server/test/financialDocFixtures';
import { createClient } from '../../server/test/fixtures';
import { setUpBilling } from '../support/financialDocs';
import { expectServerItems, expectText, tapButton, tapDialogButton, tapTab } from '../support/interactions';

/** Selects the draft invoices #1 to #3, of three clients. */
async function selectThreeDrafts() {
  const { owner, launchAtList } = await setUpBilling();
  for (const [index, name] of ['Alder', 'Birch', 'Cedar'].entries()) {
    const client = await createClient(owner, { name, phone: `503-555-014${index}` });
    await createInvoice(owner, { clientId: client.id });
  }
  const phone = await launchAtList();
  await tapTab('Drafts');
  await tapButton('Text several invoices');
  await tapButton('Select all');
  return { owner, openComposer: phone.services.sms.openComposer };
}

test('each sent text opens the next, and a cancelled one is offered again', async () => {
  const { openComposer } = await selectThreeDrafts();
  openComposer.mockResolvedValueOnce({ result: 'sent' }).mockResolvedValueOnce({ result: 'cancelled' });

  await tapButton('Text 3 invoices');
  await expectText(/Invoice #2 wasn't texted/);
  await tapButton('Text 2 invoices');

  await waitFor(() =>
    expect(openComposer.mock.calls.flatMap(([recipients]) => recipients)).toEqual([
      '+15035550140',
      '+15035550141',
      '+15035550141',
      '+15035550142',
    ]),
  );
  await expectText('No drafts left to text');
});

test('a composer that reports no result asks whether each text was sent', async () => {
  const { owner, openComposer } = await selectThreeDrafts();
  openComposer.mockResolvedValue({ result: 'unknown' });

  await tapButton('Text 3 invoices');
  await tapDialogButton('Yes, I sent it');
  await expectText(/Invoice #2 went to Birch/);
  await tapDialogButton('Not yet');

  await screen.findByRole('button', { name: 'Text 2 invoices', busy: false });
  const { items } = await owner.get('/financial-docs');
  expect(items.filter((invoice) => invoice.isDeliveryPending)).toMatchObject([{ number: '2' }]);
});

test('an invoice whose text was cancelled says so until it is texted', async () => {
  const { owner, clientId, launchAtList } = await setUpBilling();
  await createInvoice(owner, { clientId });
  const { services } = await launchAtList();
  services.sms.openComposer.mockResolvedValueOnce({ result: 'cancelled' });
  await tapTab('Drafts');
  await tapButton(/Invoice #1/);

  await tapButton('Send by text');
  await expectText(/The client hasn't been told/);
  await tapButton('Send by text');

  await screen.findByRole('button', { name: 'Mark paid' });
  expect(screen.queryByText(/The client hasn't been told/)).toBeNull();
  await expectServerItems(owner, '/financial-docs', [{ isDeliveryPending: false }]);
});
