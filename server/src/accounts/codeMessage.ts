import { CODE_LIFETIME_MINUTES, type CodePurpose } from '@hoopfed/core';

import type { MailMessage } from './mailer';

type MailContent = Omit<MailMessage, 'to'>;

const FOOTER = 'If you didn’t ask for this, you can ignore this email. Nothing has changed.';

const EXISTING_ACCOUNT_NOTICE: MailContent = {
  subject: 'You already have a Hoopfed account',
  text: `This address already has a Hoopfed account, so you don’t need a code. Open the app and sign in, or tap “Forgot password?” to choose a new password.\n\n${FOOTER}`,
};

const MISSING_ACCOUNT_NOTICE: MailContent = {
  subject: 'No Hoopfed account uses this address',
  text: `There is no Hoopfed password to reset for this address. You may have joined with another address or with Apple. You can also create an account in the app.\n\n${FOOTER}`,
};

function buildCodeContent(code: string, actionText: string): MailContent {
  return {
    subject: `${code} is your Hoopfed code`,
    text: `Your Hoopfed code is ${code}\n\nEnter it in the app within ${CODE_LIFETIME_MINUTES} minutes to ${actionText}. Don’t share it with anyone.\n\n${FOOTER}`,
  };
}

/** Returns a notice without `code` for a sign-up with a known address or a reset with an unknown one. */
export function buildCodeMessage(purpose: CodePurpose, code: string, hasAccount: boolean): MailContent {
  if (purpose === 'sign_up')
    return hasAccount ? EXISTING_ACCOUNT_NOTICE : buildCodeContent(code, 'create your account');
  return hasAccount ? buildCodeContent(code, 'choose a new password') : MISSING_ACCOUNT_NOTICE;
}
