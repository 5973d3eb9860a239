import { dropDatabase } from '../dev/database.js';
import { createTestDatabase } from './testDatabase.js';

export default async function setUpDatabase({ provide }) {
  const databaseUrl = await createTestDatabase();
  provide('databaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
