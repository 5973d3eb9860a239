import { screen } from '@testing-library/react-native';
import { createCalendarEvent } from '../../server/test/calendarFixtures';
import { createWorkOrder } from '../../server/test/fixtures';
import { launchAsCrewMember } from '../support/crew';
import {
  expectLabel,
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  pickDateTime,
  selectOption,
  tapButton,
  tapControl,
  tapDialogButton,
  tapMenuItem,
  typeText,
} from '../support/interactions';

/** The company is in New York, and has the work order "Irrigation repair" on Monday 2027-03-01. */
async function openCalendar(memberKey, seedCompany) {
  const setup = await launchAsCrewMember(memberKey, { companyFields: { timeZone: 'America/New_York' }, seedCompany });
  await openDrawerScreen('Calendar');
  return setup;
}

const addWeeklyMeeting = ({ owner }) => createCalendarEvent(owner, { repeat: 'weekly' });
const addOwnerWorkOrder = ({ owner }) => createWorkOrder(owner, { title: 'Mowing' });

describe('repeating events', () => {
  test('acceptance 9: a biweekly event from Monday the 1st shows on the 15th and the 29th, not the 8th', async () => {
    await openCalendar('owner');
    await tapButton('Add to calendar');
    await tapControl('menuitem', 'New event');
    await typeText('Title', 'Safety meeting');
    await pickDateTime('Start time', '2027-03-01T09:00');
    await selectOption('Repeat', 'Every 2 weeks');

    await tapButton('Save');

    for (const dayLabel of ['Monday, March 15, 1 item', 'Monday, March 29, 1 item']) {
      await tapButton(dayLabel);
      await expectText('Safety meeting');
      await expectText('9:00 – 10:00 AM');
    }
    await tapButton('Monday, March 8, 0 items');
    await expectNoText('Safety meeting');
  });

  test('one occurrence moved offline shows at once, and reaches the server later', async () => {
    const { owner, phone } = await openCalendar('owner', addWeeklyMeeting);
    await phone.network.setMode('offline');
    await tapButton('Monday, March 8, 1 item');
    await tapButton('Safety meeting');
    await tapButton('Edit');
    await tapControl('menuitem', 'Edit only this event');

    await pickDateTime('Start date', '2027-03-09T12:00');
    await tapButton('Save');

    await expectLabel('Monday, March 8, 0 items');
    await expectLabel('Tuesday, March 9, 1 item');
    await phone.network.setMode('online');
    await expectServerItems(owner, '/calendar-events?endsAfter=2027-03-02T00:00:00Z', [
      { excludedDates: ['2027-03-08'] },
      { repeat: 'none', start: '2027-03-09T14:00:00.000Z' },
    ]);
  });

  test('deleting this and later events keeps the earlier ones', async () => {
    const { owner } = await openCalendar('owner', addWeeklyMeeting);
    await tapButton('Monday, March 15, 1 item');
    await tapButton('Safety meeting');

    await tapButton('Delete');
    await tapControl('menuitem', 'Delete this and later events');
    await tapDialogButton('Delete');

    await expectLabel('Monday, March 22, 0 items');
    await expectLabel('Monday, March 8, 1 item');
    await expectServerItems(owner, '/calendar-events?endsAfter=2027-03-02T00:00:00Z', [{ repeatUntil: '2027-03-14' }]);
  });

  test('a series made all-day covers one day each week', async () => {
    await openCalendar('owner', addWeeklyMeeting);
    await tapButton('Safety meeting');
    await tapButton('Edit');
    await tapControl('menuitem', 'Edit all events in the series');

    await tapControl('switch', 'All day');
    await tapButton('Save');

    await tapButton('Monday, March 15, 1 item');
    await expectText('All day');
    await expectLabel('Tuesday, March 16, 0 items');
  });
});

describe('an employee', () => {
  test('acceptance 10: an event shows no edit controls', async () => {
    await openCalendar('helper', addWeeklyMeeting);
    await expectText('Safety meeting');
    expect(screen.queryByLabelText('Add to calendar')).toBeNull();

    await tapButton('Safety meeting');

    await expectText('The whole team');
    expect(screen.getAllByRole('button')).toEqual([screen.getByLabelText('Back')]);
  });

  test("another crew's work order shows its crew but not its client", async () => {
    await openCalendar('helper', addOwnerWorkOrder);
    await tapControl('radio', 'Week');

    await tapButton('Mowing');

    await expectText('Maya Ortiz');
    await expectNoText(/Harbor Dental/);
  });
});

describe('work orders', () => {
  async function openWorkOrderOffline() {
    const { phone } = await openCalendar('owner');
    await phone.network.setMode('offline');
    await tapButton('Irrigation repair');
  }

  test('one created offline shows on the selected day', async () => {
    const { phone } = await openCalendar('owner');
    await phone.network.setMode('offline');
    await tapButton('Friday, March 5, 0 items');
    await tapButton('Add to calendar');
    await tapControl('menuitem', 'New work order');
    await typeText('Title', 'Mowing');
    await selectOption('Client', 'Harbor Dental');
    await selectOption('Lead', 'Luis Reyes');

    await tapButton('Save');
    await expectText('Work order saved');
    await tapButton('Back');

    await expectLabel('Friday, March 5, 1 item');
  });

  test('one moved offline shows on its new day only', async () => {
    await openWorkOrderOffline();

    await tapButton('Edit work order');
    await pickDateTime('Start date', '2027-03-04T12:00');
    await tapButton('Save');
    await expectText('Work order saved');
    await tapButton('Back');

    await expectLabel('Thursday, March 4, 1 item');
    await expectLabel('Monday, March 1, 0 items');
  });

  test('one deleted offline leaves the calendar', async () => {
    await openWorkOrderOffline();

    await tapMenuItem('Delete work order');
    await tapDialogButton('Delete');

    await expectLabel('Monday, March 1, 0 items');
  });

  test("the member filter keeps that member's jobs and the whole team's events", async () => {
    await openCalendar('owner', (crew) => Promise.all([addOwnerWorkOrder(crew), addWeeklyMeeting(crew)]));
    await tapControl('radio', 'Day');

    await selectOption('Filter by person', 'Dana Cole');

    await expectNoText('Mowing');
    await expectText('Irrigation repair');
    await expectText('Safety meeting');
  });
});

test('a month before the working set asks for a connection, and loads on reconnect', async () => {
  const { phone } = await openCalendar('helper', ({ owner }) =>
    createCalendarEvent(owner, { start: '2027-01-01T14:00:00Z', end: '2027-01-01T15:00:00Z' }),
  );
  await phone.network.setMode('offline');
  await tapButton('Previous month');
  await tapButton('Previous month');
  await expectText('Connect to see everything from these older dates.');

  await phone.network.setMode('online');

  await expectText('Safety meeting');
});
