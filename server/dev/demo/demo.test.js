import { expect, test } from 'vitest';
import { createTestApp } from '../../test/testApp.js';
import { signInAs } from '../apiSession.js';
import { OWNER_EMAIL } from './team.js';
import { seedDemoCompany } from './index.js';

test('a second seed run adds nothing', async () => {
  const { dependencies, fetchPath } = createTestApp();
  await seedDemoCompany(dependencies);
  const owner = await signInAs(fetchPath, OWNER_EMAIL);
  const { cursor, records } = await owner.get('/sync');

  await seedDemoCompany(dependencies);

  expect(records.workOrders.length).toBeGreaterThan(0);
  expect((await owner.get(`/sync?cursor=${cursor}`)).records).toEqual({});
});
