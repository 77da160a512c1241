import { clamp, sumBy } from 'es-toolkit';

import type { FoodCategory } from '../foods';
import { sumNutrients } from '../meals/items';
import { KCAL_PER_GRAM, type MealContext } from '../schedule';
import { createRampDown, evaluateCurve } from './curve';
import type { ScoredFood } from './scoreInput';

/** The grams of a meal that count toward its score. Alcoholic items contribute nothing. */
export interface MealIntake {
  carbsG: number;
  /** Carbs from discretionary foods above their cap, which `carbsG` excludes. */
  uncountedCarbsG: number;
  proteinG: number;
  produceG: number;
  fatG: number;
  fiberG: number;
}

const PRODUCE_CATEGORIES: FoodCategory[] = ['vegetable', 'fruit', 'legume'];
const PARTIAL_PRODUCE_CATEGORIES: FoodCategory[] = ['dish', 'starchy_vegetable', 'sauce', 'drink'];
// The produce in a mixed food is estimated from the fiber that its starch does not account for.
const STARCH_FIBER_PER_CARB_GRAM = 0.08;
const PRODUCE_EXTRA_FIBER_PER_100G = 2;
const MAX_PARTIAL_PRODUCE_FRACTION = 0.5;

const SWEET_CATEGORIES: FoodCategory[] = ['sweet', 'soft_drink'];
/** Identifies fries and chips. The protein limit excludes nut mixes. */
const FRIED_STARCH_CRITERIA = {
  categories: ['snack', 'starchy_vegetable'],
  minFatEnergyRatio: 0.38,
  maxProteinPer100g: 10,
};
/** The largest fraction of a meal's carb target that discretionary foods can supply. */
const MAX_DISCRETIONARY_CARBS_FRACTION = 0.3;
const NEAR_EVENT_RAMP = createRampDown(1.5, 4);

function isDiscretionaryFood({ category, per100g }: ScoredFood): boolean {
  const { categories, minFatEnergyRatio, maxProteinPer100g } = FRIED_STARCH_CRITERIA;
  const isFriedStarch =
    categories.includes(category) &&
    per100g.fatG * KCAL_PER_GRAM.fat > per100g.kcal * minFatEnergyRatio &&
    per100g.proteinG < maxProteinPer100g;
  return isFriedStarch || SWEET_CATEGORIES.includes(category);
}

function getProduceFraction(item: ScoredFood): number {
  if (PRODUCE_CATEGORIES.includes(item.category)) return 1;
  if (!PARTIAL_PRODUCE_CATEGORIES.includes(item.category) || isDiscretionaryFood(item)) return 0;
  const extraFiberPer100g = item.per100g.fiberG - item.per100g.carbsG * STARCH_FIBER_PER_CARB_GRAM;
  return clamp(extraFiberPer100g / PRODUCE_EXTRA_FIBER_PER_100G, 0, MAX_PARTIAL_PRODUCE_FRACTION);
}

/** A sports drink is discretionary except close to an event. */
function getDiscretionaryCarbsG(items: readonly ScoredFood[], context: MealContext): number {
  const { hoursUntilGame, hoursSinceGame, hoursUntilPractice, hoursSincePractice } = context;
  const eventDistancesHours = [hoursUntilGame, hoursSinceGame, hoursUntilPractice, hoursSincePractice];
  const eventProximity = Math.max(...eventDistancesHours.map((hours) => evaluateCurve(NEAR_EVENT_RAMP, hours)));
  const discretionaryFoods = items.filter(isDiscretionaryFood);
  const sportsDrinks = items.filter((item) => item.category === 'sports_drink');
  return sumNutrients(discretionaryFoods).carbsG + sumNutrients(sportsDrinks).carbsG * (1 - eventProximity);
}

export function getMealIntake(items: readonly ScoredFood[], carbsTargetG: number, context: MealContext): MealIntake {
  const countedItems = items.filter((item) => item.category !== 'alcohol');
  const { carbsG, proteinG, fatG, fiberG } = sumNutrients(countedItems);
  const uncountedCarbsG = Math.max(
    0,
    getDiscretionaryCarbsG(countedItems, context) - carbsTargetG * MAX_DISCRETIONARY_CARBS_FRACTION,
  );
  return {
    carbsG: carbsG - uncountedCarbsG,
    uncountedCarbsG,
    proteinG,
    produceG: sumBy(countedItems, (item) => item.grams * getProduceFraction(item)),
    fatG,
    fiberG,
  };
}
