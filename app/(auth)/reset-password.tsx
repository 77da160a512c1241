import { resetRequestInputSchema } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';

import { EmailField } from '@/components/auth/authFields';
import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { emailDraftStore } from '@/components/auth/emailDraftStore';
import { NewPasswordScreen } from '@/components/auth/NewPasswordScreen';
import { useAuthForm } from '@/components/auth/useAuthForm';
import { useServices } from '@/services/services';
import { requestResetCode } from '@/store/actions/account';

export default function ResetPasswordRoute(): ReactElement {
  const { api } = useServices();
  const [pendingReset, setPendingReset] = useState<{ email: string; challengeToken: string } | null>(null);

  async function sendCode({ email }: { email: string }): Promise<void> {
    const { challengeToken } = await requestResetCode(api, email);
    setPendingReset({ email, challengeToken });
  }

  const form = useAuthForm(resetRequestInputSchema, emailDraftStore.getState(), sendCode);

  if (pendingReset) {
    return (
      <NewPasswordScreen
        {...pendingReset}
        onResend={() => sendCode(pendingReset)}
        onBack={() => setPendingReset(null)}
      />
    );
  }
  return (
    <AuthFormScreen
      title="Reset password"
      icon="lock-reset"
      heading="Let’s get you back in"
      message="We’ll email you a code to set a new password."
      submitTitle="Send my code"
      form={form}
    >
      <EmailField control={form.control} name="email" returnKeyType="send" onSubmitEditing={form.submitForm} />
    </AuthFormScreen>
  );
}
