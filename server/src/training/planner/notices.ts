import { ADULT_AGE, isDrillCompleted } from '@hoopfed/core';
import { compact } from 'es-toolkit';

import { isGameDay } from './calendar';
import type { WeekContext } from './context';
import { listDayIndexes } from './drafts';
import type { WeekLayout } from './layout';
import { STEP_UP_COMPLETION_RATE } from './progression';
import { getPhaseMinutes } from './slots';

function formatSessionCount(sessionCount: number): string {
  return sessionCount === 1 ? '1 session' : `${sessionCount} sessions`;
}

function explainPhase(context: WeekContext): string | null {
  const { phase, previousWeek, setup } = context;
  if (phase === 'deload') {
    return `After three building weeks, this one is lighter: ${getPhaseMinutes(context)} minutes a session instead of ${setup.sessionMin}, so the work sinks in.`;
  }
  if (!previousWeek || previousWeek.drills.length === 0) return null;
  if (previousWeek.phase === 'deload') return 'Your lighter week is behind you, so a new three-week build starts here.';
  const progress = `You finished ${previousWeek.drills.filter(isDrillCompleted).length} of ${previousWeek.drills.length} drills the week before`;
  if (phase !== previousWeek.phase && phase !== 'build_1') return `${progress}, so your sets get a little longer.`;
  return `${progress}, so there’s no step up yet. Finish ${STEP_UP_COMPLETION_RATE * 100}% of this week to move up.`;
}

function explainYouthHours(
  context: WeekContext,
  { slots, lockedSessions, isLimitedByHours }: WeekLayout,
): string | null {
  if (!context.youthLimit || !isLimitedByHours) return null;
  const limit = `At ${context.age}, games, practices and drills should add up to no more than ${context.youthLimit.weeklyHours} hours a week`;
  if (slots.length === 0) return `${limit}. Your week is already full, so we added no sessions. Rest is training too.`;
  const period = lockedSessions.length > 0 ? 'the rest of this week' : 'this week';
  return `${limit}, so ${period} has ${formatSessionCount(slots.length)} of ${slots[0].targetMinutes} minutes.`;
}

function explainSessionCount(
  context: WeekContext,
  { slots, lockedSessions, isLimitedByHours }: WeekLayout,
): string | null {
  const { calendar, firstDayIndex, setup } = context;
  const sessionCount = lockedSessions.length + slots.length;
  if (slots.length === 0 && sessionCount >= setup.days) {
    return `You already have ${formatSessionCount(sessionCount)} behind you this week. Add a day, or use these answers for next week.`;
  }
  if (sessionCount >= setup.days) return null;
  const lockedDays = listDayIndexes(lockedSessions);
  const openDays = calendar.slice(firstDayIndex).filter((day) => !lockedDays.includes(day.dayIndex));
  const outcome = `${formatSessionCount(sessionCount)} instead of ${setup.days}`;
  if (slots.length === openDays.length)
    return `The week is under way, so it has ${outcome}. Build next week for the full plan.`;
  if (isLimitedByHours) return null;
  return `Under ${ADULT_AGE}, you keep one full day off and do no drills on game days, so this week has ${outcome}.`;
}

function explainGameDaySessions({ calendar, setup }: WeekContext, { slots }: WeekLayout): string | null {
  const gameDaySlot = slots.find((slot) => isGameDay(calendar[slot.dayIndex]));
  if (!gameDaySlot || gameDaySlot.targetMinutes === setup.sessionMin) return null;
  return `There aren’t enough days without a game, so on game day you get ${gameDaySlot.targetMinutes} easy minutes instead of ${setup.sessionMin}.`;
}

function explainMissingHoop({ setup }: WeekContext): string | null {
  if (setup.hasHoop || (setup.focus !== 'shooting' && setup.focus !== 'finishing')) return null;
  return `With no hoop, your ${setup.focus} drills build footwork, balance and touch. Test them on a rim when you can.`;
}

export function listNotices(context: WeekContext, layout: WeekLayout): string[] {
  const hasNewSessions = layout.slots.length > 0;
  return compact([
    explainYouthHours(context, layout),
    explainSessionCount(context, layout),
    explainGameDaySessions(context, layout),
    hasNewSessions && explainPhase(context),
    hasNewSessions && explainMissingHoop(context),
  ]);
}
