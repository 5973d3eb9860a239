import { TOPUP_PRODUCT_ID } from '@truckside/domain/plans';
import { eq } from 'drizzle-orm';
import { executeMutation } from '../../db/executeMutation.js';
import { ApiError } from '../../errors.js';
import { getCompany } from '../companies/service.js';
import { addTopups, setPlan } from '../plans/service.js';
import { purchases } from './tables.js';

/**
 * Asks the store about a receipt, and throws the ApiError `invalid_receipt` unless it paid for `productId`.
 *
 * @callback ReceiptVerifier
 * @param {{ productId: string, receipt: string, now: Date }} purchase
 * @returns {Promise<{ transactionId: string, expiresAt?: string }>} `expiresAt` is a plan's ISO 8601 UTC end.
 */

async function extendTeamPlan(context, expiresAt) {
  const company = await getCompany(context);
  const paidUntil = company.planTier === 'team' ? company.planExpiresAt : context.now.toISOString();
  return paidUntil !== null && expiresAt > paidUntil ? setPlan(context, 'team', expiresAt) : company;
}

async function applyTransaction(context, productId, { transactionId, expiresAt }) {
  const { db, companyId, now } = context;
  const { rowCount } = await db
    .insert(purchases)
    .values({ transactionId, companyId, productId, createdAt: now.toISOString() })
    .onConflictDoNothing();
  if (rowCount === 1)
    return productId === TOPUP_PRODUCT_ID ? addTopups(context, 1) : extendTeamPlan(context, expiresAt);

  const [purchase] = await db.select().from(purchases).where(eq(purchases.transactionId, transactionId));
  if (purchase.companyId !== companyId || purchase.productId !== productId) {
    const message = `receipt is already recorded, but not for companyId ${companyId} and productId "${productId}"`;
    throw new ApiError(409, 'receipt_already_used', message);
  }
  return getCompany(context);
}

/** Returns the company. Repeating a receipt changes nothing, so phones may resend all of theirs. */
export async function recordPurchase(context, { productId, receipt }) {
  const { verifyReceipt } = context.dependencies;
  if (!verifyReceipt) throw new ApiError(503, 'billing_unavailable', 'This server has no receipt verifier');
  const transaction = await verifyReceipt({ productId, receipt, now: context.now });
  return executeMutation(context, (mutationContext) => applyTransaction(mutationContext, productId, transaction));
}
