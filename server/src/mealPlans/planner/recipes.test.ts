import { DIETARY_NEEDS, hasRestrictionWording } from '@hoopfed/core';
import { describe, expect, it } from 'vitest';

import { type IngredientKey, INGREDIENTS, RECIPES, SIDES, SUBSTITUTES } from '../../../data/recipes';
import { loadFoodTable } from '../../foods/foodTable';
import { adaptRecipe } from './adaptRecipe';
import { buildCatalog } from './catalog';
import { getIngredient } from './ingredients';

const foodTable = loadFoodTable();
const ingredientKeys = Object.keys(INGREDIENTS) as IngredientKey[];
const getRecipe = (id: string) => RECIPES.filter((recipe) => recipe.id === id)[0];

describe('recipe data', () => {
  it('has at least 110 recipes with unique ids', () => {
    expect(RECIPES.length).toBeGreaterThanOrEqual(110);
    expect(new Set(RECIPES.map(({ id }) => id)).size).toBe(RECIPES.length);
  });

  it('links every ingredient to a food', () => {
    // The app logs a planned meal from its cached catalog, which holds only the everyday foods.
    const everydayFoodIds = new Set(foodTable.everydayFoods.map((food) => food.id));
    expect(ingredientKeys.filter((key) => !everydayFoodIds.has(getIngredient(key).foodId))).toEqual([]);
  });

  it('carries the diet tags of the linked food, unless the shopping item names a label to check', () => {
    const missingTags = ingredientKeys.flatMap((key) => {
      const { foodId, dietTags, labelChecks } = getIngredient(key);
      const foodTags = labelChecks ? [] : (foodTable.findFood(foodId)?.dietTags ?? []);
      return foodTags.filter((tag) => !dietTags.includes(tag)).map((tag) => `${key}: ${tag}`);
    });
    expect(missingTags).toEqual([]);
  });

  it('uses every ingredient', () => {
    const usedKeys = [
      ...[...RECIPES, ...SIDES].flatMap(({ ingredients }) => Object.keys(ingredients)),
      ...Object.values(SUBSTITUTES),
    ];
    expect(ingredientKeys.filter((key) => !usedKeys.includes(key))).toEqual([]);
  });

  it('measures a substitute in the unit of the ingredient that it replaces', () => {
    for (const [key, substituteKey] of Object.entries(SUBSTITUTES)) {
      expect(getIngredient(substituteKey).measure.unit).toBe(getIngredient(key as IngredientKey).measure.unit);
    }
  });

  it('states quantities whose single serving needs no rounding', () => {
    for (const { definition, amounts, servings } of buildCatalog({ dietary: [], likes: [] }, foodTable).dishes) {
      const standardServing = servings.find(({ scale }) => scale === 1);
      const recipeAmounts = standardServing?.amounts.map(({ key, qty }) => ({ key, qty: qty * definition.servings }));
      expect(recipeAmounts, definition.id).toEqual(amounts);
    }
  });

  it('uses only placeholders that are ingredients of the recipe', () => {
    for (const { id, title, steps, ingredients } of RECIPES) {
      const placeholders = [...[title, ...steps].join(' ').matchAll(/\{(\w+)\}/g)].map(([, key]) => key);
      expect(
        placeholders.filter((key) => !(key in ingredients)),
        id,
      ).toEqual([]);
    }
  });

  it('contains no restriction wording', () => {
    expect(RECIPES.flatMap(({ title, steps }) => [title, ...steps]).filter(hasRestrictionWording)).toEqual([]);
  });
});

describe('adaptRecipe', () => {
  it('names the substitute in the steps', () => {
    const recipe = adaptRecipe(getRecipe('ginger-chicken-rice'), ['gluten_free']);
    expect(recipe?.steps.at(-1)).toBe('Stir in the tamari and honey, and serve on the rice.');
  });

  it('never names a replaced or omitted ingredient', () => {
    const texts = RECIPES.map((recipe) => adaptRecipe(recipe, DIETARY_NEEDS)).flatMap((recipe) =>
      recipe ? [recipe.title, ...recipe.steps] : [],
    );
    const forbiddenPattern =
      /honey|peanut|almond|soy sauce|parmesan|cheddar|feta|\beggs?\b|(?<!soy |coconut )(milk|yogurt)/i;
    expect(texts.filter((text) => forbiddenPattern.test(text))).toEqual([]);
  });

  it('keeps the meat and replaces the dairy in a kosher recipe', () => {
    const keys = adaptRecipe(getRecipe('tikka-masala'), ['kosher'])?.amounts.map(({ key }) => key);
    expect(keys).toEqual(expect.arrayContaining(['chickenThigh', 'soyYogurt']));
    expect(keys).not.toContain('yogurt');
  });

  it('returns null when a required ingredient has no substitute', () => {
    expect(adaptRecipe(getRecipe('pesto-pasta'), ['nut_allergy'])).toBeNull();
  });
});
