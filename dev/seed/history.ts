import { randomUUID } from 'node:crypto';

import {
  addLocalDays,
  type Drill,
  getDayIndex,
  getInstant,
  getLocalDate,
  getWeekStart,
  type Instant,
  type LocalDate,
  type PlanWithDrills,
  type Profile,
  type ProfileInput,
  type ScheduleEvent,
} from '@hoopfed/core';
import { range } from 'es-toolkit';

import type { AppDependencies } from '../../server/src/dependencies';
import { runPlayerTransaction, updateProfile } from '../../server/src/sync/playerTransaction';
import { drawPlatePhoto } from '../server/drawnPlate';
import { BOX_SCORES, DAILY_MEALS, OPPONENTS } from './sampleData';
import { createSeedClient, type SeedClient } from './seedClient';

const PHOTO_INTERVAL_DAYS = 3;
const WATER_PER_MEAL_ML = 750;
const PRO_DURATION_DAYS = 365;
export const TRAINING_SETUP = { days: 3, sessionMin: 60, location: 'court', focus: 'shooting' };
export const MEAL_PLAN_SETUP = { stores: ['Aldi'], budget: 110, currency: 'USD', cookEffort: 'some', likes: ['pasta'] };

export const SAMPLE_PROFILE: ProfileInput = {
  position: 'PG',
  level: 'college',
  heightCm: 188,
  weightKg: 82,
  birthDate: '2005-04-12',
  trainingDays: [0, 2, 4],
  goals: ['skills'],
  dietaryNeeds: [],
  units: 'metric',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  remindersEnabled: true,
  disclaimerAccepted: true,
};

export interface HistoryOptions {
  profile: ProfileInput;
  /** A Pro history also has weekly drill and meal plans. */
  isPro: boolean;
  /** The history covers this many days before today, and today up to the current time. */
  dayCount: number;
  mealsPerDay: number;
  gameDayIndexes: number[];
}

interface SeededWeek {
  games: ScheduleEvent[];
  drills: Drill[];
}

interface SeededDay {
  date: LocalDate;
  /** The number of days since the start of the history. */
  offset: number;
  /** Nothing is recorded after this instant. */
  cutoff: Instant;
}

function pickCyclic<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

async function seedWeek(
  client: SeedClient,
  { date, offset }: SeededDay,
  { profile, isPro, gameDayIndexes }: HistoryOptions,
): Promise<SeededWeek> {
  const { timeZone } = client;
  const buildEvent = (dayIndex: number, time: string): object => ({
    id: randomUUID(),
    timeZone,
    startsAt: getInstant(addLocalDays(getWeekStart(date), dayIndex), time, timeZone),
    location: 'Central Gym',
  });
  const practices = profile.trainingDays
    .filter((dayIndex) => !gameDayIndexes.includes(dayIndex))
    .map((dayIndex) => ({ ...buildEvent(dayIndex, '18:00'), type: 'practice', title: 'Team practice' }));
  const games = gameDayIndexes.map((dayIndex) => {
    const opponent = pickCyclic(OPPONENTS, offset + dayIndex);
    return { ...buildEvent(dayIndex, '19:00'), type: 'game', title: `vs ${opponent}`, opponent };
  });

  client.setTime(date, '00:00');
  const events = await client.post<ScheduleEvent[]>('/events', { events: [...practices, ...games] });
  const week = { games: events.filter((event) => event.type === 'game'), drills: [] };
  if (!isPro) return week;
  const { drills } = await client.post<PlanWithDrills>('/plans/train', TRAINING_SETUP);
  await client.post('/plans/fuel', {
    ...MEAL_PLAN_SETUP,
    dietary: profile.dietaryNeeds,
    weekStart: getWeekStart(date),
  });
  return { ...week, drills };
}

async function uploadDrawnPlate(client: SeedClient, fields: Record<string, string>): Promise<void> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('photo', new Blob([await drawPlatePhoto()]));
  await client.post('/meals', form);
}

async function seedMeals(client: SeedClient, { date, offset, cutoff }: SeededDay, mealsPerDay: number): Promise<void> {
  const { timeZone } = client;
  for (const { slot, time, plates } of DAILY_MEALS.slice(0, mealsPerDay)) {
    const takenAt = client.setTime(date, time);
    if (takenAt > cutoff) return;
    const fields = { id: randomUUID(), takenAt, timeZone };
    if (slot === 'lunch' && offset % PHOTO_INTERVAL_DAYS === 0) {
      await uploadDrawnPlate(client, fields);
    } else {
      const items = Object.entries(pickCyclic(plates, offset)).map(([foodId, grams]) => ({ foodId, grams }));
      await client.post('/meals/manual', { ...fields, slot, items });
    }
    await client.post('/hydration', { id: randomUUID(), at: takenAt, timeZone, ml: WATER_PER_MEAL_ML });
  }
}

async function seedActivity(client: SeedClient, { date, offset, cutoff }: SeededDay, week: SeededWeek): Promise<void> {
  const completedAt = client.setTime(date, '22:00');
  if (completedAt > cutoff) return;
  for (const drill of week.drills.filter(({ localDate }) => localDate === date)) {
    await client.post(`/drills/${drill.id}/complete`, { completedAt });
  }
  for (const { id: eventId, opponent } of week.games.filter(({ localDate }) => localDate === date)) {
    await client.post('/games', {
      ...pickCyclic(BOX_SCORES, offset),
      id: randomUUID(),
      eventId,
      opponent,
      playedOn: date,
    });
  }
}

/** Onboards `accountId`, fills its history and returns a session token. */
export async function seedHistory(
  dependencies: AppDependencies,
  accountId: string,
  options: HistoryOptions,
): Promise<string> {
  const { timeZone } = options.profile;
  const cutoff = dependencies.clock.getNow().toISOString();
  const today = getLocalDate(cutoff, timeZone);
  const startDate = addLocalDays(today, -options.dayCount);
  const client = await createSeedClient(dependencies, accountId, timeZone);

  client.setTime(startDate, '00:00');
  const { id: profileId } = await client.post<Profile>('/profile', options.profile);
  const proUntil = options.isPro ? getInstant(addLocalDays(today, PRO_DURATION_DAYS), '00:00', timeZone) : null;
  await runPlayerTransaction(dependencies, profileId, (transaction) => updateProfile(transaction, { proUntil }));

  let week: SeededWeek = { games: [], drills: [] };
  for (const offset of range(options.dayCount + 1)) {
    const day = { date: addLocalDays(startDate, offset), offset, cutoff };
    if (offset === 0 || getDayIndex(day.date) === 0) week = await seedWeek(client, day, options);
    // A free login keeps today's scans unused.
    if (options.isPro || day.date < today) await seedMeals(client, day, options.mealsPerDay);
    await seedActivity(client, day, week);
  }

  await runPlayerTransaction(dependencies, profileId, (transaction) =>
    updateProfile(transaction, { celebratedTier: transaction.profile.tier }),
  );
  return client.token;
}
