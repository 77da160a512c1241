import { range, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { GUARD } from '../schedule/fixtures';
import {
  buildFood,
  buildMeal,
  foodArbitrary,
  type MealOptions,
  mealOptionsArbitrary,
  PROPERTY_OPTIONS,
} from './fixtures';
import { scoreMeal } from './scoreMeal';

const PRE_GAME_HOURS = 5;
const outsidePreGameArbitrary = mealOptionsArbitrary.filter(
  (options) => (buildMeal(options).context.hoursUntilGame ?? Infinity) >= PRE_GAME_HOURS,
);

function getScore(options: MealOptions) {
  return scoreMeal(buildMeal(options)).fuelScore;
}

describe('scoreMeal properties', () => {
  it('returns integers from 0 to 100', () => {
    const property = fc.property(mealOptionsArbitrary, (options) => {
      const { fuelScore, parts } = scoreMeal(buildMeal(options));
      expect(range(101)).toEqual(expect.arrayContaining([fuelScore, ...Object.values(parts)]));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the score between its lowest and highest part', () => {
    const property = fc.property(mealOptionsArbitrary, (options) => {
      const { fuelScore, parts } = scoreMeal(buildMeal(options));
      expect(fuelScore).toBeGreaterThanOrEqual(Math.min(...Object.values(parts)));
      expect(fuelScore).toBeLessThanOrEqual(Math.max(...Object.values(parts)));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never scores more of the same plate lower outside the pre-game hours', () => {
    const property = fc.property(outsidePreGameArbitrary, fc.integer({ min: 101, max: 400 }), (options, percentage) => {
      const items = options.items.map((item) => ({ ...item, grams: (item.grams * percentage) / 100 }));
      expect(getScore({ ...options, items })).toBeGreaterThanOrEqual(getScore(options));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never lowers the score for an added food outside the pre-game hours', () => {
    const property = fc.property(outsidePreGameArbitrary, foodArbitrary, (options, food) => {
      expect(getScore({ ...options, items: [...options.items, food] })).toBeGreaterThanOrEqual(getScore(options));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives no points for alcohol', () => {
    const property = fc.property(mealOptionsArbitrary, (options) => {
      expect(getScore({ ...options, items: [...options.items, buildFood('beer', 700)] })).toBe(getScore(options));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('moves a main meal by at most 4 points for 3 g of any food, away from events', () => {
    const property = fc.property(mealOptionsArbitrary, foodArbitrary, ({ items }, food) => {
      const change = getScore({ items: [...items, { ...food, grams: 3 }] }) - getScore({ items });
      expect(change).toBeLessThanOrEqual(4);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('moves any meal by at most 6 points for 1 g of any food', () => {
    const property = fc.property(mealOptionsArbitrary, foodArbitrary, (generatedOptions, food) => {
      const options = { ...generatedOptions, athlete: GUARD };
      const change = getScore({ ...options, items: [...options.items, { ...food, grams: 1 }] }) - getScore(options);
      expect(Math.abs(change)).toBeLessThanOrEqual(6);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['hoursUntilGame', 'hoursSinceGame', 'hoursUntilPractice', 'hoursSincePractice'])(
    'moves by at most 3 points per minute of %s',
    (field) => {
      const hourValues = [...range(24 * 60 + 1).map((minutes) => minutes / 60), null];
      const property = fc.property(mealOptionsArbitrary, (options) => {
        const meal = buildMeal(options);
        const scores = hourValues.map(
          (hours) => scoreMeal({ ...meal, context: { ...meal.context, [field]: hours } }).fuelScore,
        );
        const changes = windowed(scores, 2).map(([first, second]) => Math.abs(second - first));
        expect(Math.max(...changes)).toBeLessThanOrEqual(3);
      });
      fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
    },
  );
});
