import { clamp } from 'es-toolkit';

import { type DietaryNeed, type DietTag, meetsDietaryNeeds } from '../foods';

export type TipNutrient = 'carbs' | 'protein' | 'produce';
export type TipMenu = 'breakfast' | 'main' | 'snack' | 'preGameMeal' | 'preEventSnack' | 'halftime';

export interface TipFood {
  /** The id in the server's food table. */
  foodId: string;
  nutrient: TipNutrient;
  /** The text for one serving, and the text that follows a count of two or more. */
  singular: string;
  plural: string;
  servingGrams: number;
  /** Grams of `nutrient` in one serving. */
  nutrientGrams: number;
  maxServingCount: number;
  menus: TipMenu[];
  dietTags: DietTag[];
}

type TipFoodRow = [
  foodId: string,
  singular: string,
  plural: string,
  servingGrams: number,
  nutrientGrams: number,
  maxServingCount: number,
  menus: TipMenu[],
  dietTags: DietTag[],
];

// prettier-ignore
const ROWS_BY_NUTRIENT: Record<TipNutrient, TipFoodRow[]> = {
  carbs: [
    ['white-rice', 'a cup of rice', 'cups of rice', 158, 44, 2, ['main', 'preGameMeal'], []],
    ['pasta', 'a cup of pasta', 'cups of pasta', 140, 43, 2, ['main', 'preGameMeal'], ['gluten']],
    ['baked-potato', 'a baked potato', 'baked potatoes', 173, 36, 2, ['main', 'preGameMeal'], []],
    ['oatmeal', 'a cup of oatmeal', 'cups of oatmeal', 234, 28, 2, ['breakfast'], ['gluten']],
    ['bagel', 'a bagel', 'bagels', 105, 55, 1, ['breakfast', 'preEventSnack', 'snack'], ['gluten']],
    ['white-bread', 'a slice of toast', 'slices of toast', 28, 14, 3, ['breakfast'], ['gluten']],
    ['banana', 'a banana', 'bananas', 118, 27, 1, ['breakfast', 'snack', 'preEventSnack', 'halftime'], []],
    ['orange-juice', 'a glass of orange juice', 'glasses of orange juice', 248, 26, 1, ['breakfast'], []],
    ['pretzels', 'a handful of pretzels', 'handfuls of pretzels', 28, 22, 2, ['snack', 'preEventSnack', 'halftime'], ['gluten']],
    ['applesauce', 'an applesauce pouch', 'applesauce pouches', 90, 13, 2, ['preEventSnack', 'halftime'], []],
    ['rice-cake', 'a rice cake', 'rice cakes', 9, 7, 4, ['snack', 'preEventSnack'], []],
  ],
  protein: [
    ['chicken-breast', 'a palm-sized piece of chicken', 'palm-sized pieces of chicken', 85, 26, 1, ['main', 'preGameMeal'], ['meat']],
    ['salmon', 'a salmon fillet', 'salmon fillets', 120, 28, 1, ['main'], ['fish']],
    ['tuna', 'a can of tuna', 'cans of tuna', 113, 22, 1, ['main', 'preGameMeal'], ['fish']],
    ['tofu', 'a cup of tofu', 'cups of tofu', 250, 22, 1, ['main', 'preGameMeal'], []],
    ['lentils', 'a cup of lentils', 'cups of lentils', 198, 18, 1, ['main'], []],
    ['egg', 'an egg', 'eggs', 50, 6, 3, ['breakfast'], ['egg']],
    ['greek-yogurt', 'a cup of Greek yogurt', 'cups of Greek yogurt', 200, 20, 1, ['breakfast', 'snack'], ['dairy']],
    ['milk', 'a glass of milk', 'glasses of milk', 244, 8, 2, ['breakfast', 'snack'], ['dairy']],
    ['soy-milk', 'a glass of soy milk', 'glasses of soy milk', 244, 7, 2, ['breakfast', 'snack'], []],
  ],
  produce: [
    ['broccoli', 'a cup of broccoli', 'cups of broccoli', 155, 155, 1, ['main'], []],
    ['green-beans', 'a cup of green beans', 'cups of green beans', 125, 125, 1, ['main'], []],
    ['carrots', 'a handful of baby carrots', 'handfuls of baby carrots', 85, 85, 2, ['main'], []],
    ['strawberries', 'a cup of strawberries', 'cups of strawberries', 150, 150, 1, ['breakfast', 'snack'], []],
    ['orange', 'an orange', 'oranges', 140, 140, 1, ['breakfast', 'snack'], []],
    ['apple', 'an apple', 'apples', 180, 180, 1, ['breakfast', 'snack'], []],
  ],
};

const COUNT_WORDS = ['two', 'three', 'four'];

/**
 * A tip cannot know how meat was slaughtered, or what a food is eaten with or after, so these tags are
 * excluded in addition to the ones that the need forbids outright.
 */
const CONDITIONAL_TAGS: Partial<Record<DietaryNeed, DietTag[]>> = {
  halal: ['meat'],
  kosher: ['meat', 'dairy', 'fish'],
};

export function listTipFoods(nutrient: TipNutrient): TipFood[] {
  return ROWS_BY_NUTRIENT[nutrient].map(
    ([foodId, singular, plural, servingGrams, nutrientGrams, maxServingCount, menus, dietTags]) => ({
      foodId,
      nutrient,
      singular,
      plural,
      servingGrams,
      nutrientGrams,
      maxServingCount,
      menus,
      dietTags,
    }),
  );
}

export function findTipFoods(nutrient: TipNutrient, menu: TipMenu, needs: readonly DietaryNeed[]): TipFood[] {
  const excludedTags = needs.flatMap((need) => CONDITIONAL_TAGS[need] ?? []);
  return listTipFoods(nutrient).filter(
    ({ menus, dietTags }) =>
      menus.includes(menu) && meetsDietaryNeeds(dietTags, needs) && !dietTags.some((tag) => excludedTags.includes(tag)),
  );
}

/** Returns the household amount of `food` nearest to `nutrientGrams`, such as "two cups of rice". */
export function formatServings(food: TipFood, nutrientGrams: number): string {
  const servingCount = clamp(Math.round(nutrientGrams / food.nutrientGrams), 1, food.maxServingCount);
  return servingCount === 1 ? food.singular : `${COUNT_WORDS[servingCount - 2]} ${food.plural}`;
}
