import { loginInputSchema } from '@hoopfed/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmailField, PasswordField } from '@/components/auth/authFields';
import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { emailDraftStore } from '@/components/auth/emailDraftStore';
import { ExpiredSessionBanner } from '@/components/auth/ExpiredSessionBanner';
import { useAuthForm } from '@/components/auth/useAuthForm';
import { Button, Row } from '@/components/ui';
import { useServices } from '@/services/services';
import { signInWithPassword } from '@/store/actions/account';
import { useSessionState, useSessionStore } from '@/store/hooks';

export default function SignInRoute(): ReactElement {
  const { api } = useServices();
  const sessionStore = useSessionStore();
  const expiredEmail = useSessionState((state) => state.expiredAccount?.email);
  const form = useAuthForm(loginInputSchema, { email: expiredEmail ?? '', password: '' }, async (credentials) => {
    await sessionStore.startSession(await signInWithPassword(api, credentials));
  });

  function openPasswordReset(): void {
    emailDraftStore.setState({ email: form.getValues('email') });
    router.navigate('/reset-password');
  }

  return (
    <AuthFormScreen
      title="Sign in"
      icon="basketball"
      heading="Welcome back"
      message="Pick up right where you left off."
      submitTitle="Sign in"
      form={form}
      banner={<ExpiredSessionBanner />}
      secondaryActions={
        <Row isSpread>
          <Button variant="text" title="Forgot password?" onPress={openPasswordReset} />
          <Button variant="text" title="Sign up" onPress={() => router.replace('/sign-up')} />
        </Row>
      }
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" label="Password" onSubmitEditing={form.submitForm} />
    </AuthFormScreen>
  );
}
