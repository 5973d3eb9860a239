import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createEmployee, createOwner } from '../../../test/fixtures.js';
import { createSeries, listVisits } from '../../../test/seriesFixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

let owner;
let edit;

// The series has visits on March 1, 8 and 15.
beforeEach(async () => {
  owner = await createOwner(createTestApp());
  const { member } = await createEmployee(owner);
  const series = await createSeries(owner, { repeatUntil: '2027-03-15' });
  edit = { id: series.id, fromDate: '2027-03-08', leadId: member.id, helperIds: [] };
});

const sendReassignment = (...items) => owner.send('POST', '/work-order-series/reassign', { items });
const listLeadIds = async () => (await listVisits(owner)).map((visit) => visit.leadId);

test('the series and its visits from fromDate on get the new crew', async () => {
  await sendReassignment(edit);

  expect((await owner.get(`/work-order-series/${edit.id}`)).leadId).toBe(edit.leadId);
  expect(await listLeadIds()).toEqual([owner.member.id, edit.leadId, edit.leadId]);
});

test('a done visit keeps its crew', async () => {
  await owner.post(`/work-orders/${(await listVisits(owner))[1].id}/complete`);

  await sendReassignment(edit);

  expect(await listLeadIds()).toEqual([owner.member.id, owner.member.id, edit.leadId]);
});

test('a missing series is left out', async () => {
  const { body } = await sendReassignment({ ...edit, id: randomUUID() }, edit);

  expect(body).toEqual({ updatedIds: [edit.id] });
});

test('a deactivated member cannot be added', async () => {
  await owner.patch(`/members/${edit.leadId}`, { active: false });

  expectApiError(await sendReassignment(edit), 422, 'member_unavailable');
});
