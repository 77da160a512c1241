import { DomainError } from '../common';

/** Covers a wrong, used, expired and exhausted code, so that the reply reveals nothing about the address. */
export function createInvalidCodeError(): DomainError {
  const message = 'That code is wrong or has expired. Check the newest email, or send a new code.';
  return new DomainError('invalid_code', message, { fieldErrors: { code: message } });
}

/** Covers an unknown address and a wrong password. */
export function createInvalidCredentialsError(): DomainError {
  const message = 'That email and password don’t match.';
  return new DomainError('invalid_credentials', message, { fieldErrors: { password: message } });
}

export function createAppleRefusalError(): DomainError {
  return new DomainError('invalid_credentials', 'Apple couldn’t confirm that sign-in. Try again.');
}

export function createAppleUnavailableError(): DomainError {
  return new DomainError('unavailable', 'Sign in with Apple isn’t available right now. Try again later.');
}
