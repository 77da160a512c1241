import { countBy, sumBy, uniq } from 'es-toolkit';

import type { LibraryDrill } from '../../../data/drills';
import type { Random } from '../../random';
import type { Candidate, WeekContext } from './context';
import { isWorkingDrill, listDayIndexes, listLibraryDrills, listSessionDrills } from './drafts';
import { getFitScore } from './fitScore';
import { OPENER_TOPICS } from './segments';
import { isAllowedInSlot } from './sessionRules';
import { findMainTopic } from './sessionText';
import type { DrillDraft, SessionSlot } from './types';
import { MAX_WEEKLY_REPEATS } from './weekRules';

/** Adjustments to the fit score that depend on the drills already chosen. */
export const SELECTION_SCORES = {
  perUseThisWeek: -3.5,
  perSessionWithSameTheme: -3,
  /** Keeps strength work for the same muscles off consecutive days. */
  strengthOnAdjacentDay: -15,
  /** Groups the focus drills around one topic, which becomes the session's theme. */
  continuesTheme: 2.5,
  perDrillOfSameTopic: -3,
  restoresPositionShare: 6,
  perMinuteOverBudget: -2,
  maxRandomNoise: 1.5,
};
const MAX_THEME_DRILL_COUNT = 3;
/** The growth per attempt of the random noise and of the penalty for repeats. */
const SEARCH_FACTOR_STEP = 0.25;

export interface SearchState {
  random: Random;
  /** Zero-based. Later attempts add random noise and spread drills more evenly over the week. */
  attemptIndex: number;
}

export interface ScoredCandidate extends Candidate {
  score: number;
}

/** Scores the candidates that `slot` allows. `otherDrills` are the drills of the week's other sessions. */
export function scoreCandidates(
  context: WeekContext,
  slot: SessionSlot,
  otherDrills: DrillDraft[],
  search: SearchState,
): ScoredCandidate[] {
  const useCounts = countBy(otherDrills, (drill) => drill.libraryId);
  const themeTopics = uniq(listDayIndexes(otherDrills)).map((dayIndex) =>
    findMainTopic(context, listSessionDrills(otherDrills, dayIndex)),
  );
  const adjacentStrengthTopics = listLibraryDrills(
    otherDrills.filter(({ block, dayIndex }) => block === 'strength' && Math.abs(dayIndex - slot.dayIndex) === 1),
  ).map((drill) => drill.topic);
  const searchFactor = 1 + search.attemptIndex * SEARCH_FACTOR_STEP;

  const scoredCandidates: ScoredCandidate[] = [];
  for (const { drill, prescriptions } of context.candidates.values()) {
    const useCount = useCounts[drill.id] ?? 0;
    if (!isAllowedInSlot(context, slot, drill) || (isWorkingDrill(drill) && useCount >= MAX_WEEKLY_REPEATS)) continue;
    const noise = search.random.nextFraction();
    const score =
      getFitScore(context, slot.intensity, drill) +
      (noise * SELECTION_SCORES.maxRandomNoise + useCount * SELECTION_SCORES.perUseThisWeek) * searchFactor +
      sumBy(themeTopics, (topic) => (topic === drill.topic ? SELECTION_SCORES.perSessionWithSameTheme : 0)) +
      (adjacentStrengthTopics.includes(drill.topic) ? SELECTION_SCORES.strengthOnAdjacentDay : 0);
    scoredCandidates.push({ drill, prescriptions, score });
  }
  return scoredCandidates;
}

/** Scores the topic of `drill` against the drills already chosen for its session. */
export function scoreTopic({ setup }: WeekContext, drill: LibraryDrill, chosenDrills: LibraryDrill[]): number {
  const sameTopicCount = chosenDrills.filter((chosen) => chosen.topic === drill.topic).length;
  // Conditioning mixes its topics, because several drills of one kind overload the same tissue.
  const canBeTheme =
    drill.category === setup.focus && setup.focus !== 'conditioning' && drill.topic !== OPENER_TOPICS[setup.focus];
  const continuesTheme = canBeTheme && sameTopicCount > 0 && sameTopicCount < MAX_THEME_DRILL_COUNT;
  return continuesTheme ? SELECTION_SCORES.continuesTheme : sameTopicCount * SELECTION_SCORES.perDrillOfSameTopic;
}
