import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/ui';
import type { AppleSignIn } from '@/services/appleSignIn';
import { useServices } from '@/services/services';
import { signInWithApple } from '@/store/actions/account';
import { useSessionStore } from '@/store/hooks';

export function AppleSignInButton({ appleSignIn }: { appleSignIn: AppleSignIn }): ReactElement {
  const { api } = useServices();
  const sessionStore = useSessionStore();
  const [isPending, setIsPending] = useState(false);

  async function startSignIn(): Promise<void> {
    setIsPending(true);
    try {
      const session = await signInWithApple(api, appleSignIn);
      if (session) await sessionStore.startSession(session);
    } catch (error) {
      showErrorToast(error);
    }
    setIsPending(false);
  }

  return (
    <View style={isPending && styles.pending}>
      <appleSignIn.Button onPress={startSignIn} />
    </View>
  );
}

const styles = StyleSheet.create({
  pending: { opacity: 0.45, pointerEvents: 'none' },
});
