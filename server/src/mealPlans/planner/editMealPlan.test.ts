import { findViolatedNeeds, type MealPlan } from '@hoopfed/core';
import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { parseMealWeekRequest } from '../../../../dev/try/fuel';
import { applyMealSwap, listMealSwaps, type MealPlanResult, planMealWeek, setMealStatus } from '.';

const weekRequest = parseMealWeekRequest({
  weightKg: 82,
  position: 'SF',
  budget: 300,
  gameDays: [5],
  likes: ['chicken'],
});
const original = planMealWeek(weekRequest);
const storedPlan: MealPlan = JSON.parse(JSON.stringify(original.plan));
const request = { plan: storedPlan, mealId: '1-dinner', foodTable: weekRequest.foodTable, dietaryNeeds: [] };

const getMeal = (plan: MealPlan) => plan.meals.filter(({ id }) => id === request.mealId)[0];
const listOtherFoods = (plan: MealPlan) =>
  plan.meals.filter(({ id }) => id !== request.mealId).map(({ foods }) => foods);

describe('swaps', () => {
  const swaps = listMealSwaps(request);
  const [firstSwap] = swaps;
  const swapped = applyMealSwap({ ...request, recipeId: firstSwap.recipeId });

  it('exist for every meal of a game day', () => {
    for (const { id } of storedPlan.meals.filter(({ day }) => day === 5)) {
      expect(listMealSwaps({ ...request, mealId: id }), id).not.toHaveLength(0);
    }
  });

  it('rank a liked dish first', () => {
    const [bestSwap] = listMealSwaps({ ...request, plan: { ...storedPlan, likes: ['picadillo', 'cuban'] } });
    expect(bestSwap).toMatchObject({ recipeId: 'picadillo', isLiked: true });
  });

  it('apply the recipe and totals that were listed', () => {
    expect(getMeal(swapped.plan)).toMatchObject({ recipe: { id: firstSwap.recipeId }, totals: firstSwap.totals });
  });

  it('leave the food of the other meals unchanged', () => {
    expect(listOtherFoods(swapped.plan)).toEqual(listOtherFoods(storedPlan));
  });

  it('keep the day’s carbs within 10% of the target', () => {
    const { totals, targets } = storedPlan.days[1];
    for (const swap of swaps) {
      const carbsG = totals.carbsG - getMeal(storedPlan).totals.carbsG + swap.totals.carbsG;
      expect(Math.abs(carbsG / targets.carbsG - 1)).toBeLessThanOrEqual(0.1);
    }
  });

  it('add the stated number of shopping items', () => {
    const originalKeys = original.shopping.map(({ ingredientKey }) => ingredientKey);
    for (const { recipeId, newItemCount } of swaps) {
      const { shopping } = applyMealSwap({ ...request, recipeId });
      expect(shopping.filter(({ ingredientKey }) => !originalKeys.includes(ingredientKey))).toHaveLength(newItemCount);
    }
  });

  it('meet a dietary need that was added after the plan was built', () => {
    const veganRequest = { ...request, dietaryNeeds: ['vegan' as const] };
    const { plan } = applyMealSwap({ ...veganRequest, recipeId: listMealSwaps(veganRequest)[0].recipeId });
    expect(findViolatedNeeds(getMeal(plan).dietTags, ['vegan'])).toEqual([]);
  });

  it('refuse a recipe that violates a dietary need', () => {
    expect(() => applyMealSwap({ ...request, dietaryNeeds: ['nut_allergy'], recipeId: 'pesto-pasta' })).toThrow(
      'doesn’t fit',
    );
  });

  it('refuse an unknown meal id', () => {
    expect(() => listMealSwaps({ ...request, mealId: '9-lunch' })).toThrow('isn’t in this week’s plan');
  });
});

describe('setMealStatus', () => {
  const withTeamMeal = setMealStatus({ ...request, status: 'team_meal' });

  it('removes a team meal’s ingredients from the shopping list', () => {
    const sumRequiredQty = ({ shopping }: MealPlanResult) => sumBy(shopping, ({ required }) => required.qty);
    const { recipe, sides } = getMeal(withTeamMeal.plan);
    const mealQty = sumBy(
      [recipe, ...sides].flatMap(({ ingredients }) => ingredients),
      ({ qty }) => qty,
    );
    expect(sumRequiredQty(original) - sumRequiredQty(withTeamMeal)).toBe(mealQty);
  });

  it('restores the original plan and list when the meal is planned again', () => {
    expect(setMealStatus({ ...request, plan: withTeamMeal.plan, status: 'planned' })).toEqual(original);
  });

  it('asks for a rebuild when the plan has a recipe that no longer exists', () => {
    const plan = structuredClone(storedPlan);
    plan.meals[0].recipe.id = 'removed-recipe';
    expect(() => setMealStatus({ ...request, plan, status: 'eaten_out' })).toThrow('Build it again');
  });
});
