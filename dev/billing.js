import { createJsonStorage } from '@services/storage/jsonStorage';
import { TEAM_PRODUCT_ID, TOPUP_PRODUCT_ID } from '@truckside/domain/plans';

const PRODUCTS = [
  { productId: TEAM_PRODUCT_ID, priceText: '$49.00' },
  { productId: TOPUP_PRODUCT_ID, priceText: '$4.99' },
];

const OUTCOMES = [
  { name: 'Succeed', description: 'Charges, and returns a receipt', isCharged: true },
  { name: 'Fail', description: 'Throws an error' },
  { name: 'Stall', description: 'Never answers', isStalled: true },
  { name: 'Charge, then stall', description: 'Only restore() has the receipt', isCharged: true, isStalled: true },
];

/**
 * The stand-in for store billing. At each purchase, `requestChoice(title, options)` resolves with the outcome to
 * simulate, or with null to cancel.
 *
 * @returns {import('@services/billing/unavailableBilling').Billing}
 */
export function createDevBilling({ keyValueStorage, createId, requestChoice }) {
  const productIdsByReceipt = createJsonStorage(keyValueStorage, 'devBilling');

  async function simulatePurchase(productId) {
    const outcome = await requestChoice(`Test store: ${productId}`, OUTCOMES);
    if (!outcome) return null;
    const receipt = `dev:${createId()}`;
    if (outcome.isCharged) await productIdsByReceipt.writeValue(receipt, productId);
    if (outcome.isStalled) return new Promise(() => {});
    if (!outcome.isCharged) throw new Error(`The test store declined productId ${productId}`);
    return { productId, receipt };
  }

  async function listPurchases() {
    const entries = await productIdsByReceipt.readEntries(await productIdsByReceipt.listKeys());
    return entries.map(([receipt, productId]) => ({ productId, receipt }));
  }

  return {
    getPlans: async () => PRODUCTS,
    purchase: simulatePurchase,
    buyTopup: () => simulatePurchase(TOPUP_PRODUCT_ID),
    restore: listPurchases,
  };
}
