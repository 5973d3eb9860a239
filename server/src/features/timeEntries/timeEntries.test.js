import { expect, test } from 'vitest';
import { createClockActionSender, createCrew } from '../../../test/fixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

async function createOpenTimeEntry() {
  const crew = await createCrew(createTestApp());
  const { body } = await createClockActionSender(crew.helper, crew.workOrder.id)('clock_in', '08:00');
  return { ...crew, path: `/time-entries/${body.id}` };
}

test("an employee cannot read a crewmate's entry", async () => {
  const { lead, path } = await createOpenTimeEntry();

  expectApiError(await lead.send('GET', path), 404, 'not_found');
  expect((await lead.get('/time-entries')).items).toEqual([]);
});

test('coordinates are rounded to five decimals', async () => {
  const { helper, workOrder } = await createCrew(createTestApp());
  const location = { lat: 45.433021203429746, lng: -122.47836659179023, accuracy: 16 };

  const { body } = await createClockActionSender(helper, workOrder.id)('clock_in', '08:00', { location });

  expect(body.clockInLoc).toEqual({ lat: 45.43302, lng: -122.47837, accuracy: 16 });
});

const getInstant = (time) => `2027-03-01T${time}:00.000Z`;
const createBreak = (start, end) => ({ start: getInstant(start), end: getInstant(end) });

test('a correction keeps the reason and the previous values', async () => {
  const { owner, path } = await createOpenTimeEntry();
  const changes = {
    clockIn: getInstant('07:00'),
    clockOut: getInstant('12:00'),
    breaks: [createBreak('10:00', '10:30')],
  };

  const timeEntry = await owner.patch(path, { ...changes, reason: 'Left at noon' });

  const previous = { clockIn: getInstant('08:00'), clockOut: null, breaks: [] };
  expect(timeEntry).toMatchObject({
    workedHours: '4.50',
    flags: ['corrected'],
    corrections: [{ correctedBy: owner.member.id, reason: 'Left at noon', previous }],
  });
});

test.each([
  ['reason', { clockOut: getInstant('12:00'), reason: ' ' }],
  ['clockOut', { clockOut: getInstant('07:00') }],
  ['clockOut', { clockOut: '2027-03-02T12:00:00Z' }],
  ['clockOut', { clockOut: getInstant('12:00'), breaks: [createBreak('11:45', '12:15')] }],
  ['breaks.1.start', { breaks: [createBreak('09:00', '10:00'), createBreak('09:30', '10:30')] }],
  ['workOrderId', { entryType: 'shop' }],
  ['workOrderId', { workOrderId: null }],
])('%s is invalid in the correction %j', async (expectedField, changes) => {
  const { owner, path } = await createOpenTimeEntry();

  const response = await owner.send('PATCH', path, { reason: 'Typo', ...changes });

  expect([response.status, Object.keys(response.body.error.fields)]).toEqual([422, [expectedField]]);
});

test('an employee cannot correct their own entry', async () => {
  const { helper, path } = await createOpenTimeEntry();

  expectApiError(await helper.send('PATCH', path, { clockIn: getInstant('05:00'), reason: 'Early' }), 403, 'forbidden');
});

test.each([
  ['06:00', '08:00', 201],
  ['06:00', '08:01', 409],
  ['13:00', '14:00', 409],
])('adding %s to %s beside an entry open since 08:00 returns %i', async (start, end, expectedStatus) => {
  const { owner, helper } = await createOpenTimeEntry();
  const fields = { memberId: helper.member.id, entryType: 'shop', reason: 'Loaded the truck' };

  const response = await owner.send('POST', '/time-entries', {
    ...fields,
    clockIn: getInstant(start),
    clockOut: getInstant(end),
  });

  expect(response.status).toBe(expectedStatus);
});

test('removing a future-dated entry lets the member clock in again', async () => {
  const { owner, helper, workOrder } = await createCrew(createTestApp());
  const sendFutureAction = createClockActionSender(helper, workOrder.id);
  await sendFutureAction('clock_in', '2028-03-01T08:00:00Z');
  const { body: futureEntry } = await sendFutureAction('clock_out', '2028-03-01T12:00:00Z');

  await owner.post(`/time-entries/${futureEntry.id}/remove`, { reason: 'Wrong year on the phone' });

  expect((await createClockActionSender(helper, workOrder.id)('clock_in', '13:00')).status).toBe(200);
});

test('travel neither starts nor locates its work order', async () => {
  const { owner, helper, workOrder } = await createCrew(createTestApp());

  const { body } = await createClockActionSender(helper, workOrder.id)('clock_in', '07:30', { entryType: 'travel' });

  expect(body.entryType).toBe('travel');
  expect(await owner.get(`/work-orders/${workOrder.id}`)).toMatchObject({ status: 'scheduled', lat: null });
});

test('shop time needs no work order', async () => {
  const { helper } = await createCrew(createTestApp());

  const { body } = await createClockActionSender(helper, null)('clock_in', '07:00', { entryType: 'shop' });

  expect(body).toMatchObject({ entryType: 'shop', workOrderId: null });
});

test('the list is filtered by clock-in', async () => {
  const { owner } = await createOpenTimeEntry();

  const fromPage = await owner.get(`/time-entries?clockInFrom=${getInstant('08:00')}`);
  const beforePage = await owner.get(`/time-entries?clockInBefore=${getInstant('08:00')}`);

  expect([fromPage.items.length, beforePage.items.length]).toEqual([1, 0]);
});
