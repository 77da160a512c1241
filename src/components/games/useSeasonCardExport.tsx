import type { Profile, SeasonStats } from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { showErrorToast } from '@/components/ui';
import { useServices } from '@/services/services';

import { SeasonCard } from './SeasonCard';

const EXPORT_WIDTH_PX = 1080;

interface SeasonCardExport {
  /** Must be mounted outside any list, because Android detaches a list's off-screen views. */
  offscreenCard: ReactElement;
  isSharing: boolean;
  shareCard(): void;
}

/**
 * Captures an off-screen copy of the card that is laid out at `EXPORT_WIDTH_PX` physical pixels. The `width` option
 * of `captureRef` is not used: iOS multiplies it by the screen scale, and Android resamples the finished bitmap.
 */
export function useSeasonCardExport(profile: Profile, stats: SeasonStats): SeasonCardExport {
  const { sharing } = useServices();
  const width = EXPORT_WIDTH_PX / useWindowDimensions().scale;
  const cardRef = useRef<View>(null);
  const mutation = useMutation({
    async mutationFn() {
      const pngUri = await captureRef(cardRef, { format: 'png', result: 'tmpfile' });
      try {
        await sharing.shareImage(pngUri, `hoopfed-${profile.handle}-${stats.season}.png`);
      } finally {
        releaseCapture(pngUri);
      }
    },
    onError: showErrorToast,
    gcTime: 0,
  });
  return {
    offscreenCard: (
      <View aria-hidden style={[styles.offscreen, { left: -2 * width }]}>
        <SeasonCard ref={cardRef} profile={profile} stats={stats} width={width} />
      </View>
    ),
    isSharing: mutation.isPending,
    shareCard: mutation.mutate,
  };
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', bottom: 0 },
});
