import { isDrillCompleted, SESSION_INTENSITIES, sumDrillMinutes } from '@hoopfed/core';
import { countBy, differenceWith, isEqual, uniq, xor } from 'es-toolkit';

import { findLibraryDrill } from '../../../data/drills';
import { hasRestDay, isGameDay } from './calendar';
import { createWeekContext, type WeekContext } from './context';
import { isWorkingDrill, listDayIndexes, listSessionDrills, targetsSplit } from './drafts';
import { layOutWeek } from './layout';
import { POSITION_PROFILES } from './positions';
import { findSessionViolations, getMinuteShare, listFailedRules } from './sessionRules';
import { getMaxIntensity, inferSlot } from './slots';
import type { DrillDraft, RuleViolation, SessionSlot, TrainingWeek, TrainingWeekRequest } from './types';

export const MAX_WEEKLY_REPEATS = 3;
export const MIN_POSITION_SHARE = 0.4;

export function isOnCourt({ setup }: WeekContext): boolean {
  return setup.location === 'court' || setup.location === 'outdoor';
}

/**
 * Returns the share of skill minutes in drills written for the player's position group. General drills that are
 * present only for the weak split are left out.
 */
export function getPositionShare({ position, setup, weakSplit }: WeekContext, drills: readonly DrillDraft[]): number {
  const isPositionDrill = (drill: DrillDraft): boolean =>
    findLibraryDrill(drill.libraryId)?.group === POSITION_PROFILES[position].group;
  const isAddedForSplit = (drill: DrillDraft): boolean =>
    weakSplit !== null && drill.category !== setup.focus && targetsSplit(drill, weakSplit.split);
  const skillDrills = drills.filter(
    (drill) => drill.block === 'skill' && (isPositionDrill(drill) || !isAddedForSplit(drill)),
  );
  return getMinuteShare(skillDrills, isPositionDrill);
}

function findScheduleViolations(context: WeekContext, week: TrainingWeek, slot: SessionSlot): RuleViolation[] {
  const { calendar, firstDayIndex, youthLimit } = context;
  const sessionDays = listDayIndexes(week.sessions);
  const hasFreeDay = calendar
    .slice(firstDayIndex)
    .some((day) => !isGameDay(day) && !sessionDays.includes(day.dayIndex));
  const maxIntensity = getMaxIntensity(context, slot.dayIndex, week.sessions);
  return listFailedRules([
    ['game_day', !isGameDay(calendar[slot.dayIndex]) || (!hasFreeDay && !youthLimit)],
    ['schedule_intensity', SESSION_INTENSITIES.indexOf(slot.intensity) <= SESSION_INTENSITIES.indexOf(maxIntensity)],
  ]).map((rule) => ({ rule, dayIndex: slot.dayIndex }));
}

function findRepeatViolations(week: TrainingWeek, openDrills: DrillDraft[]): RuleViolation[] {
  const useCounts = countBy(week.drills, (drill) => drill.libraryId);
  const pendingDrills = openDrills.filter((drill) => isWorkingDrill(drill) && !isDrillCompleted(drill));
  return uniq(pendingDrills.map((drill) => drill.libraryId))
    .filter((libraryId) => useCounts[libraryId] > MAX_WEEKLY_REPEATS)
    .map((libraryId) => ({ rule: 'weekly_repeats', dayIndex: null, libraryId }));
}

/** Checks the sessions in `slots`. The week's other sessions only count toward its totals. */
export function findWeekViolations(context: WeekContext, week: TrainingWeek, slots: SessionSlot[]): RuleViolation[] {
  if (slots.length === 0) return [];
  const { calendar, weakSplit, youthLimit } = context;
  const drillsBySlot = slots.map((slot) => listSessionDrills(week.drills, slot.dayIndex));
  const openDrills = drillsBySlot.flat();
  // A started session may have too little time left to meet a rule about the week's mix of drills.
  const isMixExempt = drillsBySlot.every((drills) => drills.some(isDrillCompleted));
  const failedWeekRules = listFailedRules([
    [
      'position_share',
      isMixExempt || !isOnCourt(context) || getPositionShare(context, openDrills) >= MIN_POSITION_SHARE,
    ],
    ['weak_split', isMixExempt || !weakSplit || week.drills.some((drill) => targetsSplit(drill, weakSplit.split))],
    ['youth_hours', !youthLimit || sumDrillMinutes(week.drills) <= youthLimit.drillMinutes],
    ['youth_rest_day', !youthLimit || hasRestDay(calendar, listDayIndexes(week.sessions))],
  ]);
  return [
    ...slots.flatMap((slot) => findScheduleViolations(context, week, slot)),
    ...failedWeekRules.map((rule) => ({ rule, dayIndex: null })),
    ...slots.flatMap((slot, index) => findSessionViolations(context, slot, drillsBySlot[index])),
    ...findRepeatViolations(week, openDrills),
  ];
}

/** Checks a week that was built for `request`. An empty result means that it satisfies every rule. */
export function findRuleViolations(request: TrainingWeekRequest, week: TrainingWeek): RuleViolation[] {
  const context = createWeekContext(request);
  const { lockedSessions, slots } = layOutWeek(context);
  const mismatchedDays = xor(listDayIndexes([...lockedSessions, ...slots]), listDayIndexes(week.sessions));
  if (mismatchedDays.length > 0) return mismatchedDays.map((dayIndex) => ({ rule: 'session_days', dayIndex }));
  return findWeekViolations(context, week, slots);
}

/** Reconstructs the slots of a stored week. */
export function inferSlots(context: WeekContext, { sessions, drills }: TrainingWeek): SessionSlot[] {
  return sessions.map((session) =>
    inferSlot(context, session, sumDrillMinutes(listSessionDrills(drills, session.dayIndex))),
  );
}

/** A stored week can violate rules after a schedule change, so an edit is judged only by the violations it adds. */
export function excludeExistingViolations(violations: RuleViolation[], existing: RuleViolation[]): RuleViolation[] {
  return differenceWith(violations, existing, isEqual);
}
