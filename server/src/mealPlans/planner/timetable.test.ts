import { MEAL_SLOTS } from '@hoopfed/core';
import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseMealWeekRequest } from '../../../../dev/try/fuel';
import { buildTimetable } from './timetable';

function buildGameDay(gameTimes: string[], { weightKg = 60, timeZone = 'UTC' } = {}) {
  const { days } = parseMealWeekRequest({ weightKg, position: 'SF', budget: 100, gameDays: [0], gameTimes });
  return buildTimetable(days[0], 0, timeZone);
}

const gameHours = fc.uniqueArray(fc.integer({ min: 0, max: 23 }), { maxLength: 3 });
const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

describe('buildTimetable', () => {
  it('makes dinner the recovery meal of a 19:00 game', () => {
    expect(buildGameDay(['19:00']).at(-1)).toMatchObject({ slot: 'dinner', minuteOfDay: 21.5 * 60, isRecovery: true });
  });

  it('puts dinner before a 20:30 game and a recovery snack after it', () => {
    expect(buildGameDay(['20:30']).slice(-2)).toMatchObject([
      { slot: 'dinner', timingNote: '3 h before tip-off' },
      { slot: 'snack', timingNote: 'Recovery after the game' },
    ]);
  });

  it('reads the tip-off in the player’s time zone', () => {
    const lunch = buildGameDay(['20:00'], { timeZone: 'America/New_York' }).find(({ slot }) => slot === 'lunch');
    expect(lunch).toMatchObject({ minuteOfDay: 12 * 60, minutesUntilGame: 180 });
  });

  it('gives a heavier player more snacks', () => {
    expect(buildGameDay([], { weightKg: 130 }).length).toBeGreaterThan(buildGameDay([]).length);
  });

  it('fills all four slots for any game times', () => {
    fc.assert(
      fc.property(gameHours, (hours) => {
        expect(uniq(buildGameDay(hours.map(formatHour)).map(({ slot }) => slot))).toHaveLength(MEAL_SLOTS.length);
      }),
    );
  });

  it('puts no meal inside a game', () => {
    fc.assert(
      fc.property(gameHours, (hours) => {
        const mealHours = buildGameDay(hours.map(formatHour)).map(({ minuteOfDay }) => minuteOfDay / 60);
        expect(mealHours.filter((mealHour) => hours.some((hour) => mealHour >= hour && mealHour < hour + 2))).toEqual(
          [],
        );
      }),
    );
  });
});
