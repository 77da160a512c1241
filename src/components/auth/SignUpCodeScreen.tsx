import { CODE_LIFETIME_MINUTES, codeInputSchema } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { useServices } from '@/services/services';
import { completeSignUp } from '@/store/actions/account';
import { useSessionStore } from '@/store/hooks';

import { CodeField } from './authFields';
import { AuthFormScreen } from './AuthFormScreen';
import { ResendCodeButton } from './ResendCodeButton';
import { useAuthForm } from './useAuthForm';

const FORM_SCHEMA = codeInputSchema.omit({ challengeToken: true });

export interface CodeScreenProps {
  email: string;
  challengeToken: string;
  onResend(): Promise<void>;
  onBack(): void;
}

export function SignUpCodeScreen({ email, challengeToken, onResend, onBack }: CodeScreenProps): ReactElement {
  const { api } = useServices();
  const sessionStore = useSessionStore();
  const form = useAuthForm(FORM_SCHEMA, { code: '' }, async ({ code }) => {
    await sessionStore.startSession(await completeSignUp(api, { challengeToken, code }));
  });

  return (
    <AuthFormScreen
      title="Create account"
      icon="email-fast-outline"
      heading="Check your email"
      message={`We wrote to ${email}. The code works for ${CODE_LIFETIME_MINUTES} minutes.`}
      submitTitle="Confirm"
      form={form}
      onBack={onBack}
      secondaryActions={<ResendCodeButton onResend={onResend} onSent={() => form.resetField('code')} />}
    >
      <CodeField control={form.control} name="code" onComplete={form.submitForm} />
    </AuthFormScreen>
  );
}
