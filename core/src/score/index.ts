export * from './dailyScore';
export * from './explainScore';
export { guessMealSlot } from './mealSlot';
export * from './nextMealAdvice';
export * from './scoreBand';
export type { ScoredFood, ScoreInput } from './scoreInput';
export { type MealScore, SCORE_PART_LABELS, SCORE_PARTS, scoreMeal, type ScorePart } from './scoreMeal';
export { createTip, type TipInput } from './tip';
export { hasRestrictionWording } from './tipFilter';
