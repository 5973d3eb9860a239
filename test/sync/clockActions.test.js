import { buildClockIn, buildEntryAction, recordClockActions } from '@repositories/clockActions';
import { retryMutations, skipBlockedMutation } from '@repositories/failedMutations';
import { findOpenTimeEntry } from '@repositories/timeEntries';
import { createSeries } from '../../server/test/seriesFixtures';
import { expectServerItems } from '../support/interactions';
import { keepPermissionPromptOpen } from '../support/testServices';
import { openHelperWorkspace } from '../support/testWorkspace';

const getInstant = (time) => `2027-03-01T${time}:00.000Z`;
const findRunningEntry = ({ view, memberId }) => findOpenTimeEntry(view.getRecords('timeEntries'), memberId);

function recordClockIn(workspace, workOrder, time) {
  return recordClockActions(workspace, [buildClockIn(workspace, workOrder, getInstant(time))]);
}

function recordEntryAction(workspace, type, time) {
  return recordClockActions(workspace, [buildEntryAction(findRunningEntry(workspace), type, getInstant(time))]);
}

test('a restart while the location is pending keeps the clock-in and its time', async () => {
  const { owner, workOrder, workspace, services, reopenWorkspace } = await openHelperWorkspace();
  keepPermissionPromptOpen(services);
  await recordClockIn(workspace, workOrder, '03:00');

  await reopenWorkspace();

  await expectServerItems(owner, '/time-entries', [{ clockIn: getInstant('03:00'), flags: ['no_location'] }]);
});

test('a helper taken off the job while offline has the whole day stored for review', async () => {
  const { owner, workOrder, workspace, network } = await openHelperWorkspace();
  await network.setMode('offline');
  await owner.patch(`/work-orders/${workOrder.id}`, { helperIds: [] });
  await recordClockIn(workspace, workOrder, '03:00');
  await recordEntryAction(workspace, 'start_break', '05:00');
  await recordEntryAction(workspace, 'end_break', '05:30');
  await recordEntryAction(workspace, 'clock_out', '07:00');

  await network.setMode('online');

  const expectedActions = ['03:00', '05:00', '05:30', '07:00'].map((time) => ({ occurredAt: getInstant(time) }));
  await expectServerItems(owner, '/time-entry-reviews', [{ actions: expectedActions }]);
});

test('a visit that was started offline survives the end of its series', async () => {
  const { owner, helper, workspace, network } = await openHelperWorkspace();
  const series = await createSeries(owner, { leadId: helper.member.id });
  await workspace.engine.runSync();
  const visit = workspace.view.listRecords('workOrders').find(({ occurrenceDate }) => occurrenceDate === '2027-03-01');
  await network.setMode('offline');
  await recordClockIn(workspace, visit, '07:30');

  await owner.post(`/work-order-series/${series.id}/end`, { fromDate: '2027-03-01' });
  await network.setMode('online');

  await expectServerItems(owner, '/work-orders?query=Mowing', [{ id: visit.id, status: 'in_progress' }]);
});

describe('a skipped clock-in', () => {
  async function skipClockIn() {
    const { owner, workOrder, workspace, network } = await openHelperWorkspace();
    await network.setMode('offline');
    await recordClockIn(workspace, workOrder, '03:00');
    const [clockInMutation] = workspace.queue.getValue();
    await skipBlockedMutation(workspace, clockInMutation.id);
    return { owner, workspace, network, clockInMutation };
  }

  test('is not shown as under review', async () => {
    const { workspace } = await skipClockIn();

    expect(findRunningEntry(workspace).isUnderReview).toBe(false);
  });

  test('blocks its clock-out until it is retried', async () => {
    const { owner, workspace, network, clockInMutation } = await skipClockIn();
    await recordEntryAction(workspace, 'clock_out', '07:00');
    await network.setMode('online');
    await workspace.engine.runSync();

    await retryMutations(workspace, [clockInMutation]);
    await workspace.engine.runSync();

    expect((await owner.get('/time-entries')).items).toMatchObject([{ workedHours: '4.00' }]);
  });
});
