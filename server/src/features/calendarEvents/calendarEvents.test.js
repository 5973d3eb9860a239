import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCalendarEvent } from '../../../test/calendarFixtures.js';
import { createEmployee, createOwner } from '../../../test/fixtures.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

async function createSeries(fields) {
  const app = createTestApp();
  const owner = await createOwner(app, { timeZone: 'America/New_York' });
  const series = await createCalendarEvent(owner, { repeat: 'weekly', ...fields });
  return { app, owner, series, path: `/calendar-events/${series.id}` };
}

describe('access', () => {
  test('an employee reads an event', async () => {
    const { owner, series, path } = await createSeries();

    expect(await (await createEmployee(owner)).get(path)).toEqual(series);
  });

  test.each([
    ['PATCH', ''],
    ['DELETE', ''],
    ['PATCH', '/occurrences/2027-03-08'],
    ['DELETE', '/occurrences/2027-03-08'],
  ])('an employee cannot %s /calendar-events/{id}%s', async (method, suffix) => {
    const { owner, path } = await createSeries();

    expectApiError(await (await createEmployee(owner)).send(method, path + suffix, {}), 403, 'forbidden');
  });

  test("another company's event is not found", async () => {
    const { app, path } = await createSeries();

    expectApiError(await (await createOwner(app)).send('DELETE', path), 404, 'not_found');
  });
});

test.each([
  ['end', '2027-03-01T14:00:00Z'],
  ['repeatUntil', '2027-02-28'],
  ['repeat', 'daily'],
  ['memberIds', [randomUUID()]],
])('an invalid %s is refused', async (field, value) => {
  const { owner, path } = await createSeries();

  const response = await owner.send('PATCH', path, { [field]: value });

  expect(Object.keys(response.body.error.fields)).toEqual([field]);
});

describe('part of a series', () => {
  test('changing one occurrence makes it a separate event', async () => {
    const { owner, path } = await createSeries();

    const event = await owner.patch(`${path}/occurrences/2027-03-15`, { title: 'Ladder training' });

    expect(event).toMatchObject({ title: 'Ladder training', repeat: 'none', start: '2027-03-15T13:00:00.000Z' });
    expect(await owner.get(path)).toMatchObject({ title: 'Safety meeting', excludedDates: ['2027-03-15'] });
  });

  test('changing the following occurrences starts a series that keeps their exclusions', async () => {
    const { owner, path } = await createSeries({ repeatUntil: '2027-06-01' });
    await owner.delete(`${path}/occurrences/2027-03-22`);

    const event = await owner.patch(`${path}/occurrences/2027-03-15?scope=following`, { title: 'Toolbox talk' });

    expect(event).toMatchObject({ repeat: 'weekly', repeatUntil: '2027-06-01', excludedDates: ['2027-03-22'] });
    expect((await owner.get(path)).repeatUntil).toBe('2027-03-14');
  });

  test('a series on the 31st that is split on February 28 returns to March 31', async () => {
    const interval = { start: '2027-01-31T14:00:00Z', end: '2027-01-31T15:00:00Z' };
    const { owner, path } = await createSeries({ repeat: 'monthly', ...interval });

    const { id } = await owner.patch(`${path}/occurrences/2027-02-28?scope=following`, { title: 'Inventory' });

    expect((await owner.patch(`/calendar-events/${id}/occurrences/2027-03-31`, {})).start).toBe(
      '2027-03-31T13:00:00.000Z',
    );
  });

  test('deleting every remaining occurrence deletes the series', async () => {
    const { owner, path } = await createSeries();
    await owner.delete(`${path}/occurrences/2027-03-01`);

    await owner.delete(`${path}/occurrences/2027-03-08?scope=following`);

    expectApiError(await owner.send('GET', path), 404, 'not_found');
  });

  test('an edit does not restore a deleted occurrence', async () => {
    const { owner, path } = await createSeries();
    await owner.delete(`${path}/occurrences/2027-03-08`);

    expectApiError(await owner.send('PATCH', `${path}/occurrences/2027-03-08`, { title: 'Late' }), 404, 'not_found');
  });

  test('a refused edit leaves the occurrence in the series', async () => {
    const { owner, series, path } = await createSeries();

    await owner.send('PATCH', `${path}/occurrences/2027-03-08`, { end: '2027-03-01T00:00:00Z' });

    expect(await owner.get(path)).toEqual(series);
  });
});

describe('older events', () => {
  async function createHistory() {
    const interval = { start: '2026-06-01T14:00:00Z', end: '2026-06-01T15:00:00Z' };
    const { owner } = await createSeries({ title: 'Running', ...interval });
    await createCalendarEvent(owner, { title: 'Ended', repeat: 'weekly', repeatUntil: '2026-08-03', ...interval });
    await createCalendarEvent(owner, { title: 'Single', ...interval });
    return owner;
  }

  const listTitles = (events) => events.map((event) => event.title).sort();

  test('the working set has only the running series', async () => {
    const owner = await createHistory();

    expect(listTitles((await owner.get('/sync')).records.calendarEvents)).toEqual(['Running']);
  });

  test('a range lists the series that reach it', async () => {
    const owner = await createHistory();

    const { items } = await owner.get(
      '/calendar-events?endsAfter=2026-08-03T04:00:00Z&startsBefore=2026-08-04T04:00:00Z',
    );

    expect(listTitles(items)).toEqual(['Ended', 'Running']);
  });
});

test('editing an occurrence that ends after the last supported year is refused', async () => {
  const { owner, path } = await createSeries({ start: '2200-12-24T23:00:00Z', end: '2200-12-25T01:00:00Z' });

  const response = await owner.send('PATCH', `${path}/occurrences/2200-12-31`, { title: 'Inventory' });

  expectApiError(response, 422, 'invalid_input');
  expect(Object.keys(response.body.error.fields)).toEqual(['end']);
});
