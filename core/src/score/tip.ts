import { maxBy, sumBy } from 'es-toolkit';

import { type Instant, LIMITS, MINUTE_MS } from '../common';
import type { DietaryNeed } from '../foods';
import { getMealIntake } from './mealIntake';
import { getMealTargets } from './mealTargets';
import { formatClockTime, type MealOccasion, planNextMeal } from './nextMeal';
import type { ScoreInput } from './scoreInput';
import { hasBlockedSubstance, hasRestrictionWording } from './tipFilter';
import { findTipFoods, formatServings } from './tipFoods';

export interface TipInput extends ScoreInput {
  takenAt: Instant;
  timeZone: string;
  dietaryNeeds: readonly DietaryNeed[];
  previousTip: string | null;
  /** Free text from a model server. */
  suggestedTip?: string;
}

export const SAFE_DEFAULT_TIP =
  'Build your next meal around two cups of rice or potatoes, a palm of protein and some fruit.';

export function createTip(input: TipInput): string {
  const { items, slot, context, takenAt, timeZone, dietaryNeeds, previousTip, suggestedTip } = input;
  if (suggestedTip && hasRestrictionWording(suggestedTip)) return SAFE_DEFAULT_TIP;
  if (
    suggestedTip &&
    suggestedTip !== previousTip &&
    suggestedTip.length <= LIMITS.tipLength &&
    dietaryNeeds.length === 0 &&
    !hasBlockedSubstance(suggestedTip)
  )
    return suggestedTip;
  const nextMeal = planNextMeal({ now: takenAt, timeZone, context, lastMeal: { hoursAgo: 0, slot } });
  const intake = getMealIntake(items, context);
  const targets = getMealTargets(slot, context);
  const nutrients = (['carbs', 'protein'] as const).filter(
    (name) => findTipFoods(name, nextMeal.menu, dietaryNeeds).length > 0,
  );
  const nutrient = maxBy(nutrients, (name) => 1 - intake[`${name}G`] / targets[`${name}G`]) ?? 'carbs';
  const time = `At ${formatClockTime(takenAt, nextMeal.hoursFromNow, timeZone)}`;
  const prefixes: Record<MealOccasion, string> = {
    breakfast: 'At breakfast',
    lunch: 'At lunch',
    dinner: 'At dinner',
    bedtimeSnack: 'Before bed',
    preGameMeal: time,
    preGameSnack: time,
    halftime: 'At halftime',
    postGame: 'After the game',
    prePractice: time,
    postPractice: 'After practice',
    recovery: 'Within the hour',
  };
  const tips = findTipFoods(nutrient, nextMeal.menu, dietaryNeeds)
    .flatMap((food) =>
      ['add', 'have'].map(
        (verb) =>
          `${prefixes[nextMeal.occasion]}, ${verb} ${formatServings(food, targets[`${nutrient}G`] - intake[`${nutrient}G`])}.`,
      ),
    )
    .filter((tip) => tip !== previousTip);
  return tips[Math.abs(Math.round(Date.parse(takenAt) / MINUTE_MS + sumBy(items, (item) => item.grams))) % tips.length];
}
