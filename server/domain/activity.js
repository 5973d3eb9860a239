function listTypes(targetType, eventNames) {
  return eventNames.map((eventName) => `${targetType}.${eventName}`);
}

const WRITE_EVENTS = ['created', 'updated', 'deleted'];

const EVENT_TYPES_BY_CATEGORY = {
  requests: listTypes('request', [...WRITE_EVENTS, 'opened', 'estimated', 'scheduled', 'completed', 'declined']),
  work_orders: listTypes('work_order', [
    ...WRITE_EVENTS,
    'started',
    'note_added',
    'completed',
    'cancelled',
    'reopened',
  ]),
  // Generated visits have their own category, because they would outnumber the changes that people make.
  visits: ['work_order.generated'],
  estimates: listTypes('estimate', [...WRITE_EVENTS, 'sent', 'accepted', 'declined', 'scheduled', 'converted']),
  invoices: listTypes('invoice', [...WRITE_EVENTS, 'sent', 'voided']),
  payments: listTypes('invoice', ['partly_paid', 'paid', 'payment_reversed']),
  time: [
    ...listTypes('time_entry', ['created', 'corrected', 'deleted']),
    ...listTypes('time_entry_review', ['accepted', 'dismissed', 'reopened']),
  ],
  payroll: [
    ...listTypes('paycheck', ['created', 'updated', 'voided']),
    ...listTypes('pay_adjustment', ['created', 'deleted']),
    'member.rate_changed',
  ],
  team: listTypes('member', [
    'invited',
    'joined',
    'updated',
    'deactivated',
    'reactivated',
    'became_owner',
    'account_deleted',
  ]),
  reviews: listTypes('review', ['created', 'hidden', 'shown']),
  company: ['company.updated'],
};

export const ACTIVITY_CATEGORIES = Object.keys(EVENT_TYPES_BY_CATEGORY);

/** The server writes no other type, and the app has a text for each. */
export const ACTIVITY_EVENT_TYPES = Object.values(EVENT_TYPES_BY_CATEGORY).flat();

/** The types that a client can cause. Any other event with no `actorId` is the server's own, like a generated visit. */
export const PORTAL_EVENT_TYPES = ['request.created', 'estimate.accepted', 'estimate.declined', 'review.created'];

export function getActivityCategory(type) {
  const category = ACTIVITY_CATEGORIES.find((candidate) => EVENT_TYPES_BY_CATEGORY[candidate].includes(type));
  if (!category) throw new Error(`type "${type}" is not in ACTIVITY_EVENT_TYPES`);
  return category;
}
