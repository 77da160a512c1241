import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildEvent, FRIDAY, SATURDAY } from '../schedule/fixtures';
import { explainScore } from './explainScore';
import {
  BACK_TO_BACK_GAMES,
  buildFood,
  buildMeal,
  BURGER_PLATE,
  EVENING_GAME,
  type MealOptions,
  mealOptionsArbitrary,
  PROPERTY_OPTIONS,
} from './fixtures';
import { hasRestrictionWording } from './tipFilter';

function explainMeal(options: MealOptions) {
  return explainScore(buildMeal(options));
}

function findRow(label: string, options: MealOptions) {
  return explainMeal(options).rows.find((row) => row.label === label);
}

describe('explainScore situation', () => {
  it.each([
    ['09:00', '10 hours before tip-off'],
    ['15:30', '3.5 hours before tip-off'],
    ['18:15', '45 minutes before tip-off'],
    ['20:00', 'during the game'],
    ['22:00', 'Recovery 1 hour after the game'],
  ])('describes %s on the day of a 19:00 game as "%s"', (time, expected) => {
    expect(explainMeal({ events: [EVENING_GAME], time }).situation).toContain(expected);
  });

  it.each([
    ['12:00', 'Lunch on a practice day'],
    ['15:00', '1 hour before practice'],
    ['18:00', 'Recovery 30 minutes after practice'],
  ])('describes %s on the day of a 16:00 practice as "%s"', (time, expected) => {
    expect(explainMeal({ events: [buildEvent('practice', FRIDAY, '16:00')], time }).situation).toContain(expected);
  });

  it('judges a 00:20 dinner between a Friday and a Saturday game as recovery between games', () => {
    const { situation } = explainMeal({ events: BACK_TO_BACK_GAMES, date: SATURDAY, time: '00:20', slot: 'dinner' });
    expect(situation).toContain('Recovery between games');
  });
});

describe('explainScore rows', () => {
  it('states the intake and the thresholds in the grams of the player', () => {
    expect(explainMeal({ events: [EVENING_GAME], time: '16:00' }).rows).toMatchObject([
      { label: 'Carbs', grams: 134, kind: 'target', referenceGrams: 164, isMet: false },
      { label: 'Protein', grams: 52, kind: 'target', referenceGrams: 25, isMet: true },
      { label: 'Fat', grams: 6, kind: 'ceiling', referenceGrams: 22, isMet: true },
      { label: 'Fiber', grams: 5, kind: 'ceiling', referenceGrams: 11, isMet: true },
    ]);
  });

  it('applies the fat ceiling once the time eaten changes from 22:00 to 15:30', () => {
    const options = { items: BURGER_PLATE, events: [EVENING_GAME] };
    expect(findRow('Fat', { ...options, time: '22:00' })).toBeUndefined();
    expect(findRow('Fat', { ...options, time: '15:30' })).toMatchObject({ isMet: false });
  });

  it('estimates the vegetables in a mixed dish', () => {
    expect(findRow('Fruit and veggies', { items: [buildFood('stirFry', 300)] })?.grams).toBeGreaterThan(100);
  });

  it('counts no vegetables in a burger with fries', () => {
    expect(findRow('Fruit and veggies', { items: BURGER_PLATE })?.grams).toBe(0);
  });

  it('lists each label once', () => {
    const property = fc.property(mealOptionsArbitrary, (options) => {
      const labels = explainMeal(options).rows.map((row) => row.label);
      expect(labels).toEqual([...new Set(labels)]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('explainScore text', () => {
  it('accounts for carbs that are not counted', () => {
    const { rows, notes } = explainMeal({ items: [buildFood('candy', 100)] });
    expect(rows[0].grams).toBe(28);
    expect(notes).toEqual([expect.stringContaining('71 g')]);
  });

  it('notes that alcohol adds nothing', () => {
    expect(explainMeal({ items: [buildFood('beer', 350)] }).notes).toEqual([expect.stringContaining('Alcohol')]);
  });

  it('never has restriction wording', () => {
    const property = fc.property(mealOptionsArbitrary, (options) => {
      const { situation, rows, notes } = explainMeal(options);
      expect([situation, ...notes, ...rows.map((row) => row.sentence)].filter(hasRestrictionWording)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
