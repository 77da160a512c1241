import { passwordResetInputSchema } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { showToast } from '@/components/ui';
import { useServices } from '@/services/services';
import { resetPassword } from '@/store/actions/account';
import { useSessionStore } from '@/store/hooks';

import { CodeField, PasswordField } from './authFields';
import { CodeFormScreen, type CodeScreenProps } from './CodeFormScreen';
import { useAuthForm } from './useAuthForm';

const FORM_SCHEMA = passwordResetInputSchema.omit({ challengeToken: true });

export function NewPasswordScreen({ email, challengeToken, onResend, onBack }: CodeScreenProps): ReactElement {
  const { api } = useServices();
  const sessionStore = useSessionStore();
  const form = useAuthForm(FORM_SCHEMA, { code: '', password: '' }, async (values) => {
    await sessionStore.startSession(await resetPassword(api, { ...values, challengeToken }));
    showToast('Password changed. Your other phones are signed out.');
  });

  return (
    <CodeFormScreen
      title="Reset password"
      submitTitle="Save and sign in"
      form={form}
      email={email}
      onResend={onResend}
      onBack={onBack}
    >
      <CodeField control={form.control} name="code" onComplete={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={form.submitForm}
      />
    </CodeFormScreen>
  );
}
