import { CODE_LIFETIME_MINUTES } from '@hoopfed/core';
import type { ReactElement, ReactNode } from 'react';

import { AuthFormScreen } from './AuthFormScreen';
import { ResendCodeButton } from './ResendCodeButton';
import type { FormSubmission } from './useAuthForm';

export interface CodeScreenProps {
  email: string;
  challengeToken: string;
  onResend(): Promise<void>;
  onBack(): void;
}

interface CodeFormScreenProps extends Omit<CodeScreenProps, 'challengeToken'> {
  title: string;
  submitTitle: string;
  form: FormSubmission & { resetField(name: 'code'): void };
  /** The form's fields. */
  children: ReactNode;
}

/** The layout of a form that takes the code mailed to `email`. A resend clears the form's `code` field. */
export function CodeFormScreen({ email, form, onResend, ...screenProps }: CodeFormScreenProps): ReactElement {
  return (
    <AuthFormScreen
      {...screenProps}
      icon="email-fast-outline"
      heading="Check your email"
      message={`We wrote to ${email}. The code works for ${CODE_LIFETIME_MINUTES} minutes.`}
      form={form}
      secondaryActions={<ResendCodeButton onResend={onResend} onSent={() => form.resetField('code')} />}
    />
  );
}
