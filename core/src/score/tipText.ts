import { upperFirst } from 'es-toolkit';

import type { MealAssessment } from './mealAssessment';
import type { MealGap } from './mealGap';
import type { CeilingNutrient, TargetNutrient } from './mealThresholds';
import type { MealOccasion } from './nextMeal';
import { describeMealTime, describePlate, MENU_CONTENTS, type NextMealTextInput } from './nextMealText';
import { describeServings } from './servings';
import type { TipMenu } from './tipFoods';

type TargetGap = Extract<MealGap, { kind: 'target' }>;

const NO_GAP_OPENERS = ['That’s how you fuel.', 'Right on target.', 'Nicely done.'];
const TARGET_OPENERS: Record<TargetNutrient, string[]> = {
  carbs: ['Your legs run on carbs.', 'There’s room for more carbs.', 'Carbs power every sprint.'],
  protein: ['Protein rebuilds your muscles.', 'There’s room for more protein.', 'Get some protein in next.'],
  produce: ['Get some color in next.', 'Fruit and veggies help you recover.', 'There’s room for fruit or veggies.'],
};
const CEILING_OPENERS: Record<CeilingNutrient, string[]> = {
  fat: ['That one digests slowly, so quick carbs come next.', 'Rich food sits better after games.'],
  fiber: ['Fiber digests slowly, so quick carbs come next.', 'High-fiber food sits better after games.'],
  protein: ['A full meal sits best three hours before tip-off.', 'Protein takes a few hours to settle.'],
};
const PROTEIN_MET_OPENERS = ['Protein is covered.', 'Good protein. Now for the carbs.', 'You nailed the protein.'];
const CARBS_MET_OPENERS = ['Carbs are covered.', 'Good carbs. Now for the protein.', 'You nailed the carbs.'];

const EVENT_PURPOSES: Partial<Record<MealOccasion, string>> = {
  preGameMeal: 'to fuel the game',
  preGameSnack: 'to top off for the game',
  halftime: 'to finish strong',
  prePractice: 'to fuel practice',
};
const NUTRIENT_PURPOSES: Record<TargetNutrient, string> = {
  carbs: 'to keep your energy up',
  protein: 'to come back stronger',
  produce: 'to your plate',
};

/** About two cups of rice, the most that a tip adds to a meal. */
const MAX_ADDED_CARBS_G = 80;
/** From this carb gap, a pre-event snack has two foods. */
const DOUBLE_SNACK_GAP_G = 40;

/** Prefers praise for a met target over a remark on the gap. */
export function listOpeners({ intake, targets }: MealAssessment, gap: MealGap | null): string[] {
  if (!gap) return NO_GAP_OPENERS;
  if (gap.kind === 'ceiling') return CEILING_OPENERS[gap.nutrient];
  const isMet = (nutrient: TargetNutrient): boolean =>
    targets[nutrient].relevance > 0 && intake[`${nutrient}G`] >= targets[nutrient].grams;
  if (gap.nutrient === 'carbs' && isMet('protein')) return PROTEIN_MET_OPENERS;
  if (gap.nutrient === 'protein' && isMet('carbs')) return CARBS_MET_OPENERS;
  return TARGET_OPENERS[gap.nutrient];
}

function isOnMenu(gap: TargetGap, menu: TipMenu): boolean {
  return MENU_CONTENTS[menu].nutrients.includes(gap.nutrient);
}

function describeGapServings({ dietaryNeeds, variantIndex }: NextMealTextInput, gap: TargetGap, menu: TipMenu): string {
  const nutrientGrams = gap.nutrient === 'carbs' ? Math.min(gap.changeG, MAX_ADDED_CARBS_G) : gap.changeG;
  return describeServings({ nutrient: gap.nutrient, nutrientGrams, menu, dietaryNeeds, variantIndex });
}

function describeEventAction(input: NextMealTextInput, gap: TargetGap | null, purpose: string): string {
  const { occasion, menu } = input.nextMeal;
  const action = `${upperFirst(describeMealTime(input))}, have ${describePlate(input)}`;
  if (gap && !isOnMenu(gap, menu)) {
    // Food before an event must digest quickly, so the gap is closed after the event.
    const eventName = occasion === 'prePractice' ? 'practice' : 'the game';
    return `${action}. After ${eventName}, add ${describeGapServings(input, gap, 'snack')}.`;
  }
  if (gap && menu === 'preEventSnack' && gap.changeG >= DOUBLE_SNACK_GAP_G) {
    return `${action} and ${describePlate({ ...input, variantIndex: input.variantIndex + 1 })} ${purpose}.`;
  }
  return `${action} ${purpose}.`;
}

function describeRegularAction(input: NextMealTextInput, gap: TargetGap | null): string {
  const { occasion, menu } = input.nextMeal;
  const mealTime = upperFirst(describeMealTime(input));
  const isRecovery = occasion === 'recovery' || occasion === 'postGame' || occasion === 'postPractice';
  if (isRecovery && (!gap || isOnMenu(gap, menu))) return `${mealTime}, refuel with ${describePlate(input)}.`;
  if (!gap) return `${mealTime}, try ${describePlate(input)}.`;
  const servings = describeGapServings(input, gap, menu);
  if (occasion === 'bedtimeSnack') return `${mealTime}, snack on ${servings}.`;
  return `${mealTime}, add ${servings} ${NUTRIENT_PURPOSES[gap.nutrient]}.`;
}

/** Returns the sentence that says what to eat next and when. It only ever adds food, also after an exceeded ceiling. */
export function describeAction(input: NextMealTextInput, gap: MealGap | null): string {
  const targetGap = gap?.kind === 'target' ? gap : null;
  const eventPurpose = EVENT_PURPOSES[input.nextMeal.occasion];
  return eventPurpose ? describeEventAction(input, targetGap, eventPurpose) : describeRegularAction(input, targetGap);
}
