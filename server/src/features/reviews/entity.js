import { gte, isNotNull } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { reviewSchema } from './schemas.js';
import { reviews } from './tables.js';

export const reviewEntity = defineEntity({
  name: 'reviews',
  table: reviews,
  schema: reviewSchema,
  computedColumns: { verified: isNotNull(reviews.invoiceId) },
  getWorkingSetCondition: (cutoff) => gte(reviews.createdAt, cutoff),
});
