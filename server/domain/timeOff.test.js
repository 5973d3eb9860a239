import { expect, test } from 'vitest';
import { findConflictingWorkOrders } from './timeOff.js';

const request = { memberId: 'dana', start: '2027-03-08', end: '2027-03-09' };
const workOrder = {
  status: 'scheduled',
  leadId: 'luis',
  helperIds: ['dana'],
  start: '2027-03-08T14:00:00.000Z',
  end: '2027-03-08T16:00:00.000Z',
};

test.each([
  ['on which the member helps', {}, 1],
  [
    'on the last evening, which is the next day in UTC',
    { start: '2027-03-10T02:00:00.000Z', end: '2027-03-10T03:00:00.000Z' },
    1,
  ],
  ['that ends at the midnight before', { start: '2027-03-08T01:00:00.000Z', end: '2027-03-08T05:00:00.000Z' }, 0],
  ['of another crew', { helperIds: [] }, 0],
  ['that is cancelled', { status: 'cancelled' }, 0],
])('conflicts with a work order %s', (description, fields, expectedCount) => {
  const conflicts = findConflictingWorkOrders(request, [{ ...workOrder, ...fields }], 'America/New_York');

  expect(conflicts).toHaveLength(expectedCount);
});
