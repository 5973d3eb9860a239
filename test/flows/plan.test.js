import { act, fireEvent, screen } from '@testing-library/react-native';
import { STORE_TIMEOUT_MILLISECONDS } from '@repositories/purchases';
import { createDevBilling } from '../../dev/billing';
import { createEmployee, createOwner, runConcurrently } from '../../server/test/fixtures';
import {
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  tapButton,
  tapDialogButton,
  typeText,
} from '../support/interactions';
import { createPhone } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

/** The test store gives each purchase the next of `outcomeNames`. Without them the phone has no store. */
async function openTeamSettings({ outcomeNames, employeeCount = 0 } = {}) {
  const server = await startTestServer();
  const owner = await createOwner(server);
  await runConcurrently(employeeCount, () => createEmployee(owner));
  const phone = await createPhone(server);

  async function requestChoice(_, outcomes) {
    const outcomeName = outcomeNames.shift();
    return outcomes.find(({ name }) => name === outcomeName);
  }

  if (outcomeNames) phone.services.billing = createDevBilling({ ...phone.services, requestChoice });
  phone.launchApp();
  await phone.signIn(owner);
  await openDrawerScreen('Team & settings');
  return { owner, phone };
}

async function buyTopup() {
  await tapButton(/Plan & usage/);
  await tapButton('Buy a top-up');
}

async function buyTopupAndTimeOut() {
  await tapButton(/Plan & usage/);
  const button = await screen.findByRole('button', { name: 'Buy a top-up' });
  const timerSpy = jest.spyOn(globalThis, 'setTimeout');
  await act(async () => {
    fireEvent.press(button);
  });
  const [handleTimeout] = timerSpy.mock.calls.findLast(([, delay]) => delay === STORE_TIMEOUT_MILLISECONDS);
  timerSpy.mockRestore();
  await act(async () => handleTimeout());
}

test('after an upgrade from the seat prompt, the sixth invite succeeds', async () => {
  const { owner } = await openTeamSettings({ outcomeNames: ['Succeed'], employeeCount: 4 });
  await tapButton('Invite someone');
  await tapDialogButton('See plans');
  await tapButton('Upgrade to Team');
  await expectText('5 of 50');
  await tapButton('Back');

  await tapButton('Invite someone');
  await typeText('Name', 'Sam Baker');
  await tapButton('Create invite code');

  await expectServerItems(owner, '/members', Array(6).fill({ active: true }));
});

test('a failed purchase adds nothing and offers a retry', async () => {
  const { owner } = await openTeamSettings({ outcomeNames: ['Fail'] });

  await buyTopup();

  await expectText(/The store couldn't complete this/);
  await expectText('Try again');
  expect((await owner.get('/company')).aiTopupBalance).toBe(0);
});

test.each([
  ['Stall', /Your purchase is ready/],
  ['Charge, then stall', /Your purchase was found/],
])('the store outcome "%s" ends in a retry that buys one top-up', async (outcomeName, expectedText) => {
  const { owner } = await openTeamSettings({ outcomeNames: [outcomeName, 'Succeed'] });
  await buyTopupAndTimeOut();

  await tapButton('Try again');

  await expectText(expectedText);
  expect((await owner.get('/company')).aiTopupBalance).toBe(100);
});

test.each(['Restore purchases', 'Buy a top-up'])(
  'after a restart, "%s" recovers an unsent purchase',
  async (buttonName) => {
    const { owner, phone } = await openTeamSettings({ outcomeNames: ['Succeed'] });
    await phone.network.setMode('offline');
    await buyTopup();
    await expectText(/You paid, but we couldn't reach Truckside/);
    await phone.network.setMode('online');
    phone.launchApp();
    await openDrawerScreen('Team & settings');
    await tapButton(/Plan & usage/);

    await tapButton(buttonName);

    await expectText(/Your purchase was found/);
    expect((await owner.get('/company')).aiTopupBalance).toBe(100);
  },
);

test('a build with no store says so, and offers no purchase', async () => {
  await openTeamSettings();

  await tapButton(/Plan & usage/);

  await expectText(/Buying in the app isn't available yet/);
  await expectNoText('Upgrade to Team');
});
