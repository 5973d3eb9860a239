// Fixtures use only the public API, so the app's flow tests share them.
import { randomUUID } from 'node:crypto';
import { signInAs, signUpEmployee, signUpOwner } from '../dev/apiSession.js';

export const SITE_LOCATION = { lat: 45.5202, lng: -122.6742, accuracy: 8 };

export const COMPANY_FIELDS = {
  name: 'Cedar Lawn & Garden',
  trades: ['Landscaping'],
  city: 'Portland',
  country: 'US',
  timeZone: 'UTC',
  currency: 'USD',
};

export function createEmail(localPart = 'sam.baker') {
  return `${localPart}@${randomUUID()}.example`;
}

export function createUser({ fetchPath }) {
  return signInAs(fetchPath, createEmail());
}

export function createOwner({ fetchPath }, companyFields) {
  return signUpOwner(fetchPath, createEmail('maya.ortiz'), { ...COMPANY_FIELDS, ...companyFields });
}

export function createEmployee(owner, memberFields) {
  return signUpEmployee(owner, createEmail(), { name: 'Tam Nguyen', hourlyRate: '20.00', ...memberFields });
}

export async function createAdmin(owner) {
  const session = await createEmployee(owner, { name: 'Alex Kim' });
  return { ...session, member: await owner.patch(`/members/${session.member.id}`, { role: 'admin' }) };
}

export function createClient(owner, fields) {
  return owner.post('/clients', { name: 'Harbor Dental', phone: '503-555-0123', address: '418 Alder St', ...fields });
}

export async function createWorkOrder(owner, fields = {}) {
  return owner.post('/work-orders', {
    title: 'Irrigation repair',
    clientId: fields.clientId ?? (await createClient(owner)).id,
    leadId: owner.member.id,
    start: '2027-03-01T08:00:00Z',
    end: '2027-03-01T12:00:00Z',
    ...fields,
  });
}

/** Creates a company with one work order, its lead and a helper. */
export async function createCrew(server, companyFields) {
  const owner = await createOwner(server, companyFields);
  const lead = await createEmployee(owner, { name: 'Luis Reyes' });
  const helper = await createEmployee(owner, { name: 'Dana Cole' });
  const workOrder = await createWorkOrder(owner, { leadId: lead.member.id, helperIds: [helper.member.id] });
  return { owner, lead, helper, workOrder };
}

/** Returns `send(type, time, fields)` for one time entry. `time` is HH:mm on 2027-03-01 in UTC, or an instant. */
export function createClockActionSender(session, workOrderId, timeEntryId = randomUUID()) {
  return (type, time, fields, headers) => {
    const occurredAt = time.includes('T') ? time : `2027-03-01T${time}:00Z`;
    const action = { type, timeEntryId, workOrderId, occurredAt, location: SITE_LOCATION, ...fields };
    return session.send('POST', '/clock-actions', action, headers);
  };
}

export function runConcurrently(count, callback) {
  return Promise.all(Array.from({ length: count }, (_, index) => callback(index)));
}
