import { COMPANY_FIELDS, createAdmin, createOwner } from '../../server/test/fixtures';
import { launchAsCrewMember, launchAsSoleOwner } from '../support/crew';
import { readSharedFile } from '../support/files';
import { expectNoText, expectText, openDrawerScreen, tapButton, typeText } from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

const DELETED_MESSAGE = 'The company was deleted, so its information was removed from this phone.';

async function openCompanyData() {
  const { owner, phone } = await launchAsCrewMember('owner');
  await openDrawerScreen('Team & settings');
  await tapButton(/Your data/);
  return { owner, phone };
}

async function confirmDeletion(typedName) {
  await typeText('Company name', typedName);
  await tapButton('Delete forever');
}

test('the owner shares an archive of the company', async () => {
  const { owner, phone } = await openCompanyData();

  await tapButton('Export everything');

  expect(await readSharedFile(phone)).toEqual({
    name: `${owner.company.slug}-2027-03-01.zip`,
    text: expect.stringContaining('spreadsheets/clients.csv'),
  });
});

test('a wrong company name deletes nothing', async () => {
  const { owner } = await openCompanyData();
  await tapButton('Delete company');

  await confirmDeletion('Cedar');

  await expectText("That isn't the company's name.");
  expect((await owner.send('GET', '/company')).status).toBe(200);
});

test('the owner deletes the company by typing its name', async () => {
  const { owner } = await openCompanyData();
  await tapButton('Delete company');

  await confirmDeletion(COMPANY_FIELDS.name);

  await expectText(DELETED_MESSAGE);
  expect((await owner.send('GET', '/company')).body.error.code).toBe('company_deleted');
});

test("a deleted company's member can join another", async () => {
  const { owner, helper, phone } = await launchAsCrewMember('helper');
  await owner.post('/company/delete', { companyName: COMPANY_FIELDS.name });
  await expectText(DELETED_MESSAGE);

  await phone.tapSignIn(helper.email);

  await expectText('Join a company');
});

test('a sole owner deletes the company with their account', async () => {
  const { server, owner } = await launchAsSoleOwner();
  await openDrawerScreen('Account');
  await tapButton('Delete account');

  await confirmDeletion(COMPANY_FIELDS.name);

  await expectText(/^Your account was deleted/);
  expect(await server.queryRows('select from companies where id = $1', [owner.company.id])).toEqual([]);
});

test("an admin is not offered the company's data", async () => {
  const server = await startTestServer();
  await launchSignedIn(server, await createAdmin(await createOwner(server)));

  await openDrawerScreen('Team & settings');

  await expectText('Invite someone');
  await expectNoText('Your data');
});
