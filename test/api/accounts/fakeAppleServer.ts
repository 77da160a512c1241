import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';

import { createAppleClient } from '../../../server/src/accounts/appleClient';

const CLIENT_ID = 'com.example.hoopfed';
const TEAM_ID = 'TEAM123456';
const IDENTITY_KEY_ID = 'identity-key';

/** Serves Apple's key, token and revoke routes on loopback, and returns a real `AppleClient` that uses them. */
export async function startFakeAppleServer() {
  const identityKeys = await generateKeyPair('RS256');
  const developerKeys = await generateKeyPair('ES256', { extractable: true });
  const publicJwk = { ...(await exportJWK(identityKeys.publicKey)), kid: IDENTITY_KEY_ID, alg: 'RS256', use: 'sig' };
  const state = { isDown: false, issuedTokens: [], revokedTokens: [] };

  async function parseAuthenticatedForm(context) {
    const form = await context.req.parseBody();
    const expectedClaims = {
      issuer: TEAM_ID,
      subject: form.client_id,
      audience: baseUrl,
      requiredClaims: ['exp', 'iat'],
    };
    await jwtVerify(form.client_secret, developerKeys.publicKey, expectedClaims);
    return form;
  }

  const app = new Hono()
    .use(async (context, next) => (state.isDown ? context.body(null, 503) : next()))
    .get('/auth/keys', (context) => context.json({ keys: [publicJwk] }))
    .post('/auth/token', async (context) => {
      const form = await parseAuthenticatedForm(context);
      if (form.grant_type !== 'authorization_code' || !form.code) return context.json({ error: 'invalid_grant' }, 400);
      state.issuedTokens.push(randomUUID());
      return context.json({ refresh_token: state.issuedTokens.at(-1) });
    })
    .post('/auth/revoke', async (context) => {
      state.revokedTokens.push((await parseAuthenticatedForm(context)).token);
      return context.body(null, 200);
    });
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false });
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;

  return {
    state,
    client: createAppleClient({
      baseUrl,
      clientId: CLIENT_ID,
      teamId: TEAM_ID,
      keyId: 'developer-key',
      privateKey: await exportPKCS8(developerKeys.privateKey),
      encryptionKey: randomUUID(),
    }),
    /** Returns the body of POST /auth/apple. `claims` override those of a valid identity token. */
    async createCredential(claims, signingKey = identityKeys.privateKey) {
      const validClaims = { iss: baseUrl, aud: CLIENT_ID, sub: randomUUID(), exp: Math.floor(Date.now() / 1000) + 600 };
      const identityToken = await new SignJWT({ ...validClaims, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: IDENTITY_KEY_ID })
        .sign(signingKey);
      return { identityToken, authorizationCode: randomUUID() };
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
