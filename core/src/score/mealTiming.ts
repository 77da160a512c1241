import type { MealContext } from '../schedule';
import { createRampDown, evaluateCurve } from './curve';

export type MealPhase = 'preGame' | 'prePractice' | 'betweenGames' | 'postGame' | 'postPractice' | 'upcomingGame';

/** How strongly each phase applies, from 0 to 1. Phases overlap and ramp, so the score is continuous in time. */
export type PhaseWeights = Record<MealPhase, number>;

// Each x is in hours until the start or since the end of an event.
const PRE_GAME_RAMP = createRampDown(3.5, 5);
const PRE_PRACTICE_RAMP = createRampDown(1.5, 3);
const POST_EVENT_RAMP = createRampDown(2, 4);
const UPCOMING_GAME_RAMP = createRampDown(16, 24);
const ADJACENT_GAME_RAMP = createRampDown(22, 24);

const PHASES_BY_PRIORITY: MealPhase[] = [
  'preGame',
  'prePractice',
  'betweenGames',
  'postGame',
  'postPractice',
  'upcomingGame',
];

export function getPhaseWeights(context: MealContext): PhaseWeights {
  return {
    preGame: evaluateCurve(PRE_GAME_RAMP, context.hoursUntilGame),
    prePractice: evaluateCurve(PRE_PRACTICE_RAMP, context.hoursUntilPractice),
    betweenGames: Math.min(
      evaluateCurve(ADJACENT_GAME_RAMP, context.hoursSinceGame),
      evaluateCurve(ADJACENT_GAME_RAMP, context.hoursUntilGame),
    ),
    postGame: evaluateCurve(POST_EVENT_RAMP, context.hoursSinceGame),
    postPractice: evaluateCurve(POST_EVENT_RAMP, context.hoursSincePractice),
    upcomingGame: evaluateCurve(UPCOMING_GAME_RAMP, context.hoursUntilGame),
  };
}

/** Returns the highest-priority phase that applies, or null when no event affects the meal. */
export function getPrimaryPhase(context: MealContext): MealPhase | null {
  const weights = getPhaseWeights(context);
  return PHASES_BY_PRIORITY.find((phase) => weights[phase] > 0) ?? null;
}
