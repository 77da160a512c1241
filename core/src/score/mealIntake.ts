import { sumBy } from 'es-toolkit';

import type { FoodCategory } from '../foods';
import { sumNutrients } from '../meals';
import type { MealContext } from '../schedule';
import { createRampDown, type Curve, evaluateCurve, interpolateValue } from './curve';
import type { ScoredFood } from './scoreInput';

/** The grams of a meal that count toward its score. Alcoholic items contribute nothing. */
export interface MealIntake {
  carbsG: number;
  /** Sugar from sweets and sweet drinks that is excluded from `carbsG`. */
  discountedSugarG: number;
  proteinG: number;
  produceG: number;
  fatG: number;
  fiberG: number;
}

const PRODUCE_CATEGORIES: FoodCategory[] = ['vegetable', 'fruit', 'legume'];
const PARTIAL_PRODUCE_CATEGORIES: FoodCategory[] = ['dish', 'starchy_vegetable'];
/** Estimates the produce fraction of a food's weight from its grams of fiber per 100 kcal. */
const PRODUCE_FRACTION_CURVE: Curve = [
  [0.8, 0],
  [4, 0.8],
];

/** The fraction of a category's sugar that is discounted, close to an event and at other times. */
const SUGAR_DISCOUNTS: Partial<Record<FoodCategory, { nearEvent: number; otherwise: number }>> = {
  sweet: { nearEvent: 0.4, otherwise: 0.6 },
  soft_drink: { nearEvent: 0.6, otherwise: 0.6 },
  sports_drink: { nearEvent: 0, otherwise: 0.6 },
};
const NEAR_EVENT_RAMP = createRampDown(1.5, 4);

function getProduceFraction({ category, per100g }: ScoredFood): number {
  if (PRODUCE_CATEGORIES.includes(category)) return 1;
  if (!PARTIAL_PRODUCE_CATEGORIES.includes(category) || per100g.kcal === 0) return 0;
  return evaluateCurve(PRODUCE_FRACTION_CURVE, (100 * per100g.fiberG) / per100g.kcal);
}

function getDiscountedSugarG(item: ScoredFood, eventProximity: number): number {
  const discount = SUGAR_DISCOUNTS[item.category];
  if (!discount) return 0;
  const { sugarG, carbsG } = sumNutrients([item]);
  return Math.min(sugarG, carbsG) * interpolateValue(discount.otherwise, discount.nearEvent, eventProximity);
}

export function getMealIntake(items: readonly ScoredFood[], context: MealContext): MealIntake {
  const { hoursUntilGame, hoursSinceGame, hoursUntilPractice, hoursSincePractice } = context;
  const eventDistancesHours = [hoursUntilGame, hoursSinceGame, hoursUntilPractice, hoursSincePractice];
  const eventProximity = Math.max(...eventDistancesHours.map((hours) => evaluateCurve(NEAR_EVENT_RAMP, hours)));
  const countedItems = items.filter((item) => item.category !== 'alcohol');
  const { carbsG, proteinG, fatG, fiberG } = sumNutrients(countedItems);
  const discountedSugarG = sumBy(countedItems, (item) => getDiscountedSugarG(item, eventProximity));
  return {
    carbsG: carbsG - discountedSugarG,
    discountedSugarG,
    proteinG,
    produceG: sumBy(countedItems, (item) => item.grams * getProduceFraction(item)),
    fatG,
    fiberG,
  };
}
