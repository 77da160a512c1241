import { TRAINING_FOCUS_LABELS, type TrainingSession, WEEKDAY_NAMES } from '@hoopfed/core';
import { compact, maxBy, upperFirst } from 'es-toolkit';

import { DRILL_TOPICS, type DrillTopic, findLibraryDrill, type ShootingSplit } from '../../../data/drills';
import { type CalendarDay, isGameDay, isNearGame } from './calendar';
import type { WeekContext } from './context';
import { listSessionDrills, targetsSplit } from './drafts';
import { listHardDays, type ScheduledSession } from './slots';
import type { DrillDraft } from './types';

const SPLIT_PHRASES: Record<ShootingSplit, string> = {
  free_throw: 'at the line',
  three_point: 'from three',
  two_point: 'on twos',
};

/** Accepts -1 for the previous Sunday and 7 for the next Monday. */
function getWeekdayName(dayIndex: number): string {
  return WEEKDAY_NAMES[(dayIndex + WEEKDAY_NAMES.length) % WEEKDAY_NAMES.length];
}

function explainLightDay(day: CalendarDay): string {
  const previousName = getWeekdayName(day.dayIndex - 1);
  const nextName = getWeekdayName(day.dayIndex + 1);
  if (isGameDay(day)) return 'It’s game day, so this is a short, easy session to find your rhythm.';
  if (day.isBeforeGame && day.isAfterGame) {
    return `You play ${previousName} and ${nextName}, so this one stays easy on your legs.`;
  }
  if (day.isBeforeGame) return `You play ${nextName}, so there are no sprints or jump training.`;
  if (day.isAfterGame) return `The pace stays easy while your legs recover from ${previousName}’s game.`;
  return 'An easy day, with no sprints or jump training.';
}

function explainModerateDay(context: WeekContext, day: CalendarDay, sessions: readonly ScheduledSession[]): string {
  const { dayIndex, eventCount, gameCount } = day;
  const hardDays = listHardDays(sessions);
  if (eventCount > gameCount) return 'You also have team practice, so the pace stays steady.';
  if (hardDays.includes(dayIndex - 1)) return `A steady day after ${getWeekdayName(dayIndex - 1)}’s hard session.`;
  if (hardDays.includes(dayIndex + 1)) return `A steady day before ${getWeekdayName(dayIndex + 1)}’s hard session.`;
  if (context.phase === 'deload') return 'It’s your lighter week, so this one is shorter and steady.';
  return 'A steady day: sharp reps, nothing all-out.';
}

function explainHardDay({ calendar }: WeekContext, { dayIndex }: CalendarDay): string {
  const nextGameDay = calendar.slice(dayIndex).find(isGameDay);
  const daysToGame = nextGameDay ? nextGameDay.dayIndex - dayIndex : 0;
  if (daysToGame < 2) return 'With no game the day before or after, this is a day to push.';
  return `Push hard: you have ${daysToGame} days to recover for ${getWeekdayName(dayIndex + daysToGame)}’s game.`;
}

function explainIntensity(
  context: WeekContext,
  session: ScheduledSession,
  sessions: readonly ScheduledSession[],
): string {
  const day = context.calendar[session.dayIndex];
  if (session.intensity === 'light') return explainLightDay(day);
  if (isNearGame(day)) return 'A game now falls close to this session, so move it or rebuild your week.';
  if (session.intensity === 'moderate') return explainModerateDay(context, day, sessions);
  return explainHardDay(context, day);
}

/** Returns null when no drill of the session targets the weak split. */
export function explainWeakSplit({ weakSplit }: WeekContext, drills: readonly DrillDraft[]): string | null {
  const splitDrill = weakSplit && drills.find((drill) => targetsSplit(drill, weakSplit.split));
  if (!splitDrill) return null;
  const period = weakSplit.gameCount === 1 ? 'in your last game' : `over your last ${weakSplit.gameCount} games`;
  return `You shot ${weakSplit.percent}% ${SPLIT_PHRASES[weakSplit.split]} ${period}, so we added “${splitDrill.name}.”`;
}

/** Returns the focus topic with the most minutes. Recovery drills count only when the focus has no others. */
export function findMainTopic({ setup }: WeekContext, drills: readonly DrillDraft[]): DrillTopic | undefined {
  const focusDrills = drills.filter((drill) => drill.category === setup.focus);
  const mainDrills = focusDrills.filter((drill) => drill.block !== 'recovery');
  const minutesByTopic = new Map<DrillTopic, number>();
  for (const { libraryId, minutes } of mainDrills.length > 0 ? mainDrills : focusDrills) {
    const topic = findLibraryDrill(libraryId)?.topic;
    if (topic) minutesByTopic.set(topic, (minutesByTopic.get(topic) ?? 0) + minutes);
  }
  return maxBy([...minutesByTopic], ([, minutes]) => minutes)?.[0];
}

/** Derives the theme and note from the session's actual drills and the week's other `sessions`. */
export function describeSession(
  context: WeekContext,
  session: ScheduledSession,
  sessions: readonly ScheduledSession[],
  weekDrills: readonly DrillDraft[],
): TrainingSession {
  const drills = listSessionDrills(weekDrills, session.dayIndex);
  const mainTopic = findMainTopic(context, drills);
  const topic = mainTopic && DRILL_TOPICS[mainTopic];
  const topicSentence = topic && `The main work is ${topic.label}, ${topic.purpose}.`;
  const sentences = [explainIntensity(context, session, sessions), explainWeakSplit(context, drills) ?? topicSentence];
  return {
    dayIndex: session.dayIndex,
    theme: topic ? upperFirst(topic.label) : TRAINING_FOCUS_LABELS[context.setup.focus],
    intensity: session.intensity,
    note: compact(sentences).join(' '),
  };
}
