import type { DrillBlock } from '@hoopfed/core';
import { compact, sortBy } from 'es-toolkit';

import { findLibraryDrill, type LibraryDrill, type ShootingSplit } from '../../../data/drills';
import type { CalendarDay } from './calendar';
import type { Prescription } from './dose';
import type { DrillDraft, TrainingWeek } from './types';

export function getBlock({ category, intensity }: LibraryDrill): DrillBlock {
  switch (category) {
    case 'warmup':
    case 'power':
    case 'strength':
    case 'cooldown':
      return category;
    case 'mobility':
      return 'recovery';
    case 'conditioning':
      return intensity === 'light' ? 'recovery' : 'conditioning';
    default:
      return 'skill';
  }
}

export function createDrillDraft(
  drill: LibraryDrill,
  prescription: Prescription,
  day: CalendarDay,
  order: number,
): DrillDraft {
  return {
    id: null,
    dayIndex: day.dayIndex,
    localDate: day.localDate,
    order,
    libraryId: drill.id,
    name: drill.name,
    block: getBlock(drill),
    category: drill.category,
    instructions: drill.summary,
    bodyRegions: drill.bodyRegions,
    equipment: drill.equipment,
    setup: drill.setup,
    steps: drill.steps,
    cues: drill.cues,
    mistake: drill.mistake,
    easier: drill.easier,
    harder: drill.harder,
    diagram: drill.diagram ?? null,
    completedAt: null,
    ...prescription,
  };
}

export function isWorkingDrill({ category }: Pick<DrillDraft, 'category'>): boolean {
  return category !== 'warmup' && category !== 'cooldown';
}

/** Omits drills that are no longer in the library. */
export function listLibraryDrills(drills: readonly DrillDraft[]): LibraryDrill[] {
  return compact(drills.map((drill) => findLibraryDrill(drill.libraryId)));
}

export function targetsSplit(drill: DrillDraft, split: ShootingSplit): boolean {
  return findLibraryDrill(drill.libraryId)?.split === split;
}

export function listSessionDrills(drills: readonly DrillDraft[], dayIndex: number): DrillDraft[] {
  return drills.filter((drill) => drill.dayIndex === dayIndex).sort((first, second) => first.order - second.order);
}

export function listDayIndexes(items: readonly { dayIndex: number }[]): number[] {
  return items.map((item) => item.dayIndex);
}

/** Returns only the `TrainingWeek` fields of `week`, with its sessions and drills in running order. */
export function sortWeek({ phase, notices, sessions, drills }: TrainingWeek): TrainingWeek {
  return { phase, notices, sessions: sortBy(sessions, ['dayIndex']), drills: sortBy(drills, ['dayIndex', 'order']) };
}
