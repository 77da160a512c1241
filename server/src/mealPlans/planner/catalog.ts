import { type DietaryNeed, type MealPlanSetup, type Nutrients, sumNutrients, type WeighedFood } from '@hoopfed/core';
import { compact } from 'es-toolkit';

import { type RecipeDefinition, RECIPES, type SideDefinition, SIDES } from '../../../data/recipes';
import type { FoodTable } from '../../foods/foodTable';
import { type AdaptedRecipe, adaptRecipe } from './adaptRecipe';
import { getIngredient, type IngredientAmount } from './ingredients';
import { createLikeMatcher } from './likes';

/** One serving of a dish or side at one size. Nutrients are computed from the rounded amounts. */
export interface Serving {
  scale: number;
  amounts: IngredientAmount[];
  foods: (WeighedFood & { foodId: string })[];
  nutrients: Nutrients;
}

export interface Dish extends AdaptedRecipe {
  definition: RecipeDefinition;
  adaptedFor: DietaryNeed[];
  matchedLikes: string[];
  servings: Serving[];
}

export interface SideOption extends AdaptedRecipe {
  definition: SideDefinition;
  serving: Serving;
}

/** Every dish and side that meets one set of dietary needs. */
export interface Catalog {
  dishes: Dish[];
  sides: SideOption[];
}

const DISH_SCALES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];
const SIDE_SCALES: Record<SideDefinition['category'], number[]> = { food: [1, 2], drink: [1, 1.5, 2] };
const SLICES_PER_SANDWICH = 2;

function buildServing(
  recipeAmounts: IngredientAmount[],
  servingCount: number,
  scale: number,
  foodTable: FoodTable,
): Serving {
  const amounts = recipeAmounts.map(({ key, qty }) => {
    const { increment } = getIngredient(key).measure;
    return { key, qty: Math.max(1, Math.round((qty * scale) / servingCount / increment)) * increment };
  });
  const foods = amounts.map(({ key, qty }) => {
    const { foodId, measure } = getIngredient(key);
    const food = foodTable.findFood(foodId);
    if (!food) throw new Error(`Ingredient "${key}" refers to unknown foodId "${foodId}".`);
    return { foodId, grams: Math.max(1, Math.round(qty * measure.unitGrams)), per100g: food.per100g };
  });
  return { scale, amounts, foods, nutrients: sumNutrients(foods) };
}

/** A countable first ingredient, such as tortillas, limits a recipe to the scales that do not split it. */
function listDishScales({ kind, servings }: RecipeDefinition, [firstAmount]: IngredientAmount[]): number[] {
  const { unit, increment } = getIngredient(firstAmount.key).measure;
  if (unit !== 'piece' && unit !== 'slice') return DISH_SCALES;
  const multiple = kind === 'sandwich' && unit === 'slice' ? SLICES_PER_SANDWICH : increment;
  return DISH_SCALES.filter((scale) => Number.isInteger((firstAmount.qty * scale) / servings / multiple));
}

export function buildCatalog(
  { dietary, likes }: Pick<MealPlanSetup, 'dietary' | 'likes'>,
  foodTable: FoodTable,
): Catalog {
  const matchLikes = createLikeMatcher(likes);

  const dishes = RECIPES.map((definition): Dish | null => {
    const recipe = adaptRecipe(definition, dietary);
    if (!recipe) return null;
    const ingredientNames = recipe.amounts.map(({ key }) => getIngredient(key).name);
    return {
      ...recipe,
      definition,
      adaptedFor: dietary,
      matchedLikes: matchLikes([recipe.title, definition.kind, definition.keywords, ...ingredientNames].join(' ')),
      servings: listDishScales(definition, recipe.amounts).map((scale) =>
        buildServing(recipe.amounts, definition.servings, scale, foodTable),
      ),
    };
  });

  const sides = SIDES.flatMap((definition): SideOption[] => {
    const recipe = adaptRecipe(definition, dietary);
    if (!recipe) return [];
    return SIDE_SCALES[definition.category].map((scale) => ({
      ...recipe,
      definition,
      serving: buildServing(recipe.amounts, 1, scale, foodTable),
    }));
  });

  return { dishes: compact(dishes), sides };
}
