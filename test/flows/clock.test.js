import { screen } from '@testing-library/react-native';
import { createWorkOrder, SITE_LOCATION } from '../../server/test/fixtures';
import { launchAsCrewMember } from '../support/crew';
import {
  expectServerItems,
  expectText,
  openDrawerScreen,
  tapButton,
  tapDialogButton,
  tapTab,
  typeText,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { keepPermissionPromptOpen } from '../support/testServices';

const launchAsHelper = () => launchAsCrewMember('helper');

async function tapAtTimes(server, buttonNamesByTime) {
  for (const [time, buttonName] of Object.entries(buttonNamesByTime)) {
    await screen.findByRole('button', { name: buttonName });
    await server.setCurrentTime(time);
    await tapButton(buttonName);
  }
}

function recordFullDay(server) {
  return tapAtTimes(server, {
    '08:00': 'Clock in',
    '10:00': 'Start break',
    '10:30': 'End break',
    '12:00': 'Clock out',
  });
}

async function openHoursAsOwner(server, owner) {
  await launchSignedIn(server, owner);
  await openDrawerScreen('Work orders');
  await tapTab('In progress');
  await tapButton('Irrigation repair');
  await tapTab('Clock');
}

function denyLocation({ services }) {
  services.location.requestPermission.mockResolvedValue(false);
  services.location.isPermissionDenied.mockResolvedValue(true);
}

const matchMinute = (time) => expect.stringContaining(`2027-03-01T${time}`);

describe('location', () => {
  test('acceptance 4: a clock-in with location stores coordinates and starts the work order', async () => {
    const { owner } = await launchAsHelper();

    await tapButton('Clock in');

    await expectText('Location saved');
    await expectServerItems(owner, '/time-entries', [{ clockInLoc: SITE_LOCATION, flags: [] }]);
    await expectServerItems(owner, '/work-orders', [{ status: 'in_progress' }]);
  });

  test('acceptance 5: with permission denied, the admin sees the entry flagged', async () => {
    const { server, owner, phone } = await launchAsHelper();
    denyLocation(phone);

    await tapButton('Clock in');

    await expectServerItems(owner, '/time-entries', [{ clockInLoc: null, flags: ['no_location'] }]);
    await openHoursAsOwner(server, owner);
    await expectText('No location');
  });

  test('a denied location permission offers Settings', async () => {
    const { phone } = await launchAsHelper();
    denyLocation(phone);
    await tapButton('Clock in');

    await tapButton(/Turn it on in Settings/);

    expect(phone.services.openSettings).toHaveBeenCalled();
  });

  test('the clock says that it is finding the location until GPS answers', async () => {
    const { phone } = await launchAsHelper();
    keepPermissionPromptOpen(phone.services);

    await tapButton('Clock in');

    await expectText('Finding location…');
  });
});

describe('hours', () => {
  test('acceptance 6: 08:00 to 12:00 with a 30-minute break is 3.5 hours', async () => {
    const { server, owner } = await launchAsHelper();

    await recordFullDay(server);

    await expectText('3 h 30 min worked');
    await expectServerItems(owner, '/time-entries', [{ workedHours: '3.50' }]);
  });

  test('the running clock shows the elapsed time', async () => {
    const { server } = await launchAsHelper();
    await tapAtTimes(server, { '08:00': 'Clock in' });

    await server.setCurrentTime('2027-03-01T10:47:15Z');

    await expectText(/^2:47:\d\d$/);
  });

  test('a note typed just before clock-out is kept', async () => {
    const { server, owner } = await launchAsHelper();
    await tapButton('Clock in');
    await tapButton('Notes and breaks');

    await typeText('Note', 'Replaced the zone 3 valve.');
    await tapAtTimes(server, { '12:00': 'Clock out' });

    await expectServerItems(owner, '/time-entries', [
      { note: 'Replaced the zone 3 valve.', clockOut: matchMinute('12:00') },
    ]);
  });

  test('clocking in on a second job closes the first at the same instant', async () => {
    const { server, owner } = await launchAsCrewMember('helper', {
      seedCompany: (crew) => createWorkOrder(crew.owner, { title: 'Mowing', leadId: crew.helper.member.id }),
    });
    await tapButton('Mowing');
    await tapTab('Clock');
    await tapButton('Clock in');
    await tapButton('Back');

    await tapAtTimes(server, { '09:00': 'Clock in' });
    await tapDialogButton('Switch');

    await expectServerItems(owner, '/time-entries', [{ clockOut: null }, {}]);
    const [secondEntry, firstEntry] = (await owner.get('/time-entries')).items;
    expect(firstEntry.clockOut).toBe(secondEntry.clockIn);
  });

  test('a storage failure is shown, and the clock does not start', async () => {
    const { phone } = await launchAsHelper();
    jest.spyOn(phone.services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await tapButton('Clock in');

    await expectText(/Free up some space/);
    expect(screen.queryByText('On the clock')).toBeNull();
  });
});

describe('offline', () => {
  async function clockInAfterRemoval() {
    const { server, owner, workOrder, phone } = await launchAsHelper();
    await phone.network.setMode('offline');
    await owner.patch(`/work-orders/${workOrder.id}`, { helperIds: [] });
    await tapButton('Clock in');
    await phone.network.setMode('online');
    await expectText(/Keep using the clock as usual/);
    return { server, owner };
  }

  test('a day clocked offline survives a restart and reaches the admin with its original times', async () => {
    const { server, owner, phone } = await launchAsHelper();
    await phone.network.setMode('offline');
    await recordFullDay(server);
    phone.launchApp();
    await expectText('No signal. 4 changes saved on this phone.');

    await server.setCurrentTime('15:00');
    await phone.network.setMode('online');

    await expectServerItems(owner, '/time-entries', [{ workedHours: '3.50', flags: [] }]);
    await openHoursAsOwner(server, owner);
    await tapButton('Dana Cole · 3 h 30 min');
    for (const text of ['3.50 hours worked', '8:00 AM', '10:00 AM', '10:30 AM', '12:00 PM']) await expectText(text);
  });

  test('a helper taken off the job while offline is told that the hours went to review', async () => {
    const { server } = await clockInAfterRemoval();
    await tapAtTimes(server, { '12:00': 'Clock out' });

    await tapButton('Some hours went to the office for review.');

    await expectText('Sent to the office for review');
  });

  test('after a rejected clock-in the clock keeps running, so the clock-out reaches the review', async () => {
    const { server, owner } = await clockInAfterRemoval();

    await tapAtTimes(server, { '12:00': 'Clock out' });

    await expectServerItems(owner, '/time-entry-reviews', [{ actions: [{ type: 'clock_in' }, { type: 'clock_out' }] }]);
  });
});

test('the lead completes a started work order from My day', async () => {
  const { server, owner } = await launchAsCrewMember('lead');
  await tapAtTimes(server, { '08:00': 'Clock in', '12:00': 'Clock out' });

  await tapButton('Mark complete');
  await tapDialogButton('Mark complete');

  await expectServerItems(owner, '/work-orders', [{ status: 'done' }]);
});
