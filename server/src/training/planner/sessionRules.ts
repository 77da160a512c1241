import { DRILL_BLOCKS, isDrillCompleted, type Level, type SessionIntensity, sumDrillMinutes } from '@hoopfed/core';

import { findLibraryDrill, type LibraryDrill } from '../../../data/drills';
import { isGameDay } from './calendar';
import type { WeekContext } from './context';
import { MAX_DRILL_MINUTES } from './dose';
import { isWorkingDrill } from './drafts';
import type { DrillDraft, RuleName, RuleViolation, SessionSlot } from './types';

export const MIN_FOCUS_SHARE = 0.5;
/** The most minutes of hard drills in one session. The conditioning block has the same limit. */
const MAX_HARD_MINUTES: Record<Level, number> = { rec: 20, high_school: 24, college: 28, semi_pro: 30, pro: 32 };
const MODERATE_SESSION_CONDITIONING_FACTOR = 0.65;

/** The load that a session can still take. A negative value is an excess. */
export interface LoadCapacity {
  hardMinutes: number;
  conditioningMinutes: number;
  jumpCount: number;
}

export function getLoadCapacity(context: WeekContext, slot: SessionSlot, drills: readonly DrillDraft[]): LoadCapacity {
  const hardMinutes = MAX_HARD_MINUTES[context.level];
  const conditioningFactor = slot.intensity === 'hard' ? 1 : MODERATE_SESSION_CONDITIONING_FACTOR;
  const capacity = {
    hardMinutes,
    conditioningMinutes: Math.round(hardMinutes * conditioningFactor),
    jumpCount: context.jumpLimit,
  };
  for (const drill of drills) {
    if (getDrillIntensity(drill) === 'hard') capacity.hardMinutes -= drill.minutes;
    if (drill.block === 'conditioning') capacity.conditioningMinutes -= drill.minutes;
    capacity.jumpCount -= drill.jumpCount;
  }
  return capacity;
}

export function getDrillIntensity(drill: DrillDraft): SessionIntensity {
  return findLibraryDrill(drill.libraryId)?.intensity ?? 'light';
}

export function isAllowedInSlot(context: WeekContext, slot: SessionSlot, drill: LibraryDrill): boolean {
  if (slot.intensity === 'hard') return true;
  if (slot.intensity === 'moderate') {
    return drill.intensity !== 'hard' && (drill.category !== 'conditioning' || context.setup.focus === 'conditioning');
  }
  return drill.intensity === 'light' && (drill.category !== 'strength' || !isGameDay(context.calendar[slot.dayIndex]));
}

/**
 * Returns the share of minutes that match `isMatch`, or 1 for no drills. Completed drills that do not match are
 * ignored, because a rebuild keeps them even when they were chosen for a different setup.
 */
export function getMinuteShare(drills: readonly DrillDraft[], isMatch: (drill: DrillDraft) => boolean): number {
  const matchingMinutes = sumDrillMinutes(drills.filter(isMatch));
  const otherMinutes = sumDrillMinutes(drills.filter((drill) => !isMatch(drill) && !isDrillCompleted(drill)));
  return otherMinutes === 0 ? 1 : matchingMinutes / (matchingMinutes + otherMinutes);
}

function hasValidStructure(drills: readonly DrillDraft[]): boolean {
  const blockIndexes = drills.map((drill) => DRILL_BLOCKS.indexOf(drill.block));
  return (
    drills.at(0)?.block === 'warmup' &&
    drills.at(-1)?.block === 'cooldown' &&
    drills.some(isWorkingDrill) &&
    blockIndexes.every((blockIndex, index) => index === 0 || blockIndex >= blockIndexes[index - 1])
  );
}

/** Returns the names of the checks that failed. */
export function listFailedRules(checks: [rule: RuleName, isSatisfied: boolean][]): RuleName[] {
  return checks.filter(([, isSatisfied]) => !isSatisfied).map(([rule]) => rule);
}

/** `drills` are those of one session, in running order. Completed drills cannot violate a per-drill rule. */
export function findSessionViolations(context: WeekContext, slot: SessionSlot, drills: DrillDraft[]): RuleViolation[] {
  const { dayIndex } = slot;
  const totalMinutes = sumDrillMinutes(drills);
  const focusShare = getMinuteShare(drills.filter(isWorkingDrill), (drill) => drill.category === context.setup.focus);
  // Completed drills kept by a rebuild may leave no time for conditioning.
  const needsConditioning = slot.intensity === 'hard' && !drills.some(isDrillCompleted);
  const violations: RuleViolation[] = listFailedRules([
    ['structure', hasValidStructure(drills)],
    ['session_length', totalMinutes >= slot.minMinutes && totalMinutes <= slot.maxMinutes],
    ['focus_share', focusShare >= MIN_FOCUS_SHARE],
    ['conditioning', !needsConditioning || drills.some((drill) => drill.block === 'conditioning')],
  ]).map((rule) => ({ rule, dayIndex }));

  const capacity = getLoadCapacity(context, slot, drills);
  for (const { libraryId, block, minutes, jumpCount } of drills.filter((drill) => !isDrillCompleted(drill))) {
    const drill = context.candidates.get(libraryId)?.drill;
    if (!drill) {
      violations.push({ rule: 'ineligible_drill', dayIndex, libraryId });
      continue;
    }
    const failedRules = listFailedRules([
      ['drill_length', minutes <= MAX_DRILL_MINUTES],
      ['duplicate_drill', drills.filter((other) => other.libraryId === libraryId).length === 1],
      ['intensity', isAllowedInSlot(context, slot, drill)],
      ['hard_minutes', drill.intensity !== 'hard' || capacity.hardMinutes >= 0],
      ['conditioning', block !== 'conditioning' || capacity.conditioningMinutes >= 0],
      ['jump_limit', jumpCount === 0 || capacity.jumpCount >= 0],
    ]);
    violations.push(...failedRules.map((rule) => ({ rule, dayIndex, libraryId })));
  }
  return violations;
}
