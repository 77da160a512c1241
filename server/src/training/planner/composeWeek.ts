import { dayIndexSchema, hasRestrictionWording, TRAINING_DAY_COUNTS, type TrainingSession } from '@hoopfed/core';
import { compact, isEqual, sortBy } from 'es-toolkit';
import { z } from 'zod';

import type { ModelServer } from '../../modelServer/client';
import { createWeekContext, type WeekContext } from './context';
import { createDrillDraft, listDayIndexes, listSessionDrills } from './drafts';
import { layOutWeek, type WeekLayout } from './layout';
import { buildModelPrompt } from './modelPrompt';
import { assembleWeek, planTrainingWeek } from './planWeek';
import { orderDrills } from './sessionBuilder';
import { explainWeakSplit } from './sessionText';
import type { DrillDraft, TrainingWeek, TrainingWeekRequest } from './types';
import { findRuleViolations } from './weekRules';

const MAX_REPLY_TOKENS = 3000;
const MAX_SESSION_DRILL_COUNT = 24;
const MAX_THEME_LENGTH = 40;
const MAX_NOTE_LENGTH = 200;
/** Letters, digits, spaces and sentence punctuation. Excludes markup, identifiers and control characters. */
const PLAIN_TEXT_PATTERN = /^[\p{L}\p{N}][\p{L}\p{N} .,:;!?%&()'’"“”–—-]*$/u;

const modelSessionSchema = z.object({
  dayIndex: dayIndexSchema,
  drills: z.array(z.object({ id: z.string(), sets: z.int() })).max(MAX_SESSION_DRILL_COUNT),
  theme: z.string().max(MAX_THEME_LENGTH),
  note: z.string().max(MAX_NOTE_LENGTH),
});
type ModelSession = z.infer<typeof modelSessionSchema>;

const modelReplySchema = z.object({ sessions: z.array(modelSessionSchema).max(TRAINING_DAY_COUNTS.length) });

/** Returns null when the model names an ineligible drill or a set count that the drill does not allow. */
function resolveDrills(context: WeekContext, { dayIndex, drills }: ModelSession): DrillDraft[] | null {
  const drafts: DrillDraft[] = [];
  for (const { id, sets } of drills) {
    const candidate = context.candidates.get(id);
    const prescription = candidate?.prescriptions.find((option) => option.sets === sets);
    if (!candidate || !prescription) return null;
    drafts.push(createDrillDraft(candidate.drill, prescription, context.calendar[dayIndex], drafts.length));
  }
  return drafts;
}

function isDisplayable(text: string): boolean {
  return PLAIN_TEXT_PATTERN.test(text) && !hasRestrictionWording(text);
}

/** Keeps the built-in theme and note unless both of the model's texts are displayable. */
function applyModelText(
  context: WeekContext,
  session: TrainingSession,
  { theme, note }: ModelSession,
  weekDrills: DrillDraft[],
): TrainingSession {
  if (!isDisplayable(theme) || !isDisplayable(note)) return session;
  const splitSentence = explainWeakSplit(context, listSessionDrills(weekDrills, session.dayIndex));
  return { ...session, theme, note: compact([note, splitSentence]).join(' ') };
}

/** Returns null when the reply does not map onto the layout's slots and the eligible drills. */
function convertReply(context: WeekContext, layout: WeekLayout, modelSessions: ModelSession[]): TrainingWeek | null {
  const slotDays = listDayIndexes(layout.slots);
  if (!isEqual(listDayIndexes(sortBy(modelSessions, ['dayIndex'])), slotDays)) return null;
  const drills = layout.keptDrills.filter((drill) => !slotDays.includes(drill.dayIndex));
  for (const modelSession of modelSessions) {
    const newDrills = resolveDrills(context, modelSession);
    if (!newDrills) return null;
    drills.push(
      ...orderDrills(context, [...listSessionDrills(layout.keptDrills, modelSession.dayIndex), ...newDrills]),
    );
  }
  const week = assembleWeek(context, layout, drills);
  const sessions = week.sessions.map((session) => {
    const modelSession = modelSessions.find(({ dayIndex }) => dayIndex === session.dayIndex);
    return modelSession ? applyModelText(context, session, modelSession, drills) : session;
  });
  return { ...week, sessions };
}

/**
 * Asks `modelServer` to compose the week. Returns the built-in planner's week when there is no model server,
 * when the request fails or times out, or when the reply violates a rule.
 */
export async function composeTrainingWeek(
  request: TrainingWeekRequest,
  modelServer: ModelServer | null,
): Promise<TrainingWeek> {
  const builtInWeek = planTrainingWeek(request);
  if (!modelServer) return builtInWeek;
  const context = createWeekContext(request);
  const layout = layOutWeek(context);
  if (layout.slots.length === 0) return builtInWeek;

  const prompt = buildModelPrompt(context, layout, builtInWeek);
  // The client passes each error to its `onFailure` callback before it rejects.
  const reply = await modelServer
    .requestJson({ schemaName: 'training_week', schema: modelReplySchema, prompt, maxTokens: MAX_REPLY_TOKENS })
    .catch(() => null);
  const modelWeek = reply && convertReply(context, layout, reply.sessions);
  return modelWeek && findRuleViolations(request, modelWeek).length === 0 ? modelWeek : builtInWeek;
}
