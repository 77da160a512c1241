import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { addLocalDays, type LocalDate } from '../common';
import type { Athlete } from '../profile';
import { type DayTargets, getDayTargets } from './dayTargets';
import type { EventTiming } from './schema';

export const dayLoadSchema = z.enum(['rest', 'drills', 'practice', 'game', 'back_to_back']);
export type DayLoad = z.infer<typeof dayLoadSchema>;

export const DAY_LOAD_LABELS: Record<DayLoad, string> = {
  rest: 'Rest day',
  drills: 'Drill day',
  practice: 'Practice day',
  game: 'Game day',
  back_to_back: 'Back-to-back',
};

export interface DayContextInput {
  date: LocalDate;
  athlete: Athlete;
  /** Must include at least the events from the day before `date` through the day after. */
  events: readonly EventTiming[];
  /** Whether the drill plan has a session on `date`. */
  hasDrills: boolean;
}

export interface DayContext {
  date: LocalDate;
  load: DayLoad;
  targets: DayTargets;
  /** The events on `date`, ordered by start. */
  events: EventTiming[];
}

/** A game day is a back-to-back when another game falls on the same or an adjacent day. */
export function getDayLoad({ date, events, hasDrills }: Omit<DayContextInput, 'athlete'>): DayLoad {
  const dayEvents = events.filter((event) => event.localDate === date);
  if (dayEvents.some((event) => event.type === 'game')) {
    const adjacentDates = [addLocalDays(date, -1), date, addLocalDays(date, 1)];
    const nearbyGames = events.filter((event) => event.type === 'game' && adjacentDates.includes(event.localDate));
    return nearbyGames.length > 1 ? 'back_to_back' : 'game';
  }
  if (dayEvents.length > 0) return 'practice';
  return hasDrills ? 'drills' : 'rest';
}

export function getDayContext(input: DayContextInput): DayContext {
  const load = getDayLoad(input);
  const dayEvents = input.events.filter((event) => event.localDate === input.date);
  return {
    date: input.date,
    load,
    targets: getDayTargets(input.athlete, load),
    events: sortBy(dayEvents, ['startsAt']),
  };
}
