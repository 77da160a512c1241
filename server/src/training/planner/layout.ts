import { isDrillCompleted, SESSION_LENGTHS_MIN, sumDrillMinutes, type TrainingSession } from '@hoopfed/core';
import { difference, uniq } from 'es-toolkit';

import type { WeekContext } from './context';
import { selectDays } from './daySelection';
import { listDayIndexes, listSessionDrills } from './drafts';
import { createSlot, getDayMinutes, getMaxIntensity, getPhaseMinutes, LENGTH_STEP_MINUTES } from './slots';
import type { DrillDraft, SessionSlot } from './types';

/** A rebuild refills a started session only when its completed drills leave at least this much time. */
const MIN_REFILL_MINUTES = 20;

/** The structure of a week before new drills are chosen. */
export interface WeekLayout {
  /** Stored sessions that receive no new drills. */
  lockedSessions: TrainingSession[];
  /** Stored drills that a rebuild keeps: all those of past days, and the completed ones of other days. */
  keptDrills: DrillDraft[];
  /** The sessions to fill, in day order. */
  slots: SessionSlot[];
  /** Whether the weekly hours of a minor shortened or dropped a session. */
  isLimitedByHours: boolean;
}

function layOutOpenDays(context: WeekContext, lockedSessions: TrainingSession[], keptDrills: DrillDraft[]): WeekLayout {
  const lockedDays = listDayIndexes(lockedSessions);
  const startedDays = difference(uniq(listDayIndexes(keptDrills)), lockedDays);
  const lockedMinutes = sumDrillMinutes(keptDrills.filter((drill) => lockedDays.includes(drill.dayIndex)));
  const availableMinutes = Math.max(0, (context.youthLimit?.drillMinutes ?? Infinity) - lockedMinutes);
  const phaseMinutes = getPhaseMinutes(context);

  const requestedDays = selectDays(context, context.setup.days - lockedDays.length, lockedDays, startedDays);
  const affordableCount = Math.floor(availableMinutes / Math.min(SESSION_LENGTHS_MIN[0], phaseMinutes));
  const days =
    affordableCount < requestedDays.length
      ? selectDays(context, affordableCount, lockedDays, startedDays)
      : requestedDays;
  const limitMinutes = Math.floor(availableMinutes / days.length / LENGTH_STEP_MINUTES) * LENGTH_STEP_MINUTES;

  const slots: SessionSlot[] = [];
  for (const dayIndex of days) {
    const intensity = getMaxIntensity(context, dayIndex, [...lockedSessions, ...slots]);
    const targetMinutes = Math.min(getDayMinutes(context, dayIndex), limitMinutes);
    slots.push(createSlot({ dayIndex, intensity }, targetMinutes, limitMinutes));
  }
  return {
    lockedSessions,
    keptDrills,
    slots,
    isLimitedByHours: requestedDays.length * phaseMinutes > availableMinutes,
  };
}

function canRefill({ slots, keptDrills }: WeekLayout, { dayIndex }: TrainingSession): boolean {
  const completedMinutes = sumDrillMinutes(listSessionDrills(keptDrills, dayIndex));
  return slots.some(
    (slot) => slot.dayIndex === dayIndex && slot.targetMinutes - completedMinutes >= MIN_REFILL_MINUTES,
  );
}

export function layOutWeek(context: WeekContext): WeekLayout {
  const storedDrills = context.currentWeek?.drills ?? [];
  const keptDrills = storedDrills.filter((drill) => drill.dayIndex < context.firstDayIndex || isDrillCompleted(drill));
  const keptDays = listDayIndexes(keptDrills);
  const keptSessions = context.currentWeek?.sessions.filter((session) => keptDays.includes(session.dayIndex)) ?? [];
  const unfinishedDays = listDayIndexes(difference(storedDrills, keptDrills));
  const lockedSessions = keptSessions.filter((session) => !unfinishedDays.includes(session.dayIndex));

  // Locking a started session changes the days and minutes left for the others, so the layout is recomputed.
  while (true) {
    const layout = layOutOpenDays(context, lockedSessions, keptDrills);
    const sessionToLock = difference(keptSessions, lockedSessions).find((session) => !canRefill(layout, session));
    if (!sessionToLock) return layout;
    lockedSessions.push(sessionToLock);
  }
}
