export * from './dailyScore';
export * from './explainScore';
export { guessMealSlot } from './mealSlot';
export * from './nextMealAdvice';
export * from './scoreBand';
export type { ScoreInput } from './scoreInput';
export { type MealScore, SCORE_PART_LABELS, SCORE_PARTS, scoreMeal } from './scoreMeal';
export { createTip } from './tip';
export { hasRestrictionWording } from './tipFilter';
