import { type Session, sessionSchema } from '@hoopfed/core';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../services/services';
import { PlayerStore, type StoreServices } from './playerStore';

type SessionServices = StoreServices & Pick<Services, 'sessionStorage' | 'notifier'>;

export interface SessionState {
  isLoading: boolean;
  /** Null while signed out. */
  playerStore: PlayerStore | null;
  /** Set after a 401 until the next sign-in. That account's outbox is still on the phone. */
  expiredAccount: Pick<Session, 'email'> | null;
}

/** Tracks which account is signed in and owns its `PlayerStore`. */
export class SessionStore {
  readonly state = createStore<SessionState>(() => ({ isLoading: true, playerStore: null, expiredAccount: null }));
  private readonly services: SessionServices;

  constructor(services: SessionServices) {
    this.services = services;
  }

  /** Opens the stored session. A missing or unreadable one leaves the app signed out. */
  async resumeSession(): Promise<void> {
    try {
      const serializedSession = await this.services.sessionStorage.readSession();
      if (serializedSession) await this.openPlayerStore(sessionSchema.parse(JSON.parse(serializedSession)));
    } catch {
      this.state.setState({ expiredAccount: { email: null } });
    }
    this.state.setState({ isLoading: false });
  }

  async startSession(session: Session): Promise<void> {
    await this.services.sessionStorage.writeSession(JSON.stringify(session));
    await this.openPlayerStore(session);
  }

  /** Removes the account's token, records, outbox, photos and reminders from the phone, also after a 401 closed `playerStore`. */
  async signOut(playerStore = this.state.getState().playerStore): Promise<void> {
    if (!playerStore) return;
    const { api, notifier } = this.services;
    // Sign-out must work offline. A token that is not revoked expires unused.
    api.sendRequest({ method: 'POST', path: '/auth/logout', token: playerStore.session.token }).catch(noop);
    await this.closePlayerStore(playerStore, null);
    this.state.setState({ expiredAccount: null });
    await playerStore.deleteLocalData();
    const reminders = await notifier.listScheduled();
    await Promise.all(reminders.map((reminder) => notifier.cancel(reminder.id)));
  }

  stopSync(): void {
    this.state.getState().playerStore?.stopSync();
  }

  private async openPlayerStore(session: Session): Promise<void> {
    const playerStore: PlayerStore = new PlayerStore(
      session,
      this.services,
      () => void this.handleUnauthorized(playerStore),
    );
    await playerStore.loadCache();
    this.stopSync();
    this.state.setState({ playerStore, expiredAccount: null });
  }

  private async handleUnauthorized(playerStore: PlayerStore): Promise<void> {
    // A late 401 for an earlier session must not end the current one.
    if (this.state.getState().playerStore !== playerStore) return;
    if (playerStore.isDeletionUnconfirmed) await this.signOut(playerStore);
    else await this.closePlayerStore(playerStore, { email: playerStore.session.email });
  }

  private async closePlayerStore(
    playerStore: PlayerStore,
    expiredAccount: SessionState['expiredAccount'],
  ): Promise<void> {
    if (this.state.getState().playerStore !== playerStore) return;
    playerStore.stopSync();
    this.state.setState({ playerStore: null, expiredAccount });
    await this.services.sessionStorage.deleteSession();
  }
}
