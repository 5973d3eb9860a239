import { createWorkOrder } from './fixtures.js';

/** Creates a series from a new work order. By default it is weekly from 08:00 UTC on Monday 2027-03-01, at 45.00. */
export async function createSeries(owner, { repeat = 'weekly', repeatUntil, ...workOrderFields } = {}) {
  const workOrder = await createWorkOrder(owner, { title: 'Mowing', price: '45.00', ...workOrderFields });
  return owner.post('/work-order-series', { workOrderId: workOrder.id, repeat, repeatUntil });
}

export function buildMorningInterval(date) {
  return { start: `${date}T08:00:00.000Z`, end: `${date}T12:00:00.000Z` };
}

/** Returns the session's work orders, earliest first. */
export async function listVisits(session) {
  return (await session.get('/work-orders?limit=200')).items.reverse();
}

/** Returns the UTC start of each work order as MM-DD. */
export async function listVisitDays(session) {
  return (await listVisits(session)).map((visit) => visit.start.slice(5, 10));
}

export async function createDoneWorkOrder(owner, fields) {
  const { id } = await createWorkOrder(owner, { title: 'Mowing', price: '45.00', ...fields });
  return owner.post(`/work-orders/${id}/complete`);
}
