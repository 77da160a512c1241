import type { MealItem, MealSlot } from '../meals';
import type { MealContext } from '../schedule';

export type ScoredFood = Pick<MealItem, 'grams' | 'per100g' | 'category'>;

export interface ScoreInput {
  items: readonly ScoredFood[];
  slot: MealSlot;
  context: MealContext;
}
