import { buildRequestFields } from '../../portalFixtures.js';
import { EVERYONE } from '../callers.js';
import { NEW_ID } from '../operations.js';

const REQUEST_FIELDS = buildRequestFields();
const ESTIMATE_MARKERS = ['sentTotal', 'clientName', 'estimateToken'];
const REVIEW_FIELDS = { stars: 5, text: 'On time and tidy.', authorName: 'Anika B.' };

export function buildPortalCases({ company, request, sentEstimate, sentInvoice, jpegBytes }) {
  const companySlug = company.slug;
  const estimateLink = {
    callers: EVERYONE,
    params: { token: sentEstimate.portalToken },
    revealedMarkers: ESTIMATE_MARKERS,
  };
  const answer = { name: 'Anika B.', version: sentEstimate.version };
  return {
    searchPortalCompanies: { callers: EVERYONE, query: { query: 'Cedar' } },
    getPortalCompany: { callers: EVERYONE, params: { slug: companySlug } },
    submitPortalRequest: { callers: EVERYONE, body: { ...REQUEST_FIELDS, companySlug, photos: jpegBytes } },
    getPortalRequest: { callers: EVERYONE, params: { token: request.statusToken }, revealedMarkers: ['requestToken'] },
    submitPortalReview: {
      callers: EVERYONE,
      body: { ...REVIEW_FIELDS, companySlug, portalToken: sentInvoice.portalToken },
    },
    getPortalDoc: estimateLink,
    downloadPortalDocPdf: estimateLink,
    acceptPortalEstimate: { ...estimateLink, body: answer },
    declinePortalEstimate: { ...estimateLink, body: answer },
  };
}

/** Returns a valid request for each web page, keyed by the page's path. `body` fills the page's form. */
export function buildPageCases({ company, request, sentEstimate, sentInvoice, jpegBytes }) {
  const submissionId = NEW_ID;
  const review = { ...REVIEW_FIELDS, submissionId };
  return {
    '/': { query: { query: 'Cedar', cursor: '', limit: 10 } },
    '/c/{key}': {
      params: { key: company.slug },
      query: { source: 'qr', cursor: '', limit: 10 },
      body: { ...REQUEST_FIELDS, submissionId, photos: jpegBytes },
    },
    '/c/{key}/review': { params: { key: company.slug }, body: review },
    '/r/{key}': { params: { key: request.statusToken }, revealedMarkers: ['requestToken'] },
    '/d/{key}': {
      params: { key: sentEstimate.portalToken },
      body: { name: 'Anika B.', status: 'accepted', version: sentEstimate.version },
      revealedMarkers: ESTIMATE_MARKERS,
    },
    '/d/{key}/review': { params: { key: sentInvoice.portalToken }, body: review, revealedMarkers: ['invoiceToken'] },
  };
}
