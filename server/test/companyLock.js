import { vi } from 'vitest';
import { queryRows, testDatabase } from './testApp.js';

const BLOCKED_QUERY = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';

/** Takes the company's row lock, which pauses its writes until `release`. */
export async function lockCompany({ company }) {
  const client = await testDatabase.pool.connect();
  await client.query('begin');
  await client.query('select from companies where id = $1 for update', [company.id]);
  return {
    waitForBlockedQuery: () =>
      vi.waitUntil(async () => (await queryRows(BLOCKED_QUERY, [client.processID])).length > 0, 5_000),
    async release() {
      await client.query('commit');
      client.release();
    },
  };
}
