import { screen } from '@testing-library/react-native';
import { createClient, createOwner } from '../../server/test/fixtures';
import {
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  tapButton,
  tapDialogButton,
  tapMenuItem,
  typeText,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

async function openClientList() {
  const server = await startTestServer();
  const owner = await createOwner(server);
  const client = await createClient(owner);
  const phone = await launchSignedIn(server, owner);
  await openDrawerScreen('Clients');
  return { owner, client, phone };
}

async function editNotesOffline(phone, notes) {
  await phone.network.setMode('offline');
  await tapButton('Harbor Dental');
  await tapButton('Edit client');
  await typeText('Notes', notes);
  await tapButton('Save');
  await expectText('Waiting to send');
  await tapButton('Back');
}

test('a client added offline with two addresses reaches the server on reconnect', async () => {
  const { owner, phone } = await openClientList();
  await phone.network.setMode('offline');
  await tapButton('New client');
  await typeText('Name', 'Pine Ridge HOA');
  await typeText('Phone', '503.555.0142');
  await typeText('Address', '7 Summit Dr');
  await tapButton('Add another address');
  await typeText('Address 2', '40 Ridge Ct');
  await tapButton('Save');
  await expectText('Waiting to send');

  await phone.network.setMode('online');

  const expectedClient = { phone: '+15035550142', address: '7 Summit Dr', additionalAddresses: ['40 Ridge Ct'] };
  await expectServerItems(owner, '/clients?query=pine', [expectedClient]);
});

test('an incomplete phone number gets an error beside its field', async () => {
  await openClientList();
  await tapButton('New client');

  await typeText('Phone', '503-555-01');
  await tapButton('Save');

  await expectText('Check this number, and include the area code.');
});

test('leaving a form asks before discarding typed input', async () => {
  await openClientList();
  await tapButton('New client');
  await typeText('Name', 'Pine Ridge');

  await tapButton('Back');
  await tapDialogButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pine Ridge');
});

test('a search with no match says so', async () => {
  await openClientList();

  await typeText('Search name, phone or address', 'bakery');

  await expectText('No matches');
});

test.each([
  ['Call', /^tel:\+15035550123$/],
  ['Get directions', /=418%20Alder%20St$/],
])('%s opens the matching link', async (buttonName, expectedUrl) => {
  const { phone } = await openClientList();
  await tapButton('Harbor Dental');

  await tapButton(buttonName);

  expect(phone.services.openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedUrl));
});

test('a deleted client leaves the list and the server', async () => {
  const { owner } = await openClientList();
  await tapButton('Harbor Dental');

  await tapMenuItem('Delete client');
  await tapDialogButton('Delete');

  await expectText('No clients yet');
  await expectServerItems(owner, '/clients', []);
});

test("an offline edit keeps another admin's change to a different field", async () => {
  const { owner, client, phone } = await openClientList();
  await editNotesOffline(phone, 'Gate code 4417');
  await owner.patch(`/clients/${client.id}`, { name: 'Harbor Dental Group' });

  await phone.network.setMode('online');

  await expectServerItems(owner, '/clients', [{ name: 'Harbor Dental Group', notes: 'Gate code 4417' }]);
});

describe('a refused edit', () => {
  async function openRefusedEdit() {
    const { owner, client, phone } = await openClientList();
    await editNotesOffline(phone, 'Gate code 4417');
    await owner.delete(`/clients/${client.id}`);
    await phone.network.setMode('online');
    await tapButton('1 change was not sent.');
  }

  test('stays in Not sent with its content and the reason', async () => {
    await openRefusedEdit();

    await expectText('Gate code 4417');
    await expectText('It was deleted, or you no longer have access to it.');
  });

  test('can be discarded', async () => {
    await openRefusedEdit();

    await tapButton('Discard');
    await tapDialogButton('Discard');

    await expectText('Everything is sent');
    await expectNoText('Gate code 4417');
  });
});
