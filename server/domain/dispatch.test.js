import { describe, expect, test } from 'vitest';
import { findNewCrewConflicts, replaceCrewMember } from './dispatch.js';

function buildWorkOrder(id, startTime, endTime, { date = '2027-03-01', ...fields } = {}) {
  const [start, end] = [startTime, endTime].map((time) => `${date}T${time}:00.000Z`);
  return { id, start, end, status: 'scheduled', leadId: 'luis', helperIds: [], ...fields };
}

function findConflicts(proposedWorkOrders, schedule) {
  return findNewCrewConflicts(proposedWorkOrders, { workOrders: [], timeOffRequests: [], ...schedule }, 'UTC');
}

describe('findNewCrewConflicts', () => {
  const proposal = buildWorkOrder('new', '09:00', '11:00');

  test('reports a member who is a helper on an overlapping work order', () => {
    const cause = buildWorkOrder('other', '10:00', '12:00', { leadId: 'dana', helperIds: ['luis'] });

    expect(findConflicts([proposal], { workOrders: [cause] })).toEqual([
      { type: 'doubleBooking', memberId: 'luis', workOrder: proposal, cause },
    ]);
  });

  test.each([
    ['an adjacent work order', buildWorkOrder('other', '11:00', '12:00')],
    ['a cancelled work order', buildWorkOrder('other', '09:00', '11:00', { status: 'cancelled' })],
    ["another crew's work order", buildWorkOrder('other', '09:00', '11:00', { leadId: 'dana' })],
    ['the previous time of the same work order', buildWorkOrder('new', '10:00', '12:00')],
  ])('ignores %s', (description, workOrder) => {
    expect(findConflicts([proposal], { workOrders: [workOrder] })).toEqual([]);
  });

  test.each([
    ['approved', 1],
    ['pending', 0],
  ])('%s time off gives %i conflicts', (status, expectedCount) => {
    const request = { id: 'request', memberId: 'luis', start: '2027-03-01', end: '2027-03-01', status };

    expect(findConflicts([proposal], { timeOffRequests: [request] })).toHaveLength(expectedCount);
  });

  test('reports two proposed work orders that overlap once', () => {
    expect(findConflicts([proposal, { ...proposal, id: 'other' }])).toHaveLength(1);
  });

  test('ignores an overlap that moves with both of its work orders', () => {
    const buildPair = (date) => ['first', 'second'].map((id) => buildWorkOrder(id, '09:00', '11:00', { date }));

    expect(findConflicts(buildPair('2027-03-02'), { workOrders: buildPair('2027-03-01') })).toEqual([]);
  });
});

test('replacing the lead with a helper lists that member once', () => {
  const crew = replaceCrewMember({ leadId: 'luis', helperIds: ['dana', 'tam'] }, 'luis', 'dana');

  expect(crew).toEqual({ leadId: 'dana', helperIds: ['tam'] });
});

test.each([
  ['dana', { leadId: 'luis', helperIds: ['tam'] }],
  ['luis', { leadId: 'dana', helperIds: ['tam'] }],
])('replacing %s with null leaves the rest of the crew', (memberId, expectedCrew) => {
  expect(replaceCrewMember({ leadId: 'luis', helperIds: ['dana', 'tam'] }, memberId, null)).toEqual(expectedCrew);
});

test('replacing the only crew member with null keeps them as the lead', () => {
  expect(replaceCrewMember({ leadId: 'luis', helperIds: [] }, 'luis', null)).toEqual({ leadId: 'luis', helperIds: [] });
});
