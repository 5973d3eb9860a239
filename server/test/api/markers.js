import { unzipSync } from 'fflate';
import { extractPageTexts } from '../pdfText.js';
import { ADMINS, CREW_AND_ADMINS, HELPER, HELPER_AND_ADMINS, MEMBERS } from './callers.js';

/** Values that `seedCompany` stores. Amounts stay under 1,000, so formatting does not change their digits. */
export const MARKERS = {
  workOrderPrice: '739.17',
  unitPrice: '648.29',
  sentTotal: '612.43',
  hourlyRate: '173.91',
  grossPay: '347.82',
  priceListDescription: 'marker-supplier-cost',
  adjustmentReason: 'marker-adjustment',
  deductionName: 'marker-deduction',
  timeOffReason: 'marker-time-off',
  timeEntryNote: 'marker-time-entry',
  aiPrompt: 'marker-ai-prompt',
  clientName: 'marker-client-name',
  clientEmail: 'marker-client@example.com',
  workOrderAddress: 'marker-site-address',
  workOrderNotes: 'marker-gate-code',
  crewMessage: 'marker-crew-message',
  companyMessage: 'marker-company-message',
  privateDocumentName: 'marker-private-document',
  hiddenReviewText: 'marker-hidden-review',
  requestDetails: 'marker-request-details',
};

const readersByMarker = {
  hourlyRate: HELPER_AND_ADMINS,
  grossPay: HELPER_AND_ADMINS,
  adjustmentReason: HELPER_AND_ADMINS,
  deductionName: HELPER_AND_ADMINS,
  timeOffReason: HELPER_AND_ADMINS,
  timeEntryNote: HELPER_AND_ADMINS,
  aiPrompt: HELPER,
  clientName: CREW_AND_ADMINS,
  clientEmail: CREW_AND_ADMINS,
  workOrderAddress: CREW_AND_ADMINS,
  workOrderNotes: CREW_AND_ADMINS,
  crewMessage: CREW_AND_ADMINS,
  companyMessage: MEMBERS,
  sessionToken: [],
};

/** Returns `MARKERS` and the secrets that the server generated for `seed`. */
export function getMarkers({ sessions, invite, sentInvoice, sentEstimate, request }) {
  return {
    ...MARKERS,
    inviteCode: invite.inviteCode,
    invoiceToken: sentInvoice.portalToken,
    estimateToken: sentEstimate.portalToken,
    requestToken: request.statusToken,
    sessionToken: sessions.owner.token,
  };
}

/** Returns the names of the markers in `text` that `callerName` may not read. By default only admins may. */
export function findLeakedMarkers(seed, callerName, text, revealedMarkers = []) {
  return Object.entries(getMarkers(seed))
    .filter(([name, value]) => text.includes(value) && !(readersByMarker[name] ?? ADMINS).includes(callerName))
    .map(([name]) => name)
    .filter((name) => !revealedMarkers.includes(name));
}

export async function readResponseText({ headers, body }) {
  const contentType = headers.get('Content-Type');
  if (contentType === 'application/pdf') return String(await extractPageTexts(body));
  if (contentType === 'application/zip') return Buffer.concat(Object.values(unzipSync(body))).toString();
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}
