import {
  applyProfileUpdate,
  buildAthleteSnapshot,
  getLocalDate,
  type Profile,
  type ProfileInput,
  type ProfileUpdate,
  requiresRescoring,
} from '@hoopfed/core';

import type { RecordChange } from '../outbox';
import type { PlayerStore } from '../playerStore';
import { mergeRecords } from '../recordSet';
import { buildRescoreChanges } from './rescoring';

export type OnboardingAnswers = Omit<ProfileInput, 'timeZone' | 'remindersEnabled'>;

/** Returns today's athlete snapshot and the re-scored meals that follow from it. */
function buildScoringChanges(store: PlayerStore, profile: Profile, now: Date): RecordChange[] {
  const records = store.getRecords();
  const snapshots = records.athleteSnapshots.values();
  const today = getLocalDate(now, profile.timeZone);
  const snapshot = buildAthleteSnapshot(profile, snapshots, store.services.createId(), today);
  return [
    { type: 'insert', kind: 'athleteSnapshots', record: snapshot },
    { type: 'update', kind: 'athleteSnapshots', id: snapshot.id, fields: snapshot },
    ...buildRescoreChanges(profile, mergeRecords(records, { athleteSnapshots: [snapshot] }), now),
  ];
}

export function createProfile(store: PlayerStore, answers: OnboardingAnswers): Promise<Profile> {
  const input: ProfileInput = { ...answers, timeZone: store.services.clock.getTimeZone(), remindersEnabled: true };
  return store.sendAndSync({ method: 'POST', path: '/profile', body: input });
}

/** Rejects with a `DomainError` for an invalid birth date. Pass only the changed fields. */
export async function updateProfile(store: PlayerStore, update: ProfileUpdate): Promise<void> {
  const previousProfile = store.getProfile();
  const now = store.services.clock.getNow();
  const profile = applyProfileUpdate(previousProfile, update, now);
  await store.enqueueWrite({
    request: { method: 'PATCH', path: '/profile', body: { ...update, changedAt: now.toISOString() } },
    recordKey: 'profile',
    partKeys: Object.keys(update),
    changes: requiresRescoring(previousProfile, profile) ? buildScoringChanges(store, profile, now) : [],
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
