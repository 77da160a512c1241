import {
  applyMealChange,
  buildPendingMeal,
  buildXpEvent,
  createNotFoundError,
  formatMealTitle,
  getChargeDate,
  getLocalDate,
  manualMealInputSchema,
  type Meal,
  type MealChange,
  type MealItem,
  type MealSlot,
  mealUpdateSchema,
  parseInput,
} from '@hoopfed/core';
import { Mutex, omit, pick } from 'es-toolkit';

import { StorageWriteError } from '../accountStorage';
import type { OutboxEntry, QueuedWrite, RecordChange } from '../outbox';
import type { PlayerStore } from '../playerStore';
import { selectPlayerHistory } from '../selectors';

const MANUAL_MEAL_PATH = '/meals/manual';

interface ManualMeal {
  /** A form passes one id for all of its submissions, so that a repeated tap creates one meal. */
  id?: string;
  items: MealItem[];
  slot?: MealSlot;
  title?: string | null;
}

/** An edit reads the meal and enqueues asynchronously, so concurrent edits would overwrite each other. */
const editMutexes = new WeakMap<PlayerStore, Mutex>();

/** Differs from the meal's own key, so that an edit of the meal never supersedes a rejected photo. */
export function getPhotoRecordKey(mealId: string): string {
  return `photo/${mealId}`;
}

function buildNewMeal(store: PlayerStore, id = store.services.createId()): Meal {
  const { clock } = store.services;
  const input = { id, takenAt: clock.getNow().toISOString(), timeZone: clock.getTimeZone() };
  return buildPendingMeal(input, store.getProfile().id);
}

function buildChangedMeal(store: PlayerStore, meal: Meal, change: MealChange): Meal {
  const localDate = getLocalDate(change.takenAt ?? meal.takenAt, meal.timeZone);
  return applyMealChange(meal, change, selectPlayerHistory(store.getProfile(), store.getRecords(), localDate));
}

function buildScanChargeInsert(store: PlayerStore, meal: Meal): RecordChange {
  const localDate = getChargeDate(meal, store.getProfile().createdAt, store.services.clock.getNow());
  return { type: 'insert', kind: 'scanCharges', record: { id: meal.id, profileId: meal.profileId, localDate } };
}

/** Omits `photoKey`, which an upload can set while this change is still queued. */
function buildMealUpdate(meal: Meal): RecordChange {
  return { type: 'update', kind: 'meals', id: meal.id, fields: omit(meal, ['photoKey']) };
}

function buildCreateWrite(store: PlayerStore, meal: Meal): QueuedWrite {
  const xpEvent = buildXpEvent('meal', meal.id, meal.profileId, store.services.clock.getNow());
  return {
    request: {
      method: 'POST',
      path: MANUAL_MEAL_PATH,
      body: parseInput(manualMealInputSchema, { ...meal, slot: meal.slot ?? undefined }),
    },
    recordKey: meal.id,
    changes: [
      { type: 'insert', kind: 'meals', record: meal },
      buildMealUpdate(meal),
      buildScanChargeInsert(store, meal),
      { type: 'insert', kind: 'xpEvents', record: xpEvent },
    ],
    label: `Meal: ${formatMealTitle(meal)}`,
    fixPath: `/meals/${meal.id}`,
  };
}

function buildPatchWrite(meal: Meal, change: MealChange): QueuedWrite {
  const body = parseInput(mealUpdateSchema, change);
  return {
    request: { method: 'PATCH', path: `/meals/${meal.id}`, body },
    recordKey: meal.id,
    partKeys: Object.keys(body),
    changes: [buildMealUpdate(meal)],
    label: `Meal change: ${formatMealTitle(meal)}`,
    fixPath: `/meals/${meal.id}`,
  };
}

function isRejectedCreate({ recordKey, status, request }: OutboxEntry, mealId: string): boolean {
  return recordKey === mealId && status === 'rejected' && request.path === MANUAL_MEAL_PATH;
}

/** A meal that the server has not scored is created. The create keeps `takenAt`, which selects the day of the charge. */
async function enqueueMealChange(store: PlayerStore, meal: Meal, change: MealChange): Promise<void> {
  const hasRejectedCreate = store.state.getState().outbox.some((entry) => isRejectedCreate(entry, meal.id));
  const requiresCreate = meal.status !== 'scored' || hasRejectedCreate;
  if (requiresCreate) {
    await store.enqueueWrite(buildCreateWrite(store, buildChangedMeal(store, meal, omit(change, ['takenAt']))));
  }
  if (!requiresCreate || change.takenAt) {
    await store.enqueueWrite(buildPatchWrite(buildChangedMeal(store, meal, change), change));
  }
}

/** Queues the JPEG at `photoUri` as a pending meal, and resolves with the meal's id. */
export async function queueScan(store: PlayerStore, photoUri: string): Promise<string> {
  const { photoStorage } = store.services;
  const meal = buildNewMeal(store);
  const photoName = `${meal.id}.jpg`;
  await photoStorage.savePhoto(photoName, photoUri).catch((error: unknown) => {
    throw new StorageWriteError(error);
  });
  try {
    await store.enqueueWrite({
      request: { method: 'POST', path: '/meals', body: pick(meal, ['id', 'takenAt', 'timeZone']) },
      recordKey: getPhotoRecordKey(meal.id),
      changes: [{ type: 'insert', kind: 'meals', record: meal }, buildScanChargeInsert(store, meal)],
      label: 'Meal photo',
      photoName,
    });
  } catch (error) {
    await photoStorage.deletePhoto(photoName);
    throw error;
  }
  return meal.id;
}

/** Resolves with the new meal's id. Rejects with a `DomainError` for an invalid item list. */
export async function logManualMeal(
  store: PlayerStore,
  { id, items, slot, title = null }: ManualMeal,
): Promise<string> {
  const meal = buildChangedMeal(store, { ...buildNewMeal(store, id), title }, { items, slot });
  await store.enqueueWrite(buildCreateWrite(store, meal));
  return meal.id;
}

/**
 * Edits run one at a time, and a `change` function receives the result of the previous one. Rejects with a
 * `DomainError` if the meal is gone or would have no items.
 */
export async function editMeal(
  store: PlayerStore,
  mealId: string,
  change: MealChange | ((meal: Meal) => MealChange),
): Promise<void> {
  const mutex = editMutexes.get(store) ?? new Mutex();
  editMutexes.set(store, mutex);
  await mutex.acquire();
  try {
    const meal = store.getRecords().meals.get(mealId);
    if (!meal) throw createNotFoundError();
    await enqueueMealChange(store, meal, typeof change === 'function' ? change(meal) : change);
  } finally {
    mutex.release();
  }
}

/** Revokes the meal's XP and drops its photo if that is still in the outbox. */
export async function deleteMeal(store: PlayerStore, mealId: string): Promise<void> {
  await store.enqueueWrite({
    request: { method: 'DELETE', path: `/meals/${mealId}` },
    recordKey: mealId,
    changes: [
      { type: 'delete', kind: 'meals', id: mealId },
      { type: 'delete', kind: 'xpEvents', id: mealId },
    ],
    label: 'Delete a meal',
  });
  await store.discardEntries(getPhotoRecordKey(mealId));
}
