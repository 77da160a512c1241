import {
  type AppleNonce,
  type Challenge,
  type CodeInput,
  type Credentials,
  DomainError,
  type PasswordResetInput,
  type Session,
} from '@hoopfed/core';

import type { Api } from '../../services/api';
import type { AppleSignIn } from '../../services/appleSignIn';
import type { Sharing } from '../../services/sharing';
import type { PlayerStore } from '../playerStore';
import type { SessionStore } from '../sessionStore';

/** Constant, so that each export replaces the previous one in the phone's cache. */
const EXPORT_FILE_NAME = 'hoopfed-data.zip';

export function requestSignUpCode(api: Api, credentials: Credentials): Promise<Challenge> {
  return api.sendRequest({ method: 'POST', path: '/auth/signup', body: credentials });
}

export function completeSignUp(api: Api, input: CodeInput): Promise<Session> {
  return api.sendRequest({ method: 'POST', path: '/auth/verify', body: input });
}

export function signInWithPassword(api: Api, credentials: Credentials): Promise<Session> {
  return api.sendRequest({ method: 'POST', path: '/auth/login', body: credentials });
}

export function requestResetCode(api: Api, email: string): Promise<Challenge> {
  return api.sendRequest({ method: 'POST', path: '/auth/reset', body: { email } });
}

export function resetPassword(api: Api, input: PasswordResetInput): Promise<Session> {
  return api.sendRequest({ method: 'POST', path: '/auth/reset/confirm', body: input });
}

/** Resolves with null when the player cancels Apple's sheet. */
export async function signInWithApple(api: Api, appleSignIn: AppleSignIn): Promise<Session | null> {
  const { nonce } = await api.sendRequest<AppleNonce>({ method: 'POST', path: '/auth/apple/nonce' });
  const credential = await appleSignIn.requestCredential(nonce);
  if (!credential) return null;
  return api.sendRequest<Session>({ method: 'POST', path: '/auth/apple', body: credential });
}

/** Counts the records with a write that the server has not accepted. */
export function countUnsentRecords(store: PlayerStore): number {
  const unsentEntries = store.state.getState().outbox.filter((entry) => entry.status !== 'acknowledged');
  return new Set(unsentEntries.map((entry) => entry.recordKey)).size;
}

/** Sends the outbox first, so that the archive includes it. */
export async function exportAccountData(store: PlayerStore, sharing: Sharing): Promise<void> {
  await store.sync();
  const { syncError } = store.state.getState();
  if (syncError) throw new DomainError('unavailable', syncError);

  const { api } = store.services;
  const source = { url: `${api.baseUrl}/account/export`, headers: { Authorization: `Bearer ${store.session.token}` } };
  try {
    await sharing.shareDownload(source, EXPORT_FILE_NAME, 'application/zip');
  } catch {
    throw new DomainError(
      'unavailable',
      'Couldn’t download your data. Check your connection and free space, or try again in an hour.',
    );
  }
}

export async function deleteAccount(store: PlayerStore, sessionStore: SessionStore): Promise<void> {
  await store.requestAccountDeletion();
  await sessionStore.signOut(store);
}
