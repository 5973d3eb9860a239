import { buildScheduleSnapshot, listScheduleChanges } from './scheduleChanges';

function buildWorkOrdersById(date) {
  const interval = { start: `${date}T08:00:00.000Z`, end: `${date}T10:00:00.000Z` };
  return new Map([['mowing', { id: 'mowing', status: 'scheduled', leadId: 'luis', helperIds: [], ...interval }]]);
}

test.each([
  ['moved to today is marked as moved', '2027-03-02', ['moved']],
  ['left unchanged is not listed', '2027-03-01', []],
])("yesterday's work order that was %s", (description, date, expectedTypes) => {
  const snapshot = buildScheduleSnapshot(buildWorkOrdersById('2027-03-01'), 'luis', '2027-03-01T00:00:00.000Z');

  const changes = listScheduleChanges(snapshot, buildWorkOrdersById(date), 'luis', '2027-03-02T00:00:00.000Z');

  expect(changes.map((change) => change.type)).toEqual(expectedTypes);
});
