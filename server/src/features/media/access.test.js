import { describe, expect, test } from 'vitest';
import { createApiSession } from '../../../dev/apiSession.js';
import { createClockActionSender, createCrew, createEmployee, createOwner } from '../../../test/fixtures.js';
import { getStorageUsedBytes, sendUpload } from '../../../test/mediaFixtures.js';
import { createSyncReplica } from '../../../test/syncReplica.js';
import { createTestApp, expectApiError } from '../../../test/testApp.js';

async function createWorkOrderPhoto() {
  const app = createTestApp();
  const crew = await createCrew(app);
  const target = { ownerType: 'workOrder', ownerId: crew.workOrder.id };
  const { body: photo } = await sendUpload(crew.lead, target);
  return { ...crew, app, target, photo, photoPath: `/media/${photo.id}` };
}

async function createTimeEntryTarget(session, workOrder) {
  const { body } = await createClockActionSender(session, workOrder.id)('clock_in', '08:00');
  return { ownerType: 'timeEntry', ownerId: body.id };
}

describe("a work order's photo", () => {
  test('is served to its crew', async () => {
    const { helper, photo, photoPath } = await createWorkOrderPhoto();

    const { headers, body } = await helper.send('GET', photoPath);

    expect([headers.get('Content-Type'), body.length]).toEqual(['image/jpeg', photo.sizeBytes]);
  });

  test('is not served without a session', async () => {
    const { app, photoPath } = await createWorkOrderPhoto();

    expect((await createApiSession(app.fetchPath).send('GET', photoPath)).status).toBe(401);
  });

  test.each([
    ['an employee outside the crew', ({ owner }) => createEmployee(owner)],
    ["another company's owner", ({ app }) => createOwner(app)],
  ])('does not exist for %s', async (description, createOutsider) => {
    const fixture = await createWorkOrderPhoto();
    const { photoPath, target } = fixture;
    const outsider = await createOutsider(fixture);

    expectApiError(await outsider.send('GET', photoPath), 404, 'not_found');
    expectApiError(await outsider.send('GET', `${photoPath}?size=thumbnail`), 404, 'not_found');
    expectApiError(await outsider.send('DELETE', photoPath), 404, 'not_found');
    expectApiError(await sendUpload(outsider, target), 404, 'not_found');
    expect((await outsider.get(`/media?${new URLSearchParams(target)}`)).items).toEqual([]);
  });

  test('leaves the phone of a member who is taken off the crew', async () => {
    const { owner, helper, workOrder, photo } = await createWorkOrderPhoto();
    const replica = createSyncReplica(helper);
    expect(Object.keys((await replica.pull()).media)).toEqual([photo.id]);

    await owner.patch(`/work-orders/${workOrder.id}`, { helperIds: [] });

    expect((await replica.pull()).media).toBeUndefined();
  });

  test.each([
    ['lead', 200],
    ['owner', 200],
    ['helper', 403],
  ])('that the lead added answers a delete by the %s with %i', async (sessionName, status) => {
    const fixture = await createWorkOrderPhoto();

    expect((await fixture[sessionName].send('DELETE', fixture.photoPath)).status).toBe(status);
  });

  test("that a crewmate moves to After reaches the office's next pull", async () => {
    const { owner, helper, photo, photoPath } = await createWorkOrderPhoto();
    const replica = createSyncReplica(owner);
    await replica.pull();

    await helper.patch(photoPath, { phase: 'after' });

    expect((await replica.pull()).media).toEqual({ [photo.id]: { ...photo, key: undefined, phase: 'after' } });
  });

  test('frees its storage when the work order is deleted', async () => {
    const { owner, workOrder } = await createWorkOrderPhoto();

    await owner.delete(`/work-orders/${workOrder.id}`);

    expect(await getStorageUsedBytes(owner)).toBe(0);
  });

  test('leaves the working set with the work order, and can still be listed', async () => {
    const { app, lead, workOrder, target, photo } = await createWorkOrderPhoto();
    await lead.post(`/work-orders/${workOrder.id}/complete`);

    app.setCurrentTime('2027-05-01T00:00:00Z');

    expect((await createSyncReplica(lead).pull()).media).toBeUndefined();
    expect((await lead.get(`/media?${new URLSearchParams(target)}`)).items).toEqual([photo]);
  });
});

describe("a time entry's photos", () => {
  test('are synced as photoIds, in the order in which they were added', async () => {
    const { owner, helper, workOrder } = await createCrew(createTestApp());
    const target = await createTimeEntryTarget(helper, workOrder);
    const replica = createSyncReplica(owner);
    await replica.pull();

    const later = await sendUpload(helper, { ...target, addedAt: '2027-03-01T10:00:00Z' });
    const earlier = await sendUpload(helper, { ...target, addedAt: '2027-03-01T09:00:00Z' });

    expect((await replica.pull()).timeEntries[target.ownerId].photoIds).toEqual([earlier.body.id, later.body.id]);
  });

  test('cannot be given a phase', async () => {
    const { helper, workOrder } = await createCrew(createTestApp());
    const { body } = await sendUpload(helper, await createTimeEntryTarget(helper, workOrder));

    expectApiError(await helper.send('PATCH', `/media/${body.id}`, { phase: 'after' }), 422, 'invalid_input');
  });

  test('are hidden from the rest of the crew', async () => {
    const { lead, helper, workOrder } = await createCrew(createTestApp());
    const { body } = await sendUpload(helper, await createTimeEntryTarget(helper, workOrder));

    expectApiError(await lead.send('GET', `/media/${body.id}`), 404, 'not_found');
  });
});
