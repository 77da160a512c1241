import { isDrillCompleted } from '@hoopfed/core';
import { expect, test } from 'vitest';

import { createRequest, planWeek, storeWeek } from '../../../../test/support/trainingWeeks';
import { moveSession } from '.';
import { listSessionDrills } from './drafts';

/** A hard session on Monday, a moderate one on Tuesday and a game on Saturday. */
const INPUT = { days: 2, trainingDays: [0, 1], gameDays: [5] };

function createEditRequest(input = INPUT, isDrillCompleted = undefined) {
  return createRequest(input, { currentWeek: storeWeek(planWeek(input), isDrillCompleted) });
}

test('keeps the drills when the new day allows them', () => {
  const request = createEditRequest();
  const expectedDrills = listSessionDrills(request.currentWeek.drills, 0).map((drill) => ({
    ...drill,
    dayIndex: 3,
    localDate: '2027-01-07',
  }));
  expect(listSessionDrills(moveSession(request, 0, 3).drills, 3)).toEqual(expectedDrills);
});

test('makes a session light when it moves beside a game', () => {
  expect(moveSession(createEditRequest(), 0, 4).sessions.at(-1)).toMatchObject({ dayIndex: 4, intensity: 'light' });
});

test('keeps completed drills when it replaces the others', () => {
  const week = moveSession(
    createEditRequest(INPUT, (_, index) => index === 3),
    0,
    4,
  );
  expect(week.drills.filter(isDrillCompleted)).toMatchObject([{ id: 'drill-3', dayIndex: 4 }]);
});

test('updates a note that mentioned the moved session', () => {
  const request = createEditRequest();
  expect(request.currentWeek.sessions[1].note).toContain('Monday');
  expect(moveSession(request, 0, 3).sessions[0].note).not.toContain('Monday');
});

test('moves a session off a day that has gained a game', () => {
  const request = createRequest({ ...INPUT, gameDays: [0] }, { currentWeek: storeWeek(planWeek(INPUT)) });
  expect(moveSession(request, 0, 3).sessions.at(-1)).toMatchObject({ dayIndex: 3, intensity: 'hard' });
});

test('moves a missed session to a remaining day', () => {
  const request = { ...createEditRequest(), firstDayIndex: 3 };
  expect(moveSession(request, 0, 3).sessions.at(-1).dayIndex).toBe(3);
});

test.each([
  ['a game day', 0, 5, 'You play Saturday'],
  ['an occupied day', 0, 1, 'Tuesday already has a session'],
  ['a source day without a session', 2, 3, 'no session on Wednesday'],
])('refuses %s', (_description, fromDayIndex, toDayIndex, expectedMessage) => {
  expect(() => moveSession(createEditRequest(), fromDayIndex, toDayIndex)).toThrow(expectedMessage);
});

test('refuses a past day', () => {
  expect(() => moveSession({ ...createEditRequest(), firstDayIndex: 3 }, 0, 2)).toThrow('Wednesday has passed');
});

test('refuses a completed session', () => {
  expect(() =>
    moveSession(
      createEditRequest(INPUT, () => true),
      0,
      3,
    ),
  ).toThrow('already finished');
});

test('refuses a minor’s only rest day', () => {
  const request = createEditRequest({ age: 16, days: 1, trainingDays: [0], practiceDays: [0, 1, 2, 3, 4, 5] });
  expect(() => moveSession(request, 0, 6)).toThrow('Sunday is your only full day off');
});
