import type { Athlete, Level, Position } from '../profile';
import type { DayLoad } from './dayContext';

export interface DayTargets {
  carbsG: number;
  proteinG: number;
  kcal: number;
  waterMl: number;
}

// docs/score.md states which of these values are published and which are product decisions.
const CARBS_G_PER_KG: Record<DayLoad, number> = { rest: 4, drills: 5, practice: 6, game: 6.5, back_to_back: 7 };
const POSITION_CARBS_OFFSET_G_PER_KG: Record<Position, number> = { PG: 0.3, SG: 0.2, SF: 0, PF: -0.2, C: -0.3 };
const LEVEL_CARBS_OFFSET_G_PER_KG: Record<Level, number> = {
  rec: -0.5,
  high_school: 0,
  college: 0,
  semi_pro: 0.1,
  pro: 0.3,
};
const PROTEIN_G_PER_KG: Record<DayLoad, number> = {
  rest: 1.6,
  drills: 1.6,
  practice: 1.7,
  game: 1.7,
  back_to_back: 1.8,
};
const FAT_ENERGY_RATIO: Record<DayLoad, number> = {
  rest: 0.32,
  drills: 0.28,
  practice: 0.25,
  game: 0.23,
  back_to_back: 0.22,
};
const WATER_ML_PER_KG = 35;
const EVENT_DAY_EXTRA_WATER_ML = 500;

export const KCAL_PER_GRAM = { carbs: 4, protein: 4, fat: 9 } as const;

export function getDayTargets({ weightKg, position, level }: Athlete, load: DayLoad): DayTargets {
  const carbsOffset =
    load === 'rest' ? 0 : POSITION_CARBS_OFFSET_G_PER_KG[position] + LEVEL_CARBS_OFFSET_G_PER_KG[level];
  const carbsG = weightKg * (CARBS_G_PER_KG[load] + carbsOffset);
  const proteinG = weightKg * PROTEIN_G_PER_KG[load];
  const kcal = (carbsG * KCAL_PER_GRAM.carbs + proteinG * KCAL_PER_GRAM.protein) / (1 - FAT_ENERGY_RATIO[load]);
  const hasEvent = load !== 'rest' && load !== 'drills';
  return {
    carbsG: Math.round(carbsG),
    proteinG: Math.round(proteinG),
    kcal: Math.round(kcal),
    waterMl: Math.round(WATER_ML_PER_KG * weightKg + (hasEvent ? EVENT_DAY_EXTRA_WATER_ML : 0)),
  };
}
