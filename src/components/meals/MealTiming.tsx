import { MEAL_SLOT_LABELS, MEAL_SLOTS, type MealChange, type MealSlot, type ScoredMeal } from '@hoopfed/core';
import { memo, type ReactElement, useState } from 'react';

import { GroupLabel, IconTile, RowCard, SingleChoiceChips } from '@/components/ui';
import { formatRelativeDate, formatTime } from '@/format';
import { useToday } from '@/hooks/useClock';

import { TimeEatenSheet } from './TimeEatenSheet';

export function MealTiming({ meal, onChange }: { meal: ScoredMeal; onChange(change: MealChange): void }): ReactElement {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <GroupLabel text="Scored as" />
      <SlotChips value={meal.slot} onChange={onChange} />
      <RowCard
        title="Time eaten"
        subtitle={`${formatRelativeDate(meal.localDate, today)} · ${formatTime(meal.takenAt, meal.timeZone)}`}
        leading={<IconTile name="clock-outline" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeEatenSheet
          meal={meal}
          onSubmit={(takenAt) => onChange({ takenAt })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface SlotChipsProps {
  value: MealSlot;
  onChange(change: MealChange): void;
}

const SlotChips = memo(function SlotChips({ value, onChange }: SlotChipsProps): ReactElement {
  return (
    <SingleChoiceChips
      label="Scored as"
      options={MEAL_SLOTS}
      getTitle={(slot) => MEAL_SLOT_LABELS[slot]}
      value={value}
      onChange={(slot) => onChange({ slot })}
    />
  );
});
