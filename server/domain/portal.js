import { formatTotalRows } from './financialDocs.js';

/** Returns the line under a company's name: its trades and city. */
export function describeCompany({ trades, city }) {
  return [trades.join(', '), city].filter(Boolean).join(' · ');
}

/** `t` translates the portal's texts. */
export function describeRating({ averageStars, reviewCount }, t) {
  return [averageStars?.toFixed(1), t('reviews.count', { count: reviewCount })].filter(Boolean).join(' · ');
}

const DOCUMENT_TONES = { sent: 'warning', accepted: 'success', paid: 'success', declined: 'neutral', void: 'neutral' };

/** Returns what a client reads above the lines of an estimate or invoice. */
export function summarizeDocument(portalDoc, t, formatter) {
  const { formatDate, formatInstantDate } = formatter;
  const { type, status, dueDate, answeredBy, answeredAt } = portalDoc;
  const details = [
    { label: t('document.client'), value: portalDoc.clientName },
    { label: t('fields.address'), value: portalDoc.address },
    { label: t('document.issueDate'), value: formatDate(portalDoc.issueDate) },
    { label: t('document.dueDate'), value: dueDate && formatDate(dueDate) },
  ];
  const statusKey = status === 'sent' && portalDoc.payments.length > 0 ? 'partlyPaid' : status;
  return {
    badge: { tone: DOCUMENT_TONES[status], label: t(`document.statuses.${statusKey}`, { context: type }) },
    finalTotal: formatTotalRows(portalDoc, (key) => t(`document.totals.${key}`), formatter).at(-1),
    details: details.filter(({ value }) => value),
    answerText: answeredBy && t(`answer.${status}`, { name: answeredBy, date: formatInstantDate(answeredAt) }),
  };
}

export function isAwaitingAnswer({ type, status }) {
  return type === 'estimate' && status === 'sent';
}
