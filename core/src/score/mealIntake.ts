import { sumBy } from 'es-toolkit';

import type { FoodCategory } from '../foods';
import { sumNutrients } from '../meals';
import type { MealContext } from '../schedule';
import { createRampDown, type Curve, evaluateCurve } from './curve';
import type { ScoredFood } from './scoreInput';

/** The grams of a meal that count toward its score. Alcoholic items contribute nothing. */
export interface MealIntake {
  carbsG: number;
  /** Carbs from sweets and sweet drinks above their cap, which `carbsG` excludes. */
  uncountedCarbsG: number;
  proteinG: number;
  produceG: number;
  fatG: number;
  fiberG: number;
}

const PRODUCE_CATEGORIES: FoodCategory[] = ['vegetable', 'fruit', 'legume'];
const PARTIAL_PRODUCE_CATEGORIES: FoodCategory[] = ['dish', 'starchy_vegetable', 'sauce', 'drink'];
/** Estimates the produce fraction of a food's weight from its grams of fiber per 100 kcal. */
const PRODUCE_FRACTION_CURVE: Curve = [
  [0.8, 0],
  [4, 0.8],
];

const SWEET_CATEGORIES: FoodCategory[] = ['sweet', 'soft_drink'];
/** The largest fraction of a meal's carb target that sweets and sweet drinks can supply. */
const MAX_SWEET_CARBS_FRACTION = 0.3;
const NEAR_EVENT_RAMP = createRampDown(1.5, 4);

function getProduceFraction({ category, per100g }: ScoredFood): number {
  if (PRODUCE_CATEGORIES.includes(category)) return 1;
  if (!PARTIAL_PRODUCE_CATEGORIES.includes(category) || per100g.kcal === 0) return 0;
  return evaluateCurve(PRODUCE_FRACTION_CURVE, (100 * per100g.fiberG) / per100g.kcal);
}

/** A sports drink counts as a sweet drink except close to an event. */
function getSweetCarbsG(items: readonly ScoredFood[], context: MealContext): number {
  const { hoursUntilGame, hoursSinceGame, hoursUntilPractice, hoursSincePractice } = context;
  const eventDistancesHours = [hoursUntilGame, hoursSinceGame, hoursUntilPractice, hoursSincePractice];
  const eventProximity = Math.max(...eventDistancesHours.map((hours) => evaluateCurve(NEAR_EVENT_RAMP, hours)));
  const sweets = items.filter((item) => SWEET_CATEGORIES.includes(item.category));
  const sportsDrinks = items.filter((item) => item.category === 'sports_drink');
  return sumNutrients(sweets).carbsG + sumNutrients(sportsDrinks).carbsG * (1 - eventProximity);
}

export function getMealIntake(items: readonly ScoredFood[], carbsTargetG: number, context: MealContext): MealIntake {
  const countedItems = items.filter((item) => item.category !== 'alcohol');
  const { carbsG, proteinG, fatG, fiberG } = sumNutrients(countedItems);
  const uncountedCarbsG = Math.max(0, getSweetCarbsG(countedItems, context) - carbsTargetG * MAX_SWEET_CARBS_FRACTION);
  return {
    carbsG: carbsG - uncountedCarbsG,
    uncountedCarbsG,
    proteinG,
    produceG: sumBy(countedItems, (item) => item.grams * getProduceFraction(item)),
    fatG,
    fiberG,
  };
}
