import { z } from '@hono/zod-openapi';
import { IMPORT_FIELDS } from '@truckside/domain/imports';

export const MAX_LISTED_ROW_COUNT = 500;

const problemSchema = z
  .object({
    rowNumber: z.int(),
    cause: z.enum([
      'ambiguous_price',
      'archived',
      'extra_cells',
      'formula_error',
      'invalid_boolean',
      'invalid_email',
      'invalid_phone',
      'invalid_price',
      'missing_name',
      'missing_price',
      'repeated_name',
      'rounded_number',
      'too_long',
      'unreadable_text',
    ]),
    value: z.string(),
  })
  .openapi('ImportProblem');

function createRowListSchema(rowSchema) {
  return z.object({ count: z.int(), rows: z.array(rowSchema).describe(`The first ${MAX_LISTED_ROW_COUNT}`) });
}

export function createImportFormSchema(importType) {
  return z.object({
    sheetName: z.string().describe('By default, the sheet with the most known column names').optional(),
    columnFields: z
      .string()
      .describe("Replaces matching by name: each column's field, separated by commas, and empty for an ignored column")
      .transform((text) => text.split(',').map((field) => field || null))
      .pipe(z.array(z.enum(IMPORT_FIELDS[importType]).nullable()))
      .optional(),
  });
}

export function createImportReportSchema(importType, fieldsSchema) {
  const fieldSchema = z.enum(IMPORT_FIELDS[importType]);
  const recordListSchema = createRowListSchema(z.object({ rowNumber: z.int(), fields: fieldsSchema }));
  return z.object({
    sheetNames: z.array(z.string()).describe("The workbook's sheets that have a known column name and data"),
    sheetName: z.string().nullable().describe('The sheet that was read; null for CSV'),
    columns: z.array(z.object({ header: z.string(), example: z.string(), field: fieldSchema.nullable() })),
    columnErrors: z
      .array(z.object({ field: fieldSchema, cause: z.enum(['missing', 'repeated']) }))
      .describe('While there is one, no row is read and only a dry run succeeds'),
    added: recordListSchema,
    existing: recordListSchema,
    problems: createRowListSchema(problemSchema),
  });
}
