import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema } from '../../http/schemas.js';

export const timeEntryRemovalSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    clockIn: instantSchema,
    clockOut: instantSchema.nullable(),
    removedBy: idSchema,
    reason: z.string(),
  })
  .openapi('TimeEntryRemoval');
