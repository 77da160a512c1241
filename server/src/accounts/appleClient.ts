import { createPrivateKey } from 'node:crypto';

import { compactDecrypt, CompactEncrypt, createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import { hashToken } from './sessions';

const REQUEST_TIMEOUT_MS = 8000;
const CLIENT_SECRET_LIFETIME = '5 minutes';

/** The jose errors that an invalid token causes. Any other error means that the key set could not be loaded. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const tokenReplySchema = z.object({ refresh_token: z.string() });

interface AppleSettings {
  /** Apple's origin without a trailing slash. It is also the expected `iss` claim. */
  baseUrl: string;
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** The PEM text of the .p8 file that belongs to `keyId`. */
  privateKey: string;
  /** A random secret. Its SHA-256 hash is the AES key for stored refresh tokens. */
  encryptionKey: string;
}

/** Each method rejects when Apple is unreachable or responds with an error. */
export interface AppleClient {
  /** Resolves with null unless the signature, issuer, audience and expiry of `identityToken` are valid. */
  verifyIdentityToken(identityToken: string): Promise<{ subject: string; nonce: string } | null>;
  /** Resolves with the encrypted refresh token. */
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeRefreshToken(encryptedRefreshToken: string): Promise<void>;
}

/** Throws when `settings.privateKey` is not a valid PEM key. */
export function createAppleClient(settings: AppleSettings): AppleClient {
  const { baseUrl, clientId, teamId, keyId } = settings;
  const signingKey = createPrivateKey(settings.privateKey);
  const encryptionKey = hashToken(settings.encryptionKey);
  const publicKeys = createRemoteJWKSet(new URL(`${baseUrl}/auth/keys`), { timeoutDuration: REQUEST_TIMEOUT_MS });

  function createClientSecret(): Promise<string> {
    return new SignJWT({ iss: teamId, sub: clientId, aud: baseUrl })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime(CLIENT_SECRET_LIFETIME)
      .sign(signingKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: await createClientSecret() }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple responded to POST ${path} with status ${response.status}`);
    return response;
  }

  return {
    async verifyIdentityToken(identityToken) {
      try {
        const { payload } = await jwtVerify<{ sub: string; nonce: string }>(identityToken, publicKeys, {
          algorithms: ['RS256'],
          issuer: baseUrl,
          audience: clientId,
          requiredClaims: ['exp', 'sub', 'nonce'],
        });
        return { subject: payload.sub, nonce: payload.nonce };
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      }
    },

    async exchangeAuthorizationCode(authorizationCode) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code: authorizationCode });
      const refreshToken = tokenReplySchema.parse(await response.json()).refresh_token;
      return new CompactEncrypt(Buffer.from(refreshToken))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey);
    },

    async revokeRefreshToken(encryptedRefreshToken) {
      const { plaintext } = await compactDecrypt(encryptedRefreshToken, encryptionKey);
      await postForm('/auth/revoke', { token: Buffer.from(plaintext).toString(), token_type_hint: 'refresh_token' });
    },
  };
}
