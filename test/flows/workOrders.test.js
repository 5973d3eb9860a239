import { act, fireEvent, screen } from '@testing-library/react-native';
import { createWorkOrder } from '../../server/test/fixtures';
import { launchAsCrewMember } from '../support/crew';
import {
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  pickDateTime,
  selectOption,
  tapButton,
  tapDialogButton,
  tapMenuItem,
  tapTab,
  typeText,
} from '../support/interactions';

async function openWorkOrderList(memberKey, seedCompany) {
  const setup = await launchAsCrewMember(memberKey, { seedCompany });
  await openDrawerScreen('Work orders');
  return setup;
}

const addOwnerWorkOrder = ({ owner }) => createWorkOrder(owner, { title: 'Mowing' });

describe('list', () => {
  test('an admin can filter by member', async () => {
    await openWorkOrderList('owner', addOwnerWorkOrder);

    await selectOption('Filter by person', 'Maya Ortiz');

    await expectText('Mowing');
    await expectNoText('Irrigation repair');
  });

  test('a work order outside the working set opens with its notes after Show older', async () => {
    await openWorkOrderList('owner', async ({ server, lead, workOrder }) => {
      await lead.post(`/work-orders/${workOrder.id}/notes`, { text: 'Shut-off sticks.' });
      await lead.post(`/work-orders/${workOrder.id}/complete`);
      await server.setCurrentTime('2027-05-01T08:00:00Z');
    });
    await tapTab('Done');

    await tapButton('Show older');
    await tapButton('Irrigation repair');

    await expectText('Shut-off sticks.');
  });
});

describe('form', () => {
  async function openEditForm() {
    const setup = await openWorkOrderList('owner');
    await tapButton('Irrigation repair');
    await tapButton('Edit work order');
    return setup;
  }

  test('moving the start keeps the duration', async () => {
    const { owner } = await openEditForm();

    await pickDateTime('Start date', '2027-03-04T12:00');
    await tapButton('Save');

    await expectServerItems(owner, '/work-orders', [
      { start: '2027-03-04T08:00:00.000Z', end: '2027-03-04T12:00:00.000Z' },
    ]);
  });

  test('an end before the start is explained', async () => {
    await openEditForm();

    await pickDateTime('End time', '2027-03-01T07:00');

    await expectText('The end must be after the start.');
  });
});

describe('status', () => {
  test('the lead can mark a job complete', async () => {
    const { owner } = await openWorkOrderList('lead');
    await tapButton('Irrigation repair');

    await tapButton('Mark complete');
    await tapDialogButton('Mark complete');

    await expectServerItems(owner, '/work-orders', [{ status: 'done' }]);
  });

  test('a helper gets no controls to change the job', async () => {
    await openWorkOrderList('helper');

    await tapButton('Irrigation repair');

    await expectText('Add note');
    expect(screen.queryAllByRole('button', { name: /Mark complete|Edit work order|More actions/ }).length).toBe(0);
  });

  test('an admin can cancel a job', async () => {
    const { owner } = await openWorkOrderList('owner');
    await tapButton('Irrigation repair');

    await tapMenuItem('Cancel job');
    await tapDialogButton('Cancel job');

    await expectServerItems(owner, '/work-orders', [{ status: 'cancelled' }]);
  });

  test('an admin can reopen a job', async () => {
    const { owner } = await openWorkOrderList('owner', ({ lead, workOrder }) =>
      lead.post(`/work-orders/${workOrder.id}/complete`),
    );
    await tapTab('Done');
    await tapButton('Irrigation repair');

    await tapButton('Reopen');

    await expectServerItems(owner, '/work-orders', [{ status: 'scheduled' }]);
  });
});

test('a crew note written offline keeps its original time', async () => {
  const { server, owner, workOrder, phone } = await openWorkOrderList('helper');
  await phone.network.setMode('offline');
  await tapButton('Irrigation repair');
  await tapButton('Add note');
  await typeText('Note', 'Bring the long key.');
  await server.setCurrentTime('09:14');
  await tapButton('Save');
  await expectText('Dana Cole · 9:14 AM');

  await server.setCurrentTime('15:00');
  await phone.network.setMode('online');

  const expectedNote = { text: 'Bring the long key.', writtenAt: expect.stringContaining('T09:14') };
  await expectServerItems(owner, `/work-orders/${workOrder.id}/notes`, [expectedNote]);
});

test('a deactivated crew member is marked on the work order', async () => {
  await openWorkOrderList('owner', ({ owner, lead }) => owner.patch(`/members/${lead.member.id}`, { active: false }));

  await tapButton('Irrigation repair');

  await expectText('Lead · Deactivated');
});

test('an empty required field shows its error on submit, not on blur', async () => {
  await openWorkOrderList('helper');
  await tapButton('Irrigation repair');
  await tapButton('Add note');
  const noteInput = await screen.findByLabelText('Note');

  await act(async () => fireEvent(noteInput, 'blur'));
  expect(screen.queryByText('Fill this in.')).toBeNull();

  await tapButton('Save');
  await expectText('Fill this in.');
});
