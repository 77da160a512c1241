import { expect, test } from 'vitest';

import { findMealConflicts, listUpcomingMeals } from './plannedMeals';
import type { MealPlan, PlannedMeal } from './schema';

const PLAN = {
  weekStart: '2027-01-11',
  meals: [
    { id: '0-lunch', day: 0, minuteOfDay: 750 },
    { id: '0-dinner', day: 0, minuteOfDay: 1470 },
    { id: '1-breakfast', day: 1, minuteOfDay: 450 },
  ],
} as MealPlan;
const NUT_MEAL = { status: 'planned', dietTags: ['nuts'] } as PlannedMeal;

test.each([
  ['2027-01-11', '14:00', '0-lunch'],
  ['2027-01-11', '14:01', '0-dinner'],
  ['2027-01-12', '00:20', '0-dinner'],
  ['2027-01-12', '06:00', '1-breakfast'],
  ['2027-01-18', '06:00', undefined],
])('the next meal on %s at %s is %s', (date, time, expectedId) => {
  expect(listUpcomingMeals(PLAN, date, time).at(0)?.id).toBe(expectedId);
});

test('a conflict names only the violated needs', () => {
  expect(findMealConflicts(NUT_MEAL, ['vegan', 'nut_allergy'])).toEqual(['nut_allergy']);
});

test('a team meal has no conflicts', () => {
  expect(findMealConflicts({ ...NUT_MEAL, status: 'team_meal' }, ['nut_allergy'])).toEqual([]);
});
