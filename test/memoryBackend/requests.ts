import { randomUUID } from 'node:crypto';

import { createUnauthorizedError, DomainError, parseInput } from '@hoopfed/core';

export async function parseBody(context, schema) {
  return parseInput(schema, await context.req.json());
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
  if (!account) throw createUnauthorizedError();
  return account;
}

export function getPlayer(state, context) {
  const { player } = getAccount(state, context);
  if (!player) throw new DomainError('profile_required', 'Finish setting up your player first.');
  return player;
}
