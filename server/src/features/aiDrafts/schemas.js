import { z } from '@hono/zod-openapi';
import { AI_DOC_TYPES, isPromptRequired, MAX_PROMPT_LENGTH } from '@truckside/domain/aiDrafts';
import { MAX_LINE_COUNT } from '@truckside/domain/financialDocs';
import { isValidReportPeriod, MAX_REPORT_DAYS } from '@truckside/domain/reports';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  languageSchema,
  longTextSchema,
  nameSchema,
} from '../../http/schemas.js';
import { lineSchema } from '../financialDocs/schemas.js';

const docTypeSchema = z.enum(AI_DOC_TYPES);

const editableFieldsSchema = z.object({
  title: nameSchema,
  output: longTextSchema.describe("The text, or an estimate's or invoice's note to the client"),
  financialDocId: idSchema.nullable().describe('The estimate or invoice that was saved from this draft'),
});

export const aiDraftSchema = editableFieldsSchema
  .extend({
    id: idSchema,
    companyId: idSchema,
    memberId: idSchema,
    docType: docTypeSchema,
    language: z.string(),
    prompt: z.string(),
    lines: z.array(lineSchema),
    clientId: idSchema.nullable(),
    requestId: idSchema.nullable(),
    workOrderId: idSchema.nullable(),
    createdAt: instantSchema,
  })
  .openapi('AiDraft');

const periodSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .refine(isValidReportPeriod, `Expected 1 to ${MAX_REPORT_DAYS} days from firstDate to lastDate`);

export const createAiDraftSchema = z
  .object({
    docType: docTypeSchema,
    prompt: createTextSchema(MAX_PROMPT_LENGTH).default(''),
    language: languageSchema,
    clientId: idSchema.nullish(),
    requestId: idSchema.nullish(),
    workOrderId: idSchema.nullish(),
    period: periodSchema.optional().describe("A report's days; the last 7 by default"),
    existingLines: z.array(lineSchema).max(MAX_LINE_COUNT).default([]).describe('Lines that the draft adds to'),
  })
  .refine((fields) => fields.prompt !== '' || !isPromptRequired(fields), {
    path: ['prompt'],
    message: 'Expected text, unless docType is "report" or requestId or workOrderId is set',
  });

export const updateAiDraftSchema = editableFieldsSchema.partial();
