import { screen } from '@testing-library/react-native';
import { Axios } from 'axios';
import { createClient, createCrew, createWorkOrder } from '../../server/test/fixtures';
import { addCleanup } from '../support/cleanup';
import { expectText, openDrawerScreen, tapButton } from '../support/interactions';
import { launchSignedIn } from '../support/testPhone';
import { startTestServer } from '../support/testServer';

async function launchAs(role) {
  const server = await startTestServer();
  const crew = await createCrew(server);
  const otherClient = await createClient(crew.owner, { name: 'Oak Street Bakery', address: '33 Oak St' });
  await createWorkOrder(crew.owner, { title: 'Gutter cleaning', clientId: otherClient.id });
  return { ...crew, server, phone: await launchSignedIn(server, crew[role]) };
}

function relaunchWithStalledRequests(phone) {
  const requestSpy = jest.spyOn(Axios.prototype, 'request').mockReturnValue(new Promise(() => {}));
  addCleanup(() => requestSpy.mockRestore());
  phone.launchApp();
}

describe('while no request is ever answered', () => {
  test('the app starts and opens its cached screens', async () => {
    const { phone } = await launchAs('owner');

    relaunchWithStalledRequests(phone);

    await expectText("Today's work orders");
    await openDrawerScreen('Clients');
    await tapButton('Oak Street Bakery');
    await tapButton('Gutter cleaning');
    await expectText('Mark complete');
  });

  test('a clock-in is confirmed', async () => {
    const { phone } = await launchAs('helper');
    relaunchWithStalledRequests(phone);

    await tapButton('Clock in');

    await expectText('Clock out');
  });
});

describe('re-rendering', () => {
  /** Returns the texts that React rendered during `action`. An element that it skips keeps its props object. */
  async function listRenderedTexts(action) {
    const listTextProps = () => screen.getAllByText(/\w/).map((element) => element.props);
    const earlierProps = new Set(listTextProps());
    await action();
    return listTextProps()
      .filter((props) => !earlierProps.has(props))
      .map((props) => props.children);
  }

  test('a running clock renders only the elapsed time', async () => {
    const { server, phone } = await launchAs('helper');
    relaunchWithStalledRequests(phone);
    await tapButton('Clock in');
    await expectText('Location saved');

    const renderedTexts = await listRenderedTexts(async () => {
      await server.setCurrentTime('08:50');
      await expectText(/^1:0\d:/);
    });

    expect(renderedTexts).toEqual([expect.stringMatching(/^1:0\d:\d\d$/)]);
  });

  test('a changed client renders only its row', async () => {
    const { owner, workOrder } = await launchAs('owner');
    await openDrawerScreen('Clients');

    const renderedTexts = await listRenderedTexts(async () => {
      await owner.patch(`/clients/${workOrder.clientId}`, { name: 'Harbor Clinic' });
      await expectText('Harbor Clinic');
    });

    expect(renderedTexts).toEqual(['Harbor Clinic', '418 Alder St']);
  });

  test('a changed work order renders only its card', async () => {
    const { owner, workOrder } = await launchAs('owner');
    await openDrawerScreen('Work orders');

    const renderedTexts = await listRenderedTexts(async () => {
      await owner.patch(`/work-orders/${workOrder.id}`, { title: 'Valve repair' });
      await expectText('Valve repair');
    });

    expect(renderedTexts).toEqual([
      'Valve repair',
      'Scheduled',
      'Harbor Dental · 418 Alder St',
      expect.stringMatching(/^8:00/),
    ]);
  });

  test('a hidden screen renders a change only when it is opened again', async () => {
    const { owner, workOrder } = await launchAs('owner');
    await openDrawerScreen('Clients');
    await openDrawerScreen('Work orders');

    await owner.patch(`/clients/${workOrder.clientId}`, { name: 'Harbor Clinic' });

    await expectText('Harbor Clinic · 418 Alder St');
    expect(screen.queryByText('Harbor Clinic', { includeHiddenElements: true })).toBeNull();
    await openDrawerScreen('Clients');
    await expectText('Harbor Clinic');
  });
});
