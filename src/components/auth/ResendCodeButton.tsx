import { type ReactElement, useEffect, useState } from 'react';

import { Button, showErrorToast, showToast, Text } from '@/components/ui';

/** Disables the button after a resend, because the server rate-limits codes per address. */
const COOLDOWN_MS = 30_000;

export function ResendCodeButton({ onResend, onSent }: { onResend(): Promise<void>; onSent(): void }): ReactElement {
  const [status, setStatus] = useState<'idle' | 'sending' | 'sent'>('idle');

  useEffect(() => {
    if (status !== 'sent') return;
    const timer = setTimeout(() => setStatus('idle'), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [status]);

  async function resendCode(): Promise<void> {
    setStatus('sending');
    try {
      await onResend();
      onSent();
      setStatus('sent');
      showToast('Sent. Use the code in the newest email.');
    } catch (error) {
      setStatus('idle');
      showErrorToast(error);
    }
  }

  return (
    <>
      <Button
        variant="text"
        title={status === 'sent' ? 'New code sent' : 'Send a new code'}
        isLoading={status === 'sending'}
        disabled={status === 'sent'}
        onPress={resendCode}
      />
      <Text variant="caption" color="muted" align="center">
        Nothing yet? Give it a minute and check your spam.
      </Text>
    </>
  );
}
