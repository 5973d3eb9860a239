import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { buildLine, createSentEstimate, createSentInvoice } from '../../server/test/financialDocFixtures';
import { createOwner } from '../../server/test/fixtures';
import { createPhoneNumber } from '../../server/test/portalFixtures';
import {
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  tapButton,
  tapControl,
  typeText,
  waitForScreen,
} from '../support/interactions';
import { createPhone, launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

let server;
let owner;
let clientPhone;

beforeEach(async () => {
  server = await startTestServer();
  owner = await createOwner(server);
  clientPhone = await createPhone(server);
});

async function openLink(url) {
  clientPhone.launchApp();
  const [listener] = await waitFor(() => [...clientPhone.services.subscribeToLinks.mock.lastCall]);
  await act(async () => listener(url));
}

async function scanCode(text) {
  clientPhone.launchApp();
  await tapButton('Scan QR');
  fireEvent(await waitForScreen(() => screen.UNSAFE_getByType('ScannerView')), 'scan', text);
}

async function fillRequestForm() {
  await typeText('Your name', 'Jordan Whitfield');
  await typeText('Phone', createPhoneNumber());
  await typeText('Address', '92 Orchard Ln');
  await typeText('What do you need done?', 'Sprinkler is leaking');
}

test('acceptance 11: a request with 2 photos, sent after scanning the QR code, reaches the admin', async () => {
  const officePhone = await launchSignedIn(server, owner);
  await openDrawerScreen('Team & settings');
  await tapButton('Client portal');
  const qrCode = await waitForScreen(() => screen.UNSAFE_getByType(QRCode));

  await scanCode(qrCode.props.value);
  await fillRequestForm();
  await tapButton('Add photos');
  await tapControl('menuitem', 'Choose from library');
  await expectText('Photos, 2 of 10');
  await tapButton('Send request');
  await expectText('Request sent');
  await expectServerItems(owner, '/requests', [{ status: 'new', source: 'qr' }]);

  officePhone.launchApp();
  await openDrawerScreen('Requests');
  await tapButton('Jordan Whitfield');
  await expectText(/^From the QR code/);
  expect(screen.getAllByLabelText(/^Photo \d of 2$/)).toHaveLength(2);
});

test('submitting an incomplete form focuses its first invalid field', async () => {
  await openLink(`truckside://c/${owner.company.slug}`);
  await typeText('Your name', 'Jordan Whitfield');

  await tapButton('Send request');

  await waitFor(() => expect(TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label']).toBe('Phone'));
});

test('sending again after a lost response makes one request', async () => {
  await openLink(`truckside://c/${owner.company.slug}`);
  await fillRequestForm();
  await clientPhone.network.setMode('losesResponses');
  await tapButton('Send request');
  await expectText(/^This needs a connection/);

  await clientPhone.network.setMode('online');
  await tapButton('Send request');

  await expectText('Request sent');
  await expectServerItems(owner, '/requests', [{ source: 'portal' }]);
});

test('a client finds a company by its city, typed without accents', async () => {
  await owner.patch('/company', { city: `León ${owner.company.id}` });
  clientPhone.launchApp();
  await tapButton('Find a company');

  await typeText('Company name or city', `leon ${owner.company.id}`);
  await tapButton('Cedar Lawn & Garden');

  await expectText('Write a review');
});

test("a client's review counts in the company's rating", async () => {
  await openLink(`truckside://c/${owner.company.slug}`);

  await tapButton('Write a review');
  await tapControl('radio', '4 stars');
  await typeText('How did it go?', 'On time and tidy.');
  await typeText('Your name', 'Anika B.');
  await tapButton('Post review');

  await expectText('4.0 · 1 review');
});

test('an estimate edited while open is shown again before it can be accepted', async () => {
  const estimate = await createSentEstimate(owner);
  await openLink(`truckside://d/${estimate.portalToken}`);
  await typeText('Your name', 'Priya Shah');
  await owner.patch(`/financial-docs/${estimate.id}`, { lines: [buildLine('900.00')] });

  await tapButton('Accept estimate');
  await expectText('$900.00');
  await tapButton('Accept estimate');

  await expectText(/^Accepted on .+ by Priya Shah$/);
});

test('the link of a deleted invoice is refused', async () => {
  const invoice = await createSentInvoice(owner);
  await owner.delete(`/financial-docs/${invoice.id}`);

  await openLink(`truckside://d/${invoice.portalToken}`);

  await expectText(/^This link is not available/);
  await expectNoText('$100.00');
});

test('scanning an unrelated code says so', async () => {
  await scanCode('WIFI:S:Office;;');

  await expectText("That isn't a Truckside code.");
});

test('a denied camera permission offers Settings', async () => {
  clientPhone.services.qrScanner.requestPermission.mockResolvedValue(false);
  clientPhone.launchApp();
  await tapButton('Scan QR');

  await tapButton('Open Settings');

  expect(clientPhone.services.openSettings).toHaveBeenCalled();
});
