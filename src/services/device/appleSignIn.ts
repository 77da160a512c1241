import { appleCredentialSchema } from '@hoopfed/core';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInAsync,
} from 'expo-apple-authentication';
import { createElement, type ReactElement } from 'react';

import { RADIUS } from '@/theme';

import type { AppleButtonProps, AppleSignIn } from '../appleSignIn';

/** The native button has no intrinsic size. */
const BUTTON_SIZE = { width: '100%', height: 50 } as const;

function AppleButton({ onPress }: AppleButtonProps): ReactElement {
  return createElement(AppleAuthenticationButton, {
    buttonType: AppleAuthenticationButtonType.CONTINUE,
    buttonStyle: AppleAuthenticationButtonStyle.WHITE,
    cornerRadius: RADIUS.card,
    style: BUTTON_SIZE,
    onPress,
  });
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

export const iosAppleSignIn: AppleSignIn = {
  Button: AppleButton,
  async requestCredential(nonce) {
    try {
      // Without requested scopes, Apple shares neither the name nor the e-mail address.
      return appleCredentialSchema.parse(await signInAsync({ nonce }));
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
