import {
  applyProfileUpdate,
  buildAthleteSnapshot,
  type Profile,
  type ProfileInput,
  type ProfileUpdate,
  requiresRescoring,
} from '@hoopfed/core';

import type { RecordChange } from '../outbox';
import type { PlayerStore } from '../playerStore';

export type OnboardingAnswers = Omit<ProfileInput, 'timeZone' | 'remindersEnabled'>;

function buildSnapshotChanges(store: PlayerStore, profile: Profile): RecordChange[] {
  const { clock, createId } = store.services;
  const snapshots = [...store.getRecords().athleteSnapshots.values()];
  const snapshot = buildAthleteSnapshot(profile, snapshots, createId(), clock.getNow());
  return [
    { type: 'insert', kind: 'athleteSnapshots', record: snapshot },
    { type: 'update', kind: 'athleteSnapshots', id: snapshot.id, fields: snapshot },
  ];
}

export function createProfile(store: PlayerStore, answers: OnboardingAnswers): Promise<Profile> {
  const input: ProfileInput = { ...answers, timeZone: store.services.clock.getTimeZone(), remindersEnabled: true };
  return store.sendAndSync({ method: 'POST', path: '/profile', body: input });
}

/** Rejects with a `DomainError` for an invalid birth date. Pass only the changed fields. */
export async function updateProfile(store: PlayerStore, update: ProfileUpdate): Promise<void> {
  const previousProfile = store.getProfile();
  const profile = applyProfileUpdate(previousProfile, update, store.services.clock.getNow());
  await store.enqueueWrite({
    request: { method: 'PATCH', path: '/profile', body: update },
    recordKey: 'profile',
    changes: requiresRescoring(previousProfile, profile) ? buildSnapshotChanges(store, profile) : [],
    profileChanges: { ...update, archetype: profile.archetype, leaderboardOptIn: profile.leaderboardOptIn },
    label: 'Profile change',
    fixPath: '/settings/profile',
  });
}

/** Stores the device's time zone if it differs from the profile's. The server derives "today" from it. */
export async function syncTimeZone(store: PlayerStore): Promise<void> {
  const timeZone = store.services.clock.getTimeZone();
  const { profile } = store.state.getState().view;
  if (!profile || profile.timeZone === timeZone) return;
  await store.enqueueWrite({
    request: { method: 'PATCH', path: '/profile', body: { timeZone } },
    recordKey: 'profile/timeZone',
    changes: [],
    profileChanges: { timeZone },
    label: 'Time zone change',
  });
}
