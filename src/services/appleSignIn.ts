export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface AppleSignIn {
  /** Resolves with null when the player cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
