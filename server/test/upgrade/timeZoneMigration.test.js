import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createTestDatabaseUrl } from '../testDatabase.js';
import { applyFirstMigrations } from './applyFirstMigrations.js';
import { dumpRows, loadRows, runWithClient } from './databaseDump.js';
import { readReleaseFixture } from './releaseFixtures.js';

test('a time zone that version 1.0.0 stored under an ICU name gets its IANA name', async () => {
  const { migrations, rowsByTable } = readReleaseFixture('1.0.0');
  const databaseUrl = createTestDatabaseUrl();
  await createDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  await runWithClient(databaseUrl, async (client) => {
    await applyFirstMigrations(client, migrations.length);
    await loadRows(client, rowsByTable);
    await client.query("update companies set time_zone = 'pst'");
  });

  await migrateDatabase(databaseUrl);

  const { companies } = await runWithClient(databaseUrl, dumpRows);
  expect(companies[0].time_zone).toBe('America/Los_Angeles');
});
