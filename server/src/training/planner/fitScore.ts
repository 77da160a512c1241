import { LEVELS, type SessionIntensity } from '@hoopfed/core';

import type { LibraryDrill } from '../../../data/drills';
import type { WeekContext } from './context';
import { POSITION_PROFILES } from './positions';
import { isOnCourt } from './weekRules';

const FIT_SCORES = {
  positionGroup: 5,
  secondaryGroup: 3,
  preferredTopic: 1,
  levelSpecific: 2.5,
  /** Replaces `levelSpecific` when the player's level is the highest of a foundation drill. */
  nearlyOutgrown: 0.5,
  usesLocation: 1.5,
  usesWeights: 5,
  ignoresHoop: -20,
  usedLastWeek: -7,
};

/** Indexed by session intensity, then by drill intensity. */
const INTENSITY_SCORES: Record<SessionIntensity, Record<SessionIntensity, number>> = {
  light: { light: 0, moderate: 0, hard: 0 },
  moderate: { light: 0, moderate: 1.5, hard: 0 },
  hard: { light: 0, moderate: 2, hard: 3.5 },
};

function scorePosition({ position }: WeekContext, drill: LibraryDrill): number {
  const { group, secondaryGroup, preferredTopics } = POSITION_PROFILES[position];
  let score = preferredTopics.includes(drill.topic) ? FIT_SCORES.preferredTopic : 0;
  if (drill.group === group) score += FIT_SCORES.positionGroup;
  if (drill.group === secondaryGroup) score += FIT_SCORES.secondaryGroup;
  return score;
}

function scoreLevel({ level }: WeekContext, { levels }: LibraryDrill): number {
  if (levels.length === LEVELS.length) return 0;
  return level !== 'pro' && levels.at(-1) === level ? FIT_SCORES.nearlyOutgrown : FIT_SCORES.levelSpecific;
}

function scoreLocation(context: WeekContext, { category, equipment, space }: LibraryDrill): number {
  const isScoringDrill = category === 'shooting' || category === 'finishing';
  if (context.setup.hasHoop && isScoringDrill && !equipment.includes('hoop')) return FIT_SCORES.ignoresHoop;
  if (isOnCourt(context)) return space === 'small' ? 0 : FIT_SCORES.usesLocation;
  if (equipment.every((item) => item === 'ball')) return 0;
  return category === 'strength' ? FIT_SCORES.usesWeights : FIT_SCORES.usesLocation;
}

/** Scores how well `drill` suits the player, the location and the session's intensity. Higher is better. */
export function getFitScore(context: WeekContext, intensity: SessionIntensity, drill: LibraryDrill): number {
  return (
    scorePosition(context, drill) +
    scoreLevel(context, drill) +
    scoreLocation(context, drill) +
    INTENSITY_SCORES[intensity][drill.intensity] +
    (context.previousLibraryIds.has(drill.id) ? FIT_SCORES.usedLastWeek : 0)
  );
}
