import { subHours } from 'date-fns/subHours';
import { buildNewTimeEntry, getInitialValues, timeEntryFormSchema } from './timeEntryForm';

function getClosingValues(hoursSinceClockIn) {
  const clockIn = subHours(new Date(), hoursSinceClockIn).toISOString();
  const timeEntry = { memberId: 'dana', entryType: 'shop', workOrderId: null, clockIn, clockOut: null, breaks: [] };
  return getInitialValues(timeEntry, { closesEntry: true });
}

test('a forgotten entry cannot be closed until its end time is chosen', async () => {
  await expect(timeEntryFormSchema.validate(getClosingValues(26))).rejects.toMatchObject({ path: 'clockOut' });
});

test('a forgotten entry needs no typed reason', () => {
  const values = { ...getClosingValues(26), clockOut: subHours(new Date(), 18).toISOString() };

  expect(timeEntryFormSchema.isValidSync(values)).toBe(true);
});

test('a recent entry can be closed at its default end time', () => {
  expect(timeEntryFormSchema.isValidSync({ ...getClosingValues(3), reason: 'Phone battery ran out' })).toBe(true);
});

test('a new entry on a work order of several days defaults to one workday', () => {
  const workOrder = { id: 'patio', start: '2027-03-01T09:00:00.000Z', end: '2027-03-03T12:00:00.000Z' };

  expect(buildNewTimeEntry({ workOrder, date: '2027-03-01' }, 'UTC')).toMatchObject({
    clockIn: '2027-03-01T08:00:00.000Z',
    clockOut: '2027-03-01T16:00:00.000Z',
  });
});
