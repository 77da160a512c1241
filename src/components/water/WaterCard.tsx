import type { LocalDate, Units } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';

import { Card, IconButton, Row, showErrorToast, Text, Touchable } from '@/components/ui';
import { playTapHaptic } from '@/haptics';
import { logWater, undoLastWaterEntry } from '@/store/actions/water';
import { usePlayerStore, useProfile } from '@/store/hooks';
import { createStyleHook, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { WaterAmountSheet } from './WaterAmountSheet';
import { WaterBar } from './WaterBar';
import { formatWaterAmount } from './waterText';

const QUICK_AMOUNTS_ML = [250, 500];

interface WaterCardProps {
  date: LocalDate;
  totalMl: number;
  targetMl: number;
  isToday: boolean;
}

export function WaterCard({ date, totalMl, targetMl, isToday }: WaterCardProps): ReactElement {
  const styles = useStyles();
  const store = usePlayerStore();
  const { units } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function undoLastEntry(): void {
    playTapHaptic();
    undoLastWaterEntry(store, date).catch(showErrorToast);
  }

  return (
    <Card>
      <WaterBar totalMl={totalMl} targetMl={targetMl} units={units} />
      <Row style={styles.buttons}>
        {QUICK_AMOUNTS_ML.map((ml) => (
          <QuickAddButton key={ml} date={date} ml={ml} units={units} />
        ))}
        <IconButton
          icon="water-plus-outline"
          label="Other water amount"
          color="water"
          background="waterTint"
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton
          icon="undo"
          label="Undo last water"
          background="mutedTint"
          disabled={totalMl === 0}
          onPress={undoLastEntry}
        />
      </Row>
      <Text variant="caption" color="muted">
        {totalMl >= targetMl ? 'Baseline met.' : 'Baseline goal.'}{' '}
        {isToday ? 'Drink more when you sweat.' : 'Add any water you forgot to log.'}
      </Text>
      {isSheetOpen && <WaterAmountSheet date={date} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

function QuickAddButton({ date, ml, units }: { date: LocalDate; ml: number; units: Units }): ReactElement {
  const styles = useStyles();
  const store = usePlayerStore();

  function addWater(): void {
    playTapHaptic();
    logWater(store, ml, { date }).catch(showErrorToast);
  }

  return (
    <Touchable accessibilityHint="Adds water" onPress={addWater} style={styles.quickAdd}>
      <Text variant="strong" color="water">
        +{formatWaterAmount(ml, 'metric')}
      </Text>
      {units === 'imperial' && (
        <Text variant="caption" color="water">
          {formatWaterAmount(ml, units)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  buttons: { flexWrap: 'wrap', rowGap: SPACING.gap },
  quickAdd: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 4,
    borderRadius: RADIUS.card,
    backgroundColor: colors.waterTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
