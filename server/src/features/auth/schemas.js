import { z } from '@hono/zod-openapi';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { companySchema } from '../companies/schemas.js';
import { memberSchema } from '../members/schemas.js';

export const membershipSchema = z.object({ member: memberSchema, company: companySchema }).openapi('Membership');

export const accountSchema = z
  .object({
    user: z.object({ id: idSchema, name: z.string(), email: z.string() }),
    member: z.union([memberSchema, z.null()]).describe('Null for a user who has never joined a company'),
    company: z.union([companySchema, z.null()]).describe('Null unless the member is active'),
  })
  .openapi('Account');

export const signInSchema = z.object({ idToken: createTextSchema(8_192).min(1) });
export const sessionSchema = accountSchema.extend({ token: z.string() }).openapi('Session');
