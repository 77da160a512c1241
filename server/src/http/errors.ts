import { DomainError, ERROR_STATUS_BY_CODE, type ErrorBody } from '@hoopfed/core';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';

export function sendError(context: Context, { code, message, details }: DomainError): Response {
  if (details.retryAfterSeconds) context.header('Retry-After', String(details.retryAfterSeconds));
  const body: ErrorBody = { code, message, fieldErrors: details.fieldErrors };
  return context.json(body, ERROR_STATUS_BY_CODE[code]);
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof DomainError) return sendError(context, error);
    if (error instanceof HTTPException && error.status < 500) {
      return sendError(context, new DomainError('invalid_request', error.message));
    }
    // Only the stack is logged: other properties of database and SMTP errors can hold personal data.
    logger.error({ method: context.req.method, path: context.req.path, stack: error.stack }, 'Request failed');
    return sendError(context, new DomainError('internal', 'Something went wrong on our side. Try again in a moment.'));
  };
}
