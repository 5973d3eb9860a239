import { eq, gte, or } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { timeEntryReviewSchema } from './schemas.js';
import { timeEntryReviews } from './tables.js';

export const isOpenReview = eq(timeEntryReviews.status, 'open');

export const timeEntryReviewEntity = defineEntity({
  name: 'timeEntryReviews',
  table: timeEntryReviews,
  schema: timeEntryReviewSchema,
  getEmployeeCondition: (memberId) => eq(timeEntryReviews.memberId, memberId),
  getWorkingSetCondition: (cutoff) => or(isOpenReview, gte(timeEntryReviews.resolvedAt, cutoff)),
  toRecord: (row) => ({ ...row, timeEntryId: row.id }),
});
