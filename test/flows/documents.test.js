import { createEmployee } from '../../server/test/fixtures';
import { launchAsSoleOwner } from '../support/crew';
import { readOpenedPdf } from '../support/files';
import {
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  tapButton,
  tapControl,
  tapDialogButton,
  typeText,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';

const PDF_TEXT = '%PDF-1.4\n%%EOF\n';

async function launchAtDocuments() {
  const setup = await launchAsSoleOwner();
  await openDrawerScreen('Documents');
  return setup;
}

async function uploadFile({ services }, { text = PDF_TEXT, ...fields } = {}) {
  const fileFields = { name: 'Heat plan.pdf', mime: 'application/pdf', ...fields };
  services.pickDocuments.mockResolvedValueOnce([services.localFiles.createPickedFile(Buffer.from(text), fileFields)]);
  await tapButton('Upload');
  await tapControl('menuitem', 'Choose files');
}

async function tapDocumentAction(actionName) {
  await tapButton('Actions for Heat plan');
  await tapControl('menuitem', actionName);
}

test('a file uploaded into a new folder follows when the folder is renamed', async () => {
  const { owner, phone } = await launchAtDocuments();

  await tapButton('New folder');
  await typeText('Name', 'Safety');
  await tapButton('Save');
  await uploadFile(phone);
  await expectServerItems(owner, '/documents', [{ name: 'Heat plan', folder: 'Safety', sizeBytes: PDF_TEXT.length }]);
  await tapButton('Rename folder');
  await typeText('Name', 'Training');
  await tapButton('Save');

  await expectText('Heat plan');
  await expectServerItems(owner, '/documents', [{ folder: 'Training' }]);
});

test('a document added, renamed and moved offline arrives with its file', async () => {
  const { owner, phone } = await launchAtDocuments();
  await phone.network.setMode('offline');

  await uploadFile(phone);
  await tapDocumentAction('Rename or move');
  await typeText('Name', 'Summer plan');
  await typeText('Folder', 'Safety');
  await tapButton('Save');
  await expectText('1 file');
  await phone.network.setMode('online');

  await expectServerItems(owner, '/documents', [{ name: 'Summer plan', folder: 'Safety', mime: 'application/pdf' }]);
});

test('a shared document that the crew downloaded opens offline after a restart', async () => {
  const { server, owner, phone } = await launchAtDocuments();
  await uploadFile(phone);
  await tapDocumentAction('Share with the crew');
  await expectServerItems(owner, '/documents', [{ sharedWithCrew: true, mime: 'application/pdf' }]);
  const crewPhone = await launchSignedIn(server, await createEmployee(owner));
  await openDrawerScreen('Documents');
  await tapButton(/^Heat plan/);
  await readOpenedPdf(crewPhone);
  crewPhone.services.pdfViewer.openExternally?.mockClear();

  await crewPhone.network.setMode('offline');
  crewPhone.launchApp();
  await openDrawerScreen('Documents');
  await expectText('Saved on this phone');
  await tapButton(/^Heat plan/);

  expect(await readOpenedPdf(crewPhone)).toBe(PDF_TEXT);
});

test('deleting a document frees its storage', async () => {
  const { owner, phone } = await launchAtDocuments();
  await uploadFile(phone);
  await expectText('1 KB of 500 MB used');

  await tapDocumentAction('Delete');
  await tapDialogButton('Delete');

  await expectText('0 KB of 500 MB used');
  await expectServerItems(owner, '/documents', []);
});

test('discarding a refused upload leaves no empty document', async () => {
  const { owner, phone } = await launchAtDocuments();

  await uploadFile(phone, { text: 'MZ executable' });
  await expectText(/^This kind of file isn't accepted/);
  await tapButton('1 change was not sent.');
  await tapButton('Discard');
  await tapDialogButton('Discard');

  await expectServerItems(owner, '/documents', []);
});

test('an oversized file is refused by name before any upload', async () => {
  const { phone } = await launchAtDocuments();

  await uploadFile(phone, { sizeBytes: 50_000_001 });

  await expectText('Heat plan.pdf: This file is too large. The limit is 50 MB.');
  await expectNoText('Heat plan');
});
