import { readFileSync } from 'node:fs';
import { createClient } from '../../server/test/fixtures';
import { launchAsSoleOwner } from '../support/crew';
import {
  expectServerItems,
  expectText,
  openDrawerScreen,
  selectOption,
  tapButton,
  tapButtons,
} from '../support/interactions';

async function launchAtScreen(drawerName, ...buttonNames) {
  const setup = await launchAsSoleOwner({ seedCompany: ({ owner }) => createClient(owner) });
  await openDrawerScreen(drawerName);
  await tapButtons(buttonNames);
  return setup;
}

async function chooseFile({ services }, content) {
  const file = services.localFiles.createPickedFile(Buffer.from(content), { name: 'List.csv', mime: 'text/csv' });
  services.pickDocuments.mockResolvedValueOnce([file]);
  await tapButton('Choose a file');
}

describe('a file with a known client, a new client and an invalid row', () => {
  const FILE_TEXT = 'Name,Phone\nHarbor Dental,5035550123\nElm Laundry,5035550188\nJo Lee,555';

  test('the preview explains the skipped rows', async () => {
    const { phone } = await launchAtScreen('Clients', 'Import clients');

    await chooseFile(phone, FILE_TEXT);

    await expectText('Already here (1)');
    await expectText('Row 4');
    await expectText("“555” isn't a full phone number. Include the area code.");
  });

  test('the import adds only the new client', async () => {
    const { owner, phone } = await launchAtScreen('Clients', 'Import clients');
    await chooseFile(phone, FILE_TEXT);

    await tapButton('Import 1 client');

    await expectText('Elm Laundry');
    await expectServerItems(owner, '/clients', [{ name: 'Elm Laundry' }, { name: 'Harbor Dental' }]);
  });
});

test('an unknown price column is mapped manually', async () => {
  const { owner, phone } = await launchAtScreen('Team & settings', 'Price list', 'Import from a file');
  await chooseFile(phone, 'Name;We charge\nMulch;45,50');
  await expectText('Choose the column for “Price”.');

  await selectOption('We charge', 'Price');
  await tapButton('Import 1 item');

  await expectText('1 item imported');
  await expectServerItems(owner, '/price-list-items', [{ name: 'Mulch', unitPrice: '45.50' }]);
});

test("another of the workbook's sheets is chosen in the preview", async () => {
  const { owner, phone } = await launchAtScreen('Clients', 'Import clients');
  await chooseFile(phone, readFileSync('server/test/importFiles/clients-two-sheets.xlsx'));
  await expectText('Elm Laundry');

  await selectOption('Sheet', 'South');
  await expectText('Rose City Vet');
  await tapButton('Import 1 client');

  await expectServerItems(owner, '/clients', [{ name: 'Harbor Dental' }, { name: 'Rose City Vet' }]);
});

test('a refused file gets a message with the row', async () => {
  const { phone } = await launchAtScreen('Clients', 'Import clients');

  await chooseFile(phone, 'Name\nJo\n"Elm\nSam');

  await expectText(/^Row 3 has a quotation mark/);
});

test('an offline import says that it needs a connection', async () => {
  const { phone } = await launchAtScreen('Clients', 'Import clients');
  await phone.network.setMode('offline');

  await chooseFile(phone, 'Name\nJo');

  await expectText('This needs a connection. Check your signal and try again.');
});
