import { describe, expect, it } from 'vitest';

import { buildEvent, CENTER, FRIDAY, THURSDAY } from '../schedule/fixtures';
import { buildFood, buildMeal, BURGER_PLATE, EVENING_GAME, type MealOptions, RICE_PLATE } from './fixtures';
import { scoreMeal } from './scoreMeal';

function getScore(options: MealOptions) {
  return scoreMeal(buildMeal(options)).fuelScore;
}

function getGameDayScore(options: MealOptions) {
  return getScore({ events: [EVENING_GAME], ...options });
}

describe('scoreMeal before a 19:00 game', () => {
  it('scores chicken, rice and broccoli at 16:00 at least 85', () => {
    expect(getGameDayScore({ items: RICE_PLATE, time: '16:00' })).toBeGreaterThanOrEqual(85);
  });

  it('scores a burger with fries at 16:00 at least 25 below the rice plate', () => {
    const ricePlateScore = getGameDayScore({ items: RICE_PLATE, time: '16:00' });
    expect(getGameDayScore({ items: BURGER_PLATE, time: '16:00' })).toBeLessThanOrEqual(ricePlateScore - 25);
  });

  it('scores a burger with fries lower than after the game', () => {
    const postGameScore = getGameDayScore({ items: BURGER_PLATE, time: '21:30' });
    expect(getGameDayScore({ items: BURGER_PLATE, time: '16:00' })).toBeLessThan(postGameScore);
  });

  it.each(['snack', 'dinner'] as const)('scores a banana at 18:15 as a %s at least 80', (slot) => {
    expect(getGameDayScore({ items: [buildFood('banana', 120)], slot, time: '18:15' })).toBeGreaterThanOrEqual(80);
  });

  it('scores a full plate at 18:30 under 70', () => {
    expect(getGameDayScore({ items: RICE_PLATE, time: '18:30' })).toBeLessThan(70);
  });

  it('lowers the score for a large amount of fiber', () => {
    const items = [...RICE_PLATE, buildFood('beans', 250)];
    expect(getGameDayScore({ items, time: '17:00' })).toBeLessThan(getGameDayScore({ time: '17:00' }));
  });
});

describe('scoreMeal by food', () => {
  describe.each(['16:00', '18:30', '21:30'])('as a game-day dinner at %s', (time) => {
    it.each([
      ['green salad', [buildFood('salad', 200)]],
      ['candy with cola', [buildFood('candy', 100), buildFood('cola', 520)]],
    ])('scores %s under 50', (_, items) => {
      expect(getGameDayScore({ items, slot: 'dinner', time })).toBeLessThan(50);
    });
  });

  it.each([
    ['no items', []],
    ['water', [buildFood('water', 500)]],
    ['beer', [buildFood('beer', 1000)]],
  ])('scores %s as 0', (_, items) => {
    expect(getScore({ items })).toBe(0);
  });

  it('scores yogurt with a banana as a snack at least 80', () => {
    const items = [buildFood('yogurt', 170), buildFood('banana', 120)];
    expect(getGameDayScore({ items, slot: 'snack', time: '10:00' })).toBeGreaterThanOrEqual(80);
  });

  it('scores fries lower than rice with the same carbs', () => {
    expect(getScore({ items: [buildFood('fries', 200)] })).toBeLessThan(getScore({ items: [buildFood('rice', 290)] }));
  });

  it('credits a sports drink in full only close to an event', () => {
    const items = [buildFood('sportsDrink', 600)];
    expect(getGameDayScore({ items, slot: 'snack', time: '20:00' })).toBe(100);
    expect(getGameDayScore({ items, slot: 'snack', time: '10:00' })).toBeLessThan(50);
  });
});

describe('scoreMeal by context', () => {
  it('scores the same plate lower for a 110 kg center', () => {
    expect(getGameDayScore({ athlete: CENTER })).toBeLessThan(getGameDayScore({}));
  });

  it('scores the same plate lower on a game day than on a rest day', () => {
    expect(getGameDayScore({})).toBeLessThan(getScore({ events: [] }));
  });

  it('scores the same plate differently between two games', () => {
    const betweenGamesScore = getScore({ events: [buildEvent('game', THURSDAY, '19:00'), EVENING_GAME] });
    expect([getGameDayScore({}), getScore({ events: [] })]).not.toContain(betweenGamesScore);
  });

  it('scores a banana before practice at least 80', () => {
    const events = [buildEvent('practice', FRIDAY, '16:00')];
    expect(
      getScore({ items: [buildFood('banana', 120)], slot: 'snack', events, time: '15:15' }),
    ).toBeGreaterThanOrEqual(80);
  });
});
