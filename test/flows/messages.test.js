import { screen } from '@testing-library/react-native';
import { setStorageQuota } from '../../server/test/planFixtures';
import { launchAsCrewMember } from '../support/crew';
import {
  expectDrawerBadge,
  expectLabel,
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  tapButton,
  tapControl,
  tapTab,
  typeText,
  waitForScreen,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';

const COMPANY_THREAD_PATH = '/messages?threadId=company';

const launchAsHelper = (seedCompany) => launchAsCrewMember('helper', { seedCompany });

const postMessage = (session, text, fields) => session.post('/messages', { threadId: 'company', text, ...fields });
const openThreadList = () => openDrawerScreen(/^Messages/);

async function openCompanyThread() {
  await openThreadList();
  await tapButton(/Whole company/);
}

async function sendText(text) {
  await typeText('Message', text);
  await tapButton('Send');
}

describe("a work order's thread", () => {
  async function openWorkOrderThread() {
    const setup = await launchAsHelper();
    await openThreadList();
    await tapButton('New message');
    await tapControl('radio', /Irrigation repair/, 'option-picker');
    return setup;
  }

  test('Send moves the typed text from the input to the server', async () => {
    const { lead, workOrder } = await openWorkOrderThread();

    await sendText('Zone 3 is leaking');

    await expectServerItems(lead, `/messages?threadId=${workOrder.id}`, [{ text: 'Zone 3 is leaking' }]);
    await waitForScreen(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
  });

  test("a crewmate's message appears while it is open", async () => {
    const { lead, workOrder } = await openWorkOrderThread();
    await expectLabel('Message');

    await postMessage(lead, 'Bringing a valve', { threadId: workOrder.id });

    await expectText('Bringing a valve');
  });
});

test('a message written offline is sent after a restart with its original time', async () => {
  const { server, owner, phone } = await launchAsHelper();
  await openCompanyThread();
  await server.setCurrentTime('09:00');
  await phone.network.setMode('offline');
  await sendText('Compressor is in the blue truck');
  await expectText('Waiting to send');

  phone.launchApp();
  await server.setCurrentTime('11:00');
  await phone.network.setMode('online');

  await expectServerItems(owner, COMPANY_THREAD_PATH, [{ sentAt: expect.stringContaining('T09:00') }]);
});

test('a message written at 09:00 and delivered at 11:00 is unread, once, on a phone that read a 10:00 message', async () => {
  const { server, owner, lead, phone } = await launchAsHelper();
  await openCompanyThread();
  await server.setCurrentTime('10:00');
  await postMessage(owner, 'Rain after 3');
  await expectText('Rain after 3');
  await tapButton('Back');
  await phone.network.setMode('offline');
  await server.setCurrentTime('11:00');
  await postMessage(lead, 'Trailer tire is low', { sentAt: '2027-03-01T09:00:00Z' });

  await phone.network.setMode('online');

  await expectLabel('1 unread message');
  await tapButton(/Whole company/);
  await expectText(/^Written 9:00\sAM, arrived 11:00\sAM$/);
  expect(screen.getAllByText('Trailer tire is low')).toHaveLength(1);
});

test("the drawer badge counts other people's unread messages in every thread", async () => {
  const { owner, helper, workOrder } = await launchAsHelper();

  await postMessage(helper, 'Own message');
  await postMessage(owner, 'Rain after 3');
  await postMessage(owner, 'Side gate is open', { threadId: workOrder.id });
  await tapButton('Open menu');

  await expectDrawerBadge(/^Messages/, 2);
});

test('a thread read on one phone is read after signing in on another', async () => {
  const { server, owner, helper, workOrder } = await launchAsHelper();
  await postMessage(owner, 'Side gate is open', { threadId: workOrder.id });
  await tapButton(/Irrigation repair/);
  await expectLabel('1 unread message');
  await tapTab('Chat');
  await waitForScreen(async () => expect((await helper.get('/sync')).records.readMarkers).toHaveLength(1));

  await launchSignedIn(server, helper);
  await openThreadList();

  await expectText('Maya Ortiz: Side gate is open');
  expect(screen.queryByLabelText(/unread/)).toBeNull();
});

test('typed text survives a restart', async () => {
  const { phone } = await launchAsHelper();
  await openCompanyThread();
  await typeText('Message', 'The gate code is');

  phone.launchApp();
  await openCompanyThread();

  await waitForScreen(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue('The gate code is'));
});

test('messages older than the working set load on request', async () => {
  await launchAsHelper(async ({ server, owner }) => {
    await postMessage(owner, 'Welcome to the team');
    await server.setCurrentTime('2027-05-01T08:00:00Z');
    await postMessage(owner, 'Rain after 3');
  });
  await openCompanyThread();

  await tapButton('Show older');

  await expectText('Welcome to the team');
});

test('search finds a thread by an earlier message', async () => {
  const { owner, workOrder } = await launchAsHelper();
  for (const text of ['Gate code is 4410', 'Thanks']) await postMessage(owner, text, { threadId: workOrder.id });
  await openThreadList();

  await typeText('Search messages', 'gate code');

  await expectText('Maya Ortiz: Gate code is 4410');
  await expectNoText('Whole company');
});

test('the thread leaves the phone of a member who is taken off the work order', async () => {
  const { owner, workOrder } = await launchAsHelper();
  await postMessage(owner, 'Side gate is open', { threadId: workOrder.id });
  await openThreadList();
  await expectText(/Side gate is open/);

  await owner.patch(`/work-orders/${workOrder.id}`, { helperIds: [] });

  await expectNoText(/Side gate is open/);
});

test('deactivation closes an open thread', async () => {
  const { owner, helper } = await launchAsHelper();
  await openCompanyThread();

  await owner.patch(`/members/${helper.member.id}`, { active: false });

  await expectText('Your access has ended');
});

test('photos sent offline show at once, and upload on reconnect', async () => {
  const { owner, phone } = await launchAsHelper();
  await openCompanyThread();
  await phone.network.setMode('offline');
  await tapButton('Add photos');
  await tapControl('menuitem', 'Choose from library');
  await tapButton('Send');
  await expectLabel('Photo 2 of 2 · Waiting to send');

  await phone.network.setMode('online');

  await expectServerItems(owner, COMPANY_THREAD_PATH, [
    { photoIds: [expect.any(String), expect.any(String)], pendingPhotoCount: 0 },
  ]);
});

test("photos whose upload is refused stay in the sender's message", async () => {
  const { server, owner } = await launchAsHelper();
  await setStorageQuota(server.queryRows, owner, 10);
  await openCompanyThread();
  await tapButton('Add photos');
  await tapControl('menuitem', 'Choose from library');

  await tapButton('Send');

  await expectLabel('Photo 2 of 2 · Not sent');
  await expectNoText(/haven't arrived/);
});
