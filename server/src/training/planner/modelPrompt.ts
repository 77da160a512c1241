import {
  isDrillCompleted,
  LEVEL_LABELS,
  POSITION_LABELS,
  sumDrillMinutes,
  WEEK_PHASE_LABELS,
  WEEKDAY_NAMES,
} from '@hoopfed/core';
import { partition } from 'es-toolkit';

import type { Candidate, WeekContext } from './context';
import { getBlock, listDayIndexes, listSessionDrills } from './drafts';
import type { WeekLayout } from './layout';
import { POSITION_PROFILES } from './positions';
import { getLoadCapacity, isAllowedInSlot, MIN_FOCUS_SHARE } from './sessionRules';
import type { SessionSlot, TrainingWeek } from './types';
import { MAX_WEEKLY_REPEATS, MIN_POSITION_SHARE } from './weekRules';

function formatCandidate(context: WeekContext, slots: SessionSlot[], { drill, prescriptions }: Candidate): string[] {
  const allowedDays = listDayIndexes(slots.filter((slot) => isAllowedInSlot(context, slot, drill)));
  if (allowedDays.length === 0) return [];
  const doses = prescriptions.map(
    ({ sets, minutes, jumpCount }) => `${sets}=${minutes}${jumpCount ? `/${jumpCount}` : ''}`,
  );
  const tags = [drill.group, drill.split, context.previousLibraryIds.has(drill.id) && 'used_last_week'].filter(Boolean);
  const columns = [drill.id, getBlock(drill), drill.category, drill.intensity, allowedDays, doses, tags];
  return [columns.join('|')];
}

function formatSlot(context: WeekContext, slot: SessionSlot, baseline: TrainingWeek): string {
  const [completedDrills, suggestedDrills] = partition(
    listSessionDrills(baseline.drills, slot.dayIndex),
    isDrillCompleted,
  );
  const completedMinutes = sumDrillMinutes(completedDrills);
  const { hardMinutes, conditioningMinutes, jumpCount } = getLoadCapacity(context, slot, completedDrills);
  return JSON.stringify({
    dayIndex: slot.dayIndex,
    day: WEEKDAY_NAMES[slot.dayIndex],
    intensity: slot.intensity,
    minMinutes: slot.minMinutes - completedMinutes,
    maxMinutes: slot.maxMinutes - completedMinutes,
    maxHardMinutes: hardMinutes,
    maxConditioningBlockMinutes: conditioningMinutes,
    maxJumps: jumpCount,
    alreadyDone: completedDrills.map((drill) => drill.libraryId),
    validExample: suggestedDrills.map(({ libraryId, sets }) => ({ id: libraryId, sets })),
  });
}

function formatSchedule({ calendar }: WeekContext): string {
  const entries = calendar
    .filter((day) => day.eventCount > 0)
    .map((day) => `${WEEKDAY_NAMES[day.dayIndex]} ${day.gameCount > 0 ? 'game' : 'team practice'}`);
  if (calendar.at(0)?.isAfterGame) entries.unshift('game on the Sunday before');
  if (calendar.at(-1)?.isBeforeGame) entries.push('game on the Monday after');
  return entries.join(', ') || 'no games or practices';
}

/** `baseline` is the built-in planner's week, which the prompt includes as a valid example. */
export function buildModelPrompt(context: WeekContext, layout: WeekLayout, baseline: TrainingWeek): string {
  const { position, level, setup, phase, weakSplit } = context;
  const keptIds = layout.keptDrills.map((drill) => drill.libraryId);
  return [
    'You are a basketball skills coach. Compose one week of solo sessions from the drill list.',
    `Player: ${POSITION_LABELS[position]}, ${LEVEL_LABELS[level]}. ${WEEK_PHASE_LABELS[phase]}.`,
    `Focus: ${setup.focus}. Location: ${setup.location}, ${setup.hasHoop ? 'with' : 'without'} a hoop.`,
    `Schedule: ${formatSchedule(context)}.`,
    '',
    'Rules:',
    '- Return exactly the sessions below, each within its limits. Do not repeat a drill within a session.',
    '- Every session has warmup and cooldown drills. A hard session also has a drill of the conditioning block.',
    `- At least ${MIN_FOCUS_SHARE * 100}% of a session's other minutes are in the ${setup.focus} category.`,
    `- At least ${MIN_POSITION_SHARE * 100}% of the skill block's minutes are tagged ${POSITION_PROFILES[position].group}.`,
    `- Use a drill at most ${MAX_WEEKLY_REPEATS} times, counting these earlier uses: ${keptIds.join(', ') || 'none'}.`,
    '- Prefer drills that are not tagged used_last_week.',
    ...(weakSplit ? [`- Include drills tagged ${weakSplit.split}, the player's weak shooting split.`] : []),
    '- Give each session a theme of a few words, and a note: one true sentence to the player on why the day looks as it does.',
    '- Write nothing about food or body weight.',
    '',
    'Sessions:',
    ...layout.slots.map((slot) => formatSlot(context, slot, baseline)),
    '',
    'Drills (id|block|category|intensity|allowed dayIndex values|sets=minutes/jumps|tags):',
    ...[...context.candidates.values()].flatMap((candidate) => formatCandidate(context, layout.slots, candidate)),
  ].join('\n');
}
