import { type Food, MAX_ALTERNATIVE_COUNT, type MealItemInput } from '@hoopfed/core';
import { clamp, invariant, orderBy, sortBy, sumBy, uniq } from 'es-toolkit';

import type { FoodTable } from '../foods/foodTable';
import { type Candidate, GARNISH_CLASS } from './foodClasses';
import type { CellPrediction, PlatePrediction } from './plateModel';
import { findRegions, type Region } from './regions';
import { SIMILAR_FOOD_IDS } from './similarFoods';

export const MAX_ITEM_COUNT = 6;
const MIN_FOOD_PROBABILITY = 0.6;
// Every region after the largest needs this share of the food area and this probability.
const MIN_SIDE_AREA_SHARE = 0.06;
const MIN_SIDE_PROBABILITY = 0.25;
const MIN_CERTAIN_PROBABILITY = 0.6;
/** The score of a candidate's nth similar food is the candidate's probability times this factor to the nth power. */
const SIMILAR_FOOD_DECAY = 0.2;
/** Cancels the median kcal underestimate on the finished plates of the Nutrition5k validation split. */
const GRAMS_CALIBRATION = 1.2;
/** The weight of the usual portion in its geometric mean with the model's grams. */
const USUAL_PORTION_WEIGHT = 0.1;
const MAX_USUAL_PORTION_MULTIPLE = 3;
const MAX_ENERGY_CORRECTION = 1.5;
const GRAMS_STEP = 5;

function getClassFood(className: string, foods: FoodTable): Food {
  const food = foods.findFood(className);
  invariant(food, `Model class ${className} is not in the food table`);
  return food;
}

/** The factor on grams that moves the item's kcal toward its expected value over all candidates. */
function computeEnergyCorrection(candidates: readonly Candidate[], foods: FoodTable): number {
  const getKcalPer100g = ({ className }: Candidate): number => getClassFood(className, foods).per100g.kcal;
  const weightedKcal = sumBy(candidates, (candidate) => candidate.probability * getKcalPer100g(candidate));
  const expectedKcal = weightedKcal / sumBy(candidates, (candidate) => candidate.probability);
  return clamp(expectedKcal / getKcalPer100g(candidates[0]), 1 / MAX_ENERGY_CORRECTION, MAX_ENERGY_CORRECTION);
}

function blendWithUsualPortion(modelGrams: number, food: Food): number {
  const blendedGrams = modelGrams ** (1 - USUAL_PORTION_WEIGHT) * food.usualGrams ** USUAL_PORTION_WEIGHT;
  const grams = clamp(blendedGrams, GRAMS_STEP, MAX_USUAL_PORTION_MULTIPLE * food.usualGrams);
  return Math.round(grams / GRAMS_STEP) * GRAMS_STEP;
}

/** Ranks the model's other candidates together with the similar foods of every candidate. */
function rankAlternatives(candidates: readonly Candidate[]): string[] {
  const scoredFoods = candidates.slice(0, 1 + MAX_ALTERNATIVE_COUNT).flatMap(({ className, probability }) =>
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

function sumGrams(regions: readonly Region[]): number {
  return sumBy(
    regions.flatMap((region) => region.cells),
    (cell) => cell.grams,
  );
}

function buildItem(region: Region, modelGrams: number, foods: FoodTable): MealItemInput {
  const candidates = region.candidates.filter(({ className }) => className !== GARNISH_CLASS);
  const food = getClassFood(candidates[0].className, foods);
  return {
    foodId: food.id,
    grams: blendWithUsualPortion(modelGrams * computeEnergyCorrection(candidates, foods), food),
    alternativeFoodIds: rankAlternatives(candidates),
    labelPosition: findLabelPosition(region.cells),
    isUncertain: candidates[0].probability < MIN_CERTAIN_PROBABILITY,
  };
}

/** Converts the model's prediction to meal items, largest first. Returns none when the photo shows no food. */
export function buildPlateItems({ foodProbability, cells }: PlatePrediction, foods: FoodTable): MealItemInput[] {
  if (foodProbability < MIN_FOOD_PROBABILITY) return [];
  const regions = findRegions(cells).filter((region) => region.candidates[0].className !== GARNISH_CLASS);
  const minSideArea = MIN_SIDE_AREA_SHARE * sumBy(regions, (region) => region.area);
  const isSideItem = ({ area, candidates }: Region): boolean =>
    area >= minSideArea && candidates[0].probability >= MIN_SIDE_PROBABILITY;
  const listedRegions = regions.filter((region, index) => index === 0 || isSideItem(region)).slice(0, MAX_ITEM_COUNT);
  // The listed items share the grams of the omitted regions, so that the plate's total is kept.
  const gramsFactor = (GRAMS_CALIBRATION * sumGrams(regions)) / sumGrams(listedRegions);
  return listedRegions.map((region) => buildItem(region, gramsFactor * sumGrams([region]), foods));
}
