import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createApiSession } from '../../dev/apiSession.js';
import { createDatabase, dropDatabase, getMediaDirectory } from '../../dev/database.js';
import { createMediaStorage } from '../../src/adapters/mediaStorage.js';
import { openDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createLogger } from '../../src/logger.js';
import { createTestApp } from '../testApp.js';
import { createTestDatabaseUrl } from '../testDatabase.js';
import { applyFirstMigrations } from './applyFirstMigrations.js';
import { dumpRows, listAppliedMigrations, loadRows, runWithClient } from './databaseDump.js';
import { listRecordKeys, listReleasedVersions, readReleaseFixture } from './releaseFixtures.js';

/** Returns only `columnNames` of each row, in an order that does not depend on the table's. */
function selectSortedRows(rows, columnNames) {
  return rows
    .map((row) => Object.fromEntries(columnNames.map((columnName) => [columnName, row[columnName]])))
    .sort((first, second) => JSON.stringify(first).localeCompare(JSON.stringify(second)));
}

describe.each(listReleasedVersions())('a database written by version %s', (version) => {
  const fixture = readReleaseFixture(version);
  const databaseUrl = createTestDatabaseUrl();
  const database = openDatabase(databaseUrl, createLogger('silent'));
  const mediaStorage = createMediaStorage(getMediaDirectory(databaseUrl));
  const { fetchPath } = createTestApp({ database, mediaStorage });
  const resumeSession = (memberKey) => createApiSession(fetchPath, fixture.phones[memberKey].token);
  let migratedRowsByTable;

  beforeAll(async () => {
    await createDatabase(databaseUrl);
    await runWithClient(databaseUrl, async (client) => {
      await applyFirstMigrations(client, fixture.migrations.length);
      await loadRows(client, fixture.rowsByTable);
    });
    for (const [key, base64] of Object.entries(fixture.filesByKey)) {
      await mediaStorage.writeFile(key, Buffer.from(base64, 'base64'));
    }

    await migrateDatabase(databaseUrl);
    // Read before any test's request changes a row.
    migratedRowsByTable = await runWithClient(databaseUrl, dumpRows);
  });

  afterAll(async () => {
    await database.close();
    await dropDatabase(databaseUrl);
  });

  test("the release's migrations have not been edited or regenerated", async () => {
    const migrations = await runWithClient(databaseUrl, listAppliedMigrations);

    expect(migrations.slice(0, fixture.migrations.length)).toEqual(fixture.migrations);
  });

  test.each(Object.entries(fixture.rowsByTable))('every value in %s is unchanged', (tableName, storedRows) => {
    const columnNames = Object.keys(storedRows[0]);

    expect(selectSortedRows(migratedRowsByTable[tableName], columnNames)).toEqual(
      selectSortedRows(storedRows, columnNames),
    );
  });

  describe.each(Object.entries(fixture.phones))("the %s's session", (memberKey, { cursor, recordKeys }) => {
    test('pulls every record that it pulled before', async () => {
      const page = await resumeSession(memberKey).get('/sync');

      expect(listRecordKeys(page)).toEqual(expect.arrayContaining(recordKeys));
    });

    test('pulls a new write from its stored cursor', async () => {
      const session = resumeSession(memberKey);
      const message = await session.post('/messages', { threadId: 'company', text: 'Rain after 3' });

      expect(listRecordKeys(await session.get(`/sync?cursor=${cursor}`))).toContain(`messages/${message.id}`);
    });
  });

  test('a repeated write returns its stored result', async () => {
    const { path, body, headers, resultId } = fixture.appliedWrite;

    expect(await resumeSession('helper').post(path, body, headers)).toMatchObject({ id: resultId });
  });

  test.each(fixture.portalLinks)('the portal link of the $name opens', async ({ path, expectedText }) => {
    const response = await fetchPath(path);

    expect(response.status).toBe(200);
    expect(await response.text()).toContain(expectedText);
  });

  test('each file downloads with its stored bytes', async () => {
    for (const { id, key } of fixture.rowsByTable.media) {
      const bytes = await resumeSession('owner').get(`/media/${id}`);

      expect(bytes.toString('base64'), `mediaId ${id}`).toBe(fixture.filesByKey[key]);
    }
  });
});
