import { randomBytes } from 'node:crypto';

const TOKEN_BYTES = 16;

/** Returns the secret in a private portal link, which is its only credential. */
export function createLinkToken() {
  return randomBytes(TOKEN_BYTES).toString('hex');
}
