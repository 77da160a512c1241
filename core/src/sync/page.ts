import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { idSchema } from '../common';
import { profileSchema } from '../profile';
import { RECORD_DEFINITIONS, RECORD_KINDS, type RecordKind, type RecordOf } from './records';

export const syncQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

export const syncPageSchema = z.object({
  /** The `since` value of the next request. 0 means that the account has no profile yet. */
  cursor: z.int(),
  /** More pages follow while `cursor` is below this value. */
  latestCursor: z.int(),
  /** True when `since` was ahead of the server. The page restarts from 0 and replaces all cached records. */
  isReset: z.boolean(),
  /** Null when nothing changed. */
  profile: profileSchema.nullable(),
  records: z.object(mapValues(RECORD_DEFINITIONS, ({ schema }) => z.array(schema))).partial(),
  deletions: z.array(z.object({ kind: z.enum(RECORD_KINDS), id: idSchema })),
});

export type RecordLists = { [Kind in RecordKind]?: RecordOf<Kind>[] };
export type SyncPage = Omit<z.infer<typeof syncPageSchema>, 'records'> & { records: RecordLists };

export function buildEmptySyncPage(cursor: number): SyncPage {
  return { cursor, latestCursor: cursor, isReset: false, profile: null, records: {}, deletions: [] };
}
