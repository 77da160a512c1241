import {
  DRILL_BLOCKS,
  drillCategorySchema,
  isDrillCompleted,
  SESSION_INTENSITIES,
  sumDrillMinutes,
} from '@hoopfed/core';
import { minBy, partition, sortBy } from 'es-toolkit';

import { DRILL_TOPICS, findLibraryDrill, type LibraryDrill, type PositionGroup } from '../../../data/drills';
import type { WeekContext } from './context';
import type { Prescription } from './dose';
import { createDrillDraft, getBlock, isWorkingDrill, listLibraryDrills } from './drafts';
import { POSITION_PROFILES } from './positions';
import { listSegments, LONG_SESSION_MINUTES, type Segment } from './segments';
import {
  scoreCandidates,
  type ScoredCandidate,
  scoreTopic,
  type SearchState,
  SELECTION_SCORES,
} from './selectionScore';
import { getDrillIntensity, getLoadCapacity } from './sessionRules';
import type { DrillDraft, SessionSlot } from './types';
import { getPositionShare } from './weekRules';

/** Above the rule's minimum, so that a session short of position drills does not break the week. */
const TARGET_POSITION_SHARE = 0.55;
/** A segment with less time left than this takes no further drill. */
const MIN_DRILL_MINUTES = 4;

const TOPIC_ORDER = Object.keys(DRILL_TOPICS);

interface SessionState {
  context: WeekContext;
  slot: SessionSlot;
  drills: DrillDraft[];
}

/** Returns a predicate for the doses that can join `drills` within the slot's length, load and focus limits. */
function createDoseFilter(
  { context, slot }: SessionState,
  drills: DrillDraft[],
): (drill: LibraryDrill, prescription: Prescription) => boolean {
  const isOffFocus = (drill: LibraryDrill | DrillDraft): boolean =>
    isWorkingDrill(drill) && drill.category !== context.setup.focus;
  const capacity = getLoadCapacity(context, slot, drills);
  const totalMinutes = sumDrillMinutes(drills);
  const focusMinutes = sumDrillMinutes(drills.filter((drill) => drill.category === context.setup.focus));
  const offFocusMinutes = sumDrillMinutes(drills.filter((drill) => isOffFocus(drill) && !isDrillCompleted(drill)));
  return (drill, { minutes, jumpCount }) => {
    const unfilledMinutes = Math.max(0, slot.targetMinutes - totalMinutes - minutes);
    return (
      totalMinutes + minutes <= slot.maxMinutes &&
      (drill.intensity !== 'hard' || minutes <= capacity.hardMinutes) &&
      (getBlock(drill) !== 'conditioning' || minutes <= capacity.conditioningMinutes) &&
      (jumpCount === 0 || jumpCount <= capacity.jumpCount) &&
      (!isOffFocus(drill) || offFocusMinutes + minutes <= focusMinutes + unfilledMinutes)
    );
  };
}

/** Returns the preferred dose when another drill still fits after it, and otherwise the dose closest to the budget. */
function choosePrescription(
  options: Prescription[],
  preferredSets: number,
  budgetMinutes: number,
): Prescription | undefined {
  const preferred = options.findLast(({ sets }) => sets <= preferredSets);
  if (preferred && budgetMinutes - preferred.minutes >= MIN_DRILL_MINUTES) return preferred;
  return minBy(options, ({ minutes }) => Math.abs(minutes - budgetMinutes));
}

/** A long session adds a set to its skill drills, which keeps its drill count manageable. */
function getPreferredSets(slot: SessionSlot, drill: LibraryDrill): number {
  const hasExtraSet =
    slot.targetMinutes >= LONG_SESSION_MINUTES && getBlock(drill) === 'skill' && drill.intensity !== 'hard';
  return hasExtraSet ? drill.dose.sets + 1 : drill.dose.sets;
}

/** Returns the player's position group while the session has too few of its drills, and otherwise null. */
function findNeededGroup({ context, drills }: SessionState): PositionGroup | null {
  return getPositionShare(context, drills) < TARGET_POSITION_SHARE ? POSITION_PROFILES[context.position].group : null;
}

function chooseDrill(state: SessionState, candidates: ScoredCandidate[], budgetMinutes: number): DrillDraft | null {
  const { context, slot, drills } = state;
  const chosenDrills = listLibraryDrills(drills);
  const isDoseAllowed = createDoseFilter(state, drills);
  const neededGroup = findNeededGroup(state);

  let best: { drill: LibraryDrill; prescription: Prescription; totalScore: number } | null = null;
  for (const { drill, prescriptions, score } of candidates) {
    if (chosenDrills.includes(drill)) continue;
    const allowedDoses = prescriptions.filter((prescription) => isDoseAllowed(drill, prescription));
    const prescription = choosePrescription(allowedDoses, getPreferredSets(slot, drill), budgetMinutes);
    if (!prescription) continue;
    const totalScore =
      score +
      scoreTopic(context, drill, chosenDrills) +
      (drill.group === neededGroup ? SELECTION_SCORES.restoresPositionShare : 0) +
      Math.max(0, prescription.minutes - budgetMinutes) * SELECTION_SCORES.perMinuteOverBudget;
    if (!best || totalScore > best.totalScore) best = { drill, prescription, totalScore };
  }
  return best && createDrillDraft(best.drill, best.prescription, context.calendar[slot.dayIndex], drills.length);
}

function fillSegment(state: SessionState, segment: Segment, candidates: ScoredCandidate[]): void {
  const { slot, drills } = state;
  const segmentDrills = drills.filter(({ libraryId }) => {
    const drill = findLibraryDrill(libraryId);
    return drill && segment.accepts(drill);
  });
  while (segmentDrills.length < (segment.maxDrillCount ?? Infinity)) {
    const sessionMinutes = sumDrillMinutes(drills);
    const segmentBudget = segment.minutes - sumDrillMinutes(segmentDrills);
    const sessionBudget = slot.targetMinutes - sessionMinutes;
    const isSegmentFull = segmentBudget < (segmentDrills.length === 0 ? 1 : MIN_DRILL_MINUTES);
    const isSessionFull = sessionBudget < MIN_DRILL_MINUTES && sessionMinutes >= slot.minMinutes;
    if (isSegmentFull || isSessionFull) return;
    const segmentCandidates = candidates.filter(({ drill }) => segment.accepts(drill));
    const drill = chooseDrill(state, segmentCandidates, Math.min(segmentBudget, sessionBudget));
    if (!drill) return;
    drills.push(drill);
    segmentDrills.push(drill);
  }
}

/** Adds sets to working drills, those of the focus first, while that brings the session closer to its target. */
function extendToTarget(state: SessionState): void {
  const { context, slot, drills } = state;
  const pendingDrills = drills.filter((drill) => isWorkingDrill(drill) && !isDrillCompleted(drill));
  for (const draft of partition(pendingDrills, (drill) => drill.category === context.setup.focus).flat()) {
    const missingMinutes = slot.targetMinutes - sumDrillMinutes(drills);
    if (missingMinutes <= 0) return;
    const candidate = context.candidates.get(draft.libraryId);
    const isDoseAllowed = createDoseFilter(
      state,
      drills.filter((drill) => drill !== draft),
    );
    const longerDose = candidate?.prescriptions.findLast(
      (dose) =>
        dose.minutes > draft.minutes &&
        dose.minutes <= draft.minutes + missingMinutes &&
        isDoseAllowed(candidate.drill, dose),
    );
    if (longerDose) drills[drills.indexOf(draft)] = { ...draft, ...longerDose };
  }
}

/** Sorts one session's drills into running order and renumbers `order`. */
export function orderDrills({ setup }: WeekContext, drills: DrillDraft[]): DrillDraft[] {
  const entries = drills.map((drill) => ({
    drill,
    blockRank: DRILL_BLOCKS.indexOf(drill.block),
    categoryRank: drill.category === setup.focus ? -1 : drillCategorySchema.options.indexOf(drill.category),
    topicRank: TOPIC_ORDER.indexOf(findLibraryDrill(drill.libraryId)?.topic ?? ''),
    intensityRank: SESSION_INTENSITIES.indexOf(getDrillIntensity(drill)),
  }));
  const sortedEntries = sortBy(entries, ['blockRank', 'categoryRank', 'topicRank', 'intensityRank']);
  return sortedEntries.map(({ drill }, order) => ({ ...drill, order }));
}

/** Fills `slot` greedily by score and returns all its drills. Those of `weekDrills` on the slot's day are kept. */
export function buildSession(
  context: WeekContext,
  slot: SessionSlot,
  weekDrills: readonly DrillDraft[],
  search: SearchState,
): DrillDraft[] {
  const [drills, otherDrills] = partition(weekDrills, (drill) => drill.dayIndex === slot.dayIndex);
  const state = { context, slot, drills };
  const candidates = scoreCandidates(context, slot, otherDrills, search);
  for (const segment of listSegments(context, slot, otherDrills)) fillSegment(state, segment, candidates);
  extendToTarget(state);
  return orderDrills(context, drills);
}
