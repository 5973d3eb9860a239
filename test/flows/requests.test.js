import { buildLine, createEstimate, createSentEstimate } from '../../server/test/financialDocFixtures';
import { createOwner } from '../../server/test/fixtures';
import { createPortalRequest } from '../../server/test/portalFixtures';
import {
  expectDrawerBadge,
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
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
import { PNG_BYTES } from '../support/testPhotoPicker';
import { startTestServer } from '../support/testServer';

let owner;
let request;
let phone;

beforeEach(async () => {
  const server = await startTestServer();
  owner = await createOwner(server);
  request = await createPortalRequest(owner, {}, [PNG_BYTES]);
  phone = await launchSignedIn(server, owner);
});

async function openRequest() {
  await openDrawerScreen('Requests');
  await tapButton('Jordan Whitfield');
}

test('the drawer counts new requests', async () => {
  await tapButton('Open menu');

  await expectDrawerBadge('Requests', 1);
});

describe('a work order made from a request', () => {
  beforeEach(async () => {
    await openRequest();
    await tapButton('Create work order');
    await selectOption('Lead', 'Maya Ortiz');
    await tapButton('Save');
  });

  test("is prefilled with the request's fields", async () => {
    const { id: requestId, clientId, address, details: notes } = request;

    await expectServerItems(owner, '/work-orders', [
      { title: 'Sprinkler is leaking', requestId, clientId, address, notes },
    ]);
  });

  test("shows the client's photos", async () => {
    await tapTab('Photos');

    await expectText("Client's photos");
  });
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

test('an estimate is prefilled from its request', async () => {
  await owner.patch(`/requests/${request.id}`, { address: '9 Elm St' });
  await openRequest();
  await expectText(/9 Elm St/);

  await tapButtons(['Convert to estimate', 'Save draft']);

  const { id: requestId, clientId } = request;
  await expectServerItems(owner, '/financial-docs', [
    { type: 'estimate', title: 'Sprinkler is leaking', requestId, clientId, address: '9 Elm St' },
  ]);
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

  test('moves with its draft estimate to a new client, offline', async () => {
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

test('a request that the office enters offline reaches the server as opened', async () => {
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
