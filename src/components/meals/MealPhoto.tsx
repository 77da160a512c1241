import type { Meal } from '@hoopfed/core';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ScanOverlay } from '@/components/scan/ScanOverlay';
import { Icon } from '@/components/ui';
import { createStyleHook } from '@/theme';

import { PhotoLabels } from './PhotoLabels';
import { getPhotoCrop } from './photoLayout';
import { useMealPhotoSource } from './useMealPhotoSource';

const CAMERA_ASPECT_RATIO = 3 / 4;
/** The photo's height as a fraction of the window's. */
const HEIGHT_FRACTIONS = { reveal: 0.6, pending: 0.45, failed: 0.4, scored: 0.2 };
/** Fits three rows of labels. */
const MIN_HEIGHT = 150;

interface MealPhotoProps {
  meal: Meal;
  isRevealing: boolean;
  onSelectItem(index: number): void;
}

/** Plays the scan over a tall photo, then shrinks to a labeled crop. Renders nothing for a meal without a photo. */
export function MealPhoto({ meal, isRevealing, onSelectItem }: MealPhotoProps): ReactElement | null {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const { hasPhoto, source } = useMealPhotoSource(meal, 'full');
  const [frameWidth, setFrameWidth] = useState(windowSize.width);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  const items = isRevealing || aspectRatio === null ? [] : meal.items;
  const { frame, photo } = getPhotoCrop(
    aspectRatio ?? CAMERA_ASPECT_RATIO,
    { width: frameWidth, height: Math.max(MIN_HEIGHT, windowSize.height * HEIGHT_FRACTIONS.scored) },
    windowSize.height * HEIGHT_FRACTIONS[isRevealing ? 'reveal' : meal.status],
    items.flatMap((item) => item.labelPosition ?? []),
  );
  const frameHeight = frame.height;
  const photoTop = photo.y;
  const frameStyle = useAnimatedStyle(() => ({ height: withTiming(frameHeight) }));
  const photoStyle = useAnimatedStyle(() => ({ top: withTiming(photoTop) }));

  if (!hasPhoto) return null;
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={[styles.frame, frameStyle]}
    >
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon name="image-outline" color="outline" size={48} />
      </View>
      <Animated.View style={[styles.photo, { left: photo.x, width: photo.width, height: photo.height }, photoStyle]}>
        {/* The previous source stays visible until the next has loaded, so the switch to the server's copy does not flash. */}
        <Image
          source={source}
          accessibilityLabel="Your meal photo"
          transition={150}
          onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {isRevealing ? (
        <ScanOverlay {...frame} />
      ) : (
        <PhotoLabels items={items} frame={frame} photo={photo} onSelect={onSelectItem} />
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mutedTint },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute' },
}));
