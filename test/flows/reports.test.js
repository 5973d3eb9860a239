import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createSentInvoice } from '../../server/test/financialDocFixtures';
import { createClient, createOwner, createWorkOrder } from '../../server/test/fixtures';
import { addShopTime } from '../../server/test/payrollFixtures';
import { createSeries } from '../../server/test/seriesFixtures';
import { readSharedFile } from '../support/files';
import {
  expectNoText,
  expectText,
  openDrawerScreen,
  selectOption,
  tapButton,
  tapTab,
  typeText,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

let server;
let owner;
beforeEach(async () => {
  server = await startTestServer();
  owner = await createOwner(server);
});

async function launchAtTab(tabLabel) {
  const phone = await launchSignedIn(server, owner);
  await openDrawerScreen('Activity & reports');
  await tapTab(tabLabel);
  return phone;
}

test('activity is filtered by type and date', async () => {
  await createWorkOrder(owner, { title: 'Mowing' });
  await server.setCurrentTime('2027-03-02T09:00:00Z');
  await createWorkOrder(owner, { title: 'Hedges' });
  await createSentInvoice(owner);
  await launchAtTab('Activity');
  await expectText('Invoice issued');

  await selectOption('Type', 'Work orders');
  await selectOption('Dates', /^Today/);

  await expectText('#1002 Hedges');
  await expectNoText(/Invoice issued|Mowing/);
});

test('an activity row opens its record', async () => {
  await createWorkOrder(owner, { title: 'Hedges', notes: 'Gate code 4411' });
  await launchAtTab('Activity');

  await tapButton('#1001 Hedges');

  await expectText('Gate code 4411');
});

test('a generated visit is not attributed to the client portal', async () => {
  await createSeries(owner);
  await server.setCurrentTime('2027-03-08T06:00:00Z');

  await launchAtTab('Activity');

  await expectText(/Automatic$/);
  await expectNoText(/· Client portal$/);
});

test('older activity is added below the first page', async () => {
  const { id } = await createWorkOrder(owner);
  for (let index = 0; index < 50; index += 1) await owner.patch(`/work-orders/${id}`, { title: `Visit ${index}` });
  await launchAtTab('Activity');

  await tapButton('Show older');

  await expectNoText('Show older');
  const { items } = await owner.get('/activity-events?limit=200');
  expect(screen.UNSAFE_getByType(FlatList).props.data).toEqual(items);
});

describe('the Reports tab', () => {
  beforeEach(async () => {
    const { id } = await createSentInvoice(owner, { taxRate: '0.08' });
    await owner.post(`/financial-docs/${id}/payments`, { amount: '27.00' });
    await addShopTime(owner, owner.member.id, '2027-02-16', 2.75);
  });

  test("shows each report's totals and chart", async () => {
    await launchAtTab('Reports');

    for (const expectedText of ['$108.00', '$27.00', '$2.00', '$81.00', '2.75 h']) await expectText(expectedText);
    for (const chart of screen.getAllByTestId('report-chart', { includeHiddenElements: true })) {
      fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
      expect(chart).not.toBeEmptyElement();
    }
  });

  test('shows one error while offline, until the connection returns', async () => {
    const phone = await launchAtTab('Activity');
    await phone.network.setMode('offline');
    await tapTab('Reports');
    await waitFor(() => expect(screen.getAllByLabelText('Try again')).toHaveLength(1));

    await phone.network.setMode('online');

    for (const expectedText of ['$108.00', '$81.00', '2.75 h']) await expectText(expectedText);
  });
});

test("job costs chart an invoiced job's revenue against its labor", async () => {
  const { id, clientId } = await createWorkOrder(owner);
  await owner.post(`/work-orders/${id}/complete`);
  await createSentInvoice(owner, { clientId, workOrderIds: [id] });

  await launchAtTab('Job costs');

  await expectText(/without the overtime premium/);
  expect(screen.getByTestId('report-chart', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an export of an empty period says so', async () => {
  await launchAtTab('Export');

  await tapButton('Payments');

  await expectText(/nothing to export on these dates/);
});

test('an export opens the share sheet', async () => {
  await createSentInvoice(owner);
  const phone = await launchAtTab('Export');

  await tapButton('Invoices');

  expect(await readSharedFile(phone)).toEqual({
    name: 'invoices_2027-03-01_2027-03-31.csv',
    text: expect.stringContaining('1,Harbor Dental'),
  });
});

describe('the Xero export', () => {
  async function shareXeroFile() {
    await createSentInvoice(owner, { taxRate: '0.08' });
    const phone = await launchAtTab('Export');
    await tapButton('Xero');
    await typeText('Sales account code', '400');
    await typeText('Tax rate name for taxed lines', 'Tax on Sales');
    await tapButton('Share file');
    return readSharedFile(phone);
  }

  test('has the typed account code and tax rate name', async () => {
    expect((await shareXeroFile()).text).toContain('400,Tax on Sales,8.00');
  });

  test('is prefilled with the last account code', async () => {
    await shareXeroFile();

    await tapButton('Xero');

    expect(await screen.findByLabelText('Sales account code')).toHaveDisplayValue('400');
  });
});

test("invoices past QuickBooks' limit are offered as several files", async () => {
  const { id: clientId } = await createClient(owner);
  for (let index = 0; index < 101; index += 1) await createSentInvoice(owner, { clientId });
  const phone = await launchAtTab('Export');

  await tapButton('QuickBooks Online');
  await expectText('QuickBooks takes 100 invoices at a time, so these are in 2 files. Import each one.');
  await tapButton('Share file 2 of 2');

  expect((await readSharedFile(phone)).text).toContain('101,Harbor Dental');
});
