import { ADULT_AGE, getAge, type LocalDate } from '@hoopfed/core';

import { requestConfirmation } from '@/components/ui';

/** Resolves with whether the player confirmed the age that `birthDate` gives. */
export function confirmAge(birthDate: LocalDate, today: LocalDate): Promise<boolean> {
  const age = getAge(birthDate, today);
  return requestConfirmation({
    title: `You’re ${age}, right?`,
    message:
      age < ADULT_AGE
        ? 'Check it now. Later on, you can’t change your birth date to make you older.'
        : `We ask because the leaderboard is only for players ${ADULT_AGE} and over.`,
    confirmTitle: `Yes, I’m ${age}`,
    cancelTitle: 'Change birth date',
  });
}
