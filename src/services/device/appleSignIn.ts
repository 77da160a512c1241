import { signInAsync } from 'expo-apple-authentication';

import type { AppleSignIn } from '../appleSignIn';

export const iosAppleSignIn: AppleSignIn = {
  async requestCredential(nonce) {
    const { identityToken, authorizationCode } = await signInAsync({ nonce });
    if (!identityToken || !authorizationCode)
      throw new Error('Apple credential lacks identityToken or authorizationCode');
    return { identityToken, authorizationCode };
  },
};
