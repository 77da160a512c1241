import { KCAL_PER_GRAM, type MealPlanDay, type MealSlot } from '@hoopfed/core';
import { sumBy } from 'es-toolkit';

import { addNutrients, type Plate, type WeekMeal } from './plate';
import { HOUR_MINUTES, type MealTime } from './timetable';

export interface DayPenalty {
  /** The summed relative distance from the nutrition bounds. 0 means that the day meets all of them. */
  violation: number;
  /** The cost of soft preferences, in the same points as `WeekTally.penalty`. */
  preference: number;
}

// These bounds are narrower than the documented ones, which leaves room for rounding and for swaps.
const CARBS_RATIO_BOUNDS = { min: 0.94, max: 1.07 };
const KCAL_RATIO_BOUNDS = { min: 0.975, max: 1.12 };
const PROTEIN_G_PER_KG_BOUNDS = { min: 1.46, max: 2.14 };

const MEAL_PROTEIN_G_PER_KG = 0.3;
const RECOVERY_CARBS_G_PER_KG = 1;
const PRE_GAME_FIBER_G_PER_KG_PER_HOUR = 0.045;
const MAX_SIDE_ENERGY_RATIO = 0.28;
const MIN_FAT_ENERGY_RATIO = 0.2;
const MAX_SUGAR_ENERGY_RATIO = 0.22;
const MAX_FIBER_G_PER_KCAL = 0.018;

const SLOT_ENERGY_SHARES: Record<MealSlot, number> = { breakfast: 0.85, lunch: 1, dinner: 1, snack: 0.4 };
const GAME_SNACK_ENERGY_SHARES = { recovery: 0.7, perHourUntilGame: 0.2 };

const WEIGHTS = {
  targetDeviation: 150,
  proteinDeviation: 15,
  mealSize: 10,
  mealProtein: 6,
  recovery: 30,
  preGameFiber: 4,
  side: 0.25,
  sideEnergy: 6,
  lowFat: 20,
  repeatedKind: 1,
  repeatedSide: 1.3,
  repeatedSnack: 12,
  sugar: 10,
  fiber: 8,
};

function getEnergyShare({ slot, isRecovery, minutesUntilGame }: MealTime): number {
  if (minutesUntilGame !== null && (slot === 'snack' || minutesUntilGame < 2 * HOUR_MINUTES)) {
    return GAME_SNACK_ENERGY_SHARES.perHourUntilGame * Math.max(1, minutesUntilGame / HOUR_MINUTES);
  }
  return slot === 'snack' && isRecovery ? GAME_SNACK_ENERGY_SHARES.recovery : SLOT_ENERGY_SHARES[slot];
}

/** Divides `dayKcal` among the meals at `dayTimes`. */
export function allocateMealKcal(dayTimes: readonly MealTime[], dayKcal: number): number[] {
  const totalShare = sumBy(dayTimes, getEnergyShare);
  return dayTimes.map((time) => (dayKcal * getEnergyShare(time)) / totalShare);
}

function getShortfall(value: number, min: number): number {
  return Math.max(0, 1 - value / min);
}

function getExcess(value: number, max: number): number {
  return Math.max(0, value / max - 1);
}

function getBoundsDistance(value: number, { min, max }: { min: number; max: number }): number {
  return getShortfall(value, min) + getExcess(value, max);
}

function getMealPenalty({ time, plate }: WeekMeal, targetKcal: number, weightKg: number): number {
  const { kcal, proteinG, carbsG, fiberG } = plate.nutrients;
  const proteinShortfall = getShortfall(proteinG, MEAL_PROTEIN_G_PER_KG * weightKg);
  let penalty = WEIGHTS.mealSize * (kcal / targetKcal - 1) ** 2 + WEIGHTS.side * plate.sides.length;
  if (time.slot !== 'snack') {
    const sideEnergyRatio = 1 - plate.serving.nutrients.kcal / kcal;
    penalty +=
      WEIGHTS.mealProtein * proteinShortfall + WEIGHTS.sideEnergy * getExcess(sideEnergyRatio, MAX_SIDE_ENERGY_RATIO);
  }
  if (time.isRecovery)
    penalty += WEIGHTS.recovery * (proteinShortfall + getShortfall(carbsG, RECOVERY_CARBS_G_PER_KG * weightKg));
  if (time.minutesUntilGame !== null) {
    const hoursUntilGame = Math.max(1, time.minutesUntilGame / HOUR_MINUTES);
    penalty += WEIGHTS.preGameFiber * getExcess(fiberG, PRE_GAME_FIBER_G_PER_KG_PER_HOUR * weightKg * hoursUntilGame);
  }
  return penalty;
}

function getSimilarityPenalty(first: Plate, second: Plate): number {
  let penalty = 0;
  if (first.dish.definition === second.dish.definition) penalty += WEIGHTS.repeatedSnack;
  if (first.dish.definition.kind === second.dish.definition.kind) penalty += WEIGHTS.repeatedKind;
  for (const firstSide of first.sides) {
    for (const secondSide of second.sides) {
      if (firstSide.definition === secondSide.definition) penalty += WEIGHTS.repeatedSide;
    }
  }
  return penalty;
}

export interface DayMeals {
  meals: WeekMeal[];
  targets: MealPlanDay['targets'];
  /** The energy target of each entry of `meals`. */
  mealKcal: number[];
}

export function getDayPenalty({ meals, targets, mealKcal }: DayMeals, weightKg: number): DayPenalty {
  if (meals.length === 0) return { violation: 0, preference: 0 };
  const totals = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, fiberG: 0, sugarG: 0 };
  let mealPenalty = 0;
  meals.forEach((meal, index) => {
    addNutrients(totals, meal.plate.nutrients);
    mealPenalty += getMealPenalty(meal, mealKcal[index], weightKg);
    for (let earlierIndex = 0; earlierIndex < index; earlierIndex++) {
      mealPenalty += getSimilarityPenalty(meals[earlierIndex].plate, meal.plate);
    }
  });
  const carbsRatio = totals.carbsG / targets.carbsG;
  const kcalRatio = totals.kcal / targets.kcal;
  return {
    violation:
      getBoundsDistance(carbsRatio, CARBS_RATIO_BOUNDS) +
      getBoundsDistance(kcalRatio, KCAL_RATIO_BOUNDS) +
      getBoundsDistance(totals.proteinG / weightKg, PROTEIN_G_PER_KG_BOUNDS),
    preference:
      mealPenalty +
      WEIGHTS.lowFat * getShortfall(totals.fatG * KCAL_PER_GRAM.fat, MIN_FAT_ENERGY_RATIO * totals.kcal) +
      WEIGHTS.targetDeviation * ((carbsRatio - 1) ** 2 + (kcalRatio - 1) ** 2) +
      WEIGHTS.proteinDeviation * (totals.proteinG / targets.proteinG - 1) ** 2 +
      WEIGHTS.sugar * getExcess(totals.sugarG * KCAL_PER_GRAM.carbs, MAX_SUGAR_ENERGY_RATIO * targets.kcal) +
      WEIGHTS.fiber * getExcess(totals.fiberG, MAX_FIBER_G_PER_KCAL * targets.kcal),
  };
}
