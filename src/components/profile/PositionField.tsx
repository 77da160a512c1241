import { type Position, POSITION_LABELS, POSITIONS } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Card, Text, Touchable } from '@/components/ui';
import { playTapHaptic } from '@/haptics';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { HALF_COURT_ASPECT_RATIO, HalfCourtArt } from './HalfCourtArt';
import { useProfileField } from './useProfileField';

const MARKER_SIZE = 54;
const SELECTED_MARKER_SCALE = 1.25;

const MARKER_CENTERS: Record<Position, Pick<ViewStyle, 'left' | 'top'>> = {
  PG: { left: '50%', top: '74%' },
  SG: { left: '84%', top: '57%' },
  SF: { left: '16%', top: '57%' },
  PF: { left: '23%', top: '21%' },
  C: { left: '68%', top: '21%' },
};

const POSITION_DESCRIPTIONS: Record<Position, string> = {
  PG: 'You push the pace and run the offense.',
  SG: 'You fly off screens and score from anywhere.',
  SF: 'You do a bit of everything, at both ends.',
  PF: 'You screen, rebound and finish through contact.',
  C: 'You own the paint and protect the rim.',
};

export function PositionField(): ReactElement {
  const styles = useStyles();
  const { value, onChange } = useProfileField('position');

  function selectPosition(position: Position): void {
    playTapHaptic();
    onChange(position);
  }

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Position" style={styles.court}>
        <HalfCourtArt />
        {POSITIONS.map((position) => (
          <PositionMarker
            key={position}
            position={position}
            isSelected={position === value}
            onPress={() => selectPosition(position)}
          />
        ))}
      </View>
      <View aria-live="polite" style={styles.caption}>
        <Text variant="title" align="center">
          {value ? POSITION_LABELS[value] : 'Tap your spot'}
        </Text>
        <Text color="muted" align="center">
          {value ? POSITION_DESCRIPTIONS[value] : 'Play a few? Pick the one you play most.'}
        </Text>
      </View>
    </Card>
  );
}

function PositionMarker({
  position,
  isSelected,
  onPress,
}: {
  position: Position;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? SELECTED_MARKER_SCALE : 1) }],
  }));
  return (
    <Animated.View style={[styles.markerContainer, MARKER_CENTERS[position], scaleStyle]}>
      <Touchable
        role="radio"
        aria-label={POSITION_LABELS[position]}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.marker, isSelected && styles.selectedMarker]}
      >
        <Text variant="title" maxFontSizeMultiplier={1.2} color={isSelected ? 'onFill' : 'ink'}>
          {position}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: 0, gap: 0 },
  court: {
    aspectRatio: HALF_COURT_ASPECT_RATIO,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  caption: { padding: SPACING.gutter },
  markerContainer: { position: 'absolute', marginLeft: -MARKER_SIZE / 2, marginTop: -MARKER_SIZE / 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 3px 8px ${colors.scrim}`,
  },
  selectedMarker: { backgroundColor: colors.brandFill },
}));
