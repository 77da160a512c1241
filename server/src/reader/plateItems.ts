import { type Food, MAX_ALTERNATIVE_COUNT, type MealItemInput } from '@hoopfed/core';
import { clamp, invariant, orderBy, sortBy, sumBy, uniq } from 'es-toolkit';

import type { FoodTable } from '../foods/foodTable';
import { type Candidate, GARNISH_CLASS } from './foodClasses';
import type { CellPrediction, PlatePrediction } from './plateModel';
import { findRegions, type Region } from './regions';
import { SIMILAR_FOOD_IDS } from './similarFoods';

export const MAX_ITEM_COUNT = 6;
const MIN_FOOD_PROBABILITY = 0.5;
/** Every region after the largest needs this share of the food area and this probability. */
const MIN_SIDE_ITEM = { areaShare: 0.04, probability: 0.3 };
const MIN_CERTAIN_PROBABILITY = 0.6;
/** The score of a candidate's nth similar food is the candidate's probability times this factor to the nth power. */
const SIMILAR_FOOD_DECAY = 0.35;
/** The weight of the usual portion in its geometric mean with the model's grams. */
const USUAL_PORTION_WEIGHT = 0.1;
const MAX_USUAL_PORTION_MULTIPLE = 3;
const GRAMS_STEP = 5;

function estimateGrams(region: Region, food: Food): number {
  const modelGrams = sumBy(region.cells, (cell) => cell.grams);
  const blendedGrams = modelGrams ** (1 - USUAL_PORTION_WEIGHT) * food.usualGrams ** USUAL_PORTION_WEIGHT;
  const grams = clamp(blendedGrams, GRAMS_STEP, MAX_USUAL_PORTION_MULTIPLE * food.usualGrams);
  return Math.round(grams / GRAMS_STEP) * GRAMS_STEP;
}

/** Ranks the model's other candidates together with the similar foods of every candidate. */
function rankAlternatives(candidates: readonly Candidate[]): string[] {
  const scoredFoods = candidates
    .filter(({ className }) => className !== GARNISH_CLASS)
    .flatMap(({ className, probability }) =>
      [className, ...SIMILAR_FOOD_IDS[className]].map((foodId, index) => ({
        foodId,
        score: probability * SIMILAR_FOOD_DECAY ** index,
      })),
    );
  const rankedFoodIds = uniq(orderBy(scoredFoods, ['score'], ['desc']).map(({ foodId }) => foodId));
  return rankedFoodIds.slice(1, 1 + MAX_ALTERNATIVE_COUNT);
}

/** Returns the medoid, because the centroid of a ring-shaped or split region lies outside it. */
function findLabelPosition(cells: readonly CellPrediction[]): MealItemInput['labelPosition'] {
  const sumDistances = (cell: CellPrediction): number => sumBy(cells, ({ x, y }) => Math.hypot(x - cell.x, y - cell.y));
  const [{ x, y }] = sortBy(cells, [sumDistances]);
  return { x, y };
}

function buildItem(region: Region, foods: FoodTable): MealItemInput {
  const [{ className, probability }] = region.candidates;
  const food = foods.findFood(className);
  invariant(food, `Model class ${className} is not in the food table`);
  return {
    foodId: food.id,
    grams: estimateGrams(region, food),
    alternativeFoodIds: rankAlternatives(region.candidates),
    labelPosition: findLabelPosition(region.cells),
    isUncertain: probability < MIN_CERTAIN_PROBABILITY,
  };
}

/** Converts the model's prediction to meal items, largest first. Returns none when the photo shows no food. */
export function buildPlateItems({ foodProbability, cells }: PlatePrediction, foods: FoodTable): MealItemInput[] {
  if (foodProbability < MIN_FOOD_PROBABILITY) return [];
  const regions = findRegions(cells).filter((region) => region.candidates[0].className !== GARNISH_CLASS);
  const minSideArea = MIN_SIDE_ITEM.areaShare * sumBy(regions, (region) => region.area);
  const isSideItem = ({ area, candidates }: Region): boolean =>
    area >= minSideArea && candidates[0].probability >= MIN_SIDE_ITEM.probability;
  return regions
    .filter((region, index) => index === 0 || isSideItem(region))
    .slice(0, MAX_ITEM_COUNT)
    .map((region) => buildItem(region, foods));
}
