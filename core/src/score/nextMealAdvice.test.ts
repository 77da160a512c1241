import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getInstant } from '../common';
import { DIETARY_NEEDS, type DietaryNeed } from '../foods';
import { buildEvent, FRIDAY, GUARD, SATURDAY } from '../schedule/fixtures';
import {
  BACK_TO_BACK_GAMES,
  buildMeal,
  EVENING_GAME,
  FORBIDDEN_FOOD_PATTERNS,
  type MealOptions,
  mealOptionsArbitrary,
  NIGHT_TIME_PATTERN,
  PROPERTY_OPTIONS,
} from './fixtures';
import { createNextMealAdvice } from './nextMealAdvice';
import { hasRestrictionWording } from './tipFilter';

function getAdvice({
  lastMealTime,
  dietaryNeeds = [],
  ...options
}: MealOptions & { lastMealTime?: string; dietaryNeeds?: DietaryNeed[] }) {
  const { takenAt: now, timeZone, context } = buildMeal(options);
  const lastMealAt = lastMealTime ? getInstant(FRIDAY, lastMealTime, timeZone) : null;
  return createNextMealAdvice({ now, timeZone, context, dietaryNeeds, lastMealAt });
}

function assertForAllAdvice(assertAdvice: (advice: string, dietaryNeeds: DietaryNeed[]) => void) {
  const property = fc.property(mealOptionsArbitrary, fc.subarray([...DIETARY_NEEDS]), (options, dietaryNeeds) => {
    assertAdvice(getAdvice({ ...options, dietaryNeeds }), dietaryNeeds);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('createNextMealAdvice', () => {
  it('still suggests lunch after a snack at lunchtime', () => {
    const { takenAt: now, timeZone, context } = buildMeal({ time: '12:15' });
    const input = { now, timeZone, context, dietaryNeeds: [], lastMealAt: now };
    expect(createNextMealAdvice({ ...input, lastMealSlot: 'snack' })).toContain('At lunch');
  });

  it.each([
    ['03:00', 'At breakfast'],
    ['11:00', 'At lunch'],
    ['14:30', 'Pre-game meal at 4 PM: about 160 g of carbs'],
    ['17:30', 'at 6 PM'],
    ['18:20', 'right now'],
    ['18:55', 'for halftime'],
    ['20:00', 'Refuel after the game'],
    ['21:30', 'Refuel within the hour'],
  ])('at %s on the day of a 19:00 game, with nothing logged, says "%s"', (time, expected) => {
    expect(getAdvice({ events: [EVENING_GAME], time })).toContain(expected);
  });

  it('advances to dinner once lunch is logged', () => {
    expect(getAdvice({ time: '12:30', lastMealTime: '12:00' })).toContain('At dinner');
  });

  it('advances to the snack once the pre-game meal is logged', () => {
    expect(getAdvice({ events: [EVENING_GAME], time: '16:10', lastMealTime: '16:00' })).toContain('at 6 PM');
  });

  it.each(['07:00', '12:00'])(
    'gives the same dinner advice with nothing logged as with a last meal at %s',
    (lastMealTime) => {
      expect(getAdvice({ time: '18:00', lastMealTime })).toBe(getAdvice({ time: '18:00' }));
    },
  );

  it('scales amounts with body weight', () => {
    expect(getAdvice({ athlete: { ...GUARD, weightKg: 50 } })).toContain('a cup of rice');
    expect(getAdvice({ athlete: { ...GUARD, weightKg: 110 } })).toContain('three cups of rice');
  });

  it('offers a snack instead of a cooked meal after midnight', () => {
    expect(getAdvice({ events: BACK_TO_BACK_GAMES, date: SATURDAY, time: '00:20' })).toMatch(
      /^Refuel .*(milk|yogurt|cheese|egg)/,
    );
  });

  it('moves the meal before an 08:00 game to 6 AM', () => {
    expect(getAdvice({ events: [buildEvent('game', SATURDAY, '08:00')], time: '22:00' })).toContain('tomorrow at 6 AM');
  });

  it('never names a time between midnight and 6 AM', () => {
    assertForAllAdvice((advice) => expect(advice).not.toMatch(NIGHT_TIME_PATTERN));
  });

  it('never has restriction wording', () => {
    assertForAllAdvice((advice) => expect(hasRestrictionWording(advice)).toBe(false));
  });

  it('never names a food that a dietary need forbids', () => {
    assertForAllAdvice((advice, dietaryNeeds) => {
      expect(dietaryNeeds.filter((need) => FORBIDDEN_FOOD_PATTERNS[need].test(advice))).toEqual([]);
    });
  });
});
