import { screen } from '@testing-library/react-native';
import { createTimeOffRequest } from '../../server/test/calendarFixtures';
import { createCrew } from '../../server/test/fixtures';
import {
  expectDrawerBadge,
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  pickDateTime,
  tapButton,
  tapDialogButton,
  typeText,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

/** The helper, Dana Cole, has asked for March 1 and 2, and is on "Irrigation repair" on March 1. */
async function launchWithRequest(memberKey, { isApproved = false } = {}) {
  const server = await startTestServer();
  const crew = await createCrew(server);
  const request = await createTimeOffRequest(crew.helper);
  if (isApproved) await crew.owner.post(`/time-off-requests/${request.id}/approve`);
  return { ...crew, request, phone: await launchSignedIn(server, crew[memberKey]) };
}

test('a request made and edited offline reaches the server', async () => {
  const { owner, phone } = await launchWithRequest('lead');
  await phone.network.setMode('offline');
  await openDrawerScreen('Time off');
  await tapButton('Request time off');
  await pickDateTime('First day', '2027-04-05T12:00');
  await typeText('Reason', 'Wedding');
  await tapButton('Send request');
  await tapButton('Wedding');
  await tapButton('Edit');
  await pickDateTime('Last day', '2027-04-07T12:00');
  await tapButton('Save');
  await expectText('Mon, Apr 5 – Wed, Apr 7');

  await phone.network.setMode('online');

  await expectServerItems(owner, '/time-off-requests?firstDate=2027-04-01', [
    { start: '2027-04-05', end: '2027-04-07', reason: 'Wedding', status: 'pending' },
  ]);
});

test('an employee deletes a pending request', async () => {
  const { owner } = await launchWithRequest('helper');
  await openDrawerScreen('Time off');
  await tapButton('Surgery');

  await tapButton('Delete');
  await tapDialogButton('Delete');

  await expectText('No recent requests');
  await expectServerItems(owner, '/time-off-requests', []);
});

test("acceptance 12: an employee's approved request shows no edit or delete option", async () => {
  await launchWithRequest('helper', { isApproved: true });
  await openDrawerScreen('Time off');

  await tapButton('Surgery');

  await expectText('Reason');
  expect(screen.queryAllByRole('button', { name: /Edit|Delete|More actions/ })).toHaveLength(0);
});

test("an admin's drawer counts the pending requests", async () => {
  await launchWithRequest('owner');

  await tapButton('Open menu');

  await expectDrawerBadge('Time off', 1);
});

test('a request lists the work orders that it conflicts with', async () => {
  await launchWithRequest('owner');
  await openDrawerScreen('Time off');

  await tapButton('Scheduled on 1 job during this time');

  await expectText('Irrigation repair');
});

test('an admin approves a request', async () => {
  const { helper } = await launchWithRequest('owner');
  await openDrawerScreen('Time off');
  await tapButton('Surgery');

  await tapButton('Approve');

  await expectServerItems(helper, '/time-off-requests', [{ status: 'approved' }]);
});

test('an offline approval is refused when the dates have changed since', async () => {
  const { helper, request, phone } = await launchWithRequest('owner');
  await phone.network.setMode('offline');
  await openDrawerScreen('Time off');
  await tapButton('Surgery');
  await tapButton('Approve');
  await helper.patch(`/time-off-requests/${request.id}`, { end: '2027-03-30' });

  await phone.network.setMode('online');

  await expectText(/The dates changed before your answer arrived/);
  await expectText('30 days');
});

test("the calendar shows a coworker's approved time off without its reason", async () => {
  await launchWithRequest('lead', { isApproved: true });
  await openDrawerScreen('Calendar');

  await tapButton('Off: Dana Cole');

  await expectText('2 days');
  await expectNoText('Surgery');
});
