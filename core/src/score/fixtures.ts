import fc from 'fast-check';

import { getInstant, getLocalTime, LIMITS, type LocalDate, MINUTE_MS } from '../common';
import type { DietaryNeed, FoodCategory } from '../foods';
import { MEAL_SLOTS, type MealSlot } from '../meals';
import { type Athlete, LEVELS, POSITIONS } from '../profile';
import { type EventTiming, getMealContext } from '../schedule';
import { buildEvent, FRIDAY, GUARD, SATURDAY, THURSDAY, TIME_ZONE } from '../schedule/fixtures';
import type { ScoredFood } from './scoreInput';
import type { TipInput } from './tip';

type FoodRow = [
  FoodCategory,
  kcal: number,
  proteinG: number,
  carbsG: number,
  fatG: number,
  fiberG: number,
  sugarG: number,
];

const FOOD_ROWS = {
  chicken: ['protein', 165, 31.02, 0, 3.57, 0, 0],
  rice: ['grain', 130, 2.69, 28.17, 0.28, 0.4, 0.05],
  broccoli: ['vegetable', 35, 2.38, 7.18, 0.41, 3.3, 1.39],
  salad: ['vegetable', 17, 1.1, 3.5, 0.2, 1.2, 1.5],
  beans: ['legume', 132, 8.9, 23.7, 0.5, 8.7, 0.3],
  stirFry: ['dish', 110, 12, 5, 4.5, 1.2, 2],
  cheeseburger: ['dish', 272, 17, 14.4, 16.2, 1, 3.5],
  fries: ['starchy_vegetable', 312, 3.4, 41.4, 14.7, 3.8, 0.3],
  banana: ['fruit', 89, 1.1, 22.8, 0.3, 2.6, 12.2],
  yogurt: ['dairy', 73, 10, 3.9, 1.9, 0, 3.6],
  candy: ['sweet', 396, 0, 98.9, 0, 0.1, 59],
  cola: ['soft_drink', 42, 0, 10.4, 0.3, 0, 9.9],
  sportsDrink: ['sports_drink', 26, 0, 6.4, 0, 0, 5.2],
  water: ['drink', 0, 0, 0, 0, 0, 0],
  beer: ['alcohol', 43, 0.5, 3.6, 0, 0, 0],
} satisfies Record<string, FoodRow>;
type FoodName = keyof typeof FOOD_ROWS;

export function buildFood(name: FoodName, grams: number): ScoredFood {
  const [category, kcal, proteinG, carbsG, fatG, fiberG, sugarG] = FOOD_ROWS[name];
  return { grams, category, per100g: { kcal, proteinG, carbsG, fatG, fiberG, sugarG } };
}

export const RICE_PLATE = [buildFood('chicken', 120), buildFood('rice', 450), buildFood('broccoli', 100)];
export const BURGER_PLATE = [buildFood('cheeseburger', 280), buildFood('fries', 150)];
export const EVENING_GAME = buildEvent('game', FRIDAY, '19:00');
export const BACK_TO_BACK_GAMES = [buildEvent('game', FRIDAY, '20:30'), buildEvent('game', SATURDAY, '14:00')];

export interface MealOptions {
  items?: readonly ScoredFood[];
  slot?: MealSlot;
  athlete?: Athlete;
  events?: readonly EventTiming[];
  date?: LocalDate;
  time?: string;
}

/** Defaults to the rice plate as an 82 kg guard's lunch on a rest day. */
export function buildMeal(options: MealOptions = {}): TipInput {
  const { items = RICE_PLATE, slot = 'lunch', athlete = GUARD, events = [], date = FRIDAY, time = '12:00' } = options;
  const takenAt = getInstant(date, time, TIME_ZONE);
  const context = getMealContext({ date, athlete, events, hasDrills: false }, takenAt);
  return { items, slot, context, takenAt, timeZone: TIME_ZONE, dietaryNeeds: [], previousTip: null };
}

function formatMinuteOfDay(minuteOfDay: number): string {
  return getLocalTime(new Date(minuteOfDay * MINUTE_MS), 'UTC');
}

export const PROPERTY_OPTIONS = { seed: 23, numRuns: 500 };

const timeArbitrary = fc.noBias(fc.nat(24 * 60 - 1)).map(formatMinuteOfDay);
const eventArbitrary = fc
  .tuple(fc.constantFrom('game', 'practice'), fc.constantFrom(THURSDAY, FRIDAY, SATURDAY), timeArbitrary)
  .map((parameters) => buildEvent(...parameters));

export const foodArbitrary = fc
  .tuple(fc.constantFrom(...(Object.keys(FOOD_ROWS) as FoodName[])), fc.integer({ min: 1, max: 500 }))
  .map((parameters) => buildFood(...parameters));

export const mealOptionsArbitrary = fc.record({
  items: fc.array(foodArbitrary, { minLength: 1, maxLength: 4 }),
  slot: fc.constantFrom(...MEAL_SLOTS),
  athlete: fc.record({
    weightKg: fc.integer(LIMITS.weightKg),
    position: fc.constantFrom(...POSITIONS),
    level: fc.constantFrom(...LEVELS),
  }),
  events: fc.array(eventArbitrary, { maxLength: 4 }),
  time: timeArbitrary,
});

export const NIGHT_TIME_PATTERN = /\b(12|[1-5])(:\d\d)? AM/;

export const FORBIDDEN_FOOD_PATTERNS: Record<DietaryNeed, RegExp> = {
  vegetarian: /chicken|steak|tuna|salmon/,
  vegan: /chicken|steak|tuna|salmon|\beggs?\b|yogurt|cheese|(of|chocolate) milk/,
  halal: /chicken|steak/,
  kosher: /chicken|steak|tuna|salmon|yogurt|cheese|(of|chocolate) milk/,
  gluten_free: /pasta|bagel|toast|oatmeal|pretzels/,
  dairy_free: /yogurt|cheese|(of|chocolate) milk/,
  nut_allergy: /nuts?\b|almond|cashew|pesto|satay|granola/,
};
