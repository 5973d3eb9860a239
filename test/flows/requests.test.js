import { screen, waitFor, within } from '@testing-library/react-native';
import { Svg } from 'react-native-svg';
import { buildLine, createEstimate, createSentEstimate } from '../../server/test/financialDocFixtures';
import { createOwner } from '../../server/test/fixtures';
import { createPortalRequest, createVisitor, sendReview } from '../../server/test/portalFixtures';
import {
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  selectOption,
  tapButton,
  tapControl,
  tapDialogButton,
  tapMenuItem,
  tapTab,
  typeText,
  waitForScreen,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { PNG_BYTES } from '../support/testPhotoPicker';
import { startTestServer } from '../support/testServer';

let owner;
let request;
let phone;

beforeEach(async () => {
  const server = await startTestServer();
  owner = await createOwner(server);
  request = await createPortalRequest(owner, {}, [PNG_BYTES]);
  await sendReview(owner);
  phone = await launchSignedIn(server, owner);
});

async function openRequest() {
  await openDrawerScreen('Requests');
  await tapButton('Jordan Whitfield');
}

async function openPortalSettings() {
  await openDrawerScreen('Team & settings');
  await tapButton('Client portal');
}

test('the drawer counts new requests', async () => {
  await tapButton('Open menu');

  const link = await waitForScreen(() => screen.getByRole('link', { name: 'Requests' }));

  expect(within(link).getByText('1')).toBeTruthy();
});

test("a work order is prefilled from its request, and shows the client's photo", async () => {
  await openRequest();
  await tapButton('Create work order');
  await selectOption('Lead', 'Maya Ortiz');
  await tapButton('Save');

  const { id: requestId, clientId, address, details: notes } = request;
  await expectServerItems(owner, '/work-orders', [
    { title: 'Sprinkler is leaking', requestId, clientId, address, notes },
  ]);
  await tapTab('Photos');
  await expectText("Client's photos");
});

test("a work order made from an estimate keeps the request's details", async () => {
  const lines = [buildLine('90', { desc: 'Valve repair' })];
  await createSentEstimate(owner, { title: 'Leak', clientId: request.clientId, requestId: request.id, lines });
  await openDrawerScreen('Estimates & invoices');
  await tapControl('radio', 'Estimates');
  await tapButton(/Estimate #1/);

  await tapMenuItem('Create work order');
  await selectOption('Lead', 'Maya Ortiz');
  await tapButton('Save');

  await expectServerItems(owner, '/work-orders', [{ notes: `1 × Valve repair\n\n${request.details}` }]);
});

test('an estimate is prefilled from its request, which becomes estimated', async () => {
  await openRequest();
  await tapButton('Convert to estimate');
  await tapButton('Save draft');

  await expectServerItems(owner, '/financial-docs', [{ title: 'Sprinkler is leaking', clientId: request.clientId }]);
  await expectServerItems(owner, '/requests', [{ status: 'estimated' }]);
});

describe("a request under another name with a client's phone number", () => {
  async function openMismatchedRequest() {
    const fields = { name: 'Sam Baker', address: '1 Oak Ave', phone: request.phone };
    const mismatchedRequest = await createPortalRequest(owner, fields);
    await openDrawerScreen('Requests');
    await tapButton('Sam Baker');
    return mismatchedRequest;
  }

  test("shows a notice with the client's address", async () => {
    await openMismatchedRequest();

    await expectText('Is this the same client?');
    await expectText(/^92 Orchard Ln/);
  });

  test('moves with its draft estimate to a new client, with no signal', async () => {
    const { id: requestId, clientId } = await openMismatchedRequest();
    await createEstimate(owner, { requestId, clientId });
    await expectText(/Estimate #1/);
    await phone.network.setMode('offline');

    await tapButton('Change client');
    await tapButton('Client');
    await tapButton('New client');
    await tapButton('Save');
    await expectText('Edit request');
    await tapButton('Save');
    await expectText(/Estimate #1/);
    await expectNoText(/Jordan Whitfield/);
    await phone.network.setMode('online');

    await expectServerItems(owner, '/clients?query=Baker', [{ phone: request.phone, address: '1 Oak Ave' }]);
    await expectServerItems(owner, '/financial-docs?query=Baker', [{ requestId }]);
  });

  test('has no client picker once its estimate is sent', async () => {
    const { id: requestId, clientId } = await openMismatchedRequest();
    await createSentEstimate(owner, { requestId, clientId });
    await expectText('Sent');

    await tapButton('Change client');

    await expectText(/^To change this request's client/);
  });

  test('has its estimate sent only after a confirmation', async () => {
    const { id: requestId, clientId } = await openMismatchedRequest();
    await createEstimate(owner, { requestId, clientId });
    await tapButton(/Estimate #1/);

    await tapButton('Share link');
    await expectText(/Request: Sam Baker.*\sClient: Jordan Whitfield.*92 Orchard Ln/);
    await expectServerItems(owner, '/financial-docs', [{ portalToken: null }]);
    await tapDialogButton('Yes, send');

    await expectServerItems(owner, '/financial-docs', [{ status: 'sent' }]);
  });
});

test('declining offers to delete the photos', async () => {
  await openRequest();
  await tapButton('Decline');
  await tapControl('checkbox', 'Also delete its photos');
  await tapDialogButton('Decline');

  await expectServerItems(owner, '/requests', [{ status: 'declined', photoIds: [] }]);
});

test('a request taken by phone with no signal reaches the server as opened', async () => {
  await phone.network.setMode('offline');
  await openDrawerScreen('Requests');
  await tapButton('New request');
  await selectOption('Client', 'Jordan Whitfield');
  await typeText('What they need', 'Trim the hedge');
  await tapButton('Save');
  await expectText(/^Taken by the office/);

  await phone.network.setMode('online');

  await expectServerItems(owner, '/requests?status=reviewing', [{ source: 'admin', address: '92 Orchard Ln' }]);
});

test('the QR code is shared as a PNG', async () => {
  await openPortalSettings();
  const qrCode = await screen.findByRole('img', { name: 'Your QR code' });
  qrCode.findByType(Svg).instance.toDataURL = (callback) => callback(PNG_BYTES.toString('base64'));
  const { shareFile, readBytes } = phone.services.localFiles;

  await tapButton('Share QR code');

  await waitFor(() => expect(readBytes(shareFile.mock.lastCall[0].uri)).toEqual(PNG_BYTES));
});

test('an admin hides a review', async () => {
  await openPortalSettings();
  await tapButton('Hide review');
  await tapDialogButton('Hide review');

  await expectServerItems(owner, '/reviews', [{ hidden: true }]);
});

test("turning the portal off refuses the company's page", async () => {
  await openPortalSettings();
  await tapControl('switch', 'Portal is open');
  await tapDialogButton('Turn off');
  await expectText('Saved');

  expect((await createVisitor(owner).send('GET', `/c/${owner.company.slug}`)).status).toBe(404);
});
