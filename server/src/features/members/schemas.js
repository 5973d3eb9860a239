import { z } from '@hono/zod-openapi';
import { ROLES } from '@truckside/domain/members';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  moneySchema,
  nameSchema,
  phoneInputSchema,
} from '../../http/schemas.js';

export const memberSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    userId: idSchema.nullable().describe('Null until the invite is accepted, and after the account is deleted'),
    name: nameSchema,
    phone: z.string().nullable(),
    role: z.enum(ROLES),
    active: z.boolean(),
    hourlyRate: moneySchema
      .nullable()
      .optional()
      .describe('The latest rate of the pay profile; sent only to admins and to this member'),
    inviteCode: z.string().nullable().optional().describe('Sent only to admins'),
    inviteExpiresAt: instantSchema.nullable(),
    accountDeletedAt: instantSchema.nullable().describe('When a user of this member last deleted their account'),
  })
  .openapi('Member');

export const inviteMemberSchema = z.object({
  name: nameSchema,
  phone: phoneInputSchema.nullish(),
  hourlyRate: moneySchema.nullish().describe('In force from today on; null removes every rate'),
});

export const updateMemberSchema = inviteMemberSchema
  .extend({ role: z.enum(['admin', 'employee']), active: z.boolean() })
  .partial();

export const acceptInviteSchema = z.object({
  inviteCode: createTextSchema(50).min(1).describe('Case, spaces and hyphens are ignored'),
});
