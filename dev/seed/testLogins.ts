import { addLocalDays, getLocalDate } from '@hoopfed/core';

import { hashPassword } from '../../server/src/accounts/passwords';
import { insertEmailAccount } from '../../server/src/accounts/queries';
import type { AppDependencies } from '../../server/src/dependencies';
import { type HistoryOptions, SAMPLE_PROFILE, seedHistory } from './history';

export const TEST_PASSWORD = 'fourth-quarter';

const TEEN_AGE_DAYS = 17 * 365 + 60;

export const TEST_LOGINS: (HistoryOptions & { email: string; description: string })[] = [
  {
    email: 'free@hoopfed.test',
    description: 'a free rec-league wing',
    profile: {
      ...SAMPLE_PROFILE,
      position: 'SF',
      level: 'rec',
      birthDate: '1996-09-03',
      trainingDays: [1],
      goals: ['endurance'],
    },
    isPro: false,
    dayCount: 21,
    mealsPerDay: 2,
    gameDayIndexes: [3],
  },
  {
    email: 'pro@hoopfed.test',
    description: 'a Pro college guard in mid-season',
    profile: SAMPLE_PROFILE,
    isPro: true,
    dayCount: 42,
    mealsPerDay: 4,
    gameDayIndexes: [4, 5],
  },
  {
    email: 'teen@hoopfed.test',
    description: 'a 17-year-old center with a nut allergy',
    profile: {
      ...SAMPLE_PROFILE,
      position: 'C',
      level: 'high_school',
      heightCm: 203,
      weightKg: 97.52,
      birthDate: addLocalDays(getLocalDate(new Date(), SAMPLE_PROFILE.timeZone), -TEEN_AGE_DAYS),
      goals: ['strength'],
      dietaryNeeds: ['nut_allergy'],
      units: 'imperial',
    },
    isPro: false,
    dayCount: 14,
    mealsPerDay: 2,
    gameDayIndexes: [1, 4],
  },
];

/** Creates each login that does not exist yet. */
export async function seedTestLogins(dependencies: AppDependencies): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const login of TEST_LOGINS) {
    const account = await insertEmailAccount(
      dependencies.database,
      { email: login.email, passwordHash },
      dependencies.clock.getNow(),
    );
    if (account) await seedHistory(dependencies, account.id, login);
  }
}
