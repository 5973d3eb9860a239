import { z } from '@hono/zod-openapi';
import { ACTIVITY_CATEGORIES, ACTIVITY_EVENT_TYPES } from '@truckside/domain/activity';
import { idSchema, instantSchema, pageQuerySchema } from '../../http/schemas.js';

export const activityEventSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    actorId: idSchema.nullable().describe('Null when a client or the server acted'),
    type: z.enum(ACTIVITY_EVENT_TYPES),
    category: z.enum(ACTIVITY_CATEGORIES),
    targetId: idSchema,
    summary: z.string().describe("The target's name or number"),
    at: instantSchema,
  })
  .openapi('ActivityEvent');

export const activityEventQuerySchema = pageQuerySchema.extend({
  type: z.enum(ACTIVITY_EVENT_TYPES).optional(),
  category: z.enum(ACTIVITY_CATEGORIES).optional(),
  atFrom: instantSchema.optional(),
  atBefore: instantSchema.optional(),
});
