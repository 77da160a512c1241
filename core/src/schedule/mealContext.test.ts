import { describe, expect, it } from 'vitest';

import { getInstant } from '../common';
import { buildEvent, FRIDAY, GUARD, SATURDAY, THURSDAY, TIME_ZONE } from './fixtures';
import { getMealContext } from './mealContext';
import type { EventTiming } from './schema';

const GAME = buildEvent('game', FRIDAY, '19:00');

function getContextAt(date: string, time: string, events: EventTiming[]) {
  return getMealContext({ date, athlete: GUARD, events, hasDrills: false }, getInstant(date, time, TIME_ZONE));
}

describe('getMealContext', () => {
  it.each([
    ['to the start of a game', '15:30', { hoursUntilGame: 3.5, hoursSinceGame: null }],
    ['zero hours during a game', '20:00', { hoursUntilGame: 0, hoursSinceGame: null }],
    ['from the end of a two-hour game', '22:00', { hoursUntilGame: null, hoursSinceGame: 1 }],
  ])('measures %s', (_, time, expected) => {
    expect(getContextAt(FRIDAY, time, [GAME])).toMatchObject(expected);
  });

  it('measures from the end of a 90-minute practice', () => {
    expect(getContextAt(FRIDAY, '18:00', [buildEvent('practice', FRIDAY, '16:00')]).hoursSincePractice).toBe(0.5);
  });

  it('measures to the nearest of two games', () => {
    expect(getContextAt(FRIDAY, '09:00', [GAME, buildEvent('game', FRIDAY, '11:00')]).hoursUntilGame).toBe(2);
  });

  it('ignores a game more than 24 hours away', () => {
    expect(getContextAt(THURSDAY, '18:59', [GAME]).hoursUntilGame).toBeNull();
  });

  it('includes games on both sides of midnight', () => {
    const events = [buildEvent('game', FRIDAY, '20:30'), buildEvent('game', SATURDAY, '14:00')];
    expect(getContextAt(SATURDAY, '00:30', events)).toMatchObject({
      load: 'back_to_back',
      hoursSinceGame: 2,
      hoursUntilGame: 13.5,
    });
  });

  it('measures elapsed hours across a daylight saving change', () => {
    expect(getContextAt('2027-11-06', '20:00', [buildEvent('game', '2027-11-07', '10:00')]).hoursUntilGame).toBe(15);
  });
});
