import { expect, test } from 'vitest';

import { endTimerInterval, getTimerStatus, pauseTimer, resumeTimer, startTimer } from './drillTimer';

const TIMED_DOSE = { sets: 2, seconds: 60, restSeconds: 30 };
const COUNTED_DOSE = { sets: 2, seconds: null, restSeconds: 30 };
const START_TIME_MS = Date.parse('2027-01-13T17:30:00Z');

function getTime(offsetSeconds) {
  return new Date(START_TIME_MS + offsetSeconds * 1000);
}

function startFirstTimedSet() {
  return endTimerInterval(startTimer(getTime(0)), TIMED_DOSE, getTime(0));
}

test('a timed drill starts with a countdown', () => {
  const status = getTimerStatus(startTimer(getTime(0)), TIMED_DOSE, getTime(0));
  expect(status).toMatchObject({ phase: 'countdown', remainingSeconds: 5 });
});

test('Timer: 20 s of a 60 s set remain after 40 s without a tick', () => {
  const status = getTimerStatus(startFirstTimedSet(), TIMED_DOSE, getTime(40));
  expect(status).toMatchObject({ phase: 'work', setNumber: 1, remainingSeconds: 20 });
});

test.each([
  [60, { phase: 'rest', setNumber: 2, remainingSeconds: 30 }],
  [100, { phase: 'work', setNumber: 2, remainingSeconds: 50 }],
  [150, { phase: 'finished' }],
])('timed intervals follow each other: after %i s', (offsetSeconds, expectedStatus) => {
  expect(getTimerStatus(startFirstTimedSet(), TIMED_DOSE, getTime(offsetSeconds))).toMatchObject(expectedStatus);
});

test('a rest of 0 s is omitted', () => {
  const status = getTimerStatus(startFirstTimedSet(), { ...TIMED_DOSE, restSeconds: 0 }, getTime(60));
  expect(status).toMatchObject({ phase: 'work', setNumber: 2 });
});

test('a counted set lasts until the player ends it', () => {
  const status = getTimerStatus(startTimer(getTime(0)), COUNTED_DOSE, getTime(600));
  expect(status).toMatchObject({ phase: 'work', setNumber: 1, elapsedSeconds: 600, remainingSeconds: null });
});

test('ending a counted set starts the rest', () => {
  const timer = endTimerInterval(startTimer(getTime(0)), COUNTED_DOSE, getTime(80));
  expect(getTimerStatus(timer, COUNTED_DOSE, getTime(90))).toMatchObject({ phase: 'rest', remainingSeconds: 20 });
});

test('a paused timer does not advance', () => {
  const timer = pauseTimer(startFirstTimedSet(), TIMED_DOSE, getTime(10));
  expect(getTimerStatus(timer, TIMED_DOSE, getTime(500))).toMatchObject({ isPaused: true, remainingSeconds: 50 });
});

test('a resumed timer excludes the pause', () => {
  const timer = resumeTimer(pauseTimer(startFirstTimedSet(), TIMED_DOSE, getTime(10)), getTime(500));
  expect(getTimerStatus(timer, TIMED_DOSE, getTime(505)).remainingSeconds).toBe(45);
});

test('a clock that moves backward never shows more than the set’s duration', () => {
  expect(getTimerStatus(startFirstTimedSet(), TIMED_DOSE, getTime(-30)).remainingSeconds).toBe(60);
});

test('ending an interval of a finished timer leaves it finished', () => {
  const timer = endTimerInterval(startFirstTimedSet(), TIMED_DOSE, getTime(200));
  expect(getTimerStatus(timer, TIMED_DOSE, getTime(200)).phase).toBe('finished');
});
