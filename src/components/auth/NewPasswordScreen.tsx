import { CODE_LIFETIME_MINUTES, passwordResetInputSchema } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { showToast } from '@/components/ui';
import { useServices } from '@/services/services';
import { resetPassword } from '@/store/actions/account';
import { useSessionStore } from '@/store/hooks';

import { CodeField, PasswordField } from './authFields';
import { AuthFormScreen } from './AuthFormScreen';
import { ResendCodeButton } from './ResendCodeButton';
import type { CodeScreenProps } from './SignUpCodeScreen';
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
    <AuthFormScreen
      title="Reset password"
      icon="email-fast-outline"
      heading="Check your email"
      message={`We wrote to ${email}. The code works for ${CODE_LIFETIME_MINUTES} minutes.`}
      submitTitle="Save and sign in"
      form={form}
      onBack={onBack}
      secondaryActions={<ResendCodeButton onResend={onResend} onSent={() => form.resetField('code')} />}
    >
      <CodeField control={form.control} name="code" onComplete={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={form.submitForm}
      />
    </AuthFormScreen>
  );
}
