import { uniq } from 'es-toolkit';
import { z } from 'zod';

import {
  dayIndexSchema,
  idSchema,
  instantSchema,
  LIMITS,
  localDateSchema,
  queuedChangeSchema,
  timeZoneSchema,
} from '../common';
import { dietaryNeedSchema } from '../foods';

export const POSITIONS = ['PG', 'SG', 'SF', 'PF', 'C'] as const;
export const positionSchema = z.enum(POSITIONS, 'Pick your position.');
export type Position = z.infer<typeof positionSchema>;

export const LEVELS = ['rec', 'high_school', 'college', 'semi_pro', 'pro'] as const;
export const levelSchema = z.enum(LEVELS, 'Pick your level.');
export type Level = z.infer<typeof levelSchema>;

export const GOALS = ['endurance', 'explosiveness', 'strength', 'recovery', 'skills'] as const;
export const goalSchema = z.enum(GOALS);
export type Goal = z.infer<typeof goalSchema>;

export const unitsSchema = z.enum(['metric', 'imperial']);
export type Units = z.infer<typeof unitsSchema>;

const HEIGHT_MESSAGE = 'Enter a height from 120 to 250 cm (4 ft to 8 ft 2 in).';
const WEIGHT_MESSAGE = 'Enter a weight from 30 to 200 kg (67 to 440 lb).';

/** The fields a player may set. `xp`, `tier`, `isPro` and `handle` are server-owned. */
const editableProfileSchema = z.object({
  position: positionSchema,
  level: levelSchema,
  heightCm: z.int(HEIGHT_MESSAGE).min(LIMITS.heightCm.min, HEIGHT_MESSAGE).max(LIMITS.heightCm.max, HEIGHT_MESSAGE),
  weightKg: z.number(WEIGHT_MESSAGE).min(LIMITS.weightKg.min, WEIGHT_MESSAGE).max(LIMITS.weightKg.max, WEIGHT_MESSAGE),
  birthDate: localDateSchema,
  trainingDays: z.array(dayIndexSchema).overwrite(uniq),
  /** The first goal is the main goal. */
  goals: z.array(goalSchema).overwrite(uniq).min(1, 'Pick at least one goal.'),
  dietaryNeeds: z.array(dietaryNeedSchema).overwrite(uniq),
  units: unitsSchema,
  timeZone: timeZoneSchema,
  remindersEnabled: z.boolean(),
});

export const profileInputSchema = editableProfileSchema.extend({
  disclaimerAccepted: z.literal(true, 'Accept the disclaimer to continue.'),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileUpdateSchema = editableProfileSchema.partial().extend(queuedChangeSchema.shape);
export type ProfileUpdate = Partial<z.infer<typeof editableProfileSchema>>;

export const profileSchema = editableProfileSchema.extend({
  id: idSchema,
  authId: idSchema,
  archetype: z.string(),
  handle: z.string(),
  leaderboardOptIn: z.boolean(),
  xp: z.int(),
  tier: z.int(),
  /** The highest tier whose upgrade animation has played. It never decreases. */
  celebratedTier: z.int(),
  isPro: z.boolean(),
  proUntil: instantSchema.nullable(),
  disclaimerAcceptedAt: instantSchema,
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The profile fields that determine nutrition targets. */
export const athleteSchema = editableProfileSchema.pick({ weightKg: true, position: true, level: true });
export type Athlete = z.infer<typeof athleteSchema>;

/** The `Athlete` values in force from `effectiveDate` until the next snapshot. */
export const athleteSnapshotSchema = athleteSchema.extend({
  id: idSchema,
  profileId: idSchema,
  effectiveDate: localDateSchema,
});
export type AthleteSnapshot = z.infer<typeof athleteSnapshotSchema>;
