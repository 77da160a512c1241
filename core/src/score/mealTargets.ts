import type { MealSlot } from '../meals';
import { getDayTargets, type MealContext } from '../schedule';
import { createRampDown, type Curve, evaluateCurve, interpolateValue } from './curve';
import { getPhaseWeights } from './mealTiming';

export interface MealTargets {
  carbsG: number;
  proteinG: number;
  produceG: number;
  fatCeilingG: number;
  fiberCeilingG: number;
  /** How much each criterion counts at this time, from 0 (waived) to 1. Carbs always count in full. */
  relevance: { protein: number; produce: number; ceilings: number };
}

// docs/score.md states which of these values are published and which are product decisions.
const DAY_CARBS_FRACTION: Record<MealSlot, number> = { breakfast: 0.24, lunch: 0.28, dinner: 0.28, snack: 0.1 };
const MAIN_MEAL_RULES = {
  proteinGPerKg: 0.3,
  produceGPerKg: 2,
  produceRelevance: 1,
  postEventCarbsGPerKg: 1.2,
  upcomingGameCarbsGPerKg: 1.4,
  proteinWaiverRamp: createRampDown(1, 2.5),
};
const SNACK_RULES: typeof MAIN_MEAL_RULES = {
  proteinGPerKg: 0.12,
  produceGPerKg: 1,
  produceRelevance: 0.5,
  postEventCarbsGPerKg: 0.6,
  upcomingGameCarbsGPerKg: 0.5,
  proteinWaiverRamp: createRampDown(2, 3.5),
};
const BETWEEN_GAMES_CARBS_INCREASE = 0.1;

/** What a player can digest by the start of an event that is `hours` away, in grams per kg. */
const PRE_EVENT_STEPS = [
  { hours: 0.5, carbs: 0.3, fat: 0.06, fiber: 0.05 },
  { hours: 1, carbs: 0.4, fat: 0.08, fiber: 0.06 },
  { hours: 2, carbs: 1, fat: 0.18, fiber: 0.1 },
  { hours: 3, carbs: 2, fat: 0.27, fiber: 0.14 },
  { hours: 4, carbs: 2, fat: 0.35, fiber: 0.18 },
];
/** One banana stays within the fiber ceiling at any body weight. */
const MIN_FIBER_CEILING_G = 4;

function getPreEventGPerKg(nutrient: 'carbs' | 'fat' | 'fiber', hoursUntilEvent: number | null): number {
  const curve: Curve = PRE_EVENT_STEPS.map((step) => [step.hours, step[nutrient]]);
  return evaluateCurve(curve, hoursUntilEvent);
}

function getSlotRules(slot: MealSlot): typeof MAIN_MEAL_RULES {
  return slot === 'snack' ? SNACK_RULES : MAIN_MEAL_RULES;
}

function getCarbsGPerKg(slot: MealSlot, context: MealContext): number {
  const rules = getSlotRules(slot);
  const phases = getPhaseWeights(context);
  const dayGPerKg = getDayTargets(context, context.load).carbsG / context.weightKg;
  const baseGPerKg = Math.max(
    dayGPerKg * DAY_CARBS_FRACTION[slot] * (1 + BETWEEN_GAMES_CARBS_INCREASE * phases.betweenGames),
    rules.postEventCarbsGPerKg * Math.max(phases.postGame, phases.postPractice),
    rules.upcomingGameCarbsGPerKg * phases.upcomingGame,
  );
  const prePracticeGPerKg = Math.min(baseGPerKg, getPreEventGPerKg('carbs', context.hoursUntilPractice));
  const maxPreGameGPerKg = slot === 'snack' ? baseGPerKg : Infinity;
  const preGameGPerKg = Math.min(maxPreGameGPerKg, getPreEventGPerKg('carbs', context.hoursUntilGame));
  const practiceAdjustedGPerKg = interpolateValue(baseGPerKg, prePracticeGPerKg, phases.prePractice);
  return interpolateValue(practiceAdjustedGPerKg, preGameGPerKg, phases.preGame);
}

export function getMealTargets(slot: MealSlot, context: MealContext): MealTargets {
  const { weightKg, hoursUntilGame, hoursUntilPractice } = context;
  const rules = getSlotRules(slot);
  const phases = getPhaseWeights(context);
  const proteinWaiver = Math.max(
    evaluateCurve(rules.proteinWaiverRamp, hoursUntilGame),
    evaluateCurve(rules.proteinWaiverRamp, hoursUntilPractice),
  );
  return {
    carbsG: weightKg * getCarbsGPerKg(slot, context),
    proteinG: weightKg * rules.proteinGPerKg,
    produceG: weightKg * rules.produceGPerKg,
    fatCeilingG: weightKg * getPreEventGPerKg('fat', hoursUntilGame),
    fiberCeilingG: Math.max(MIN_FIBER_CEILING_G, weightKg * getPreEventGPerKg('fiber', hoursUntilGame)),
    relevance: {
      protein: 1 - proteinWaiver,
      produce: rules.produceRelevance * (1 - Math.max(phases.preGame, phases.prePractice)),
      ceilings: phases.preGame,
    },
  };
}
