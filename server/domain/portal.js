/** Returns the line under a company's name: its trades and city. */
export function describeCompany({ trades, city }) {
  return [trades.join(', '), city].filter(Boolean).join(' · ');
}

/** `t` translates the portal's texts. */
export function describeRating({ averageStars, reviewCount }, t) {
  return [averageStars?.toFixed(1), t('reviews.count', { count: reviewCount })].filter(Boolean).join(' · ');
}

const DOCUMENT_TONES = { sent: 'warning', accepted: 'success', paid: 'success', declined: 'neutral', void: 'neutral' };

/** Returns the status of an estimate or invoice as its client reads it. */
export function getDocumentBadge({ type, status }, t) {
  return { tone: DOCUMENT_TONES[status], label: t(`document.statuses.${status}`, { context: type }) };
}

export function isAwaitingAnswer({ type, status }) {
  return type === 'estimate' && status === 'sent';
}
