import { findNextWorkOrder } from './dailySchedule';

const WORK_ORDERS = ['08:00', '10:00', '13:00'].map((time) => ({
  id: time,
  status: 'scheduled',
  start: `2027-03-01T${time}:00.000Z`,
}));
const [FIRST, SECOND, THIRD] = WORK_ORDERS;

test('a later work order precedes a skipped one', () => {
  expect(findNextWorkOrder(WORK_ORDERS, () => false, SECOND)).toBe(THIRD);
});

test('a skipped work order follows the last one', () => {
  expect(findNextWorkOrder(WORK_ORDERS, (workOrder) => workOrder === FIRST, THIRD)).toBe(SECOND);
});
