import {
  DomainError,
  isDrillCompleted,
  LEVELS,
  POSITIONS,
  SESSION_LENGTHS_MIN,
  TRAINING_DAY_COUNTS,
  TRAINING_FOCUSES,
  TRAINING_LOCATIONS,
  WEEK_PHASES,
} from '@hoopfed/core';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRequest, listSessionMinutes, planWeek, storeWeek } from '../../../../test/support/trainingWeeks';
import { findRuleViolations, moveSession, planTrainingWeek } from '.';
import { listDayIndexes } from './drafts';
import { getDrillIntensity } from './sessionRules';

const SEED = 20270104;

const dayIndexArbitrary = fc.constantFrom(0, 1, 2, 3, 4, 5, 6);
const setupArbitrary = fc.record({
  days: fc.constantFrom(...TRAINING_DAY_COUNTS),
  sessionMin: fc.constantFrom(...SESSION_LENGTHS_MIN),
  location: fc.constantFrom(...TRAINING_LOCATIONS),
  focus: fc.constantFrom(...TRAINING_FOCUSES),
  hasHoop: fc.boolean(),
});
const playerArbitrary = fc.record({
  seed: fc.integer(),
  position: fc.constantFrom(...POSITIONS),
  level: fc.constantFrom(...LEVELS),
  age: fc.oneof(fc.integer({ min: 13, max: 18 }), fc.integer({ min: 18, max: 60 })),
  weightKg: fc.integer({ min: 30, max: 200 }),
  gameDays: fc.array(dayIndexArbitrary, { maxLength: 4 }),
  practiceDays: fc.array(dayIndexArbitrary, { maxLength: 5 }),
  trainingDays: fc.uniqueArray(dayIndexArbitrary),
});
const inputArbitrary = fc.tuple(playerArbitrary, setupArbitrary).map(([player, setup]) => ({ ...player, ...setup }));

const completedWeek = storeWeek(planWeek({ days: 6 }), () => true);
const historyArbitrary = fc.record({
  firstDayIndex: fc.oneof(fc.constant(0), dayIndexArbitrary),
  previousWeek: fc.constantFrom(null, ...WEEK_PHASES.map((phase) => ({ ...completedWeek, phase }))),
  recentGames: fc.constantFrom(
    [],
    [{ fgm: 0, fga: 0, tpm: 0, tpa: 0, ftm: 4, fta: 12 }],
    [{ fgm: 2, fga: 16, tpm: 2, tpa: 16, ftm: 0, fta: 0 }],
    [{ fgm: 6, fga: 22, tpm: 0, tpa: 0, ftm: 0, fta: 0 }],
  ),
});

function listCompletedIds(week) {
  return week.drills
    .filter(isDrillCompleted)
    .map((drill) => drill.id)
    .sort();
}

function listStrenuousDrillsNearGames(week, gameDays) {
  return week.drills.filter(
    (drill) =>
      gameDays.some((gameDay) => Math.abs(gameDay - drill.dayIndex) <= 1) && getDrillIntensity(drill) !== 'light',
  );
}

test('every plan passes the rule check', () => {
  const property = fc.property(inputArbitrary, historyArbitrary, (input, history) => {
    const request = createRequest(input, history);
    expect(findRuleViolations(request, planTrainingWeek(request))).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test('only light drills fall within a day of a game', () => {
  const property = fc.property(inputArbitrary, (input) => {
    expect(listStrenuousDrillsNearGames(planWeek(input), input.gameDays)).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('a dropped or shortened session comes with a notice', () => {
  const property = fc.property(inputArbitrary, historyArbitrary, (input, history) => {
    const week = planWeek({ ...input, hasHoop: true }, history);
    fc.pre(week.sessions.length < input.days || Math.min(...listSessionMinutes(week)) < input.sessionMin * 0.9);
    expect(week.notices.join(' ')).toMatch(/instead of|hours a week/);
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

const rebuildRequestArbitrary = fc
  .tuple(inputArbitrary, setupArbitrary, dayIndexArbitrary, fc.nat(12), fc.array(fc.nat(40), { maxLength: 4 }))
  .map(([input, newSetup, firstDayIndex, leadingCount, otherIndexes]) => {
    const currentWeek = storeWeek(planWeek(input), (_, index) => index < leadingCount || otherIndexes.includes(index));
    return createRequest({ ...input, ...newSetup }, { currentWeek, firstDayIndex });
  });

test('every rebuild passes the rule check', () => {
  const property = fc.property(rebuildRequestArbitrary, (request) => {
    expect(findRuleViolations(request, planTrainingWeek(request))).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('every rebuild keeps the completed drills', () => {
  const property = fc.property(rebuildRequestArbitrary, (request) => {
    expect(listCompletedIds(planTrainingWeek(request))).toEqual(listCompletedIds(request.currentWeek));
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('a move to a free day keeps days near games light, or is refused for a game or a rest day', () => {
  const property = fc.property(inputArbitrary, dayIndexArbitrary, (input, toDayIndex) => {
    const currentWeek = storeWeek(planWeek(input));
    const sessionDays = listDayIndexes(currentWeek.sessions);
    fc.pre(sessionDays.length > 0 && !sessionDays.includes(toDayIndex));
    const [error, week] = attempt(() => moveSession(createRequest(input, { currentWeek }), sessionDays[0], toDayIndex));
    if (error instanceof DomainError) expect(error.message).toMatch(/You play|day off/);
    else expect(listStrenuousDrillsNearGames(week, input.gameDays)).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});
