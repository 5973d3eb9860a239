import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createInvoice } from '../../server/test/financialDocFixtures';
import { createCrew } from '../../server/test/fixtures';
import { addChecklistItems, addMaterial, CHECKED_AT, createValveItem } from '../../server/test/proofOfWorkFixtures';
import { launchAsCrewMember } from '../support/crew';
import { readOpenedPdf } from '../support/files';
import {
  expectServerItems,
  expectText,
  openDrawerScreen,
  selectOption,
  tapButton,
  tapControl,
  tapDialogButton,
  tapTab,
  typeText,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

async function launchAtChecklist(memberKey, seedCompany) {
  const setup = await launchAsCrewMember(memberKey, {
    async seedCompany(crew) {
      await addChecklistItems(crew.owner, crew.workOrder, ['Mow', 'Edge']);
      await seedCompany?.(crew);
    },
  });
  await tapButton('Irrigation repair');
  await tapTab('Checklist');
  const expectServerRecords = (path, records) =>
    expectServerItems(setup.owner, `${path}?workOrderId=${setup.workOrder.id}`, records);
  return { ...setup, expectServerRecords };
}

async function drawStroke() {
  const points = [
    { x: 20, y: 90 },
    { x: 900, y: -5 },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('signature-gesture'), points));
}

test("a task checked offline and a crewmate's check of another task both count", async () => {
  const { phone, lead, helper, workOrder, expectServerRecords } = await launchAtChecklist('helper');
  const { items } = await lead.get(`/checklist-items?workOrderId=${workOrder.id}`);
  await phone.network.setMode('offline');

  await tapControl('checkbox', 'Mow');
  await expectText('1 of 2 done');
  await lead.patch(`/checklist-items/${items[1].id}`, { checkedAt: CHECKED_AT });
  await phone.network.setMode('online');

  await expectText('2 of 2 done');
  await expectServerRecords('/checklist-items', [{ checkedBy: helper.member.id }, { checkedBy: lead.member.id }]);
});

test('a task added offline from a saved checklist can be checked at once', async () => {
  const { phone, lead, expectServerRecords } = await launchAtChecklist('lead', ({ owner }) =>
    owner.post('/checklist-templates', { name: 'Lawn', itemTexts: ['Mow', 'Close the gate'] }),
  );
  await phone.network.setMode('offline');

  await tapButton('Edit checklist');
  await tapButton('Use a saved checklist');
  await tapControl('radio', 'Lawn');
  await tapControl('checkbox', 'Close the gate');
  await expectText('1 of 3 done');
  await phone.network.setMode('online');

  await expectServerRecords('/checklist-items', [
    { text: 'Mow' },
    { text: 'Edge' },
    { text: 'Close the gate', checkedBy: lead.member.id },
  ]);
});

test('the office types a saved checklist with one task on each line', async () => {
  const { owner } = await launchAsCrewMember('owner');
  await openDrawerScreen('Team & settings');
  await tapButton('Saved checklists');

  await tapButton('New checklist');
  await typeText('Name', 'Lawn');
  await typeText('Tasks', ' Mow\n\nEdge \n');
  await tapButton('Save');

  await expectServerItems(owner, '/checklist-templates', [{ name: 'Lawn', itemTexts: ['Mow', 'Edge'] }]);
});

test('a helper records a material offline', async () => {
  const { phone, expectServerRecords } = await launchAtChecklist('helper', ({ owner }) => createValveItem(owner));
  await phone.network.setMode('offline');

  await tapButton('Add material');
  await selectOption('Material', 'Zone valve');
  await typeText('Quantity', '2,5');
  await tapButton('Save');

  await expectText('× 2.5');
  await phone.network.setMode('online');
  await expectServerRecords('/materials', [{ name: 'Zone valve', qty: '2.5' }]);
});

test('a material is deleted from its form', async () => {
  const { expectServerRecords } = await launchAtChecklist('helper', async ({ owner, workOrder }) =>
    addMaterial(owner, workOrder, await createValveItem(owner)),
  );

  await tapButton('Zone valve');
  await tapButton('Delete');
  await tapDialogButton('Delete');

  await expectServerRecords('/materials', []);
});

test("the lead completes a job offline with the client's signature", async () => {
  const { phone, owner, expectServerRecords } = await launchAtChecklist('lead');
  await phone.network.setMode('offline');

  await tapButton('Get signature');
  await typeText('Signed by', 'Ana Muñoz');
  await drawStroke();
  await tapButton('Complete job');

  await expectText('Signed');
  await phone.network.setMode('online');
  await expectServerRecords('/signatures', [{ signerName: 'Ana Muñoz', path: 'M20 90L20 90L600 0' }]);
  await expectServerItems(owner, '/work-orders', [{ status: 'done' }]);
});

test('a job closed offline survives a restart with its checklist, material and signature', async () => {
  const { phone, owner, lead, expectServerRecords } = await launchAtChecklist('lead', (crew) =>
    createValveItem(crew.owner),
  );
  await phone.network.setMode('offline');
  await tapControl('checkbox', 'Mow');
  await tapButton('Add material');
  await selectOption('Material', 'Zone valve');
  await tapButton('Save');
  await tapButton('Get signature');
  await expectText('Sign here with your finger');
  await drawStroke();
  await tapButton('Complete job');
  await expectText('Job marked complete');

  phone.launchApp();
  await expectText('No signal. 4 changes saved on this phone.');
  await phone.network.setMode('online');

  await expectServerItems(owner, '/work-orders', [{ status: 'done' }]);
  await expectServerRecords('/checklist-items', [{ checkedBy: lead.member.id }, { checkedBy: null }]);
  await expectServerRecords('/materials', [{ name: 'Zone valve', qty: '1' }]);
  await expectServerRecords('/signatures', [{ signerName: 'Harbor Dental' }]);
});

test('the signature screen warns of unchecked tasks', async () => {
  await launchAtChecklist('lead');

  await tapButton('Get signature');

  await expectText("2 tasks on the checklist aren't done.");
});

test('a cleared signature is not saved', async () => {
  await launchAtChecklist('lead');
  await tapButton('Get signature');
  await expectText('Sign here with your finger');

  await drawStroke();
  await tapButton('Clear');
  await tapButton('Complete job');

  await expectText('Sign in the box first.');
});

test('the job report opens as a PDF', async () => {
  const { phone } = await launchAtChecklist('lead');

  await tapButton('Job report');

  expect(await readOpenedPdf(phone)).toMatch(/^%PDF/);
});

test('offline, the job report says that it needs a connection', async () => {
  const { phone } = await launchAtChecklist('lead');
  await phone.network.setMode('offline');

  await tapButton('Job report');

  await expectText('This needs a connection. Check your signal and try again.');
});

test('the office is told of a material that was recorded after the invoice', async () => {
  const server = await startTestServer();
  const { owner, lead, workOrder } = await createCrew(server);
  await lead.post(`/work-orders/${workOrder.id}/complete`);
  await createInvoice(owner, { clientId: workOrder.clientId, workOrderIds: [workOrder.id] });
  await addMaterial(lead, workOrder, await createValveItem(owner));
  await launchSignedIn(server, owner);

  await openDrawerScreen('Work orders');
  await tapTab('Done');
  await tapButton('Irrigation repair');
  await tapTab('Checklist');

  await expectText('Not on the invoice');
});

test("the crew's materials are on the job's invoice at price-list prices", async () => {
  const server = await startTestServer();
  const { owner, lead, workOrder } = await createCrew(server);
  await owner.patch(`/work-orders/${workOrder.id}`, { price: '100.00' });
  await addMaterial(lead, workOrder, await createValveItem(owner));
  await launchSignedIn(server, owner);
  await openDrawerScreen('Work orders');
  await tapButton('Irrigation repair');
  await tapButton('Mark complete');
  await tapDialogButton('Mark complete');

  await tapButton('Create invoice');
  await tapButton('Save draft');

  await expectServerItems(owner, '/financial-docs', [{ total: '185.98' }]);
});
