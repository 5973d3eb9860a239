import { screen } from '@testing-library/react-native';
import {
  buildLine,
  createInvoice,
  createSentEstimate,
  createSentInvoice,
} from '../../server/test/financialDocFixtures';
import {
  createClient,
  createClockActionSender,
  createCrew,
  createOwner,
  createWorkOrder,
} from '../../server/test/fixtures';
import { addShopTime } from '../../server/test/payrollFixtures';
import { buildMorningInterval, createDoneWorkOrder } from '../../server/test/seriesFixtures';
import { expectNoText, expectText, openDrawerScreen, tapButton, typeText } from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

let server;
beforeEach(async () => {
  server = await startTestServer();
});

test("the work order tile opens today's work orders across statuses", async () => {
  const { owner, lead, workOrder } = await createCrew(server);
  await createClockActionSender(lead, workOrder.id)('clock_in', '07:40');
  await createWorkOrder(owner, { title: 'Mowing' });
  await createWorkOrder(owner, { title: 'Patio', start: '2027-03-02T08:00:00Z', end: '2027-03-02T12:00:00Z' });
  await owner.post(`/work-orders/${(await createWorkOrder(owner, { title: 'Hedges' })).id}/complete`);
  await owner.post(`/work-orders/${(await createWorkOrder(owner, { title: 'Mulch' })).id}/cancel`);
  await launchSignedIn(server, owner);

  await tapButton("Today's work orders: 3. 1 in progress");

  await expectText('3 work orders');
  expect(screen.getAllByText(/^(Irrigation repair|Mowing|Hedges)$/)).toHaveLength(3);
  await expectNoText(/Patio|Mulch/);
});

test("today's work orders show the start date of one that began on an earlier day", async () => {
  const owner = await createOwner(server);
  await createWorkOrder(owner, { start: '2027-02-27T08:00:00Z', end: '2027-03-01T12:00:00Z' });
  await launchSignedIn(server, owner);
  await expectText(/^Sat, Feb 27 · 8:00/);

  await tapButton(/^Today's work orders: 1/);

  await expectText('1 work order');
  await expectText(/^Sat, Feb 27 · 8:00/);
});

test('the request tile opens the new requests', async () => {
  const owner = await createOwner(server);
  const { id: clientId } = await createClient(owner);
  const createRequest = (details) => owner.post('/requests', { clientId, details });
  await createRequest('Repair the gate');
  await createRequest('Repair the fence');
  await owner.post(`/requests/${(await createRequest('Repair the roof')).id}/decline`, {});
  await launchSignedIn(server, owner);

  await tapButton(/^New requests: 2\./);

  expect(await screen.findAllByRole('button', { name: /Repair the/ })).toHaveLength(2);
});

test('the invoice tile opens the unpaid invoices, without an earlier search', async () => {
  const owner = await createOwner(server);
  const { id } = await createSentInvoice(owner, { title: 'Patio' });
  await owner.post(`/financial-docs/${id}/payments`, { amount: '40.00' });
  await createSentInvoice(owner, { lines: [buildLine('19.99')] });
  await createInvoice(owner);
  await launchSignedIn(server, owner);
  await openDrawerScreen('Estimates & invoices');
  await typeText(/^Search/, 'Patio');
  await expectText('1 invoice');
  await openDrawerScreen('Dashboard');

  await tapButton('Unpaid invoices: $80. 2 open, 0 overdue');

  await expectText('2 invoices');
  await expectText('$79.99');
});

test("the hours tile opens this week's timesheet offline", async () => {
  await server.setCurrentTime('18:00');
  const { owner, lead, helper } = await createCrew(server);
  await addShopTime(owner, lead.member.id, '2027-03-01', 8);
  await addShopTime(owner, helper.member.id, '2027-03-01', 4.5);
  await addShopTime(owner, helper.member.id, '2027-02-26', 8);
  const phone = await launchSignedIn(server, owner);
  await phone.network.setMode('offline');
  phone.launchApp();

  await tapButton('Hours this week: 12.5. 0 on the clock');

  await expectText('Total 12 h 30 min');
});

test('each alert opens the records that it counts', async () => {
  const { owner, lead, helper, workOrder } = await createCrew(server);
  await createClockActionSender(lead, workOrder.id)('clock_in', '07:40');
  const doneWorkOrder = await createWorkOrder(owner, { title: 'Hedges' });
  await createClockActionSender(helper, doneWorkOrder.id)('clock_in', '07:40');
  await owner.post(`/work-orders/${doneWorkOrder.id}/complete`);
  await createSentInvoice(owner, { dueDate: '2027-03-01' });
  await helper.post('/time-off-requests', { start: '2027-03-10', end: '2027-03-10', reason: 'Dentist' });
  await server.setCurrentTime('2027-03-02T07:00:00Z');
  await launchSignedIn(server, owner);

  await tapButton('Still clocked in since yesterday');
  await expectText(/7:40/);
  await tapButton('Back');
  await tapButton('Done but not invoiced');
  await expectText('Hedges');
  await tapButton('Back');
  for (const [alertLabel, expectedText] of [
    ['Hours to review', 'Dana Cole'],
    ['Overdue invoices', 'Invoice #1'],
    ['Time off to answer', /Dentist/],
  ]) {
    await tapButton(alertLabel);
    await expectText(expectedText);
    await openDrawerScreen('Dashboard');
  }
});

test('an uninvoiced job outside the working set opens from its own alert', async () => {
  const owner = await createOwner(server);
  await createDoneWorkOrder(owner, { title: 'Hedges' });
  await server.setCurrentTime('2027-05-15T08:00:00Z');
  await createDoneWorkOrder(owner, { title: 'Mulch' });
  await launchSignedIn(server, owner);
  await expectText('1 older job');

  await tapButton('Not invoiced after 6 weeks');
  await tapButton('Hedges');

  await expectText('Not invoiced yet');
});

test('a new company sees its first steps instead of the tiles', async () => {
  await launchSignedIn(server, await createOwner(server));

  await expectText('Add your first client');
  await expectNoText('Unpaid invoices');
});

test('a completed first step is marked done', async () => {
  await launchSignedIn(server, await createOwner(server));

  await tapButton('Add your first client');
  await typeText('Name', 'Harbor Dental');
  await tapButton('Save');
  await expectText('Harbor Dental');
  await tapButton('Back');

  await expectText('Done');
});

test('first steps stay beside the tiles until they are hidden', async () => {
  const owner = await createOwner(server);
  await createWorkOrder(owner);
  await launchSignedIn(server, owner);
  await expectText('Unpaid invoices');
  await expectText('Invite your crew');

  await tapButton('Hide first steps');

  await expectNoText('Invite your crew');
});

test('one search finds a client with its work orders, estimates and invoices, old ones included', async () => {
  const owner = await createOwner(server);
  const { id: workOrderId, clientId } = await createWorkOrder(owner);
  await owner.post(`/work-orders/${workOrderId}/complete`);
  await createSentEstimate(owner, { clientId });
  await owner.post(`/financial-docs/${(await createInvoice(owner, { clientId })).id}/mark-paid`);
  await createClient(owner, { name: 'Oak Street Bakery' });
  await server.setCurrentTime('2027-05-15T08:00:00Z');
  await launchSignedIn(server, owner);

  await tapButton('Search');
  await typeText('Name, address, phone or number', 'harbor');

  for (const expectedText of ['418 Alder St', 'Irrigation repair', 'Estimate #1', 'Invoice #1'])
    await expectText(expectedText);
  await expectNoText('Oak Street Bakery');
});

test('"Won\'t bill" removes a work order from the uninvoiced list', async () => {
  const owner = await createOwner(server);
  await createDoneWorkOrder(owner);
  await launchSignedIn(server, owner);
  await tapButton(/Done but not invoiced/);
  await tapButton(/Mowing/);

  await tapButton("Won't bill");
  await tapButton('Back');

  await expectText('Recent jobs are all invoiced');
});

test('a draft invoice has an alert', async () => {
  const owner = await createOwner(server);
  await createInvoice(owner);

  await launchSignedIn(server, owner);

  await expectText('1 draft');
});

test('an accepted estimate with no work order has an alert', async () => {
  const owner = await createOwner(server);
  await createSentEstimate(owner);
  const { id, revisionId } = await createSentEstimate(owner);
  await owner.post(`/financial-docs/${id}/accept?expectedRevisionId=${revisionId}`);
  await launchSignedIn(server, owner);

  await tapButton(/Accepted but not scheduled/);

  await expectText(/Estimate #2/);
  await expectNoText(/Estimate #1/);
});

test('an open work order of an earlier day has an alert', async () => {
  const { owner } = await createCrew(server);
  await createWorkOrder(owner, { title: 'Patio', ...buildMorningInterval('2027-02-26') });
  await createDoneWorkOrder(owner, buildMorningInterval('2027-02-26'));
  await launchSignedIn(server, owner);

  await tapButton(/Left open from earlier days/);

  await expectText('Patio');
  await expectNoText(/Mowing|Irrigation repair/);
});
