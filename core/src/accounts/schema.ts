import { z } from 'zod';

import { idSchema, LIMITS } from '../common';
import { CODE_LENGTH } from './codes';

const EMAIL_MESSAGE = 'Enter an email like you@example.com.';

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const passwordSchema = z
  .string('Enter your password.')
  .max(LIMITS.passwordLength.max, `A password has up to ${LIMITS.passwordLength.max} characters.`);

const newPasswordSchema = passwordSchema.min(
  LIMITS.passwordLength.min,
  `Use at least ${LIMITS.passwordLength.min} characters.`,
);

const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email.`);

export const loginInputSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export const signUpInputSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export type Credentials = z.infer<typeof loginInputSchema>;

export const resetRequestInputSchema = z.object({ email: emailSchema });

/** The reply of a route that mails a code. The code is valid only together with `challengeToken`. */
export const challengeSchema = z.object({ challengeToken: z.string() });
export type Challenge = z.infer<typeof challengeSchema>;

export const codeInputSchema = challengeSchema.extend({ code: codeSchema });
export type CodeInput = z.infer<typeof codeInputSchema>;

export const passwordResetInputSchema = codeInputSchema.extend({ password: newPasswordSchema });
export type PasswordResetInput = z.infer<typeof passwordResetInputSchema>;

export const appleNonceSchema = z.object({ nonce: z.string() });
export type AppleNonce = z.infer<typeof appleNonceSchema>;

export const appleCredentialSchema = z.object({ identityToken: z.string(), authorizationCode: z.string() });
export type AppleCredential = z.infer<typeof appleCredentialSchema>;

/** The reply of every route that signs a player in. */
export const sessionSchema = z.object({
  token: z.string(),
  accountId: idSchema,
  /** Null for an account that signs in with Apple. */
  email: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;
