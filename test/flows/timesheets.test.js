import { createClockActionSender, createCrew, createWorkOrder } from '../../server/test/fixtures';
import { addShopTime } from '../../server/test/payrollFixtures';
import {
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  pickDateTime,
  selectOption,
  tapButton,
  tapButtons,
  tapControl,
  tapDialogButton,
  tapMenuItem,
  tapTab,
  typeText,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

async function setUpCompany() {
  const server = await startTestServer();
  async function tapAtTime(time, buttonName, expectedText) {
    await server.setCurrentTime(time);
    await tapButton(buttonName);
    await expectText(expectedText);
  }
  return { server, tapAtTime, ...(await createCrew(server, { weekStartsOn: 1 })) };
}

async function openTimesheets(server, owner) {
  await launchSignedIn(server, owner);
  await openDrawerScreen(/Timesheets & payroll/);
}

describe('the office', () => {
  test('adds hours across midnight, with a break', async () => {
    const { server, owner } = await setUpCompany();
    await openTimesheets(server, owner);
    await tapButton('Previous week');

    await tapButton('Add hours');
    await selectOption('Person', 'Dana Cole');
    await selectOption('Work order', /Irrigation repair/);
    await pickDateTime('Start time', '2027-02-22T22:30');
    await pickDateTime('End time', '2027-02-22T01:15');
    await pickDateTime('End date', '2027-02-23T01:15');
    await tapButton('Add break');
    await pickDateTime('To', '2027-02-23T00:45');
    await typeText('Reason', 'Burst pipe');
    await tapButton('Save');

    await expectText('Total 2 h 30 min');
    await expectText('Added by the office');
  });

  test('adds hours from a work order, which fills in that work order and its times', async () => {
    const { server, owner, lead } = await setUpCompany();
    const schedule = { start: '2027-02-24T09:00:00Z', end: '2027-02-24T12:00:00Z' };
    const workOrder = await createWorkOrder(owner, { title: 'Fence repair', leadId: lead.member.id, ...schedule });
    await launchSignedIn(server, owner);
    await openDrawerScreen('Work orders');
    await tapButton(/Fence repair/);
    await tapTab('Clock');

    await tapButton('Add hours');
    await selectOption('Person', 'Dana Cole');
    await typeText('Reason', 'Left her phone at home');
    await tapButton('Save');

    await expectServerItems(owner, '/time-entries', [
      { workOrderId: workOrder.id, clockIn: '2027-02-24T09:00:00.000Z', clockOut: '2027-02-24T12:00:00.000Z' },
    ]);
  });

  test('gets an error for hours that end before they start', async () => {
    const { server, owner } = await setUpCompany();
    await openTimesheets(server, owner);
    await tapButtons(['Previous week', 'Add hours']);

    await pickDateTime('Start time', '2027-02-22T22:30');
    await pickDateTime('End time', '2027-02-22T01:15');

    await expectText(/must be after the start/);
  });

  test('sees the date of each clock event in an entry across midnight', async () => {
    const { server, owner, helper, workOrder } = await setUpCompany();
    const sendClockAction = createClockActionSender(helper, workOrder.id);
    await sendClockAction('clock_in', '2027-02-26T22:00:00Z');
    await sendClockAction('clock_out', '2027-02-27T02:00:00Z');
    await openTimesheets(server, owner);

    await tapButtons(['Previous week', 'Dana Cole', /Irrigation repair · 4 h/]);

    await expectText(/^Sat, Feb 27 · 2:00\sAM$/);
  });

  test('corrects a clock-in, and the entry shows the original', async () => {
    const { server, owner, helper } = await setUpCompany();
    await addShopTime(owner, helper.member.id, '2027-02-22', 4);
    await openTimesheets(server, owner);
    await tapButtons(['Previous week', 'Dana Cole', 'Shop time · 4 h', 'Correct hours']);

    await pickDateTime('Start time', '2027-02-22T07:00');
    await typeText('Reason', 'Came in early');
    await tapButton('Save');

    await expectText('5.00 hours worked');
    await expectText(/^Before: Shop time.*4 h$/);
  });

  test('accepts a review that has no clock-out, with the real finish time', async () => {
    const { server, owner, helper, workOrder } = await setUpCompany();
    await owner.delete(`/work-orders/${workOrder.id}`);
    await createClockActionSender(helper, workOrder.id)('clock_in', '02:00');
    await openTimesheets(server, owner);
    await tapTab('To review');
    await tapButtons(['Dana Cole', 'Correct hours']);

    await tapControl('switch', 'Still on the clock');
    await pickDateTime('End time', '2027-03-01T05:00');
    await typeText('Reason', 'Phone died');
    await tapButton('Accept hours');

    await expectText('No hours to review');
    await expectServerItems(owner, '/time-entries', [{ entryType: 'shop', workedHours: '3.00' }]);
  });

  test('reopens and accepts hours that were dismissed by mistake', async () => {
    const { server, owner, helper } = await setUpCompany();
    const sendClockAction = createClockActionSender(helper, (await createWorkOrder(owner)).id);
    await sendClockAction('clock_in', '02:00');
    await sendClockAction('clock_out', '05:00');
    const [review] = (await owner.get('/time-entry-reviews')).items;
    await owner.post(`/time-entry-reviews/${review.id}/dismiss`);
    await openTimesheets(server, owner);
    await tapTab('To review');

    await tapButtons(['Dana Cole', 'Review again', 'Accept hours']);

    await expectServerItems(owner, '/time-entries', [{ workedHours: '3.00' }]);
  });

  test("sees who removed a person's only entry of the week, and why", async () => {
    const { server, owner, helper } = await setUpCompany();
    const { id } = await addShopTime(owner, helper.member.id, '2027-02-22', 4);
    await owner.post(`/time-entries/${id}/remove`, { reason: 'Wrong person' });
    await openTimesheets(server, owner);

    await tapButtons(['Previous week', 'Dana Cole']);

    await expectText(/^Maya Ortiz removed .*Feb 22.*Reason: Wrong person$/);
  });

  test('finds and removes a future-dated entry', async () => {
    const { server, owner, helper, workOrder } = await setUpCompany();
    await createClockActionSender(helper, workOrder.id)('clock_in', '2028-03-01T08:00:00Z');
    await openTimesheets(server, owner);

    await tapButton(/Dana Cole has hours dated in the future/);
    await tapMenuItem('Remove hours');
    await typeText('Reason', 'Wrong year');
    await tapButton('Remove hours');

    await expectText('No hours this week');
    await expectServerItems(owner, '/time-entries', []);
  });
});

describe('a helper taken off the job while offline', () => {
  async function clockInAfterRemoval() {
    const company = await setUpCompany();
    const phone = await launchSignedIn(company.server, company.helper);
    await phone.network.setMode('offline');
    await company.owner.patch(`/work-orders/${company.workOrder.id}`, { helperIds: [] });
    await company.tapAtTime('08:00', 'Clock in', 'On the clock');
    return { ...company, phone };
  }

  test('has the day on the next paycheck once the admin accepts it', async () => {
    const { server, owner, phone, tapAtTime } = await clockInAfterRemoval();
    await tapAtTime('16:00', 'Clock out', '8 h worked');
    await phone.network.setMode('online');
    await expectServerItems(owner, '/time-entry-reviews', [{ actions: [{}, {}] }]);
    await server.setCurrentTime('2027-03-08T09:00:00Z');
    await openTimesheets(server, owner);

    await tapTab('To review');
    await tapButton('Dana Cole');
    await tapButton('Accept hours');
    await tapTab('Paychecks');
    await tapButton('Run payroll');
    await tapButton('Issue paychecks');
    await tapDialogButton('Issue');

    await expectServerItems(owner, '/paychecks', [{ hours: '8.00' }]);
  });

  test('clocks out of an entry that was accepted during the shift', async () => {
    const { owner, phone, tapAtTime } = await clockInAfterRemoval();
    await phone.network.setMode('online');
    await expectText('Some hours went to the office for review.');
    const [review] = (await owner.get('/time-entry-reviews')).items;

    await owner.post(`/time-entry-reviews/${review.id}/accept`);
    await expectNoText('Some hours went to the office for review.');
    await tapAtTime('12:00', 'Clock out', '4 h worked');

    await expectServerItems(owner, '/time-entries', [{ workedHours: '4.00' }]);
  });
});

describe('the crew', () => {
  test('goes from the shop to a job with no gap in the hours', async () => {
    const { server, owner, helper, workOrder, tapAtTime } = await setUpCompany();
    const nextWorkOrder = await createWorkOrder(owner, {
      title: 'Mowing',
      leadId: helper.member.id,
      start: '2027-03-01T11:00:00Z',
    });
    await launchSignedIn(server, helper);

    await tapAtTime('08:00', 'Shop time', 'On the clock · Shop time');
    await tapAtTime('08:30', 'Next job', 'Travel to Irrigation repair');
    await tapAtTime('09:00', "I've arrived", 'On the clock');
    await tapAtTime('11:00', 'Next job', 'Travel to Mowing');

    await expectServerItems(owner, '/time-entries', [
      { entryType: 'travel', workOrderId: nextWorkOrder.id, workedHours: null },
      { entryType: 'job', workOrderId: workOrder.id, workedHours: '2.00' },
      { entryType: 'travel', workOrderId: workOrder.id, workedHours: '0.50' },
      { entryType: 'shop', workOrderId: null, workedHours: '0.50' },
    ]);
  });

  test('settles a forgotten clock-out at the next clock-in', async () => {
    const { server, owner, helper } = await setUpCompany();
    await createClockActionSender(helper, null)('clock_in', '2027-02-28T08:00:00Z', { entryType: 'shop' });
    await launchSignedIn(server, helper);

    await tapButton('Clock in');
    await pickDateTime('End time', '2027-02-28T16:30');
    await tapButton('Save and clock in');

    await expectServerItems(owner, '/time-entries', [
      { entryType: 'job', clockOut: null },
      { workedHours: '8.50', clockOutLoc: null, flags: ['manual_time'] },
    ]);
  });
});
