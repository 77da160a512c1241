import type { DietTag, Nutrients, PlannedMealStatus } from '@hoopfed/core';

import type { Dish, Serving, SideOption } from './catalog';
import type { MealTime } from './timetable';

/** Everything eaten at one meal: one serving of a dish, with at most one food side and one drink. */
export interface Plate {
  dish: Dish;
  serving: Serving;
  sides: SideOption[];
  nutrients: Nutrients;
  /** May contain duplicates. */
  dietTags: DietTag[];
}

export interface WeekMeal {
  time: MealTime;
  plate: Plate;
  status: PlannedMealStatus;
}

/** Mutates `totals`. */
export function addNutrients(totals: Nutrients, addend: Nutrients): void {
  totals.kcal += addend.kcal;
  totals.proteinG += addend.proteinG;
  totals.carbsG += addend.carbsG;
  totals.fatG += addend.fatG;
  totals.fiberG += addend.fiberG;
  totals.sugarG += addend.sugarG;
}

export function buildPlate(dish: Dish, serving: Serving, sides: SideOption[]): Plate {
  const nutrients = { ...serving.nutrients };
  const dietTags = [...dish.dietTags];
  for (const side of sides) {
    addNutrients(nutrients, side.serving.nutrients);
    dietTags.push(...side.dietTags);
  }
  return { dish, serving, sides, nutrients, dietTags };
}

export function listPlateServings({ serving, sides }: Plate): Serving[] {
  return [serving, ...sides.map((side) => side.serving)];
}

export function listPlateFoods(plate: Plate): Serving['foods'] {
  return listPlateServings(plate).flatMap((serving) => serving.foods);
}
