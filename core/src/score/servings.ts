import { clamp } from 'es-toolkit';

import { type DietaryNeed, type DietTag, meetsDietaryNeeds } from '../foods';
import type { TargetNutrient } from './mealThresholds';
import { TIP_FOODS, type TipFood, type TipMenu } from './tipFoods';

/**
 * A tip cannot know how meat was slaughtered, or what a food is eaten with or after, so these tags are
 * excluded in addition to the ones that the need forbids outright.
 */
const CONDITIONAL_TAGS: Partial<Record<DietaryNeed, DietTag[]>> = {
  halal: ['meat'],
  kosher: ['meat', 'dairy', 'fish'],
};

interface ServingsRequest {
  nutrient: TargetNutrient;
  nutrientGrams: number;
  menu: TipMenu;
  dietaryNeeds: readonly DietaryNeed[];
  variantIndex: number;
}

export function selectVariant<Option>(options: readonly Option[], variantIndex: number): Option {
  return options[variantIndex % options.length];
}

function isAllowedFood({ dietTags }: TipFood, needs: readonly DietaryNeed[]): boolean {
  const excludedTags = needs.flatMap((need) => CONDITIONAL_TAGS[need] ?? []);
  return meetsDietaryNeeds(dietTags, needs) && !dietTags.some((tag) => excludedTags.includes(tag));
}

function listFoodOptions({ nutrient, menu, dietaryNeeds }: ServingsRequest): TipFood[] {
  const menuFoods = TIP_FOODS[nutrient].filter((food) => food.menus.includes(menu));
  const allowedFoods = menuFoods.filter((food) => isAllowedFood(food, dietaryNeeds));
  return allowedFoods.length < menuFoods.length ? allowedFoods : menuFoods.filter((food) => !food.isSubstitute);
}

/** Returns a suitable food in the household amount nearest to `nutrientGrams`, such as "two cups of rice". */
export function describeServings(request: ServingsRequest): string {
  const food = selectVariant(listFoodOptions(request), request.variantIndex);
  const servingCount = clamp(Math.round(request.nutrientGrams / food.nutrientGrams), 1, food.amountTexts.length);
  return food.amountTexts[servingCount - 1];
}
