import { waitFor } from '@testing-library/react-native';
import { buildClockIn, buildEntryAction, recordClockActions } from '@repositories/clockActions';
import { findOpenTimeEntry } from '@repositories/timeEntries';
import { openHelperWorkspace } from '../support/testWorkspace';

const CLOCK_TABLE_NAMES = ['clock_actions', 'mutations', 'time_entries', 'time_entry_reviews'];

/** Returns the function that restores one company's hours and write counter. Other tests share the database. */
async function createBackup({ queryRows }, companyId) {
  const [company] = await queryRows('select sync_version, sync_nonce from companies where id = $1', [companyId]);
  const jsonByTableName = {};
  for (const tableName of CLOCK_TABLE_NAMES) {
    const query = `select json_agg(${tableName})::text as json from ${tableName} where company_id = $1`;
    jsonByTableName[tableName] = (await queryRows(query, [companyId]))[0].json;
  }

  return async function restoreBackup() {
    for (const [tableName, json] of Object.entries(jsonByTableName)) {
      await queryRows(`delete from ${tableName} where company_id = $1`, [companyId]);
      await queryRows(`insert into ${tableName} select * from json_populate_recordset(null::${tableName}, $1)`, [json]);
    }
    const values = [companyId, company.sync_version, company.sync_nonce];
    await queryRows('update companies set sync_version = $2, sync_nonce = $3 where id = $1', values);
  };
}

/** Stores `action`, waits for its location, and runs a sync cycle. */
async function sendClockAction(workspace, action) {
  await recordClockActions(workspace, [action]);
  await waitFor(() => expect(workspace.queue.getValue().filter(({ isHeld }) => isHeld)).toEqual([]));
  await workspace.engine.runSync();
}

const findRunningEntry = ({ view, memberId }) => findOpenTimeEntry(view.getRecords('timeEntries'), memberId);
const sendClockOut = (workspace) =>
  sendClockAction(workspace, buildEntryAction(findRunningEntry(workspace), 'clock_out', '2027-03-01T07:00:00.000Z'));

async function clockInAfterBackup() {
  const setup = await openHelperWorkspace();
  const { server, owner, workOrder, workspace } = setup;
  const restoreBackup = await createBackup(server, owner.company.id);
  await sendClockAction(workspace, buildClockIn(workspace, workOrder, '2027-03-01T03:00:00.000Z'));
  return { ...setup, restoreBackup };
}

test('hours that were acknowledged after the backup are sent again', async () => {
  const { owner, workspace, restoreBackup, reopenWorkspace } = await clockInAfterBackup();
  await sendClockOut(workspace);
  await workspace.closeWorkspace();
  await restoreBackup();
  expect((await owner.get('/time-entries')).items).toEqual([]);

  await reopenWorkspace();

  expect((await owner.get('/time-entries')).items).toMatchObject([{ workedHours: '4.00' }]);
});

test('a clock that started after the backup keeps running', async () => {
  const { workspace, restoreBackup, reopenWorkspace } = await clockInAfterBackup();
  await workspace.closeWorkspace();
  await restoreBackup();

  expect(findRunningEntry(await reopenWorkspace())).toMatchObject({ clockIn: '2027-03-01T03:00:00.000Z' });
});

test('a clock-out that was queued during the outage follows its lost clock-in', async () => {
  const { owner, workspace, network, restoreBackup } = await clockInAfterBackup();
  await network.setMode('offline');
  await sendClockOut(workspace);
  await restoreBackup();

  await network.setMode('online');
  await workspace.engine.runSync();

  expect((await owner.get('/time-entries')).items).toMatchObject([{ workedHours: '4.00' }]);
});

test('hours on a work order that no longer exists go to the office for review', async () => {
  const { owner, workOrder, workspace, restoreBackup, reopenWorkspace } = await clockInAfterBackup();
  await sendClockOut(workspace);
  await workspace.closeWorkspace();
  await restoreBackup();
  await owner.delete(`/work-orders/${workOrder.id}`);

  await reopenWorkspace();

  expect((await owner.get('/time-entry-reviews')).items).toMatchObject([
    { actions: [{ type: 'clock_in' }, { type: 'clock_out' }] },
  ]);
});

test('a reset with no restore writes nothing', async () => {
  const { server, owner, workspace } = await clockInAfterBackup();
  const getSyncVersion = () => server.queryRows('select sync_version from companies where id = $1', [owner.company.id]);
  const expectedVersion = await getSyncVersion();

  await workspace.cache.clearCache();
  await workspace.engine.runSync();

  expect(await getSyncVersion()).toEqual(expectedVersion);
});
