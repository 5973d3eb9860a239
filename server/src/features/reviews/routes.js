import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { reviewSchema, updateReviewSchema } from './schemas.js';
import { listReviews, setReviewHidden } from './service.js';

export const reviewRoutes = [
  {
    method: 'get',
    path: '/reviews',
    operationId: 'listReviews',
    summary: 'Lists reviews, newest first, hidden ones included',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
    handle: (context, { query }) => listReviews(context, query),
  },
  {
    method: 'patch',
    path: '/reviews/{id}',
    operationId: 'updateReview',
    summary: 'Hides or shows a review; its content cannot be changed',
    access: 'admin',
    params: idParamsSchema,
    body: updateReviewSchema,
    response: reviewSchema,
    mutate: (context, { params, body }) => setReviewHidden(context, params.id, body.hidden),
  },
];
