import { randomUUID } from 'node:crypto';
import { addMonths } from 'date-fns/addMonths';
import { createMediaStorage } from '../src/adapters/mediaStorage.js';
import { ApiError } from '../src/errors.js';
import { templateAiClient } from './aiClient.js';
import { getMediaDirectory } from './database.js';

function capitalizeWord(word) {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Accepts `dev:<email>`. The name comes from the address: `maya.ortiz@…` is Maya Ortiz. */
async function verifyDevToken(idToken) {
  const match = idToken.match(/^dev:(([^@\s]{1,64})@\S{1,190})$/);
  if (!match) throw new ApiError(401, 'invalid_id_token', 'idToken does not have the form dev:<email>');
  const [, email, localPart] = match;
  return { googleSub: idToken, email, name: localPart.split('.').map(capitalizeWord).join(' ') };
}

/** Accepts `dev:<unique text>`. A plan lasts one month. */
async function verifyDevReceipt({ receipt, now }) {
  if (!/^dev:.{1,200}$/.test(receipt))
    throw new ApiError(422, 'invalid_receipt', 'receipt does not have the form dev:<text>');
  return { transactionId: receipt, expiresAt: addMonths(now, 1).toISOString() };
}

/** Returns the server's dependencies, with stand-ins for outside services. */
export function createDevDependencies({ database, logger, publicUrl = 'https://truckside.example' }) {
  // In-process requests have no socket, and apps that share a database must not share rate limits.
  const clientAddress = randomUUID();
  return {
    database,
    logger,
    mediaStorage: createMediaStorage(getMediaDirectory(database.pool.options.connectionString)),
    publicUrl,
    getClientAddress: () => clientAddress,
    getCurrentTime: () => new Date(),
    verifyGoogleToken: verifyDevToken,
    aiClient: templateAiClient,
    verifyReceipt: verifyDevReceipt,
  };
}
