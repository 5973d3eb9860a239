import { screen } from '@testing-library/react-native';
import { buildLine, createEstimate } from '../../server/test/financialDocFixtures';
import { createClockActionSender, createCrew, createOwner } from '../../server/test/fixtures';
import { fillStorage, setAiUsage } from '../../server/test/planFixtures';
import {
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  selectOption,
  tapButton,
  tapControl,
  tapDialogButton,
  tapTab,
  typeText,
  waitForScreen,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

const PROMPT_LABEL = 'What should it cover?';
const UNCHECKED_TEXT = /Not in your price list/;

let server;
let crew;
let owner;

beforeEach(async () => {
  server = await startTestServer();
  crew = await createCrew(server);
  owner = crew.owner;
  await owner.post('/price-list-items', { name: 'Irrigation labor', unitPrice: '85.00' });
  await owner.post('/price-list-items', { name: 'Zone valve', unitPrice: '42.99' });
});

async function launchWithPrompt(docTypeName, prompt, session = owner) {
  const phone = await launchSignedIn(server, session);
  await openDrawerScreen('AI assistant');
  await tapControl('radio', docTypeName);
  await typeText(PROMPT_LABEL, prompt);
  return phone;
}

async function requestFirstDraft(buttonName = 'Write draft') {
  await tapButton(buttonName);
  await expectText('What is sent to the AI');
  await tapDialogButton('Continue');
}

async function expectInputValue(value) {
  expect(await waitForScreen(() => screen.getByDisplayValue(value))).toBeOnTheScreen();
}

test('with no AI address on the server, the screen says that AI is not set up', async () => {
  const serverWithoutAi = await startTestServer({ aiClient: null });
  await launchSignedIn(serverWithoutAi, await createOwner(serverWithoutAi));

  await openDrawerScreen('AI assistant');

  await expectText(/AI isn't set up/);
  expect(screen.getByRole('button', { name: 'Write draft' })).toBeDisabled();
});

describe('quota', () => {
  test('acceptance 2: with the monthly messages used, a draft appears and the top-up balance drops to 2', async () => {
    await setAiUsage(server.queryRows, owner, { aiUsedThisMonth: 200, aiTopupBalance: 3 });
    await launchWithPrompt('Client letter', 'Rain moves the job to Friday');

    await requestFirstDraft();

    await expectInputValue(/Dear.*Rain moves the job to Friday/s);
    await expectText('Review before use.');
    await expectText('2 left');
    expect(await owner.get('/company')).toMatchObject({ aiUsedThisMonth: 200, aiTopupBalance: 2 });
  });

  test('acceptance 3: with no messages left, no draft is made and the buy prompt is shown', async () => {
    await setAiUsage(server.queryRows, owner, { aiUsedThisMonth: 200 });
    await launchWithPrompt('Office note', 'Order valves');

    await tapButton('Write draft');

    await expectText("You're out of AI messages");
    await tapDialogButton('Buy messages');
    await expectText('AI top-up');
    expect((await owner.get('/ai/drafts')).items).toEqual([]);
  });
});

describe('connection', () => {
  test('a prompt that failed offline survives a restart', async () => {
    const phone = await launchWithPrompt('Office note', 'Order valves');
    await phone.network.setMode('offline');
    await requestFirstDraft();
    await expectText(/AI needs a connection/);

    phone.launchApp();
    await openDrawerScreen('AI assistant');

    await expectInputValue('Order valves');
  });

  test('a retry after a lost response is charged once', async () => {
    const phone = await launchWithPrompt('Office note', 'Order valves');
    await phone.network.setMode('losesResponses');
    await requestFirstDraft();
    await expectServerItems(owner, '/ai/drafts', [{ prompt: 'Order valves' }]);
    await phone.network.setMode('online');

    await tapButton('Write draft');

    await expectText('199 left');
  });
});

describe('text drafts', () => {
  async function editOfficeNoteAsHelper(text) {
    const phone = await launchWithPrompt('Office note', 'Order valves', crew.helper);
    await requestFirstDraft();
    await typeText('Text', text);
    return phone;
  }

  test('an employee is offered only reports and office notes', async () => {
    await launchWithPrompt('Office note', 'Order valves', crew.helper);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.getByRole('radio', { name: /report/i })).toBeOnTheScreen();
  });

  test('Share sends the edited text', async () => {
    const phone = await editOfficeNoteAsHelper('Order 3 valves.');

    await tapButton('Share');

    await waitForScreen(() => expect(phone.services.shareText).toHaveBeenCalledWith('Order 3 valves.'));
  });

  test('an edit is saved on leaving the screen', async () => {
    await editOfficeNoteAsHelper('Order 3 valves.');

    await tapButton('Back');

    await expectServerItems(crew.helper, '/ai/drafts', [{ output: 'Order 3 valves.' }]);
  });

  test('Save as PDF adds the edited draft to Documents', async () => {
    await launchWithPrompt('Client letter', 'Rain moves the job to Friday');
    await requestFirstDraft();
    await typeText('Title', 'Rain delay');

    await tapButton('Save as PDF');

    await expectServerItems(owner, '/documents', [{ name: 'Rain delay', mime: 'application/pdf' }]);
  });

  test('with storage full, Save as PDF leads to the Plan screen', async () => {
    await fillStorage(server.queryRows, owner);
    await launchWithPrompt('Office note', 'Order valves');
    await requestFirstDraft();

    await tapButton('Save as PDF');
    await tapDialogButton('See plans');

    await expectText('500 MB of 500 MB');
  });
});

describe('estimates and invoices', () => {
  test('a draft that was saved as an estimate opens that estimate', async () => {
    await launchWithPrompt('Estimate', 'Replace a valve');
    await requestFirstDraft();
    await selectOption('Client', /Harbor Dental/);
    await tapButton('Save draft');
    await expectServerItems(owner, '/financial-docs', [{ aiDrafted: true, total: '172.99' }]);
    await tapButton('Back');

    await tapButton(/Replace a valve/);

    await expectText('Estimate #1');
  });

  test('every draft that was added in the editor is linked to the saved document', async () => {
    await launchWithPrompt('Estimate', 'Two hours of labor');
    await requestFirstDraft();
    await selectOption('Client', /Harbor Dental/);
    await tapButton('Draft with AI');
    await typeText(PROMPT_LABEL, 'Add a valve');
    await tapButton('Write draft');
    await expectText('198 left');

    await tapButton('Save draft');

    await expectServerItems(owner, '/ai/drafts', Array(2).fill({ financialDocId: expect.any(String) }));
  });

  test('a draft that adds no lines says so', async () => {
    await launchWithPrompt('Estimate', 'Two hours of labor');
    await requestFirstDraft();
    await tapButton('Draft with AI');
    await typeText(PROMPT_LABEL, 'Anything missing?');

    await tapButton('Write draft');

    await expectText('The AI found no lines to add.');
  });

  test("the editor's card reopens focused on the typed prompt", async () => {
    await launchWithPrompt('Estimate', 'Two hours of labor');
    await requestFirstDraft();
    await tapButton('Draft with AI');
    await typeText(PROMPT_LABEL, 'Add a valve');
    await tapButton('Close');

    await tapButton('Draft with AI');

    await expectInputValue('Add a valve');
    expect(screen.getByDisplayValue('Add a valve')).toHaveProp('autoFocus', true);
  });

  test("an invoice from the assistant does not repeat the lines of its work order's estimate", async () => {
    const { id: workOrderId, clientId } = crew.workOrder;
    const lines = [buildLine('85.00', { desc: 'Irrigation labor' })];
    await createEstimate(owner, { clientId, lines, workOrderIds: [workOrderId] });
    await owner.post(`/work-orders/${workOrderId}/complete`);
    await launchWithPrompt('Invoice', 'Bill the job');
    await selectOption('Work order (optional)', /Irrigation repair/);
    await requestFirstDraft();

    await tapButton('Save draft');

    const expectedLines = [{ desc: 'Irrigation labor' }, { desc: 'Materials and supplies' }];
    await expectServerItems(owner, '/financial-docs?type=invoice', [{ lines: expectedLines }]);
  });

  test("a done work order's invoice has the crew's hours and materials", async () => {
    const { lead, workOrder } = crew;
    const sendClockAction = createClockActionSender(lead, workOrder.id);
    await sendClockAction('clock_in', '03:00');
    await sendClockAction('clock_out', '06:30', { note: 'Replaced one valve' });
    await lead.post(`/work-orders/${workOrder.id}/complete`);
    await launchSignedIn(server, owner);
    await openDrawerScreen('Work orders');
    await tapTab(/^Done/);
    await tapButton(/Irrigation repair/);

    await requestFirstDraft('Draft invoice with AI');
    await expectText('3.5 × $85.00');
    await tapButton('Save draft');

    const expectedInvoice = { aiDrafted: true, total: '385.49', workOrderIds: [workOrder.id] };
    await expectServerItems(owner, '/financial-docs', [expectedInvoice]);
  });

  test('a document with an unchecked line is sent only after a confirmation', async () => {
    await launchWithPrompt('Estimate', 'Replace a valve');
    await requestFirstDraft();
    await selectOption('Client', /Harbor Dental/);

    await tapButton('Send by text');
    await tapDialogButton('Send anyway');

    await expectServerItems(owner, '/financial-docs', [{ status: 'sent', aiDrafted: true }]);
  });

  test("a request's estimate marks an unlisted line until it is checked", async () => {
    const request = await owner.post('/requests', { clientId: crew.workOrder.clientId, details: 'A valve leaks' });
    await launchSignedIn(server, owner);
    await openDrawerScreen(/Requests/);
    await tapButton(/A valve leaks/);
    await requestFirstDraft('Draft estimate with AI');

    await tapButton(UNCHECKED_TEXT);
    await tapButton('Done');

    await expectNoText(UNCHECKED_TEXT);
    await tapButton('Save draft');
    await expectServerItems(owner, '/financial-docs', [{ requestId: request.id, aiDrafted: true }]);
  });
});
