import { z } from 'zod';

export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_credentials: 400,
  unauthorized: 401,
  scan_limit: 403,
  pro_required: 403,
  adults_only: 403,
  purchase_refused: 403,
  not_found: 404,
  profile_required: 409,
  conflict: 409,
  deleted: 410,
  too_large: 413,
  invalid_photo: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const errorBodySchema = z.object({
  code: z.string(),
  /** Shown to the player as is. */
  message: z.string(),
  /** Validation messages by request field name. */
  fieldErrors: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

interface DomainErrorDetails {
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An expected refusal. The API serializes it as an `ErrorBody`, so `message` is user-facing text. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly details: DomainErrorDetails;

  constructor(code: ErrorCode, message: string, details: DomainErrorDetails = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}

export function createFieldError(fieldName: string, message: string): DomainError {
  return new DomainError('invalid_request', message, { fieldErrors: { [fieldName]: message } });
}

/** Keeps the first issue of each field. */
export function createValidationError({ issues }: z.core.$ZodError): DomainError {
  const fieldErrors: Record<string, string> = {};
  for (const issue of issues) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  return new DomainError('invalid_request', issues[0].message, { fieldErrors });
}

/** Throws `invalid_request` if `value` does not match `schema`. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

export function createUnauthorizedError(): DomainError {
  return new DomainError('unauthorized', 'Sign in again to continue.');
}

export function createNotFoundError(): DomainError {
  return new DomainError('not_found', 'We couldn’t find that.');
}

export function createDeletedError(): DomainError {
  return new DomainError('deleted', 'That was already deleted.');
}
