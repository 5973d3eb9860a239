import { MAX_NAME_LENGTH } from '@truckside/domain/limits';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError } from '../errors.js';

const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export function createGoogleTokenVerifier({ clientIds, keySetUrl = GOOGLE_KEY_SET_URL }) {
  const remoteKeySet = createRemoteJWKSet(new URL(keySetUrl));

  async function getSigningKey(header, token) {
    try {
      return await remoteKeySet(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError(503, 'google_unavailable', `Fetching keySetUrl ${keySetUrl} failed`, { cause: error });
    }
  }

  return async function verifyGoogleToken(idToken) {
    try {
      const { payload } = await jwtVerify(idToken, getSigningKey, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ['sub', 'exp'],
      });
      const email = payload.email ?? '';
      return { googleSub: payload.sub, email, name: (payload.name ?? email).slice(0, MAX_NAME_LENGTH) };
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError(401, 'invalid_id_token', `idToken was refused: ${error.message}`);
    }
  };
}
