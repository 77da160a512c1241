import type { BodyRegion, DrillCategory, DrillDiagram, Equipment, Level, SessionIntensity } from '@hoopfed/core';

import type { DrillTopic } from './topics';

export type PositionGroup = 'guard' | 'wing' | 'big';
export type ShootingSplit = 'free_throw' | 'three_point' | 'two_point';
export type ShotRange = 'rim' | 'paint' | 'free_throw' | 'mid' | 'three';

/** In ascending order of size. `small` is about 10 by 10 ft, and `floor` is a clear area about 20 ft long. */
export const DRILL_SPACES = ['small', 'floor', 'half_court', 'full_court'] as const;
export type DrillSpace = (typeof DRILL_SPACES)[number];

export const FOUNDATION_LEVELS: readonly Level[] = ['rec', 'high_school', 'college'];
export const COMPETITIVE_LEVELS: readonly Level[] = ['high_school', 'college', 'semi_pro', 'pro'];
export const ADVANCED_LEVELS: readonly Level[] = ['college', 'semi_pro', 'pro'];

/** The amount per set at the drill's lowest and highest level. */
export type AmountRange = readonly [lowestLevel: number, highestLevel: number];

interface BaseDose {
  /** The nominal set count. The planner may add one set or remove up to half. */
  sets: number;
  restSeconds: number;
}

interface TimedDose extends BaseDose {
  seconds: AmountRange;
}

interface CountedDose extends BaseDose {
  /** When set, the amount is performed twice per set: once for each side, hand, leg or direction. */
  each?: 'side' | 'hand' | 'leg' | 'way';
}

interface RepDose extends CountedDose {
  reps: AmountRange;
  /** Defaults to "reps". */
  unit?: string;
  /** Includes the return to the starting position. */
  secondsPerRep: number;
  jumpsPerRep?: number;
}

interface MakeDose extends CountedDose {
  makes: AmountRange;
  /** Selects the make rate that converts makes to attempts. */
  range: ShotRange;
  /** Includes the player's own rebound and the return to the starting position. */
  secondsPerShot: number;
}

export type Dose = TimedDose | RepDose | MakeDose;

export interface DrillDefinition {
  name: string;
  topic: DrillTopic;
  /** The position group that the drill is written for. Omitted when it suits every position. */
  group?: PositionGroup;
  /** Omitted when the drill suits every level. */
  levels?: readonly Level[];
  /** The load on the legs and lungs. */
  intensity: SessionIntensity;
  space: DrillSpace;
  equipment: Equipment[];
  bodyRegions: BodyRegion[];
  /** The box-score split that the drill targets. */
  split?: ShootingSplit;
  dose: Dose;
  summary: string;
  setup: string;
  steps: string[];
  cues: string[];
  mistake: string;
  easier: string;
  harder: string;
  diagram?: DrillDiagram;
}

export interface LibraryDrill extends DrillDefinition {
  id: string;
  category: DrillCategory;
  levels: readonly Level[];
}
