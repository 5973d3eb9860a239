import { randomInt } from 'node:crypto';
import { createApiSession } from '../dev/apiSession.js';
import { buildPortalForm } from '../dev/forms.js';

/** The limit per phone spans companies, and tests share a database, so each test needs its own number. */
export function createPhoneNumber() {
  return `+1503${randomInt(2_000_000, 10_000_000)}`;
}

export function buildRequestFields(fields) {
  return {
    name: 'Jordan Whitfield',
    phone: createPhoneNumber(),
    address: '92 Orchard Ln',
    details: 'Sprinkler is leaking. It floods the driveway.',
    ...fields,
  };
}

/** Returns an API session with no token, on the server of `owner`. */
export function createVisitor(owner) {
  return createApiSession(owner.fetchPath);
}

export function sendPortalRequest(owner, fields, photos) {
  const form = buildPortalForm({ companySlug: owner.company.slug, ...buildRequestFields(fields) }, photos);
  return createVisitor(owner).send('POST', '/portal/requests', form);
}

/** Submits a request through the portal, and returns it as the office sees it. */
export async function createPortalRequest(owner, fields, photos) {
  const { body } = await sendPortalRequest(owner, fields, photos);
  return owner.get(`/requests/${body.id}`);
}

export function sendReview(owner, fields) {
  const review = { companySlug: owner.company.slug, stars: 5, text: 'On time and tidy.', authorName: 'Anika B.' };
  return createVisitor(owner).send('POST', '/portal/reviews', { ...review, ...fields });
}
