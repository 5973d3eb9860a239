import { z } from '@hono/zod-openapi';
import { MAX_TRADE_COUNT } from '@truckside/domain/limits';
import { PLAN_TIERS } from '@truckside/domain/plans';
import { isTimeZone } from '@truckside/domain/timeZones';
import { isSupportedCountry } from 'libphonenumber-js';
import {
  addressSchema,
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneInputSchema,
  shortTextSchema,
} from '../../http/schemas.js';

const profileSchema = z.object({
  name: nameSchema,
  trades: z.array(nameSchema).max(MAX_TRADE_COUNT),
  city: shortTextSchema,
  phone: phoneInputSchema.nullable(),
  email: emailSchema.nullable(),
  address: addressSchema,
  country: z.string().length(2).refine(isSupportedCountry, 'Expected an ISO 3166-1 alpha-2 code'),
  timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone'),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code'),
  weekStartsOn: z.int().min(0).max(6).describe('0 is Sunday'),
});

export const companySchema = profileSchema
  .extend({
    id: idSchema,
    slug: z.string(),
    portalEnabled: z.boolean(),
    onboardingDismissed: z.boolean().describe("Whether an admin has hidden the dashboard's first steps"),
    publicUrl: z.string().describe("The origin of the portal's pages"),
    aiEnabled: z.boolean().describe('Whether the server has an AI endpoint'),
    purchasesEnabled: z.boolean().describe('Whether the server can verify store receipts'),
    planTier: z.enum(PLAN_TIERS),
    planExpiresAt: instantSchema.nullable(),
    seatLimit: z.int(),
    aiQuotaMonthly: z.int(),
    aiUsedThisMonth: z.int(),
    aiTopupBalance: z.int(),
    storageQuotaBytes: z.int(),
    storageUsedBytes: z.int(),
    periodStart: dateSchema,
    periodDay: z.int().describe('The day of the month on which aiUsedThisMonth resets'),
  })
  .openapi('Company');

export const createCompanySchema = profileSchema.partial({ phone: true, email: true, address: true }).extend({
  id: idSchema.optional().describe('Repeating a request with the same id returns the same company'),
  trades: profileSchema.shape.trades.default([]),
  city: shortTextSchema.default(''),
  weekStartsOn: profileSchema.shape.weekStartsOn.default(0),
});

export const updateCompanySchema = profileSchema
  .extend({ portalEnabled: z.boolean(), onboardingDismissed: z.boolean() })
  .partial();
