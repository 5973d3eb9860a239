import { buildClockIn, buildEntryAction, recordClockActions } from '@repositories/clockActions';
import { retryMutations, skipBlockedMutation } from '@repositories/failedMutations';
import { findOpenTimeEntry } from '@repositories/timeEntries';
import { openHelperWorkspace } from '../support/testWorkspace';

async function openWorkspaceWithSkippedClockIn() {
  const { owner, workOrder, workspace, network } = await openHelperWorkspace();
  await network.setMode('offline');
  await recordClockActions(workspace, [buildClockIn(workspace, workOrder, '2027-03-01T03:00:00.000Z')]);
  const [clockInMutation] = workspace.queue.getValue();
  await skipBlockedMutation(workspace, clockInMutation.id);
  const timeEntry = findOpenTimeEntry(workspace.view.getRecords('timeEntries'), workspace.memberId);
  return { owner, workspace, network, clockInMutation, timeEntry };
}

test('a skipped clock-in is not shown as under review', async () => {
  const { timeEntry } = await openWorkspaceWithSkippedClockIn();

  expect(timeEntry.isUnderReview).toBe(false);
});

test('a clock-out waits for the retry of its skipped clock-in', async () => {
  const { owner, workspace, network, clockInMutation, timeEntry } = await openWorkspaceWithSkippedClockIn();
  await recordClockActions(workspace, [buildEntryAction(timeEntry, 'clock_out', '2027-03-01T07:00:00.000Z')]);
  await network.setMode('online');
  await workspace.engine.runSync();

  await retryMutations(workspace, [clockInMutation]);
  await workspace.engine.runSync();

  expect((await owner.get('/time-entries')).items).toMatchObject([{ workedHours: '4.00' }]);
});
