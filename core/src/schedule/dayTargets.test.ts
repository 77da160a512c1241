import { describe, expect, it } from 'vitest';

import { dayLoadSchema } from './dayContext';
import { getDayTargets } from './dayTargets';
import { GUARD } from './fixtures';

describe('getDayTargets', () => {
  it('computes the game-day targets of an 82 kg guard', () => {
    expect(getDayTargets(GUARD, 'game')).toEqual({ carbsG: 558, proteinG: 139, kcal: 3621, waterMl: 3370 });
  });

  it.each([
    ['rest', 'drills'],
    ['drills', 'practice'],
    ['practice', 'game'],
    ['game', 'back_to_back'],
  ] as const)('raises carbs and energy from %s to %s', (lowerLoad, higherLoad) => {
    const lowerTargets = getDayTargets(GUARD, lowerLoad);
    const higherTargets = getDayTargets(GUARD, higherLoad);
    expect(higherTargets.carbsG).toBeGreaterThan(lowerTargets.carbsG);
    expect(higherTargets.kcal).toBeGreaterThan(lowerTargets.kcal);
  });

  it('gives a center fewer game-day carbs than a guard of the same weight', () => {
    expect(getDayTargets({ ...GUARD, position: 'C' }, 'game').carbsG).toBeLessThan(getDayTargets(GUARD, 'game').carbsG);
  });

  it('gives a pro more game-day carbs than a college player', () => {
    expect(getDayTargets({ ...GUARD, level: 'pro' }, 'game').carbsG).toBeGreaterThan(
      getDayTargets(GUARD, 'game').carbsG,
    );
  });

  it('ignores position and level on a rest day', () => {
    expect(getDayTargets({ ...GUARD, position: 'C', level: 'rec' }, 'rest')).toEqual(getDayTargets(GUARD, 'rest'));
  });

  it('sets water to 35 ml per kg, plus 500 ml on a day with an event', () => {
    const athlete = { ...GUARD, weightKg: 80 };
    const entries = dayLoadSchema.options.map((load) => [load, getDayTargets(athlete, load).waterMl]);
    expect(Object.fromEntries(entries)).toEqual({
      rest: 2800,
      drills: 2800,
      practice: 3300,
      game: 3300,
      back_to_back: 3300,
    });
  });
});
