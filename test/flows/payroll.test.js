import { createClockActionSender, createCrew } from '../../server/test/fixtures';
import { addShopTime, FIRST_PERIOD, runPayroll, SECOND_PERIOD } from '../../server/test/payrollFixtures';
import { readSharedFile } from '../support/files';
import {
  expectServerItems,
  expectText,
  openDrawerScreen,
  pickDateTime,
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

/** The helper has one paycheck, of 40 hours at $100. */
async function setUpCompany() {
  const server = await startTestServer();
  const crew = await createCrew(server, { weekStartsOn: 1 });
  const memberId = crew.helper.member.id;
  await crew.owner.patch(`/members/${memberId}`, { hourlyRate: '100' });
  for (const day of [15, 16, 17, 18]) await addShopTime(crew.owner, memberId, `2027-02-${day}`, 10);
  await runPayroll(crew.owner, FIRST_PERIOD);
  return { server, memberId, ...crew };
}

async function openPayrollTab(server, owner, tabLabel) {
  await launchSignedIn(server, owner);
  await openDrawerScreen('Timesheets & payroll');
  await tapTab(tabLabel);
}

test('acceptance 8: a paycheck of 1,000 after a year-to-date gross of 4,000 shows 5,000', async () => {
  const { server, owner, memberId } = await setUpCompany();
  await addShopTime(owner, memberId, '2027-02-22', 10);
  await openPayrollTab(server, owner, 'Paychecks');

  await tapButton('Run payroll');
  await tapButton('Issue paychecks');
  await tapDialogButton('Issue');
  await tapButton('Feb 22 – Feb 28, 2027');

  await expectText('$5,000.00');
  await expectServerItems(owner, '/paychecks', [{ gross: '1000.00', ytdGross: '5000.00' }, { ytdGross: '4000.00' }]);
});

test('the preview includes an open entry that is closed from its warning', async () => {
  const { server, owner, helper } = await setUpCompany();
  await createClockActionSender(helper, null)('clock_in', '2027-02-28T22:00:00Z', { entryType: 'shop' });
  await openPayrollTab(server, owner, 'Paychecks');
  await tapButton('Run payroll');

  await tapButton(/Dana Cole hasn't clocked out/);
  await tapButton('Close time entry');
  await pickDateTime('End time', '2027-03-01T01:00');
  await typeText('Reason', 'Left at 1');
  await tapButton('Save');
  await expectText('3.00 hours worked');
  await tapButton('Back');

  await expectText('$300.00');
});

test("a pay profile's deduction and opening balance reach the next paycheck", async () => {
  const { server, owner, memberId } = await setUpCompany();
  await addShopTime(owner, memberId, '2027-02-22', 10);
  await openPayrollTab(server, owner, 'Employees');
  await tapButtons(['Dana Cole', 'Edit pay', 'Add deduction']);

  const textsByLabel = { Name: 'Social Security', 'Percent of gross': '6,2', Gross: '$1,500', Net: '1400' };
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
  await tapButton('Save');

  await expectText('Add adjustment');
  expect(await runPayroll(owner, SECOND_PERIOD)).toMatchObject([
    { gross: '1000.00', net: '938.00', ytdGross: '6500.00' },
  ]);
});

test('a negative adjustment reduces the next paycheck', async () => {
  const { server, owner, memberId } = await setUpCompany();
  await addShopTime(owner, memberId, '2027-02-22', 10);
  await openPayrollTab(server, owner, 'Employees');
  await tapButtons(['Dana Cole', 'Add adjustment']);

  await tapControl('radio', 'Pay less');
  await typeText('Amount', '100');
  await typeText('Reason', 'Overpaid an hour');
  await tapButton('Save');

  await expectText('-$100.00');
  expect(await runPayroll(owner, SECOND_PERIOD)).toMatchObject([{ gross: '900.00' }]);
});

test('a changed overtime threshold applies to the next paycheck', async () => {
  const { server, owner, memberId } = await setUpCompany();
  for (const day of [22, 23, 24, 25]) await addShopTime(owner, memberId, `2027-02-${day}`, 10);
  await openPayrollTab(server, owner, 'Paychecks');

  await tapButton('Payroll settings');
  await typeText('Regular hours per week', '37,5');
  await tapButton('Save');

  await expectText('Run payroll');
  expect(await runPayroll(owner, SECOND_PERIOD)).toMatchObject([{ gross: '4125.00' }]);
});

test("a voided paycheck's hours are paid again", async () => {
  const { server, owner } = await setUpCompany();
  await openPayrollTab(server, owner, 'Paychecks');
  await tapButton('Dana Cole');

  await tapMenuItem('Void paycheck');
  await tapDialogButton('Void paycheck');

  await expectText(/This paycheck is void/);
  expect(await runPayroll(owner, FIRST_PERIOD)).toMatchObject([{ gross: '4000.00', ytdGross: '4000.00' }]);
});

test('an employee shares a pay stub', async () => {
  const { server, owner, lead } = await setUpCompany();
  await addShopTime(owner, lead.member.id, '2027-02-22', 8);
  await runPayroll(owner, SECOND_PERIOD);
  const phone = await launchSignedIn(server, lead);
  await openDrawerScreen('Hours & pay');
  await tapTab('Paychecks');

  await tapButton('$160.00');
  await tapButton('Share pay stub');

  expect(await readSharedFile(phone)).toEqual({
    name: 'Pay stub 2027-03-01.pdf',
    text: expect.stringMatching(/^%PDF/),
  });
});
