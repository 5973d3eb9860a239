import { z } from '@hono/zod-openapi';
import { hasSupportedYear } from '@truckside/domain/dates';
import {
  DEFAULT_PAGE_SIZE,
  MAX_ADDRESS_LENGTH,
  MAX_MONEY_DIGITS,
  MAX_NAME_LENGTH,
  MAX_PAGE_SIZE,
  MAX_TEXT_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from '@truckside/domain/limits';

const YEAR_RANGE_MESSAGE = `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`;

/** Trimmed text that PostgreSQL can store. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => text.isWellFormed() && !text.includes('\0'), 'Expected no NUL and no unpaired surrogate');
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const addressSchema = createTextSchema(MAX_ADDRESS_LENGTH);
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);
export const emailSchema = shortTextSchema.regex(z.regexes.html5Email, 'Expected an email address');
export const phoneInputSchema = createTextSchema(50).describe('National or international form; stored as E.164');
export const languageSchema = z.enum(['en', 'es']).default('en');

export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** An instant with any offset, normalized to UTC with milliseconds, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

export const moneySchema = z
  .string()
  .regex(
    new RegExp(`^\\d{1,${MAX_MONEY_DIGITS}}(\\.\\d{1,2})?$`),
    'Expected a non-negative decimal string with at most 2 places',
  )
  .openapi({ example: '49.98' });

export const idParamsSchema = z.object({ id: idSchema });
export const deletedRecordSchema = z.object({ id: idSchema, deleted: z.literal(true) }).openapi('DeletedRecord');
export const successSchema = z.object({ ok: z.literal(true) }).openapi('Success');

export const pdfQuerySchema = z.object({ language: languageSchema });

// Strict, so that a misspelled dryRun is refused instead of causing the write.
export const dryRunQuerySchema = z.strictObject({ dryRun: z.enum(['true', 'false']).default('false') });

export const pageQuerySchema = z.object({
  cursor: z.string().max(2_000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .openapi('Error');
