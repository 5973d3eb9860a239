import { sortWorkOrdersByProximity, sortWorkOrdersOpenFirst } from './workOrders';

const WORK_ORDERS = [
  { id: 'lastMonth', status: 'done', start: '2027-02-01T09:00:00.000Z' },
  { id: 'inSevenWeeks', status: 'scheduled', start: '2027-04-19T09:00:00.000Z' },
  { id: 'yesterday', status: 'done', start: '2027-02-28T09:00:00.000Z' },
  { id: 'nextWeek', status: 'scheduled', start: '2027-03-08T09:00:00.000Z' },
];

const getIds = (workOrders) => workOrders.map(({ id }) => id);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('the work orders nearest to the current time come first', () => {
  expect(getIds(sortWorkOrdersByProximity(WORK_ORDERS))).toEqual([
    'yesterday',
    'nextWeek',
    'lastMonth',
    'inSevenWeeks',
  ]);
});

test('the next open work order comes first, and the latest closed one follows the open ones', () => {
  expect(getIds(sortWorkOrdersOpenFirst(WORK_ORDERS))).toEqual(['nextWeek', 'inSevenWeeks', 'yesterday', 'lastMonth']);
});
