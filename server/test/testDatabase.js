import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, prepareDatabase } from '../dev/database.js';

/** Creates a migrated database with a unique name on DATABASE_URL's server, and returns its URL. */
export async function createTestDatabase() {
  const databaseUrl = getDatabaseUrl(`truckside_test_${randomBytes(6).toString('hex')}`);
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}
