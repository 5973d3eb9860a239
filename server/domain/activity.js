function listEventTypes(targetType, eventNames) {
  return eventNames.map((eventName) => `${targetType}.${eventName}`);
}

const WRITE_EVENTS = ['created', 'updated', 'deleted'];

const EVENT_TYPES_BY_CATEGORY = {
  requests: listEventTypes('request', [...WRITE_EVENTS, 'opened', 'estimated', 'scheduled', 'completed', 'declined']),
  work_orders: listEventTypes('work_order', [
    ...WRITE_EVENTS,
    'started',
    'note_added',
    'completed',
    'cancelled',
    'reopened',
  ]),
  // Generated visits have their own category, because they would outnumber the changes that people make.
  visits: ['work_order.generated'],
  estimates: listEventTypes('estimate', [...WRITE_EVENTS, 'sent', 'accepted', 'declined', 'scheduled', 'converted']),
  invoices: listEventTypes('invoice', [...WRITE_EVENTS, 'sent', 'voided']),
  payments: listEventTypes('invoice', ['partly_paid', 'paid', 'payment_reversed']),
  time: [
    ...listEventTypes('time_entry', ['created', 'corrected', 'deleted']),
    ...listEventTypes('time_entry_review', ['accepted', 'dismissed', 'reopened']),
  ],
  payroll: [
    ...listEventTypes('paycheck', ['created', 'updated', 'voided']),
    ...listEventTypes('pay_adjustment', ['created', 'deleted']),
    'member.rate_changed',
  ],
  team: listEventTypes('member', [
    'invited',
    'joined',
    'updated',
    'deactivated',
    'reactivated',
    'became_owner',
    'account_deleted',
  ]),
  reviews: listEventTypes('review', ['created', 'hidden', 'shown']),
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
