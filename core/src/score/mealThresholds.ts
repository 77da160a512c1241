import type { MealSlot } from '../meals';
import { getDayTargets, type MealContext } from '../schedule';
import { createRampDown, type Curve, evaluateCurve, interpolateValue } from './curve';
import { getPhaseWeights } from './mealTiming';

export const TARGET_NUTRIENTS = ['carbs', 'protein', 'produce'] as const;
export type TargetNutrient = (typeof TARGET_NUTRIENTS)[number];

/** The nutrients that slow digestion before a game. */
export const CEILING_NUTRIENTS = ['fat', 'fiber', 'protein'] as const;
export type CeilingNutrient = (typeof CEILING_NUTRIENTS)[number];

export interface Threshold {
  grams: number;
  /** How much the threshold counts at this time, from 0 (waived) to 1. */
  relevance: number;
}

export interface MealThresholds {
  targets: Record<TargetNutrient, Threshold>;
  ceilings: Record<CeilingNutrient, Threshold>;
}

// docs/score.md states which of these values are published and which are product decisions.
const MAIN_MEAL_RULES = {
  dayCarbsFraction: 0.28,
  postEventCarbsGPerKg: 1.2,
  upcomingGameCarbsGPerKg: 1.4,
  proteinGPerKg: 0.3,
  proteinWaiverRamp: createRampDown(1.5, 3),
  produceGPerKg: 2,
  produceRelevance: 1,
};
const SLOT_RULES: Record<MealSlot, typeof MAIN_MEAL_RULES> = {
  breakfast: { ...MAIN_MEAL_RULES, dayCarbsFraction: 0.24, produceGPerKg: 1, produceRelevance: 0.5 },
  lunch: MAIN_MEAL_RULES,
  dinner: MAIN_MEAL_RULES,
  snack: {
    dayCarbsFraction: 0.1,
    postEventCarbsGPerKg: 0.6,
    upcomingGameCarbsGPerKg: 0.5,
    proteinGPerKg: 0.12,
    proteinWaiverRamp: createRampDown(2, 3.5),
    produceGPerKg: 1,
    produceRelevance: 0.5,
  },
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
const PROTEIN_CEILING_G_PER_KG = 0.25;
/** Ends where the protein target begins to apply, so a meal never has both. */
const PROTEIN_CEILING_RAMP = createRampDown(0.5, 1.5);

function getPreEventGPerKg(nutrient: 'carbs' | 'fat' | 'fiber', hoursUntilEvent: number | null): number {
  const curve: Curve = PRE_EVENT_STEPS.map((step) => [step.hours, step[nutrient]]);
  return evaluateCurve(curve, hoursUntilEvent);
}

function getCarbsGPerKg(slot: MealSlot, context: MealContext): number {
  const rules = SLOT_RULES[slot];
  const phases = getPhaseWeights(context);
  const dayGPerKg = getDayTargets(context, context.load).carbsG / context.weightKg;
  const baseGPerKg = Math.max(
    dayGPerKg * rules.dayCarbsFraction * (1 + BETWEEN_GAMES_CARBS_INCREASE * phases.betweenGames),
    rules.postEventCarbsGPerKg * Math.max(phases.postGame, phases.postPractice),
    rules.upcomingGameCarbsGPerKg * phases.upcomingGame,
  );
  const prePracticeGPerKg = Math.min(baseGPerKg, getPreEventGPerKg('carbs', context.hoursUntilPractice));
  const maxPreGameGPerKg = slot === 'snack' ? baseGPerKg : Infinity;
  const preGameGPerKg = Math.min(maxPreGameGPerKg, getPreEventGPerKg('carbs', context.hoursUntilGame));
  const practiceAdjustedGPerKg = interpolateValue(baseGPerKg, prePracticeGPerKg, phases.prePractice);
  return interpolateValue(practiceAdjustedGPerKg, preGameGPerKg, phases.preGame);
}

export function getMealThresholds(slot: MealSlot, context: MealContext): MealThresholds {
  const { weightKg, hoursUntilGame, hoursUntilPractice } = context;
  const rules = SLOT_RULES[slot];
  const phases = getPhaseWeights(context);
  const proteinWaiver = Math.max(
    evaluateCurve(rules.proteinWaiverRamp, hoursUntilGame),
    evaluateCurve(rules.proteinWaiverRamp, hoursUntilPractice),
  );
  const produceWaiver = Math.max(phases.preGame, phases.prePractice);
  const fiberCeilingG = Math.max(MIN_FIBER_CEILING_G, weightKg * getPreEventGPerKg('fiber', hoursUntilGame));
  return {
    targets: {
      carbs: { grams: weightKg * getCarbsGPerKg(slot, context), relevance: 1 },
      protein: { grams: weightKg * rules.proteinGPerKg, relevance: 1 - proteinWaiver },
      produce: { grams: weightKg * rules.produceGPerKg, relevance: rules.produceRelevance * (1 - produceWaiver) },
    },
    ceilings: {
      fat: { grams: weightKg * getPreEventGPerKg('fat', hoursUntilGame), relevance: phases.preGame },
      fiber: { grams: fiberCeilingG, relevance: phases.preGame },
      protein: {
        grams: weightKg * PROTEIN_CEILING_G_PER_KG,
        relevance: evaluateCurve(PROTEIN_CEILING_RAMP, hoursUntilGame),
      },
    },
  };
}
