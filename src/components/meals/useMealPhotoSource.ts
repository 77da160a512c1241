import type { Meal, PhotoSize } from '@hoopfed/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { getPhotoRecordKey } from '@/store/actions/meals';
import { usePlayerState, usePlayerStore } from '@/store/hooks';

interface MealPhotoSource {
  hasPhoto: boolean;
  /** Null without a photo, and for a moment while a queued photo is being located. */
  source: ImageSource | null;
}

/** Uses the phone's copy while the photo is in the outbox, and the server's copy afterwards. */
export function useMealPhotoSource({ id, photoKey }: Meal, size: PhotoSize): MealPhotoSource {
  const { services, session } = usePlayerStore();
  const photoName = usePlayerState(
    (state) => state.outbox.find((entry) => entry.recordKey === getPhotoRecordKey(id))?.photoName,
  );
  const { data: localUri } = useQuery({
    queryKey: ['queuedPhotoUri', photoName],
    queryFn: photoName ? () => services.photoStorage.getPhotoUri(photoName) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });

  const source = useMemo(() => {
    if (localUri) return { uri: localUri };
    if (!photoKey) return null;
    return {
      uri: `${services.api.baseUrl}/meals/${id}/photo?size=${size}`,
      headers: { Authorization: `Bearer ${session.token}` },
    };
  }, [localUri, photoKey, services, session, id, size]);

  return { hasPhoto: photoKey !== null || photoName !== undefined, source };
}
