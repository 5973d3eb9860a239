import { screen } from '@testing-library/react-native';
import { createEmail } from '../../server/test/fixtures';
import {
  expectNoText,
  expectText,
  openDrawerScreen,
  pickDateTime,
  selectOption,
  tapButton,
  tapTab,
  toggleOptions,
  typeText,
} from '../support/interactions';
import { createPhone } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

async function createCompanyAndInvite(phone) {
  phone.launchApp();
  await phone.tapSignIn(createEmail('maya.ortiz'));
  await tapButton('Create a company');
  await typeText('Company name', 'Cedar Lawn');
  await tapButton('Create company');

  await openDrawerScreen('Team & settings');
  await tapButton('Invite someone');
  await typeText('Name', 'Dana Cole');
  await tapButton('Create invite code');
  const inviteCode = (await screen.findByText(/^\w{4}-\w{4}$/)).props.children;
  await tapButton('Back');
  return inviteCode;
}

async function scheduleWorkOrderForNewClient() {
  await openDrawerScreen('Work orders');
  await tapButton('Schedule a job');
  await typeText('Title', 'Irrigation repair');
  await tapButton('Client');
  await tapButton('New client');
  await typeText('Name', 'Harbor Dental');
  await typeText('Address', '418 Alder St');
  await tapButton('Save');
  await pickDateTime('End time', '2027-03-01T12:00');
  await selectOption('Lead', 'Maya Ortiz');
  await toggleOptions('Helpers', ['Dana Cole']);
  await tapButton('Save');
  await expectText('#1001 Irrigation repair');
}

async function joinCompany(phone, inviteCode) {
  phone.launchApp();
  await phone.tapSignIn(createEmail('dana.cole'));
  await tapButton('Join a company');
  await typeText('Invite code', inviteCode.toLowerCase());
  await tapButton('Join');
  await expectText('Harbor Dental · 418 Alder St');
}

test("a new company's first job runs from sign-up to the owner seeing the hours", async () => {
  const server = await startTestServer();
  const ownerPhone = await createPhone(server);
  const inviteCode = await createCompanyAndInvite(ownerPhone);
  await scheduleWorkOrderForNewClient();

  await joinCompany(await createPhone(server), inviteCode);
  await server.setCurrentTime('08:00');
  await tapButton('Clock in');
  await tapButton('Notes and breaks');
  await server.setCurrentTime('12:00');
  await tapButton('Clock out');
  await expectText('Total 4 h');
  await expectNoText('Waiting to send');

  ownerPhone.launchApp();
  await openDrawerScreen('Work orders');
  await tapTab('In progress');
  await tapButton('Irrigation repair');
  await tapTab('Clock');
  await expectText('Dana Cole · 4 h');
});
