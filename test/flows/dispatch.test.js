import { fireEvent, waitFor } from '@testing-library/react-native';
import { createTimeOffRequest } from '../../server/test/calendarFixtures';
import { createCrew, createWorkOrder, runConcurrently } from '../../server/test/fixtures';
import { buildMorningInterval, createSeries } from '../../server/test/seriesFixtures';
import { launchAsCrewMember } from '../support/crew';
import {
  expectNoText,
  expectServerItems,
  expectText,
  openDrawerScreen,
  pickDateTime,
  selectOption,
  tapButton,
  tapControl,
  tapDialogButton,
} from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

describe('dispatch', () => {
  test('moving 24 visits to tomorrow takes 4 taps, with a conflict', async () => {
    const { owner } = await launchAsCrewMember('owner', {
      async seedCompany({ owner: session, workOrder: { clientId } }) {
        await runConcurrently(23, () => createWorkOrder(session, { clientId }));
        await createWorkOrder(session, { clientId, ...buildMorningInterval('2027-03-02') });
      },
    });
    await openDrawerScreen('Dispatch');
    const pressSpy = jest.spyOn(fireEvent, 'press');

    await tapButton('Select all');
    await tapButton('Move 24');
    await tapControl('menuitem', /Tomorrow/);
    await tapDialogButton('Save anyway');

    await expectServerItems(owner, '/work-orders', Array(25).fill(buildMorningInterval('2027-03-02')));
    expect(pressSpy).toHaveBeenCalledTimes(4);
    pressSpy.mockRestore();
  });

  test('a job that started on an earlier day shows its start date', async () => {
    await launchAsCrewMember('owner', {
      seedCompany: ({ owner }) =>
        createWorkOrder(owner, { start: '2027-02-28T22:00:00Z', end: '2027-03-01T06:00:00Z' }),
    });

    await openDrawerScreen('Dispatch');

    await expectText(/^Sun, Feb 28 · .+ – Mon, Mar 1/);
  });

  test('an offline move across daylight saving reaches the server at the same wall-clock time', async () => {
    const { owner, phone } = await launchAsCrewMember('owner', { companyFields: { timeZone: 'America/New_York' } });
    await openDrawerScreen('Dispatch');
    await phone.network.setMode('offline');

    await tapControl('checkbox', 'All jobs of Luis Reyes');
    await tapButton('Move 1');
    await pickDateTime('Another day', '2027-03-15T00:00', 'menuitem');
    await expectNoText('1 job');
    await phone.network.setMode('online');

    await expectServerItems(owner, '/work-orders', [{ start: '2027-03-15T07:00:00.000Z' }]);
  });

  test('replacing a helper with someone on time off warns before it saves', async () => {
    const { owner, lead } = await launchAsCrewMember('owner', {
      async seedCompany(crew) {
        const request = await createTimeOffRequest(crew.owner, { start: '2027-03-01', end: '2027-03-01' });
        await crew.owner.post(`/time-off-requests/${request.id}/approve`);
      },
    });
    await openDrawerScreen('Dispatch');
    await tapControl('checkbox', 'All jobs of Dana Cole');
    await tapButton('Reassign');
    await selectOption('Replace', 'Dana Cole');
    await selectOption('With', 'Maya Ortiz');

    await tapButton('Save');
    await expectText('Maya Ortiz has approved time off: Mon, Mar 1.');
    await tapDialogButton('Save anyway');

    await expectServerItems(owner, '/work-orders', [{ leadId: lead.member.id, helperIds: [owner.member.id] }]);
  });

  test('a reassignment can include the later visits of a series', async () => {
    const { owner, helper } = await launchAsCrewMember('owner', {
      seedCompany: (crew) =>
        createSeries(crew.owner, {
          start: '2027-03-01T14:00:00Z',
          end: '2027-03-01T15:00:00Z',
          repeatUntil: '2027-03-15',
        }),
    });
    await openDrawerScreen('Dispatch');
    await tapControl('checkbox', 'All jobs of Maya Ortiz');
    await tapButton('Reassign');
    await selectOption('Lead', 'Dana Cole');

    await tapControl('switch', 'Also on later visits of recurring jobs');
    await tapButton('Save');

    await expectServerItems(owner, '/work-orders?query=Mowing', Array(3).fill({ leadId: helper.member.id }));
  });

  test("a deactivated member's paused series can be reassigned", async () => {
    const server = await startTestServer();
    const { owner, lead, helper, workOrder } = await createCrew(server);
    const seriesPath = `/work-order-series/${(await createSeries(owner, { leadId: lead.member.id })).id}`;
    await owner.post(`${seriesPath}/pause`, { fromDate: '2027-03-01' });
    await owner.delete(`/work-orders/${workOrder.id}`);
    await owner.patch(`/members/${lead.member.id}`, { active: false });
    await launchSignedIn(server, owner);
    await openDrawerScreen('Team & settings');
    await tapButton(/Luis Reyes/);

    await tapButton('Reassign jobs');
    await selectOption('With', 'Dana Cole');
    await tapButton('Save');

    await waitFor(async () => expect((await owner.get(seriesPath)).leadId).toBe(helper.member.id));
  });

  test('the work order form warns of a double booking', async () => {
    await launchAsCrewMember('owner', { seedCompany: ({ owner }) => createWorkOrder(owner, { title: 'Mowing' }) });
    await openDrawerScreen('Dispatch');
    await tapButton(/Mowing/);
    await tapButton('Edit work order');
    await selectOption('Lead', 'Luis Reyes');

    await tapButton('Save');

    await expectText(/Luis Reyes is already on Irrigation repair/);
  });
});

describe('My day', () => {
  test('a move is marked across a restart, until it is acknowledged', async () => {
    const { owner, workOrder, phone } = await launchAsCrewMember('helper');
    await expectText('Irrigation repair');

    await owner.patch(`/work-orders/${workOrder.id}`, buildMorningInterval('2027-03-02'));
    await expectText(/Moved to Tue, Mar 2/);
    phone.launchApp();
    await tapButton('Got it');

    await expectNoText(/Moved to/);
  });

  test('a work order that was reassigned to another member is listed', async () => {
    const { owner, workOrder } = await launchAsCrewMember('helper');
    await expectText('Irrigation repair');

    await owner.patch(`/work-orders/${workOrder.id}`, { helperIds: [] });

    await expectText(/No longer yours: Mon, Mar 1/);
  });

  test('On my way opens a prefilled text to the client', async () => {
    const { phone } = await launchAsCrewMember('lead');

    await tapButton('On my way');

    const expectedText = "Hi, this is Luis Reyes from Cedar Lawn & Garden. I'm on my way and will be there soon.";
    await waitFor(() => expect(phone.services.sms.openComposer).toHaveBeenCalledWith(['+15035550123'], expectedText));
  });
});
