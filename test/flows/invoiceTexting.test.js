import { screen, waitFor } from '@testing-library/react-native';
import { createInvoice } from '../../server/test/financialDocFixtures';
import { createClient } from '../../server/test/fixtures';
import { setUpBilling } from '../support/financialDocs';
import { expectServerItems, expectText, tapButton, tapTab } from '../support/interactions';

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

test('a composer that reports no result sends one invoice per tap', async () => {
  const { owner, openComposer } = await selectThreeDrafts();
  openComposer.mockResolvedValue({ result: 'unknown' });

  await tapButton('Text 3 invoices');

  await screen.findByRole('button', { name: 'Text 2 invoices', busy: false });
  await expectServerItems(owner, '/financial-docs?status=sent', [{ number: '1' }]);
});
