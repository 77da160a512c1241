import type { Level } from '@hoopfed/core';
import { minBy, sumBy } from 'es-toolkit';

import type { ShootingSplit } from '../../../data/drills';
import type { ShootingTotals } from './types';

export const RECENT_GAME_COUNT = 5;

export interface WeakSplit {
  split: ShootingSplit;
  percent: number;
  gameCount: number;
}

interface SplitDefinition {
  split: ShootingSplit;
  minAttempts: number;
  /** A split below this percentage is weak. */
  thresholds: Record<Level, number>;
  countMakes(game: ShootingTotals): number;
  countAttempts(game: ShootingTotals): number;
}

const SPLIT_DEFINITIONS: SplitDefinition[] = [
  {
    split: 'free_throw',
    minAttempts: 10,
    thresholds: { rec: 60, high_school: 65, college: 70, semi_pro: 72, pro: 75 },
    countMakes: (game) => game.ftm,
    countAttempts: (game) => game.fta,
  },
  {
    split: 'three_point',
    minAttempts: 15,
    thresholds: { rec: 27, high_school: 29, college: 32, semi_pro: 33, pro: 34 },
    countMakes: (game) => game.tpm,
    countAttempts: (game) => game.tpa,
  },
  {
    split: 'two_point',
    minAttempts: 20,
    thresholds: { rec: 40, high_school: 42, college: 45, semi_pro: 46, pro: 48 },
    countMakes: (game) => game.fgm - game.tpm,
    countAttempts: (game) => game.fga - game.tpa,
  },
];

/** Returns the split that is proportionally furthest below its threshold, among those with enough attempts. */
export function findWeakSplit(recentGames: readonly ShootingTotals[], level: Level): WeakSplit | null {
  const games = recentGames.slice(0, RECENT_GAME_COUNT);
  const weakSplits = SPLIT_DEFINITIONS.flatMap(({ split, minAttempts, thresholds, countMakes, countAttempts }) => {
    const attemptCount = sumBy(games, countAttempts);
    if (attemptCount < minAttempts) return [];
    const percent = Math.round((100 * sumBy(games, countMakes)) / attemptCount);
    return percent < thresholds[level] ? [{ split, percent, thresholdRatio: percent / thresholds[level] }] : [];
  });
  const weakest = minBy(weakSplits, ({ thresholdRatio }) => thresholdRatio);
  return weakest ? { split: weakest.split, percent: weakest.percent, gameCount: games.length } : null;
}
