import { DomainError, LIMITS } from '@hoopfed/core';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

function createBodyLimit(maxSize: number, message: string): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw new DomainError('too_large', message);
    },
  });
}

export function limitBodySize(): MiddlewareHandler {
  const limitJsonBody = createBodyLimit(LIMITS.jsonBodyBytes, 'That’s too much to save at once.');
  const limitPhotoUpload = createBodyLimit(
    LIMITS.photoBytes + LIMITS.jsonBodyBytes,
    `That photo is too large. The limit is ${LIMITS.photoBytes / 2 ** 20} MB.`,
  );
  return (context, next) => {
    if (context.req.method === 'GET') return next();
    // `bodyLimit` wraps the body in a web stream, which costs more than a small write. Node enforces Content-Length.
    if (Number(context.req.header('Content-Length')) <= LIMITS.jsonBodyBytes) return next();
    return context.req.path === '/meals' ? limitPhotoUpload(context, next) : limitJsonBody(context, next);
  };
}
