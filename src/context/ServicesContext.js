import { createContext, use } from 'react';

/**
 * Everything that the app needs from the phone and the outside world. Each entry point builds its own set.
 *
 * @typedef {ReturnType<typeof import('@services/device/deviceServices').createDeviceServices> & {
 *   apiUrl: string,
 *   billing: import('@services/billing/unavailableBilling').Billing,
 *   googleSignIn: ReturnType<typeof import('@services/device/googleSignIn').createGoogleSignIn>,
 * }} Services
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return use(ServicesContext);
}
