import { isProActive, type LocalDate, type Profile, type RecordKind, type RecordOf } from '@hoopfed/core';
import { isEqual } from 'es-toolkit';
import { createContext, use, useMemo, useRef, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services/services';
import type { PlayerState } from './localStore';
import type { OutboxEntry } from './outbox';
import type { PlayerStore } from './playerStore';
import { selectRecordsBetween } from './selectors';
import type { SessionState, SessionStore } from './sessionStore';
import { useScreenSubscription } from './useScreenSubscription';

export const SessionStoreContext = createContext<SessionStore | null>(null);
export const PlayerStoreContext = createContext<PlayerStore | null>(null);

export function useSessionStore(): SessionStore {
  const sessionStore = use(SessionStoreContext);
  if (!sessionStore) throw new Error('useSessionStore requires a SessionStoreContext provider');
  return sessionStore;
}

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useSessionStore().state, selector);
}

export function usePlayerStore(): PlayerStore {
  const playerStore = use(PlayerStoreContext);
  if (!playerStore) throw new Error('usePlayerStore requires a PlayerStoreContext provider');
  return playerStore;
}

/** `selector` must return a primitive or an object that the state already holds. */
export function usePlayerState<Value>(selector: (state: PlayerState) => Value): Value {
  const { state } = usePlayerStore();
  return useSyncExternalStore(useScreenSubscription(state), () => selector(state.getState()));
}

/** Keeps the previous result while the new one is deeply equal, as it is when the server confirms a write. */
function useStablePlayerState<Value>(selector: (state: PlayerState) => Value): Value {
  const previousRef = useRef<{ value: Value }>(null);
  return usePlayerState((state) => {
    const value = selector(state);
    if (!previousRef.current || !isEqual(previousRef.current.value, value)) previousRef.current = { value };
    return previousRef.current.value;
  });
}

/** Recomputes `isPro`, because a subscription can lapse without any synced change. */
export function useProfile(): Profile {
  const profile = useStablePlayerState((state) => state.view.profile);
  if (!profile) throw new Error('useProfile was called before the profile exists');
  const isPro = isProActive(profile.proUntil, useServices().clock.getNow());
  return useMemo(() => ({ ...profile, isPro }), [profile, isPro]);
}

export function useRecord<Kind extends RecordKind>(kind: Kind, id: string | undefined): RecordOf<Kind> | undefined {
  return useStablePlayerState((state) => (id === undefined ? undefined : state.view.records[kind].get(id)));
}

/** The result is unordered. */
export function useRecords<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[] {
  const collection = usePlayerState((state) => state.view.records[kind]);
  return useMemo(() => collection.values(), [collection]);
}

/** Both bounds are inclusive. The result is unordered. */
export function useRecordsBetween<Kind extends RecordKind>(
  kind: Kind,
  startDate: LocalDate,
  endDate: LocalDate,
): RecordOf<Kind>[] {
  return useStablePlayerState((state) => selectRecordsBetween(kind, state.view.records[kind], startDate, endDate));
}

export function useRejectedEntries(): OutboxEntry[] {
  const outbox = usePlayerState((state) => state.outbox);
  return useMemo(() => outbox.filter((entry) => entry.status === 'rejected'), [outbox]);
}
