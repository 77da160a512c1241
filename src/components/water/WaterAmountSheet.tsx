import { zodResolver } from '@hookform/resolvers/zod';
import { type LocalDate, type Units, unitsSchema, waterAmountFormSchema } from '@hoopfed/core';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button, FormTextField, Sheet, showErrorToast, SingleChoiceChips } from '@/components/ui';
import { playTapHaptic } from '@/haptics';
import { logWater } from '@/store/actions/water';
import { usePlayerStore, useProfile } from '@/store/hooks';

import { formatWaterAmount, WATER_UNIT_LABELS } from './waterText';

const SQUEEZE_BOTTLE_ML = 950;

export function WaterAmountSheet({ date, onClose }: { date: LocalDate; onClose(): void }): ReactElement {
  const store = usePlayerStore();
  const { units } = useProfile();
  const [entryId] = useState(() => store.services.createId());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(waterAmountFormSchema),
    defaultValues: { amount: '', units },
  });
  const { field: unitsField } = useController({ control, name: 'units', rules: { deps: 'amount' } });

  const submitAmount = handleSubmit(({ ml }) => {
    playTapHaptic();
    return logWater(store, ml, { id: entryId, date }).then(onClose, showErrorToast);
  });

  return (
    <Sheet title="Add water" onClose={onClose} footer={<Button title="Add water" onPress={submitAmount} />}>
      <SingleChoiceChips
        label="Unit"
        options={unitsSchema.options}
        getTitle={(option: Units) => WATER_UNIT_LABELS[option]}
        value={unitsField.value}
        onChange={unitsField.onChange}
      />
      <FormTextField
        control={control}
        name="amount"
        label={`Amount (${WATER_UNIT_LABELS[unitsField.value]})`}
        hint={`A team squeeze bottle holds about ${formatWaterAmount(SQUEEZE_BOTTLE_ML, unitsField.value)}.`}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={() => submitAmount()}
      />
    </Sheet>
  );
}
