import { DomainError, isDrillCompleted } from '@hoopfed/core';
import { orderBy, sortBy } from 'es-toolkit';

import { findLibraryDrill } from '../../../data/drills';
import { type Candidate, createWeekContext, type WeekContext } from './context';
import { createDrillDraft, getBlock, isWorkingDrill, sortWeek } from './drafts';
import { getFitScore } from './fitScore';
import { describeSession } from './sessionText';
import type { DrillDraft, SessionSlot, TrainingWeek, WeekEditRequest } from './types';
import { excludeExistingViolations, findWeekViolations, inferSlots } from './weekRules';

const MAX_SWAP_COUNT = 5;
const SAME_TOPIC_SCORE = 4;

function getPendingDrill(week: TrainingWeek, drillId: string): DrillDraft {
  const drill = week.drills.find(({ id }) => id === drillId);
  if (!drill) throw new DomainError('not_found', 'That drill is no longer in your week.');
  if (isDrillCompleted(drill))
    throw new DomainError('conflict', 'You already finished this drill, so it stays in your week.');
  return drill;
}

function replaceDrill(week: TrainingWeek, original: DrillDraft, replacement: DrillDraft): TrainingWeek {
  return { ...week, drills: week.drills.map((drill) => (drill === original ? replacement : drill)) };
}

/** Lists the drills with the same role as `original`, best fit first. */
function rankAlternatives(context: WeekContext, slot: SessionSlot, original: DrillDraft): Candidate[] {
  const topic = findLibraryDrill(original.libraryId)?.topic;
  const alternatives = [...context.candidates.values()].filter(
    ({ drill }) =>
      drill.id !== original.libraryId &&
      drill.category === original.category &&
      getBlock(drill) === original.block &&
      (isWorkingDrill(drill) || drill.topic === topic),
  );
  const scoreAlternative = ({ drill }: Candidate): number =>
    getFitScore(context, slot.intensity, drill) + (drill.topic === topic ? SAME_TOPIC_SCORE : 0);
  return orderBy(alternatives, [scoreAlternative], ['desc']);
}

/**
 * Lists up to five replacements for the drill with `drillId` that add no rule violation, best fit first.
 * Throws a `DomainError` when the drill is unknown or completed.
 */
export function listDrillSwaps(request: WeekEditRequest, drillId: string): DrillDraft[] {
  const week = request.currentWeek;
  const original = getPendingDrill(week, drillId);
  const context = createWeekContext(request, week.phase);
  const slots = inferSlots(context, week);
  const [slot] = slots.filter(({ dayIndex }) => dayIndex === original.dayIndex);
  const existingViolations = findWeekViolations(context, week, slots);

  function isValidSwap(replacement: DrillDraft): boolean {
    const violations = findWeekViolations(context, replaceDrill(week, original, replacement), slots);
    return excludeExistingViolations(violations, existingViolations).length === 0;
  }

  const swaps: DrillDraft[] = [];
  for (const { drill, prescriptions } of rankAlternatives(context, slot, original)) {
    const swap = sortBy(prescriptions, [({ minutes }) => Math.abs(minutes - original.minutes)])
      .map((prescription) => createDrillDraft(drill, prescription, context.calendar[original.dayIndex], original.order))
      .find(isValidSwap);
    if (swap) swaps.push(swap);
    if (swaps.length === MAX_SWAP_COUNT) break;
  }
  return swaps;
}

/** Returns the week with one drill replaced. Throws a `DomainError` unless `listDrillSwaps` offers `libraryId`. */
export function swapDrill(request: WeekEditRequest, drillId: string, libraryId: string): TrainingWeek {
  const replacement = listDrillSwaps(request, drillId).find((swap) => swap.libraryId === libraryId);
  if (!replacement) throw new DomainError('conflict', 'That drill doesn’t fit this session. Pick another one.');
  const week = replaceDrill(request.currentWeek, getPendingDrill(request.currentWeek, drillId), replacement);
  const context = createWeekContext(request, week.phase);
  const sessions = week.sessions.map((session) =>
    session.dayIndex === replacement.dayIndex ? describeSession(context, session, week.sessions, week.drills) : session,
  );
  return sortWeek({ ...week, sessions });
}
