export interface AppleClient {
  /** Rejects unless the signature, issuer, audience and expiry of `identityToken` are valid. */
  verifyIdentityToken(identityToken: string): Promise<{ subject: string; nonce: string }>;
  /** Returns the refresh token. */
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}
