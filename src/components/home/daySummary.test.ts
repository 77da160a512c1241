import { applyMealChange, buildPendingMeal, getDayContext } from '@hoopfed/core';
import { expect, test } from 'vitest';

import { buildDaySummary, buildMacroBars, formatScoreBreakdown } from './daySummary';

const DATE = '2027-01-13';
const PROFILE = { weightKg: 80, position: 'PG', level: 'college', dietaryNeeds: [] };
const REST_DAY = getDayContext({ date: DATE, athlete: PROFILE, events: [], hasDrills: false });
const RICE_BOWL = {
  name: 'Rice bowl',
  category: 'grain',
  grams: 500,
  per100g: { kcal: 130, proteinG: 7, carbsG: 20, fatG: 2, fiberG: 1, sugarG: 0 },
};
const PENDING_MEAL = buildPendingMeal({ id: 'meal', takenAt: `${DATE}T12:30:00.000Z`, timeZone: 'UTC' }, 'profile');
const LUNCH = applyMealChange(
  PENDING_MEAL,
  { items: [RICE_BOWL] },
  { profile: PROFILE, athleteSnapshots: [], scheduleEvents: [], drills: [], meals: [] },
);

test('pending and failed meals give no score', () => {
  expect(buildDaySummary(REST_DAY, [PENDING_MEAL, { ...PENDING_MEAL, status: 'failed' }], []).score).toBeNull();
});

test('records of other days are ignored', () => {
  const localDate = '2027-01-12';
  const summary = buildDaySummary(REST_DAY, [{ ...LUNCH, localDate }], [{ ml: 500, localDate }]);
  expect(summary).toMatchObject({ score: null, waterMl: 0 });
});

test('one full meal fills a free player’s bars', () => {
  const bars = buildMacroBars(buildDaySummary(REST_DAY, [LUNCH], []), false);
  expect(bars.map((bar) => [bar.valueText, Math.floor(bar.fraction)])).toEqual([
    ['100 g in 1 meal', 1],
    ['35 g in 1 meal', 1],
  ]);
});

test('a free player’s bars measure a small meal against that meal’s targets', () => {
  const [carbsBar, proteinBar] = buildMacroBars(
    buildDaySummary(REST_DAY, [{ ...LUNCH, carbsG: 45, proteinG: 12 }], []),
    false,
  );
  expect([carbsBar.fraction, proteinBar.fraction]).toEqual([0.5, 0.5]);
});

test('a Pro player’s bars measure against the day’s targets', () => {
  const [carbsBar] = buildMacroBars(buildDaySummary(REST_DAY, [LUNCH], []), true);
  expect(carbsBar).toMatchObject({ valueText: '100 of 320 g', fraction: 100 / 320 });
});

test.each([
  [0.93, '+0.9'],
  [-5, '−5'],
  [-0.01, '+0'],
])('a water adjustment of %d is shown as %s', (waterAdjustment, expected) => {
  expect(formatScoreBreakdown({ mealMean: 81, waterAdjustment })).toContain(`water\u00A0${expected}`);
});
