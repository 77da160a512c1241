import { CODE_LIFETIME_MINUTES, codeInputSchema, type Session } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';

import { ApiError } from '@/services/api';
import { useServices } from '@/services/services';
import { completeSignUp, signInWithPassword } from '@/store/actions/account';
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

export function SignUpCodeScreen({
  email,
  password,
  challengeToken,
  onResend,
  onBack,
}: CodeScreenProps & { password: string }): ReactElement {
  const { api } = useServices();
  const sessionStore = useSessionStore();
  const [hasUnansweredAttempt, setHasUnansweredAttempt] = useState(false);

  /** An attempt whose reply was lost may have consumed the code and created the account, which `password` then opens. */
  async function requestSession(code: string): Promise<Session> {
    try {
      return await completeSignUp(api, { challengeToken, code });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isNetworkError) setHasUnansweredAttempt(true);
      if (error.code !== 'invalid_code' || !hasUnansweredAttempt) throw error;
      return signInWithPassword(api, { email, password }).catch(() => Promise.reject(error));
    }
  }

  const form = useAuthForm(FORM_SCHEMA, { code: '' }, async ({ code }) => {
    await sessionStore.startSession(await requestSession(code));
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
