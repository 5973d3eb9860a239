import { screen, waitFor } from '@testing-library/react-native';
import { createClient } from '../../server/test/fixtures';
import { createDoneWorkOrder, createSeries, listVisitDays } from '../../server/test/seriesFixtures';
import { launchAsSoleOwner } from '../support/crew';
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
  tapMenuItem,
  typeText,
} from '../support/interactions';

/** Opens a series with visits on March 1, 8, 15 and 22. */
async function openMarchSeries() {
  const setup = await launchAsSoleOwner({
    seedCompany: ({ owner }) => createSeries(owner, { repeatUntil: '2027-03-25' }),
  });
  await openDrawerScreen('Recurring jobs');
  await tapButton(/Every week/);
  return setup;
}

function expectVisitDays(owner, expectedDays) {
  return waitFor(async () => expect(await listVisitDays(owner)).toEqual(expectedDays));
}

test("a new series' visits have the form's start date, frequency and price", async () => {
  const { owner } = await launchAsSoleOwner({
    async seedCompany({ owner: session, server }) {
      await createClient(session);
      await server.setCurrentTime('2027-03-05T09:10:00Z');
    },
  });
  await openDrawerScreen('Recurring jobs');

  await tapButton('New recurring job');
  await typeText('Title', 'Mowing');
  await selectOption('Client', /Harbor Dental/);
  await pickDateTime('Start date', '2027-03-08T00:00');
  await selectOption('Repeat', 'Every 2 weeks');
  await selectOption('Lead', 'Maya Ortiz');
  await typeText('Agreed price', '$45');
  await tapButton('Save');

  await expectVisitDays(owner, ['03-08', '03-22', '04-05', '04-19']);
  await expectServerItems(owner, '/work-orders', Array(4).fill({ price: '45.00' }));
});

test('a series that is moved and then ended offline has the same visits on the phone and the server', async () => {
  const { owner, phone } = await openMarchSeries();
  await phone.network.setMode('offline');

  await tapButton(/Mon, Mar 8/);
  await tapButton('Edit work order');
  await tapControl('menuitem', 'Edit this and later visits');
  await pickDateTime('Start date', '2027-03-09T00:00');
  await tapButton('Save');
  await expectText(/Every week · Tuesday/);
  await tapButton('Back');
  await tapButton(/Tue, Mar 16/);
  await tapMenuItem('End from this visit');
  await expectText(/2 scheduled visits will be removed/);
  await tapButton('End visits');
  await expectText(/Tue, Mar 9/);
  await expectNoText(/Mar 23/);
  await phone.network.setMode('online');

  await expectVisitDays(owner, ['03-01', '03-09']);
});

test('a paused series resumes from the chosen date', async () => {
  const { owner } = await openMarchSeries();
  await tapButton('Pause');
  await tapButton('Pause visits');
  await expectText('No visits scheduled');

  await tapButton('Resume');
  await pickDateTime('Resume from', '2027-03-10T00:00');
  await tapButton('Resume visits');

  await expectVisitDays(owner, ['03-15', '03-22']);
});

test('an ended series is listed after the active ones', async () => {
  await launchAsSoleOwner({
    async seedCompany({ owner, server }) {
      const firstClient = await createClient(owner, { name: 'Alder Cafe' });
      await createSeries(owner, { clientId: firstClient.id, repeatUntil: '2027-03-02' });
      await createSeries(owner);
      await server.setCurrentTime('2027-03-05T09:10:00Z');
    },
  });

  await openDrawerScreen('Recurring jobs');

  await expectText('Ended');
  expect(screen.getAllByText(/^(Active|Ended)$/).map((badge) => badge.props.children)).toEqual(['Active', 'Ended']);
});

test('the series that match a search are paused together, offline', async () => {
  const { owner, phone } = await launchAsSoleOwner({
    async seedCompany({ owner: session }) {
      for (const title of ['Mowing', 'Mowing', 'Plowing'])
        await createSeries(session, { title, repeatUntil: '2027-03-08' });
    },
  });
  await openDrawerScreen('Recurring jobs');
  await tapMenuItem('Pause several jobs');
  await phone.network.setMode('offline');

  await typeText('Search client, address or title', 'mow');
  await tapButton('Select all');
  await tapButton('Pause 2 jobs');
  await expectText(/4 scheduled visits will be removed/);
  await tapDialogButton('Pause visits');
  await expectText('Paused');
  await phone.network.setMode('online');

  await expectServerItems(owner, '/work-orders', Array(2).fill({ title: 'Plowing' }));
});

test('skipping a visit cancels only that one', async () => {
  const { owner } = await openMarchSeries();
  await tapButton(/Mon, Mar 8/);

  await tapMenuItem('Skip this visit');
  await tapDialogButton('Skip this visit');

  await expectServerItems(owner, '/work-orders?status=cancelled', [{ occurrenceDate: '2027-03-08' }]);
});

test('an invoice batch creates drafts for the selected clients only', async () => {
  const { owner } = await launchAsSoleOwner({
    async seedCompany({ owner: session }) {
      const { clientId } = await createDoneWorkOrder(session);
      await createDoneWorkOrder(session, { clientId, price: '30' });
      await createDoneWorkOrder(session, { clientId, price: null });
      await createDoneWorkOrder(session, { clientId: (await createClient(session, { name: 'Pine Ridge' })).id });
    },
  });
  await openDrawerScreen('Estimates & invoices');
  await tapMenuItem('Invoice finished jobs');
  await expectText('It has no agreed price');
  await tapControl('checkbox', /Pine Ridge/);

  await tapButton('Create 1 draft invoice');

  await expectText('Draft');
  await expectServerItems(owner, '/financial-docs', [{ status: 'draft', total: '75.00' }]);
});
