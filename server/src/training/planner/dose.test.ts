import { expect, test } from 'vitest';

import { findLibraryDrill } from '../../../data/drills';
import { listPrescriptions } from './dose';

function prescribeTestDose(dose, level = 'rec', phase = 'build_1') {
  const drill = { ...findLibraryDrill('figure-eight-dribbles'), dose };
  return listPrescriptions(drill, level, phase).find(({ sets }) => sets === dose.sets);
}

test('minutes add the set-up, the work and the rests between sets', () => {
  expect(prescribeTestDose({ sets: 4, seconds: [60, 90], restSeconds: 30 }).minutes).toBe(6);
});

test('a dose for each side doubles the jump count', () => {
  const dose = { sets: 3, reps: [5, 8], each: 'side', secondsPerRep: 3, jumpsPerRep: 1, restSeconds: 60 };
  expect(prescribeTestDose(dose).jumpCount).toBe(30);
});

test('the duration of makes includes the misses', () => {
  // At a 50% make rate, 3 sets of 10 makes take 60 shots of 6 seconds.
  expect(
    prescribeTestDose({ sets: 3, makes: [10, 12], range: 'paint', secondsPerShot: 6, restSeconds: 15 }).minutes,
  ).toBe(7);
});

test.each([
  ['rec', 'build_1', 10],
  ['pro', 'build_1', 20],
  ['rec', 'build_3', 12],
])('a range of 10 to 20 reps at level %s in %s gives %i', (level, phase, expectedReps) => {
  expect(prescribeTestDose({ sets: 3, reps: [10, 20], secondsPerRep: 3, restSeconds: 30 }, level, phase).reps).toBe(
    expectedReps,
  );
});

test('a dose over 15 minutes is not offered', () => {
  expect(prescribeTestDose({ sets: 4, seconds: [240, 300], restSeconds: 30 })).toBeUndefined();
});
