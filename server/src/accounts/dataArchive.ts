import {
  createUnauthorizedError,
  getRecordDate,
  type Meal,
  RECORD_KINDS,
  type RecordKind,
  type RecordLists,
} from '@hoopfed/core';
import { makeZip } from 'client-zip';
import { kebabCase, pick, sortBy } from 'es-toolkit';

import type { AppDependencies } from '../dependencies';
import { findMealPhoto } from '../meals/photos';
import type { PlayerScope } from '../sync/playerTransaction';
import { readChanges } from '../sync/queries';
import { findAccountById } from './queries';

const ALL_REVISIONS = { afterRevision: 0, throughRevision: Number.MAX_SAFE_INTEGER };

interface ArchiveEntry {
  name: string;
  input: string | Uint8Array;
}

function buildJsonEntry(baseName: string, value: unknown): ArchiveEntry {
  return { name: `${baseName}.json`, input: JSON.stringify(value, null, 2) };
}

function buildRecordEntry<Kind extends RecordKind>(kind: Kind, records: RecordLists): ArchiveEntry {
  return buildJsonEntry(kebabCase(kind), sortBy(records[kind] ?? [], [(record) => getRecordDate(kind, record)]));
}

async function* generatePhotoEntries(scope: PlayerScope, meals: Meal[]): AsyncGenerator<ArchiveEntry> {
  for (const meal of meals) {
    const photo = meal.photoKey && (await findMealPhoto(scope, meal.id, 'full'));
    if (photo) yield { name: `photos/${meal.localDate}-${meal.id}.jpg`, input: photo };
  }
}

/** Returns a zip stream of the account's data. It loads each photo only when the consumer has read the previous one. */
export async function createDataArchive(
  { database, clock }: AppDependencies,
  accountId: string,
  profileId: string,
): Promise<ReadableStream<Uint8Array>> {
  const scope = { database, profileId };
  const account = await findAccountById(database, accountId);
  if (!account) throw createUnauthorizedError();
  const accountData = pick(account, ['id', 'email', 'appleSubject', 'createdAt']);
  const { profile, records } = await readChanges(scope, ALL_REVISIONS, clock.getNow());

  async function* generateEntries(): AsyncGenerator<ArchiveEntry> {
    yield buildJsonEntry('account', accountData);
    yield buildJsonEntry('profile', profile);
    for (const kind of RECORD_KINDS) yield buildRecordEntry(kind, records);
    yield* generatePhotoEntries(scope, records.meals ?? []);
  }

  return makeZip(generateEntries());
}
