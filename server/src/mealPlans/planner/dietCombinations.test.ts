import {
  COOK_EFFORTS,
  DIETARY_NEEDS,
  type DietaryNeed,
  findViolatedNeeds,
  MEAL_SLOTS,
  mealPlanSchema,
  type PlannedMeal,
  POSITIONS,
} from '@hoopfed/core';
import { countBy, uniq } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';

import { parseMealWeekRequest } from '../../../../dev/try/fuel';
import { type MealPlanResult, planMealWeek } from '.';

const WEIGHTS_KG = [55, 130, 68, 82, 95, 110, 120];
const SCHEDULES = [
  {},
  { gameDays: [4, 5], practiceDays: [0, 2, 3], drillDays: [1] },
  { gameDays: [0, 2, 3, 6], gameTimes: ['20:00'], level: 'pro' },
  { gameDays: [5, 6], gameTimes: ['09:00', '14:00'], practiceDays: [1, 3], level: 'high_school' },
];

// These patterns check ingredient names independently of the diet tags that the planner uses.
const MEAT = 'chicken|turkey|beef|steak|pork|\\bham\\b';
const SEAFOOD = 'salmon|\\bcod\\b|tuna|shrimp';
const DAIRY = '(?<!soy |coconut )(milk|yogurt)|cheese|cheddar|mozzarella|feta|parmesan|pesto';
const FORBIDDEN_NAME_PATTERNS: Record<DietaryNeed, string> = {
  vegetarian: `${MEAT}|${SEAFOOD}|parmesan|pesto`,
  vegan: `${MEAT}|${SEAFOOD}|${DAIRY}|egg|honey|mayonnaise|granola`,
  halal: 'pork|\\bham\\b|parmesan|pesto',
  kosher: 'pork|\\bham\\b|shrimp|parmesan|pesto',
  gluten_free:
    '(?<!gluten-free )(bread|pasta|oats|corn flakes)|bagel|flour|pita|\\bbuns?\\b|couscous|egg noodles|granola|pretzel|soy sauce',
  dairy_free: DAIRY,
  nut_allergy: 'peanut|almond|pesto|granola',
};

const inputs = Array.from({ length: 2 ** DIETARY_NEEDS.length }, (_, mask) =>
  DIETARY_NEEDS.filter((_, bit) => mask & (1 << bit)),
)
  .flatMap((dietary) => COOK_EFFORTS.map((cookEffort) => ({ dietary, cookEffort })))
  .map((setup, index) => ({
    ...setup,
    ...SCHEDULES[index % SCHEDULES.length],
    weightKg: WEIGHTS_KG[index % WEIGHTS_KG.length],
    position: POSITIONS[index % POSITIONS.length],
    budget: index % 11 === 0 ? 20 : 400,
    seed: index,
  }));

let results: MealPlanResult[];

function listIngredientNames({ recipe, sides }: PlannedMeal) {
  return [recipe, ...sides].flatMap(({ ingredients }) => ingredients.map(({ name }) => name));
}

function filterNames(names: string[], pattern: string) {
  const expression = new RegExp(pattern, 'i');
  return names.filter((name) => expression.test(name));
}

function listDays() {
  return results.flatMap(({ plan }) => plan.days.map((day) => ({ ...day, weightKg: plan.weightKg })));
}

function listMeals() {
  return results.flatMap(({ plan }) => plan.meals);
}

describe('plans for all 128 combinations of needs at each effort', () => {
  beforeAll(() => {
    results = inputs.map((input) => planMealWeek(parseMealWeekRequest(input)));
  }, 300_000);

  it('match the stored schema', () => {
    for (const { plan } of results) expect(mealPlanSchema.safeParse(plan).error).toBeUndefined();
  });

  it('fill every slot of every day', () => {
    for (const { plan } of results) {
      expect(uniq(plan.meals.map(({ day, slot }) => `${day}-${slot}`))).toHaveLength(7 * MEAL_SLOTS.length);
    }
  });

  it('contain no forbidden ingredient in a meal or on the shopping list', () => {
    for (const { plan, shopping } of results) {
      const names = [...plan.meals.flatMap(listIngredientNames), ...shopping.map(({ name }) => name)];
      expect(plan.dietary.flatMap((need) => filterNames(names, FORBIDDEN_NAME_PATTERNS[need]))).toEqual([]);
    }
  });

  it('contain no meal whose diet tags violate a need', () => {
    for (const { plan } of results) {
      expect(plan.meals.flatMap((meal) => findViolatedNeeds(meal.dietTags, plan.dietary))).toEqual([]);
    }
  });

  it('serve no dairy within 6 hours after meat when kosher', () => {
    for (const { plan } of results.filter(({ plan }) => plan.dietary.includes('kosher'))) {
      const listMealHours = (pattern: string) =>
        plan.meals
          .filter((meal) => filterNames(listIngredientNames(meal), pattern).length > 0)
          .map(({ day, minuteOfDay }) => day * 24 + minuteOfDay / 60);
      const dairyHours = listMealHours(DAIRY);
      const waitHours = listMealHours(MEAT).flatMap((meatHour) => dairyHours.map((dairyHour) => dairyHour - meatHour));
      expect(waitHours.filter((hours) => hours >= 0 && hours < 6)).toEqual([]);
    }
  });

  it('keep daily carbs within 10% of the target', () => {
    expect(listDays().filter(({ totals, targets }) => Math.abs(totals.carbsG / targets.carbsG - 1) > 0.1)).toEqual([]);
  });

  it('keep daily protein between 1.4 and 2.2 g/kg', () => {
    const proteinGPerKg = listDays().map(({ totals, weightKg }) => totals.proteinG / weightKg);
    expect(proteinGPerKg.filter((value) => value < 1.4 || value > 2.2)).toEqual([]);
  });

  it('reach 95% of the daily energy target', () => {
    expect(listDays().filter(({ totals, targets }) => totals.kcal < 0.95 * targets.kcal)).toEqual([]);
  });

  it('serve at most twice the standard serving', () => {
    expect(listMeals().filter(({ recipe }) => recipe.servingScale > 2)).toEqual([]);
  });

  it('serve at most two sides with a meal', () => {
    expect(listMeals().filter(({ sides }) => sides.length > 2)).toEqual([]);
  });

  it('limit fat to a fifth of the energy of a pre-game meal', () => {
    const fatRatios = listMeals()
      .filter((meal) => meal.minutesUntilGame !== null)
      .map(({ totals }) => (totals.fatG * 9) / totals.kcal);
    expect(fatRatios).not.toHaveLength(0);
    expect(Math.max(...fatRatios)).toBeLessThan(0.205);
  });

  it('repeat no main dish more than three times', () => {
    for (const { plan } of results) {
      const mealCounts = countBy(
        plan.meals.filter(({ slot }) => slot !== 'snack'),
        ({ recipe }) => recipe.id,
      );
      expect(Math.max(...Object.values(mealCounts))).toBeLessThanOrEqual(3);
    }
  });

  it('use no recipe that takes longer than the effort allows', () => {
    const maxMinutes = { minimal: 15, some: 35, loves_cooking: Infinity };
    for (const { plan } of results) {
      expect(plan.meals.filter(({ recipe }) => recipe.minutes > maxMinutes[plan.cookEffort])).toEqual([]);
    }
  });

  it('have two prep sessions', () => {
    for (const { plan } of results) expect(uniq(plan.prep.map(({ day }) => day))).toEqual([-1, 2]);
  });

  it('list at most 50 items besides pantry staples', () => {
    for (const { shopping } of results)
      expect(shopping.filter((line) => !line.isPantry).length).toBeLessThanOrEqual(50);
  });

  it('serialize to under 100 kB', () => {
    for (const { plan } of results) expect(Buffer.byteLength(JSON.stringify(plan))).toBeLessThan(100_000);
  });
});
