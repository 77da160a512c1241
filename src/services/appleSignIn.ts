import type { AppleCredential } from '@hoopfed/core';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  onPress(): void;
}

export interface AppleSignIn {
  /** Apple's own button, in the style for a dark background. */
  Button: ComponentType<AppleButtonProps>;
  /** Resolves with null when the player cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
