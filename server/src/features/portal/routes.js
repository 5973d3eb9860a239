import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { createPdfResponse } from '../../http/pdfResponse.js';
import { createPageSchema, pdfQuerySchema } from '../../http/schemas.js';
import { protectPrivateLink } from '../../middleware/privateLink.js';
import { reviewSchema } from '../reviews/schemas.js';
import { getCompanyProfile, searchCompanies } from './companies.js';
import { answerEstimate, getPortalDoc, renderPortalPdf } from './documents.js';
import { getPortalRequest, submitRequest } from './requests.js';
import { submitReview } from './reviews.js';
import {
  answerFieldsSchema,
  companySearchQuerySchema,
  portalCompanySchema,
  portalDocSchema,
  portalProfileSchema,
  portalRequestFieldsSchema,
  portalRequestSchema,
  portalReviewFieldsSchema,
  REQUEST_PHOTO_LIMITS,
  reviewPageQuerySchema,
  slugParamsSchema,
  submittedRequestSchema,
  tokenParamsSchema,
} from './schemas.js';

const tokenRoute = { access: 'public', middleware: [protectPrivateLink], params: tokenParamsSchema };

function defineAnswerRoute(verb, status) {
  return {
    ...tokenRoute,
    method: 'post',
    path: `/portal/docs/{token}/${verb}`,
    operationId: `${verb}PortalEstimate`,
    summary: `Records that the client ${status} the given version of an estimate`,
    body: answerFieldsSchema,
    response: portalDocSchema,
    handle: (context, { params, body }) => answerEstimate(context, params.token, { ...body, status }),
  };
}

export const portalRoutes = [
  {
    method: 'get',
    path: '/portal/companies',
    operationId: 'searchPortalCompanies',
    summary: 'Searches the companies whose portal is enabled',
    access: 'public',
    query: companySearchQuerySchema,
    response: createPageSchema(portalCompanySchema),
    handle: (context, { query }) => searchCompanies(context, query),
  },
  {
    method: 'get',
    path: '/portal/companies/{slug}',
    operationId: 'getPortalCompany',
    summary: "Returns a company's public profile and a page of its visible reviews",
    access: 'public',
    params: slugParamsSchema,
    query: reviewPageQuerySchema,
    response: portalProfileSchema,
    handle: (context, { params, query }) => getCompanyProfile(context, params.slug, query),
  },
  {
    method: 'post',
    path: '/portal/requests',
    operationId: 'submitPortalRequest',
    summary: "Saves a client's request; without its photos when no storage is available",
    access: 'public',
    body: portalRequestFieldsSchema,
    multipart: REQUEST_PHOTO_LIMITS,
    status: 201,
    response: submittedRequestSchema,
    handle: (context, { body, files }) => submitRequest(context, body, files),
  },
  {
    ...tokenRoute,
    method: 'get',
    path: '/portal/requests/{token}',
    operationId: 'getPortalRequest',
    summary: "Returns a request's status, and none of its content",
    response: portalRequestSchema,
    handle: (context, { params }) => getPortalRequest(context, params.token),
  },
  {
    method: 'post',
    path: '/portal/reviews',
    operationId: 'submitPortalReview',
    summary: 'Publishes a review',
    access: 'public',
    body: portalReviewFieldsSchema,
    status: 201,
    response: reviewSchema,
    handle: (context, { body }) => submitReview(context, body),
  },
  {
    ...tokenRoute,
    method: 'get',
    path: '/portal/docs/{token}',
    operationId: 'getPortalDoc',
    summary: 'Returns a sent estimate or invoice',
    response: portalDocSchema,
    handle: (context, { params }) => getPortalDoc(context, params.token),
  },
  {
    ...tokenRoute,
    method: 'get',
    path: '/portal/docs/{token}/pdf',
    operationId: 'downloadPortalDocPdf',
    summary: 'Returns a sent estimate or invoice as a PDF',
    query: pdfQuerySchema,
    responseType: PDF_MIME_TYPE,
    handle: async (context, { params, query }) =>
      createPdfResponse(await renderPortalPdf(context, params.token, query.language)),
  },
  defineAnswerRoute('accept', 'accepted'),
  defineAnswerRoute('decline', 'declined'),
];
