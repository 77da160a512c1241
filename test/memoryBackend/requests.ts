import { randomUUID } from 'node:crypto';

import { createValidationError, DomainError } from '@hoopfed/core';

export function parseValue(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

export async function parseBody(context, schema) {
  return parseValue(schema, await context.req.json());
}

export function createSession(state, account) {
  const token = randomUUID();
  state.accountIdsByToken.set(token, account.id);
  return { token, accountId: account.id, email: account.email };
}

export function getToken(context) {
  return context.req.header('Authorization')?.replace('Bearer ', '');
}

export function getAccount(state, context) {
  const account = state.accounts.get(state.accountIdsByToken.get(getToken(context)));
  if (!account) throw new DomainError('unauthorized', 'Sign in again to continue.');
  return account;
}

export function getPlayer(state, context) {
  const { player } = getAccount(state, context);
  if (!player) throw new DomainError('profile_required', 'Finish setting up your player first.');
  return player;
}
