import { type Credentials, MINIMUM_AGE, signUpInputSchema } from '@hoopfed/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { EmailField, PasswordField } from '@/components/auth/authFields';
import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { PrivacyButton } from '@/components/auth/PrivacyButton';
import { SignUpCodeScreen } from '@/components/auth/SignUpCodeScreen';
import { useAuthForm } from '@/components/auth/useAuthForm';
import { Button, Row } from '@/components/ui';
import { useServices } from '@/services/services';
import { requestSignUpCode } from '@/store/actions/account';

export default function SignUpRoute(): ReactElement {
  const { api } = useServices();
  const [pendingSignUp, setPendingSignUp] = useState<{ credentials: Credentials; challengeToken: string } | null>(null);

  async function sendCode(credentials: Credentials): Promise<void> {
    const { challengeToken } = await requestSignUpCode(api, credentials);
    setPendingSignUp({ credentials, challengeToken });
  }

  const form = useAuthForm(signUpInputSchema, { email: '', password: '' }, sendCode);

  if (pendingSignUp) {
    return (
      <SignUpCodeScreen
        {...pendingSignUp.credentials}
        challengeToken={pendingSignUp.challengeToken}
        onResend={() => sendCode(pendingSignUp.credentials)}
        onBack={() => setPendingSignUp(null)}
      />
    );
  }
  return (
    <AuthFormScreen
      title="Create account"
      icon="account-plus-outline"
      heading="Join the roster"
      message={`Free for players ${MINIMUM_AGE} and up. No real name needed.`}
      submitTitle="Send my code"
      form={form}
      secondaryActions={
        <Row isSpread>
          <Button variant="text" title="I already have an account" onPress={() => router.replace('/sign-in')} />
          <PrivacyButton />
        </Row>
      }
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} name="password" label="Password" isNew onSubmitEditing={form.submitForm} />
    </AuthFormScreen>
  );
}
