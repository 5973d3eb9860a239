import { expect, test } from 'vitest';
import { createCrew } from '../../../test/fixtures.js';
import { addShopTime } from '../../../test/payrollFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp } from '../../../test/testApp.js';

test("a removed entry's reason is synced to admins and to its member only", async () => {
  const { owner, helper, lead } = await createCrew(createTestApp());
  const { id } = await addShopTime(owner, helper.member.id, '2027-02-22', 4);

  await owner.post(`/time-entries/${id}/remove`, { reason: 'Entered for the wrong person' });

  const replicas = await Promise.all([owner, helper, lead].map((session) => createSyncReplica(session).pull()));
  const hasReason = (replica) => JSON.stringify(replica).includes('Entered for the wrong person');
  expect(replicas.map(hasReason)).toEqual([true, true, false]);
});
