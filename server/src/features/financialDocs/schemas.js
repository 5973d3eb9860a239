import { z } from '@hono/zod-openapi';
import {
  FINANCIAL_DOC_STATUSES,
  FINANCIAL_DOC_TYPES,
  MAX_LINE_COUNT,
  MAX_LINE_DESCRIPTION_LENGTH,
  MAX_QUANTITY_PLACES,
  PAYMENT_METHODS,
} from '@truckside/domain/financialDocs';
import { MAX_MONEY_DIGITS } from '@truckside/domain/limits';
import {
  addressSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  moneySchema,
  pageQuerySchema,
  shortTextSchema,
} from '../../http/schemas.js';
import { taxRateSchema, termsDaysSchema } from '../invoiceSettings/schemas.js';

const typeSchema = z.enum(FINANCIAL_DOC_TYPES);
const statusSchema = z.enum(FINANCIAL_DOC_STATUSES);

function requirePositive(decimalSchema) {
  return decimalSchema.refine((decimal) => Number(decimal) > 0, 'Expected more than 0');
}

const quantitySchema = z
  .string()
  .regex(
    new RegExp(`^\\d{1,${MAX_MONEY_DIGITS}}(\\.\\d{1,${MAX_QUANTITY_PLACES}})?$`),
    `Expected a decimal string with at most ${MAX_QUANTITY_PLACES} places`,
  );

export const lineSchema = z.object({
  desc: createTextSchema(MAX_LINE_DESCRIPTION_LENGTH).min(1),
  qty: requirePositive(quantitySchema),
  unitPrice: moneySchema,
  taxable: z.boolean().default(true),
  needsReview: z.boolean().optional().describe('An AI line that is not from the price list; sending removes it'),
});

const paymentSchema = z.object({
  id: idSchema,
  amount: requirePositive(moneySchema),
  paidOn: dateSchema,
  paymentMethod: z.enum(PAYMENT_METHODS),
});

const editableFieldsSchema = z.object({
  clientId: idSchema,
  title: shortTextSchema,
  address: addressSchema.describe('The service address'),
  lines: z.array(lineSchema).max(MAX_LINE_COUNT),
  taxRate: taxRateSchema,
  discount: moneySchema.describe('An amount, taken before tax. Setting it alone clears discountRate'),
  discountRate: taxRateSchema.nullable().describe('When set, discount is this fraction of the subtotal'),
  notes: longTextSchema,
  termsDays: termsDaysSchema,
  dueDate: dateSchema.nullable().describe('When null, sending an invoice sets it from termsDays'),
  aiDrafted: z.boolean(),
});

export const financialDocSchema = editableFieldsSchema
  .extend({
    id: idSchema,
    companyId: idSchema,
    type: typeSchema,
    number: z.string(),
    status: statusSchema,
    version: z.int().describe('Incremented by each edit'),
    revisionId: idSchema.describe('Equals id until the first edit. Unlike version, an offline edit can choose it'),
    subtotal: moneySchema,
    tax: moneySchema,
    total: moneySchema,
    balanceDue: moneySchema,
    payments: z.array(paymentSchema),
    issueDate: dateSchema.nullable(),
    portalToken: z.string().nullable().describe('Null until the document is sent'),
    isDeliveryPending: z.boolean().describe('The link is live, but nobody has confirmed that the client got it'),
    answeredBy: z.string().nullable().describe('The name that the client typed; null when the office answered'),
    answeredAt: instantSchema.nullable(),
    requestId: idSchema.nullable(),
    estimateId: idSchema.nullable().describe('The estimate that this invoice was made from'),
    invoiceId: idSchema.nullable().describe('The invoice made from this estimate, unless it is void or deleted'),
    workOrderIds: z.array(idSchema).describe('The work orders that an estimate prices, or that an invoice bills'),
    isPerVisit: z
      .boolean()
      .describe("This estimate's lines are billed for each work order that has it as visitEstimateId"),
    hasFinishedWork: z.boolean().describe("One of this estimate's work orders or visits is done"),
    createdAt: instantSchema,
  })
  .openapi('FinancialDoc');

export const sentFinancialDocSchema = financialDocSchema.extend({ portalUrl: z.string() });

export const createFinancialDocSchema = editableFieldsSchema.partial().extend({
  id: idSchema.optional(),
  type: typeSchema,
  clientId: idSchema,
  lines: editableFieldsSchema.shape.lines.default([]),
  discount: editableFieldsSchema.shape.discount.default('0'),
  requestId: idSchema.nullish(),
  estimateId: idSchema.nullish(),
  expectedEstimateTotal: moneySchema.optional().describe('Refused when the estimate has another total'),
  expectedEstimateRevisionId: idSchema.optional().describe('Refused when the estimate has another revisionId'),
  workOrderIds: z.array(idSchema).max(MAX_LINE_COUNT).optional(),
});

export const expectedRevisionSchema = z.object({
  expectedRevisionId: idSchema.optional().describe('Refused when the document has another revisionId'),
});

export const sendQuerySchema = expectedRevisionSchema.extend({
  delivery: z.enum(['pending']).optional().describe('On the first send, sets isDeliveryPending until confirmDelivery'),
});

export const updateFinancialDocSchema = editableFieldsSchema
  .extend({
    ...expectedRevisionSchema.shape,
    expectedStatus: statusSchema.describe('The edit is refused when the document has another status'),
    revisionId: idSchema.describe('The revisionId after this edit; random by default'),
  })
  .partial();

export const financialDocQuerySchema = pageQuerySchema.extend({
  type: typeSchema.optional(),
  status: statusSchema.optional(),
  clientId: idSchema.optional(),
  workOrderId: idSchema.optional(),
  query: shortTextSchema.optional().describe('Searches the number, title, address and client'),
});

export const createPaymentSchema = paymentSchema.omit({ id: true }).partial({ paidOn: true, paymentMethod: true });
export const paymentParamsSchema = z.object({ id: idSchema, paymentId: idSchema });
export const markPaidQuerySchema = createPaymentSchema.pick({ paymentMethod: true }).extend({
  expectedBalanceDue: moneySchema.optional().describe('Refused when an unpaid invoice has another balanceDue'),
});
export const workOrderLinkSchema = z.object({
  workOrderId: idSchema,
  acceptedRevisionId: idSchema.optional().describe('An estimate with another revisionId is linked, but not accepted'),
  isPerVisit: z.boolean().optional().describe('True makes the estimate price each visit, permanently'),
});
