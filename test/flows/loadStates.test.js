import { createOwner } from '../../server/test/fixtures';
import { addShopTime } from '../../server/test/payrollFixtures';
import { expectNoText, expectText, openDrawerScreen, tapButton } from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

let server;
let owner;
beforeEach(async () => {
  server = await startTestServer();
  owner = await createOwner(server);
});

test('offline, a week outside the working set shows an error instead of zero hours', async () => {
  await addShopTime(owner, owner.member.id, '2027-01-12', 2.75);
  const phone = await launchSignedIn(server, owner);
  await openDrawerScreen('Timesheets & payroll');
  await phone.network.setMode('offline');

  for (let weekCount = 0; weekCount < 7; weekCount += 1) await tapButton('Previous week');

  await expectText(/^This needs a connection/);
  await expectNoText(/No hours this week|Total 0 min/);
  await phone.network.setMode('online');
  await expectText('Total 2 h 45 min');
});

test('offline, a thread whose messages are outside the working set is not shown as empty', async () => {
  await owner.post('/messages', { threadId: 'company', text: 'Welcome to the team' });
  await server.setCurrentTime('2027-05-01T08:00:00Z');
  const phone = await launchSignedIn(server, owner);
  await openDrawerScreen(/^Messages/);
  await phone.network.setMode('offline');

  await tapButton(/Whole company/);

  await expectText(/^Older records need a connection/);
  await expectNoText('No messages yet');
  await phone.network.setMode('online');
  await expectText('Welcome to the team');
});

test('offline, a form whose write is not queued warns before any input', async () => {
  const phone = await launchSignedIn(server, owner);
  await phone.network.setMode('offline');

  await tapButton(/Invite your crew/);

  await expectText('No signal. This screen needs a connection.');
});

test('an office screen waits for the first pull', async () => {
  const phone = await launchSignedIn(server, owner);
  await phone.network.setMode('offline');
  phone.closeApp();
  phone.services.keyValueStorage.values.delete(`truckside/cache/v1/${owner.member.id}/cursor`);
  phone.launchApp();

  await openDrawerScreen('Team & settings');

  await expectText(/^This needs a connection/);
  await expectNoText(/Invoice settings|You can keep working/);
  await phone.network.setMode('online');
  await expectText('1 of 5 seats');
});
