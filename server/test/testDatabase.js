import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, prepareDatabase } from '../dev/database.js';

/** Returns the URL of a database with a unique name on DATABASE_URL's server. */
export function createTestDatabaseUrl() {
  return getDatabaseUrl(`truckside_test_${randomBytes(6).toString('hex')}`);
}

/** Creates a migrated database, and returns its URL. */
export async function createTestDatabase() {
  const databaseUrl = createTestDatabaseUrl();
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}
