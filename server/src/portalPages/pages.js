import { normalizePhoneNumber } from '@truckside/domain/phoneNumbers';
import { getCompanyPath, getDocumentPath, getRequestStatusPath } from '@truckside/domain/portalLinks';
import { z } from 'zod';
import { getCompanyProfile, loadPortalBySlug, searchCompanies } from '../features/portal/companies.js';
import { answerEstimate, getPortalDoc, loadPortalByDocumentToken } from '../features/portal/documents.js';
import { getPortalRequest, submitRequest } from '../features/portal/requests.js';
import { submitReview } from '../features/portal/reviews.js';
import {
  answerFieldsSchema,
  companySearchQuerySchema,
  portalRequestFieldsSchema,
  portalReviewFieldsSchema,
  REQUEST_PHOTO_LIMITS,
  reviewPageQuerySchema,
} from '../features/portal/schemas.js';
import { parseInput } from '../validation.js';
import { renderCompanyPage } from './views/companyPage.js';
import { renderDocumentPage } from './views/documentPage.js';
import { renderRequestStatusPage } from './views/requestStatusPage.js';
import { renderReviewPage } from './views/reviewPage.js';
import { renderSearchPage } from './views/searchPage.js';

const answerFormSchema = answerFieldsSchema.extend({ status: z.enum(['accepted', 'declined']) });

async function loadSearch(context, { query }) {
  const search = parseInput(companySearchQuerySchema, query);
  return { query: search.query, results: search.query ? await searchCompanies(context, search) : undefined };
}

async function loadCompany(context, { key, query }) {
  const profile = await getCompanyProfile(context, key, parseInput(reviewPageQuerySchema, query));
  return { profile, source: query.source === 'qr' ? 'qr' : undefined };
}

async function submitRequestForm(context, { profile, source }, { fields, files }) {
  // The service checks the phone too, but only the schema can report it together with the other fields.
  const phone = portalRequestFieldsSchema.shape.phone.refine((text) => normalizePhoneNumber(text, profile.country));
  const input = { ...fields, id: fields.submissionId, companySlug: profile.slug, source };
  const request = await submitRequest(context, parseInput(portalRequestFieldsSchema.extend({ phone }), input), files);
  return { path: getRequestStatusPath(request.statusToken) };
}

async function submitReviewForm(context, { company, portalToken }, { fields }) {
  const input = {
    ...fields,
    id: fields.submissionId,
    stars: Number(fields.stars),
    companySlug: company.slug,
    portalToken,
  };
  await submitReview(context, parseInput(portalReviewFieldsSchema, input));
  return { path: getCompanyPath(company.slug), fragment: '#review-posted' };
}

async function submitAnswerForm(context, { portalToken }, { fields }) {
  await answerEstimate(
    context,
    portalToken,
    parseInput(answerFormSchema, { ...fields, version: Number(fields.version) }),
  );
  return { path: getDocumentPath(portalToken) };
}

/** @type {import('./app.js').Page[]} */
export const portalPages = [
  { path: '/', load: loadSearch, render: renderSearchPage },
  {
    path: '/c/:key',
    load: loadCompany,
    render: renderCompanyPage,
    fileLimits: REQUEST_PHOTO_LIMITS,
    submit: submitRequestForm,
  },
  {
    path: '/c/:key/review',
    load: (context, { key }) => loadPortalBySlug(context, key),
    render: renderReviewPage,
    submit: submitReviewForm,
  },
  {
    path: '/r/:key',
    isPrivate: true,
    load: (context, { key }) => getPortalRequest(context, key),
    render: renderRequestStatusPage,
  },
  {
    path: '/d/:key',
    isPrivate: true,
    load: async (context, { key }) => ({ portalDoc: await getPortalDoc(context, key), portalToken: key }),
    render: renderDocumentPage,
    submit: submitAnswerForm,
  },
  {
    path: '/d/:key/review',
    isPrivate: true,
    load: async (context, { key }) => ({ ...(await loadPortalByDocumentToken(context, key)), portalToken: key }),
    render: renderReviewPage,
    submit: submitReviewForm,
  },
];
