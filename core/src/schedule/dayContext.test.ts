import { describe, expect, it } from 'vitest';

import { getDayContext, getDayLoad } from './dayContext';
import { buildEvent, FRIDAY, GUARD, SATURDAY, SUNDAY, THURSDAY } from './fixtures';

const GAME = buildEvent('game', FRIDAY, '19:00');
const PRACTICE = buildEvent('practice', FRIDAY, '10:00');

describe('getDayLoad', () => {
  it.each([
    ['no events', 'rest', []],
    ['only a game on the next day', 'rest', [buildEvent('game', SATURDAY, '14:00')]],
    ['a practice', 'practice', [PRACTICE]],
    ['a practice and a game', 'game', [PRACTICE, GAME]],
    ['games two days apart', 'game', [GAME, buildEvent('game', SUNDAY, '14:00')]],
    ['a second game on the previous day', 'back_to_back', [GAME, buildEvent('game', THURSDAY, '19:00')]],
    ['a second game on the next day', 'back_to_back', [GAME, buildEvent('game', SATURDAY, '14:00')]],
    ['two games on one day', 'back_to_back', [GAME, buildEvent('game', FRIDAY, '11:00')]],
  ])('with %s is %s', (_, expected, events) => {
    expect(getDayLoad({ date: FRIDAY, events, hasDrills: false })).toBe(expected);
  });

  it('counts drills only on a day without events', () => {
    expect(getDayLoad({ date: FRIDAY, events: [], hasDrills: true })).toBe('drills');
    expect(getDayLoad({ date: FRIDAY, events: [PRACTICE], hasDrills: true })).toBe('practice');
  });
});

describe('getDayContext', () => {
  it('lists only the events of the date, in start order', () => {
    const events = [GAME, buildEvent('game', SATURDAY, '14:00'), PRACTICE];
    expect(getDayContext({ date: FRIDAY, athlete: GUARD, events, hasDrills: false }).events).toEqual([PRACTICE, GAME]);
  });
});
