import type { GameLog } from '@hoopfed/core';

/** Formats an average or a percentage with one decimal, and null as "—". */
export function formatStat(value: number | null): string {
  return value === null ? '—' : value.toFixed(1);
}

export function formatGameTitle({ opponent }: GameLog): string {
  return opponent ? `vs ${opponent}` : 'Game';
}

export function formatStatLine({ pts, reb, ast }: GameLog): string {
  return `${pts} pts · ${reb} reb · ${ast} ast`;
}

/** The stat line in full words, for screen readers. */
export function describeStatLine({ pts, reb, ast }: Pick<GameLog, 'pts' | 'reb' | 'ast'>): string {
  return `${pts} points, ${reb} rebounds and ${ast} assists`;
}
