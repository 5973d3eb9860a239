import { TOPUP_PRODUCT_ID } from '@truckside/domain/plans';
import { AppError, isRefusal } from '@utils/errors';
import { raceWithTimeout } from '@utils/timeouts';

/** @typedef {'purchased' | 'cancelled' | 'restored' | 'unchanged'} PurchaseOutcome */

export const STORE_TIMEOUT_MILLISECONDS = 40_000;

async function waitForStore(resultPromise) {
  const result = await raceWithTimeout(resultPromise, STORE_TIMEOUT_MILLISECONDS).catch((cause) => {
    throw cause instanceof AppError ? cause : new AppError('store_failed', cause.message, { cause });
  });
  if (result === null) throw new AppError('store_timeout', `No store response in ${STORE_TIMEOUT_MILLISECONDS} ms`);
  return result;
}

function sendPurchase(workspace, data) {
  return workspace.sendOnlineRequest({ method: 'POST', url: '/billing/purchases', data });
}

function hasRaisedLimits(previousCompany, { aiTopupBalance, planExpiresAt }) {
  return (
    aiTopupBalance > previousCompany.aiTopupBalance || (planExpiresAt ?? '') > (previousCompany.planExpiresAt ?? '')
  );
}

async function completePurchase(workspace, productId) {
  const { billing } = workspace.services;
  const purchase = await (productId === TOPUP_PRODUCT_ID ? billing.buyTopup() : billing.purchase(productId));
  if (!purchase) return 'cancelled';
  await sendPurchase(workspace, purchase).catch((cause) => {
    throw isRefusal(cause) ? cause : new AppError('purchase_not_recorded', cause.message, { cause });
  });
  return 'purchased';
}

export function fetchStoreProducts({ services }) {
  return waitForStore(services.billing.getPlans());
}

/**
 * Sends all the store's receipts. The outcome tells whether the limits are now above those of `previousCompany`.
 *
 * @returns {Promise<PurchaseOutcome>}
 */
export async function restorePurchases(workspace, previousCompany) {
  let company = previousCompany;
  for (const purchase of await waitForStore(workspace.services.billing.restore())) {
    try {
      company = await sendPurchase(workspace, purchase);
    } catch (error) {
      // A store account can also hold another company's receipts.
      if (!['receipt_already_used', 'invalid_receipt'].includes(error.code)) throw error;
    }
  }
  return hasRaisedLimits(previousCompany, company) ? 'restored' : 'unchanged';
}

/**
 * Restores first, because the store may have charged for an earlier attempt, even one before a restart. A purchase that
 * the store completes after the timeout is still sent to the server.
 *
 * @returns {Promise<PurchaseOutcome>}
 */
export async function buyProduct(workspace, productId, previousCompany) {
  const outcome = await restorePurchases(workspace, previousCompany);
  return outcome === 'restored' ? outcome : waitForStore(completePurchase(workspace, productId));
}
