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

test('closing an entry keeps the reason and the previous values', async () => {
  const { owner, path } = await createOpenTimeEntry();

  const timeEntry = await owner.post(`${path}/close`, { clockOut: '2027-03-01T12:00:00Z', reason: 'Left at noon' });

  expect(timeEntry).toMatchObject({
    workedHours: '4.00',
    flags: ['corrected'],
    corrections: [{ correctedBy: owner.member.id, reason: 'Left at noon', previous: { clockOut: null } }],
  });
});

test('an entry cannot be closed before its clock-in', async () => {
  const { owner, path } = await createOpenTimeEntry();

  const response = await owner.send('POST', `${path}/close`, { clockOut: '2027-03-01T07:00:00Z', reason: 'Typo' });

  expectApiError(response, 409, 'action_out_of_order');
});

test('an entry cannot be closed at a future time', async () => {
  const { owner, path } = await createOpenTimeEntry();

  const response = await owner.send('POST', `${path}/close`, { clockOut: '2027-03-02T12:00:00Z', reason: 'Typo' });

  expect([response.status, Object.keys(response.body.error.fields)]).toEqual([422, ['clockOut']]);
});
