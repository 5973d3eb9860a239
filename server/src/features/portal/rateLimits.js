import { defineRateLimit } from '../../db/rateLimit.js';

const consumeWrite = defineRateLimit({ name: 'portal_write', maxCount: 100, windowSeconds: 3_600 });
const consumeReview = defineRateLimit({ name: 'portal_review', maxCount: 10, windowSeconds: 86_400 });
const consumePdf = defineRateLimit({ name: 'portal_pdf', maxCount: 10, windowSeconds: 600 });

export function consumePublicWriteLimit(context) {
  return consumeWrite(context, context.clientAddress);
}

export function consumePublicPdfLimit(context) {
  return consumePdf(context, context.clientAddress);
}

export function consumeUnverifiedReviewLimit(context) {
  return consumeReview(context, `${context.companyId} ${context.clientAddress}`);
}
