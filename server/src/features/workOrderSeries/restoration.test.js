import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createClockActionSender, createEmployee, createOwner } from '../../../test/fixtures.js';
import { sendUpload } from '../../../test/mediaFixtures.js';
import {
  addChecklistItems,
  addMaterial,
  buildSignature,
  CHECKED_AT,
  createValveItem,
} from '../../../test/proofOfWorkFixtures.js';
import { createSeries, listVisitDays, listVisits } from '../../../test/seriesFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

async function createCrewSeries() {
  const owner = await createOwner(createTestApp());
  const lead = await createEmployee(owner);
  const series = await createSeries(owner, { leadId: lead.member.id });
  const [visit] = await listVisits(owner);
  const endSeries = () => owner.post(`/work-order-series/${series.id}/end`, { fromDate: '2027-03-01' });
  return { owner, lead, visit, endSeries };
}

test('a visit that was worked offline while its series was ended keeps its hours, and can be billed', async () => {
  const { owner, lead, visit, endSeries } = await createCrewSeries();
  const sendClockAction = createClockActionSender(lead, visit.id);
  await endSeries();

  await sendClockAction('clock_in', '08:00');
  const { body: timeEntry } = await sendClockAction('clock_out', '09:00');
  await lead.post(`/work-orders/${visit.id}/complete`);

  const { invoices } = await owner.get('/invoice-batches/preview?firstDate=2027-03-01&lastDate=2027-03-31');
  expect(timeEntry).toMatchObject({ entryType: 'job', workOrderId: visit.id });
  expect(invoices).toMatchObject([{ workOrderIds: [visit.id], total: '45.00' }]);
});

test("a photo restores the visit to the crew's phones, with its client, notes and event", async () => {
  const { owner, lead, visit, endSeries } = await createCrewSeries();
  const note = await owner.post(`/work-orders/${visit.id}/notes`, { text: 'Bring the edger.' });
  await endSeries();
  const replica = createSyncReplica(lead);
  await replica.pull();

  await sendUpload(lead, { ownerType: 'workOrder', ownerId: visit.id });

  const { workOrders, clients, workOrderNotes, calendarEvents } = await replica.pull();
  const ids = [workOrders, clients, workOrderNotes, calendarEvents].flatMap(Object.keys);
  expect(ids).toEqual([visit.id, visit.clientId, note.id, visit.id]);
});

test.each([
  ['a completion', ({ lead, visit }) => lead.post(`/work-orders/${visit.id}/complete`)],
  ['a material', async ({ owner, lead, visit }) => addMaterial(lead, visit, await createValveItem(owner))],
  ['a note', ({ lead, visit }) => lead.post(`/work-orders/${visit.id}/notes`, { text: 'The gate is broken.' })],
  ['a message', ({ lead, visit }) => lead.post('/messages', { threadId: visit.id, text: 'The gate is broken.' })],
  ['a new checklist item', ({ lead, visit }) => addChecklistItems(lead, visit, ['Mow'])],
  ['a signature', ({ lead, visit }) => lead.post('/signatures', buildSignature(visit))],
])('%s restores the visit without a clock-in', async (description, sendWork) => {
  const crewSeries = await createCrewSeries();
  await crewSeries.endSeries();

  await sendWork(crewSeries);

  expect(await listVisitDays(crewSeries.owner)).toEqual(['03-01']);
});

test('a checked checklist item restores the visit without a clock-in', async () => {
  const { owner, lead, visit, endSeries } = await createCrewSeries();
  const [item] = await addChecklistItems(owner, visit, ['Mow']);
  await endSeries();

  await lead.patch(`/checklist-items/${item.id}`, { checkedAt: CHECKED_AT });

  expect(await listVisitDays(owner)).toEqual(['03-01']);
});

test("a restored visit's thread returns to the crew's phones, with its read markers", async () => {
  const { owner, lead, visit, endSeries } = await createCrewSeries();
  const message = await owner.post('/messages', { threadId: visit.id, text: 'Bring the edger.' });
  const readMarker = await lead.post('/read-markers', { threadId: visit.id, lastReadSequence: message.sequence });
  await endSeries();
  const replica = createSyncReplica(lead);
  await replica.pull();

  await createClockActionSender(lead, visit.id)('clock_in', '08:00');

  const { messages, readMarkers } = await replica.pull();
  expect([messages, readMarkers].flatMap(Object.values)).toEqual([message, readMarker]);
});

test('a photo whose message arrived before the series was ended restores the visit', async () => {
  const { owner, lead, visit, endSeries } = await createCrewSeries();
  const photoId = randomUUID();
  const message = await lead.post('/messages', { threadId: visit.id, photoIds: [photoId] });
  await endSeries();

  await sendUpload(lead, { id: photoId, ownerType: 'message', ownerId: message.id });

  expect((await owner.get(`/messages?threadId=${visit.id}`)).items).toMatchObject([{ photoIds: [photoId] }]);
});

test('a visit whose thread has a photo is not removed', async () => {
  const { owner, lead, visit, endSeries } = await createCrewSeries();
  const message = await lead.post('/messages', { threadId: visit.id, text: 'The gate is broken.' });
  await sendUpload(lead, { ownerType: 'message', ownerId: message.id });

  await endSeries();

  expect(await listVisitDays(owner)).toEqual(['03-01']);
});

test('a visit that an admin deleted is not restored', async () => {
  const { owner, lead, visit } = await createCrewSeries();
  await owner.delete(`/work-orders/${visit.id}`);

  expectApiError(await createClockActionSender(lead, visit.id)('clock_in', '08:00'), 404, 'not_found');
});

test.each([
  [
    'member was taken off the crew',
    ({ owner, visit }) => owner.patch(`/work-orders/${visit.id}`, { leadId: owner.member.id }),
  ],
  ['member is deactivated', ({ owner, lead }) => owner.patch(`/members/${lead.member.id}`, { active: false })],
])('a clock-in restores nothing when the %s', async (description, removeAccess) => {
  const crewSeries = await createCrewSeries();
  const { owner, lead, visit, endSeries } = crewSeries;
  await removeAccess(crewSeries);
  await endSeries();

  await createClockActionSender(lead, visit.id)('clock_in', '08:00');

  expect(await listVisitDays(owner)).toEqual([]);
});

test("hours on a deleted client's visit go to review", async () => {
  const { owner, lead, visit, endSeries } = await createCrewSeries();
  await endSeries();
  await owner.delete(`/clients/${visit.clientId}`);

  await createClockActionSender(lead, visit.id)('clock_in', '08:00');

  expect((await owner.get('/time-entry-reviews')).items).toMatchObject([{ memberId: lead.member.id }]);
});
