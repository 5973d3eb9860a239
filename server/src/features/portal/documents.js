import { and, eq, ne } from 'drizzle-orm';
import { executeMutation } from '../../db/executeMutation.js';
import { getRecord } from '../../db/records.js';
import { clientEntity } from '../clients/entity.js';
import { financialDocEntity } from '../financialDocs/entity.js';
import { recordClientAnswer } from '../financialDocs/estimates.js';
import { renderFinancialDocPdf } from '../financialDocs/pdf.js';
import { financialDocs } from '../financialDocs/tables.js';
import { getInvoiceSettings } from '../invoiceSettings/service.js';
import { isInvoiceReviewed } from '../reviews/service.js';
import { loadPortalByToken } from './companies.js';
import { consumePublicPdfLimit, consumePublicWriteLimit } from './rateLimits.js';
import { portalDocSchema } from './schemas.js';

export function loadPortalByDocumentToken(publicContext, portalToken) {
  const isSentWithToken = and(eq(financialDocs.portalToken, portalToken), ne(financialDocs.status, 'draft'));
  return loadPortalByToken(publicContext, financialDocEntity, isSentWithToken);
}

export async function getPortalDoc(publicContext, portalToken) {
  const { company, context, record } = await loadPortalByDocumentToken(publicContext, portalToken);
  const { paymentInstructions, paymentLink } = await getInvoiceSettings(context);
  const client = await getRecord(context, clientEntity, record.clientId);
  const canReview = record.type === 'invoice' && !(await isInvoiceReviewed(context, record.id));
  return portalDocSchema.parse({
    ...record,
    paymentInstructions,
    paymentLink,
    clientName: client.name,
    canReview,
    company,
  });
}

export async function renderPortalPdf(publicContext, portalToken, language) {
  const { context, record } = await loadPortalByDocumentToken(publicContext, portalToken);
  await consumePublicPdfLimit(context);
  return renderFinancialDocPdf(context, record.id, language);
}

/** @param {{ status: 'accepted' | 'declined', name: string, version: number }} answer */
export async function answerEstimate(publicContext, portalToken, answer) {
  const { context, record } = await loadPortalByDocumentToken(publicContext, portalToken);
  await consumePublicWriteLimit(context);
  await executeMutation(context, (mutationContext) => recordClientAnswer(mutationContext, record.id, answer));
  return getPortalDoc(publicContext, portalToken);
}
