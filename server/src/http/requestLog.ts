import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

/** Logs failed requests at info level and all others at debug level. Headers, queries and bodies are never logged. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    const level = context.error ? 'info' : 'debug';
    if (!logger.isLevelEnabled(level)) return;
    const { method, path } = context.req;
    logger[level](
      { method, path, status: context.res.status, durationMs: Math.round(performance.now() - startMs) },
      'Request',
    );
  };
}
