import { MAX_ALTERNATIVE_COUNT, type MealItem, sumMacros } from '@hoopfed/core';
import { maxBy } from 'es-toolkit';

import { MAX_ITEM_COUNT } from '../../server/src/reader/plateItems';
import { listAcceptedFoodIds } from './labels/acceptedFoods';
import { DISH_LABELS } from './labels/dishes';
import { FOOD_SEG_LABELS, FOOD_SEG_SANDWICH } from './labels/foodSeg';
import { EXCLUDED_DRINK_PATTERN, MY_FOOD_REPO_LABELS } from './labels/myFoodRepo';
import {
  type KcalSample,
  measureHitRate,
  measureKcalBias,
  measureKcalError,
  type Measurement,
  measureMissRate,
  measureRefusalRate,
  type NamingSample,
} from './metrics';
import type { LabelledPhoto, PhotoSetName } from './photoSets';

export interface ScanResult extends LabelledPhoto {
  items: MealItem[];
}

function listLargestFoodSamples(results: ScanResult[], listFoodIds: (item: MealItem) => string[]): NamingSample[] {
  return results.flatMap(({ labels, shareByLabel, items }) => {
    const measuredLabels = labels.filter((label) => !EXCLUDED_DRINK_PATTERN.test(label));
    const largestLabel = maxBy(measuredLabels, (label) => shareByLabel[label]);
    if (!largestLabel) return [];
    return {
      predictedFoodIds: items.flatMap(listFoodIds),
      acceptedFoodIds: listAcceptedFoodIds([largestLabel], MY_FOOD_REPO_LABELS),
    };
  });
}

function listFirstItemSamples(results: ScanResult[], listFoodIds: (item: MealItem) => string[]): NamingSample[] {
  return results.map(({ labels, items }) => ({
    predictedFoodIds: items.slice(0, 1).flatMap(listFoodIds),
    acceptedFoodIds: listAcceptedFoodIds(labels, DISH_LABELS),
  }));
}

function listItemSamples(results: ScanResult[], isIncluded: (item: MealItem) => boolean): NamingSample[] {
  return results.flatMap(({ labels, items }) => {
    const hasSandwichParts =
      labels.includes('bread') && FOOD_SEG_SANDWICH.fillingLabels.some((label) => labels.includes(label));
    const acceptedFoodIds = [
      ...listAcceptedFoodIds(labels, FOOD_SEG_LABELS),
      ...(hasSandwichParts ? FOOD_SEG_SANDWICH.foodIds : []),
    ];
    return items.filter(isIncluded).map((item) => ({ predictedFoodIds: [item.foodId], acceptedFoodIds }));
  });
}

function listKcalSamples(results: ScanResult[]): KcalSample[] {
  return results.map(({ items, kcal }) => ({ predictedKcal: sumMacros(items).kcal, expectedKcal: kcal }));
}

function listItemCounts(results: ScanResult[]): number[] {
  return results.map(({ items }) => items.length);
}

function listOwnFoodId(item: MealItem): string[] {
  return [item.foodId];
}

function listOfferedFoodIds(item: MealItem): string[] {
  return [item.foodId, ...item.alternativeFoodIds];
}

/** Returns every measurement by its title. */
export function measureResults(results: ScanResult[]): Record<string, Measurement> {
  const selectSet = (setName: PhotoSetName): ScanResult[] => results.filter((result) => result.setName === setName);
  const myFoodRepo = selectSet('measure/myfoodrepo');
  const food101 = selectSet('measure/food101');
  const uecFood = selectSet('measure/uec-food100');
  const foodSeg = selectSet('measure/foodseg103');
  const nutritionVerse = listKcalSamples(selectSet('measure/nutritionverse'));
  const meals = results.filter(({ setName, labels }) => setName.startsWith('measure/') && labels.length > 0);
  const offeredCount = 1 + MAX_ALTERNATIVE_COUNT;
  return {
    'MyFoodRepo: largest food listed': measureHitRate(
      listLargestFoodSamples(myFoodRepo, listOwnFoodId),
      MAX_ITEM_COUNT,
    ),
    'MyFoodRepo: with alternatives': measureHitRate(
      listLargestFoodSamples(myFoodRepo, listOfferedFoodIds),
      MAX_ITEM_COUNT * offeredCount,
    ),
    'Food-101: first item is the dish': measureHitRate(listFirstItemSamples(food101, listOwnFoodId), 1),
    'Food-101: with its alternatives': measureHitRate(listFirstItemSamples(food101, listOfferedFoodIds), offeredCount),
    'UEC FOOD 100: first item is the dish': measureHitRate(listFirstItemSamples(uecFood, listOwnFoodId), 1),
    'UEC FOOD 100: with its alternatives': measureHitRate(
      listFirstItemSamples(uecFood, listOfferedFoodIds),
      offeredCount,
    ),
    'FoodSeg103: items not on the plate': measureMissRate(listItemSamples(foodSeg, () => true)),
    'FoodSeg103: among certain items': measureMissRate(listItemSamples(foodSeg, (item) => !item.isUncertain)),
    'FoodSeg103: among uncertain items': measureMissRate(listItemSamples(foodSeg, (item) => item.isUncertain)),
    'NutritionVerse: kcal error / constant guess error': measureKcalError(nutritionVerse, 'constantGuessError'),
    'NutritionVerse: median kcal bias': measureKcalBias(nutritionVerse),
    'Nutrition5k: kcal error / mean kcal': measureKcalError(
      listKcalSamples(selectSet('train/nutrition5k')),
      'meanKcal',
    ),
    'Non-food photos refused': measureRefusalRate(listItemCounts(selectSet('measure/not-food'))),
    'Empty plates refused': measureRefusalRate(listItemCounts(selectSet('measure/empty-plates'))),
    'Meals refused': measureRefusalRate(listItemCounts(meals)),
  };
}
