import { randomUUID } from 'node:crypto';

import { sendRequest } from '../../support/player';

export const PASSWORD = 'corner three ball';

export const generateEmail = () => `player-${randomUUID().slice(0, 8)}@example.com`;

/** Returns the code in the most recent message, or undefined if that message has none. */
export const getMailedCode = (backend) => backend.mailer.messages.at(-1).text.match(/\d{6}/)?.[0];

export const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

/** An API client for the /auth routes. */
export function createAuthClient(backend) {
  const postAuth = (path, body) => sendRequest(backend, 'POST', `/auth/${path}`, { body });

  async function requestCode(path, body) {
    const { challengeToken } = (await postAuth(path, body)).body;
    return { challengeToken, code: getMailedCode(backend) };
  }

  const requestSignUpCode = (email = generateEmail(), password = PASSWORD) =>
    requestCode('signup', { email, password });
  const requestResetCode = (email) => requestCode('reset', { email });

  return {
    postAuth,
    requestSignUpCode,
    requestResetCode,
    /** Resolves with the session. */
    signUp: async (email, password) => (await postAuth('verify', await requestSignUpCode(email, password))).body,
    signIn: (email, password = PASSWORD) => postAuth('login', { email, password }),
    resetPassword: async (email, password = PASSWORD) =>
      postAuth('reset/confirm', { ...(await requestResetCode(email)), password }),
    getSyncStatus: async ({ token }) => (await sendRequest(backend, 'GET', '/sync', { token })).status,
  };
}
