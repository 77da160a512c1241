import type { MealSlot, PlannedMealStatus } from '@hoopfed/core';
import { describe, expect, it } from 'vitest';

import { loadFoodTable } from '../../foods/foodTable';
import { buildMealPlan, type MealPlanHeader } from './buildMealPlan';
import { buildCatalog } from './catalog';
import { buildPlate } from './plate';

const { dishes } = buildCatalog({ dietary: [], likes: [] }, loadFoodTable());
const header: MealPlanHeader = {
  id: 'plan',
  profileId: 'profile',
  weekStart: '2027-01-04',
  weightKg: 80,
  shoppingDay: -1,
  days: [],
  stores: [],
  budget: 100,
  currency: 'USD',
  cookEffort: 'some',
  likes: [],
  dietary: [],
};

function createMeal(recipeId: string, day: number, slot: MealSlot, status: PlannedMealStatus = 'planned') {
  const [dish] = dishes.filter(({ definition }) => definition.id === recipeId);
  const [serving] = dish.servings.filter(({ scale }) => scale === 1);
  const time = {
    id: `${day}-${slot}`,
    day,
    slot,
    minuteOfDay: 720,
    minutesUntilGame: null,
    isRecovery: false,
    timingNote: null,
  };
  return { time, plate: buildPlate(dish, serving, []), status };
}

function buildPlanOfDish(recipeId: string, slot: MealSlot, days: number[]) {
  return buildMealPlan(
    header,
    days.map((day) => createMeal(recipeId, day, slot)),
  );
}

describe('Servings: a recipe for 2 with 300 g of chicken, cooked once for 3 meals', () => {
  const { plan, shopping } = buildPlanOfDish('ginger-chicken-rice', 'lunch', [0, 1, 2]);
  const expectedChicken = expect.objectContaining({ name: 'chicken breast', qty: 450, unit: 'g' });

  it('has 450 g in the recipe', () => {
    expect(plan.meals[0].recipe).toMatchObject({ servings: 3, ingredients: expect.arrayContaining([expectedChicken]) });
  });

  it('has 450 g on the shopping list, because leftovers buy nothing', () => {
    expect(shopping.find((line) => line.ingredientKey === 'chickenBreast')).toMatchObject({
      qty: '1 pack (450 g)',
      required: { qty: 450 },
    });
  });

  it('has 450 g in the prep guide', () => {
    expect(plan.prep[0].ingredients).toContainEqual(expectedChicken);
  });

  it('links the later meals to the first', () => {
    expect(plan.meals.map((meal) => meal.leftoverOfMealId)).toEqual([null, '0-lunch', '0-lunch']);
  });
});

describe('storage', () => {
  it('freezes rice that is eaten more than one day after cooking', () => {
    const { plan } = buildPlanOfDish('ginger-chicken-rice', 'lunch', [0, 1]);
    expect(plan.prep[1].text).toContain('Chill Monday’s lunch. Freeze Tuesday’s lunch.');
  });

  it('freezes other leftovers that are eaten more than three days after cooking', () => {
    const { plan } = buildPlanOfDish('beef-bolognese', 'dinner', [0, 3, 4]);
    expect(plan.meals[0].storageNote).toContain('Chill Thursday’s dinner. Freeze Friday’s dinner.');
  });

  it('makes a dish that cannot be frozen again after three days', () => {
    const { plan } = buildPlanOfDish('moroccan-couscous', 'dinner', [0, 3, 4]);
    expect(plan.meals.map((meal) => meal.source)).toEqual(['fresh', 'leftover', 'fresh']);
  });

  it('freezes raw chicken that is cooked after Tuesday', () => {
    const { plan } = buildPlanOfDish('chicken-fajitas', 'dinner', [1, 4]);
    expect(plan.prep[0].ingredients).toMatchObject([{ name: 'chicken breast for Friday', qty: 150 }]);
  });

  it('keeps raw chicken for Friday in the fridge when it is bought on Thursday', () => {
    const { plan } = buildMealPlan({ ...header, shoppingDay: 3 }, [createMeal('chicken-fajitas', 4, 'dinner')]);
    expect(plan.prep).toEqual([]);
  });

  it('moves a batch to the prep session when the dinner that cooks it becomes a team meal', () => {
    const meals = [createMeal('beef-bolognese', 0, 'dinner', 'team_meal'), createMeal('beef-bolognese', 1, 'lunch')];
    expect(buildMealPlan(header, meals).plan.meals[1]).toMatchObject({ source: 'prep', recipe: { servings: 1 } });
  });
});
