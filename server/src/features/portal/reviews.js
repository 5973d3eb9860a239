import { executeMutation } from '../../db/executeMutation.js';
import { findRecord } from '../../db/records.js';
import { reviewEntity } from '../reviews/entity.js';
import { createReview } from '../reviews/service.js';
import { createUnavailableLinkError, loadPortalBySlug } from './companies.js';
import { loadPortalByDocumentToken } from './documents.js';
import { consumePublicWriteLimit, consumeUnverifiedReviewLimit } from './rateLimits.js';

async function getInvoiceId(context, portalToken) {
  const { record } = await loadPortalByDocumentToken(context, portalToken);
  if (record.type !== 'invoice' || record.companyId !== context.companyId) throw createUnavailableLinkError();
  return record.id;
}

export async function submitReview(publicContext, { companySlug, portalToken, ...fields }) {
  const { context } = await loadPortalBySlug(publicContext, companySlug);
  const invoiceId = portalToken ? await getInvoiceId(context, portalToken) : null;
  await consumePublicWriteLimit(context);
  if (!invoiceId) await consumeUnverifiedReviewLimit(context);

  return executeMutation(context, async (mutationContext) => {
    const previousReview = fields.id && (await findRecord(mutationContext, reviewEntity, fields.id));
    if (previousReview?.text === fields.text) return previousReview;
    return createReview(mutationContext, { ...fields, invoiceId });
  });
}
