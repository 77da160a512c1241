import { MINUTE_MS } from '@hoopfed/core';
import { decodeJwt, generateKeyPair, UnsecuredJWT } from 'jose';
import { pino } from 'pino';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { sendRequest } from '../../support/player';
import { startRealBackend } from '../../support/realBackend';
import { setUpBackend } from '../../support/suites';
import { createAuthClient } from './authClient';
import { startFakeAppleServer } from './fakeAppleServer';

const appleServer = await startFakeAppleServer();
const backend = setUpBackend(() => startRealBackend({ apple: appleServer.client, logger: pino({ level: 'silent' }) }));
const auth = createAuthClient(backend);

beforeEach(() => {
  Object.assign(appleServer.state, { isDown: false, issuedTokens: [], revokedTokens: [] });
});
afterAll(() => appleServer.close());

async function createCredential(claims, signingKey) {
  const { nonce } = (await auth.postAuth('apple/nonce')).body;
  return appleServer.createCredential({ nonce, ...claims }, signingKey);
}

const signInWithApple = async (claims, signingKey) =>
  auth.postAuth('apple', await createCredential(claims, signingKey));

test('a valid identity token starts a session', async () => {
  expect(await auth.getSyncStatus((await signInWithApple()).body)).toBe(200);
});

test('the same subject signs in to the same account', async () => {
  const { accountId } = (await signInWithApple({ sub: 'subject-1' })).body;
  expect(await signInWithApple({ sub: 'subject-1' })).toMatchObject({ status: 200, body: { accountId } });
});

test('an e-mail claim does not merge accounts', async () => {
  const { email, accountId } = await auth.signUp();
  const reply = await signInWithApple({ email, email_verified: true });
  expect(reply).toMatchObject({ status: 200, body: { accountId: expect.not.stringMatching(accountId) } });
});

test.each([
  ['another issuer', { iss: 'another-issuer' }],
  ['another audience', { aud: 'com.example.other' }],
  ['a past expiry', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no nonce', { nonce: undefined }],
  ['a nonce that the server did not issue', { nonce: 'unknown' }],
])('a token with %s is refused', async (_description, claims) => {
  expect((await signInWithApple(claims)).body.code).toBe('invalid_credentials');
});

test('a token signed with another key is refused', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  expect((await signInWithApple({}, privateKey)).body.code).toBe('invalid_credentials');
});

test('an unsigned token is refused', async () => {
  const credential = await createCredential();
  const identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode();
  expect((await auth.postAuth('apple', { ...credential, identityToken })).body.code).toBe('invalid_credentials');
});

test('a malformed token is refused', async () => {
  const { body } = await auth.postAuth('apple', { identityToken: 'not a token', authorizationCode: 'code' });
  expect(body.code).toBe('invalid_credentials');
});

test('a nonce works once', async () => {
  const credential = await createCredential();
  await auth.postAuth('apple', credential);
  expect((await auth.postAuth('apple', credential)).body.code).toBe('invalid_credentials');
});

test('a nonce expires after 10 minutes', async () => {
  const credential = await createCredential();
  backend.clock.advanceTime(10 * MINUTE_MS);
  expect((await auth.postAuth('apple', credential)).body.code).toBe('invalid_credentials');
});

test('an outage at Apple responds with 503', async () => {
  appleServer.state.isDown = true;
  expect((await signInWithApple()).status).toBe(503);
});

test('the refresh token is not stored in plaintext', async () => {
  const { accountId } = (await signInWithApple()).body;
  const { rows } = await backend.database.query('SELECT * FROM accounts WHERE id = $1', [accountId]);
  expect(rows[0].apple_refresh_token_encrypted).not.toContain(appleServer.state.issuedTokens[0]);
});

test('deletion revokes the refresh token', async () => {
  const { token } = (await signInWithApple()).body;
  await sendRequest(backend, 'DELETE', '/account', { token });
  expect(appleServer.state.revokedTokens).toEqual([appleServer.state.issuedTokens[0]]);
});

test('deletion succeeds when the revocation fails', async () => {
  const session = (await signInWithApple()).body;
  appleServer.state.isDown = true;
  const { status } = await sendRequest(backend, 'DELETE', '/account', { token: session.token });
  expect([status, await auth.getSyncStatus(session)]).toEqual([204, 401]);
});
