import { beforeEach, expect, test } from 'vitest';
import { createOwner } from '../../../test/fixtures.js';
import { createPortalRequest } from '../../../test/portalFixtures.js';
import { createSeries, listVisits } from '../../../test/seriesFixtures.js';
import { createTestApp } from '../../../test/testApp.js';

let owner;
let requestPath;
let seriesPath;

beforeEach(async () => {
  owner = await createOwner(createTestApp());
  const { id: requestId, clientId } = await createPortalRequest(owner);
  requestPath = `/requests/${requestId}`;
  seriesPath = `/work-order-series/${(await createSeries(owner, { requestId, clientId })).id}`;
});

async function getStatus() {
  return (await owner.get(requestPath)).status;
}

test('a request stays scheduled when the first visit of its series is skipped', async () => {
  const [firstVisit] = await listVisits(owner);

  await owner.post(`/work-orders/${firstVisit.id}/cancel`);

  expect(await getStatus()).toBe('scheduled');
});

test('a request is no longer scheduled when its series ends before any visit', async () => {
  await owner.post(`${seriesPath}/end`, { fromDate: '2027-03-01' });

  expect(await getStatus()).toBe('reviewing');
});

test('after a pause removes the first visit, the first resumed visit completes the request', async () => {
  await owner.post(`${seriesPath}/pause`, { fromDate: '2027-03-01' });
  await owner.post(`${seriesPath}/resume`, { fromDate: '2027-04-01' });
  const [resumedVisit] = await listVisits(owner);

  await owner.post(`/work-orders/${resumedVisit.id}/complete`);

  expect(await getStatus()).toBe('completed');
});
