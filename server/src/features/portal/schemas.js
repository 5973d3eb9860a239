import { z } from '@hono/zod-openapi';
import { MAX_PHOTO_BYTES } from '@truckside/domain/media';
import { MAX_REQUEST_PHOTO_COUNT, PORTAL_REQUEST_SOURCES } from '@truckside/domain/requests';
import {
  addressSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  phoneInputSchema,
  shortTextSchema,
} from '../../http/schemas.js';
import { companySchema } from '../companies/schemas.js';
import { financialDocSchema } from '../financialDocs/schemas.js';
import { invoiceSettingsSchema } from '../invoiceSettings/schemas.js';
import { requestSchema } from '../requests/schemas.js';
import { reviewSchema } from '../reviews/schemas.js';

const PORTAL_PAGE_SIZE = 10;

const submissionIdSchema = idSchema.optional().describe('Repeating a submission with the same id saves it once');

export const slugParamsSchema = z.object({ slug: shortTextSchema });
export const tokenParamsSchema = z.object({ token: shortTextSchema });

export const reviewPageQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(PORTAL_PAGE_SIZE),
});

export const companySearchQuerySchema = pageQuerySchema.extend({
  query: shortTextSchema.default('').describe('Searches the name and city, ignoring case and accents'),
  cursor: shortTextSchema.default(''),
});

export const portalCompanySchema = companySchema
  .pick({
    slug: true,
    name: true,
    trades: true,
    city: true,
    phone: true,
    country: true,
    timeZone: true,
    currency: true,
  })
  .extend({
    averageStars: z.number().nullable().describe('Of the visible reviews, to one decimal place'),
    reviewCount: z.int(),
    hiddenReviewCount: z.int(),
  })
  .openapi('PortalCompany');

export const portalProfileSchema = z.object({
  ...portalCompanySchema.shape,
  reviews: z.array(reviewSchema),
  nextCursor: z.string().nullable(),
});

export const portalRequestFieldsSchema = requestSchema.pick({ details: true }).extend({
  id: submissionIdSchema,
  companySlug: shortTextSchema,
  name: nameSchema,
  phone: phoneInputSchema.min(1),
  address: addressSchema.min(1),
  source: z.enum(PORTAL_REQUEST_SOURCES).default('portal'),
});

/** @type {import('../../http/multipart.js').MultipartLimits} */
export const REQUEST_PHOTO_LIMITS = {
  fileField: 'photos',
  minFileCount: 0,
  maxFileCount: MAX_REQUEST_PHOTO_COUNT,
  maxFileBytes: MAX_PHOTO_BYTES,
  maxTotalBytes: 100_000_000,
};

export const submittedRequestSchema = requestSchema.pick({
  id: true,
  status: true,
  statusToken: true,
  unsavedPhotoCount: true,
});

export const portalRequestSchema = requestSchema
  .pick({ status: true, createdAt: true, unsavedPhotoCount: true })
  .extend({ statusUrl: z.string(), company: portalCompanySchema })
  .openapi('PortalRequest');

export const portalReviewFieldsSchema = reviewSchema.pick({ stars: true, text: true, authorName: true }).extend({
  id: submissionIdSchema,
  companySlug: shortTextSchema,
  portalToken: shortTextSchema.optional().describe("An invoice's token, which marks one review as verified"),
});

export const portalDocSchema = financialDocSchema
  .pick({
    type: true,
    number: true,
    status: true,
    version: true,
    title: true,
    address: true,
    lines: true,
    taxRate: true,
    discount: true,
    discountRate: true,
    subtotal: true,
    tax: true,
    total: true,
    balanceDue: true,
    payments: true,
    notes: true,
    issueDate: true,
    dueDate: true,
    answeredBy: true,
    answeredAt: true,
  })
  .extend({
    ...invoiceSettingsSchema.pick({ paymentInstructions: true, paymentLink: true }).shape,
    clientName: z.string(),
    canReview: z.boolean(),
    company: portalCompanySchema,
  })
  .openapi('PortalDoc');

export const answerFieldsSchema = z.object({
  name: nameSchema,
  version: z.int().describe('The version of the estimate that the client saw'),
});
