import { range } from 'es-toolkit';

import { DAY_MS, HOUR_MS, type Instant, LIMITS, MINUTE_MS } from '../common';
import type { DietaryNeed } from '../foods';
import { assessMeal } from './mealAssessment';
import { findLargestGap } from './mealGap';
import { planNextMeal } from './nextMeal';
import type { ScoreInput } from './scoreInput';
import { selectVariant } from './servings';
import { hasBlockedSubstance, hasRestrictionWording } from './tipFilter';
import { describeAction, listOpeners } from './tipText';

export interface TipInput extends ScoreInput {
  takenAt: Instant;
  timeZone: string;
  dietaryNeeds: readonly DietaryNeed[];
  previousTip: string | null;
  /** Free text from a model server. */
  suggestedTip?: string;
}

export const SAFE_DEFAULT_TIP =
  'Build your next meal around two cups of rice, a palm-sized serving of protein and a piece of fruit.';

const VARIANT_COUNT = 6;
/** Matches prose in the Latin alphabet, which is the only text that the wording filters can judge. */
const PLAIN_PROSE_PATTERN = /^[A-Za-z][A-Za-zÀ-ÿ0-9 .,;:!?'’()%/½&+–—-]+$/;
const HOST_NAME_PATTERN = /\w\.[a-z]{2,}/;

/** Depends only on the time, so a portion edit keeps the foods, and the same time on the next day changes them. */
function getFirstVariantIndex(takenAt: Instant): number {
  const timeMs = Math.abs(Date.parse(takenAt));
  return Math.floor(timeMs / DAY_MS) + Math.floor(timeMs / HOUR_MS) + Math.floor(timeMs / MINUTE_MS);
}

/** Returns tips in order of preference. Those without an opener come last, for when the rest are too long. */
function listCandidateTips(input: TipInput): string[] {
  const { slot, context, takenAt: now, timeZone, dietaryNeeds } = input;
  const nextMeal = planNextMeal({ now, timeZone, context, lastMeal: { hoursAgo: 0, slot } });
  const assessment = assessMeal(input);
  const gap = findLargestGap(assessment);
  const openers = listOpeners(assessment, gap);
  const firstVariantIndex = getFirstVariantIndex(now);
  const variants = range(firstVariantIndex, firstVariantIndex + VARIANT_COUNT).map((variantIndex) => ({
    opener: selectVariant(openers, variantIndex),
    action: describeAction({ nextMeal, now, timeZone, context, dietaryNeeds, variantIndex }, gap),
  }));
  return [...variants.map(({ opener, action }) => `${opener} ${action}`), ...variants.map(({ action }) => action)];
}

/** Returns `suggestedTip`, the safe default if it has restriction wording, or null if it cannot be checked. */
function screenSuggestedTip({ suggestedTip = '', dietaryNeeds }: TipInput): string | null {
  const tip = suggestedTip.replace(/\s+/g, ' ').trim();
  if (hasRestrictionWording(tip)) return SAFE_DEFAULT_TIP;
  // No word list can prove that free text omits an allergen, so any dietary need rules the text out.
  if (dietaryNeeds.length > 0) return null;
  return PLAIN_PROSE_PATTERN.test(tip) && !HOST_NAME_PATTERN.test(tip) ? tip : null;
}

export function createTip(input: TipInput): string {
  const isUsable = (tip: string): boolean =>
    tip !== input.previousTip &&
    tip.length <= LIMITS.tipLength &&
    !hasRestrictionWording(tip) &&
    !hasBlockedSubstance(tip);
  const screenedTip = screenSuggestedTip(input);
  if (screenedTip !== null && isUsable(screenedTip)) return screenedTip;
  return listCandidateTips(input).find(isUsable) ?? SAFE_DEFAULT_TIP;
}
