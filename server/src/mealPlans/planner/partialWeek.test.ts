import { COOK_EFFORTS, DAYS_PER_WEEK } from '@hoopfed/core';
import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { parseMealWeekRequest } from '../../../../dev/try/fuel';
import { planMealWeek } from '.';

const PLAYER = { weightKg: 82, position: 'SF', budget: 140, gameDays: [4, 5], practiceDays: [0, 2] };
const DIETS = [[], ['kosher'], ['vegan', 'gluten_free', 'nut_allergy']];

describe.each(range(DAYS_PER_WEEK))('plans built on day %d', (shoppingDay) => {
  const plans = COOK_EFFORTS.flatMap((cookEffort) =>
    DIETS.map(
      (dietary) => planMealWeek({ ...parseMealWeekRequest({ ...PLAYER, cookEffort, dietary }), shoppingDay }).plan,
    ),
  );

  it('have meals for exactly the remaining days', () => {
    for (const { meals } of plans) expect(uniq(meals.map(({ day }) => day))).toEqual(range(shoppingDay, DAYS_PER_WEEK));
  });

  it('reach the energy target of each remaining day', () => {
    const days = plans.flatMap((plan) => plan.days.slice(shoppingDay));
    expect(days.filter(({ totals, targets }) => totals.kcal < 0.95 * targets.kcal)).toEqual([]);
  });

  it('have no prep session in the past', () => {
    expect(plans.flatMap(({ prep }) => prep).filter(({ day }) => day < shoppingDay)).toEqual([]);
  });

  it('serve nothing on the first day that had to be made ahead', () => {
    const firstDayMeals = plans.flatMap(({ meals }) => meals).filter(({ day }) => day === shoppingDay);
    for (const { sourceNote } of firstDayMeals) expect(sourceNote).toMatch(/^\d+ min$/);
  });

  it('compare the cost with $20 a day of a $140 budget', () => {
    const expectedBudget = 20 * (DAYS_PER_WEEK - shoppingDay);
    for (const { budgetMessage } of plans) expect(budgetMessage).toContain(`your $${expectedBudget} budget`);
  });
});
