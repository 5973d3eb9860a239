import { AppError } from '@utils/errors';

/**
 * @typedef {{ productId: string, receipt: string }} Purchase
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ productId: string, priceText: string }[]>} getPlans The products that the store sells.
 * @property {(planId: string) => Promise<Purchase | null>} purchase Resolves with null when the user cancels.
 * @property {() => Promise<Purchase | null>} buyTopup
 * @property {() => Promise<Purchase[]>} restore May include purchases that the server has recorded.
 */

async function rejectStoreCall() {
  throw new AppError('billing_unavailable', 'This build has no store billing');
}

/** @type {Billing} */
export const unavailableBilling = {
  getPlans: async () => [],
  purchase: rejectStoreCall,
  buyTopup: rejectStoreCall,
  restore: rejectStoreCall,
};
