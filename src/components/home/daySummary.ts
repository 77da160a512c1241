import {
  type DailyScore,
  type DayContext,
  explainScore,
  getDailyScore,
  type HydrationEntry,
  type Meal,
} from '@hoopfed/core';
import { isNotNil, round, sumBy } from 'es-toolkit';

import { formatCount, formatInteger } from '@/format';

const MACROS = [
  { field: 'carbsG', label: 'Carbs', color: 'brandFill' },
  { field: 'proteinG', label: 'Protein', color: 'protein' },
] as const;

export interface DaySummary extends DayContext {
  scoredMeals: Meal[];
  waterMl: number;
  score: DailyScore | null;
}

interface MacroBar {
  label: string;
  color: (typeof MACROS)[number]['color'];
  valueText: string;
  fraction: number;
}

/** `meals` and `hydrationEntries` may include other days. */
export function buildDaySummary(
  day: DayContext,
  meals: readonly Meal[],
  hydrationEntries: readonly HydrationEntry[],
): DaySummary {
  const scoredMeals = meals.filter((meal) => meal.localDate === day.date && meal.status === 'scored');
  const dayEntries = hydrationEntries.filter((entry) => entry.localDate === day.date);
  const waterMl = sumBy(dayEntries, (entry) => entry.ml);
  const mealScores = scoredMeals.map((meal) => meal.fuelScore).filter(isNotNil);
  const score = getDailyScore({ mealScores, waterMl, waterTargetMl: day.targets.waterMl });
  return { ...day, scoredMeals, waterMl, score };
}

/** Returns 0 when the meal's timing waives the target of the nutrient named `label`. */
function getMealTargetGrams({ items, slot, context }: Meal, label: string): number {
  if (!slot || !context) return 0;
  const { rows } = explainScore({ items, slot, context });
  return rows.find((row) => row.kind === 'target' && row.label === label)?.referenceGrams ?? 0;
}

/**
 * A free player can log only part of a day, so those bars compare with the targets of the logged meals
 * instead of the whole day's. `day` must have at least one scored meal.
 */
export function buildMacroBars(day: DaySummary, isPro: boolean): MacroBar[] {
  return MACROS.map(({ field, label, color }) => {
    const grams = sumBy(day.scoredMeals, (meal) => meal[field]);
    if (isPro) {
      const valueText = `${formatInteger(grams)} of ${formatInteger(day.targets[field])} g`;
      return { label, color, valueText, fraction: grams / day.targets[field] };
    }
    const targetGrams = sumBy(day.scoredMeals, (meal) => getMealTargetGrams(meal, label));
    return {
      label,
      color,
      valueText: `${formatInteger(grams)} g in ${formatCount(day.scoredMeals.length, 'meal')}`,
      fraction: targetGrams > 0 ? grams / targetGrams : 1,
    };
  });
}

/** Returns text such as "Meals 81 · water +0.9". */
export function formatScoreBreakdown({ mealMean, waterAdjustment }: DailyScore): string {
  const adjustment = round(waterAdjustment, 1);
  const sign = adjustment < 0 ? '−' : '+';
  return `Meals ${round(mealMean, 1)} · water\u00A0${sign}${Math.abs(adjustment)}`;
}
