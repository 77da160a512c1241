import { randomInt, randomUUID } from 'node:crypto';

import {
  appleCredentialSchema,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeInputSchema,
  createAppleRefusalError,
  createAppleUnavailableError,
  createInvalidCodeError,
  createInvalidCredentialsError,
  loginInputSchema,
  MAX_CODE_ATTEMPT_COUNT,
  MINUTE_MS,
  passwordResetInputSchema,
  RECORD_KINDS,
  resetRequestInputSchema,
  signUpInputSchema,
} from '@hoopfed/core';
import { kebabCase, pick } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

import { buildCodeMessage } from '../../server/src/accounts/codeMessage';
import { createSession, getAccount, getPlayer, getToken, parseBody } from './requests';

const encodeJson = (value) => strToU8(JSON.stringify(value));

/** Sign in with Apple is unavailable until a test sets `state.apple` to an `AppleClient`. */
export function addAccountRoutes(app, state) {
  const challengesByToken = new Map();
  const appleNonces = new Set();

  const findAccount = (fieldName, value) =>
    [...state.accounts.values()].find((account) => account[fieldName] === value);

  function insertAccount(fields) {
    const account = { id: randomUUID(), email: null, player: null, ...fields };
    state.accounts.set(account.id, account);
    return account;
  }

  async function sendEmailCode(purpose, { email, password }) {
    const challengeToken = randomUUID();
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const expiresAtMs = state.clock.getNow().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS;
    challengesByToken.set(challengeToken, { purpose, email, password, code, expiresAtMs, attemptCount: 0 });
    await state.mailer.sendMail({
      to: email,
      ...buildCodeMessage(purpose, code, Boolean(findAccount('email', email))),
    });
    return { challengeToken };
  }

  function consumeEmailCode(purpose, { challengeToken, code }) {
    const challenge = challengesByToken.get(challengeToken);
    if (challenge?.purpose !== purpose) throw createInvalidCodeError();
    challenge.attemptCount += 1;
    const isExpired = challenge.expiresAtMs <= state.clock.getNow().getTime();
    if (isExpired || challenge.attemptCount > MAX_CODE_ATTEMPT_COUNT || challenge.code !== code) {
      throw createInvalidCodeError();
    }
    challengesByToken.delete(challengeToken);
    return challenge;
  }

  app.post('/auth/signup', async (context) =>
    context.json(await sendEmailCode('sign_up', await parseBody(context, signUpInputSchema))),
  );

  app.post('/auth/verify', async (context) => {
    const { email, password } = consumeEmailCode('sign_up', await parseBody(context, codeInputSchema));
    if (findAccount('email', email)) throw createInvalidCodeError();
    return context.json(createSession(state, insertAccount({ email, password })));
  });

  app.post('/auth/login', async (context) => {
    const { email, password } = await parseBody(context, loginInputSchema);
    const account = findAccount('email', email);
    if (account?.password !== password) throw createInvalidCredentialsError();
    return context.json(createSession(state, account));
  });

  app.post('/auth/logout', (context) => {
    state.accountIdsByToken.delete(getToken(context));
    return context.body(null, 204);
  });

  app.post('/auth/reset', async (context) =>
    context.json(await sendEmailCode('password_reset', await parseBody(context, resetRequestInputSchema))),
  );

  app.post('/auth/reset/confirm', async (context) => {
    const input = await parseBody(context, passwordResetInputSchema);
    const account = findAccount('email', consumeEmailCode('password_reset', input).email);
    if (!account) throw createInvalidCodeError();
    account.password = input.password;
    for (const [token, accountId] of state.accountIdsByToken) {
      if (accountId === account.id) state.accountIdsByToken.delete(token);
    }
    return context.json(createSession(state, account));
  });

  app.post('/auth/apple/nonce', (context) => {
    if (!state.apple) throw createAppleUnavailableError();
    const nonce = randomUUID();
    appleNonces.add(nonce);
    return context.json({ nonce });
  });

  app.post('/auth/apple', async (context) => {
    const { identityToken } = await parseBody(context, appleCredentialSchema);
    if (!state.apple) throw createAppleUnavailableError();
    const identity = await state.apple.verifyIdentityToken(identityToken);
    if (!appleNonces.has(identity?.nonce)) throw createAppleRefusalError();
    appleNonces.delete(identity.nonce);
    const account = findAccount('appleSubject', identity.subject) ?? insertAccount({ appleSubject: identity.subject });
    return context.json(createSession(state, account));
  });

  app.get('/account/export', async (context) => {
    const player = getPlayer(state, context);
    const files = {
      'account.json': encodeJson(pick(getAccount(state, context), ['id', 'email'])),
      'profile.json': encodeJson(player.profile),
    };
    for (const kind of RECORD_KINDS) files[`${kebabCase(kind)}.json`] = encodeJson(player.listRecords(kind));
    for (const meal of player.listRecords('meals').filter(({ photoKey }) => photoKey)) {
      const response = await app.request(`/meals/${meal.id}/photo`, { headers: context.req.header() });
      files[`photos/${meal.localDate}-${meal.id}.jpg`] = new Uint8Array(await response.arrayBuffer());
    }
    return context.body(zipSync(files), 200, { 'Content-Type': 'application/zip' });
  });

  app.delete('/account', (context) => {
    state.accounts.delete(getAccount(state, context).id);
    return context.body(null, 204);
  });
}
