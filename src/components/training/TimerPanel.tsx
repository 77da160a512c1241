import type { Drill, TimerStatus } from '@hoopfed/core';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { RADIUS, SPACING, useColors } from '@/theme';

import { formatSetAmount, formatTimerSeconds, TIMER_PHASE_TITLES } from './drillText';

/** The font size of the readout as a fraction of the window's width, capped by a fraction of its height. */
const READOUT_SIZE_FRACTIONS = { width: 0.42, height: 0.21 };

function getReadout(
  drill: Drill,
  { phase, remainingSeconds, elapsedSeconds }: TimerStatus,
): { value: string; caption: string } {
  if (phase === 'finished') return { value: 'Done', caption: 'Every set is in' };
  if (remainingSeconds === null) {
    return { value: String(drill.reps), caption: `${drill.repUnit} · ${formatTimerSeconds(elapsedSeconds)}` };
  }
  return {
    value: formatTimerSeconds(remainingSeconds),
    caption: phase === 'work' ? 'to go' : `Next: ${formatSetAmount(drill)}`,
  };
}

/** Sized to be read from the floor. It is orange during work and slate otherwise. */
export function TimerPanel({ drill, status }: { drill: Drill; status: TimerStatus }): ReactElement {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const { phase, setNumber, isPaused } = status;
  const { value, caption } = getReadout(drill, status);
  const title = isPaused ? 'Paused' : TIMER_PHASE_TITLES[phase];
  const setText = `Set ${setNumber} of ${drill.sets}`;
  const startedSetCount = phase === 'work' || phase === 'finished' ? setNumber : setNumber - 1;
  const fontSize = Math.min(width * READOUT_SIZE_FRACTIONS.width, height * READOUT_SIZE_FRACTIONS.height);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${title}. ${setText}. ${value} ${caption}`}
      style={[styles.panel, { backgroundColor: phase === 'work' && !isPaused ? colors.brandFill : colors.slateFill }]}
    >
      <Row isSpread>
        <Text variant="title" color="onFill">
          {title}
        </Text>
        <Text variant="title" color="onFill">
          {setText}
        </Text>
      </Row>
      <View>
        <Text
          variant="display"
          color="onFill"
          align="center"
          allowFontScaling={false}
          style={[styles.readout, { fontSize, lineHeight: fontSize * 1.15 }]}
        >
          {value}
        </Text>
        <Text variant="title" color="onFill" align="center">
          {caption}
        </Text>
      </View>
      <Row gap={6}>
        {range(drill.sets).map((setIndex) => (
          <View
            key={setIndex}
            style={[
              styles.setMark,
              { backgroundColor: colors.onFill },
              setIndex >= startedSetCount && styles.pendingSetMark,
            ]}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.gap,
    padding: SPACING.inset,
    borderRadius: RADIUS.hero,
  },
  readout: { fontVariant: ['tabular-nums'] },
  setMark: { flex: 1, height: 10, borderRadius: 5 },
  pendingSetMark: { opacity: 0.3 },
});
