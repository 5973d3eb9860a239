import { defineRateLimit } from '../../db/rateLimit.js';

const consumeWriteLimit = defineRateLimit({ name: 'portal_write', maxCount: 100, windowSeconds: 3_600 });
const consumeReviewLimit = defineRateLimit({ name: 'portal_review', maxCount: 10, windowSeconds: 86_400 });
const consumePdfLimit = defineRateLimit({ name: 'portal_pdf', maxCount: 10, windowSeconds: 600 });

export function consumePublicWriteLimit(context) {
  return consumeWriteLimit(context, context.clientAddress);
}

export function consumePublicPdfLimit(context) {
  return consumePdfLimit(context, context.clientAddress);
}

export function consumeUnverifiedReviewLimit(context) {
  return consumeReviewLimit(context, `${context.companyId} ${context.clientAddress}`);
}
