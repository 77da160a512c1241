import { describe, expect, it } from 'vitest';

import { buildFood, buildMeal, EVENING_GAME, type MealOptions } from './fixtures';
import { guessMealSlot } from './mealSlot';

function guessSlotAt(time: string, options: MealOptions = {}) {
  return guessMealSlot({ ...buildMeal({ ...options, time }), localTime: time });
}

describe('guessMealSlot', () => {
  it.each([
    ['07:00', 'breakfast'],
    ['12:30', 'lunch'],
    ['15:30', 'lunch'],
    ['19:00', 'dinner'],
    ['00:20', 'dinner'],
  ])('classifies a full plate at %s as %s', (time, expected) => {
    expect(guessSlotAt(time)).toBe(expected);
  });

  it('classifies fruit with yogurt at lunchtime as a snack', () => {
    expect(guessSlotAt('12:30', { items: [buildFood('banana', 240), buildFood('yogurt', 250)] })).toBe('snack');
  });

  it('classifies a large salad at dinnertime as dinner', () => {
    expect(guessSlotAt('19:00', { items: [buildFood('salad', 200)] })).toBe('dinner');
  });

  it.each([
    ['at a usual meal time', 'dinner', '18:00', []],
    ['between meal times', 'snack', '15:30', []],
    ['at the time of the pre-game meal', 'lunch', '15:30', [EVENING_GAME]],
    ['an hour before a game', 'snack', '18:00', [EVENING_GAME]],
  ])('classifies a bowl of rice %s as %s', (_, expected, time, events) => {
    expect(guessSlotAt(time, { items: [buildFood('rice', 250)], events })).toBe(expected);
  });
});
