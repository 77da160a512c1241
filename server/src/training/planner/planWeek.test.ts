import { drillSchema, isDrillCompleted, POSITIONS } from '@hoopfed/core';
import { range, sum, sumBy, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { getOverlap, listSessionMinutes, planWeek, storeWeek } from '../../../../test/support/trainingWeeks';
import { listDayIndexes, listSessionDrills, targetsSplit } from './drafts';

const NO_SHOTS = { fgm: 0, fga: 0, tpm: 0, tpa: 0, ftm: 0, fta: 0 };

function getSession(week, dayIndex) {
  return week.sessions.find((session) => session.dayIndex === dayIndex);
}

describe('output', () => {
  test('is equal for equal requests', () => {
    expect(planWeek({ seed: 7 })).toEqual(planWeek({ seed: 7 }));
  });

  test('differs between seeds', () => {
    expect(planWeek({ seed: 7 })).not.toEqual(planWeek({ seed: 8 }));
  });

  test('matches the stored drill schema', () => {
    const draftSchema = drillSchema.omit({ id: true, planId: true, profileId: true });
    expect(draftSchema.array().safeParse(planWeek({ days: 6, sessionMin: 90 }).drills).error).toBeUndefined();
  });

  test('differs between all five positions', () => {
    const drillLists = POSITIONS.map((position) =>
      String(
        planWeek({ position })
          .drills.map((drill) => drill.name)
          .sort(),
      ),
    );
    expect(uniq(drillLists)).toHaveLength(5);
  });
});

describe('schedule', () => {
  test('uses the preferred training days', () => {
    expect(listDayIndexes(planWeek({ trainingDays: [1, 3, 5] }).sessions)).toEqual([1, 3, 5]);
  });

  test('avoids a preferred day that has a game', () => {
    expect(listDayIndexes(planWeek({ trainingDays: [0, 2, 4], gameDays: [4] }).sessions)).not.toContain(4);
  });

  test('names the game in the note of the day before it', () => {
    expect(getSession(planWeek({ days: 6, gameDays: [4] }), 3).note).toContain('You play Friday');
  });

  test('keeps the full length on a day beside a game', () => {
    const [minutes] = listSessionMinutes(planWeek({ days: 1, trainingDays: [3], gameDays: [4] }));
    expect(minutes).toBeGreaterThanOrEqual(54);
  });

  test('shortens a session that has to fall on a game day', () => {
    const [minutes] = listSessionMinutes(planWeek({ days: 1, gameDays: [6] }, { firstDayIndex: 6 }));
    expect(minutes).toBeLessThanOrEqual(33);
  });

  test.each([
    ['2027-01-03', 0],
    ['2027-01-11', 6],
  ])('a game outside the week on %s makes day %i light', (localDate, dayIndex) => {
    const events = [{ type: 'game', localDate, startsAt: `${localDate}T19:00:00.000Z` }];
    expect(getSession(planWeek({ trainingDays: [0, 3, 6] }, { events }), dayIndex).intensity).toBe('light');
  });

  test('separates hard days', () => {
    const week = planWeek({ trainingDays: [0, 1, 2] });
    expect(week.sessions.map((session) => session.intensity)).toEqual(['hard', 'moderate', 'hard']);
  });

  test('does not follow a hard Sunday with a hard Monday', () => {
    const previousWeek = storeWeek(planWeek({ days: 1, trainingDays: [6] }));
    expect(getSession(planWeek({ trainingDays: [0] }, { previousWeek }), 0).intensity).toBe('moderate');
  });

  test('fills only the remaining days late in the week', () => {
    expect(listDayIndexes(planWeek({ days: 5 }, { firstDayIndex: 5 }).sessions)).toEqual([5, 6]);
  });
});

describe('limits', () => {
  const youthInput = { age: 14, level: 'high_school', days: 6, sessionMin: 90, gameDays: [5], practiceDays: [0, 2, 3] };

  test('four 90-minute events leave a 14-year-old at most 240 drill minutes', () => {
    expect(sum(listSessionMinutes(planWeek(youthInput)))).toBeLessThanOrEqual(240);
  });

  test('a notice states the youth hour limit', () => {
    expect(planWeek(youthInput).notices[0]).toContain('no more than 10 hours a week');
  });

  test('a minor keeps the only day without an event free', () => {
    const week = planWeek({ age: 16, sessionMin: 30, practiceDays: range(6), trainingDays: [6] });
    expect(listDayIndexes(week.sessions)).not.toContain(6);
  });

  test('a minor whose events reach the hour limit gets no sessions', () => {
    expect(planWeek({ age: 16, gameDays: [5, 5], practiceDays: range(5) }).sessions).toEqual([]);
  });

  test('a minor gets no barbell lifts', () => {
    const week = planWeek({ age: 17, location: 'gym', days: 6, sessionMin: 90 });
    expect(week.drills.flatMap((drill) => drill.equipment)).not.toContain('barbell');
  });

  test.each([
    [{}, 120],
    [{ weightKg: 115 }, 90],
    [{ age: 17 }, 60],
    [{ gameDays: [5, 6] }, 60],
    [{ location: 'outdoor' }, 60],
  ])('a pro center with %o has at most %i jumps per session', (input, jumpLimit) => {
    const week = planWeek({ position: 'C', level: 'pro', focus: 'finishing', sessionMin: 90, ...input });
    const jumpCounts = range(7).map((day) => sumBy(listSessionDrills(week.drills, day), (drill) => drill.jumpCount));
    expect(Math.max(...jumpCounts)).toBeGreaterThan(0);
    expect(Math.max(...jumpCounts)).toBeLessThanOrEqual(jumpLimit);
  });
});

describe('progression', () => {
  function planNextWeek(phase, completionRate) {
    const week = planWeek();
    const previousWeek = storeWeek({ ...week, phase }, (_, index) => index < week.drills.length * completionRate);
    return planWeek({}, { previousWeek });
  }

  test.each([
    ['build_1', 0.8, 'build_2'],
    ['build_2', 1, 'build_3'],
    ['build_3', 1, 'deload'],
    ['deload', 0.2, 'build_1'],
    ['build_2', 0.7, 'build_2'],
    ['build_3', 0, 'build_1'],
  ])('%s at completion rate %d is followed by %s', (phase, completionRate, expectedPhase) => {
    expect(planNextWeek(phase, completionRate).phase).toBe(expectedPhase);
  });

  test('a deload week shortens 60-minute sessions to about 40', () => {
    expect(Math.max(...listSessionMinutes(planNextWeek('build_3', 1)))).toBeLessThanOrEqual(44);
  });

  test('at least half of the next week’s working drills are new', () => {
    expect(getOverlap(planWeek(), planNextWeek('build_1', 1))).toBeLessThanOrEqual(0.5);
  });
});

describe('recent games', () => {
  const recentGames = [
    { ...NO_SHOTS, ftm: 4, fta: 8 },
    { ...NO_SHOTS, ftm: 3, fta: 4 },
  ];

  test('a weak split adds drills outside the focus', () => {
    const week = planWeek({ focus: 'defense' }, { recentGames });
    expect(week.drills.filter((drill) => targetsSplit(drill, 'free_throw')).length).toBeGreaterThanOrEqual(2);
  });

  test('the note states the weak split', () => {
    expect(planWeek({}, { recentGames }).sessions[0].note).toContain('58% at the line over your last 2 games');
  });
});

describe('rebuild', () => {
  const input = { trainingDays: [0, 2, 4] };

  test('keeps past days unchanged', () => {
    const currentWeek = storeWeek(planWeek(input));
    const week = planWeek({ ...input, focus: 'defense' }, { currentWeek, firstDayIndex: 1 });
    expect(listSessionDrills(week.drills, 0)).toEqual(listSessionDrills(currentWeek.drills, 0));
  });

  test('refills a started session for the new location', () => {
    const currentWeek = storeWeek(planWeek(input), (drill) => drill.dayIndex === 0 && drill.order <= 3);
    const week = planWeek({ ...input, location: 'home' }, { currentWeek });
    const pendingDrills = listSessionDrills(week.drills, 0).filter((drill) => !isDrillCompleted(drill));
    expect(uniq(pendingDrills.flatMap((drill) => drill.equipment))).toEqual(['ball']);
  });

  test('adds no drills to a completed week', () => {
    const currentWeek = storeWeek(planWeek(input), () => true);
    expect(planWeek({ ...input, sessionMin: 90, seed: 2 }, { currentWeek }).drills).toEqual(currentWeek.drills);
  });
});
