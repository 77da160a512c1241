import {
  ADULT_AGE,
  DomainError,
  isDrillCompleted,
  SESSION_INTENSITIES,
  sumDrillMinutes,
  WEEKDAY_NAMES,
} from '@hoopfed/core';
import { partition } from 'es-toolkit';

import { createWeekContext, type WeekContext } from './context';
import { listDayIndexes, listSessionDrills, sortWeek } from './drafts';
import { type SearchResult, searchWeek } from './planWeek';
import { buildSession } from './sessionBuilder';
import { describeSession } from './sessionText';
import { createSlot, getDayMinutes, getMaxIntensity } from './slots';
import type { DrillDraft, RuleViolation, SessionSlot, TrainingWeek, WeekEditRequest } from './types';
import { excludeExistingViolations, findWeekViolations, inferSlots } from './weekRules';

function assertMovable(
  { currentWeek, firstDayIndex }: WeekEditRequest,
  fromDayIndex: number,
  toDayIndex: number,
): void {
  const sessionDays = listDayIndexes(currentWeek.sessions);
  const toDayName = WEEKDAY_NAMES[toDayIndex];
  if (!sessionDays.includes(fromDayIndex)) {
    throw new DomainError('not_found', `There’s no session on ${WEEKDAY_NAMES[fromDayIndex]} to move.`);
  }
  if (listSessionDrills(currentWeek.drills, fromDayIndex).every(isDrillCompleted)) {
    throw new DomainError('conflict', 'You already finished this session, so it stays where it is.');
  }
  if (toDayIndex < firstDayIndex)
    throw new DomainError('conflict', `${toDayName} has passed. Pick today or a later day.`);
  if (sessionDays.includes(toDayIndex)) {
    throw new DomainError('conflict', `${toDayName} already has a session. Pick a free day.`);
  }
}

function explainRefusal({ rule }: RuleViolation, toDayIndex: number): string {
  const toDayName = WEEKDAY_NAMES[toDayIndex];
  if (rule === 'game_day') return `You play ${toDayName}. Save your legs and pick a day without a game.`;
  if (rule === 'youth_rest_day')
    return `${toDayName} is your only full day off, and under ${ADULT_AGE} you keep one every week.`;
  return `This session doesn’t fit on ${toDayName}. Pick another day, or rebuild your week.`;
}

/** Returns the slot on `toDayIndex`. A move never raises a session's intensity or length. */
function createDestinationSlot(
  context: WeekContext,
  source: SessionSlot,
  toDayIndex: number,
  otherSlots: SessionSlot[],
  weekDrills: DrillDraft[],
): SessionSlot {
  const maxIntensity = getMaxIntensity(context, toDayIndex, otherSlots);
  const intensityIndex = Math.min(
    SESSION_INTENSITIES.indexOf(source.intensity),
    SESSION_INTENSITIES.indexOf(maxIntensity),
  );
  const sourceMinutes = sumDrillMinutes(listSessionDrills(weekDrills, source.dayIndex));
  const spareMinutes = Math.max(0, (context.youthLimit?.drillMinutes ?? Infinity) - sumDrillMinutes(weekDrills));
  const limitMinutes = sourceMinutes + spareMinutes;
  const targetMinutes = Math.min(source.targetMinutes, getDayMinutes(context, toDayIndex), limitMinutes);
  return createSlot(
    { dayIndex: toDayIndex, intensity: SESSION_INTENSITIES[intensityIndex] },
    targetMinutes,
    limitMinutes,
  );
}

/**
 * Returns the week with one session moved. Its drills are kept when the new day allows them; otherwise the
 * uncompleted ones are replaced at a lower intensity. Throws a `DomainError` when no valid move exists.
 */
export function moveSession(request: WeekEditRequest, fromDayIndex: number, toDayIndex: number): TrainingWeek {
  assertMovable(request, fromDayIndex, toDayIndex);
  const { currentWeek } = request;
  const context = createWeekContext(request, currentWeek.phase);
  const currentSlots = inferSlots(context, currentWeek);
  const existingViolations = findWeekViolations(context, currentWeek, currentSlots);
  const [[source], otherSlots] = partition(currentSlots, (slot) => slot.dayIndex === fromDayIndex);
  const [sourceDrills, otherDrills] = partition(currentWeek.drills, (drill) => drill.dayIndex === fromDayIndex);
  const destination = createDestinationSlot(context, source, toDayIndex, otherSlots, currentWeek.drills);
  const slots = [...otherSlots, destination];
  const { localDate } = context.calendar[toDayIndex];
  const movedDrills = sourceDrills.map((drill) => ({ ...drill, dayIndex: toDayIndex, localDate }));

  function evaluateMove(sessionDrills: DrillDraft[]): SearchResult {
    const drills = [...otherDrills, ...sessionDrills];
    // A note can mention the session on an adjacent day, so the neighbors of both days are described again.
    const otherSessions = currentWeek.sessions
      .filter((session) => session.dayIndex !== fromDayIndex)
      .map((session) => {
        const isNeighbor = [fromDayIndex, toDayIndex].some((dayIndex) => Math.abs(dayIndex - session.dayIndex) === 1);
        return isNeighbor && session.dayIndex >= request.firstDayIndex
          ? describeSession(context, session, slots, drills)
          : session;
      });
    const sessions = [...otherSessions, describeSession(context, destination, slots, drills)];
    const week = sortWeek({ ...currentWeek, sessions, drills });
    return {
      week,
      violations: excludeExistingViolations(findWeekViolations(context, week, slots), existingViolations),
    };
  }

  const directMove = evaluateMove(movedDrills);
  if (directMove.violations.length === 0) return directMove.week;

  const keptDrills = [...otherDrills, ...movedDrills.filter(isDrillCompleted)];
  const refit = searchWeek(request.seed, (search) =>
    evaluateMove(buildSession(context, destination, keptDrills, search)),
  );
  if (refit.violations.length > 0) throw new DomainError('conflict', explainRefusal(refit.violations[0], toDayIndex));
  return refit.week;
}
