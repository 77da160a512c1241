import { randomInt } from 'node:crypto';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type CodeInput,
  type CodePurpose,
  createInvalidCodeError,
  MAX_CODE_ATTEMPT_COUNT,
  MINUTE_MS,
} from '@hoopfed/core';

import { type Database, type Queryable, queryFirstRow, queryRows } from '../database/pool';
import { generateToken, hashToken } from './sessions';

export interface CodeRequest {
  purpose: CodePurpose;
  email: string;
  /** Null for a password reset. */
  passwordHash: string | null;
}

/** The database never holds `challengeToken`, so a leaked hash cannot be searched over the million codes. */
function hashCode({ challengeToken, code }: CodeInput): Buffer {
  return hashToken(`${challengeToken}:${code}`);
}

export async function createEmailCode(database: Queryable, request: CodeRequest, now: Date): Promise<CodeInput> {
  const challengeToken = generateToken();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  await queryRows(
    database,
    `INSERT INTO email_codes (challenge_hash, code_hash, purpose, email, password_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      hashToken(challengeToken),
      hashCode({ challengeToken, code }),
      request.purpose,
      request.email,
      request.passwordHash,
      expiresAt,
    ],
  );
  return { challengeToken, code };
}

/**
 * Counts one attempt, deletes the code if it matches and returns its request. Throws `invalid_code` otherwise.
 * It takes the pool, because a rolled-back transaction would not count a failed attempt.
 */
export async function consumeEmailCode(
  database: Database,
  purpose: CodePurpose,
  input: CodeInput,
  now: Date,
): Promise<CodeRequest> {
  const challengeHash = hashToken(input.challengeToken);
  const allowedAttempt = await queryFirstRow(
    database,
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE challenge_hash = $1 AND purpose = $2 AND expires_at > $3 AND attempt_count < $4
     RETURNING attempt_count`,
    [challengeHash, purpose, now, MAX_CODE_ATTEMPT_COUNT],
  );
  if (!allowedAttempt) throw createInvalidCodeError();

  const request = await queryFirstRow<CodeRequest>(
    database,
    `DELETE FROM email_codes WHERE challenge_hash = $1 AND code_hash = $2
     RETURNING purpose, email, password_hash AS "passwordHash"`,
    [challengeHash, hashCode(input)],
  );
  if (!request) throw createInvalidCodeError();
  return request;
}

export async function deleteEmailCodes(database: Queryable, email: string): Promise<void> {
  await queryRows(database, 'DELETE FROM email_codes WHERE email = $1', [email]);
}
