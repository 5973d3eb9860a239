import { eq } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { hasRows, insertRecord, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { recordActivity } from '../activity/service.js';
import { reviewEntity } from './entity.js';
import { reviews } from './tables.js';

export const listReviews = defineListQuery({
  entity: reviewEntity,
  sortField: 'createdAt',
  isDescending: true,
  filters: { hidden: (hidden) => eq(reviews.hidden, hidden) },
});

function recordReviewActivity(context, eventName, { id, authorName }) {
  return recordActivity(context, { type: `review.${eventName}`, targetId: id, summary: authorName });
}

export function isInvoiceReviewed(context, invoiceId) {
  return hasRows(context, reviews, eq(reviews.invoiceId, invoiceId));
}

export async function createReview(context, fields) {
  if (fields.invoiceId && (await isInvoiceReviewed(context, fields.invoiceId))) {
    throw new ApiError(409, 'invoice_already_reviewed', 'The invoice of portalToken already has a review');
  }
  const review = await insertRecord(context, reviewEntity, fields);
  await recordReviewActivity(context, 'created', review);
  return review;
}

export async function setReviewHidden(context, reviewId, hidden) {
  const review = await updateRecord(context, reviewEntity, reviewId, { hidden });
  await recordReviewActivity(context, hidden ? 'hidden' : 'shown', review);
  return review;
}
