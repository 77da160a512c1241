import { sortBy, sumBy, uniq } from 'es-toolkit';

import type { LocalDate } from '../common';
import { getGameScore, getShootingPercent } from './boxScore';
import type { BoxScoreField, GameLog } from './schema';

const SEASON_START_MONTH_DAY = '09-01';

export interface SeasonStats {
  season: number;
  /** Oldest first. Never empty. */
  games: GameLog[];
  /** Per game, rounded to one decimal. */
  averages: Record<'minutes' | 'pts' | 'reb' | 'ast', number>;
  /** Computed from season totals. Null without attempts. */
  percents: Record<'fieldGoal' | 'threePoint' | 'freeThrow', number | null>;
  highPoints: number;
  bestGame: GameLog;
}

/** A season runs from 1 September to 31 August and is identified by the year in which it starts. */
export function getSeason(date: LocalDate): number {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= SEASON_START_MONTH_DAY ? year : year - 1;
}

/** 2026 → "2026–27" */
export function formatSeason(season: number): string {
  return `${season}–${String(season + 1).slice(2)}`;
}

/** Lists the seasons that have a game, latest first. */
export function listSeasons(games: readonly GameLog[]): number[] {
  return uniq(games.map((game) => getSeason(game.playedOn))).sort((first, second) => second - first);
}

/** Returns null if no game in `allGames` belongs to `season`. */
export function getSeasonStats(allGames: readonly GameLog[], season: number): SeasonStats | null {
  // The id orders games of the same day identically on every phone.
  const games = sortBy(
    allGames.filter((game) => getSeason(game.playedOn) === season),
    ['playedOn', 'id'],
  );
  if (games.length === 0) return null;

  const sumField = (field: BoxScoreField): number => sumBy(games, (game) => game[field]);
  const averageField = (field: BoxScoreField): number => Math.round((10 * sumField(field)) / games.length) / 10;
  return {
    season,
    games,
    averages: {
      minutes: averageField('minutes'),
      pts: averageField('pts'),
      reb: averageField('reb'),
      ast: averageField('ast'),
    },
    percents: {
      fieldGoal: getShootingPercent(sumField('fgm'), sumField('fga')),
      threePoint: getShootingPercent(sumField('tpm'), sumField('tpa')),
      freeThrow: getShootingPercent(sumField('ftm'), sumField('fta')),
    },
    highPoints: Math.max(...games.map((game) => game.pts)),
    bestGame: games.reduce((bestGame, game) => (getGameScore(game) >= getGameScore(bestGame) ? game : bestGame)),
  };
}
