import { createRoute } from '@hono/zod-openapi';
import {
  appleCredentialSchema,
  appleNonceSchema,
  challengeSchema,
  codeInputSchema,
  loginInputSchema,
  passwordResetInputSchema,
  resetRequestInputSchema,
  sessionSchema,
  signUpInputSchema,
} from '@hoopfed/core';

import type { AppDependencies } from '../dependencies';
import { getBearerToken } from '../http/authentication';
import { createRouter, defineJsonBody, defineJsonResponses, EMPTY_RESPONSES, type Router } from '../http/router';
import { createAppleNonce, signInWithApple } from './appleAuth';
import { getClientAddress } from './clientAddress';
import { completeSignUp, resetPassword, sendEmailCode, signInWithPassword } from './emailAuth';
import { hashPassword } from './passwords';
import { revokeSession } from './sessions';

export function createAuthRoutes(dependencies: AppDependencies): Router {
  const { database, rateLimiter, trustedProxyCount } = dependencies;
  const router = createRouter();

  router.use('/auth/*', async (context, next) => {
    await rateLimiter.countRequest('authPerAddress', getClientAddress(context, trustedProxyCount));
    await next();
  });

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/signup',
      summary: 'Mail a sign-up code',
      security: [],
      request: { body: defineJsonBody(signUpInputSchema) },
      responses: defineJsonResponses(challengeSchema),
    }),
    async (context) => {
      const { email, password } = context.req.valid('json');
      const passwordHash = await hashPassword(password);
      return context.json(await sendEmailCode(dependencies, { purpose: 'sign_up', email, passwordHash }), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/verify',
      summary: 'Create the account with the mailed code',
      security: [],
      request: { body: defineJsonBody(codeInputSchema) },
      responses: defineJsonResponses(sessionSchema),
    }),
    async (context) => context.json(await completeSignUp(dependencies, context.req.valid('json')), 200),
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in with e-mail address and password',
      security: [],
      request: { body: defineJsonBody(loginInputSchema) },
      responses: defineJsonResponses(sessionSchema),
    }),
    async (context) => context.json(await signInWithPassword(dependencies, context.req.valid('json')), 200),
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/logout',
      summary: 'Revoke the bearer token, if it is valid',
      responses: EMPTY_RESPONSES,
    }),
    async (context) => {
      const token = getBearerToken(context);
      if (token) await revokeSession(database, token);
      return context.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/reset',
      summary: 'Mail a password reset code',
      security: [],
      request: { body: defineJsonBody(resetRequestInputSchema) },
      responses: defineJsonResponses(challengeSchema),
    }),
    async (context) => {
      const { email } = context.req.valid('json');
      const challenge = await sendEmailCode(dependencies, { purpose: 'password_reset', email, passwordHash: null });
      return context.json(challenge, 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/reset/confirm',
      summary: 'Set a new password with the mailed code',
      security: [],
      request: { body: defineJsonBody(passwordResetInputSchema) },
      responses: defineJsonResponses(sessionSchema),
    }),
    async (context) => context.json(await resetPassword(dependencies, context.req.valid('json')), 200),
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/apple/nonce',
      summary: 'Issue a single-use nonce for Sign in with Apple',
      security: [],
      responses: defineJsonResponses(appleNonceSchema),
    }),
    async (context) => context.json({ nonce: await createAppleNonce(dependencies) }, 200),
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/apple',
      summary: 'Sign in with an Apple identity token',
      security: [],
      request: { body: defineJsonBody(appleCredentialSchema) },
      responses: defineJsonResponses(sessionSchema),
    }),
    async (context) => context.json(await signInWithApple(dependencies, context.req.valid('json')), 200),
  );

  return router;
}
