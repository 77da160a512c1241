import { createUnauthorizedError, DomainError } from '@hoopfed/core';
import type { Context, MiddlewareHandler } from 'hono';

import { resumeSession } from '../accounts/sessions';
import type { AppDependencies } from '../dependencies';
import type { AppEnvironment } from './router';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

export function getBearerToken(context: Context): string | undefined {
  return context.req.header('Authorization')?.match(BEARER_PATTERN)?.[1];
}

export function requireSession({ database, clock }: AppDependencies): MiddlewareHandler<AppEnvironment> {
  return async (context, next) => {
    const token = getBearerToken(context);
    const session = token && (await resumeSession(database, token, clock.getNow()));
    if (!session) throw createUnauthorizedError();
    context.set('session', session);
    await next();
  };
}

export function requireProfile(): MiddlewareHandler<AppEnvironment> {
  return async (context, next) => {
    const { profileId } = context.get('session');
    if (!profileId) throw new DomainError('profile_required', 'Finish setting up your player first.');
    context.set('profileId', profileId);
    await next();
  };
}
