import { z } from 'zod';

export const TRAINING_DAY_COUNTS = [1, 2, 3, 4, 5, 6] as const;
export const SESSION_LENGTHS_MIN = [30, 45, 60, 90] as const;

export const TRAINING_LOCATIONS = ['court', 'outdoor', 'gym', 'home'] as const;
export type TrainingLocation = (typeof TRAINING_LOCATIONS)[number];

export const TRAINING_FOCUSES = ['shooting', 'handling', 'finishing', 'defense', 'conditioning'] as const;
export type TrainingFocus = (typeof TRAINING_FOCUSES)[number];

/** The initial value of `hasHoop` for each location. */
export const DEFAULT_HAS_HOOP: Record<TrainingLocation, boolean> = {
  court: true,
  outdoor: true,
  gym: false,
  home: false,
};

export const trainingSetupSchema = z.object({
  days: z.literal(TRAINING_DAY_COUNTS, 'Pick 1 to 6 days.'),
  sessionMin: z.literal(SESSION_LENGTHS_MIN, 'Pick 30, 45, 60 or 90 minutes.'),
  location: z.enum(TRAINING_LOCATIONS, 'Pick court, outdoor, gym or home.'),
  focus: z.enum(TRAINING_FOCUSES, 'Pick shooting, handling, finishing, defense or conditioning.'),
  hasHoop: z.boolean('Tell us whether there’s a hoop.'),
});
export type TrainingSetup = z.infer<typeof trainingSetupSchema>;
