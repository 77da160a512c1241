import type { z } from 'zod';

import type { LocalDate } from '../common';
import { gameLogSchema } from '../games';
import { mealPlanSchema, shoppingItemSchema } from '../mealPlans';
import { mealSchema, scanChargeSchema } from '../meals';
import { athleteSnapshotSchema } from '../profile';
import { xpEventSchema } from '../rank';
import { scheduleEventSchema } from '../schedule';
import { drillSchema, trainingPlanSchema } from '../training';
import { hydrationEntrySchema } from '../water';

/**
 * Every kind of record that syncs. A new kind needs one entry here and one table in a migration.
 * `dateField` names the date or instant that partitions the kind in phone storage and in range queries.
 */
export const RECORD_DEFINITIONS = {
  athleteSnapshots: { schema: athleteSnapshotSchema, dateField: 'effectiveDate' },
  meals: { schema: mealSchema, dateField: 'localDate' },
  scanCharges: { schema: scanChargeSchema, dateField: 'localDate' },
  hydrationEntries: { schema: hydrationEntrySchema, dateField: 'localDate' },
  scheduleEvents: { schema: scheduleEventSchema, dateField: 'localDate' },
  gameLogs: { schema: gameLogSchema, dateField: 'playedOn' },
  xpEvents: { schema: xpEventSchema, dateField: 'at' },
  trainingPlans: { schema: trainingPlanSchema, dateField: 'weekStart' },
  drills: { schema: drillSchema, dateField: 'localDate' },
  mealPlans: { schema: mealPlanSchema, dateField: 'weekStart' },
  shoppingItems: { schema: shoppingItemSchema, dateField: 'weekStart' },
} as const;

export type RecordKind = keyof typeof RECORD_DEFINITIONS;
type RecordTypes = { [Kind in RecordKind]: z.infer<(typeof RECORD_DEFINITIONS)[Kind]['schema']> };
export type RecordOf<Kind extends RecordKind> = RecordTypes[Kind];

export const RECORD_KINDS = Object.keys(RECORD_DEFINITIONS) as RecordKind[];

/** Returns the UTC date for a kind whose `dateField` is an instant. */
export function getRecordDate<Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>): LocalDate {
  const fields: Record<string, unknown> = record;
  return String(fields[RECORD_DEFINITIONS[kind].dateField]).slice(0, 10);
}
