import type { MealPlan } from '@hoopfed/core';
import { meanBy, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { parseMealWeekRequest } from '../../../../dev/try/fuel';
import { planMealWeek } from '.';

function planWeek(overrides = {}) {
  const input = { weightKg: 82, position: 'SF', budget: 300, gameDays: [5], practiceDays: [0, 2], ...overrides };
  return planMealWeek(parseMealWeekRequest(input));
}

const listRecipeIds = (plan: MealPlan) => plan.meals.map(({ recipe }) => recipe.id);
const baseline = planWeek();

describe('planMealWeek', () => {
  it('returns the same plan for the same seed', () => {
    expect(planWeek()).toEqual(baseline);
  });

  it('returns different meals for another seed', () => {
    expect(listRecipeIds(planWeek({ seed: 2 }).plan)).not.toEqual(listRecipeIds(baseline.plan));
  });

  it('favors liked foods', () => {
    const countSalmonMeals = (plan: MealPlan) => plan.meals.filter(({ recipe }) => /salmon/.test(recipe.title)).length;
    expect(countSalmonMeals(planWeek({ likes: [' SALMON '] }).plan)).toBeGreaterThan(countSalmonMeals(baseline.plan));
  });

  it('Allergy: no recipe, prep step or list names a nut, although pesto, satay and peanut butter are liked', () => {
    const { plan, shopping } = planWeek({ dietary: ['nut_allergy'], likes: ['pesto, satay, peanut butter'] });
    const recipeTexts = plan.meals.map(({ recipe, sides }) => [
      recipe.title,
      recipe.ingredients,
      recipe.steps,
      recipe.substitutions,
      sides,
    ]);
    expect(JSON.stringify([recipeTexts, plan.prep, shopping])).not.toMatch(/peanut|almond|cashew|walnut|pesto|satay/i);
  });

  it('varies the main dishes of a minimal-effort vegan, gluten-free and nut-free week', () => {
    const { plan } = planWeek({ cookEffort: 'minimal', dietary: ['vegan', 'gluten_free', 'nut_allergy'] });
    const mainMeals = plan.meals.filter(({ slot }) => slot !== 'snack');
    expect(uniq(mainMeals.map(({ recipe }) => recipe.id)).length).toBeGreaterThanOrEqual(10);
  });

  it('picks longer recipes for a player who loves cooking', () => {
    const getMeanMinutes = (plan: MealPlan) => meanBy(plan.meals, ({ recipe }) => recipe.minutes);
    expect(getMeanMinutes(planWeek({ cookEffort: 'loves_cooking' }).plan)).toBeGreaterThan(
      getMeanMinutes(baseline.plan),
    );
  });

  it('gives the recovery meal carbs and protein', () => {
    const [{ totals }] = baseline.plan.meals.filter((meal) => meal.isRecovery);
    expect(totals.carbsG / 82).toBeGreaterThanOrEqual(1);
    expect(totals.proteinG / 82).toBeGreaterThanOrEqual(0.3);
  });

  it('picks cheaper meals to meet a tight budget', () => {
    const budget = Math.round(baseline.plan.estCost * 0.85);
    expect(planWeek({ budget }).plan.estCost).toBeLessThanOrEqual(budget);
  });

  it('says so when the budget is too low for a full week', () => {
    const { plan } = planWeek({ budget: 15 });
    expect(plan.isOverBudget).toBe(true);
    expect(plan.budgetMessage).toMatch(/over your \$15 budget\. It’s the cheapest full week we found/);
  });

  it('buys the fewest packs that cover each required amount', () => {
    for (const { purchase, required } of baseline.shopping) {
      expect(purchase.packCount * purchase.packQty).toBeGreaterThanOrEqual(required.qty);
      expect((purchase.packCount - 1) * purchase.packQty).toBeLessThan(required.qty);
    }
  });

  it.each([30, 200])('reaches the energy target at the weight limit of %d kg', (weightKg) => {
    const { plan } = planWeek({ weightKg });
    expect(plan.days.filter(({ totals, targets }) => totals.kcal < 0.95 * targets.kcal)).toEqual([]);
  });
});
