import {
  buildCompletedDrill,
  buildXpEvent,
  createNotFoundError,
  type DrillSwapOption,
  type PlanWithDrills,
  type SessionMoveInput,
  type TrainingPlanInput,
} from '@hoopfed/core';

import type { PlayerStore } from '../playerStore';

/** Exceeds the largest `MODEL_SERVER_TIMEOUT_MS` that the server accepts. */
const BUILD_TIMEOUT_MS = 60_000;

export function requestTrainingPlan(store: PlayerStore, input: TrainingPlanInput): Promise<PlanWithDrills> {
  return store.sendAndSync({ method: 'POST', path: '/plans/train', body: input, timeoutMs: BUILD_TIMEOUT_MS });
}

/** Does nothing for a completed drill. Rejects with a `DomainError` without Pro or outside the drill's week. */
export async function completeDrill(store: PlayerStore, drillId: string): Promise<void> {
  const drill = store.getRecords().drills.get(drillId);
  if (!drill) throw createNotFoundError();
  if (drill.completedAt) return;
  const profile = store.getProfile();
  const now = store.services.clock.getNow();
  const { completedAt } = buildCompletedDrill(drill, profile, now);
  await store.enqueueWrite({
    request: { method: 'POST', path: `/drills/${drillId}/complete`, body: { completedAt } },
    recordKey: drillId,
    changes: [
      { type: 'update', kind: 'drills', id: drillId, fields: { completedAt } },
      { type: 'insert', kind: 'xpEvents', record: buildXpEvent('drill', drillId, profile.id, now) },
    ],
    label: `Completed drill: ${drill.name}`,
  });
}

export function fetchDrillSwaps(store: PlayerStore, drillId: string): Promise<DrillSwapOption[]> {
  return store.sendRequest({ method: 'GET', path: `/drills/${drillId}/swaps` });
}

export function requestDrillSwap(store: PlayerStore, drillId: string, libraryId: string): Promise<PlanWithDrills> {
  return store.sendAndSync({ method: 'POST', path: `/drills/${drillId}/swap`, body: { libraryId } });
}

export function requestSessionMove(
  store: PlayerStore,
  planId: string,
  input: SessionMoveInput,
): Promise<PlanWithDrills> {
  return store.sendAndSync({ method: 'POST', path: `/plans/train/${planId}/move`, body: input });
}
