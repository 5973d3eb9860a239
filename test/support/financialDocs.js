import { createClient, createOwner } from '../../server/test/fixtures';
import { openDrawerScreen, tapButton, typeText } from './interactions';
import { launchSignedIn } from './testPhone';
import { startTestServer } from './testServer';

/** Starts a server with an owner and the client Harbor Dental. `launchAtList` opens Estimates & invoices on a new phone. */
export async function setUpBilling() {
  const server = await startTestServer();
  const owner = await createOwner(server);
  const { id: clientId } = await createClient(owner);

  async function launchAtList() {
    const phone = await launchSignedIn(server, owner);
    await openDrawerScreen('Estimates & invoices');
    return phone;
  }

  return { server, owner, clientId, launchAtList };
}

export async function addLine(description, quantity, unitPrice) {
  await tapButton('Add line');
  await typeText('Description', description);
  await typeText('Quantity', quantity);
  await typeText('Unit price', unitPrice);
}
