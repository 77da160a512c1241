import type { Profile } from '@hoopfed/core';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text } from '@/components/ui';
import { playSuccessHaptic } from '@/haptics';
import { SPACING } from '@/theme';

import { LightBurst } from './art/LightBurst';
import { TIER_PALETTES } from './art/palettes';
import { PlayerCard } from './PlayerCard';

const FLIP_DURATION_MS = 1100;
/** How long the previous card is shown before it flips. */
const UPGRADE_DELAY_MS = 600;
/** The animation progress at which the card is edge-on. */
const FLIP_MIDPOINT = 0.5;
const PERSPECTIVE = 900;
const CARD_HEIGHT_FRACTION = 0.55;

interface CardRevealProps {
  profile: Profile;
  title: string;
  message: string;
  buttonTitle: string;
  onContinue(): void;
  /** Starts with the card of this tier, which flips over to the new one. */
  previousTier?: number;
}

/** Fills the screen. With reduced motion, Reanimated skips to the final frame. */
export function CardReveal({
  profile,
  title,
  message,
  buttonTitle,
  onContinue,
  previousTier,
}: CardRevealProps): ReactElement {
  const insets = useSafeAreaInsets();
  const cardHeight = useWindowDimensions().height * CARD_HEIGHT_FRACTION;
  const isUpgrade = previousTier !== undefined;
  const progress = useSharedValue(isUpgrade ? 0 : FLIP_MIDPOINT);

  useEffect(() => {
    playSuccessHaptic();
    const flip = withTiming(1, { duration: FLIP_DURATION_MS, easing: Easing.inOut(Easing.cubic) });
    progress.set(withDelay(isUpgrade ? UPGRADE_DELAY_MS : 0, flip));
  }, [progress, isUpgrade]);

  const previousCardStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < FLIP_MIDPOINT ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${180 * progress.get()}deg` }, { scale: 0.88 }],
  }));
  const cardStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > FLIP_MIDPOINT ? 1 : 0,
    transform: [
      { perspective: PERSPECTIVE },
      { rotateY: `${180 * (progress.get() - 1)}deg` },
      { scale: interpolate(progress.get(), [FLIP_MIDPOINT, 0.9, 1], [0.88, 1.08, 1]) },
    ],
  }));
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [FLIP_MIDPOINT, 1], [0, 1], 'clamp'),
    transform: [{ scale: 0.4 + 0.6 * progress.get() }, { rotate: `${60 * (progress.get() - 1)}deg` }],
  }));

  return (
    <View style={[styles.screen, { backgroundColor: TIER_PALETTES[profile.tier].base }]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + SPACING.inset, paddingBottom: insets.bottom + SPACING.inset },
        ]}
      >
        <View style={styles.body}>
          <Text role="heading" variant="display" color="onFill" align="center" style={styles.title}>
            {title}
          </Text>
          <View style={styles.center}>
            <Animated.View aria-hidden style={[styles.layer, burstStyle]}>
              <LightBurst tier={profile.tier} size={1.9 * cardHeight} />
            </Animated.View>
            {/* Not collapsable, so that on iOS the rotating cards do not intersect the layers outside this view. */}
            <View collapsable={false}>
              {isUpgrade && (
                <Animated.View aria-hidden style={[styles.layer, previousCardStyle]}>
                  <PlayerCard profile={{ ...profile, tier: previousTier }} maxHeight={cardHeight} />
                </Animated.View>
              )}
              <Animated.View style={cardStyle}>
                <PlayerCard profile={profile} maxHeight={cardHeight} />
              </Animated.View>
            </View>
          </View>
          <Text color="onFill" align="center">
            {message}
          </Text>
        </View>
        <Button title={buttonTitle} onPress={onContinue} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.inset, gap: SPACING.gutter, overflow: 'hidden' },
  body: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.gutter },
  title: { zIndex: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
