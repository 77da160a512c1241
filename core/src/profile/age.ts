import type { LocalDate } from '../common';

export const MINIMUM_AGE = 13;
export const ADULT_AGE = 18;
const MAXIMUM_AGE = 100;

/** Compares `MM-DD` strings, so a 29 February birthday falls on 1 March in non-leap years. */
export function getAge(birthDate: LocalDate, today: LocalDate): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}

export function isAdult(birthDate: LocalDate, today: LocalDate): boolean {
  return getAge(birthDate, today) >= ADULT_AGE;
}

/** Returns a user-facing message, or null for a valid date. Pass `storedBirthDate` when editing a profile. */
export function getBirthDateError(birthDate: LocalDate, today: LocalDate, storedBirthDate?: LocalDate): string | null {
  const age = getAge(birthDate, today);
  if (birthDate > today) return 'Your birth date can’t be in the future.';
  if (age < MINIMUM_AGE) return `Hoopfed is for players aged ${MINIMUM_AGE} and up.`;
  if (age > MAXIMUM_AGE) return 'Check the year of your birth date.';
  // Any earlier date brings the 18th birthday forward, even one that leaves the player a minor today.
  if (storedBirthDate && !isAdult(storedBirthDate, today) && birthDate < storedBirthDate) {
    return `While you’re under ${ADULT_AGE}, you can’t change this date to make you older.`;
  }
  return null;
}
