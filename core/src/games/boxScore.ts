import type { BoxScore } from './schema';

export interface BoxScoreWarning {
  type: 'points' | 'three_point_attempts' | 'two_point_attempts';
  message: string;
}

/** The points that the made shots add up to. */
export function countShotPoints({ fgm, tpm, ftm }: BoxScore): number {
  return 2 * (fgm - tpm) + 3 * tpm + ftm;
}

/** Returns a percentage rounded to one decimal, or null when `attemptCount` is 0. */
export function getShootingPercent(madeCount: number, attemptCount: number): number | null {
  return attemptCount === 0 ? null : Math.round((1000 * madeCount) / attemptCount) / 10;
}

/** Sums in integer tenths, so that equal scores compare as equal. */
export function getGameScore({ pts, fgm, fga, ftm, fta, reb, ast }: BoxScore): number {
  return (10 * pts + 4 * fgm - 7 * fga - 4 * (fta - ftm) + 7 * reb + 7 * ast) / 10;
}

/** Lists inconsistencies that do not block saving. */
export function listBoxScoreWarnings(boxScore: BoxScore): BoxScoreWarning[] {
  const { pts, fgm, fga, tpm, tpa } = boxScore;
  const shotPoints = countShotPoints(boxScore);
  const warnings: BoxScoreWarning[] = [];
  if (pts !== shotPoints) {
    warnings.push({ type: 'points', message: `Check your points: your shots add up to ${shotPoints}, not ${pts}.` });
  }
  if (tpa > fga) {
    warnings.push({
      type: 'three_point_attempts',
      message: 'You have more attempts from three than field goal attempts. Field goals include threes.',
    });
  } else if (fgm - tpm > fga - tpa) {
    warnings.push({
      type: 'two_point_attempts',
      message: `That makes you ${fgm - tpm} for ${fga - tpa} on twos. Field goals include threes.`,
    });
  }
  return warnings;
}
