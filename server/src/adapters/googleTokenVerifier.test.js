import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test, vi } from 'vitest';
import { createApiSession } from '../../dev/apiSession.js';
import { startHttpServer } from '../../test/httpServer.js';
import { createTestApp, expectApiError } from '../../test/testApp.js';
import { createGoogleTokenVerifier } from './googleTokenVerifier.js';

const CLIENT_ID = 'truckside-test-client';
const KEY_ID = 'test-key';
const trustedKeyPair = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(trustedKeyPair.publicKey)), kid: KEY_ID, alg: 'RS256' }] };

function buildClaims(overrides) {
  return {
    iss: 'https://accounts.google.com',
    aud: CLIENT_ID,
    sub: '1100220033',
    exp: Math.floor(Date.now() / 1000) + 3600,
    name: 'Maya Ortiz',
    email: 'maya@example.com',
    ...overrides,
  };
}

function signToken(claimOverrides, privateKey = trustedKeyPair.privateKey) {
  return new SignJWT(buildClaims(claimOverrides)).setProtectedHeader({ alg: 'RS256', kid: KEY_ID }).sign(privateKey);
}

async function postIdToken(idToken, serveKeySet = (request, response) => response.end(JSON.stringify(keySet))) {
  const keySetUrl = await startHttpServer(serveKeySet);
  const verifyGoogleToken = createGoogleTokenVerifier({ clientIds: [CLIENT_ID], keySetUrl });
  return createApiSession(createTestApp({ verifyGoogleToken }).fetchPath).send('POST', '/auth/google', { idToken });
}

test.each(['https://accounts.google.com', 'accounts.google.com'])('a token from issuer %s signs in', async (iss) => {
  const response = await postIdToken(await signToken({ iss }));

  expect(response.body.user).toMatchObject({ name: 'Maya Ortiz', email: 'maya@example.com' });
});

test('a changed email with the same sub is the same user', async () => {
  const firstResponse = await postIdToken(await signToken({ sub: '77' }));

  const secondResponse = await postIdToken(await signToken({ sub: '77', email: 'new@example.com' }));

  expect(secondResponse.body.user.id).toBe(firstResponse.body.user.id);
});

test.each([
  ['audience', { aud: 'another-app' }],
  ['issuer', { iss: 'https://accounts.example.com' }],
  ['expiry', { exp: 1_000_000_000 }],
])('a token with the wrong %s is refused', async (claimName, claimOverrides) => {
  expectApiError(await postIdToken(await signToken(claimOverrides)), 401, 'invalid_id_token');
});

test('a token with the wrong signature is refused', async () => {
  const { privateKey } = await generateKeyPair('RS256');

  expectApiError(await postIdToken(await signToken({}, privateKey)), 401, 'invalid_id_token');
});

test('an unsigned token is refused', async () => {
  expectApiError(await postIdToken(new UnsecuredJWT(buildClaims()).encode()), 401, 'invalid_id_token');
});

test('a dev: token is refused before any key is fetched', async () => {
  const serveKeySet = vi.fn();

  const response = await postIdToken('dev:maya.ortiz@example.com', serveKeySet);

  expectApiError(response, 401, 'invalid_id_token');
  expect(serveKeySet).not.toHaveBeenCalled();
});

test('a failed key fetch is a 503', async () => {
  const response = await postIdToken(await signToken(), (request, keyResponse) => keyResponse.writeHead(500).end());

  expectApiError(response, 503, 'google_unavailable');
});
