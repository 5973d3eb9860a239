import { screen, waitFor } from '@testing-library/react-native';
import { createClockActionSender, createEmployee } from '../../server/test/fixtures';
import { launchAsCrewMember } from '../support/crew';
import {
  expectServerItems,
  expectText,
  openDrawerScreen,
  pickDateTime,
  selectOption,
  tapButton,
  tapControl,
  tapDialogButton,
  typeText,
} from '../support/interactions';

async function openTeamSettings(seedCompany) {
  const setup = await launchAsCrewMember('owner', { seedCompany });
  await openDrawerScreen('Team & settings');
  return setup;
}

async function fillRemainingSeats({ owner }) {
  await createEmployee(owner);
  await createEmployee(owner);
}

async function startInvite() {
  await tapButton('Invite someone');
  await typeText('Name', 'Sam Baker');
}

describe('invites', () => {
  test('acceptance 1: inviting a sixth member is blocked with an upgrade prompt', async () => {
    const { owner } = await openTeamSettings(fillRemainingSeats);

    await tapButton('Invite someone');

    await expectText('Upgrade to add more people');
    expect((await owner.get('/members')).items).toHaveLength(5);
  });

  test('the upgrade prompt also shows when the seats fill while the form is open', async () => {
    const crew = await openTeamSettings();
    await startInvite();
    await fillRemainingSeats(crew);

    await tapButton('Create invite code');

    await expectText('Upgrade to add more people');
  });

  test('the code can be shared', async () => {
    const { phone } = await openTeamSettings();
    await startInvite();
    await tapButton('Create invite code');

    await tapButton('Share code');

    expect(phone.services.shareText).toHaveBeenCalledWith(expect.stringMatching(/Cedar Lawn & Garden.*\w{4}-\w{4}$/));
  });

  test('offline, the form says that it needs a connection and keeps the input', async () => {
    const { phone } = await openTeamSettings();
    await startInvite();
    await phone.network.setMode('offline');

    await tapButton('Create invite code');

    await expectText(/This needs a connection/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam Baker');
  });
});

describe('members', () => {
  test('a rate can be typed with a currency sign and a decimal comma', async () => {
    const { helper } = await openTeamSettings();
    await tapButton('Dana Cole');
    await tapButton('Edit team member');

    await typeText('Hourly rate', '$22,5');
    await tapButton('Save');

    await waitFor(async () => expect((await helper.get('/me')).member.hourlyRate).toBe('22.50'));
  });

  test('an employee can be made an admin', async () => {
    const { helper } = await openTeamSettings();
    await tapButton('Dana Cole');

    await tapControl('radio', 'Admin');
    await tapDialogButton('Make admin');

    await expectText('Dana Cole is now an admin');
    expect((await helper.get('/me')).member.role).toBe('admin');
  });

  test('ownership can be transferred', async () => {
    const { helper } = await openTeamSettings();
    await tapButton('Dana Cole');

    await tapButton('Transfer ownership');
    await tapDialogButton('Transfer ownership');

    await expectText('Dana Cole is now the owner');
    expect((await helper.get('/me')).member.role).toBe('owner');
  });

  test('deactivation lists the work to reassign', async () => {
    await openTeamSettings();
    await tapButton('Dana Cole');

    await tapButton('Deactivate');
    await tapDialogButton('Deactivate');

    await expectText('Reassign · Mon, Mar 1');
  });

  test("a deactivated member's open entry can be closed", async () => {
    const { owner } = await openTeamSettings(async (crew) => {
      await createClockActionSender(crew.helper, crew.workOrder.id)('clock_in', '05:00');
      await crew.owner.patch(`/members/${crew.helper.member.id}`, { active: false });
    });
    await tapButton('Dana Cole');

    await tapButton('Close time entry');
    await pickDateTime('End time', '2027-03-01T07:00');
    await typeText('Reason', 'Left at 7');
    await tapButton('Save');

    await expectServerItems(owner, '/time-entries', [{ workedHours: '2.00', flags: ['corrected'] }]);
  });
});

test("times follow the company's time zone after it is changed", async () => {
  await openTeamSettings();
  await tapButton('Company profile');

  await selectOption('Time zone', 'Central Time');
  await tapButton('Save');

  await openDrawerScreen('Work orders');
  await expectText('2:00 – 6:00 AM');
});

test("an employee's drawer has no clients or settings", async () => {
  await launchAsCrewMember('helper');

  await tapButton('Open menu');

  await screen.findByRole('link', { name: 'Account' });
  expect(screen.queryAllByRole('link', { name: /Clients|Team & settings/ }).length).toBe(0);
});
