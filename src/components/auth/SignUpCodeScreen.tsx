import { codeInputSchema, type Session } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';

import { ApiError } from '@/services/api';
import { useServices } from '@/services/services';
import { completeSignUp, signInWithPassword } from '@/store/actions/account';
import { useSessionStore } from '@/store/hooks';

import { CodeField } from './authFields';
import { CodeFormScreen, type CodeScreenProps } from './CodeFormScreen';
import { useAuthForm } from './useAuthForm';

const FORM_SCHEMA = codeInputSchema.omit({ challengeToken: true });

export function SignUpCodeScreen({
  email,
  password,
  challengeToken,
  onResend,
  onBack,
}: CodeScreenProps & { password: string }): ReactElement {
  const { api } = useServices();
  const sessionStore = useSessionStore();
  const [hasLostResponse, setHasLostResponse] = useState(false);

  /** A request whose response was lost may have used the code and created the account, so this falls back to sign-in. */
  async function requestSession(code: string): Promise<Session> {
    try {
      return await completeSignUp(api, { challengeToken, code });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isNetworkError) setHasLostResponse(true);
      if (error.code !== 'invalid_code' || !hasLostResponse) throw error;
      return signInWithPassword(api, { email, password }).catch(() => Promise.reject(error));
    }
  }

  const form = useAuthForm(FORM_SCHEMA, { code: '' }, async ({ code }) => {
    await sessionStore.startSession(await requestSession(code));
  });

  return (
    <CodeFormScreen
      title="Create account"
      submitTitle="Confirm"
      form={form}
      email={email}
      onResend={onResend}
      onBack={onBack}
    >
      <CodeField control={form.control} name="code" onComplete={form.submitForm} />
    </CodeFormScreen>
  );
}
