import { getPhotoRecordKey } from '@/store/actions/meals';
import { usePlayerState } from '@/store/hooks';
import type { OutboxEntry } from '@/store/outbox';

/** Returns the oldest rejected write of the meal or its photo. */
export function useMealRejection(mealId: string): OutboxEntry | undefined {
  const recordKeys = [mealId, getPhotoRecordKey(mealId)];
  return usePlayerState((state) =>
    state.outbox.find((entry) => entry.status === 'rejected' && recordKeys.includes(entry.recordKey)),
  );
}
