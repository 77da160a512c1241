import type { DrillCategory, TrainingFocus } from '@hoopfed/core';
import { uniq } from 'es-toolkit';

import type { DrillTopic, LibraryDrill } from '../../../data/drills';
import type { WeekContext } from './context';
import { getBlock, listDayIndexes, targetsSplit } from './drafts';
import { POSITION_PROFILES } from './positions';
import type { DrillDraft, SessionSlot } from './types';

/** A part of a session that the builder fills with drills. */
export interface Segment {
  accepts(drill: LibraryDrill): boolean;
  /** Drills already in the session that `accepts` matches count toward it. */
  minutes: number;
  maxDrillCount?: number;
}

interface SessionTemplate {
  minSessionMinutes: number;
  /** The warm-up and cool-down minutes, one drill per topic. */
  routine: [DrillTopic, number][];
  opener: number;
  power: number;
  freeThrows: number;
  weakSplit: number;
  conditioning: number;
  gymStrength: number;
  bodyweightStrength: number;
  mobility: number;
  supportSkill: number;
}

export const LONG_SESSION_MINUTES = 75;

/** Minutes per segment, longest session first. */
const TEMPLATES: SessionTemplate[] = [
  {
    minSessionMinutes: LONG_SESSION_MINUTES,
    routine: [
      ['raise', 4],
      ['mobilize', 4],
      ['activate', 4],
      ['stretch', 5],
      ['breathing', 2],
    ],
    opener: 6,
    freeThrows: 6,
    weakSplit: 8,
    power: 5,
    conditioning: 12,
    gymStrength: 18,
    bodyweightStrength: 10,
    mobility: 10,
    supportSkill: 14,
  },
  {
    minSessionMinutes: 55,
    routine: [
      ['raise', 3],
      ['mobilize', 4],
      ['activate', 3],
      ['stretch', 5],
    ],
    opener: 5,
    freeThrows: 5,
    weakSplit: 6,
    power: 5,
    conditioning: 7,
    gymStrength: 13,
    bodyweightStrength: 0,
    mobility: 5,
    supportSkill: 15,
  },
  {
    minSessionMinutes: 40,
    routine: [
      ['raise', 3],
      ['mobilize', 3],
      ['activate', 2],
      ['stretch', 4],
    ],
    opener: 4,
    freeThrows: 4,
    weakSplit: 5,
    power: 4,
    conditioning: 6,
    gymStrength: 8,
    bodyweightStrength: 0,
    mobility: 0,
    supportSkill: 12,
  },
  {
    minSessionMinutes: 0,
    routine: [
      ['raise', 3],
      ['mobilize', 3],
      ['stretch', 3],
    ],
    opener: 0,
    freeThrows: 0,
    weakSplit: 4,
    power: 0,
    conditioning: 4,
    gymStrength: 4,
    bodyweightStrength: 0,
    mobility: 0,
    supportSkill: 8,
  },
];

/** The fundamentals that open the focus work in longer sessions. */
export const OPENER_TOPICS: Partial<Record<TrainingFocus, DrillTopic>> = {
  shooting: 'form',
  handling: 'control',
  finishing: 'rim_touch',
};

/** The focus as a share of the whole session. Defense and conditioning load the legs most, so they get less. */
const FOCUS_SHARES: Record<TrainingFocus, number> = {
  shooting: 0.5,
  handling: 0.5,
  finishing: 0.5,
  defense: 0.46,
  conditioning: 0.42,
};

/** Beyond this, further time goes to other skills. */
const MAX_FOCUS_MINUTES = 40;

function createCategorySegment(category: DrillCategory, minutes: number): Segment {
  return { accepts: (drill) => drill.category === category, minutes };
}

function createTopicSegment(topic: DrillTopic | undefined, minutes: number): Segment {
  return { accepts: (drill) => drill.topic === topic, minutes, maxDrillCount: 1 };
}

function countSessions(drills: DrillDraft[]): number {
  return uniq(listDayIndexes(drills)).length;
}

/** Orders the non-focus skills for one session. The first skill rotates from session to session. */
function listSupportSkills({ position, setup }: WeekContext, sessionIndex: number): TrainingFocus[] {
  const skills = POSITION_PROFILES[position].supportSkills.filter((skill) => skill !== setup.focus);
  const offset = sessionIndex % skills.length;
  return [...skills.slice(offset), ...skills.slice(0, offset)];
}

/** Returns no segment once more than half of the week's sessions target the weak split. */
function listWeakSplitSegments(
  { setup, weakSplit }: WeekContext,
  minutes: number,
  otherDrills: DrillDraft[],
): Segment[] {
  if (!weakSplit) return [];
  const splitSessionCount = countSessions(otherDrills.filter((drill) => targetsSplit(drill, weakSplit.split)));
  if (splitSessionCount > setup.days / 2) return [];
  return [{ accepts: (drill) => drill.split === weakSplit.split, minutes, maxDrillCount: 1 }];
}

/**
 * Lists a session's segments in order of priority: a later segment gets only the time that earlier ones leave.
 * `otherDrills` are the drills of the week's other sessions.
 */
export function listSegments(context: WeekContext, slot: SessionSlot, otherDrills: DrillDraft[]): Segment[] {
  const { focus, location, hasHoop } = context.setup;
  const [template] = TEMPLATES.filter(({ minSessionMinutes }) => slot.targetMinutes >= minSessionMinutes);
  const sessionIndex = countSessions(otherDrills);
  const focusMinutes = Math.min(Math.round(slot.targetMinutes * FOCUS_SHARES[focus]), MAX_FOCUS_MINUTES);
  const conditioningMinutes = slot.intensity === 'hard' ? template.conditioning : 0;
  const hasFreeThrows = hasHoop && focus === 'shooting' && sessionIndex % 2 === 0;
  const hasJumpTraining = focus === 'conditioning' || slot.targetMinutes >= LONG_SESSION_MINUTES;
  return [
    ...template.routine.map(([topic, minutes]) => createTopicSegment(topic, minutes)),
    { accepts: (drill) => getBlock(drill) === 'conditioning', minutes: conditioningMinutes },
    ...listWeakSplitSegments(context, template.weakSplit, otherDrills),
    createCategorySegment('strength', location === 'gym' ? template.gymStrength : 0),
    createTopicSegment(OPENER_TOPICS[focus], template.opener),
    createCategorySegment(focus, focusMinutes),
    createTopicSegment('free_throw', hasFreeThrows ? template.freeThrows : 0),
    createTopicSegment('jump', hasJumpTraining ? template.power : 0),
    slot.intensity === 'light'
      ? createCategorySegment('mobility', template.mobility)
      : createCategorySegment('strength', template.bodyweightStrength),
    ...listSupportSkills(context, sessionIndex).map((skill) => createCategorySegment(skill, template.supportSkill)),
    createCategorySegment(focus, slot.targetMinutes),
    createCategorySegment('mobility', slot.targetMinutes),
  ];
}
