import { z } from '@hono/zod-openapi';
import { MAX_REVIEW_LENGTH, MAX_STARS, MIN_REVIEW_LENGTH } from '@truckside/domain/reviews';
import { createTextSchema, idSchema, instantSchema, nameSchema } from '../../http/schemas.js';

export const reviewSchema = z
  .object({
    id: idSchema,
    stars: z.int().min(1).max(MAX_STARS),
    text: createTextSchema(MAX_REVIEW_LENGTH).min(MIN_REVIEW_LENGTH),
    authorName: nameSchema,
    verified: z.boolean().describe("Written through an invoice's link"),
    hidden: z.boolean(),
    createdAt: instantSchema,
  })
  .openapi('Review');

export const updateReviewSchema = z.strictObject({ hidden: z.boolean() });
