import type {
  Athlete,
  BoxScore,
  Drill,
  EventTiming,
  LocalDate,
  SessionIntensity,
  TrainingPlan,
  TrainingSetup,
} from '@hoopfed/core';

/** A drill without its owner. `id` is null for a new drill and is preserved for a stored one. */
export type DrillDraft = Omit<Drill, 'id' | 'planId' | 'profileId'> & { id: string | null };

/**
 * A whole week. A stored week is `{ ...plan, drills }`. To store a result, insert the drills whose `id` is
 * null, update `dayIndex`, `localDate` and `order` of the others, and delete the stored drills that it omits.
 */
export interface TrainingWeek extends Pick<TrainingPlan, 'phase' | 'notices' | 'sessions'> {
  drills: DrillDraft[];
}

export type ShootingTotals = Pick<BoxScore, 'fgm' | 'fga' | 'tpm' | 'tpa' | 'ftm' | 'fta'>;

export interface TrainingWeekRequest extends Athlete {
  /** A 32-bit integer. Equal requests give equal weeks. */
  seed: number;
  age: number;
  /** The day indexes on which the player prefers to train. May be empty. */
  trainingDays: readonly number[];
  setup: TrainingSetup;
  weekStart: LocalDate;
  /** The first day that may receive a new session: today's index, or 0 for a future week. */
  firstDayIndex: number;
  /** Must include the events from the day before `weekStart` through the following Monday. */
  events: readonly EventTiming[];
  /** The stored week that starts on `weekStart`. A rebuild keeps its past days and completed drills. */
  currentWeek: TrainingWeek | null;
  /** The stored week that starts seven days before `weekStart`. Null restarts the four-week cycle. */
  previousWeek: TrainingWeek | null;
  /** Box scores, newest first. Only the first `RECENT_GAME_COUNT` are read. */
  recentGames: readonly ShootingTotals[];
}

/** A request to change a stored week. `setup`, `position` and `level` must be those of its plan. */
export interface WeekEditRequest extends TrainingWeekRequest {
  currentWeek: TrainingWeek;
}

/** The day, intensity and length of a session, decided before its drills. */
export interface SessionSlot {
  dayIndex: number;
  intensity: SessionIntensity;
  targetMinutes: number;
  minMinutes: number;
  maxMinutes: number;
}

export type RuleName =
  | 'structure'
  | 'session_length'
  | 'drill_length'
  | 'duplicate_drill'
  | 'ineligible_drill'
  | 'focus_share'
  | 'intensity'
  | 'hard_minutes'
  | 'jump_limit'
  | 'conditioning'
  | 'session_days'
  | 'game_day'
  | 'schedule_intensity'
  | 'weekly_repeats'
  | 'position_share'
  | 'weak_split'
  | 'youth_hours'
  | 'youth_rest_day';

export interface RuleViolation {
  rule: RuleName;
  /** Null for a rule about the whole week. */
  dayIndex: number | null;
  /** The offending drill, for rules about a single drill. */
  libraryId?: string;
}
